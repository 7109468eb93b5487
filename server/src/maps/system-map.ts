import {
  projector,
  viewportAround,
  type Size,
} from '@offline-transit/timetable/drawing';
import { onlyPlaced, type Point } from '@offline-transit/timetable/geo';
import {
  stationsWithin,
  stopsOf,
  strokesWithin,
  type Mode,
  type Station,
  type Timetable,
} from '@offline-transit/timetable/queries';
import { markupIn, type Band, type Piece } from './bands';
import { withoutOutliers } from './framing';
import { drawLegend } from './legend';
import { drawNetwork } from './network';
import { INK, PAPER, SECONDARY_INK, element, fitted, text } from './svg';

/** The largest texture that every phone can show. */
const LONGEST_SIDE = 4096;
const SHORTEST_SIDE = 1400;
const MARGIN = 64;
const TITLE_HEIGHT = 170;
/** Room around the network for the outermost names. */
const PADDING = 170;

const SUBTITLES: Record<Mode, string> = {
  rail: 'Rail network',
  bus: 'Bus network',
};

export interface SystemMap extends Size {
  /** Without what lies outside the band, so that bands can be drawn apart. */
  svgOf(band: Band): string;
}

/** Undefined if the mode has no lines. */
export async function systemMap(
  timetable: Timetable,
  mode: Mode,
): Promise<SystemMap | undefined> {
  const all = await Promise.all(
    (await stationsWithin(timetable, mode)).map((station) =>
      onItsMode(timetable, station, mode),
    ),
  );
  const stations = onlyPlaced(all);
  if (stations.length === 0) return undefined;
  const strokes = await strokesWithin(timetable, mode);
  const lines = timetable.lines.filter((line) => line.mode === mode);

  const side = Math.min(LONGEST_SIDE, 1400 + 75 * Math.sqrt(stations.length));
  const framed = withoutOutliers(stations);
  const { width, height: wanted } = sizeFor(framed, side);
  const legend = drawLegend(lines, width - 2 * MARGIN);
  const trim = TITLE_HEIGHT + legend.height + MARGIN;
  const height = Math.min(wanted, LONGEST_SIDE - trim);
  const view = viewportAround(framed, { width, height }, PADDING);

  const network = drawNetwork({ mode, strokes, stations }, view);
  const isCut = framed.length < stations.length;
  const foot = TITLE_HEIGHT + height;
  // Covering what runs off the map is several times as fast as clipping it.
  const covering = (top: number, bottom: number, markup: string): Piece => ({
    top,
    bottom,
    markup: paper(width, { top, bottom }) + markup,
  });
  const margins = [
    covering(0, TITLE_HEIGHT, title(timetable, mode, width, isCut)),
    covering(foot, height + trim, moved(MARGIN, foot, legend.markup)),
  ];
  return {
    width,
    height: height + trim,
    svgOf(band) {
      const { top, bottom } = band;
      const inMap = { top: top - TITLE_HEIGHT, bottom: bottom - TITLE_HEIGHT };
      const xmlns = 'http://www.w3.org/2000/svg';
      return element('svg', { xmlns, width, height: bottom - top }, [
        moved(0, -top, [
          paper(width, band),
          moved(0, TITLE_HEIGHT, network(inMap)),
          ...markupIn(band, margins),
        ]),
      ]);
    },
  };
}

function paper(width: number, { top, bottom }: Band): string {
  return element('rect', { y: top, width, height: bottom - top, fill: PAPER });
}

function moved(x: number, y: number, markup: string[]): string {
  return element('g', { transform: `translate(${x} ${y})` }, markup);
}

function title(
  { header: { name, sample } }: Timetable,
  mode: Mode,
  width: number,
  isCut: boolean,
): string {
  const subtitle =
    SUBTITLES[mode] +
    (sample ? ' (fictional sample)' : '') +
    (isCut ? '. Some lines run beyond this map.' : '');
  return (
    text(fitted(name, 56, width - 2 * MARGIN), {
      x: MARGIN,
      y: MARGIN + 20,
      size: 56,
      fill: INK,
      'font-weight': 600,
    }) +
    text(subtitle, { x: MARGIN, y: MARGIN + 80, size: 30, fill: SECONDARY_INK })
  );
}

/** A shared station's middle can lie off the track, among its bus stops. */
async function onItsMode(
  timetable: Timetable,
  station: Station,
  mode: Mode,
): Promise<Station> {
  if (station.modes.length === 1) return station;
  const stops = await stopsOf(timetable, station);
  const own = onlyPlaced(stops).filter((stop) => stop.modes.includes(mode));
  if (own.length === 0) return { ...station, placed: false };
  const { center } = viewportAround(own, { width: 1, height: 1 }, 0);
  return { ...station, ...center };
}

/** A picture in the network's own proportions, at most `side` each way. */
function sizeFor(points: readonly Point[], side: number): Size {
  const square = viewportAround(points, { width: side, height: side }, PADDING);
  const pixels = points.map(projector(square));
  const extent = (axis: 'x' | 'y'): number => {
    const least = pixels.reduce((min, at) => Math.min(min, at[axis]), side);
    return Math.floor(side - 2 * Math.max(0, least - PADDING));
  };
  return {
    width: Math.max(SHORTEST_SIDE, extent('x')),
    height: Math.max(SHORTEST_SIDE / 2, extent('y')),
  };
}
