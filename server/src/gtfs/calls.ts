import type {
  PickDropCode,
  Translations,
} from '@offline-transit/timetable/format';
import type { Cell } from './cell';
import type { GtfsStop, Stops } from './stops';
import { UNTRANSLATED, type Translator } from './translator';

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
  /** Of the headsign. */
  translations: Translations;
}

interface Headsign {
  id: number;
  text: string;
  translations: Translations;
}

export class GtfsCalls {
  readonly all: GtfsCall[] = [];
  private readonly byStop = new Map<
    string,
    { stop: GtfsStop | undefined; kinds: Map<number, GtfsCall> }
  >();
  private readonly headsigns = new Map<string | Translations, Headsign>();
  /** Millions of rows repeat a few texts, which need tidying only once. */
  private readonly byWritten = new Map<string, Headsign>();

  constructor(
    private readonly stops: Stops,
    private readonly translator: Translator,
  ) {}

  /** @param rowId Given for every row or none; see `callId`. */
  intern(
    stopId: string,
    pickup: PickDropCode,
    dropOff: PickDropCode,
    headsignCell: Cell,
    rowId: string | undefined,
  ): GtfsCall {
    let atStop = this.byStop.get(stopId);
    if (!atStop) {
      atStop = { stop: this.stops.calledAt(stopId), kinds: new Map() };
      this.byStop.set(stopId, atStop);
    }
    const { stop, kinds } = atStop;
    const {
      id,
      text: headsign,
      translations,
    } = this.headsignIn(headsignCell, rowId);
    const kind = (id * 4 + pickup) * 4 + dropOff;
    let call = kinds.get(kind);
    if (!call) {
      const index = this.all.length;
      call = { index, stop, stopId, pickup, dropOff, headsign, translations };
      kinds.set(kind, call);
      this.all.push(call);
    }
    return call;
  }

  private headsignIn(cell: Cell, rowId: string | undefined): Headsign {
    const written = cell.text();
    const known = rowId === undefined && this.byWritten.get(written);
    if (known) return known;
    const text = cell.name();
    const translations = this.translator.of('stop_headsign', text, rowId);
    const { headsigns } = this;
    const key = translations === UNTRANSLATED ? text : translations;
    const headsign = headsigns.get(key) ?? {
      id: headsigns.size,
      text,
      translations,
    };
    headsigns.set(key, headsign);
    this.byWritten.set(written, headsign);
    return headsign;
  }
}
