import type { Mode } from '@offline-transit/timetable/queries';
import { router } from 'expo-router';
import { use, type ReactNode } from 'react';
import { links } from '@/core/links';
import { DrawnMap, Land, Lowered } from '@/core/map';
import { TIME_FILLS, timeStep } from '@/core/theme';
import { FAR_AWAY_M } from '../domain/nearest-stations';
import type { Nearest } from './use-nearest';

/** The rider, the stations numbered as in the list, and the chosen one's walk. */
export function NearestMap({
  mode,
  nearest: { opening, query, timedOut, chosen, walk, choose },
  standing,
}: {
  mode: Mode;
  nearest: Nearest;
  /** Whether the map also shows before the rider asks. */
  standing: boolean;
}): ReactNode {
  const lowered = use(Lowered);
  const found = query.data;
  // To draw the whole network meanwhile would hold up the answer.
  if (!found && !timedOut && !standing) return <Land />;
  const stations = found?.stations ?? [];
  const pins = stations.map(({ station, stop, walkMin }, index) => ({
    key: station.id,
    lat: stop.lat,
    lon: stop.lon,
    text: String(index + 1),
    label: station.name,
    fill: TIME_FILLS[timeStep('walk', walkMin)],
    chosen: station === chosen?.station,
    onPress: () => choose(station.id),
  }));
  // With a distant rider in the frame, the stations would merge into one dot.
  const near = found && stations[0] && stations[0].distanceM <= FAR_AWAY_M;
  // A lowered panel shows the chosen station alone, so its walk fills the map.
  const framed = lowered ? pins.filter((pin) => pin.chosen) : pins;
  const frame = near ? [found.from, ...framed, ...(walk?.path ?? [])] : pins;
  return (
    <DrawnMap
      framing={`${opening} ${found?.mode} ${chosen?.station.id}`}
      mode={found?.mode ?? mode}
      frame={frame.length > 0 ? frame : undefined}
      pins={pins}
      walk={walk}
      onStationPress={({ id }) => router.push(links.station(id, mode))}
    />
  );
}
