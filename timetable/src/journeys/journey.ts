import type { ListedCoverage } from '../calendar/listed-coverage';
import type { Mode } from '../format/modes';
import type { Station, Stop } from '../network/station';
import type { Pause } from '../raptor/steps';
import type { Instant, IsoDate } from '../time/dates';
import type { Leg } from '../trips/leg';

/** The spec's list. */
export const LIST = { maxChanges: 1, maxWalk: 0, count: 5 };
export const OTHER_WAYS = { maxChanges: 4, maxWalk: 400, count: 3 };

export type JourneyLimits = typeof LIST;

/** The most that a search may ask for. */
export const MOST = { maxChanges: 10, maxWalk: 2000 };

export type JourneyTime =
  /** The current minute still counts. */
  | { leavingAt: Instant }
  /** Any second of that minute is in time. */
  | { arrivingBy: Instant }
  /** The latest to leave, on that service day's trips alone. */
  | { lastOn: IsoDate };

export type JourneySearch = JourneyTime & {
  from: Station;
  to: Station;
  mode: Mode | 'all';
  pause?: Pause;
};

/** How a leg follows the one before it. */
export interface Connection {
  /** The same vehicle goes on as this leg's trip, which is no change. */
  stayAboard: boolean;
  /** The least that the change takes; 0 where there is none. */
  changeSeconds: number;
}

export type JourneyLeg = Leg & Connection;

/** On foot at an end, or between two stations that no transfer links. */
export interface Footpath {
  /** The position of the leg that it leads to, or the number of legs. */
  before: number;
  from: Stop;
  to: Stop;
  /** In a straight line. */
  distanceM: number;
  walkMin: number;
}

export interface Journey {
  /** At least one. */
  legs: JourneyLeg[];
  walks: Footpath[];
  /** From and at the stations asked for, so with the walks at the ends. */
  departure: Instant;
  arrival: Instant;
}

export interface JourneyList {
  /** By arrival. Empty where both stations are the same. */
  journeys: Journey[];
  /** The `leavingAt` that lists those that follow. Undefined if there are none here. */
  later: Instant | undefined;
}

export interface JourneyPlan extends JourneyList {
  coverage: ListedCoverage;
}
