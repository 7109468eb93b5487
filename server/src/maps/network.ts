import {
  apart,
  boxAround,
  contrast,
  projector,
  svgPath,
  type Box,
  type LabelRequest,
  type Pixel,
  type Viewport,
} from '@offline-transit/timetable/drawing';
import {
  linesOf,
  type Line,
  type Mode,
  type Station,
  type Stroke,
} from '@offline-transit/timetable/queries';
import { markupIn, pieceAt, type Band, type Piece } from './bands';
import { labelPlacer, type Label } from './label-layout';
import { INK, PAPER, chip, element, fitted, text } from './svg';

export interface Network {
  mode: Mode;
  strokes: Stroke[];
  /** The most important first. */
  stations: Station[];
}

/** The size of names and the weight of lines, by the number of stations. */
const SCALES = [
  { upTo: 60, size: 24, weight: 9 },
  { upTo: 200, size: 17, weight: 7 },
  { upTo: 2000, size: 15, weight: 5 },
  { upTo: Infinity, size: 15, weight: 2.5 },
];

/** Beyond these, names only crowd the picture and slow the build. */
const MOST_NAMES = 1500;
/** The busiest stations are named before the lines that end there crowd in. */
const HUBS = 10;
const LONGEST_NAME_EMS = 21;
const LONGEST_LABEL_EMS = 7;
const FAINTEST_CONTRAST = 1.4;

/** Lays out one mode from the origin, and then gives any band's markup. */
export function drawNetwork(
  network: Network,
  view: Viewport,
): (band: Band) => string[] {
  const { mode, strokes, stations } = network;
  const { size, weight } = SCALES.find(({ upTo }) => stations.length <= upTo)!;
  const project = projector(view);

  const paths = strokes.map(({ line, points }) =>
    pieceAt(
      points.map((point) => project(point).y),
      weight,
      element('path', { d: svgPath(points, project), stroke: inkOf(line) }),
    ),
  );
  const markers = stations.map((station) => {
    const [line, other] = linesOf(station, mode);
    return {
      station,
      at: project(station),
      radius: weight * (other ? 1 : 0.75),
      color: other || !line ? INK : inkOf(line),
    };
  });
  const circles = markers.map(({ at, radius, color }) =>
    pieceAt(
      [at.y],
      2 * weight,
      element('circle', { cx: at.x, cy: at.y, r: radius, stroke: color }),
    ),
  );

  const frame = { x: 0, y: 0, width: view.width, height: view.height };
  const named = markers.slice(0, MOST_NAMES);
  const place = labelPlacer(
    frame,
    size,
    named.map(({ at, radius }) => boxAround(at, radius)),
    strokes.map(({ points }) => points.map(project)),
  );
  const nameOf = ({
    station,
    at,
    radius,
  }: (typeof named)[number]): Label<Pixel> | [] =>
    place({
      item: at,
      text: fitted(station.name, size, LONGEST_NAME_EMS * size),
      at,
      gap: radius + size / 3,
    });
  const hubNames = named.slice(0, HUBS).flatMap(nameOf);
  const chips = lineEnds(strokes, project, size)
    .slice(0, MOST_NAMES)
    .flatMap(place);
  const names = [...hubNames, ...named.slice(HUBS).flatMap(nameOf)];

  const boxed = ({ y, height }: Box, markup: string): Piece =>
    pieceAt([y, y + height], size, markup);
  const nameTexts = names.map((name) => boxed(name, drawName(name, size)));
  const endChips = chips.map((box) =>
    boxed(box, chip(box.item, box.text.trim(), box)),
  );

  const rounded = { 'stroke-linecap': 'round', 'stroke-linejoin': 'round' };
  const track = { fill: 'none', 'stroke-width': weight, ...rounded };
  const marker = { fill: PAPER, 'stroke-width': weight * 0.4 };
  return (band) => [
    element('g', track, markupIn(band, paths)),
    element('g', marker, markupIn(band, circles)),
    element('g', { fill: INK, ...rounded }, markupIn(band, nameTexts)),
    ...markupIn(band, endChips),
  ];
}

/** The line's colour, darkened where it would vanish into the paper. */
function inkOf({ color }: Line): string {
  if (contrast(color, PAPER) >= FAINTEST_CONTRAST) return color;
  return color.replace(/\w\w/g, (channel) =>
    Math.round(parseInt(channel, 16) * 0.8)
      .toString(16)
      .padStart(2, '0'),
  );
}

function drawName(label: Label<Pixel>, size: number): string {
  const { anchor, anchorX, y, height, overTrack } = label;
  const halo = {
    stroke: PAPER,
    'stroke-width': size / 3,
    'paint-order': 'stroke',
  };
  return text(label.text, {
    x: anchorX,
    y: y + height / 2,
    size,
    'text-anchor': anchor,
    ...(overTrack && halo),
  });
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
        (end) => end.item === line && apart(end.at, at) < 6 * size,
      );
      if (labelled) continue;
      const label = fitted(line.label, size, LONGEST_LABEL_EMS * size);
      ends.push({ item: line, text: `${label} `, at, gap: size * 0.7 });
    }
  }
  return ends;
}
