import type { HeadsignGroup } from '@offline-transit/timetable/queries';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { destinationText } from '@/core/wording';
import { Inline } from './layout';
import { LineChip } from './line-chip';
import { Text } from './text';

/** A line's chip and where it goes. */
export function GroupLabel({ group }: { group: HeadsignGroup }): ReactNode {
  return (
    <Inline gap={6}>
      <LineChip line={group.line} small />
      <Text variant="plain" style={styles.destination}>
        {destinationText(group)}
      </Text>
    </Inline>
  );
}

// It wraps beside a short chip, and moves under a long one.
const styles = StyleSheet.create({
  destination: { flexGrow: 1, flexBasis: 140 },
});
