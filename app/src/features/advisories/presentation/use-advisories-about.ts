import type {
  Line,
  Station,
  StopCalls,
} from '@offline-transit/timetable/queries';
import type { Instant, IsoDate } from '@offline-transit/timetable/time';
import { sortBy } from 'es-toolkit/array/sortBy';
import { useTimetable, useTimetableQuery } from '@/core/database';
import { t } from '@/core/strings';
import { useNow, useTimeFormatter, useToday } from '@/core/time';
import { REACHES, concernsOf, type Concern } from '../domain/concerns';
import { advisoriesOn, type Dated } from '../domain/selection';
import { concernText } from './advisory-words';
import { useAdvisoryList } from './use-advisories';

export interface AdvisoryScope {
  lines: readonly Line[];
  /** The screen's own station, or those that its line or trip calls at. */
  stations?: readonly Station[];
  /** The date that the screen shows. */
  date: IsoDate;
  /** When a journey arrives, which may be after that date. */
  through?: Instant;
  /** Leaves out those that are only about other stops of the lines. */
  hereOnly?: boolean;
}

/** Those in force that day, the closest first. */
export function useAdvisoriesAbout({
  lines,
  stations = [],
  date,
  through,
  hereOnly,
}: AdvisoryScope): (Concern & Dated)[] {
  const { advisories = [], etag } = useAdvisoryList() ?? {};
  const timetable = useTimetable();
  const now = useNow();
  const { data: concerns } = useTimetableQuery(
    [
      'advisory concerns',
      etag ?? advisories,
      lines.map(({ id }) => id),
      stations.map(({ id }) => id),
    ],
    (open) => concernsOf(open, advisories, { lines, stations }),
  );
  return sortBy(advisoriesOn(timetable, concerns ?? [], date, now, through), [
    ({ reach }) => REACHES.indexOf(reach),
  ]).filter(({ reach }) => !hereOnly || reach !== 'elsewhere');
}

/** "Advisory", or their count, where some are about its stations or whole lines. */
export function useAdvisoryHint(scope: AdvisoryScope): string | undefined {
  const count = useAdvisoriesAbout({ ...scope, hereOnly: true }).length;
  return count > 0 ? t('advisories.count', { count }) : undefined;
}

/**
 * Today's closest advisory about a station or, `withLines`, its whole lines,
 * after their count where there are several.
 */
export function useAdvisoryText(
  { station, lines }: StopCalls,
  withLines: boolean,
): string | undefined {
  const format = useTimeFormatter();
  const [closest, ...more] = useAdvisoriesAbout({
    lines,
    stations: [station],
    date: useToday(),
    hereOnly: true,
  }).filter(({ reach }) => withLines || reach === 'stop');
  if (!closest) return undefined;
  const text = concernText(format, closest, { lines, stations: [station] });
  if (more.length === 0) return text;
  return `${t('advisories.count', { count: more.length + 1 })}: ${text}`;
}
