import { dotted, sentences, t } from '@/core/strings';
import type { TimeFormatter } from '@/core/time';
import { spanText } from '@/core/wording';
import { ringsAt, type Alarm, type Message } from '../domain/alarm';
import type { JourneyChange } from '../domain/journey-change';
import { spanOf } from './alarm-words';

export interface AlarmWords {
  title: string;
  text: string;
  /** More, for which only the list has room. */
  detail?: string;
  /** What to do, where something is wrong. */
  help?: string;
}

function timesText(format: TimeFormatter, { was, now }: JourneyChange): string {
  const before = spanText(format, spanOf(was[0]!, was.at(-1)!));
  if (!now) return t('alarms.was', { was: before });
  const { date } = format.zone.wallTime(was[0]!.departureAt);
  const { departure } = now.legs[0]!;
  const { arrival } = now.legs.at(-1)!;
  const after = spanText(format, { departure, arrival }, date);
  return after === before
    ? t('alarms.movedWithin')
    : t('alarms.wasAndNow', { was: before, now: after });
}

export function changeWords(
  format: TimeFormatter,
  alarm: Alarm,
  change: JourneyChange,
): AlarmWords {
  const { was, missed, now } = change;
  const times = timesText(format, change);
  const help = t(now ? 'alarms.movedHelp' : 'alarms.goneHelp', {
    station: alarm.to.name,
    time: format.time(ringsAt(alarm)),
  });
  if (missed === undefined)
    return {
      title: t(now ? 'alarms.moved' : 'alarms.gone'),
      text: times,
      help,
    };
  const text = t('alarms.changeMissed', { station: was[missed - 1]!.to.name });
  return { title: t('alarms.moved'), text, detail: times, help };
}

/** The notification of an alarm whose journey has changed. */
export function warningOf(
  format: TimeFormatter,
  alarm: Alarm,
  change: JourneyChange,
): Message {
  const { title, text, detail } = changeWords(format, alarm, change);
  const facts = [text, detail].flatMap((lines) => lines?.split('\n'));
  const which = t('alarms.notification.which', { station: alarm.to.name });
  return { title, body: dotted(sentences(...facts), which) };
}
