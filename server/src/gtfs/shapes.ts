import type { Point } from '@offline-transit/timetable/geo';
import { GroupedRows } from './grouped-rows';
import { positionOf } from './stops';
import { readTable, type Reading } from './table';
import type { GtfsTrip } from './trips';

const UNITS_PER_DEGREE = 1e7;
const FIELDS = 3;

/** A shape's points in order; undefined where it is missing or unreadable. */
export type Shapes = (id: string) => Point[] | undefined;

/** Keeps only the shapes that trips name. */
export async function readShapes(
  reading: Reading,
  trips: Iterable<GtfsTrip>,
): Promise<Shapes> {
  const groups = new Map<string, number>();
  for (const { tripRows } of trips) {
    for (const { shapeId } of tripRows.values()) {
      if (!groups.has(shapeId)) groups.set(shapeId, groups.size);
    }
  }
  const rows = new GroupedRows(groups.size, FIELDS);
  await readTable(
    reading,
    {
      file: 'shapes.txt',
      required: [],
      optional: [
        'shape_id',
        'shape_pt_lat',
        'shape_pt_lon',
        'shape_pt_sequence',
      ],
    },
    (row) => {
      const id = row.shape_id.text();
      const group = groups.get(id);
      if (group === undefined) return;
      const point = positionOf(row.shape_pt_lat, row.shape_pt_lon);
      const sequence = row.shape_pt_sequence.optionalInteger();
      if (!point || Number.isNaN(sequence)) {
        groups.delete(id);
        return;
      }
      rows.add(group, [
        sequence,
        Math.round(point.lat * UNITS_PER_DEGREE),
        Math.round(point.lon * UNITS_PER_DEGREE),
      ]);
    },
  );

  return (id) => {
    const group = groups.get(id);
    if (group === undefined) return undefined;
    const points = rows.read(group, (values, at) => ({
      sequence: values[at]!,
      lat: values[at + 1]! / UNITS_PER_DEGREE,
      lon: values[at + 2]! / UNITS_PER_DEGREE,
    }));
    points.sort(
      (a, b) => a.sequence - b.sequence || a.lat - b.lat || a.lon - b.lon,
    );
    return points.length > 1 ? points : undefined;
  };
}
