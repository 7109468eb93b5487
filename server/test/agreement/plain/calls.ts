import { secondsOf } from './clock';
import { haversine } from './geo';
import { stepsOf } from './lists';
import type { Halt } from './passing-points';
import type { PlainStop } from './stops';
import type { Row } from './tables';

export interface PlainCall {
  stop: PlainStop;
  arrival: number;
  departure: number;
  interpolated: boolean;
  /** Its `timepoint` is 0. */
  estimated: boolean;
  pickupType: string;
  canBoard: boolean;
  canAlight: boolean;
  headsign: string;
}

type TimedPoint = Omit<PlainCall, 'canBoard' | 'canAlight'>;

/** How far along the trip each call is, as the feed says, if that is sound. */
function givenDistances(rows: Row[]) {
  const given = rows.map((row) => parseFloat(row.shape_dist_traveled));
  const sound =
    given.every((value, i) => value >= (given[i - 1] ?? 0)) &&
    given.at(-1)! > given[0];
  return sound ? given : undefined;
}

/** The same in straight lines. Stops without a position are spaced evenly. */
function straightDistances(stops: PlainStop[]) {
  const placed = [...stops.keys()].filter((i) => stops[i].placed);
  const along = stops.map(() => 0);
  for (const [from, to] of stepsOf(placed)) {
    along[to] = along[from] + haversine(stops[from], stops[to]);
  }
  return along.map((metres, i) => {
    if (stops[i].placed) return metres;
    const [from, to] = stepsOf(placed).find(([a, b]) => a < i && i < b) ?? [
      placed[0],
      placed.at(-1)!,
    ];
    return along[from] + ((along[to] - along[from]) * (i - from)) / (to - from);
  });
}

function fillBlankTimes(rows: Row[], calls: TimedPoint[]) {
  const given = givenDistances(rows);
  const timed = [...calls.keys()].filter((i) => !calls[i].interpolated);
  for (const [from, to] of stepsOf(timed)) {
    const span = calls.slice(from, to + 1);
    const along =
      given?.slice(from, to + 1) ??
      straightDistances(span.map(({ stop }) => stop));
    const length = along.at(-1)! - along[0];
    const { departure } = calls[from];
    span.forEach((call, i) => {
      if (!call.interpolated) return;
      const share =
        length > 0 ? (along[i] - along[0]) / length : i / (to - from);
      call.arrival = call.departure =
        departure + Math.round(share * (calls[to].arrival - departure));
    });
  }
}

/** A call for each halt, and when the trip leaves its first point of any kind. */
export function callsOf(
  stopTimes: Row[],
  halts: Halt[],
  stops: Map<string, PlainStop>,
) {
  const rows = stopTimes.filter((row) => stops.has(row.stop_id));
  const points = rows.map((row): TimedPoint => {
    const arrival = secondsOf(row.arrival_time || row.departure_time);
    return {
      stop: stops.get(row.stop_id)!,
      arrival: arrival!,
      departure: secondsOf(row.departure_time) ?? arrival!,
      interpolated: arrival === undefined,
      estimated: row.timepoint === '0',
      pickupType: row.pickup_type || '0',
      headsign: row.stop_headsign ?? '',
    };
  });
  if (points.some((each) => each.interpolated)) fillBlankTimes(rows, points);
  const pointAt = (at: number) => points[rows.indexOf(stopTimes[at])];
  const calls = halts.map(
    ({ arrives, leaves, canBoard, canAlight }): PlainCall => ({
      ...pointAt(leaves),
      arrival: pointAt(arrives).arrival,
      canBoard,
      canAlight,
    }),
  );
  return { calls, start: points[0].departure };
}
