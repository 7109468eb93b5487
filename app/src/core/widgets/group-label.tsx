import type { HeadsignGroup } from '@offline-transit/timetable/queries';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { destinationParts } from '@/core/wording';
import { Inline } from './layout';
import { LineChip } from './line-chip';
import { Text } from './text';

/** A line's chip, the place that it goes to, and its town in small text. */
export function GroupLabel({ group }: { group: HeadsignGroup }): ReactNode {
  const [place, detail] = destinationParts(group);
  return (
    <Inline gap={6}>
      <LineChip line={group.line} small />
      <Text variant="plain" style={styles.destination}>
        {place}
        {!!detail && <Text variant="caption">{`  ${detail}`}</Text>}
      </Text>
    </Inline>
  );
}

// It wraps beside a short chip, and moves under a long one.
const styles = StyleSheet.create({
  destination: { flexGrow: 1, flexBasis: 140 },
});
