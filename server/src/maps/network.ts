import { visibleOn, type Pixel } from '@offline-transit/timetable/drawing';
import { groupBy } from 'es-toolkit';
import { markupIn, pieceAt, type Band, type Piece } from './bands';
import { drawCaption } from './captions';
import type { Judged } from './name-judge';
import { PITCH, type Layout, type Mark } from './network-layout';
import type { Style } from './styles';
import { INK, PAPER, SECONDARY_INK, element } from './svg';

/** In weights of a line. */
const RING = 0.4;
const ROUNDED = { 'stroke-linecap': 'round', 'stroke-linejoin': 'round' };

const outline = (path: readonly Pixel[]): string =>
  `M${path.map(({ x, y }) => `${+x.toFixed(1)} ${+y.toFixed(1)}`).join(' ')}`;

const heights = (path: readonly Pixel[]): number[] => path.map(({ y }) => y);

/** Gives the markup of any band of the layout. */
export function drawNetwork(
  { lanes, marks }: Layout,
  { size, weight }: Style,
): (band: Band) => string[] {
  const colors = Object.entries(groupBy(lanes, ({ color }) => color)).map(
    ([color, own]) => ({
      stroke: visibleOn(PAPER, color),
      pieces: own.map(({ path }) =>
        pieceAt(heights(path), weight, outline(path)),
      ),
    }),
  );
  const markers = marks.toReversed().map((mark) => drawMarker(mark, weight));
  const names = marks.flatMap(({ name }) => (name ? drawName(name, size) : []));
  // A rim of paper shows which of two lines passes over the other.
  const rim = {
    stroke: PAPER,
    'stroke-width': (2 * PITCH - 1) * weight,
    'stroke-linecap': 'butt',
  };

  return (band) => [
    element('g', { fill: 'none', 'stroke-width': weight, ...ROUNDED }, [
      ...colors.flatMap(({ stroke, pieces }) => {
        const d = markupIn(band, pieces).join('');
        return d
          ? [element('path', { d, ...rim }), element('path', { d, stroke })]
          : [];
      }),
      ...markupIn(band, markers),
    ]),
    element('g', { fill: INK, ...ROUNDED }, markupIn(band, names)),
  ];
}

function drawMarker(
  { marker: { spots, radius }, lines }: Mark,
  weight: number,
): Piece {
  const [line, other] = lines;
  const ring = other || !line ? INK : visibleOn(PAPER, line.color);
  const d = `${outline(spots)}h0`;
  const bar = (stroke: string, reach: number): string =>
    element('path', { d, stroke, 'stroke-width': 2 * reach });
  const markup = bar(ring, radius) + bar(PAPER, radius - RING * weight);
  return pieceAt(heights(spots), radius + 1, markup);
}

function drawName(name: Judged, size: number): Piece {
  const { caption, box, align, slant, leader, overLine, takes } = name;
  const halo = {
    stroke: PAPER,
    'stroke-width': size / 3,
    'paint-order': 'stroke',
  };
  const turned = slant && {
    transform: `rotate(${slant.degrees} ${slant.pivot.x} ${slant.pivot.y})`,
  };
  const thin = { stroke: SECONDARY_INK, 'stroke-width': size / 12 };
  return pieceAt(
    takes.flatMap(({ minY, maxY }) => [minY, maxY]),
    size,
    (leader ? element('path', { d: outline(leader), ...thin }) : '') +
      element('g', { ...turned, ...(overLine && halo) }, [
        drawCaption(caption, box, align, size),
      ]),
  );
}
