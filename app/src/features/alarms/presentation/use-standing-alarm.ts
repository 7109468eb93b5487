import { legRef } from '@offline-transit/timetable/queries';
import {
  covers,
  sameArrival,
  type AlarmJourney,
} from '../domain/alarm-journey';
import { useAlarmStatuses, type AlarmStatus } from './alarm-status';

interface StandingAlarm extends AlarmStatus {
  /** It holds this very journey, so only its lead could differ. */
  same: boolean;
}

/** The alarm that is set for the journey's arrival, or whose trip moved to it. */
export function useStandingAlarm(
  journey: AlarmJourney,
): StandingAlarm | undefined {
  const statuses = useAlarmStatuses();
  const status =
    statuses.find(({ alarm }) => sameArrival(alarm, journey)) ??
    statuses.find(({ change }) => {
      const moved = change?.now?.legs[change.now.leg];
      return moved && sameArrival(legRef(moved), journey);
    });
  return (
    status && {
      ...status,
      same: !status.change && covers(status.alarm, journey),
    }
  );
}
