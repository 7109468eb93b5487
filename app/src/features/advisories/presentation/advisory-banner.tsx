import type { Line } from '@offline-transit/timetable/queries';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { links } from '@/core/links';
import { t } from '@/core/strings';
import { useNow } from '@/core/time';
import { Banner } from '@/core/widgets';
import { affects, phaseOf } from '../domain/advisory';
import { useAdvisories } from './use-advisories';

/** Absent unless an advisory is in force on the line. */
export function AdvisoryBanner({ line }: { line: Line }): ReactNode {
  const { list } = useAdvisories();
  const now = useNow();
  const current = (list?.advisories ?? []).filter(
    (advisory) =>
      affects(advisory, line) && phaseOf(advisory, now) === 'current',
  );
  if (!current[0]) return null;
  return (
    <Banner
      kind="warning"
      title={t('advisories.count', { count: current.length })}
      text={current[0].title}
      action={{
        label: t('advisories.view'),
        onPress: () => router.push(links.advisories(line.id)),
      }}
    />
  );
}
