import type { IsoDate } from '@offline-transit/timetable/time';
import type { ReactNode } from 'react';
import { t } from '@/core/strings';
import { hasLeft, useNow, useTimeFormatter, weekdayText } from '@/core/time';
import { TimedText } from '@/core/widgets';
import { endRemark, nightWords } from '@/core/wording';
import type { GroupItem } from '../domain/schedule-items';
import { EndList, dayWords, tonightWords } from './day-ends';
import { RemarkList } from './remark-list';

/**
 * Tonight's last in the fewest words that cannot mislead and, once unfolded,
 * the date's own first and last. It goes inside a `Text`.
 */
export function GroupEnds({
  item: { schedule, shown, unfolded },
  date,
}: {
  item: GroupItem;
  date: IsoDate;
}): ReactNode {
  const format = useTimeFormatter();
  const now = useNow();
  const { last, allNight } = schedule.ends;
  // Where all its times are approximate, the group has said so once.
  const marked = !shown[0] || shown.some(({ approximate }) => !approximate);
  const night = unfolded
    ? nightWords(format, schedule.ends, date, marked)
    : tonightWords(format, schedule, date, marked);
  const day = unfolded ? dayWords(format, schedule, date, marked) : [];
  const nightly = allNight || night.length > 0;
  if (nightly || unfolded) {
    return (
      <>
        {allNight && t('schedule.allNight')}
        <EndList
          words={night}
          joint={shown[0] && !unfolded ? '.\n' : '. '}
          variant="caption"
          tone="text"
        />
        {nightly && day[0] && `\n${weekdayText(date)}: `}
        <EndList words={day} joint=" · " variant="caption" tone="text" />
      </>
    );
  }
  if (!last) return null;
  const warning =
    shown.includes(last) && !hasLeft(last.at, now) && endRemark('last', last);
  if (warning) return <RemarkList remarks={[warning]} />;
  const time =
    (marked && last.approximate ? '~' : '') + format.timeFrom(date, last.at);
  return (
    <TimedText at={last.at} variant="caption" tone="text">
      {t('schedule.groupLast', { time })}
    </TimedText>
  );
}
