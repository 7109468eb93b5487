import type {
  Footpath,
  Journey,
  JourneyLeg,
} from '@offline-transit/timetable/queries';
import { lineKey } from './pair';
import { exactMetres, metresApart, walkSeconds } from './plain/changes';
import { moment, picksUp, type Moment } from './plain/runs';
import { stopsAround, within, type PlainSearch } from './plain/search';
import type { PlainStop } from './plain/stops';

/** Whole metres, between positions that the file keeps to about 3 mm. */
export const isRounding = (whole: number, exact: number) =>
  Math.abs(whole - exact) <= 0.505;

interface Ride {
  on: Moment;
  off: Moment;
}

const stopOf = ({ schedule }: PlainSearch, { id }: { id: string }) =>
  schedule.network.stationOf(id).stops.find((stop) => stop.id === id)!;

/** The rides in the feed that look as a leg does. Repeated trips give several. */
export function ridesLike(search: PlainSearch, leg: JourneyLeg): Ride[] {
  return search.service
    .leaving(stopOf(search, leg.from.stop), [leg.departure, leg.departure])
    .filter(
      ({ trip, run }) =>
        run.date === leg.trip.serviceDate &&
        trip.line.key === lineKey(leg.trip.line),
    )
    .flatMap((on) =>
      on.trip.calls
        .map((_, position) => moment(on.run, position, 'arrival'))
        .filter(
          ({ position, stop, at }) =>
            position > on.position &&
            stop.id === leg.to.stop.id &&
            at === leg.arrival,
        )
        .map((off) => ({ on, off })),
    );
}

const canAlight = ({ off }: Ride) => off.trip.calls[off.position].canAlight;

/** The ways in which one ride leads to another, staying aboard first. */
export function connectionsOf(search: PlainSearch, a: Ride, b: Ride) {
  const [{ off }, { on }] = [a, b];
  const { changes } = search.schedule;
  const changeSeconds = changes.seconds(off, on);
  const goesOn =
    off.position === off.trip.calls.length - 1 &&
    on.position === 0 &&
    search.service.onward(off.run).includes(on.run);
  const canChange =
    canAlight(a) &&
    picksUp(b.on) &&
    changes.reachWith(search.maxWalk)(off.stop).includes(on.stop) &&
    on.at >= off.at + changeSeconds;
  return [
    ...(goesOn ? [{ stayAboard: true, changeSeconds: 0 }] : []),
    ...(canChange ? [{ stayAboard: false, changeSeconds }] : []),
  ];
}

const connects = (search: PlainSearch, a: Ride, b: Ride, leg: JourneyLeg) =>
  connectionsOf(search, a, b).some(
    ({ stayAboard, changeSeconds }) =>
      stayAboard === leg.stayAboard && changeSeconds === leg.changeSeconds,
  );

/** Why some legs cannot be travelled in turn, if they cannot. */
function legsFault(search: PlainSearch, legs: JourneyLeg[]) {
  let reached: Ride[] = [];
  for (const [i, leg] of legs.entries()) {
    const rides = ridesLike(search, leg);
    if (rides.length === 0) return `leg ${i} is on no trip`;
    reached = rides.filter((ride) =>
      i === 0
        ? picksUp(ride.on) && !leg.stayAboard && leg.changeSeconds === 0
        : reached.some((before) => connects(search, before, ride, leg)),
    );
    if (reached.length === 0) return `leg ${i} cannot be boarded as it says`;
  }
  return reached.some(canAlight) ? undefined : 'the last leg cannot be left';
}

/** The walk that a journey needs before a leg, or after its last. */
function walkBefore(search: PlainSearch, { legs }: Journey, before: number) {
  const [off, on] = [legs[before - 1]?.to, legs[before]?.from].map(
    (call) => call && stopOf(search, call.stop),
  );
  if (off && on) {
    const needed =
      !legs[before].stayAboard &&
      !search.schedule.changes.interchangeOf(off).includes(on);
    return needed && { from: [off], to: [on], metres: metresApart(off, on) };
  }
  const [end, stop] = on ? (['from', on] as const) : (['to', off] as const);
  const own = search[end].stops;
  if (own.includes(stop)) return false;
  const metres = stopsAround(search, end).get(stop) ?? Infinity;
  return { from: [stop], to: [stop], [end]: own, metres };
}

/** Everything about a journey that a rider could not do, or is told wrongly. */
export function journeyFaults(search: PlainSearch, journey: Journey) {
  const { legs, walks, departure, arrival } = journey;
  const needed = Array.from({ length: legs.length + 1 }, (_, before) =>
    walkBefore(search, journey, before),
  );
  const isRight = (walk: Footpath) => {
    const wanted = needed[walk.before];
    const [from, to]: PlainStop[] = [walk.from, walk.to].map((stop) =>
      stopOf(search, stop),
    );
    return (
      wanted &&
      wanted.from.includes(from) &&
      wanted.to.includes(to) &&
      wanted.metres <= search.maxWalk &&
      wanted.metres === metresApart(from, to) &&
      isRounding(walk.distanceM, exactMetres(from, to)) &&
      walkSeconds(wanted.metres) === walk.walkMin * 60
    );
  };
  const [toFirst, fromLast] = [needed[0], needed[legs.length]].map((walk) =>
    walk ? walkSeconds(walk.metres) : 0,
  );
  const boardings = legs.filter((leg) => !leg.stayAboard).length;
  return [
    legsFault(search, legs),
    boardings > search.maxChanges + 1 && 'too many changes',
    walks.map(({ before }) => before).join() !==
      [...needed.keys()].filter((i) => needed[i]).join() &&
      'a walk is missing or not needed',
    !walks.every(isRight) && 'a walk is out of reach or measured wrongly',
    departure !== legs[0].departure - toFirst && 'its departure is wrong',
    arrival !== legs.at(-1)!.arrival + fromLast && 'its arrival is wrong',
    !search.inTime(journey) && 'it is not within 24 hours',
    ![departure, arrival].every((at) => within(at, search.span)) &&
      'it is out of time',
  ].filter(Boolean);
}
