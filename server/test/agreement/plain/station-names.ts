const DIRECTION =
  '(north|south|east|west)(bound)?|(in|out)bound|[nsew]b|nord|sud|est|ouest|norte|sur|este|oeste|oriente|poniente';
const NUMBER_AND_LINES = '([a-z]?\\d+|[a-z])(( & |, | )[a-z]*\\d+)*';
const BAY = `(bay|platform|stand|gate|ramp|quai|and[eé]n) ${NUMBER_AND_LINES}`;
const LABEL = `(${DIRECTION}|${BAY}|[a-z])`;
const TRAILING_LABEL = new RegExp(
  ` ?/ ?(${BAY}|lane ${NUMBER_AND_LINES})$|[ ,-]+${LABEL}$| ?\\(${LABEL}\\)$|(_\\d+)+$`,
  'i',
);

/** In "Av J" and "16th & K", the letter is the street. */
const ENDS_IN_A_STREET = /(\b(av|ave|avenue|avenida|calle)\.?|[&/]) [a-z]$/i;

const NUMBERED_STREET = /\b(\d\w*) (st|street|av|ave|avenue|rd|dr|pl)\b/g;

/** The name as given, and then without each trailing label in turn. */
function formsOf(name: string): string[] {
  const shorter = name.replace(TRAILING_LABEL, '');
  if (!shorter || shorter === name || ENDS_IN_A_STREET.test(name)) {
    return [name];
  }
  return [name, ...formsOf(shorter)];
}

/** Equal whatever the case, accents, punctuation and order of the words. */
function wordsOf(text: string) {
  const words = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ')
    .trim();
  // A number stays with its street, or "5 Av/6 St" would be "6 Av/5 St".
  const numbers = words.match(/\b\d/g) ?? [];
  const bound =
    numbers.length > 1 ? words.replace(NUMBERED_STREET, '$1_$2') : words;
  return bound.split(' ').sort().join(' ');
}

/** Two names match where they share one of these. */
export const keysOf = (name: string) => formsOf(name).map(wordsOf);

/** The fullest form that `all` share, in each spelling that `namers` give it. */
export function sharedForms(all: string[], namers: string[]) {
  const shared = keysOf(namers[0]).find((key) =>
    all.every((name) => keysOf(name).includes(key)),
  );
  const forms = namers.flatMap(formsOf);
  return [...new Set(forms.filter((form) => wordsOf(form) === shared))];
}
