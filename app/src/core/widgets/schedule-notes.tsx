import type { Feed } from '@offline-transit/timetable/format';
import type { Coverage } from '@offline-transit/timetable/queries';
import { dateOf, type IsoDate } from '@offline-transit/timetable/time';
import { router } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Globe from 'lucide-react-native/icons/globe';
import type { ReactNode } from 'react';
import { useTimetable } from '@/core/database';
import { links } from '@/core/links';
import type { Action } from '@/core/notice';
import { t } from '@/core/strings';
import {
  dateText,
  dayText,
  useNow,
  useTimeFormatter,
  weekdayText,
} from '@/core/time';
import { Banner } from './banner';
import { EmptyState } from './empty-state';

const SYNC: Action = {
  label: t('time.sync'),
  onPress: () => router.push(links.settings),
};

/** Belongs on every screen that shows times. It is absent while all is well. */
export function TimeNotes(): ReactNode {
  return (
    <>
      <OutdatedBanner />
      <ZoneNote />
    </>
  );
}

function OutdatedBanner(): ReactNode {
  const { header, zone } = useTimetable();
  const today = zone.wallTime(useNow()).date;
  if (header.validUntil >= today) return null;
  return (
    <Banner
      kind="warning"
      title={t('time.outdated')}
      text={t('time.outdatedSince', { date: dateText(header.validUntil) })}
      action={SYNC}
    />
  );
}

/** Names the agency's zone where the device's clock differs from it. */
export function ZoneNote(): ReactNode {
  const format = useTimeFormatter();
  const now = useNow();
  const { name } = format.zone;
  const deviceOffset = -60 * new Date(now * 1000).getTimezoneOffset();
  if (deviceOffset === format.zone.offsetAt(now)) return null;
  return (
    <Banner
      icon={Globe}
      text={t('time.zoneNote', { zone: name, clock: format.time(now) })}
    />
  );
}

function namesOf(feeds: readonly Feed[]): string {
  return [...new Set(feeds.map((feed) => feed.name))].join(', ');
}

/** Says whose times are missing or thin on a date that others cover. */
export function CoverageNotes({ coverage }: { coverage: Coverage }): ReactNode {
  if (!coverage.covered) return null;
  const gaps = coverage.missing.map((feed) =>
    t('time.feedEnded', {
      names: feed.name,
      from: dateText(dateOf(feed.firstDay)),
      until: dateText(dateOf(feed.lastDay)),
    }),
  );
  return (
    <>
      {gaps.length > 0 && (
        <Banner
          kind="warning"
          text={[...new Set(gaps)].join(' ')}
          action={SYNC}
        />
      )}
      {coverage.thin.length > 0 && (
        <Banner
          kind="warning"
          text={t('time.thin', { names: namesOf(coverage.thin) })}
        />
      )}
    </>
  );
}

/** Stands in for the times of a date that the schedule does not cover. */
export function NotCovered({
  coverage: { from, until, nearestDate },
  date,
  onDate,
}: {
  coverage: Coverage;
  date: IsoDate;
  onDate(date: IsoDate): void;
}): ReactNode {
  return (
    <EmptyState
      icon={CalendarX}
      title={t('time.notCovered', {
        date: `${weekdayText(date)} ${dateText(date)}`,
      })}
      text={t('time.coveredDates', {
        from: dateText(from),
        until: dateText(until),
      })}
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
