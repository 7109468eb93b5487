import {
  apart,
  boundsOf,
  boxAround,
  placeLabels,
  projector,
  type Box,
  type Pixel,
  type PlacedLabel,
  type Viewport,
} from '@offline-transit/timetable/drawing';
import type { Station } from '@offline-transit/timetable/queries';
import { TOUCH_TARGET } from '@/core/theme';
import type { DrawnMapProps, MapPin } from './map-props';
import { NUMBERED_RADIUS, spread, type Disc } from './spread';
import { thinned } from './thinned';

export const LABEL_SIZE = 12;
export const RIDER_RADIUS = 7;
const MOST_STATION_LABELS = 60;
const PIN_RADIUS = 8;
const STATION_RADIUS = 4;
const STATION_SPACING = 14;
/** The room that a minor pin needs to show, and to be named. */
const DOT_SPACING = 8;
const NAME_SPACING = 24;

export interface Mark extends Disc {
  key: string;
  /** Where it belongs, if it had to make room. */
  spot?: Pixel;
  label?: string;
  /** Absent for a station of the network. */
  pin?: MapPin;
  onPress?(): void;
}

/** The rider's dot, if there is one, for pins and names to keep clear of. */
export const riderDiscs = (view: Viewport, { rider }: DrawnMapProps): Disc[] =>
  rider ? [{ ...projector(view)(rider), radius: RIDER_RADIUS }] : [];

/** The pins. Numbered ones make room for each other and for the rider. */
export function pinMarks(
  view: Viewport,
  props: DrawnMapProps,
): (Mark & { pin: MapPin })[] {
  const { pins = [] } = props;
  const project = projector(view);
  const numbered = pins.filter((pin) => pin.text);
  const places = spread(numbered.map(project), riderDiscs(view, props));
  const marks = pins.map((pin) => {
    const spot = project(pin);
    const at = places[numbered.indexOf(pin)] ?? spot;
    return {
      ...at,
      key: `pin ${pin.key}`,
      spot: apart(at, spot) > 0 ? spot : undefined,
      radius: pin.text ? NUMBERED_RADIUS : (pin.radius ?? PIN_RADIUS),
      label: pin.label,
      pin,
      onPress: pin.onPress,
    };
  });
  return withRoom(marks);
}

/** Without the minor pins, and their names, that would hide a path. */
function withRoom<T extends Mark>(marks: readonly T[]): T[] {
  const shown: T[] = [];
  for (const mark of marks) {
    const clearOf = (others: readonly T[], room: number): boolean =>
      others.every(
        (other) => other === mark || apart(other, mark) >= other.radius + room,
      );
    if (!mark.pin?.minor || clearOf(marks, NAME_SPACING)) shown.push(mark);
    else if (clearOf(shown, DOT_SPACING))
      shown.push({ ...mark, label: undefined });
  }
  return shown;
}

/** Every pin, then those stations that have room, the most important first. */
export function marksOf(
  view: Viewport,
  stations: readonly Station[],
  props: DrawnMapProps,
): Mark[] {
  const { paths = [], onStationPress } = props;
  const project = projector(view);
  const pins = pinMarks(view, props);
  if (paths.length > 0) return pins;
  const clear = stations.filter((station) =>
    pins.every(
      (pin) => apart(pin, project(station)) >= pin.radius + STATION_SPACING,
    ),
  );
  const { west, east } = boundsOf({
    ...view,
    width: STATION_RADIUS + STATION_SPACING,
  });
  const dots = thinned(clear, east - west).map((station) => ({
    ...project(station),
    key: `station ${station.id}`,
    radius: STATION_RADIUS,
    label: station.name,
    onPress: onStationPress && (() => onStationPress(station)),
  }));
  return [...pins, ...dots];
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
  return placeLabels(requests, LABEL_SIZE, frame, [
    ...covered,
    ...marks.map((mark) => boxAround(mark, mark.radius)),
  ]).filter(({ item }, index) => item.pin || index < MOST_STATION_LABELS);
}

/** The nearest pressable mark under a finger. */
export function markAt(marks: readonly Mark[], at: Pixel): Mark | undefined {
  return marks
    .filter((mark) => mark.onPress && apart(mark, at) <= TOUCH_TARGET / 2)
    .sort((a, b) => apart(a, at) - apart(b, at))[0];
}
