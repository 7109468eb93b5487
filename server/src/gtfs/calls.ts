import type { PickDropCode } from '@offline-transit/timetable/format';
import type { Cell } from './cell';
import type { GtfsStop, Stops } from './stops';

/** All of a stop time but its times. Equal calls are one object. */
export interface GtfsCall {
  /** Its position among the feed's calls. */
  index: number;
  /** Undefined where stops.txt lacks the stop. */
  stop: GtfsStop | undefined;
  stopId: string;
  pickup: PickDropCode;
  dropOff: PickDropCode;
  headsign: string;
}

interface Headsign {
  id: number;
  text: string;
}

export class GtfsCalls {
  readonly all: GtfsCall[] = [];
  private readonly byStop = new Map<
    string,
    { stop: GtfsStop | undefined; kinds: Map<number, GtfsCall> }
  >();
  /** By the text as written and as tidied, since millions of rows repeat a few. */
  private readonly headsigns = new Map<string, Headsign>();

  constructor(private readonly stops: Stops) {}

  intern(
    stopId: string,
    pickup: PickDropCode,
    dropOff: PickDropCode,
    headsignCell: Cell,
  ): GtfsCall {
    let atStop = this.byStop.get(stopId);
    if (!atStop) {
      atStop = { stop: this.stops.calledAt(stopId), kinds: new Map() };
      this.byStop.set(stopId, atStop);
    }
    const { stop, kinds } = atStop;
    const { id, text: headsign } = this.headsignIn(headsignCell);
    const kind = (id * 4 + pickup) * 4 + dropOff;
    let call = kinds.get(kind);
    if (!call) {
      const index = this.all.length;
      call = { index, stop, stopId, pickup, dropOff, headsign };
      kinds.set(kind, call);
      this.all.push(call);
    }
    return call;
  }

  private headsignIn(cell: Cell): Headsign {
    const { headsigns } = this;
    const written = cell.text();
    let headsign = headsigns.get(written);
    if (!headsign) {
      const text = cell.name();
      headsign = headsigns.get(text) ?? { id: headsigns.size, text };
      headsigns.set(written, headsign).set(text, headsign);
    }
    return headsign;
  }
}
