import {
  foldWords,
  nameKey,
  splitHeadsign,
  type HeadsignLead,
  type LineRecord,
} from '@offline-transit/timetable/format';
import { compact, groupBy, memoize, uniq, uniqBy } from 'es-toolkit';
import type { Pattern } from './patterns';
import type { Stations } from './stations';
import { unshouted } from './unshouted';

const LINE_WORDS = new Set(
  'line route ligne linie linea linha lijn'.split(' '),
);

/** A headsign that has several parts, on one pattern. */
interface Parted {
  headsign: string;
  line: number;
  lead: string;
  rest: string;
  /** The names of the pattern's stations. */
  stations: string[];
}

/**
 * Gives each line what its headsigns put before their place: its own name, or
 * a town where most of the feed's headsigns start with one.
 */
export function withLeads(
  lines: LineRecord[],
  patterns: Pattern[],
  { stations, stationOf }: Stations,
): LineRecord[] {
  const leadsOf = memoize<(line: number) => Map<string, string | null>>(
    () => new Map(),
  );
  for (const own of Object.values(groupBy(patterns, ({ feed }) => feed))) {
    const parted = own.flatMap((pattern) =>
      partedOn(
        pattern,
        pattern.calls.map(({ stop }) => stations[stationOf.get(stop)!]!.name),
      ),
    );
    const others = parted.filter((p) => !namesLine(p.lead, lines[p.line]!));
    const towns = townsAmong(others, uniq(own.flatMap(shownOn)).length);
    for (const { lead, line } of parted) {
      if (towns.has(lead)) leadsOf(line).set(lead, unshouted(lead));
      else if (namesLine(lead, lines[line]!)) leadsOf(line).set(lead, null);
    }
  }
  return lines.map((line, row) => {
    const leads: HeadsignLead[] = [...leadsOf(row)];
    return leads[0] ? { ...line, leads } : line;
  });
}

function shownOn({ headsigns }: Pattern): string[] {
  return uniq([headsigns.usual, ...compact(headsigns.atCalls)]);
}

/** A station's own name, such as "Flushing - Main St", is one part. */
function partedOn(pattern: Pattern, stations: string[]): Parted[] {
  return shownOn(pattern).flatMap((headsign) => {
    const [lead, rest] = splitHeadsign(headsign) ?? [];
    if (!lead || !rest) return [];
    if (stations.some((name) => nameKey(name) === nameKey(headsign))) return [];
    return { headsign, line: pattern.line, lead, rest, stations };
  });
}

/** @param total How many headsigns the feed has. */
function townsAmong(parted: Parted[], total: number): Set<string> {
  const shared = parted.filter(isTownAndPlace(parted));
  const isUsual = uniqBy(shared, (each) => each.headsign).length * 2 > total;
  return new Set(isUsual ? shared.map(({ lead }) => lead) : []);
}

/** Not so "Airport - Express", nor an itinerary, which says where it starts. */
function isTownAndPlace(all: Parted[]): (each: Parted) => boolean {
  const keyOf = (a: string, b: string): string => `${nameKey(a)}|${nameKey(b)}`;
  const pairs = new Set(all.map(({ lead, rest }) => keyOf(lead, rest)));
  return ({ lead, rest, stations }) => {
    if (nameKey(lead) === nameKey(rest)) return true;
    const [first, last] = [stations[0]!, stations.at(-1)!];
    return (
      shareAWord(rest, last) &&
      !pairs.has(keyOf(rest, lead)) &&
      nameKey(lead) !== nameKey(first)
    );
  };
}

function shareAWord(a: string, b: string): boolean {
  return foldWords(a).some((word) => foldWords(b).includes(word));
}

function namesLine(lead: string, { shortName, longName }: LineRecord): boolean {
  const keyOf = (text: string): string =>
    foldWords(text)
      .filter((word) => !LINE_WORDS.has(word))
      .join(' ');
  const names = [shortName, longName, `${shortName} ${longName}`].map(keyOf);
  return compact(names).includes(keyOf(lead));
}
