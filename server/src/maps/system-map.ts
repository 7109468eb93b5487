import {
  projector,
  stationsWithin,
  strokesWithin,
  viewportAround,
  wholeStation,
} from '@offline-transit/timetable';
import type {
  Mode,
  Point,
  Station,
  Timetable,
  Viewport,
} from '@offline-transit/timetable';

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

/** A mode's system map as SVG, or undefined if the mode has no lines. */
export async function systemMapSvg(
  timetable: Timetable,
  mode: Mode,
): Promise<string | undefined> {
  const stations = await Promise.all(
    (await stationsWithin(timetable, mode)).map((station) =>
      onItsMode(timetable, station, mode),
    ),
  );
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

  const isCut = framed.length < stations.length;
  const { name, sample } = timetable.header;
  const subtitle =
    SUBTITLES[mode] +
    (sample ? ' (fictional sample)' : '') +
    (isCut ? '. Some lines run beyond this map.' : '');
  const paper = (y: number, depth: number): string =>
    element('rect', { y, width, height: depth, fill: PAPER });
  return element(
    'svg',
    { xmlns: 'http://www.w3.org/2000/svg', width, height: height + trim },
    [
      paper(0, height + trim),
      element(
        'g',
        { transform: `translate(0 ${TITLE_HEIGHT})` },
        drawNetwork({ mode, strokes, stations }, view),
      ),
      // Covering what runs off the map is several times as fast as clipping it.
      paper(0, TITLE_HEIGHT),
      paper(TITLE_HEIGHT + height, trim - TITLE_HEIGHT),
      text(fitted(name, 56, width - 2 * MARGIN), {
        x: MARGIN,
        y: MARGIN + 20,
        size: 56,
        fill: INK,
        'font-weight': 600,
      }),
      text(subtitle, {
        x: MARGIN,
        y: MARGIN + 80,
        size: 30,
        fill: SECONDARY_INK,
      }),
      element(
        'g',
        { transform: `translate(${MARGIN} ${TITLE_HEIGHT + height})` },
        legend.markup,
      ),
    ],
  );
}

/** A shared station's middle can lie off the track, among its bus stops. */
async function onItsMode(
  timetable: Timetable,
  station: Station,
  mode: Mode,
): Promise<Station> {
  if (station.modes.length === 1) return station;
  const { points } = await wholeStation(timetable, station);
  const own = points.filter((point) => point.modes.includes(mode));
  const { center } = viewportAround(own, { width: 1, height: 1 }, 0);
  return { ...station, ...center };
}

/** A picture in the network's own proportions, at most `side` each way. */
function sizeFor(
  points: readonly Point[],
  side: number,
): Pick<Viewport, 'width' | 'height'> {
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
