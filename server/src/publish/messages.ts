import { Zone, type Instant } from '@offline-transit/timetable/time';
import type { Delivery } from '../editions/feed-editions';
import type { Hold, Update } from '../editions/update-feeds';
import type { Schedule } from '../release/release';

/** The faults of what was delivered, and each edition of it that came to nothing. */
export function deliveryNotes(
  deliveries: Delivery[],
  { feeds, held }: Update,
): string[] {
  const used = feeds.flatMap(({ editions }) => editions.map((e) => e.digest));
  return deliveries.flatMap(({ id, editions }) =>
    editions.flatMap((edition) => {
      const notes = edition.notes.sentences();
      const isHeld = held.some(({ feed }) => feed === id);
      if (isHeld || used.includes(edition.digest)) return notes;
      return notes.concat(
        `${edition.id}: This edition is not used, since a later one takes all of its dates. List the oldest first.`,
      );
    }),
  );
}

export function warningsOf(
  held: Hold[],
  { header }: Schedule,
  now: Instant,
): string[] {
  const { timezone, offsets, validFrom, validUntil } = header;
  const today = new Zone(timezone, offsets).wallTime(now).date;
  const warnings = held.map(
    ({ feed, reason }) =>
      `the update of ${feed} looks broken and is held: ${reason}. ` +
      'The published times stay. To release it, build with --force.',
  );
  if (validUntil < today) {
    warnings.push(`this schedule expired on ${validUntil}.`);
  } else if (validFrom > today) {
    warnings.push(`this schedule does not start until ${validFrom}.`);
  }
  return warnings;
}
