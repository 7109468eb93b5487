import {
  legPath,
  type Journey,
  type Mode,
} from '@offline-transit/timetable/queries';
import { useMemo, type ReactNode } from 'react';
import { useTimetableQuery } from '@/core/database';
import { TransitMap } from '@/core/map';

/** The ridden part of each line, with its stops marked and its ends named. */
export function JourneyMap({
  journey: { legs },
  mode,
}: {
  journey: Journey;
  mode: Mode;
}): ReactNode {
  const ridden = legs.map(({ trip, stopTimes }) => [trip.id, stopTimes.length]);
  const { data } = useTimetableQuery(
    ['leg paths', ridden],
    async (timetable) => {
      const paths = await Promise.all(
        legs.map(async (leg) => ({
          line: leg.trip.line,
          points: await legPath(timetable, leg),
        })),
      );
      return paths.filter(({ points }) => points.length > 1);
    },
  );
  const legPaths = data ?? undefined;
  const pins = useMemo(
    () =>
      legs.flatMap(({ trip, stopTimes, from, to }, legIndex) =>
        stopTimes
          .filter(({ stop }) => stop.placed)
          .map((stopTime, index) => ({
            key: `${legIndex} ${index}`,
            lat: stopTime.stop.lat,
            lon: stopTime.stop.lon,
            fill: trip.line.color,
            label:
              stopTime === to || (stopTime === from && legIndex === 0)
                ? stopTime.stop.station.name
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
