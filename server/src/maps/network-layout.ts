import { apart, type Pixel } from '@offline-transit/timetable/drawing';
import type { Line, Station } from '@offline-transit/timetable/queries';
import { clamp, memoize, sortBy, uniq } from 'es-toolkit';
import { lanesOf, type Track } from '../lanes/lanes';
import { plus } from '../lanes/vectors';
import { captionsOf } from './captions';
import { Ink } from './ink';
import { placeNames } from './label-layout';
import type { Magnified } from './magnifier';
import { spotFinder, type Marker } from './markers';
import { placeJudge, type Judged } from './name-judge';
import type { Style } from './styles';

/** Beyond these, names only crowd the picture and slow the build. */
const MOST_NAMES = 1500;
/** In weights of a line, from the middle of one lane to the next. */
export const PITCH = 1.25;
/** In a small town's large picture, the two sides of a street are still one track. */
const STREET_M = 30;
const ONE_END_EMS = 4;
const SHARPEST_TURN = Math.PI / 14;

/** A station in the picture, with its lines of the map's mode. */
export interface Site {
  station: Station;
  at: Pixel;
  lines: Line[];
  /** Those that end here. */
  ends: Line[];
}

export interface Mark extends Site {
  marker: Marker;
  /** Absent where it had no room. */
  name?: Judged;
}

export interface Layout {
  /** In the order to draw them. */
  lanes: Track[];
  /** The most important first. */
  marks: Mark[];
}

const colorsOf = ({ lines }: Site): string[] => uniq(lines.map((l) => l.color));

/** A line that sets down at one stop and starts from the next ends there once. */
function withEndsOnce(sites: Site[], reach: number): Site[] {
  const placesOf = memoize<(line: Line) => Pixel[]>(() => []);
  return sites.map((site) => {
    const ends = site.ends.filter((line) =>
      placesOf(line).every((at) => apart(at, site.at) > reach),
    );
    for (const line of ends) placesOf(line).push(site.at);
    return { ...site, ends };
  });
}

/** Puts the lines in lanes, the stations on their lanes, and the names beside them. */
export function layOut(
  tracks: Track[],
  sites: Site[],
  frame: Magnified,
  style: Style,
): Layout {
  const { size, weight, mostLanes, mostNeeded } = style;
  const pitch = PITCH * weight;
  const lanes = lanesOf(tracks, {
    mostLanes,
    reach: clamp(STREET_M * frame.scale, 1.5 * pitch, 4 * pitch),
    detail: 0.8 * pitch,
    widest: pitch,
    radius: 4 * pitch,
    sharpestTurn: SHARPEST_TURN,
  }).map(({ color, path, shifts }) => ({
    color,
    path: path.map((at, index) => plus(at, shifts[index]!, pitch)),
  }));

  const spotsOf = spotFinder(lanes, style.markerReach * pitch, pitch);
  const marks = sortBy(withEndsOnce(sites, ONE_END_EMS * size), [
    ({ ends }) => ends.length === 0,
    (site) => -colorsOf(site).length,
    ({ lines }) => -lines.length,
  ]).map((site) => {
    const radius = weight * (site.lines.length > 1 ? 1.1 : 0.95);
    return {
      ...site,
      marker: { spots: spotsOf(site.at, colorsOf(site)), radius },
    };
  });

  const named = marks.slice(0, MOST_NAMES);
  const needed = mostNeeded + marks.filter(({ ends }) => ends[0]).length;
  const ink = new Ink(
    frame,
    lanes.map(({ path }) => path),
    weight,
  );
  const names = placeNames(
    named.map(({ station, ends, marker }, rank) => ({
      marker,
      captions: captionsOf(station.name, ends, style),
      isNeeded: rank < needed,
    })),
    placeJudge(
      frame,
      named.map(({ marker }) => marker),
      ink,
      size,
    ),
    style,
  );
  return {
    lanes,
    marks: marks.map((mark, i) => ({ ...mark, name: names[i] })),
  };
}
