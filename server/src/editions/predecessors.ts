import { sortBy } from 'es-toolkit';
import type { Delivery, FeedEditions } from './feed-editions';
import { distanceBetween, isSameNetwork } from './whereabouts';

/**
 * The published feed that each delivery follows: the one of its id or, under a
 * new name, one that is no longer given and lay where it lies.
 */
export function predecessorsOf(
  deliveries: Delivery[],
  published: FeedEditions[],
): Map<Delivery, FeedEditions> {
  const followed = new Map<Delivery, FeedEditions>();
  const left = new Map(published.map((feed) => [feed.id, feed]));
  function follow(delivery: Delivery, id: string): void {
    const feed = left.get(id);
    if (!feed || followed.has(delivery)) return;
    followed.set(delivery, feed);
    left.delete(id);
  }

  for (const delivery of deliveries) follow(delivery, delivery.id);
  const pairs = deliveries
    .filter((delivery) => !followed.has(delivery))
    .flatMap((delivery) =>
      Array.from(left.values(), ({ id, editions }) => ({
        delivery,
        id,
        ...distanceBetween(delivery.editions.at(-1)!, editions.at(-1)!),
      })),
    )
    .filter(isSameNetwork);
  for (const { delivery, id } of sortBy(pairs, ['most'])) follow(delivery, id);
  return followed;
}
