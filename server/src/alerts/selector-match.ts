import {
  linesByAgencyOrType,
  type Subject,
} from '@offline-transit/timetable/contract';
import { MODES, qualifiedId } from '@offline-transit/timetable/format';
import {
  findLine,
  findStops,
  lineRef,
  stationRef,
  type Line,
  type StationStops,
  type Timetable,
} from '@offline-transit/timetable/queries';
import type { IsoDate } from '@offline-transit/timetable/time';
import { unionBy } from 'es-toolkit';
import type { Selector } from './alert';

/** A subject, with the schedule's lines that it names. */
export interface Named {
  lines: Line[];
  subject: Subject;
}

/** What a selector means in one feed. */
export interface Match extends Named {
  selector: Selector;
  feed: string;
}

/** A line, a stop, or a line at a stop. The schedule may lack either id. */
export function namedAs(
  { routeId, stopId }: Subject,
  line: Line | undefined,
  found: StationStops | undefined,
): Named {
  const station = found && {
    ...stationRef(found.station),
    modes: MODES.filter((mode) =>
      found.stops.some(({ modes }) => modes.includes(mode)),
    ),
  };
  return {
    lines: line ? [line] : [],
    subject: { routeId, line: line && lineRef(line), stopId, station },
  };
}

/**
 * Reads a selector's ids as the feed's edition of `date` means them. A route
 * type at a stop gives a match for each such line there.
 */
export async function matchIn(
  timetable: Timetable,
  feed: string,
  date: IsoDate,
  selector: Selector,
): Promise<Match[]> {
  // A feed that is still being built will be one of several.
  const feeds = unionBy<{ id: string }, string>(
    timetable.header.feeds,
    [{ id: feed }],
    ({ id }) => id,
  );
  const at = feeds.findIndex(({ id }) => id === feed);
  const { routeType } = selector;
  const [routeId, stopId, agencyId] = [
    selector.routeId,
    selector.stopId,
    selector.agencyId,
  ].map((id) => id && qualifiedId(feeds, at, id));

  if (!routeId && !stopId) {
    const subject: Subject = {
      agencyId,
      agencyName: agencyNameOf(timetable, at, selector),
      routeType,
      feed: feeds.length > 1 ? feed : undefined,
    };
    const lines = linesByAgencyOrType(timetable, subject);
    return [{ selector, feed, lines, subject }];
  }

  const found = stopId ? await findStops(timetable, stopId, date) : undefined;
  const matchOf = (line?: Line, id = line?.id): Match => ({
    selector,
    feed,
    ...namedAs({ routeId: id, stopId }, line, found),
  });
  if (routeId) return [matchOf(findLine(timetable, routeId, date), routeId)];
  const typed = found?.station.lines.filter(({ type }) => type === routeType);
  return typed?.length ? typed.map((line) => matchOf(line)) : [matchOf()];
}

/** Agencies of one name are joined across feeds, under one feed's id. */
function agencyNameOf(
  { header: { feeds }, lines }: Timetable,
  feed: number,
  { agencyId }: Selector,
): string | undefined {
  if (!agencyId || !feeds[feed]) return undefined;
  const prefix = qualifiedId(feeds, feed, '');
  const running = lines
    .filter(({ routeIds }) => routeIds.some((id) => id.startsWith(prefix)))
    .map(({ agency }) => agency);
  return [feed, ...feeds.keys()]
    .map((each) => qualifiedId(feeds, each, agencyId))
    .flatMap((id) => running.find((agency) => agency.id === id) ?? [])[0]?.name;
}
