import type { Box, Size } from '@offline-transit/timetable/drawing';
import type { Mode, Timetable } from '@offline-transit/timetable/queries';
import { markupIn, type Band, type Piece } from './bands';
import { busiestPart, groundOf, tracksIn } from './framing';
import { drawLegend, tallestLegend } from './legend';
import { drawNetwork } from './network';
import { layOut, type Layout } from './network-layout';
import { planOf } from './plan';
import { styleOf } from './styles';
import { INK, PAPER, SECONDARY_INK, element, fitted, text } from './svg';

/** The largest texture that every phone can show. */
const LONGEST_SIDE = 4096;
const MARGIN = 64;
const TITLE_HEIGHT = 170;

const SUBTITLES: Record<Mode, string> = {
  rail: 'Rail network',
  bus: 'Bus network',
};

export interface SystemMap extends Size {
  layout: Layout;
  /** The part to open on. */
  focus: Box;
  /** Without what lies outside the band, so that bands can be drawn apart. */
  svgOf(band: Band): string;
}

/** Undefined if the mode has no lines. */
export async function systemMap(
  timetable: Timetable,
  mode: Mode,
): Promise<SystemMap | undefined> {
  const plan = await planOf(timetable, mode);
  if (!plan) return undefined;
  const lines = timetable.lines.filter((line) => line.mode === mode);
  const style = styleOf(mode, plan.sites.length, lines.length);

  const side = Math.min(LONGEST_SIDE, style.side);
  const mostTrim = TITLE_HEIGHT + tallestLegend(lines, side) + MARGIN;
  const most = { width: side, height: Math.min(side, LONGEST_SIDE - mostTrim) };
  const ground = groundOf(plan.framed, most, style);
  const { width, height, warp, isToScale } = ground;
  const layout = layOut(
    tracksIn(ground, plan.tracks),
    plan.sites.map((site) => ({ ...site, at: warp(site.at) })),
    ground,
    style,
  );

  const network = drawNetwork(layout, style);
  const legend = drawLegend(lines, width - 2 * MARGIN);
  const trim = TITLE_HEIGHT + legend.height + MARGIN;
  const subtitle = [
    SUBTITLES[mode] + (timetable.header.sample ? ' (fictional sample)' : ''),
    ...(isToScale ? [] : ['Not to scale']),
    ...(plan.framed.length < plan.sites.length
      ? ['Some lines run beyond this map']
      : []),
  ].join(' · ');
  const focus = busiestPart(layout.marks, style.size);
  const foot = TITLE_HEIGHT + height;
  // Covering what runs off the map is several times as fast as clipping it.
  const covering = (top: number, bottom: number, markup: string): Piece => ({
    top,
    bottom,
    markup: paper(width, { top, bottom }) + markup,
  });
  const margins = [
    covering(0, TITLE_HEIGHT, title(timetable.header.name, subtitle, width)),
    covering(foot, height + trim, moved(MARGIN, foot, legend.markup)),
  ];
  return {
    width,
    height: height + trim,
    layout,
    focus: { ...focus, y: focus.y + TITLE_HEIGHT },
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

function title(name: string, subtitle: string, width: number): string {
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
