import type { StopSchedule } from '@offline-transit/timetable/queries';
import { dotted, spoken, t } from '@/core/strings';
import {
  durationText,
  minutesBetween,
  spokenDuration,
  waitText,
  type TimeFormatter,
} from '@/core/time';
import {
  about,
  endRemark,
  endedText,
  headwayText,
  requestRemark,
  spokenGroup,
  type Remark,
} from '@/core/wording';
import { COUNTDOWN_MINUTES, type NextOfGroup } from './soonest-groups';

export interface WaitWords {
  text: string;
  /** In minutes. */
  wait: number;
  tooSoon: boolean;
}

interface GroupWords {
  times: WaitWords[];
  /** "Last left at 00:18. First 05:03". */
  ended: string | false;
  remarks: Remark[];
  sentence: string;
}

/** Two waits in a row share their unit: "3, 11 min". */
function countdownText(wait: number, nextWait = Infinity): string {
  if (wait === 0) return waitText(wait);
  return nextWait < COUNTDOWN_MINUTES ? String(wait) : durationText(wait);
}

export function groupWords(
  format: TimeFormatter,
  { date, from }: StopSchedule,
  { group, ends, over, times: all }: NextOfGroup,
): GroupWords {
  const ended = over && endedText(format, ends, date);
  const waits = all.map(({ departure }) => minutesBetween(from, departure.at));
  // That names the first, so only a countdown would add anything.
  const listed = ended && waits[0]! >= COUNTDOWN_MINUTES ? [] : all;
  const rough = listed.some(({ departure }) => departure.approximate);
  const times = listed.map(({ departure, tooSoon }, index) => {
    const { at, approximate } = departure;
    const [wait = 0, nextWait] = waits.slice(index);
    const counted = wait < COUNTDOWN_MINUTES;
    const clock = format.timeFrom(date, at);
    const remarks = [
      endRemark('last', departure),
      requestRemark(departure),
    ].filter((remark) => remark !== false);
    return {
      wait,
      tooSoon,
      text: [
        rough && index === 0 ? '~' : '',
        counted ? countdownText(wait, nextWait) : clock,
        nextWait === undefined ? '' : ',',
      ].join(''),
      remarks: remarks.map((remark) => ({
        ...remark,
        text: dotted(clock, remark.text),
      })),
      sentence: spoken(
        about(approximate, format.spokenFrom(date, at)),
        counted && waitText(wait, spokenDuration),
        tooSoon && t('nearest.tooSoon'),
        ...remarks.map((remark) => remark.text),
      ),
    };
  });
  const every = headwayText(listed[0]?.departure.headway ?? 0);
  const [next, then] = times;
  return {
    times,
    ended,
    remarks: [
      ...times.flatMap(({ remarks }) => remarks),
      ...(every ? [{ text: every }] : []),
    ],
    sentence: spoken(
      spokenGroup(group),
      ended,
      next?.sentence,
      then && t('nearest.then', { time: then.sentence }),
      every,
    ),
  };
}
