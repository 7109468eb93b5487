import { router } from 'expo-router';
import { links } from '@/core/links';
import { setMode } from '@/core/mode';
import type { FavoriteTarget } from '@/features/favorites';

export function openFavorite(target: FavoriteTarget): void {
  if (target.kind === 'line') return router.push(links.line(target.line.id));
  if (target.kind === 'station') {
    const { station, mode, line } = target;
    return router.push(
      line
        ? links.schedule(station.id, { mode, line: line.id })
        : links.station(station.id, mode),
    );
  }
  const { from, to, mode } = target;
  if (mode === 'all') return router.navigate(links.route(from.id, to.id, mode));
  setMode(mode);
  router.navigate(links.route(from.id, to.id));
}
