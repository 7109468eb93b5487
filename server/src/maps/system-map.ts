import type { Box, Size } from '@offline-transit/timetable/drawing';
import type { Mode, Timetable } from '@offline-transit/timetable/queries';
import { busiestPart, groundOf, tracksIn } from './framing';
import { legendOf, tallestLegend } from './legend';
import { drawNetwork } from './network';
import { layOut, type Layout } from './network-layout';
import { PAPER, SECONDARY_INK, drawText, fitted, type Pen } from './paint';
import { planOf } from './plan';
import { styleOf } from './styles';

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
  draw(pen: Pen): void;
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

  const legend = legendOf(lines, width - 2 * MARGIN);
  const trim = TITLE_HEIGHT + legend.height + MARGIN;
  const subtitle = [
    SUBTITLES[mode] + (timetable.header.sample ? ' (fictional sample)' : ''),
    ...(isToScale ? [] : ['Not to scale']),
    ...(plan.framed.length < plan.sites.length
      ? ['Some lines run beyond this map']
      : []),
  ].join(' · ');
  const focus = busiestPart(layout.marks, style.size);
  return {
    width,
    height: height + trim,
    layout,
    focus: { ...focus, y: focus.y + TITLE_HEIGHT },
    draw(pen) {
      pen.fillStyle = PAPER;
      pen.fillRect(0, 0, width, height + trim);
      drawTitle(pen, timetable.header.name, subtitle, width);

      pen.translate(0, TITLE_HEIGHT);
      pen.save();
      pen.beginPath();
      pen.rect(0, 0, width, height);
      pen.clip();
      drawNetwork(pen, layout, style);
      pen.restore();

      pen.translate(MARGIN, height);
      legend.draw(pen);
    },
  };
}

function drawTitle(
  pen: Pen,
  name: string,
  subtitle: string,
  width: number,
): void {
  const title = fitted(name, 56, width - 2 * MARGIN);
  drawText(pen, title, { x: MARGIN, y: MARGIN + 20, size: 56, bold: true });
  drawText(pen, subtitle, {
    x: MARGIN,
    y: MARGIN + 80,
    size: 30,
    color: SECONDARY_INK,
  });
}
