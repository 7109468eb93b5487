import { stopSchedule, type Board } from '@offline-transit/timetable';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useClockFace, useNow } from '@/core/time';
import { CoverageNotes, OutdatedBanner, Text, ZoneNote } from '@/core/widgets';
import { DepartureRow } from './departure-row';
import { emptyText } from './schedule-words';

const SHOWN = 4;

/** The next few departures from a stop, or why there are none. */
export function NextDepartures({ board }: { board: Board }): ReactNode {
  const now = useNow();
  const face = useClockFace();
  const schedule = useMemo(() => stopSchedule(board, now), [board, now]);
  return (
    <>
      <OutdatedBanner />
      <ZoneNote />
      <CoverageNotes coverage={schedule.coverage} />
      {schedule.empty && (
        <Text>{emptyText(face, schedule, schedule.date)}</Text>
      )}
      <View>
        {schedule.departures.slice(0, SHOWN).map((departure) => (
          <DepartureRow
            key={departure.serviceDate + departure.tripId}
            departure={departure}
            date={schedule.date}
            now={now}
            named
            showSide
          />
        ))}
      </View>
    </>
  );
}
