import type {
  BoardingPoint,
  IsoDate,
  Journey,
  Leg,
} from '@offline-transit/timetable';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { platformText, sideText } from '@/core/place-words';
import { dotted, t } from '@/core/strings';
import { space } from '@/core/theme';
import { durationText, useClockFace } from '@/core/time';
import { Banner, Card, Inline, LineChip, Text } from '@/core/widgets';
import { cautions, changeMinutes, changeText } from './journey-words';

/** Where and when to get on and off each vehicle. Other days are named. */
export function JourneyLegs({
  journey,
  date,
}: {
  journey: Journey;
  date: IsoDate;
}): ReactNode {
  const [first, second] = journey.legs;
  const notes = cautions(journey);
  const duration = durationText(changeMinutes(journey));
  return (
    <>
      {notes.length > 0 && <Banner kind="warning" text={dotted(...notes)} />}
      {first && <LegCard leg={first} date={date} />}
      {second && (
        <>
          <Text variant="secondary" tone="secondary" style={styles.change}>
            {dotted(changeText(journey), duration)}
          </Text>
          <LegCard leg={second} date={date} />
        </>
      )}
    </>
  );
}

function LegCard({ leg, date }: { leg: Leg; date: IsoDate }): ReactNode {
  const face = useClockFace();
  const { trip, from, to, departure, arrival } = leg;
  return (
    <Card testID="leg">
      <Inline>
        <LineChip line={trip.line} />
        <Text variant="label" style={styles.beside}>
          {t('common.to', { headsign: from.headsign })}
        </Text>
      </Inline>
      <Call
        time={face.timeFrom(date, departure)}
        point={from.point}
        side={sideText(from.point)}
      />
      <Call
        time={face.timeFrom(date, arrival)}
        point={to.point}
        side={platformText(to.point)}
      />
    </Card>
  );
}

function Call({
  time,
  point,
  side,
}: {
  time: string;
  point: BoardingPoint;
  side: string | null;
}): ReactNode {
  return (
    <Inline style={styles.call}>
      <Text variant="heading" tabular>
        {time}
      </Text>
      <View style={styles.beside}>
        <Text>{point.station.name}</Text>
        {!!side && (
          <Text variant="caption" tone="secondary">
            {side}
          </Text>
        )}
      </View>
    </Inline>
  );
}

const styles = StyleSheet.create({
  change: { paddingHorizontal: space.m },
  call: { alignItems: 'flex-start', rowGap: 0 },
  // Large text moves it under what it stands beside.
  beside: { flexGrow: 1, flexShrink: 1, flexBasis: 170 },
});
