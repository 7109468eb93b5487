import type { Instant, Zone } from '@offline-transit/timetable/time';
import { isPlainObject, omitBy, sumBy } from 'es-toolkit';
import { z } from 'zod';
import { parseUrl } from '../config/request';
import { assetOf } from '../release/asset';
import { joinedPeriods, type Alert } from './alert';
import { plainText } from './plain-text';
import { typedInstant } from './typed-time';

/** Lines, stops, or lines at stops, of all advisories together. */
const MOST_SUBJECTS = 5000;
/** Each is a search of all stations, at every poll. */
const MOST_STOPS = 500;
const ID_LENGTH = 12;

const TEXT = z.string('Expected some text, in quotes').trim();
const PROSE = TEXT.transform(plainText);

const LABEL = z.preprocess(
  (value) => (typeof value === 'number' ? String(value) : value),
  TEXT.min(1, 'Expected some text'),
);
const NAME = z.union(
  [LABEL, z.strictObject({ id: LABEL })],
  'Expected a name, or { "id": … }',
);

const LINK = TEXT.transform((text) => parseUrl(text)?.href).pipe(
  z.string('Expected an address that starts with https:// or http://'),
);

/** A list of one needs no brackets. */
const listOf = <T>(item: z.ZodType<T>): z.ZodType<T[]> =>
  z.preprocess((value) => [value].flat(), z.array(item));

/** A template's keys may be left blank. */
const filledIn = <T>(object: z.ZodType<T>): z.ZodType<T> =>
  z.preprocess(
    (value) =>
      isPlainObject(value)
        ? omitBy(value, (each) => each === null || each === '')
        : value,
    object,
  );

interface Span {
  from?: Instant;
  until?: Instant;
}

const isInOrder = ({ from, until }: Span): boolean =>
  (from ?? -Infinity) < (until ?? Infinity);

/** A list of advisories as a person types it, with times on the zone's clocks. */
export function typedSchema(zone: Zone): z.ZodType<Alert[]> {
  const moment = (edge: 'start' | 'end'): z.ZodOptional<z.ZodType<Instant>> =>
    TEXT.transform((text) => typedInstant(text, zone, edge))
      .pipe(z.number('Expected a date as 2027-01-31, or as 2027-01-31 22:30'))
      .optional();
  const span = { from: moment('start'), until: moment('end') };
  const inOrder = '"until" has to be after "from"';

  const advisory = z
    .strictObject({
      title: PROSE.refine(Boolean, 'Expected some text'),
      body: PROSE.default(''),
      link: LINK.optional(),
      lines: z
        .union([z.literal('all'), listOf(NAME)], 'Expected a list, or "all"')
        .default([]),
      stops: listOf(NAME).default([]),
      ...span,
      periods: listOf(
        filledIn(z.strictObject(span).refine(isInOrder, inOrder)),
      ).default([]),
    })
    .refine(isInOrder, inOrder)
    .refine(
      ({ from, until, periods }) =>
        !periods[0] || (from ?? until) === undefined,
      'Give "periods", or "from" and "until", but not both',
    );

  return z
    .array(filledIn(advisory), 'Expected a list of advisories, in [ ]')
    .refine(
      (all) =>
        sumBy(
          all,
          ({ lines, stops }) =>
            ((lines !== 'all' && lines.length) || 1) * (stops.length || 1),
        ) <= MOST_SUBJECTS,
      `It is over the limit of ${MOST_SUBJECTS} lines, stops and lines at stops`,
    )
    .refine(
      (all) => sumBy(all, ({ stops }) => stops.length) <= MOST_STOPS,
      `It is over the limit of ${MOST_STOPS} stops`,
    )
    .transform((all) =>
      all.map(({ title, body, link, lines, stops, periods, ...own }) => ({
        id: assetOf(Buffer.from(title)).sha256.slice(0, ID_LENGTH),
        title: title.replace(/\s+/g, ' '),
        body,
        url: link,
        selectors: [],
        names: { lines, stops },
        periods: joinedPeriods(
          (periods[0] ? periods : [own]).map(({ from, until }) => ({
            start: from ?? null,
            end: until ?? null,
          })),
        ),
      })),
    );
}
