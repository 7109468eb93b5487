import {
  apart,
  boundsOf,
  projector,
  type Box,
  type Pixel,
  type Viewport,
} from '@offline-transit/timetable/drawing';
import type { Point } from '@offline-transit/timetable/geo';
import type { Station } from '@offline-transit/timetable/queries';
import type { MapPin, MapProps } from './map-props';
import { NUMBERED_RADIUS, spread, type Disc } from './spread';
import { thinned } from './thinned';

const PIN_RADIUS = 8;
const CHOSEN_GROWTH = 3;
const STATION_RADIUS = 4;
/** The room that a minor pin needs to show, and to be named. */
const DOT_SPACING = 8;
const NAME_SPACING = 24;
/** From this scale every station shows, even two at one spot. */
const UNTHINNED_METRES_PER_PIXEL = 0.5;

export interface Mark extends Disc {
  key: string;
  place: Point;
  /** Where it belongs, if it had to make room. */
  spot?: Pixel;
  label?: string;
  /** Absent for a station of the network. */
  pin?: MapPin;
  onPress?(): void;
}

export interface Spacing {
  /** Pixels between stations. */
  stations: number;
  /** What numbered pins make room for, besides each other. */
  obstacles?: readonly Disc[];
  /** Where they may go for it. */
  frame?: Box;
}

function pinMarks(
  view: Viewport,
  pins: readonly MapPin[],
  { obstacles = [], frame }: Spacing,
): Mark[] {
  const project = projector(view);
  const numbered = pins.filter((pin) => pin.text);
  const places = spread(numbered.map(project), obstacles, frame);
  const marks = pins.map((pin) => {
    const spot = project(pin);
    const at = places[numbered.indexOf(pin)] ?? spot;
    const radius = pin.text ? NUMBERED_RADIUS : (pin.radius ?? PIN_RADIUS);
    return {
      ...at,
      key: `pin ${pin.key}`,
      place: pin,
      spot: apart(at, spot) > 0 ? spot : undefined,
      radius: radius + (pin.chosen ? CHOSEN_GROWTH : 0),
      label: pin.label,
      pin,
      onPress: pin.onPress,
    };
  });
  return withRoom(marks).sort((a, b) => +!a.pin.chosen - +!b.pin.chosen);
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
  { pins = [], paths = [], onStationPress }: MapProps,
  spacing: Spacing,
): Mark[] {
  const project = projector(view);
  const pinned = pinMarks(view, pins, spacing);
  if (paths.length > 0) return pinned;
  const clear = stations.filter(
    (station) =>
      pins.every(({ key }) => key !== station.id) &&
      pinned.every(
        (pin) => apart(pin, project(station)) >= pin.radius + spacing.stations,
      ),
  );
  const { west, east } = boundsOf({ ...view, width: spacing.stations });
  const shown =
    view.metresPerPixel > UNTHINNED_METRES_PER_PIXEL
      ? thinned(clear, east - west)
      : clear;
  const dots = shown.map((station) => ({
    ...project(station),
    key: `station ${station.id}`,
    place: station,
    radius: STATION_RADIUS,
    label: station.name,
    onPress: onStationPress && (() => onStationPress(station)),
  }));
  return [...pinned, ...dots];
}
