import { onlyPlaced } from '@offline-transit/timetable/geo';
import {
  legPath,
  type Journey,
  type Line,
  type Mode,
  type Stop,
} from '@offline-transit/timetable/queries';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import type { ReactNode } from 'react';
import { Land, PathMap, type PathStop } from '@/core/map';
import {
  changesIn,
  journeyKey,
  onFoot,
  walkBefore,
} from '../domain/journey-parts';
import { useWholeLegs } from './use-whole-legs';

type Marked = PathStop & { place: Stop };

const marked = (role: PathStop['role'], stop: Stop, line: Line): Marked => ({
  place: stop,
  name: stop.station.name,
  line,
  role,
});

/** Where the rider starts, ends, and gets on or off. */
function landmarks(journey: Journey): Marked[] {
  const { legs } = journey;
  const [first, last] = [legs[0]!, legs.at(-1)!];
  const changes = changesIn(journey);
  const starts = [walkBefore(journey, 0)?.from, first.from.stop];
  const ends = [walkBefore(journey, legs.length)?.to, last.to.stop];
  return [
    ...changes.map(({ off }) => marked('change', off.to.stop, off.trip.line)),
    ...starts.flatMap((at) => (at ? marked('end', at, first.trip.line) : [])),
    ...ends.flatMap((at) => (at ? marked('end', at, last.trip.line) : [])),
    ...changes.map(({ on }) => marked('end', on.from.stop, on.trip.line)),
  ];
}

/** The ridden part of each line and each walk, with every station marked once. */
export function JourneyMap({
  journey,
  mode,
}: {
  journey: Journey;
  /** Of the network behind it. */
  mode: Mode;
}): ReactNode {
  const legs = useWholeLegs(journey);
  if (!legs) return <Land />;
  const passed = legs.flatMap(({ trip, stopTimes }) =>
    stopTimes.map(({ stop }) => marked('passing', stop, trip.line)),
  );
  return (
    <PathMap
      mode={mode}
      queryKey={['leg paths', journeyKey(journey)]}
      read={(timetable) =>
        Promise.all(
          legs.map(async (leg) => ({
            line: leg.trip.line,
            points: await legPath(timetable, leg),
          })),
        )
      }
      stops={uniqBy(
        [...landmarks(journey), ...passed].filter(({ place }) => place.placed),
        ({ place }) => place.station.id,
      )}
      footpaths={onFoot(journey).map(({ from, to }) => onlyPlaced([from, to]))}
    />
  );
}
