import {
  apart,
  boxAround,
  holds,
  placeLabels,
  wrapped,
  type Box,
  type Pixel,
  type PlacedLabel,
} from '@offline-transit/timetable/drawing';
import { partition } from 'es-toolkit/array/partition';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { TOUCH_TARGET } from '@/core/theme';
import type { Mark } from './marks';

export const LABEL_SIZE = 12;
const WIDEST_LABEL = 115;
const MOST_STATION_LABELS = 40;

export type MarkLabel = PlacedLabel<Mark>;

/** The names that fit in `frame`. A station that a trip passes twice has one. */
export function labelsOf(
  marks: readonly Mark[],
  frame: Box,
  covered: readonly Box[] = [],
): MarkLabel[] {
  const named = marks.filter((mark) => mark.label && holds(frame, mark));
  const [pins, rest] = partition(
    uniqBy(named, (mark) => (mark.pin && !mark.pin.text ? mark.label : mark)),
    ({ pin }) => !!pin && !pin.minor,
  );
  const labels: MarkLabel[] = [];
  const place = (some: readonly Mark[], clearOf: readonly Mark[]): void => {
    const requests = some
      .filter((mark) => !labels.some(({ item }) => item === mark))
      .map((mark) => ({
        item: mark,
        text: wrapped(mark.label!, LABEL_SIZE, WIDEST_LABEL),
        at: mark,
        gap: mark.radius + 4,
      }));
    if (requests.length === 0) return;
    const boxes = clearOf.map((mark) => boxAround(mark, mark.radius));
    const obstacles = [...covered, ...labels, ...boxes];
    labels.push(...placeLabels(requests, LABEL_SIZE, frame, obstacles));
  };
  place(pins, marks);
  // A path's ends and changes are named even over the stops that it passes.
  place(
    pins,
    marks.filter(({ pin }) => !pin?.minor),
  );
  place(rest, marks);
  return labels.filter(
    ({ item }, index) => item.pin || index < MOST_STATION_LABELS,
  );
}

/** What a finger means: the mark that it is on, a name, or the nearest in reach. */
export function markAt(
  marks: readonly Mark[],
  labels: readonly MarkLabel[],
  at: Pixel,
): Mark | undefined {
  const near = marks
    .filter((mark) => mark.onPress && apart(mark, at) <= TOUCH_TARGET / 2)
    .sort((a, b) => apart(a, at) - apart(b, at));
  const named = (slack: number): Mark | undefined =>
    labels.find((box) => holds(box, at, -slack))?.item;
  return (
    near.find((mark) => apart(mark, at) <= mark.radius) ??
    named(0) ??
    near[0] ??
    named(LABEL_SIZE)
  );
}
