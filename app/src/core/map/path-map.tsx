import { visibleOn } from '@offline-transit/timetable/drawing';
import type {
  Line,
  Stroke,
  Timetable,
} from '@offline-transit/timetable/queries';
import { onlyPlaced, type Placeable } from '@offline-transit/timetable/geo';
import { sortBy } from 'es-toolkit/array/sortBy';
import type { ReactNode } from 'react';
import { useTimetableQuery } from '@/core/database';
import { useColors } from '@/core/theme';
import { Land } from './land';
import type { MapPin, MapProps } from './map-props';
import { TransitMap } from './transit-map';

/** In the order that they get room for their names. */
const ROLES = ['rider', 'change', 'end', 'passing'] as const;
const RADII = { rider: 8, change: 7, end: 5, passing: 2.5 };

export interface PathStop {
  place: Placeable;
  name: string;
  line: Line;
  role: (typeof ROLES)[number];
}

export interface PathMapProps extends Pick<MapProps, 'mode' | 'footpaths'> {
  /** With all that `read` depends on. */
  queryKey: [name: string, ...unknown[]];
  read(timetable: Timetable): Promise<Stroke[]>;
  stops: readonly PathStop[];
}

/** Frames some paths, each in its line's colour, with their stops. */
export function PathMap({
  queryKey,
  read,
  stops,
  ...props
}: PathMapProps): ReactNode {
  const colors = useColors();
  const { data, isPending } = useTimetableQuery(queryKey, read);
  // The list beside the map shows first.
  if (isPending) return <Land />;
  const paths = (data ?? []).filter(({ points }) => points.length > 1);
  const placed = onlyPlaced(stops.map((stop) => ({ ...stop.place, stop })));
  const pins = sortBy(placed, [({ stop }) => ROLES.indexOf(stop.role)]).map(
    ({ lat, lon, stop: { name, line, role } }, index): MapPin => ({
      key: `${role} ${index} ${name}`,
      lat,
      lon,
      label: name,
      minor: role === 'passing',
      radius: RADII[role],
      fill: {
        rider: colors.fill,
        change: colors.ground,
        end: visibleOn(colors.land, line.color),
        passing: colors.ground,
      }[role],
    }),
  );
  const frame = [...pins, ...paths.flatMap(({ points }) => points)];
  return <TransitMap {...props} frame={frame} pins={pins} paths={paths} />;
}
