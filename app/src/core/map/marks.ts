import {
  placeLabels,
  projector,
  type Box,
  type Pixel,
  type PlacedLabel,
  type Station,
  type Viewport,
} from '@offline-transit/timetable';
import { TOUCH_TARGET } from '@/core/theme';
import type { MapPin, MapProps } from './map-props';

export const LABEL_SIZE = 12;
const MOST_STATION_LABELS = 60;
const STATION_RADIUS = 4;
const STATION_SPACING = 14;

export interface Mark extends Pixel {
  key: string;
  radius: number;
  label?: string;
  /** Absent for a station of the network. */
  pin?: MapPin;
  onPress?(): void;
}

const apart = (a: Pixel, b: Pixel): number => Math.hypot(a.x - b.x, a.y - b.y);

/** Every pin, then those stations that have room, the most important first. */
export function marksOf(
  view: Viewport,
  stations: readonly Station[],
  { pins = [], routes = [], onStationPress }: MapProps,
): Mark[] {
  const project = projector(view);
  const marks: Mark[] = pins.map((pin) => ({
    ...project(pin),
    key: `pin ${pin.key}`,
    radius: pin.text ? 12 : routes.length > 0 ? 5 : 8,
    label: pin.label,
    pin,
    onPress: pin.onPress,
  }));
  if (routes.length > 0) return marks;
  for (const station of stations) {
    const at = project(station);
    if (marks.some((mark) => apart(mark, at) < mark.radius + STATION_SPACING))
      continue;
    marks.push({
      ...at,
      key: `station ${station.id}`,
      radius: STATION_RADIUS,
      label: station.name,
      onPress: onStationPress && (() => onStationPress(station)),
    });
  }
  return marks;
}

/** The names that fit in `frame`. None shows twice. */
export function labelsOf(
  marks: readonly Mark[],
  frame: Box,
  covered: readonly Box[],
): PlacedLabel<Mark>[] {
  const names = new Set<string>();
  const requests = marks.flatMap((mark) => {
    if (!mark.label || names.has(mark.label)) return [];
    names.add(mark.label);
    return { item: mark, text: mark.label, at: mark, gap: mark.radius + 4 };
  });
  const discs = marks.map(({ x, y, radius }) => ({
    x: x - radius,
    y: y - radius,
    width: 2 * radius,
    height: 2 * radius,
  }));
  return placeLabels(requests, LABEL_SIZE, frame, [
    ...covered,
    ...discs,
  ]).filter(({ item }, index) => item.pin || index < MOST_STATION_LABELS);
}

/** The nearest pressable mark under a finger. */
export function markAt(marks: readonly Mark[], at: Pixel): Mark | undefined {
  return marks
    .filter((mark) => mark.onPress && apart(mark, at) <= TOUCH_TARGET / 2)
    .sort((a, b) => apart(a, at) - apart(b, at))[0];
}
