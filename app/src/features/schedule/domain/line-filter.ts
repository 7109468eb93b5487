import {
  findLine,
  lineRef,
  loadLinePatterns,
  rematchLine,
  type Line,
  type LineDirection,
  type Timetable,
} from '@offline-transit/timetable/queries';

/** The line, and perhaps the direction, that Stop Schedule is narrowed to. */
export interface LineChoice {
  line?: Line;
  direction?: 0 | 1;
}

export interface LinkedLine extends LineChoice {
  line: Line;
  /** Where `direction` leads, which outlives its number. */
  way?: LineDirection;
}

export function linkedLine(
  timetable: Timetable,
  ids: { line: string; direction: string },
): LinkedLine | undefined {
  const line = findLine(timetable, ids.line);
  const direction = ([0, 1] as const).find((d) => `${d}` === ids.direction);
  return line && { line, direction };
}

export async function withWay(
  timetable: Timetable,
  linked: LinkedLine | undefined,
): Promise<LinkedLine | undefined> {
  if (linked?.direction === undefined) return linked;
  const { directions } = await loadLinePatterns(timetable, linked.line);
  return { ...linked, way: directions.find((d) => d.id === linked.direction) };
}

/** A sync may number the directions the other way round. In doubt, both show. */
export async function rematchLinkedLine(
  timetable: Timetable,
  earlier: LinkedLine,
): Promise<LinkedLine | undefined> {
  const line = rematchLine(timetable, lineRef(earlier.line));
  if (!line || !earlier.way) return line && { line };
  const sign = (d: LineDirection): string => [d.destinations, d.via].join();
  const { directions } = await loadLinePatterns(timetable, line);
  const way = directions.find((each) => sign(each) === sign(earlier.way!));
  return { line, direction: way?.id, way };
}
