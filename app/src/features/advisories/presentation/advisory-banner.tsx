import type { Line } from '@offline-transit/timetable/queries';
import type { IsoDate } from '@offline-transit/timetable/time';
import { router } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { useTimetable } from '@/core/database';
import { links } from '@/core/links';
import { dotted, t } from '@/core/strings';
import { useNow, useTimeFormatter } from '@/core/time';
import { Banner } from '@/core/widgets';
import { advisoriesOn, lineAdvisories } from '../domain/selection';
import { useAdvisories } from './use-advisories';

interface AdvisoryBannerProps {
  line: Line;
  /** The date that the screen shows. */
  date: IsoDate;
}

/** Absent unless an advisory is in force on the line that day. */
export function AdvisoryBanner({ line, date }: AdvisoryBannerProps): ReactNode {
  const all = useAdvisories().list?.advisories;
  const timetable = useTimetable();
  const format = useTimeFormatter();
  const now = useNow();
  const own = useMemo(
    () => lineAdvisories(timetable, all ?? [], line),
    [timetable, all, line],
  );
  const shown = advisoriesOn(timetable, own, date, now);
  if (!shown[0]) return null;
  const { advisory, startsAt } = shown[0];
  return (
    <Banner
      kind="warning"
      title={t('advisories.count', { count: shown.length })}
      text={dotted(
        startsAt !== null &&
          t('advisories.startsAt', { time: format.time(startsAt) }),
        advisory.title,
      )}
      action={{
        label: t('advisories.view'),
        onPress: () => router.push(links.advisories(line.id)),
      }}
    />
  );
}
