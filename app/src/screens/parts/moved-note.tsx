import { startOfMinute, type Instant } from '@offline-transit/timetable/time';
import { useState, type ReactNode } from 'react';
import { t } from '@/core/strings';
import { useTimeFormatter } from '@/core/time';
import { Banner } from '@/core/widgets';

/** Says so where a sync has changed the open trip's time, `at`. */
export function MovedNote({ at }: { at: Instant }): ReactNode {
  const format = useTimeFormatter();
  const [opened] = useState(at);
  if (startOfMinute(opened) === startOfMinute(at)) return null;
  const times = { was: format.time(opened), is: format.time(at) };
  return <Banner kind="warning" text={t('trip.moved', times)} />;
}
