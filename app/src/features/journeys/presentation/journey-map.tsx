import { legPath, type Journey, type Mode } from '@offline-transit/timetable';
import { useCallback, useMemo, type ReactNode } from 'react';
import { useTimetable } from '@/core/database';
import { TransitMap } from '@/core/map';
import { useAnswer, valueOf } from '@/core/use-answer';

/** The ridden part of each line, with its stops marked and its ends named. */
export function JourneyMap({
  journey: { legs },
  mode,
}: {
  journey: Journey;
  mode: Mode;
}): ReactNode {
  const timetable = useTimetable();
  const legPaths = valueOf(
    useAnswer(
      useCallback(
        () =>
          Promise.all(
            legs.map(async (leg) => ({
              line: leg.trip.line,
              points: await legPath(timetable, leg),
            })),
          ),
        [timetable, legs],
      ),
    ),
  );
  const pins = useMemo(
    () =>
      legs.flatMap(({ trip, calls, from, to }, legIndex) =>
        calls.map((call, index) => ({
          key: `${legIndex} ${index}`,
          lat: call.stop.lat,
          lon: call.stop.lon,
          fill: trip.line.color,
          label:
            call === to || (call === from && legIndex === 0)
              ? call.stop.station.name
              : undefined,
        })),
      ),
    [legs],
  );
  const frame = useMemo(
    () => [...pins, ...(legPaths ?? []).flatMap(({ points }) => points)],
    [pins, legPaths],
  );
  return (
    <TransitMap mode={mode} frame={frame} pins={pins} legPaths={legPaths} />
  );
}
