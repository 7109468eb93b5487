import {
  stopSchedule,
  type Board,
  type Departure,
  type StopSchedule,
} from '@offline-transit/timetable';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { destinationText } from '@/core/place-words';
import { spoken, t } from '@/core/strings';
import { space, timeStep, useColors } from '@/core/theme';
import {
  minutesBetween,
  useClockFace,
  useNow,
  type ClockFace,
} from '@/core/time';
import {
  CoverageNotes,
  Inline,
  LineChip,
  Tag,
  Text,
  lineName,
  type TagProps,
} from '@/core/widgets';
import { nextByGroup, type NextDeparture } from '../domain/next-departures';

const hedged = ({ approximate }: Departure, time: string): string =>
  approximate ? t('time.about', { time }) : time;

function lastText({ last, lastOfLine, group }: Departure): string | false {
  if (lastOfLine) return t('schedule.lastOfDay');
  return last && t('schedule.lastTo', { headsign: group.headsign });
}

function silenceText(face: ClockFace, { empty, date }: StopSchedule): string {
  if (empty?.reason === 'not-covered') return t('schedule.notCovered');
  if (empty?.next) {
    const when = hedged(empty.next, face.dayAndTime(date, empty.next.at));
    return t('nearest.resumes', { when });
  }
  return empty?.reason === 'arrivals-only'
    ? t('schedule.arrivalsOnly')
    : t('nearest.noDepartures');
}

/** What leaves a station next, for a rider who is `walkMin` away. */
export function RowDepartures({
  board,
  walkMin,
}: {
  board: Board;
  walkMin: number;
}): ReactNode {
  const face = useClockFace();
  const now = useNow();
  const schedule = useMemo(() => stopSchedule(board, now), [board, now]);
  return (
    <View style={styles.list}>
      {nextByGroup(schedule, walkMin).map((next) => (
        <DepartureLine
          key={next.departure.group.order}
          schedule={schedule}
          {...next}
        />
      ))}
      {schedule.empty && (
        <Text variant="secondary" tone="secondary">
          {silenceText(face, schedule)}
        </Text>
      )}
      <CoverageNotes coverage={schedule.coverage} />
    </View>
  );
}

function DepartureLine({
  schedule: { date, from },
  departure,
  tooSoon,
  catchable,
}: NextDeparture & { schedule: StopSchedule }): ReactNode {
  const face = useClockFace();
  const { timeScale } = useColors();
  const { group, at, pickup } = departure;
  const timeOf = (each: Departure): string =>
    hedged(each, face.timeFrom(date, each.at));
  const last = lastText(departure);
  const marks = [
    tooSoon && { kind: 'warning', text: t('nearest.tooSoon') },
    last && { kind: 'danger', text: last },
    (pickup === 'phone' || pickup === 'driver') && {
      kind: 'warning',
      text: t(`common.pickup.${pickup}`),
    },
    catchable && {
      kind: catchable.last ? 'danger' : 'plain',
      text: spoken(
        t('nearest.then', { time: timeOf(catchable) }),
        lastText(catchable),
      ),
    },
  ].filter((mark): mark is Required<TagProps> => !!mark);
  return (
    <View
      accessible
      role="group"
      aria-label={spoken(
        lineName(group.line),
        t('common.to', { headsign: destinationText(group) }),
        hedged(departure, face.spokenFrom(date, at)),
        ...marks.map((mark) => mark.text),
      )}
      style={styles.departure}
    >
      <View style={styles.line}>
        <LineChip line={group.line} small />
        <Text variant="secondary" style={styles.destination}>
          {destinationText(group)}
        </Text>
        <Text
          variant="label"
          tabular
          style={{
            color: timeScale[timeStep('wait', minutesBetween(from, at))],
          }}
        >
          {timeOf(departure)}
        </Text>
      </View>
      {marks.length > 0 && (
        <Inline gap={space.xs}>
          {marks.map((mark) => (
            <Tag key={mark.text} {...mark} />
          ))}
        </Inline>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 6 },
  departure: { gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  destination: { flex: 1 },
});
