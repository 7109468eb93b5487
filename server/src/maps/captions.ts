import {
  textWidth,
  wrapped,
  type Box,
  type Size,
} from '@offline-transit/timetable/drawing';
import type { Line } from '@offline-transit/timetable/queries';
import { sumBy, uniq, uniqBy } from 'es-toolkit';
import { drawChip, drawText, fitted, type Pen } from './paint';
import type { Style } from './styles';

/** In ems. */
export const ROW = 1.15;
const [CHIP_ROW, CHIP_GAP, LONGEST_CHIP] = [1.55, 0.2, 14];
const [LONGEST_NAME, WIDEST_ROW, NARROWEST_ROW] = [36, 19, 7];
/** What a caption gives up to fit, against the costs in `name-places.ts`. */
const COSTS = { extraRow: 1, noChips: 12, noName: 20 };

/** A station's name in rows, over the chips of the lines that end there. */
export interface Caption extends Size {
  rows: string[];
  chips: Chip[];
  cost: number;
}

interface Chip {
  line: Line;
  label: string;
  width: number;
}

/** The ways to set a name: whole, and without what its style can spare. */
export function captionsOf(
  name: string,
  ends: Line[],
  { size, spares }: Style,
): Caption[] {
  const whole = fitted(name, size, LONGEST_NAME * size);
  const half = Math.max(NARROWEST_ROW * size, 0.6 * textWidth(whole, size));
  const settings = uniq(
    [WIDEST_ROW * size, half].map((most) => wrapped(whole, size, most)),
  );
  const caption = (rows: string[], chips: Chip[], cost: number): Caption => ({
    rows,
    chips,
    width: Math.max(
      widthOf(chips, size),
      ...rows.map((row) => textWidth(row, size)),
    ),
    height: (rows.length * ROW + (chips[0] ? CHIP_ROW : 0)) * size,
    cost,
  });
  const named = (chips: Chip[], cost: number): Caption[] =>
    settings.map((setting, extraRows) =>
      caption(setting.split('\n'), chips, cost + extraRows * COSTS.extraRow),
    );

  const chips = chipsOf(ends, size);
  if (chips.length === 0) return named([], 0);
  return named(chips, 0).concat(
    spares === 'chips'
      ? named([], COSTS.noChips)
      : caption([], chips, COSTS.noName),
  );
}

/** None at a hub where so many lines end that they would bury its neighbours. */
function chipsOf(ends: Line[], size: number): Chip[] {
  const chips = uniqBy(ends, ({ label, color }) => label + color).map(
    (line) => {
      const label = fitted(line.label, size, LONGEST_CHIP * size);
      const width = Math.max(
        1.3 * size,
        textWidth(label, 0.9 * size) + size / 2,
      );
      return { line, label, width };
    },
  );
  return widthOf(chips, size) <= WIDEST_ROW * size ? chips : [];
}

const widthOf = (chips: Chip[], size: number): number =>
  sumBy(chips, ({ width }) => width + CHIP_GAP * size) - CHIP_GAP * size;

interface Setting {
  box: Box;
  /** From 0, flush with the box's left side, to 1, with its right. */
  align: 0 | 0.5 | 1;
  size: number;
  halo: boolean;
}

const ALIGNS = { 0: 'left', 0.5: 'center', 1: 'right' } as const;

export function drawCaption(
  pen: Pen,
  { rows, chips }: Caption,
  { box, align, size, halo }: Setting,
): void {
  rows.forEach((row, index) =>
    drawText(pen, row, {
      x: box.x + align * box.width,
      y: box.y + (index + 0.5) * ROW * size,
      size,
      align: ALIGNS[align],
      halo,
    }),
  );
  let x = box.x + align * (box.width - widthOf(chips, size));
  const height = (CHIP_ROW - CHIP_GAP) * size;
  const y = box.y + box.height - height;
  for (const { line, label, width } of chips) {
    drawChip(pen, line, label, { x, y, width, height });
    x += width + CHIP_GAP * size;
  }
}
