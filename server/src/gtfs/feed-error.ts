import { compact } from 'es-toolkit';

/** Where in a feed a fault lies, as far as that is known. */
export interface Place {
  file?: string;
  /** Counted from 1, the header included. */
  line?: number;
  column?: string;
}

export interface FeedPlace extends Place {
  feed: string;
}

/** A feed that cannot be read without guessing. */
export class FeedError extends Error {
  override readonly name = 'FeedError';

  constructor(
    readonly place: FeedPlace,
    readonly reason: string,
  ) {
    super(`${[`Feed ${place.feed}`, ...partsOf(place)].join(', ')}: ${reason}`);
  }
}

/** A cell that cannot be read. Where it is one trip's, it costs only that trip. */
export class BadValue extends FeedError {}

/** As in "stops.txt", "line 3", "column stop_id". */
export function partsOf({ file, line, column }: Place): string[] {
  return compact([file, line && `line ${line}`, column && `column ${column}`]);
}
