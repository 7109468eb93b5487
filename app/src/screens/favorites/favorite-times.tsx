import type { Journey } from '@offline-transit/timetable/queries';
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
  useFavoriteJourneys,
  type Favorite,
} from '@/features/favorites';
import { farBetter, walkText } from '@/features/journeys';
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

/** The list's first, unless it has none or Route would point to another way. */
function nextOf(
  journeys: Journey[],
  ways: Journey[],
  now: Instant,
): Journey | undefined {
  // Once one has left, the rest stand in until the new plan comes.
  const isComing = ({ departure }: Journey): boolean =>
    !hasLeft(departure, now);
  const [listed, others] = [journeys.filter(isComing), ways.filter(isComing)];
  return farBetter('leave', listed, others)?.journey ?? listed[0] ?? others[0];
}

export function RouteTimes({
  favorite,
  now,
  onPress,
}: FavoriteTimesProps): ReactNode {
  const { plan, others, error } = useFavoriteJourneys(favorite, now);
  if (error) return <ReadFailed error={error} />;
  if (!plan) return <WorkBar />;
  const { journeys, coverage, walk } = plan;
  const next = nextOf(journeys, others ?? [], now);
  const none = !journeys[0] && others?.length === 0 && !walk;
  return (
    <>
      <TapArea onPress={onPress}>
        {next && <NextJourney journey={next} now={now} />}
        {walk && <Text variant="secondary">{walkText(walk)}</Text>}
        {none && (
          <Text variant="secondary">
            {t(coverage.covered ? 'favorites.noTrip' : 'schedule.notCovered')}
          </Text>
        )}
      </TapArea>
      {!others && <WorkBar />}
      <CoverageNotes coverage={coverage} />
    </>
  );
}
