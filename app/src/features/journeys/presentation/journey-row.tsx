import type { Journey } from '@offline-transit/timetable/queries';
import type { IsoDate } from '@offline-transit/timetable/time';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { dotted, spoken, t } from '@/core/strings';
import { space } from '@/core/theme';
import {
  durationText,
  hasLeft,
  minutesBetween,
  spokenDuration,
  useNow,
  useTimeFormatter,
} from '@/core/time';
import { Inline, Row, Tag, Text, TimedText } from '@/core/widgets';
import { spanText } from '@/core/wording';
import { JourneyLines } from './journey-lines';
import { cautions, changeText, spokenJourney } from './journey-words';

export interface JourneyRowProps {
  journey: Journey;
  date: IsoDate;
  /** A word on what disrupts it, such as "Advisory". */
  warning?: string;
  onPress(): void;
}

export function JourneyRow({
  journey,
  date,
  warning,
  onPress,
}: JourneyRowProps): ReactNode {
  const format = useTimeFormatter();
  const { departure, arrival } = journey;
  const minutes = minutesBetween(departure, arrival);
  const left = hasLeft(departure, useNow()) && t('journeys.left');
  return (
    <Row
      testID="journey-row"
      aria-label={spoken(
        left,
        spokenJourney(format, journey, date, spokenDuration(minutes)),
        warning,
      )}
      title={
        <Inline gap={0} style={styles.title}>
          <TimedText at={departure}>
            {spanText(format, journey, date)}
          </TimedText>
          <Text variant="secondary" tabular>
            {dotted(left, durationText(minutes), format.repetition(departure))}
          </Text>
        </Inline>
      }
      onPress={onPress}
      style={styles.row}
    >
      <Inline gap={space.xs}>
        <JourneyLines journey={journey} />
        <Text variant="caption">{changeText(journey)}</Text>
        {cautions(journey).map((remark) => (
          <Tag key={remark.text} {...remark} />
        ))}
        {!!warning && <Tag kind="warning" text={warning} />}
      </Inline>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.s },
  title: { justifyContent: 'space-between', columnGap: space.s },
});
