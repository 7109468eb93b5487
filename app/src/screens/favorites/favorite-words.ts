import { codeText, compassText, lineName, longNameText } from '@/core/wording';
import { dotted, spoken, t } from '@/core/strings';
import {
  distinctionsOf,
  type Distinction,
  type Favorite,
  type FavoriteTarget,
  type Targets,
} from '@/features/favorites';

type Subject = Favorite['ref'] | FavoriteTarget;

export interface FavoriteWords {
  name: string;
  kind: string;
  /** What tells it from others of its name: lines, and what follows them. */
  marks: (Pick<Distinction, 'lines'> & { text: string })[];
  /** Its kind and marks, in words alone. */
  details: string;
}

function nameOf(subject: Subject): string {
  if (subject.kind === 'station') return subject.station.name;
  if (subject.kind === 'route') {
    return t('favorites.route', {
      from: subject.from.name,
      to: subject.to.name,
    });
  }
  return dotted(subject.line.label, longNameText(subject.line));
}

function kindOf(subject: Subject): string {
  const { mode } = subject.kind === 'line' ? subject.line : subject;
  const filter = subject.kind === 'station' && subject.line;
  return dotted(
    t(`favorites.kind.${subject.kind}`),
    mode === 'all' ? t('favorites.bothModes') : t(`common.mode.${mode}`),
    filter && t('favorites.onlyLine', { label: filter.label }),
  );
}

/** A line's agency, where another of `all` is a line of its name. */
function agencyOf(
  target: FavoriteTarget,
  all: readonly FavoriteTarget[],
): string | false {
  const isNamesake = (each: FavoriteTarget): boolean =>
    each.kind === 'line' && each !== target && nameOf(each) === nameOf(target);
  return (
    target.kind === 'line' && all.some(isNamesake) && target.line.agency.name
  );
}

function marksOf(
  target: FavoriteTarget,
  all: readonly FavoriteTarget[],
): FavoriteWords['marks'] {
  return distinctionsOf(target, all).map(
    ({ station, lines, code = null, bearing }) => ({
      lines,
      text: dotted(
        target.kind === 'route' && t('favorites.at', { name: station.name }),
        codeText({ code }),
        bearing !== undefined &&
          t('favorites.lies', { compass: compassText(bearing) }),
      ),
    }),
  );
}

/** @param listed All that are listed with it, itself too. */
export function favoriteWords(
  { id, ref }: Favorite,
  listed: readonly Favorite[],
  targets: Targets | null | undefined,
): FavoriteWords {
  const target = targets?.get(id);
  const all = listed.flatMap((each) => targets?.get(each.id) ?? []);
  const name = nameOf(target ?? ref);
  const kind = dotted(kindOf(target ?? ref), target && agencyOf(target, all));
  const marks = target ? marksOf(target, all) : [];
  const said = marks.flatMap(({ lines, text }) => [
    ...lines.map(lineName),
    text,
  ]);
  return { name, kind, marks, details: spoken(kind, ...said) };
}
