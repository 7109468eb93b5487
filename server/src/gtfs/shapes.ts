import type { Point } from '@offline-transit/timetable/geo';
import type { Place } from './feed-error';
import { GroupedRows } from './grouped-rows';
import { positionOf } from './locations';
import { readTable, type Reading } from './table';
import type { GtfsTrip } from './trip';

const UNITS_PER_DEGREE = 1e7;
const FIELDS = 3;

/** A shape's points in order. One that is missing or unreadable is noted. */
export type Shapes = (id: string) => Point[] | undefined;

/** Keeps only the shapes that trips name. */
export async function readShapes(
  reading: Reading,
  trips: Iterable<GtfsTrip>,
): Promise<Shapes> {
  const groups = new Map<string, number>();
  /** What to say of each shape, should it turn out to have no points. */
  const faults = new Map<string, [Place, cause: string]>();
  for (const { tripRows, line } of trips) {
    for (const {
      course: { shapeId },
    } of tripRows.values()) {
      if (groups.has(shapeId)) continue;
      groups.set(shapeId, groups.size);
      const place = { file: 'trips.txt', line, column: 'shape_id' };
      faults.set(shapeId, [place, 'has under two points']);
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
        const cell = point ? row.shape_pt_sequence : row.shape_pt_lat;
        faults.set(id, [cell.place(), 'has an unreadable point']);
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

  function pointsOf(group: number): Point[] {
    const points = rows.read(group, (values) => ({
      sequence: values[0]!,
      lat: values[1]! / UNITS_PER_DEGREE,
      lon: values[2]! / UNITS_PER_DEGREE,
    }));
    return points.sort(
      (a, b) => a.sequence - b.sequence || a.lat - b.lat || a.lon - b.lon,
    );
  }

  return (id) => {
    const points = groups.has(id) ? pointsOf(groups.get(id)!) : [];
    if (points.length > 1) return points;
    const [place, cause] = faults.get(id) ?? [{}, 'is unknown'];
    reading.notes.at('missingShape', place, `shape ${id} ${cause}`);
    return undefined;
  };
}
