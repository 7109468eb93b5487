import { qualifiedId, type Mode } from '@offline-transit/timetable/format';
import { uniq } from 'es-toolkit';
import type { GtfsRoute } from '../gtfs/routes';
import type { JoinedFeed } from './joined-feed';

interface KeyedRoute {
  route: GtfsRoute;
  key: string;
}

/** A sentence for each key of `modes` that moves no route, with its likely cause. */
export function unusedModes(
  feeds: JoinedFeed[],
  modes: Record<string, Mode>,
): string[] {
  const routes = feeds.flatMap(({ routeIds }, feed) =>
    [...routeIds].flatMap(([route, ids]) =>
      Array.from(ids, (id) => ({ route, key: qualifiedId(feeds, feed, id) })),
    ),
  );
  const used = new Set([...routes.map(({ key }) => key), ...typeKeys(routes)]);
  return Object.keys(modes)
    .filter((key) => !used.has(key))
    .map(
      (key) =>
        `modes: The key ${JSON.stringify(key)} matches no route (${likelyCause(key, routes)}).`,
    );
}

function typeKeys(routes: KeyedRoute[]): string[] {
  const types = uniq(routes.map(({ route }) => route.type));
  return types.sort((a, b) => a - b).map((type) => `type:${type}`);
}

function likelyCause(key: string, routes: KeyedRoute[]): string {
  const fold = (text: string): string => text.trim().toLowerCase();
  if (fold(key).startsWith('type:')) {
    return `the types in use are ${typeKeys(routes).join(', ')}`;
  }
  const forms = [key, key.slice(key.indexOf(':') + 1)].map(fold);
  for (const field of ['id', 'shortName', 'longName'] as const) {
    const meant = routes.filter(
      ({ route }) => route[field] && forms.includes(fold(route[field])),
    );
    if (meant.length === 0) continue;
    const keys = uniq(meant.map((each) => JSON.stringify(each.key)));
    const hint = `try ${keys.sort().join(' or ')}`;
    return field === 'id' ? hint : `it is a name, and a key is an id: ${hint}`;
  }
  return 'no route with trips has that id';
}
