import {
  coverageOf,
  findTrip,
  rematchTrip,
} from '@offline-transit/timetable/queries';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { useTimetable } from '@/core/database';
import { headwayText } from '@/core/wording';
import { dotted, t } from '@/core/strings';
import { useCramped } from '@/core/theme';
import { dayText } from '@/core/time';
import { useLinkParams } from '@/core/use-link-params';
import { useLinkedQuery } from '@/core/use-linked-query';
import {
  EditionNote,
  Inline,
  LineChip,
  Screen,
  ScreenHead,
  Text,
  ZoneNote,
  TitleCard,
  Unanswered,
} from '@/core/widgets';
import { TripStops } from '@/features/schedule';
import { MovedNote } from '../parts/moved-note';

const MISSING_TRIP = {
  icon: Route,
  title: t('schedule.trip.notFound'),
  text: t('schedule.trip.notFoundHelp'),
};

export function TripScreen(): ReactNode {
  const { header, zone } = useTimetable();
  const cramped = useCramped();
  const { id = '', date = '' } = useLinkParams();
  const query = useLinkedQuery(['trip'], {
    ids: { id, date },
    find: (timetable) => findTrip(timetable, id, date),
    rematch: rematchTrip,
    idsOf: (found) => ({ id: found.id, date: found.serviceDate }),
  });
  const trip = query.data;
  if (!trip)
    return (
      <Unanswered
        title={t('stations.schedule')}
        query={query}
        missing={MISSING_TRIP}
      />
    );

  const boarding = trip.stopTimes[trip.boardingIndex]!;
  const feed = header.feeds[trip.pattern.feed]!;
  const head = (
    <ScreenHead>
      <TitleCard
        title={boarding.headsign}
        subtitle={
          <Inline>
            <LineChip line={trip.line} small />
            <Text variant="secondary">
              {dotted(
                dayText(zone.wallTime(boarding.departure).date),
                headwayText(trip.headway),
              )}
            </Text>
          </Inline>
        }
      />
      <MovedNote at={boarding.departure} />
      <ZoneNote />
      <EditionNote coverage={coverageOf([feed], trip.serviceDate)} />
    </ScreenHead>
  );
  return (
    <Screen>
      {!cramped && head}
      <TripStops trip={trip} head={cramped ? head : undefined} />
    </Screen>
  );
}
