import {
  stopSchedule,
  type StopCalls,
} from '@offline-transit/timetable/queries';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useNow, useTimeFormatter } from '@/core/time';
import { CoverageNotes, EditionNote, Text, ZoneNote } from '@/core/widgets';
import { DepartureRow } from './departure-row';
import { emptyText } from './schedule-words';

const SHOWN = 4;

/** The next few departures from a stop, or why there are none. */
export function NextDepartures({
  stopCalls,
}: {
  stopCalls: StopCalls;
}): ReactNode {
  const now = useNow();
  const format = useTimeFormatter();
  const schedule = useMemo(
    () => stopSchedule(stopCalls, now),
    [stopCalls, now],
  );
  return (
    <>
      <ZoneNote />
      <EditionNote coverage={schedule.coverage} />
      <CoverageNotes coverage={schedule.coverage} />
      {schedule.empty && (
        <Text>{emptyText(format, schedule, schedule.date)}</Text>
      )}
      <View>
        {schedule.departures.slice(0, SHOWN).map((departure) => (
          <DepartureRow
            key={departure.serviceDate + departure.tripId}
            departure={departure}
            date={schedule.date}
          />
        ))}
      </View>
    </>
  );
}
