import { MODE_BITS } from '../format/modes';
import type { Call } from '../network/pattern';
import { callsOfPatterns } from '../tables/patterns';
import { patternsAt, type RoutingTables } from '../tables/routing';
import type { Timetable } from '../tables/timetable';
import { inSteps, type Pause } from './steps';
import { NEVER, type Sign } from './time';

const STOPS_A_STEP = 1000;
const PATTERNS_A_STEP = 50;

/**
 * The patterns that searches have come to. A journey with one change needs
 * only those at its ends, so the rest of a large metro stays unread.
 */
export class PatternIndex {
  /** By stop row, each call read so far: its pattern, and the calls before and after it. */
  private readonly callsAt: (number[] | undefined)[];
  private readonly calls = new Map<number, Call[]>();
  /** By stop row, the `MODE_BITS` in which it may have patterns still unread. */
  private readonly unread: number[];

  constructor(
    private readonly timetable: Timetable,
    private readonly tables: RoutingTables,
  ) {
    this.unread = tables.stops.modes.slice();
    this.callsAt = new Array(this.unread.length);
  }

  /** Of a pattern that has been read. */
  callsOf(pattern: number): Call[] {
    return this.calls.get(pattern)!;
  }

  isIn(modes: number, pattern: number): boolean {
    const line = this.timetable.lines[this.tables.lineOfPattern[pattern]!]!;
    return (MODE_BITS[line.mode] & modes) !== 0;
  }

  /** The patterns read at some stops, and by row each one's first position at any. */
  firstPositions(
    stops: readonly number[],
    sign: Sign,
  ): { ids: number[]; positions: Int32Array } {
    const positions = new Int32Array(this.tables.lineOfPattern.length).fill(
      NEVER,
    );
    const side = sign > 0 ? 1 : 2;
    for (let i = 0; i < stops.length; i++) {
      const calls = this.callsAt[stops[i]!];
      for (let at = 0, end = calls?.length ?? 0; at < end; at += 3) {
        const position = calls![at + side]!;
        if (position < positions[calls![at]!]!)
          positions[calls![at]!] = position;
      }
    }
    // By row, so that no tie depends on what an earlier search read first.
    const ids: number[] = [];
    for (let id = 0, end = positions.length; id < end; id++) {
      if (positions[id] !== NEVER) ids.push(id);
    }
    return { ids, positions };
  }

  /** Reads every pattern of some `MODE_BITS` that calls at these stops. */
  reach(stops: readonly number[], modes: number, pause?: Pause): Promise<void> {
    const { unread } = this;
    const wanted = stops.filter((stop) => unread[stop]! & modes);
    return inSteps(wanted, STOPS_A_STEP, pause, async (some) => {
      const all = await patternsAt(this.timetable, some);
      const patterns = all.filter((pattern) => this.isIn(modes, pattern));
      await this.read(patterns, pause);
      for (const stop of some) unread[stop]! &= ~modes;
    });
  }

  read(patterns: readonly number[], pause?: Pause): Promise<void> {
    const { calls, callsAt } = this;
    const wanted = patterns.filter((pattern) => !calls.has(pattern));
    return inSteps(wanted, PATTERNS_A_STEP, pause, async (some) => {
      for (const own of await callsOfPatterns(this.timetable, some)) {
        const { id } = own[0]!.pattern;
        // Another search may have read it meanwhile.
        if (calls.has(id)) continue;
        calls.set(id, own);
        own.forEach(({ stopRow }, at) =>
          (callsAt[stopRow] ??= []).push(id, at, own.length - 1 - at),
        );
      }
    });
  }
}
