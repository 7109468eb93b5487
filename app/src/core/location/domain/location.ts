import { metresBetween, type Point } from '@offline-transit/timetable/geo';
import { adapterSlot } from '@/core/domain';

export interface Fix extends Point {
  accuracyM: number | null;
  /** When it was taken, in milliseconds since 1970. */
  takenMs: number;
}

/** `denied` can be asked again; `blocked` changes only in the settings. */
export type Access =
  'unasked' | 'granted' | 'approximate' | 'denied' | 'blocked' | 'services-off';

export type Unwatch = () => void;

export interface DeviceLocation {
  readAccess(): Promise<Access>;
  /** Shows the system's question, where it still may. */
  askAccess(): Promise<Access>;
  /** Tells of changes that are made without leaving the app. */
  watchAccess?(onChange: () => void): Unwatch;
  lastFix?(): Promise<Fix | null>;
  watchFix(onFix: (fix: Fix) => void, onError: () => void): Unwatch;
  /** Degrees from north; null while the compass cannot be trusted. */
  watchHeading?(onHeading: (degrees: number | null) => void): Unwatch;
  openSettings?(page: 'app' | 'location'): void;
}

export const locationSource = adapterSlot<DeviceLocation>('location');

export const FIX_TIMEOUT_MS = 20_000;
/** Past this age a fix says nothing of where the rider is. */
const USELESS_FIX_MS = 30 * 60_000;
/** For how long a fix that only confirms the shown one is no news. */
const SAME_FIX_MS = 20_000;

const JITTER_M = { least: 8, most: 40 };

export function isAllowed(access: Access): boolean {
  return access === 'granted' || access === 'approximate';
}

export function isRefused(access: Access): boolean {
  return access === 'denied' || access === 'blocked';
}

export const isUsable = (fix: Fix | null): fix is Fix =>
  !!fix && Date.now() - fix.takenMs < USELESS_FIX_MS;

/** The newer usable fix, kept at the shown place where the move is only jitter. */
export function steadied(shown: Fix | null, next: Fix | null): Fix | null {
  if (!isUsable(next)) return isUsable(shown) ? shown : null;
  if (!isUsable(shown)) return next;
  if (next.takenMs < shown.takenMs && shown.takenMs <= Date.now()) return shown;
  const { least, most } = JITTER_M;
  const jitter = Math.min(most, Math.max(least, (next.accuracyM ?? 0) / 2));
  if (metresBetween(shown, next) >= jitter) return next;
  // The same object spares every map a redraw while the rider stands still.
  const same =
    Math.abs(next.takenMs - shown.takenMs) < SAME_FIX_MS &&
    Math.abs((next.accuracyM ?? 0) - (shown.accuracyM ?? 0)) < least;
  return same ? shown : { ...next, lat: shown.lat, lon: shown.lon };
}
