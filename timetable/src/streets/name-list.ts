// Names in order, a line each. A line begins with a character that counts, from
// the space, how much of the name before it to keep: most share "Rue de la".
const NONE_KEPT = 32;
const MOST_KEPT = 90;

/** @param names Sorted, and without line breaks. */
export function writeNames(names: readonly string[]): string {
  const lines = names.map((name, at) => {
    const before = names[at - 1] ?? '';
    let kept = 0;
    // By whole characters, as half of a surrogate pair is no text to SQLite.
    for (const character of name) {
      if (kept >= MOST_KEPT || !before.startsWith(character, kept)) break;
      kept += character.length;
    }
    return String.fromCharCode(NONE_KEPT + kept) + name.slice(kept);
  });
  return lines.join('\n');
}

export function readNames(text: string): string[] {
  let name = '';
  return text.split('\n').map((line) => {
    name = name.slice(0, line.charCodeAt(0) - NONE_KEPT) + line.slice(1);
    return name;
  });
}
