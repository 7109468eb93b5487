import { planJourneys, type Journey } from '@offline-transit/timetable/queries';
import type { Instant } from '@offline-transit/timetable/time';
import { useState } from 'react';
import { useTimetableSearch } from '@/core/database';
import { withLater } from '../domain/comparisons';
import type { JourneyEnds, Listing } from '../domain/question';

interface Later {
  /** The list, with every page that was asked for. */
  journeys: Journey[];
  /** Undefined once no more follow. */
  showMore: (() => void) | undefined;
  busy: boolean;
  error: Error | null;
}

/** Appends pages to a list by instants, since wall times can repeat. */
export function useLater(
  { from, to, mode }: JourneyEnds,
  listing: Listing,
): Later {
  const [asked, setAsked] = useState<{ leavingAt: Instant; kept: Journey[] }>();
  const page = useTimetableSearch(
    ['later journeys', from.id, to.id, mode, asked?.leavingAt],
    asked &&
      ((timetable, pause) =>
        planJourneys(timetable, {
          ...{ from, to, mode, pause },
          leavingAt: asked.leavingAt,
        })),
  );
  const journeys = withLater(
    listing.journeys,
    [...(asked?.kept ?? []), ...(page.data?.journeys ?? [])],
    listing.start,
  );
  // The list follows the clock, and so can pass its later pages.
  const { later } = page.data ?? listing;
  const leavingAt = later && Math.max(later, listing.later ?? later);
  return {
    journeys,
    showMore:
      leavingAt === undefined
        ? undefined
        : () => setAsked({ leavingAt, kept: journeys }),
    busy: page.isFetching,
    error: page.error,
  };
}
