import type {
  Instant,
  IsoDate,
  Journey,
  TripCall,
} from '@offline-transit/timetable';
import { Fragment, type ReactNode } from 'react';
import { platformText } from '@/core/place-words';
import { dotted, t } from '@/core/strings';
import { durationText, minutesBetween, useClockFace } from '@/core/time';
import { Banner, Card, Inline, LineChip, Text } from '@/core/widgets';
import { cautions, changeText } from './journey-words';

/** Where and when to get on and off each vehicle. */
export function JourneyLegs({
  journey,
  date,
}: {
  journey: Journey;
  date: IsoDate;
}): ReactNode {
  const face = useClockFace();
  const notes = cautions(journey);
  const call = (at: Instant, { point }: TripCall): ReactNode => (
    <Text tabular>
      {dotted(face.timeFrom(date, at), point.station.name, platformText(point))}
    </Text>
  );
  return (
    <>
      {notes.length > 0 && <Banner kind="warning" text={dotted(...notes)} />}
      {journey.legs.map((leg, index) => {
        const before = journey.legs[index - 1];
        return (
          <Fragment key={leg.trip.id}>
            {before && (
              <Text variant="secondary" tone="secondary">
                {dotted(
                  changeText(journey),
                  t('journeys.changeTime', {
                    duration: durationText(
                      minutesBetween(before.arrival, leg.departure),
                    ),
                  }),
                )}
              </Text>
            )}
            <Card>
              <Inline>
                <LineChip line={leg.trip.line} />
                <Text variant="label">
                  {t('common.to', { headsign: leg.from.headsign })}
                </Text>
              </Inline>
              {call(leg.departure, leg.from)}
              {call(leg.arrival, leg.to)}
            </Card>
          </Fragment>
        );
      })}
    </>
  );
}
