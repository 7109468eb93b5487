import type { Line } from '@offline-transit/timetable/queries';
import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { dotted, t } from '@/core/strings';
import { TitleCard, Unanswered } from '@/core/widgets';
import { codeText } from '@/core/wording';
import { FavoriteStar } from '@/features/favorites';
import { useStopCalls, type LinkedStop } from '@/features/schedule';

export const MISSING_STOP = {
  icon: MapPin,
  title: t('stations.notFound'),
  text: t('stations.notFoundHelp'),
  actions: [
    {
      label: t('stations.browse'),
      onPress: () => router.dismissTo('/stations'),
    },
  ],
};

/** Reads the station or stop that the link names, in the screen's mode. */
export function StopScreen({
  title,
  Content,
}: {
  title: string;
  Content: (stop: LinkedStop) => ReactNode;
}): ReactNode {
  const query = useStopCalls();
  if (query.data) return <Content {...query.data} />;
  return <Unanswered title={title} query={query} missing={MISSING_STOP} />;
}

export function StationTitle({
  stopCalls: { station, stops },
  mode,
  line,
  note,
}: Omit<LinkedStop, 'id'> & {
  /** The line filter, which the star keeps. */
  line?: Line;
  note?: string | false;
}): ReactNode {
  // A link can open one ramp or bay of a station.
  const [{ name } = station] = stops;
  const part = stops.length === 1 && name !== station.name && name;
  return (
    <TitleCard
      title={station.name}
      subtitle={dotted(t(`common.mode.${mode}`), part, codeText(station), note)}
      action={
        <FavoriteStar target={{ kind: 'station', station, mode, line }} />
      }
    />
  );
}
