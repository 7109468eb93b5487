/** Inside a town's name, these stay in lower case. */
const PARTICLES = new Set(
  [
    'de du des la le les lès en sur sous et aux',
    'del el los las y da do das dos di',
    'am an im der bei on upon of the',
  ].flatMap((words) => words.split(' ')),
);

/** A name in capitals, as it is usually written: "Castelnau le Lez". */
export function unshouted(name: string): string {
  if (name !== name.toUpperCase()) return name;
  return name
    .replace(/[\p{L}\p{M}]+/gu, (word, at: number) => {
      const lower = word.toLowerCase();
      return at > 0 && PARTICLES.has(lower) ? lower : word[0] + lower.slice(1);
    })
    .replace(
      /(?<=[ -])[DL][ '’](?=[AEHIOUYÉ])/g,
      (a) => `${a[0]!.toLowerCase()}’`,
    );
}
