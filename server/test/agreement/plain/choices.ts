/** Takes one of the options that the rules allow; the same for the same list. */
export type Choose = <T>(options: readonly T[]) => T;

/** Runs `decide` once for each combination of the choices that it comes to. */
export function* everyOutcome<T>(decide: (choose: Choose) => T) {
  const path: { taken: number; count: number }[] = [];
  do {
    const asked: (readonly unknown[])[] = [];
    yield decide((options) => {
      if (options.length === 1) return options[0];
      if (!asked.includes(options)) asked.push(options);
      const depth = asked.indexOf(options);
      path[depth] ??= { taken: 0, count: options.length };
      return options[path[depth].taken];
    });
    while (path.length > 0 && ++path.at(-1)!.taken === path.at(-1)!.count) {
      path.pop();
    }
  } while (path.length > 0);
}
