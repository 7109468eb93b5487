import {
  findLegs,
  findLine,
  findStation,
  type Connection,
  type Leg,
  type LegSearch,
  type Timetable,
} from '@offline-transit/timetable/queries';

/** Where a rider gets off: at the end of one of a journey's legs. */
export interface Alighting {
  legs: readonly (Leg & Partial<Connection>)[];
  /** Its position among `legs`. */
  leg: number;
}

/** A link names the first leg by `line`, `from`…, and the next by `line2`… */
const legParam = (name: string, position: number): string =>
  position === 0 ? name : `${name}${position + 1}`;

export function alightingParams({
  legs,
  leg,
}: Alighting): Record<string, string> {
  const params = legs.flatMap(({ trip, from, to, departure, arrival }, at) =>
    Object.entries({
      line: trip.line.id,
      from: from.stop.station.id,
      to: to.stop.station.id,
      departure,
      arrival,
      trip: trip.id,
      stop: to.stop.id,
    }).map(([name, value]) => [legParam(name, at), String(value)]),
  );
  return { ...Object.fromEntries(params), leg: String(leg + 1) };
}

type Params = Partial<Record<string, string>>;

/** An instant in seconds, short enough to be a real date. */
const INSTANT = /^\d{1,10}$/;

async function linkedLeg(
  timetable: Timetable,
  params: Params,
  position: number,
): Promise<LegSearch | undefined> {
  const param = (name: string): string =>
    params[legParam(name, position)] ?? '';
  const [departure, arrival] = [param('departure'), param('arrival')];
  if (!INSTANT.test(departure) || !INSTANT.test(arrival)) return undefined;
  const line = findLine(timetable, param('line'));
  const from = await findStation(timetable, param('from'));
  const to = await findStation(timetable, param('to'));
  if (!line || !from || !to) return undefined;
  return {
    line,
    from,
    to,
    departureAt: Number(departure),
    arrivalAt: Number(arrival),
    tripId: param('trip'),
    stopId: param('stop'),
  };
}

/** Undefined unless the schedule has every leg of the link, and each change. */
export async function linkedAlighting(
  timetable: Timetable,
  params: Params,
): Promise<Alighting | undefined> {
  const searches: LegSearch[] = [];
  while (params[legParam('line', searches.length)]) {
    const search = await linkedLeg(timetable, params, searches.length);
    if (!search) return undefined;
    searches.push(search);
  }
  const { legs } = await findLegs(timetable, searches);
  const leg = Number(params.leg ?? searches.length) - 1;
  return legs?.[leg] && { legs, leg };
}
