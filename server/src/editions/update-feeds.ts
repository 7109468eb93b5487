import type { Instant } from '@offline-transit/timetable/time';
import { difference, isEqual } from 'es-toolkit';
import { hasRunOut, isOver } from './expiry';
import type { Delivery, FeedEditions } from './feed-editions';
import { farFrom, reasonToHold } from './holds';
import { predecessorsOf } from './predecessors';
import { termsOf, withArrival } from './succession';

/** A delivery that was not published. */
export interface Hold {
  feed: string;
  reason: string;
}

export interface Update {
  feeds: FeedEditions[];
  held: Hold[];
  /** False where every feed is as it was published. */
  changed: boolean;
}

/**
 * The feeds to publish after today's deliveries. One that failed or is held keeps
 * what it had, and no other waits for it.
 *
 * @param force Holds nothing.
 */
export function updateFeeds(
  published: FeedEditions[],
  deliveries: Delivery[],
  now: Instant,
  force = false,
): Update {
  const predecessors = predecessorsOf(deliveries, published);
  const missed = difference(published, [...predecessors.values()]);

  function objectionTo(delivery: Delivery): string | undefined {
    const before = predecessors.get(delivery);
    if (before) return reasonToHold(delivery, before, now);
    // A far agency may join the others, but not take the place of one.
    if (missed.every((feed) => hasRunOut(feed, now))) return undefined;
    const editions = published.flatMap((feed) => feed.editions);
    return farFrom(editions, delivery.editions.at(-1)!);
  }

  const feeds = new Set<FeedEditions>();
  const held: Hold[] = [];
  for (const delivery of deliveries) {
    const before = predecessors.get(delivery);
    if (
      before &&
      (delivery.error || isEqual(digestsOf(delivery), before.delivered))
    ) {
      feeds.add({ ...before, id: delivery.id });
      continue;
    }
    const reason = !force && objectionTo(delivery);
    if (reason) {
      held.push({ feed: delivery.id, reason });
      for (const feed of before ? [before] : missed) feeds.add(feed);
    } else feeds.add(withDelivery(before, delivery, now));
  }
  const changed = !isEqual(deliveredById(feeds), deliveredById(published));
  return { feeds: [...feeds], held, changed };
}

function deliveredById(feeds: Iterable<FeedEditions>): Map<string, string[]> {
  return new Map(Array.from(feeds, ({ id, delivered }) => [id, delivered]));
}

function digestsOf({ editions }: Delivery): string[] {
  return editions.map(({ digest }) => digest);
}

/** Only here is an edition dropped, so the calendar alone changes no file. */
function withDelivery(
  before: FeedEditions | undefined,
  delivery: Delivery,
  now: Instant,
): FeedEditions {
  const { id, editions: arrivals } = delivery;
  const earlier = before?.editions.filter((each) => !farFrom(arrivals, each));
  const editions = termsOf(arrivals.reduce(withArrival, earlier ?? []))
    .filter((term) => arrivals.includes(term.edition) || !isOver(term, now))
    .map(({ edition }) => edition);
  return { id, editions, delivered: digestsOf(delivery) };
}
