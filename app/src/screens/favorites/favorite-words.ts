import { longNameText } from '@/core/wording';
import { dotted, t } from '@/core/strings';
import type { Favorite, FavoriteTarget } from '@/features/favorites';

type Subject = Favorite['ref'] | FavoriteTarget;

export function favoriteName(subject: Subject): string {
  if (subject.kind === 'station') return subject.station.name;
  if (subject.kind === 'route') {
    return t('favorites.route', {
      from: subject.from.name,
      to: subject.to.name,
    });
  }
  return dotted(subject.line.label, longNameText(subject.line));
}

export function favoriteKind(subject: Subject): string {
  const { mode } = subject.kind === 'line' ? subject.line : subject;
  const filter = subject.kind === 'station' && subject.line;
  return dotted(
    t(`favorites.kind.${subject.kind}`),
    t(`common.mode.${mode}`),
    filter && t('favorites.onlyLine', { label: filter.label }),
  );
}
