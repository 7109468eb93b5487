// What stands between two stops of a journey.
import type { Footpath, JourneyLeg } from '@offline-transit/timetable/queries';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { dotted, spoken, t } from '@/core/strings';
import { TOUCH_TARGET, space, useColors } from '@/core/theme';
import { durationText, minutesBetween } from '@/core/time';
import { Inline, LineChip, Note, Tap, Text } from '@/core/widgets';
import { lineName, vehicleRemarks } from '@/core/wording';
import { leavesStation, type Change } from '../domain/journey-parts';
import { changeTimeText, walkText } from './journey-words';

export function WalkStep({ walk }: { walk: Footpath }): ReactNode {
  return <Note icon={Footprints} text={walkText(walk)} />;
}

/** The minutes to change and any walk, over what the screen adds. */
export function ChangeStep({
  change,
  walk,
  children,
}: {
  change: Change;
  walk: Footpath | undefined;
  children: ReactNode;
}): ReactNode {
  const station = change.on.from.stop.station.name;
  return (
    <>
      <Text variant="label">{changeTimeText(change, walk)}</Text>
      {walk ? (
        <WalkStep walk={walk} />
      ) : (
        leavesStation(change) && (
          <Note icon={Footprints} text={t('journeys.walkTo', { station })} />
        )
      )}
      <View style={styles.added}>{children}</View>
    </>
  );
}

/** A leg's line and headsign. A tap shows or hides the stops that it passes. */
export function RideStep({
  leg: { trip, from, alightIndex, departure, arrival, stayAboard },
  unfolded,
  onPress,
}: {
  leg: JourneyLeg;
  unfolded: boolean;
  onPress(): void;
}): ReactNode {
  const { secondary } = useColors();
  const { line } = trip;
  const count = alightIndex - trip.boardingIndex;
  const headsign = t('common.to', { headsign: from.place });
  const stay = stayAboard && t('journeys.continues', { line: line.label });
  const details = [
    from.town,
    t('journeys.stops', { count }),
    durationText(minutesBetween(departure, arrival)),
    ...vehicleRemarks(
      { tripName: trip.name, wheelchair: trip.wheelchair },
      line,
    ).map(({ text }) => text),
  ];
  const words = (
    <View style={styles.words}>
      {stay && <Text variant="label">{stay}</Text>}
      <Inline gap={6}>
        <LineChip line={line} small />
        <Text variant="label" style={styles.headsign}>
          {headsign}
        </Text>
      </Inline>
      <Text variant="caption">{dotted(...details)}</Text>
    </View>
  );
  const label = spoken(stay, `${lineName(line)} ${headsign}`, ...details);
  const Fold = unfolded ? ChevronUp : ChevronDown;
  return count > 1 ? (
    <Tap
      aria-label={label}
      aria-expanded={unfolded}
      onPress={onPress}
      style={styles.ride}
    >
      {words}
      <Fold size={20} color={secondary} />
    </Tap>
  ) : (
    <View accessible role="group" aria-label={label} style={styles.ride}>
      {words}
    </View>
  );
}

const styles = StyleSheet.create({
  ride: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
  },
  // A quiet button's own padding would set it in from the words above.
  added: { alignItems: 'flex-start', marginLeft: -space.s },
  words: { flex: 1, gap: 2 },
  // It wraps beside a short chip, and moves under a long one.
  headsign: { flexGrow: 1, flexBasis: 140 },
});
