import { dateOf, type Instant } from '@offline-transit/timetable/time';
import { minBy } from 'es-toolkit';
import { damageOf } from './damage';
import type { Edition } from './edition';
import { hasRunOut } from './expiry';
import type { Delivery, FeedEditions } from './feed-editions';
import { regularService } from './regular-service';
import { termsOf } from './succession';
import { distanceBetween, isAnotherCity } from './whereabouts';

/** Why a delivery must not follow the published feed, if anything speaks against it. */
export function reasonToHold(
  delivery: Delivery,
  published: FeedEditions,
  now: Instant,
): string | undefined {
  const stillRuns = !hasRunOut(published, now);
  const terms = termsOf(published.editions);
  for (const update of delivery.editions) {
    if (terms.some(({ edition }) => edition.digest === update.digest)) continue;
    const { begins } = regularService(update);
    const { edition: replaced } =
      terms.findLast(({ startDay }) => startDay <= begins) ?? terms[0]!;
    const far = farFrom([replaced], update);
    const reason = far ? stillRuns && far : damageOf(update, replaced);
    if (reason) return reason;
  }
  if (!stillRuns || !hasRunOut(delivery, now)) return undefined;
  const end = delivery.editions.at(-1)!.coverage.lastFullDay;
  return `it ended on ${dateOf(end)}, and the published feed still runs`;
}

/** Says how far off an update is, where it lies in another city than all of these. */
export function farFrom(
  published: Edition[],
  update: Edition,
): string | undefined {
  const distances = published.map((each) => distanceBetween(each, update));
  const nearest = minBy(distances, ({ least }) => least);
  if (!nearest || !isAnotherCity(nearest)) return undefined;
  const km = Math.round(nearest.least / 1000).toLocaleString('en-US');
  return `it lies in another city, ${km} km from the published stops`;
}
