import { memoize } from 'es-toolkit/function/memoize';
import { serviceDaysTouching } from '../calendar/service-days';
import { runsOn } from '../format/service';
import { routingTables, type RoutingTables } from '../tables/routing';
import type { Timetable } from '../tables/timetable';
import type { Day, Instant } from '../time/dates';
import { Changes, type ChangesAfter } from './changes';
import { Continuations } from './continuations';
import { Course } from './convoy';
import { Nodes } from './nodes';
import { PatternIndex } from './pattern-index';
import { kept } from './lookups';
import { StopIndex } from './stop-index';
import type { Sign } from './time';
import { TransferRules, transferOf, type Transfer } from './transfer-rules';
import { TripWindow, type Directed } from './trip-window';

/** Enough for one screen's searches, in both directions and at every width. */
const WINDOWS_KEPT = 6;

const networks = new WeakMap<Timetable, Promise<Network>>();

/** All that a schedule's searches share. Each part is made on first use. */
export class Network {
  readonly stops: StopIndex;
  readonly nodes: Nodes;
  readonly patterns: PatternIndex;
  private readonly transfers: Transfer[];
  /** Those that some transfers depend on, since editions can disagree. */
  private readonly services: number[];
  private readonly rules = new Map<string, TransferRules>();
  private readonly changes = new Map<string, Changes>();
  private readonly directions = new Map<Sign, Directed>();
  private readonly windows = new Map<string, TripWindow>();

  /** Searches that start together share one read. One that fails is not kept. */
  static of(timetable: Timetable): Promise<Network> {
    return kept(networks, timetable, () =>
      routingTables(timetable)
        .then((tables) => new Network(timetable, tables))
        .catch((error: unknown) => {
          networks.delete(timetable);
          throw error;
        }),
    );
  }

  private constructor(
    readonly timetable: Timetable,
    private readonly tables: RoutingTables,
  ) {
    const { stops, lineOfPattern, transfers } = tables;
    this.stops = new StopIndex(stops);
    this.nodes = new Nodes(this.stops.count, lineOfPattern);
    this.patterns = new PatternIndex(timetable, tables);
    this.transfers = transfers.map((t) =>
      transferOf(t, this.stops, this.nodes),
    );
    this.services = [...new Set(transfers.flatMap((t) => t.service ?? []))];
  }

  changesAfter(sign: Sign, maxWalk: number): ChangesAfter {
    const byDay: Record<Day, Changes> = {};
    return ({ serviceDay: { day } }) =>
      (byDay[day] ??= this.changesOn(day, sign, maxWalk));
  }

  private changesOn(day: Day, sign: Sign, maxWalk: number): Changes {
    const { stops, nodes, timetable } = this;
    const { services } = timetable.header;
    const running = this.services.filter((at) => runsOn(services[at]!, day));
    const holds = ({ row: { service } }: Transfer): boolean =>
      service === null || running.includes(service);
    const rules = kept(
      this.rules,
      running.join(),
      () => new TransferRules(stops, nodes, this.transfers.filter(holds)),
    );
    return kept(
      this.changes,
      `${running.join()} ${sign} ${maxWalk}`,
      () => new Changes(stops, nodes, rules, sign, maxWalk),
    );
  }

  /** @param only The one service day whose trips count. */
  window(sign: Sign, from: Instant, until: Instant, only?: Day): TripWindow {
    const { windows, timetable } = this;
    const key = [sign, from, until, only].join();
    const window = kept(windows, key, () => {
      const days = [...serviceDaysTouching(timetable, from, until)].filter(
        ({ day }) => day === (only ?? day),
      );
      return new TripWindow(this.directed(sign), { from, until, days });
    });
    // A map keeps its keys in the order that they were set.
    windows.delete(key);
    windows.set(key, window);
    if (windows.size > WINDOWS_KEPT) windows.delete([...windows.keys()][0]!);
    return window;
  }

  directed(sign: Sign): Directed {
    const { nodes, patterns, tables } = this;
    return kept(this.directions, sign, () => ({
      sign,
      nodes,
      patterns,
      continuations: new Continuations(tables.continuations, sign),
      courseOf: memoize((id: number) => new Course(patterns.callsOf(id), sign)),
    }));
  }
}
