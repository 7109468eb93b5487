import type { Journey } from '@offline-transit/timetable/queries';
import Footprints from 'lucide-react-native/icons/footprints';
import { Fragment, type ReactNode } from 'react';
import { useColors, useTextScale } from '@/core/theme';
import { durationText } from '@/core/time';
import { Inline, LineChip, Text } from '@/core/widgets';
import { startsLine, walkBefore } from '../domain/journey-parts';

const WALK_SIZE = 15;

/** A journey's lines and walks in order, to stand in an `Inline`. */
export function JourneyLines({ journey }: { journey: Journey }): ReactNode {
  const { secondary } = useColors();
  const size = WALK_SIZE * useTextScale();
  const walk = (index: number): ReactNode => {
    const footpath = walkBefore(journey, index);
    return (
      footpath && (
        <Inline gap={2}>
          <Footprints size={size} color={secondary} />
          <Text variant="tag" tone="secondary">
            {durationText(footpath.walkMin)}
          </Text>
        </Inline>
      )
    );
  };
  return (
    <>
      {journey.legs.map(({ trip }, index) => (
        <Fragment key={index}>
          {walk(index)}
          {startsLine(journey, index) && <LineChip line={trip.line} small />}
        </Fragment>
      ))}
      {walk(journey.legs.length)}
    </>
  );
}
