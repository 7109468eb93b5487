import type {
  HeadsignTranslations,
  Translations,
} from '@offline-transit/timetable/format';
import { compact, sortBy, uniqBy } from 'es-toolkit';
import type { RoutePattern } from './feed-trips';
import { shownAs, towards } from './headsigns';
import { joinedBy, naturalKey } from './order';
import type { Station } from './stations';
import { languagesOf, merged, translationsBy } from './translations';

/** Between the stations of a headsign that lists several. */
const LIST_MARK = /\s*[/／・]\s*/;

/** A pattern's trips of one route, with the stations that they pass. */
type Sequence = RoutePattern & { stations: Station[] };

/**
 * Gives the translations of a pattern's headsigns. Where the feed has none in a
 * language, one that names stations takes theirs.
 */
export function headsignTranslator(
  stations: Station[],
): (joined: Sequence[]) => HeadsignTranslations {
  const translated = stations.filter((each) => each.translations);
  const byName = new Map(
    joinedBy(translated, ({ name }) => naturalKey(name)).map((same) => [
      naturalKey(same[0]!.name),
      same,
    ]),
  );

  /** Namesakes may be read differently, so the trip's own station goes first. */
  function stationNamed(name: string, passed: Station[]): Station | undefined {
    const namesakes = byName.get(naturalKey(name));
    return (
      namesakes &&
      (passed.findLast((s) => namesakes.includes(s)) ?? namesakes[0])
    );
  }

  function ofStations(
    text: string,
    passed: Station[],
  ): Translations | undefined {
    const parts = stationNamed(text, passed) ? [text] : text.split(LIST_MARK);
    const named = compact(parts.map((part) => stationNamed(part, passed)));
    if (named.length < parts.length) return undefined;
    const all = named.map((station) => station.translations!);
    const shared = languagesOf(all).filter((tag) => all.every((t) => t[tag]));
    return translationsBy(shared, (tag) =>
      named.every(({ name }, at) => all[at]![tag] === name)
        ? text
        : all.map((each) => each[tag]).join(' / '),
    );
  }

  function ofSequence(sequence: Sequence): HeadsignTranslations {
    const { calls, stations: passed } = sequence;
    const last = passed.at(-1)!;
    const signs = calls.map((call) => (call.headsign ? call : sequence));
    return uniqBy(signs, (s) => s.headsign).map(
      ({ headsign, translations }) => {
        const shown = shownAs(headsign, last.name);
        const ofLast = last.translations ?? {};
        if (shown === headsign)
          return [shown, { ...ofStations(shown, passed), ...translations }];
        if (shown === last.name) return [shown, ofLast];
        const both = translationsBy(
          languagesOf([translations, ofLast]),
          (tag) =>
            towards(translations[tag] ?? headsign, ofLast[tag] ?? last.name),
        );
        return [shown, both ?? {}];
      },
    );
  }

  return (joined) =>
    joinedBy(
      sortBy(joined.flatMap(ofSequence), [([text]) => text]),
      ([text]) => text,
    ).flatMap((same): HeadsignTranslations => {
      const all = merged(same.map(([, translations]) => translations));
      return all ? [[same[0]![0], all]] : [];
    });
}
