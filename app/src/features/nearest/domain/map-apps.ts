import type { Point } from '@offline-transit/timetable/geo';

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
export function directionLinks(
  app: MapApp,
  to: Point,
  travel: Travel,
): string[] {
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
