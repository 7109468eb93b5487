import * as z from 'zod/mini';
import type { Header, LineRecord } from '../format/header';
import { qualifiedId } from '../format/ids';
import { MODES } from '../format/modes';

/**
 * One thing that an advisory is about: a route, a stop, a route at a stop, or
 * all lines of an agency or a route type. Its ids are qualified. Beside each is
 * what the backend's schedule means by it, since the rider's may be of another
 * edition. Where that is absent, only the rider's schedule can say.
 */
export const SUBJECT = z.partial(
  z.object({
    routeId: z.string(),
    line: z.object({
      id: z.string(),
      label: z.string(),
      longName: z.string(),
      agencyName: z.string(),
      mode: z.enum(MODES),
    }),
    stopId: z.string(),
    station: z.object({
      id: z.string(),
      name: z.string(),
      code: z.nullable(z.string()),
      lat: z.number(),
      lon: z.number(),
      /** Of the stop that is named, which may be one of the station's several. */
      modes: z.array(z.enum(MODES)),
    }),
    agencyId: z.string(),
    agencyName: z.string(),
    routeType: z.int(),
    /** Keeps an agency or a route type to one of several feeds. */
    feed: z.string(),
  }),
);
export type Subject = z.infer<typeof SUBJECT>;

type AgencyLine = Pick<LineRecord, 'routeIds' | 'type'> & {
  signed: { agencyName: string };
};

/** The lines of a schedule that a subject names by agency or route type. */
export function linesByAgencyOrType<Line extends AgencyLine>(
  { header, lines }: { header: Header; lines: readonly Line[] },
  { agencyId, agencyName, routeType, feed }: Subject,
): Line[] {
  if (!agencyId && routeType === undefined) return [];
  const { agencies, feeds } = header;
  const named = agencies.find(({ name }) => name === agencyName);
  const agency = named ?? agencies.find(({ id }) => id === agencyId);
  const at = feeds.findIndex(({ id }) => id === feed);
  // An agency's name also holds where the feeds have had other ids.
  if (feed && at < 0 && !named) return [];
  const prefix = at < 0 ? '' : qualifiedId(feeds, at, '');
  return lines.filter(
    (line) =>
      (!agencyId || line.signed.agencyName === agency?.name) &&
      (routeType === undefined || line.type === routeType) &&
      line.routeIds.some((id) => id.startsWith(prefix)),
  );
}
