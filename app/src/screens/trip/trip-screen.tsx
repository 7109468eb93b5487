import { findTrip, rematchTrip } from '@offline-transit/timetable/queries';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { MapLayout, PanelHead } from '@/core/map';
import { t } from '@/core/strings';
import { useCramped } from '@/core/theme';
import { useLinkParams } from '@/core/use-link-params';
import { useLinkedQuery } from '@/core/use-linked-query';
import { Unanswered } from '@/core/widgets';
import { TripHead } from './trip-head';
import { TripMap } from './trip-map';
import { TripStops } from './trip-stops';

const MAP_SHARE = 0.3;

const MISSING_TRIP = {
  icon: Route,
  title: t('trip.notFound'),
  text: t('trip.notFoundHelp'),
};

export function TripScreen(): ReactNode {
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

  const head = <TripHead trip={trip} />;
  return (
    <MapLayout
      mapShare={MAP_SHARE}
      map={<TripMap trip={trip} />}
      title={!cramped && head}
    >
      <TripStops
        trip={trip}
        head={cramped ? <PanelHead>{head}</PanelHead> : undefined}
      />
    </MapLayout>
  );
}
