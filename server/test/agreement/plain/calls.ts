import { secondsOf } from './clock';
import { haversine } from './geo';
import type { PlainStop } from './stops';
import type { Row } from './tables';

export interface PlainCall {
  stop: PlainStop;
  arrival: number;
  departure: number;
  interpolated: boolean;
  canBoard: boolean;
  canAlight: boolean;
  headsign: string;
}

/** How far along the trip each call is: as the feed says, if that is sound. */
function distancesAlong(rows: Row[], calls: PlainCall[]) {
  const given = rows.map((row) => parseFloat(row.shape_dist_traveled));
  const sound =
    given.every((value, i) => value >= (given[i - 1] ?? 0)) &&
    given.at(-1)! > given[0];
  if (sound) return given;
  const along = calls.map(() => NaN);
  let last = -1;
  calls.forEach(({ stop }, i) => {
    if (!stop.placed) return;
    along[i] = last < 0 ? 0 : along[last] + haversine(calls[last].stop, stop);
    last = i;
  });
  // A blank call without a position is spaced evenly between those with one.
  return along.map((metres, i) => {
    if (!Number.isNaN(metres) || !calls[i].interpolated) return metres;
    const from = calls.findLastIndex((c, at) => at < i && c.stop.placed);
    const to = calls.findIndex((c, at) => at > i && c.stop.placed);
    return along[from] + ((along[to] - along[from]) * (i - from)) / (to - from);
  });
}

function fillBlankTimes(rows: Row[], calls: PlainCall[]) {
  const along = distancesAlong(rows, calls);
  calls.forEach((call, i) => {
    if (!call.interpolated) return;
    const from = calls.findLastIndex((c, at) => at < i && !c.interpolated);
    const to = calls.findIndex((c, at) => at > i && !c.interpolated);
    const share =
      along[to] > along[from]
        ? (along[i] - along[from]) / (along[to] - along[from])
        : (i - from) / (to - from);
    const { departure } = calls[from];
    call.arrival = call.departure =
      departure + Math.round(share * (calls[to].arrival - departure));
  });
}

export function callsOf(stopTimes: Row[], stops: Map<string, PlainStop>) {
  const rows = stopTimes.filter((row) => stops.has(row.stop_id));
  const calls = rows.map((row, i): PlainCall => {
    const arrival = secondsOf(row.arrival_time || row.departure_time);
    return {
      stop: stops.get(row.stop_id)!,
      arrival: arrival!,
      departure: secondsOf(row.departure_time) ?? arrival!,
      interpolated: arrival === undefined,
      canBoard: row !== stopTimes.at(-1) && row.pickup_type !== '1',
      canAlight: i > 0 && row.drop_off_type !== '1',
      headsign: row.stop_headsign ?? '',
    };
  });
  if (calls.some((call) => call.interpolated)) fillBlankTimes(rows, calls);
  return calls;
}
