import type { Mode } from '@offline-transit/timetable/queries';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { links } from '@/core/links';
import { DrawnMap, Land } from '@/core/map';
import { TIME_FILLS, timeStep } from '@/core/theme';
import { FAR_AWAY_M } from '../domain/nearest-stations';
import type { Nearest } from './use-nearest';

/** The rider and the nearest stations, numbered as in the list. */
export function NearestMap({
  mode,
  nearest: { fix, query, shown, timedOut },
  interactive,
  standing,
}: {
  mode: Mode;
  nearest: Nearest;
  interactive: boolean;
  /** Whether the map also shows before the rider asks. */
  standing: boolean;
}): ReactNode {
  const found = query.data;
  // To draw the whole network meanwhile would hold up the answer.
  if (!found && !timedOut && !standing) return <Land />;
  const stations = found?.stations ?? [];
  const open = (id: string): void => router.push(links.station(id, mode));
  const pins = stations.map(({ station, stop, walkMin }, index) => ({
    key: station.id,
    lat: stop.lat,
    lon: stop.lon,
    text: String(index + 1),
    label: station.name,
    fill: TIME_FILLS[timeStep('walk', walkMin)],
    onPress: () => open(station.id),
  }));
  // With a distant rider in the frame, the stations would merge into one dot.
  const near = fix && stations[0] && stations[0].distanceM <= FAR_AWAY_M;
  const frame = near ? [fix, ...pins] : pins;
  return (
    <DrawnMap
      mode={mode}
      frame={frame.length > 0 ? frame : undefined}
      pins={pins}
      interactive={interactive}
      rider={shown && fix ? fix : undefined}
      onStationPress={(station) => open(station.id)}
    />
  );
}
