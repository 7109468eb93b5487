import type { Journey } from '@offline-transit/timetable/queries';
import type { ReactNode } from 'react';
import { useTimetable } from '@/core/database';
import {
  AdvisoryLine,
  useAdvisoryHint,
  type AdvisoryScope,
} from '@/features/advisories';
import {
  JourneyRow,
  stationsUsed,
  type JourneyRowProps,
} from '@/features/journeys';

function useScope(journey: Journey): AdvisoryScope {
  return {
    lines: [...new Set(journey.legs.map(({ trip }) => trip.line))],
    stations: stationsUsed(journey),
    date: useTimetable().zone.wallTime(journey.departure).date,
    through: journey.arrival,
  };
}

/** A listed journey, marked where an advisory is about its lines or stops. */
export function AdvisedRow(props: JourneyRowProps): ReactNode {
  const warning = useAdvisoryHint(useScope(props.journey));
  return <JourneyRow {...props} warning={warning} />;
}

export function JourneyAdvisory({ journey }: { journey: Journey }): ReactNode {
  return <AdvisoryLine {...useScope(journey)} />;
}
