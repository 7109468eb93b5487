import { lineColors } from '@offline-transit/timetable/drawing';
import {
  linesOf,
  type Line,
  type LineStop,
} from '@offline-transit/timetable/queries';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { dotted, spoken, t } from '@/core/strings';
import { DottedStop, Inline, LineChips, Text } from '@/core/widgets';
import { lineName } from '@/core/wording';

/** Under this share of the day's trips, a stop says that only some call. */
const MOST_TRIPS = 0.6;
/** Lines with names for labels would fill a row, so few of them show. */
const LONGEST_NUMBER = 5;
const MOST_NAMED = 2;

interface LineStopRowProps {
  line: Line;
  stop: LineStop;
  /** Whether the line runs this way on the date at all. */
  running: boolean;
  onPress(): void;
}

export function LineStopRow({
  line,
  stop,
  running,
  onPress,
}: LineStopRowProps): ReactNode {
  const { fill, text } = lineColors(line);
  const changes = linesOf(stop.station, line.mode).filter(
    (each) => each !== line,
  );
  const named = changes.some(({ label }) => label.length > LONGEST_NUMBER);
  const note = dotted(
    stop.branchesFrom &&
      t('lines.branchFrom', { name: stop.branchesFrom.name }),
    running &&
      stop.share < MOST_TRIPS &&
      t(stop.share === 0 ? 'lines.notServed' : 'lines.someTrips'),
    stop.continuesTo && t('lines.continuesTo', { name: stop.continuesTo.name }),
  );
  return (
    <DottedStop
      testID="line-stop"
      aria-label={spoken(
        stop.station.name,
        note,
        changes.length > 0 &&
          t('lines.change', { lines: spoken(...changes.map(lineName)) }),
      )}
      marker={{ icon: MapPin, fill, color: text }}
      joined={stop.leadsToNext}
      onPress={onPress}
    >
      <Inline style={styles.words}>
        <Text variant="heading">{stop.station.name}</Text>
        <View style={styles.chips}>
          <LineChips lines={changes} most={named ? MOST_NAMED : undefined} />
        </View>
      </Inline>
      {!!note && <Text variant="caption">{note}</Text>}
    </DottedStop>
  );
}

const styles = StyleSheet.create({
  words: { rowGap: 2 },
  chips: { maxWidth: '100%' },
});
