import type { Journey } from '@offline-transit/timetable/queries';
import type { Instant } from '@offline-transit/timetable/time';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/core/theme';
import {
  minutesBetween,
  spokenDuration,
  useTimeFormatter,
  waitText,
} from '@/core/time';
import { Inline, Tag, Text, WaitText } from '@/core/widgets';
import { spanText } from '@/core/wording';
import {
  JourneyLines,
  cautions,
  changeText,
  spokenJourney,
} from '@/features/journeys';

/** A journey's lines, its departure and arrival, and the wait for it. */
export function NextJourney({
  journey,
  now,
}: {
  journey: Journey;
  now: Instant;
}): ReactNode {
  const format = useTimeFormatter();
  const { legs, departure } = journey;
  const { date } = format.zone.wallTime(now);
  const wait = minutesBetween(now, departure);
  const notes = cautions(journey);
  return (
    <View
      testID="next-journey"
      accessible
      role="group"
      aria-label={spokenJourney(
        format,
        journey,
        date,
        waitText(wait, spokenDuration),
      )}
      style={styles.journey}
    >
      <Inline gap={space.xs} style={styles.times}>
        <Inline gap={6} style={styles.trip}>
          <JourneyLines journey={journey} />
          <Text variant="plain" tabular>
            {spanText(format, journey, date)}
          </Text>
        </Inline>
        <WaitText minutes={wait} />
      </Inline>
      {(legs[1] || notes[0]) && (
        <Inline gap={space.xs}>
          {legs[1] && <Text variant="caption">{changeText(journey)}</Text>}
          {notes.map((remark) => (
            <Tag key={remark.text} {...remark} />
          ))}
        </Inline>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  journey: { gap: 2 },
  times: { justifyContent: 'flex-end', alignItems: 'flex-end' },
  // Many lines wrap among themselves, and leave the wait beside the times.
  trip: { flexGrow: 1, flexBasis: 200 },
});
