import type {
  Footpath,
  Journey,
  JourneyLeg,
  Station,
  StopTime,
} from '@offline-transit/timetable/queries';
import { uniqBy } from 'es-toolkit/array/uniqBy';

/** The same for one journey, whichever search found it. */
export function journeyKey({ legs }: Journey): string {
  return legs
    .map(({ trip, alightIndex }) => [trip.id, trip.serviceDate, alightIndex])
    .join();
}

/** Off one vehicle and on to the next. */
export interface Change {
  off: JourneyLeg;
  on: JourneyLeg;
}

export function changesIn({ legs }: Journey): Change[] {
  return legs.flatMap((on, index) => {
    const off = legs[index - 1];
    return off && !on.stayAboard ? { off, on } : [];
  });
}

export function leavesStation({ off, on }: Change): boolean {
  return off.to.stop.station.id !== on.from.stop.station.id;
}

/** False where the vehicle of the leg before goes on as the same line. */
export function startsLine({ legs }: Journey, index: number): boolean {
  const { stayAboard, trip } = legs[index]!;
  return !stayAboard || trip.line !== legs[index - 1]?.trip.line;
}

export function walkBefore(
  { walks }: Journey,
  index: number,
): Footpath | undefined {
  return walks.find(({ before }) => before === index);
}

/** Every walk, with the changes between two stations that a transfer links. */
export function onFoot(journey: Journey): Pick<Footpath, 'from' | 'to'>[] {
  const atEnds = journey.walks.filter(
    ({ before }) => before === 0 || before === journey.legs.length,
  );
  const between = changesIn(journey)
    .filter(leavesStation)
    .map(({ off, on }) => ({ from: off.to.stop, to: on.from.stop }));
  return [...atEnds, ...between];
}

/** Where the rider gets on, which is not where they stay aboard. */
export function boardings({ legs }: Journey): StopTime[] {
  return legs.filter((leg) => !leg.stayAboard).map((leg) => leg.from);
}

export function alightings({ legs }: Journey): StopTime[] {
  return legs
    .filter((_, index) => !legs[index + 1]?.stayAboard)
    .map((leg) => leg.to);
}

/** Those at which the rider gets on or off. */
export function stationsUsed(journey: Journey): Station[] {
  const stopTimes = [...boardings(journey), ...alightings(journey)];
  const stations = stopTimes.map(({ stop }) => stop.station);
  return uniqBy(stations, ({ id }) => id);
}
