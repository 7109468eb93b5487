import type { StopSchedule } from '@offline-transit/timetable/queries';
import { dotted, sentences, spoken, t } from '@/core/strings';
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
  headwayText,
  nightWords,
  requestRemark,
  spokenGroup,
  type Remark,
} from '@/core/wording';
import { COUNTDOWN_MINUTES, type NextOfGroup } from './soonest-groups';

export interface TimeWords {
  text: string;
  /** In minutes, where it is counted down. */
  wait?: number;
  tooSoon?: boolean;
  /** Its remarks in a word, to stand right before it. */
  marks?: Remark[];
}

interface GroupWords {
  times: TimeWords[];
  /** "Last left at 00:18". */
  lastLeft?: string;
  /** The same, without its day. */
  lastLeftBriefly?: string;
  /** Those of each time, which they name, and then `every`. */
  remarks: Remark[];
  /** "about every 10 min". */
  every?: string | false;
  sentence: string;
}

/** Two waits in a row share their unit: "3, 11 min". */
function countdownText(wait: number, nextWait = Infinity): string {
  if (wait === 0) return waitText(wait);
  return nextWait < COUNTDOWN_MINUTES ? String(wait) : durationText(wait);
}

function closedWords(
  format: TimeFormatter,
  { date }: StopSchedule,
  { group, ends }: NextOfGroup,
): GroupWords {
  const words = nightWords(format, ends, date);
  const [last, ...first] = words;
  return {
    times: first,
    lastLeft: last?.text,
    lastLeftBriefly:
      ends.last &&
      t('nearest.lastLeft', {
        time: about(ends.last.approximate, format.time(ends.last.at)),
      }),
    remarks: [],
    sentence: spoken(
      spokenGroup(group),
      sentences(...words.map(({ text }) => text)),
    ),
  };
}

function runningWords(
  format: TimeFormatter,
  { date, from }: StopSchedule,
  { group, times: listed }: NextOfGroup,
): GroupWords {
  const waits = listed.map(({ departure }) =>
    minutesBetween(from, departure.at),
  );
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
      wait: counted ? wait : undefined,
      tooSoon,
      text: [
        rough && index === 0 ? '~' : '',
        counted ? countdownText(wait, nextWait) : clock,
        nextWait === undefined ? '' : ',',
      ].join(''),
      marks: remarks.map(({ kind, brief, text }) => ({
        kind,
        text: brief ?? text,
      })),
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
    remarks: [
      ...times.flatMap(({ remarks }) => remarks),
      ...(every ? [{ text: every }] : []),
    ],
    every,
    sentence: spoken(
      spokenGroup(group),
      next?.sentence,
      then && t('nearest.then', { time: then.sentence }),
      every,
    ),
  };
}

export function groupWords(
  format: TimeFormatter,
  schedule: StopSchedule,
  next: NextOfGroup,
): GroupWords {
  return (next.closed ? closedWords : runningWords)(format, schedule, next);
}
