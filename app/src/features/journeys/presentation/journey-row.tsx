import type { IsoDate, Journey } from '@offline-transit/timetable';
import type { ReactNode } from 'react';
import { spanText } from '@/core/span-words';
import { dotted, spoken, t } from '@/core/strings';
import { space } from '@/core/theme';
import {
  durationText,
  minutesBetween,
  spokenDuration,
  useClockFace,
} from '@/core/time';
import { Inline, LineChip, Row, Tag, lineName } from '@/core/widgets';
import { cautions, changeText } from './journey-words';

export function JourneyRow({
  journey,
  date,
  onPress,
}: {
  journey: Journey;
  date: IsoDate;
  onPress(): void;
}): ReactNode {
  const face = useClockFace();
  const { legs, departure, arrival } = journey;
  const minutes = minutesBetween(departure, arrival);
  return (
    <Row
      testID="journey-row"
      aria-label={spoken(
        t('journeys.spokenSpan', {
          departure: face.spokenFrom(date, departure),
          arrival: face.spokenFrom(date, arrival),
        }),
        spokenDuration(minutes),
        ...legs.map(({ trip }) => lineName(trip.line)),
        changeText(journey),
        ...cautions(journey),
      )}
      title={spanText(face, journey, date)}
      subtitle={dotted(
        durationText(minutes),
        changeText(journey),
        face.repetition(departure),
      )}
      onPress={onPress}
    >
      <Inline gap={space.xs}>
        {legs.map(({ trip }) => (
          <LineChip key={trip.id} line={trip.line} small />
        ))}
        {cautions(journey).map((text) => (
          <Tag key={text} text={text} kind="warning" />
        ))}
      </Inline>
    </Row>
  );
}
