import type { Coverage } from '@offline-transit/timetable/queries';
import { dateOf, type IsoDate } from '@offline-transit/timetable/time';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Globe from 'lucide-react-native/icons/globe';
import type { ReactNode } from 'react';
import { syncRequest } from '@/core/domain';
import type { Action } from '@/core/notice';
import { t } from '@/core/strings';
import {
  dateText,
  dayText,
  useNow,
  useTimeFormatter,
  weekdayText,
} from '@/core/time';
import { feedNames } from '@/core/wording';
import { Banner } from './banner';
import { EmptyState } from './empty-state';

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
    <Banner
      icon={Globe}
      text={t('time.zoneNote', { zone: name, clock: format.time(now) })}
    />
  );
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
          text={t('time.thin', { names: feedNames(coverage.thin) })}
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
