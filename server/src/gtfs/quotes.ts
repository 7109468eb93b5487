import { escapeRegExp, memoize } from 'es-toolkit';

export interface QuoteMender {
  /** False where no padding hides an opening quote. */
  isPadded(text: string): boolean;
  /** Drops such padding, and wraps a cell like `"Old" Mill` in quotes. */
  mended(text: string): string;
}

/** For whole lines with this separator, each of which ends in a line feed. */
export const quoteMender = memoize((separator: string): QuoteMender => {
  const edge = `${escapeRegExp(separator)}\\n`;
  const pad = `[${' \t\uFEFF'.replace(separator, '')}]`;
  const plain = `[^"${edge}]`;
  const closing = `"${pad}*(?=[${edge}])`;

  // Matched whole, even if still open, so that nothing inside it is touched.
  const quoted = `"[^"]*(?:""[^"]*)*(?:${closing}|$)`;
  const quotedWords = `"[^"\\n]*[^"\\s]"${plain}+(?:(?<= )"${plain}+"${plain}*)*`;
  // As in `"5" Avenue, North"`, which is one cell with a quote left single.
  const closesLater = `[^"\\n]*[^"\\s${edge}]${closing}`;

  const padded = new RegExp(`(?:^|[${edge}])${pad}+"`);
  const cell = new RegExp(
    `(?<=^|[${edge}])${pad}*(?=")` +
      `(?:(${quoted})|(${quotedWords})(?=[${edge}])(?!${closesLater}))?`,
    'g',
  );
  return {
    isPadded: (text) => padded.test(text),
    mended: (text) =>
      text.replace(cell, (_, whole: string = '', words?: string) =>
        words ? `"${words.replaceAll('"', '""')}"` : whole,
      ),
  };
});
