import { findTrip } from '@offline-transit/timetable/queries';
import { isIsoDate } from '@offline-transit/timetable/time';
import Route from 'lucide-react-native/icons/route';
import { useCallback, type ReactNode } from 'react';
import { useTimetable } from '@/core/database';
import { headwayText } from '@/core/wording/departures';
import { dotted, t } from '@/core/strings';
import { useCramped } from '@/core/theme';
import { dayText } from '@/core/time';
import { useAnswer, valueOf } from '@/core/use-answer';
import { useLinkParams } from '@/core/use-link-params';
import {
  Inline,
  LineChip,
  OutdatedBanner,
  Screen,
  ScreenHead,
  Text,
  TitleCard,
  Unanswered,
  ZoneNote,
} from '@/core/widgets';
import { TripStops } from '@/features/schedule';

const MISSING_TRIP = {
  icon: Route,
  title: t('schedule.trip.notFound'),
  text: t('schedule.trip.notFoundHelp'),
};

export function TripScreen(): ReactNode {
  const timetable = useTimetable();
  const cramped = useCramped();
  const { id = '', date = '' } = useLinkParams();
  const answer = useAnswer(
    useCallback(
      async () => (isIsoDate(date) ? findTrip(timetable, id, date) : undefined),
      [timetable, id, date],
    ),
  );
  const trip = valueOf(answer);
  if (!trip)
    return (
      <Unanswered
        title={t('stations.schedule')}
        answer={answer}
        missing={MISSING_TRIP}
      />
    );

  const boarding = trip.stopTimes[trip.boardingIndex]!;
  const head = (
    <ScreenHead>
      <TitleCard
        title={boarding.headsign}
        subtitle={
          <Inline>
            <LineChip line={trip.line} small />
            <Text variant="secondary" tone="secondary">
              {dotted(
                dayText(timetable.zone.wallTime(boarding.departure).date),
                headwayText(trip.headway),
              )}
            </Text>
          </Inline>
        }
      />
      <OutdatedBanner />
      <ZoneNote />
    </ScreenHead>
  );
  return (
    <Screen>
      {!cramped && head}
      <TripStops trip={trip} head={cramped ? head : undefined} />
    </Screen>
  );
}
