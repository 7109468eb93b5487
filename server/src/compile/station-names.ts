import {
  foldWords,
  type Translations,
} from '@offline-transit/timetable/format';
import { commonest } from './order';
import { languagesOf, translationsBy, type Named } from './translations';

/** A way to write a place's name, and what it shares with all matching ones. */
export interface Spelling {
  text: string;
  key: string;
}

const COMPASS = 'north|south|east|west';
const DIRECTION = `(?:${COMPASS}|in|out)[ -]?bound|[nsew]/?b|${COMPASS}|nord|sud|est|ouest|ost|süd|norte|sur|este|oeste|oriente|poniente|aller|retour`;
const BAY_WORD =
  'bay|platform|stand|stance|stop|gate|ramp|track|dock|berth|quai|voie|gleis|(?:bus|bahn)?steig|bstg|perron|spoor|and[eé]n|binario|plataforma|laituri|läge';
/** These also end names, as in "Park Lane A", so they need more than a space. */
const WEAK_BAY_WORD = 'lane|door|box';
/** "Bay St" and "Dock Rd" are streets. */
const BAY_LETTERS = '(?!st|av|rd|dr|pl|ln|ct|bl|py|sq|de)[a-z]{1,2}';
const LINE_NUMBERS = '(?:[ ,&/–-]+[a-z]{0,3}\\d{1,3}[a-z+]?){0,8}';
const BAY_LABEL = `[ .#]+(?:[a-z]{0,2}\\d{1,3}[a-z]?|${BAY_LETTERS})${LINE_NUMBERS}`;
const BAY = `(?:${BAY_WORD})${BAY_LABEL}`;
const MARK = `${DIRECTION}|${BAY}|[a-z]`;
const OPEN = '[(\\[（〔［]';
const CLOSE = '[)\\]）〕］]';

/** What tells apart the stops of one station. */
const ENDING = new RegExp(
  `(?:${[
    '(?:_\\d{1,4}){1,8}',
    `${OPEN}(?:${MARK}|[a-z]?\\p{Nd}{1,2}|[ａ-ｚ]|上り|下り)${CLOSE}`,
    `(?<=[ ,:–-])(?:${MARK})`,
    `(?<=[/|,:–-] ?)(?:${BAY_WORD}|${WEAK_BAY_WORD})${BAY_LABEL}`,
    `${OPEN}?(?:\\p{Nd}{1,2}番?|[a-zａ-ｚ])(?:のりば|乗り場|乗場)${CLOSE}?`,
  ].join('|')})$`,
  'iu',
);

/** After these, a letter or direction is a street: "Av J", "16th & K". */
const STREET_FOLLOWS =
  /(?:[&/@+]|(?:^|[^\p{L}])(?:at|and|av|ave|avenue|avenida|avda|calle|rua|rue|route|rte|highway|hwy|line|ligne|l[ií]nea|de|du)\.?)$/iu;
const STREET_ALONE = /^(?:st|street|rd|road)\.?$/i;

const STREET_KINDS = new Set(
  'st street av ave avenue rd road dr drive pl place'.split(' '),
);
const MOST_ENDINGS = 2;

/** The name itself, and then without each trailing direction, bay or letter. */
export function spellingsOf(name: string): Spelling[] {
  const texts = [name];
  while (texts.length <= MOST_ENDINGS) {
    const shorter = withoutEnding(texts.at(-1)!);
    if (!shorter) break;
    texts.push(shorter);
  }
  // An apostrophe may part words or not: "l'Europe", "St John's".
  return texts.flatMap((text) => {
    const keys = new Set([text, text.replace(/['’`´]/g, '')]);
    return Array.from(keys, (each) => ({ text, key: keyOf(each) }));
  });
}

function withoutEnding(name: string): string | undefined {
  const ending = ENDING.exec(name);
  if (!ending) return undefined;
  const before = name.slice(0, ending.index).replace(/[\s,:–-]+$/, '');
  const bare = /^\p{L}+$/u.test(ending[0]);
  if (bare && (STREET_FOLLOWS.test(before) || STREET_ALONE.test(before))) {
    return undefined;
  }
  const stem = before.replace(/\s*[/|&@]$/, '');
  return foldWords(stem).length > 0 ? stem : undefined;
}

/** Words in any order, but "5 Av/6 St" is not the corner "6 Av/5 St". */
function keyOf(text: string): string {
  const words = foldWords(text);
  const numbered = words.filter((word) => /^\d/.test(word)).length > 1;
  const parts: string[] = [];
  words.forEach((word, index) => {
    const afterNumber = /^\d/.test(words[index - 1] ?? '');
    const bound = numbered && afterNumber && STREET_KINDS.has(word);
    parts.push(bound ? `${parts.pop()}+${word}` : word);
  });
  return parts.sort().join(' ') || text;
}

export function namesMatch(a: Spelling[], b: Spelling[]): boolean {
  return a.some(({ key }) => b.some((other) => other.key === key));
}

/**
 * The fullest name that fits all of `places`, as `preferred` write it. Mixed
 * case goes before capitals.
 */
export function sharedName(
  places: Spelling[][],
  preferred: Spelling[][],
): string {
  const first = preferred[0]!;
  const { key } =
    first.find((one) => places.every((all) => namesMatch([one], all))) ??
    first.at(-1)!;
  const texts = preferred.flat().flatMap((s) => (s.key === key ? s.text : []));
  const mixed = texts.filter((text) => text !== text.toUpperCase());
  return commonest(mixed) ?? commonest(texts)!;
}

/**
 * A station's name in each language that one of its members has: as those of
 * that very name have it, else the part that the others share.
 */
export function sharedTranslations(
  name: string,
  members: Named[],
): Translations | undefined {
  const languages = languagesOf(members.map((each) => each.translations));
  return translationsBy(languages, (language) => {
    const having = members.filter((each) => each.translations[language]);
    const textOf = ({ translations }: Named): string => translations[language]!;
    if (having.every((each) => textOf(each) === each.name)) return name;
    const spellings = having.map(textOf).sort().map(spellingsOf);
    return (
      commonest(having.filter((each) => each.name === name).map(textOf)) ??
      sharedName(spellings, spellings)
    );
  });
}
