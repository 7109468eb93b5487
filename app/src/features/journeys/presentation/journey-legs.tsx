import type { Journey, Leg, Stop } from '@offline-transit/timetable/queries';
import type { Instant, IsoDate } from '@offline-transit/timetable/time';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  platformText,
  requestText,
  sideText,
  vehicleRemarks,
} from '@/core/wording';
import { dotted, t } from '@/core/strings';
import { space } from '@/core/theme';
import { durationText } from '@/core/time';
import { Card, ClockTime, Inline, LineChip, Tag, Text } from '@/core/widgets';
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
      {notes[0] && (
        <Inline gap={space.xs}>
          {notes.map((remark) => (
            <Tag key={remark.text} {...remark} />
          ))}
        </Inline>
      )}
      {first && <LegCard leg={first} date={date} />}
      {second && (
        <>
          <Text variant="secondary" style={styles.change}>
            {dotted(changeText(journey), duration)}
          </Text>
          <LegCard leg={second} date={date} />
        </>
      )}
    </>
  );
}

function LegCard({ leg, date }: { leg: Leg; date: IsoDate }): ReactNode {
  const { trip, from, to, departure, arrival } = leg;
  const vehicle = vehicleRemarks(
    { tripName: trip.name, wheelchair: trip.wheelchair },
    trip.line,
  );
  const details = dotted(from.town, ...vehicle.map(({ text }) => text));
  return (
    <Card testID="leg">
      <Inline>
        <LineChip line={trip.line} />
        <View style={styles.beside}>
          <Text variant="label">
            {t('common.to', { headsign: from.place })}
          </Text>
          {!!details && <Text variant="caption">{details}</Text>}
        </View>
      </Inline>
      <LegEnd
        at={departure}
        date={date}
        stop={from.stop}
        note={dotted(sideText(from.stop), requestText(from.pickup))}
      />
      <LegEnd
        at={arrival}
        date={date}
        stop={to.stop}
        note={dotted(platformText(to.stop), requestText(to.dropOff))}
      />
    </Card>
  );
}

function LegEnd({
  at,
  date,
  stop,
  note,
}: {
  at: Instant;
  date: IsoDate;
  stop: Stop;
  note: string;
}): ReactNode {
  return (
    <View style={styles.call}>
      <ClockTime at={at} date={date} />
      <View style={styles.beside}>
        <Text>{stop.station.name}</Text>
        {!!note && <Text variant="caption">{note}</Text>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  change: { paddingHorizontal: space.m },
  call: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.s },
  // Large text moves it under what it stands beside.
  beside: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
});
