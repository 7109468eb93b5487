import {
  unusualDay,
  type StopCalls,
  type StopSchedule,
} from '@offline-transit/timetable/queries';
import { clockText } from '@offline-transit/timetable/time';
import { router } from 'expo-router';
import Moon from 'lucide-react-native/icons/moon';
import { useMemo, type ReactNode } from 'react';
import { t } from '@/core/strings';
import { useTimeFormatter, type Moment } from '@/core/time';
import {
  Banner,
  CoverageNotes,
  EditionNote,
  NotCovered,
  UnusualNote,
  ZoneNote,
} from '@/core/widgets';
import { emptyText } from '@/core/wording';

interface ScheduleNotesProps {
  stopCalls: StopCalls;
  schedule: StopSchedule;
  moment: Moment;
}

/** All that qualifies a day's times, or says why there are none. */
export function ScheduleNotes({
  stopCalls,
  schedule,
  moment,
}: ScheduleNotesProps): ReactNode {
  const format = useTimeFormatter();
  const { coverage, date, empty } = schedule;
  const unusual = useMemo(
    () => coverage.covered && unusualDay(stopCalls, date),
    [stopCalls, date, coverage.covered],
  );
  // A line that runs all night goes on into the next service day.
  const running = schedule.groups.some(({ departures }) => departures[0]);
  const next = empty?.next && format.zone.wallTime(empty.next.at);
  return (
    <>
      <ZoneNote />
      <EditionNote coverage={coverage} />
      <CoverageNotes coverage={coverage} />
      <UnusualNote unusual={unusual} date={date} />
      <NotCovered coverage={coverage} onDate={moment.setDate} />
      {coverage.covered && empty && !running && (
        <Banner
          icon={Moon}
          title={emptyText(format, schedule, moment.today)}
          action={
            next && {
              label: t('schedule.showNext'),
              onPress: () =>
                router.setParams({
                  date: next.date,
                  time: clockText(next.minutes),
                }),
            }
          }
        />
      )}
    </>
  );
}
