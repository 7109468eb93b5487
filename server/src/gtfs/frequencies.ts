import { DAY } from '@offline-transit/timetable/time';
import { LIMITS, overLimit } from './limits';
import { faultFrom } from './notes';
import { readTable, type Reading, type Row } from './table';
import { isRunning, type Frequency, type GtfsTrip } from './trip';

const REQUIRED = ['trip_id', 'start_time', 'end_time', 'headway_secs'] as const;

/** Gives trips their frequencies, or the fault in one of them. */
export async function readFrequencies(
  reading: Reading,
  trips: Map<string, GtfsTrip>,
): Promise<void> {
  let expanded = 0;
  await readTable(
    reading,
    {
      file: 'frequencies.txt',
      required: REQUIRED,
      optional: ['exact_times'],
      onBadRow(row, fault) {
        const trip = trips.get(row.trip_id.text());
        // Its trip would otherwise run once, at the times of a mere template.
        if (!trip) throw row.trip_id.error(fault.cause);
        if (isRunning(trip)) trip.fault = fault;
      },
    },
    (row) => {
      const trip = trips.get(row.trip_id.text());
      if (!trip) return row.trip_id.note('unknownTrip');
      if (!isRunning(trip)) return;
      try {
        const frequency = frequencyIn(row, trip);
        (trip.frequencies ??= []).push(frequency);
        expanded += frequency.count * trip.tripRows.size;
      } catch (error) {
        trip.fault = faultFrom(error, 'badFrequency');
      }
      if (expanded > LIMITS.trips) {
        const limit = overLimit(LIMITS.trips, 'trips');
        throw row.headway_secs.error(`frequencies expand to ${limit}`);
      }
    },
  );
}

function frequencyIn(
  row: Row<(typeof REQUIRED)[number] | 'exact_times'>,
  { id }: GtfsTrip,
): Frequency {
  const start = row.start_time.time();
  let end = row.end_time.time();
  if (restartsAtMidnight(start, end)) {
    row.end_time.note('pastMidnight', `trip ${id}`);
    end += DAY;
  }
  if (end < start) row.end_time.refuse('a time after start_time');
  if (end === start) row.end_time.note('emptyFrequency', `trip ${id}`);
  const headway = row.headway_secs.optionalInteger(7 * DAY);
  if (!headway) row.headway_secs.refuse('whole seconds, from 1 to a week');
  const count = Math.ceil((end - start) / headway);
  return {
    start,
    headway,
    count,
    exact: row.exact_times.optionalCode(1) === 1,
  };
}

/** True for 23:58 then 00:03, from a publisher who never writes 24:03. */
export function restartsAtMidnight(earlier: number, later: number): boolean {
  return earlier - later > DAY / 2 && later + DAY >= earlier;
}
