import type { HeadsignGroup } from '@offline-transit/timetable/queries';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { destinationParts, type Headed } from '@/core/wording';
import { Inline } from './layout';
import { LineChip } from './line-chip';
import { Text, type TextProps } from './text';

/** The place that a vehicle goes to, and then its town in small text. */
export function Destination({
  group,
  ...props
}: { group: Headed } & Omit<TextProps, 'children'>): ReactNode {
  const [place, detail] = destinationParts(group);
  return (
    <Text {...props}>
      {place}
      {!!detail && <Text variant="caption">{`  ${detail}`}</Text>}
    </Text>
  );
}

/** A line's chip and where it goes. */
export function GroupLabel({ group }: { group: HeadsignGroup }): ReactNode {
  return (
    <Inline gap={6}>
      <LineChip line={group.line} small />
      <Destination group={group} variant="plain" style={styles.destination} />
    </Inline>
  );
}

// It wraps beside a short chip, and moves under a long one.
const styles = StyleSheet.create({
  destination: { flexGrow: 1, flexBasis: 140 },
});
