import type { Point } from '@offline-transit/timetable/geo';
import {
  walkingTarget,
  type Mode,
  type Stop,
  type Timetable,
} from '@offline-transit/timetable/queries';
import { err, ok, type Result } from 'neverthrow';
import { adapterSlot, logCause } from '@/core/domain';

/** Rejects where no app takes the link. */
export type LinkOpener = (url: string) => Promise<unknown>;

export const linkOpener = adapterSlot<LinkOpener>('link opener');

export type Travel = 'walking' | 'driving';
export type MapApp = 'apple' | 'google' | 'navigation' | 'any';

/** The apps that a platform offers, its own first. */
export function mapAppsOn(platform: string): [MapApp, ...MapApp[]] {
  if (platform === 'ios') return ['apple', 'google'];
  if (platform === 'android') return ['navigation', 'any', 'google'];
  return ['google', 'apple'];
}

/** "43.608486,3.879846", which every map app's search accepts. */
export function coordinatesOf({ lat, lon }: Point): string {
  return [lat, lon].map((degrees) => Number(degrees.toFixed(6))).join(',');
}

/** The links to try, in order. None holds the rider's own position. */
function directionLinks(app: MapApp, to: Point, travel: Travel): string[] {
  const place = coordinatesOf(to);
  const letter = travel === 'walking' ? 'w' : 'd';
  // Every Android map app takes this one, but it has no travel mode.
  const geo = `geo:${place}?q=${place}`;
  return {
    apple: [`https://maps.apple.com/?daddr=${place}&dirflg=${letter}`],
    google: [
      `https://www.google.com/maps/dir/?api=1&destination=${encodeURIComponent(place)}&travelmode=${travel}`,
    ],
    navigation: [`google.navigation:q=${place}&mode=${letter}`, geo],
    any: [geo],
  }[app];
}

/**
 * Starts directions in a map app. On foot to a train they lead to the entrance
 * nearest to `from`. Where no app opens, the error is where they would lead.
 */
export async function handOff(
  timetable: Timetable,
  stop: Stop,
  {
    app,
    travel,
    mode,
    from,
  }: { app: MapApp; travel: Travel; mode: Mode; from?: Point },
): Promise<Result<void, Point>> {
  const entrance =
    travel === 'walking' &&
    (await walkingTarget(timetable, stop, from, mode).catch(logCause));
  const target = entrance || stop;
  for (const url of directionLinks(app, target, travel)) {
    try {
      // Only trying tells: `canOpenURL` denies installed apps on Android 11+.
      await linkOpener.get()(url);
      return ok();
    } catch (cause) {
      logCause(cause, 'hand-off');
    }
  }
  return err(target);
}
