import type { Journey } from '@offline-transit/timetable/queries';
import type { IsoDate } from '@offline-transit/timetable/time';
import type { ReactNode } from 'react';
import { spanText } from '@/core/wording';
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
import { Inline, LineChip, Row, Tag, TimedText } from '@/core/widgets';
import { cautions, changeText, spokenJourney } from './journey-words';

export function JourneyRow({
  journey,
  date,
  onPress,
}: {
  journey: Journey;
  date: IsoDate;
  onPress(): void;
}): ReactNode {
  const format = useTimeFormatter();
  const { legs, departure, arrival } = journey;
  const minutes = minutesBetween(departure, arrival);
  const left = hasLeft(departure, useNow()) && t('journeys.left');
  return (
    <Row
      testID="journey-row"
      aria-label={spoken(
        left,
        spokenJourney(format, journey, date, spokenDuration(minutes)),
      )}
      title={
        <TimedText at={departure}>{spanText(format, journey, date)}</TimedText>
      }
      subtitle={dotted(
        left,
        durationText(minutes),
        changeText(journey),
        format.repetition(departure),
      )}
      onPress={onPress}
    >
      <Inline gap={space.xs}>
        {legs.map(({ trip }) => (
          <LineChip key={trip.id} line={trip.line} small />
        ))}
        {cautions(journey).map((remark) => (
          <Tag key={remark.text} {...remark} />
        ))}
      </Inline>
    </Row>
  );
}
