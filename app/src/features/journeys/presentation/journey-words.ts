import {
  LEAST_CHANGE,
  type Footpath,
  type Journey,
} from '@offline-transit/timetable/queries';
import { MINUTE, type IsoDate } from '@offline-transit/timetable/time';
import { dotted, spoken, t } from '@/core/strings';
import {
  durationText,
  minutesBetween,
  spokenDuration,
  type TimeFormatter,
} from '@/core/time';
import {
  distanceText,
  lineName,
  requestText,
  type Remark,
} from '@/core/wording';
import {
  alightings,
  boardings,
  changesIn,
  startsLine,
  walkBefore,
  type Change,
} from '../domain/journey-parts';

/** The last vehicle of the night can connect with the first of the morning. */
const LONG_WAIT_MINUTES = 45;

/** What every change needs, which goes without saying. */
const USUAL_CHANGE_MINUTES = LEAST_CHANGE / MINUTE;

const changeMinutes = ({ off, on }: Change): number =>
  minutesBetween(off.arrival, on.departure);

/** "Direct", "Stay on board", where to change, or how often. */
export function changeText(journey: Journey): string {
  const changes = changesIn(journey);
  if (changes[1]) return t('journeys.changes', { count: changes.length });
  if (!changes[0])
    return t(journey.legs[1] ? 'journeys.stay' : 'journeys.direct');
  return t('journeys.change', { station: changes[0].off.to.stop.station.name });
}

/** "7 min to change · needs 5 min", the latter where no walk has said so. */
export function changeTimeText(change: Change, walk?: Footpath): string {
  const minutes = changeMinutes(change);
  // Clocks drop the seconds, and a change must not seem to need more than it has.
  const needed = Math.min(minutes, Math.ceil(change.on.changeSeconds / MINUTE));
  return dotted(
    t('journeys.toChange', { duration: durationText(minutes) }),
    needed > Math.max(USUAL_CHANGE_MINUTES, walk?.walkMin ?? 0) &&
      t('journeys.needs', { duration: durationText(needed) }),
  );
}

/** "Walk 3 min · 210 m". */
export function walkText({ walkMin, distanceM }: Footpath): string {
  const duration = durationText(walkMin);
  return dotted(t('journeys.walk', { duration }), distanceText(distanceM));
}

/** What the rider should know before relying on the journey. */
export function cautions(journey: Journey): Remark[] {
  const [on, off] = [boardings(journey), alightings(journey)];
  const wait = Math.max(0, ...changesIn(journey).map(changeMinutes));
  const warnings = new Set([
    wait >= LONG_WAIT_MINUTES &&
      t('journeys.longWait', { duration: durationText(wait) }),
    ...on.map(({ pickup }) => requestText(pickup)),
    ...off.map(({ dropOff }) => requestText(dropOff)),
  ]);
  const remarks = [...warnings]
    .filter((text) => text !== false)
    .map((text): Remark => ({ text, kind: 'warning' }));
  // Most bus times are estimates, so that is no warning.
  return [...on, ...off].some(({ approximate }) => approximate)
    ? [...remarks, { text: t('schedule.approximate') }]
    : remarks;
}

/** @param length How long it takes, or how long until it leaves. */
export function spokenJourney(
  format: TimeFormatter,
  journey: Journey,
  date: IsoDate,
  length: string,
): string {
  const walk = (index: number): string | undefined => {
    const minutes = walkBefore(journey, index)?.walkMin;
    if (minutes === undefined) return undefined;
    return t('journeys.walk', { duration: spokenDuration(minutes) });
  };
  return spoken(
    t('journeys.spokenSpan', {
      departure: format.spokenFrom(date, journey.departure),
      arrival: format.spokenFrom(date, journey.arrival),
    }),
    length,
    ...journey.legs.flatMap(({ trip }, at) => [
      walk(at),
      startsLine(journey, at) && lineName(trip.line),
    ]),
    walk(journey.legs.length),
    changeText(journey),
    ...cautions(journey).map(({ text }) => text),
  );
}
