import type { StopSchedule } from '@offline-transit/timetable/queries';
import TimerOff from 'lucide-react-native/icons/timer-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  about,
  destinationText,
  endRemark,
  requestRemark,
  spokenGroup,
  type Remark,
} from '@/core/wording';
import { dotted, spoken, t } from '@/core/strings';
import { space, timeStep, useColors, useTextScale } from '@/core/theme';
import {
  durationText,
  minutesBetween,
  spokenDuration,
  useTimeFormatter,
  waitText,
} from '@/core/time';
import { Inline, LineChip, Tag, Text } from '@/core/widgets';
import type { NextDeparture } from '../domain/next-departures';

/** From here on, the clock time is shorter and plainer than the wait. */
const COUNTDOWN_MINUTES = 60;

/** Two waits in a row share their unit: "3, 11 min". */
function countdownText(wait: number, nextWait = Infinity): string {
  if (wait === 0) return waitText(wait);
  return nextWait < COUNTDOWN_MINUTES ? String(wait) : durationText(wait);
}

export function TooSoonSign(): ReactNode {
  return <TimerOff size={14 * useTextScale()} color={useColors().secondary} />;
}

/** One line and destination, with the waits for its next departures. */
export function GroupTimes({
  schedule: { date, from },
  times,
}: {
  schedule: StopSchedule;
  times: NextDeparture[];
}): ReactNode {
  const format = useTimeFormatter();
  const colors = useColors();
  const { group } = times[0]!.departure;
  const waits = times.map(({ departure }) =>
    minutesBetween(from, departure.at),
  );
  const shown = times.map(({ departure, tooSoon }, index) => {
    const { at, approximate } = departure;
    const [wait = 0, nextWait] = waits.slice(index);
    const counted = wait < COUNTDOWN_MINUTES;
    const clock = format.timeFrom(date, at);
    const remarks = [
      endRemark('last', departure),
      requestRemark(departure),
    ].filter((remark) => remark !== false);
    return {
      tooSoon,
      text: [
        approximate ? '~' : '',
        counted ? countdownText(wait, nextWait) : clock,
        nextWait === undefined ? '' : ',',
      ].join(''),
      color: tooSoon
        ? colors.secondary
        : colors.timeScale[timeStep('wait', wait)],
      remarks: remarks.map((remark): Remark => ({
        ...remark,
        text: dotted(about(approximate, clock), remark.text),
      })),
      sentence: spoken(
        about(approximate, format.spokenFrom(date, at)),
        counted && waitText(wait, spokenDuration),
        tooSoon && t('nearest.tooSoon'),
        ...remarks.map((remark) => remark.text),
      ),
    };
  });
  const remarks = shown.flatMap((each) => each.remarks);
  const [next, then] = shown;
  return (
    <View
      accessible
      role="group"
      aria-label={spoken(
        spokenGroup(group),
        next!.sentence,
        then && t('nearest.then', { time: then.sentence }),
      )}
      style={styles.group}
    >
      <Inline gap={space.xs} style={styles.line}>
        <View style={[styles.name, { flexBasis: 140 * useTextScale() }]}>
          <LineChip line={group.line} small />
          <Text variant="plain" style={styles.destination}>
            {destinationText(group)}
          </Text>
        </View>
        <Inline gap={space.xs} style={styles.line}>
          {shown.map(({ tooSoon, text, color }, index) => (
            <View key={index} style={styles.time}>
              {tooSoon && <TooSoonSign />}
              <Text
                variant={tooSoon ? 'secondary' : 'label'}
                tabular
                style={{ color }}
              >
                {text}
              </Text>
            </View>
          ))}
        </Inline>
      </Inline>
      {remarks.length > 0 && (
        <Inline gap={space.xs}>
          {remarks.map((remark) => (
            <Tag key={remark.text} {...remark} />
          ))}
        </Inline>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 2 },
  line: { justifyContent: 'flex-end', maxWidth: '100%' },
  name: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
  },
  destination: { flex: 1 },
  time: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
