import {
  modeOf,
  qualifiedId,
  type Agency,
  type LineRecord,
  type Mode,
} from '@offline-transit/timetable/format';
import type { GtfsRoute } from '../gtfs/routes';
import { groupBy } from './collections';
import type { FeedTrips } from './feed-trips';
import { naturalKey, sortedBy } from './order';

/** A short name longer than this is an itinerary. */
const LONGEST_LABEL = 12;

export interface Lines {
  agencies: Agency[];
  lines: LineRecord[];
  /** Indexes into `lines`. */
  lineOf: Map<GtfsRoute, number>;
}

interface Member {
  route: GtfsRoute;
  id: string;
  agencyId: string;
}

/** Joins the routes that trips use into the lines that riders know. */
export function joinLines(
  feeds: FeedTrips[],
  modes: Record<string, Mode>,
): Lines {
  const overrides = new Map(Object.entries(modes));
  const members = feeds.flatMap(({ routePatterns }, feed) =>
    [...new Set(routePatterns.map(({ route }) => route))].map((route) => ({
      route,
      id: qualifiedId(feeds, feed, route.id),
      agencyId: qualifiedId(feeds, feed, route.agency.id),
    })),
  );
  const byAgency = sortedBy(
    groupBy(
      sortedBy(members, ({ id }) => [id]),
      ({ route }) => route.agency.name,
    ),
    ([name]) => [naturalKey(name), name],
  );

  const drafts = byAgency.flatMap(([, own], agency) => {
    const byLongName = namesItineraries(own);
    const named = own.map((member) => {
      const { shortName, longName, type } = member.route;
      const mode =
        overrides.get(member.id) ??
        overrides.get(`type:${type}`) ??
        modeOf(type);
      const label = byLongName && longName ? '' : shortName;
      return { ...member, names: { shortName: label, longName, type, mode } };
    });
    return [
      ...groupBy(named, ({ names }) => JSON.stringify(names)).values(),
    ].map((joined) => {
      const routes = joined.map(({ route }) => route);
      const painted = routes.find(({ color }) => color) ?? routes[0]!;
      const line: LineRecord = {
        id: joined[0]!.id,
        routeIds: joined.map(({ id }) => id),
        agency,
        ...joined[0]!.names,
        color: painted.color,
        textColor: painted.textColor,
      };
      return { line, routes };
    });
  });

  const sorted = sortedBy(drafts, ({ line, routes }) => [
    routes.reduce(
      (least, r) => Math.min(least, r.sortOrder ?? least),
      Infinity,
    ),
    naturalKey(line.shortName || line.longName),
    line.agency,
    naturalKey(line.longName),
    line.id,
  ]);
  return {
    agencies: byAgency.map(([name, own]) => ({
      id: own[0]!.agencyId,
      name,
      url: own.find(({ route }) => route.agency.url)?.route.agency.url ?? null,
    })),
    lines: sorted.map(({ line }) => line),
    lineOf: new Map(
      sorted.flatMap(({ routes }, index) => routes.map((r) => [r, index])),
    ),
  };
}

function namesItineraries(members: Member[]): boolean {
  const names = members.map(({ route }) => route.shortName).filter(Boolean);
  const long = names.filter((name) => [...name].length > LONGEST_LABEL);
  return long.length * 2 > names.length;
}
