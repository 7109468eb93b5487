import {
  coverageOf,
  type Coverage,
  type ListedCoverage,
  type UnusualDay,
} from '@offline-transit/timetable/queries';
import { addDays, type IsoDate } from '@offline-transit/timetable/time';
import Calendar from 'lucide-react-native/icons/calendar';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Globe from 'lucide-react-native/icons/globe';
import type { ReactNode } from 'react';
import { syncRequest } from '@/core/domain';
import type { Action } from '@/core/notice';
import { t } from '@/core/strings';
import {
  dateText,
  dayAndMonth,
  dayText,
  useNow,
  useTimeFormatter,
  useToday,
  weekdayText,
} from '@/core/time';
import { coveredText, feedNames } from '@/core/wording';
import { Banner } from './banner';
import { EmptyState } from './empty-state';
import { Note } from './note';

/** For how many days after its start a timetable is still new. */
const NEW_FOR_DAYS = 7;

/** Syncs in place. */
export const SYNC: Action = {
  label: t('sync.sync'),
  onPress: () => void syncRequest.get()(),
};

/** Names the agency's zone where the device's clock differs from it. */
export function ZoneNote(): ReactNode {
  const format = useTimeFormatter();
  const now = useNow();
  const { name } = format.zone;
  const deviceOffset = -60 * new Date(now * 1000).getTimezoneOffset();
  if (deviceOffset === format.zone.offsetAt(now)) return null;
  return (
    <Note
      icon={Globe}
      text={t('time.zoneNote', { zone: name, clock: format.time(now) })}
    />
  );
}

/** Says that a date's times are of a timetable that is coming, or has just come. */
export function EditionNote({
  coverage: { editionStart },
}: {
  coverage: Coverage;
}): ReactNode {
  const today = useToday();
  if (!editionStart || addDays(editionStart, NEW_FOR_DAYS) < today) return null;
  const date = dayAndMonth(editionStart, 'long');
  return <Note icon={Calendar} text={t('time.newEdition', { date })} />;
}

/** Says that a date's service is not that weekday's usual one. */
export function UnusualNote({
  unusual,
  date,
}: {
  unusual: UnusualDay | false | undefined;
  date: IsoDate;
}): ReactNode {
  if (!unusual) return null;
  const { departures: count, usualDepartures: usual } = unusual;
  const key = count === usual ? 'time.unusualTimes' : 'time.unusualCount';
  const text = t(key, { weekday: weekdayText(date), count, usual });
  return <Note icon={CalendarClock} tone="warning" text={text} />;
}

/** Says whose times are missing or thin, beside those that are shown. */
export function CoverageNotes({
  coverage: { date, covered, missing, thin, lastNight },
}: {
  coverage: ListedCoverage;
}): ReactNode {
  const gaps = (covered ? missing : [])
    .filter((feed) => !lastNight?.feeds.includes(feed))
    .map((feed) =>
      t('time.feedMissing', {
        names: feed.name,
        covers: coveredText(coverageOf([feed], date), date),
      }),
    );
  return (
    <>
      {lastNight && (
        <Note
          icon={CalendarX}
          tone="warning"
          text={t(covered ? 'time.feedLastNight' : 'time.lastNight', {
            names: feedNames(lastNight.feeds),
            weekday: weekdayText(lastNight.serviceDate),
          })}
        />
      )}
      {gaps.length > 0 && (
        <Banner
          kind="warning"
          text={[...new Set(gaps)].join(' ')}
          action={SYNC}
        />
      )}
      {thin.length > 0 && (
        <Banner
          kind="warning"
          text={t('time.thin', { names: feedNames(thin) })}
        />
      )}
    </>
  );
}

/** Stands in for a date's times, where the schedule has none. */
export function NotCovered({
  coverage,
  onDate,
}: {
  coverage: ListedCoverage;
  onDate(date: IsoDate): void;
}): ReactNode {
  const { date, covered, lastNight, nearestDate } = coverage;
  if (covered || lastNight) return null;
  return (
    <EmptyState
      icon={CalendarX}
      title={t('time.notCovered', {
        date: `${weekdayText(date)} ${dateText(date)}`,
      })}
      text={t('time.downloaded', { covers: coveredText(coverage, date) })}
      actions={[
        SYNC,
        !!nearestDate && {
          label: t('time.showDate', { date: dayText(nearestDate) }),
          onPress: () => onDate(nearestDate),
        },
      ]}
    />
  );
}
