import { feedTripsOf } from '../../src/compile/feed-trips';
import { sharedServices } from '../../src/compile/services';
import { readFeed } from '../../src/gtfs/read-feed';

export const readTripsOf = async (path: string) =>
  feedTripsOf(await readFeed('metro', path, 0), sharedServices());
