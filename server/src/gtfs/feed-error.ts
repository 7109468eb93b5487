/** Where in a feed a fault lies, as far as that is known. */
export interface FeedPlace {
  feed: string;
  file?: string;
  /** Counted from 1, the header included. */
  line?: number;
  column?: string;
}

/** A feed that cannot be read without guessing. */
export class FeedError extends Error {
  override readonly name = 'FeedError';

  constructor(
    readonly place: FeedPlace,
    readonly reason: string,
  ) {
    super(`${describe(place)}: ${reason}`);
  }
}

function describe({ feed, file, line, column }: FeedPlace): string {
  return [
    `Feed ${feed}`,
    file,
    line && `line ${line}`,
    column && `column ${column}`,
  ]
    .filter(Boolean)
    .join(', ');
}
