import {
  DAY,
  HOUR,
  startOfMinute,
  type Instant,
} from '@offline-transit/timetable/time';
import type { AlertBatch, Readings } from '../alerts/alert';

/** Like a polled source, it gives a new reading each minute. */
export function sampleAlertReader(): (now: Instant) => Readings {
  let readings: Readings | undefined;
  return (now) => {
    const minute = startOfMinute(now);
    if (readings?.batches[0]?.fetchedAt !== minute) {
      readings = { batches: [sampleAlerts(minute)], unread: 0 };
    }
    return readings;
  };
}

/** Fictional alerts: two in force and one to come, laid around now. */
function sampleAlerts(now: Instant): AlertBatch {
  const inDays = (days: number): Instant =>
    (Math.floor(now / DAY) + days) * DAY + 14 * HOUR;
  return {
    fetchedAt: now,
    alerts: [
      {
        id: 'elevator',
        title: 'Elevator out of service at Foundry',
        body: 'The north elevator is being replaced. For step-free access, use the ramp at the south entrance.',
        selectors: [
          { routeId: 'red', stopId: 'foundry' },
          { routeId: 'green', stopId: 'foundry' },
        ],
        periods: [{ start: inDays(-3), end: inDays(10) }],
      },
      {
        id: 'detour',
        title: 'Buses detour around road works on Alder Avenue',
        body: 'All stops stay open. Allow five more minutes between City Hall and Alder & 20th.',
        selectors: [{ routeId: '2' }],
        periods: [{ start: inDays(-1), end: null }],
      },
      {
        id: 'regatta',
        title: 'Busy ferries during the Alder Bay Regatta',
        body: 'Come early: boarding closes once a boat is full. Bicycles are not carried that day.',
        selectors: [{ routeId: 'f' }],
        periods: [{ start: inDays(5), end: inDays(6) }],
      },
    ],
  };
}
