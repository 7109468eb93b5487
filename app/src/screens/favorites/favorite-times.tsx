import type { Instant } from '@offline-transit/timetable/time';
import type { ReactNode } from 'react';
import { t } from '@/core/strings';
import { hasLeft } from '@/core/time';
import {
  CoverageNotes,
  NextDepartures,
  ReadFailed,
  TapArea,
  Text,
  WorkBar,
} from '@/core/widgets';
import {
  useFavoriteCalls,
  useFavoritePlan,
  type Favorite,
} from '@/features/favorites';
import { StationAdvisory } from '../parts/station-advisory';
import { NextJourney } from './next-journey';

export interface FavoriteTimesProps {
  favorite: Favorite;
  now: Instant;
  onPress(): void;
}

export function StationTimes({
  favorite,
  ...props
}: FavoriteTimesProps): ReactNode {
  const { data: stopCalls, error } = useFavoriteCalls(favorite);
  if (error) return <ReadFailed error={error} />;
  if (!stopCalls) return null;
  return (
    <>
      <NextDepartures stopCalls={stopCalls} {...props} />
      <StationAdvisory stopCalls={stopCalls} />
    </>
  );
}

export function RouteTimes({
  favorite,
  now,
  onPress,
}: FavoriteTimesProps): ReactNode {
  const { data: plan, error } = useFavoritePlan(favorite, now);
  if (error) return <ReadFailed error={error} />;
  if (!plan) return <WorkBar />;
  const { journeys, coverage } = plan;
  // Once the first has left, the second stands in until the new plan comes.
  const next = journeys.find(({ departure }) => !hasLeft(departure, now));
  return (
    <>
      <TapArea onPress={onPress}>
        {next && <NextJourney journey={next} now={now} />}
        {!journeys[0] && (
          <Text variant="secondary">
            {t(coverage.covered ? 'favorites.noTrip' : 'schedule.notCovered')}
          </Text>
        )}
      </TapArea>
      <CoverageNotes coverage={coverage} />
    </>
  );
}
