import { dotted, sentences, t } from '@/core/strings';
import type { TimeFormatter } from '@/core/time';
import { spanText } from '@/core/wording';
import type { Message } from '../domain/alarm';
import type { JourneyChange } from '../domain/journey-change';
import { spanOf } from './alarm-words';

interface ChangeWords {
  title: string;
  /** What happened, a line each. */
  facts: string[];
  help: string;
}

export function changeWords(
  format: TimeFormatter,
  { was, missed, now }: JourneyChange,
): ChangeWords {
  const before = spanText(format, spanOf(was[0]!, was.at(-1)!));
  const facts: string[] = [t('alarms.was', { span: before })];
  if (now) {
    const { date } = format.zone.wallTime(was[0]!.departureAt);
    const { departure } = now.legs[0]!;
    const { arrival } = now.legs.at(-1)!;
    const span = spanText(format, { departure, arrival }, date);
    if (span === before) facts[0] = t('alarms.movedWithin');
    else facts.push(t('alarms.now', { span }));
  }
  if (missed) {
    const station = was[missed - 1]!.to.name;
    facts.unshift(t('alarms.changeMissed', { station }));
  }
  return {
    title: t(now || missed ? 'alarms.moved' : 'alarms.gone'),
    facts,
    help: t(now ? 'alarms.movedHelp' : 'alarms.goneHelp'),
  };
}

/** The notification of an alarm whose journey has changed. */
export function warningOf(
  format: TimeFormatter,
  change: JourneyChange,
): Message {
  const { title, facts } = changeWords(format, change);
  const { was } = change;
  const ends = { from: was[0]!.from.name, to: was.at(-1)!.to.name };
  return { title, body: dotted(sentences(...facts), t('alarms.ends', ends)) };
}
