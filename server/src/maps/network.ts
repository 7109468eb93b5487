import {
  lineColors,
  linesOf,
  placeLabels,
  projector,
  svgPath,
} from '@offline-transit/timetable';
import type {
  Box,
  LabelRequest,
  Line,
  Mode,
  Pixel,
  Station,
  Stroke,
  Viewport,
} from '@offline-transit/timetable';

import { INK, PAPER, chip, element, fitted, text } from './svg';

export interface Network {
  mode: Mode;
  strokes: Stroke[];
  /** The most important first. */
  stations: Station[];
}

/** Beyond these, names only crowd the picture and slow the build. */
const MOST_NAMES = 1500;
const LONGEST_NAME_EMS = 18;
const LONGEST_LABEL_EMS = 7;

/** The lines, stations and names of one mode, drawn from the origin. */
export function drawNetwork(network: Network, view: Viewport): string[] {
  const { mode, strokes, stations } = network;
  const size = stations.length <= 120 ? 26 : stations.length <= 2000 ? 19 : 16;
  const weight = size * (stations.length <= 2000 ? 0.36 : 0.2);
  const project = projector(view);

  const paths = strokes.map(({ line, points }) =>
    element('path', {
      d: svgPath(points, project),
      stroke: lineColors(line).fill,
    }),
  );
  const markers = stations.map((station) => {
    const [line, other] = linesOf(station, mode);
    return {
      station,
      at: project(station),
      radius: weight * (other ? 1 : 0.75),
      color: other || !line ? INK : lineColors(line).fill,
    };
  });
  const circles = markers.map(({ at, radius, color }) =>
    element('circle', { cx: at.x, cy: at.y, r: radius, stroke: color }),
  );

  const frame = { x: 0, y: 0, width: view.width, height: view.height };
  const names = markers.slice(0, MOST_NAMES).map(({ station, at, radius }) => ({
    item: at,
    text: fitted(station.name, size, LONGEST_NAME_EMS * size),
    at,
    gap: radius + size / 3,
  }));
  const dots = markers
    .slice(0, MOST_NAMES)
    .map(({ at, radius }) => boxAround(at, radius * 0.8));
  const chips = placeLabels(lineEnds(strokes, project, size), size, frame);
  const placed = placeLabels(names, size, frame, [...chips, ...dots]);

  const labels = placed.map(({ item: at, text: name, x, y, width, height }) => {
    // The box errs wide, so the text hugs the side that faces its station.
    const [anchor, share] =
      x > at.x ? ['start', 0] : x + width < at.x ? ['end', 1] : ['middle', 0.5];
    return text(name, {
      x: x + width * share,
      y: y + height / 2,
      size,
      'text-anchor': anchor,
    });
  });

  const rounded = { 'stroke-linecap': 'round', 'stroke-linejoin': 'round' };
  return [
    element('g', { fill: 'none', 'stroke-width': weight, ...rounded }, paths),
    element('g', { fill: PAPER, 'stroke-width': weight * 0.4 }, circles),
    element(
      'g',
      {
        fill: INK,
        stroke: PAPER,
        'stroke-width': size / 4,
        'paint-order': 'stroke',
        ...rounded,
      },
      labels,
    ),
    ...chips.map((box) => chip(box.item, box.text.trim(), box)),
  ];
}

function boxAround({ x, y }: Pixel, radius: number): Box {
  return {
    x: x - radius,
    y: y - radius,
    width: 2 * radius,
    height: 2 * radius,
  };
}

/** A label for each place at which a line ends. */
function lineEnds(
  strokes: readonly Stroke[],
  project: ReturnType<typeof projector>,
  size: number,
): LabelRequest<Line>[] {
  const ends: LabelRequest<Line>[] = [];
  for (const { line, points } of strokes) {
    for (const at of [points[0]!, points.at(-1)!].map(project)) {
      const labelled = ends.some(
        (end) =>
          end.item === line &&
          Math.hypot(end.at.x - at.x, end.at.y - at.y) < 6 * size,
      );
      if (labelled) continue;
      const label = fitted(line.label, size, LONGEST_LABEL_EMS * size);
      ends.push({ item: line, text: `${label} `, at, gap: size * 0.7 });
    }
  }
  return ends;
}
