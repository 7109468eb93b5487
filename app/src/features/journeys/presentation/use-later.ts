import {
  planJourneys,
  type Journey,
  type JourneyLimits,
  type JourneyList,
} from '@offline-transit/timetable/queries';
import type { Instant } from '@offline-transit/timetable/time';
import { useState } from 'react';
import { useTimetableSearch } from '@/core/database';
import { withLater } from '../domain/comparisons';
import type { JourneyEnds } from '../domain/question';

/** A first page, with what it takes to find those that follow. */
export interface FirstPage extends JourneyList, JourneyEnds {
  limits: JourneyLimits;
  start: Instant;
}

interface Later {
  /** The list, with every page that was asked for. */
  journeys: Journey[];
  /** Undefined once no more follow. */
  showMore: (() => void) | undefined;
  busy: boolean;
  error: Error | null;
}

/** Appends pages to a list by instants, since wall times can repeat. */
export function useLater(first: FirstPage): Later {
  const { from, to, mode, limits } = first;
  const [asked, setAsked] = useState<{ leavingAt: Instant; kept: Journey[] }>();
  const page = useTimetableSearch(
    ['later journeys', from.id, to.id, mode, limits, asked?.leavingAt],
    asked &&
      ((timetable, pause) =>
        planJourneys(
          timetable,
          { from, to, mode, pause, leavingAt: asked.leavingAt },
          limits,
        )),
  );
  const journeys = withLater(
    first.journeys,
    [...(asked?.kept ?? []), ...(page.data?.journeys ?? [])],
    first.start,
  );
  // The list follows the clock, and so can pass its later pages.
  const { later } = page.data ?? first;
  const leavingAt = later && Math.max(later, first.later ?? later);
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
