import { partition, sortBy } from 'es-toolkit';
import { restartsAtMidnight } from '../gtfs/frequencies';
import type { GtfsFeed } from '../gtfs/read-feed';
import type { GtfsStop } from '../gtfs/stops';
import type { GtfsTripLink } from '../gtfs/transfers';
import type { GtfsTrip } from '../gtfs/trip';
import { blockPairs, leavesSoonAfter, type RunPair } from './blocks';
import { joinedBy } from './order';
import { tagOf, type Run, type Runs, type TripTag } from './runs';
import { runTogether, type Services } from './services';

/** A trip whose vehicle goes on as another; see `ContinuationRow`. */
export interface Continuation {
  from: TripTag;
  to: TripTag;
  days: 0 | 1;
  /** Where the two meet, if only their block says that riders may stay aboard. */
  blockStop: GtfsStop | null;
}

/** Where transfers.txt and a block disagree, transfers.txt holds. */
export function continuationsOf(
  feed: GtfsFeed,
  runs: Runs,
  services: Services,
): Continuation[] {
  const [staying, leaving] = partition(feed.tripLinks, (l) => l.staysAboard);
  const [linked, barred] = [staying, leaving].map(targetsOf) as [
    Targets,
    Targets,
  ];
  const goesElsewhere = ([from, to]: RunPair): boolean =>
    [...(linked.get(from.source) ?? [])]
      .flatMap((trip) => runs.get(trip) ?? [])
      .some(
        ({ trip }) =>
          // A trip of the next service day has other dates, so it counts on all.
          trip.start < from.end ||
          runTogether(from.trip.service, to.trip.service, trip.service),
      );
  const continuations = (pairs: RunPair[], byBlock: boolean): Continuation[] =>
    pairs
      .filter(([from, to]) => !barred.get(from.source)?.has(to.source))
      .map(([from, to]) => ({
        from: tagOf(from.trip),
        to: tagOf(to.trip),
        days: to.trip.start < from.end ? 1 : 0,
        blockStop: byBlock ? from.lastStop : null,
      }));

  const declared = staying.flatMap((link) => linkedPairs(feed, runs, link));
  const implied = blockPairs(feed, runs, services);
  return [
    ...continuations(declared, false),
    ...continuations(
      implied.filter((pair) => !goesElsewhere(pair)),
      true,
    ),
  ];
}

type Targets = Map<GtfsTrip, Set<GtfsTrip>>;

function targetsOf(links: GtfsTripLink[]): Targets {
  const targets: Targets = new Map();
  for (const { from, to } of links) {
    targets.set(from, (targets.get(from) ?? new Set()).add(to));
  }
  return targets;
}

function linkedPairs(
  { notes }: GtfsFeed,
  runs: Runs,
  { from, to, line }: GtfsTripLink,
): RunPair[] {
  const ending = runs.get(from)?.filter(({ lastStop }) => lastStop) ?? [];
  const starting = runs.get(to)?.filter(({ firstStop }) => firstStop) ?? [];
  if (from.frequencies || to.frequencies) return nextRuns(ending, starting);
  const pairs = ending.flatMap((run) =>
    starting.map((next): RunPair => [run, next]),
  );
  const follows = ([{ end }, { trip }]: RunPair): boolean =>
    trip.start >= end || restartsAtMidnight(end, trip.start);
  if (pairs.every(follows)) return pairs;
  notes.at(
    'badTransfer',
    { file: 'transfers.txt', line, column: 'to_trip_id' },
    `trip ${to.id} leaves before trip ${from.id} arrives`,
  );
  return [];
}

/** A row names none of a frequency's runs, so each goes on as the next that leaves. */
function nextRuns(ending: Run[], starting: Run[]): RunPair[] {
  const coming = sortBy(
    joinedBy(starting, ({ trip }) => trip.start),
    [([run]) => -run!.trip.start],
  );
  return sortBy(ending, ['end']).flatMap((run) => {
    while (coming[0] && coming.at(-1)![0]!.trip.start < run.end) coming.pop();
    return (coming.at(-1) ?? [])
      .filter((next) => leavesSoonAfter(run, next))
      .map((next): RunPair => [run, next]);
  });
}
