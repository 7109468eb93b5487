import { inRuns, joinRuns } from '@offline-transit/timetable/time';
import { memoize, range, sortBy, uniq } from 'es-toolkit';
import { keyOf, type Call, type Timing } from '../compile/deduplicator';
import type { RoutePattern } from '../compile/feed-trips';
import type { DatedTransfer, JoinedFeed } from '../compile/joined-feed';
import { sharedServices, type Services } from '../compile/services';
import { Notes } from '../gtfs/notes';
import type { Shapes } from '../gtfs/shapes';
import { alignedDirections } from './aligned-directions';
import { stopsOf, type Edition } from './edition';
import { endOf, instantOn } from './expiry';
import { IdSpace } from './id-space';
import { JoinedRoutes } from './joined-routes';
import { JoinedStops } from './joined-stops';
import { termsOf, type Term } from './succession';
import { termTransfers } from './term-transfers';
import { termTrips } from './term-trips';

/** Makes one feed of each feed's editions, which store what they share once. */
export function joinEditions(
  feeds: { id: string; editions: Edition[] }[],
): JoinedFeed[] {
  const services = sharedServices();
  return feeds.map(({ id, editions }, index) => {
    const terms = sortBy(termsOf(editions), ['startDay']);
    const latest = terms.at(-1)!.edition;
    const startDay = latest.info.startDay ?? latest.coverage.firstDay;
    return {
      id,
      info: { ...latest.info, startDay },
      agencies: latest.agencies,
      notes: new Notes(id),
      editions: terms.map(({ startDay, days }) => ({ startDay, days })),
      coverage: joinedDates(terms),
      ...joinedNetwork(terms, index, services),
    };
  });
}

function joinedDates(terms: Term[]): JoinedFeed['coverage'] {
  const spans = joinRuns(terms.flatMap(({ days }) => days));
  const [firstDay, lastDay] = [spans[0]![0], spans.at(-1)![1]];
  const thinDays = joinRuns(
    range(firstDay, lastDay + 1)
      .filter((day) => {
        const term = terms.find(({ days }) => inRuns(days, day));
        return !term || inRuns(term.edition.coverage.thinDays, day);
      })
      .map((day) => [day, day]),
  );
  const tripDays = terms.flatMap((t) => t.tripDays).sort((a, b) => b - a);
  const lastFullDay =
    tripDays.find((day) => !inRuns(thinDays, day)) ?? tripDays[0]!;
  return { firstDay, lastDay, thinDays, lastFullDay };
}

function joinedNetwork(
  terms: Term[],
  feed: number,
  services: Services,
): Pick<
  JoinedFeed,
  | 'routePatterns'
  | 'shapes'
  | 'linkedParents'
  | 'transfers'
  | 'continuations'
  | 'stopAliases'
  | 'routeIds'
> {
  const stops = new JoinedStops(feed);
  const routes = new JoinedRoutes();
  const shapeIds = new IdSpace();
  const shapes = new Map<string, () => ReturnType<Shapes>>();
  const sameTiming = memoize((timing: Timing) => timing, {
    getCacheKey: keyOf,
  });
  const timingOf = memoize((timing: Timing) => sameTiming(timing));
  let routePatterns: RoutePattern[] = [];
  const transfers: DatedTransfer[][] = [];

  for (const term of terms.toReversed()) {
    const { edition, startDay } = term;
    const own = termTrips(term, services);
    const used = stopsOf({ routePatterns: own });
    const stopOf = stops.add(used, edition.linkedParents, startDay, {
      servedFrom: term === terms[0] ? null : instantOn(edition, startDay),
      servedUntil: term === terms.at(-1) ? null : endOf(term),
    });
    const routeOf = routes.add(uniq(own.map(({ route }) => route)), startDay);
    transfers.push(termTransfers(term, stopOf, routeOf));
    const callsOf = memoize((calls: Call[]) =>
      calls.map((call) => ({ ...call, stop: stopOf.get(call.stop)! })),
    );
    for (const each of own) {
      const { shapeId } = each;
      each.route = routeOf.get(each.route)!;
      each.calls = callsOf(each.calls);
      each.shapeId &&= shapeIds.claim(shapeId, edition, startDay);
      shapes.set(each.shapeId, () => edition.shapes(shapeId));
      for (const trip of each.trips) trip.timing = timingOf(trip.timing);
    }
    routePatterns = routePatterns.concat(alignedDirections(own, routePatterns));
  }
  return {
    routePatterns,
    shapes: (id) => shapes.get(id)!(),
    linkedParents: stops.linkedParents,
    transfers: transfers.flat(),
    continuations: terms.flatMap(({ edition }) => edition.continuations),
    stopAliases: stops.aliases,
    routeIds: routes.routeIds,
  };
}
