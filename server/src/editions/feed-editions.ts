import type { Edition } from './edition';

/** What a feed's sources give today, oldest first. */
export interface Delivery {
  id: string;
  editions: Edition[];
  /** Why there are none. */
  error?: Error;
}

/** A feed as it is published. */
export interface FeedEditions {
  id: string;
  /** Each takes over from those before it. */
  editions: Edition[];
  /** The digests of its last delivery that was not held. */
  delivered: string[];
}
