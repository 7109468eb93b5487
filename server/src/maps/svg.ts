import {
  lineColors,
  textWidth,
  type Box,
} from '@offline-transit/timetable/drawing';
import type { Line } from '@offline-transit/timetable/queries';

export const INK = '#1C1C1E';
export const SECONDARY_INK = '#66666B';
export const PAPER = '#FFFFFF';

const BEYOND_INTER =
  /[^\p{sc=Latin}\p{sc=Greek}\p{sc=Cyrillic}\p{sc=Common}\p{sc=Inherited}]|[\u3000-\u33ff\uff00-\uffef]/u;
const SYSTEM_SANS =
  "'Noto Sans CJK JP', 'Hiragino Sans', 'Yu Gothic', 'Noto Sans', Inter";
/** Characters that XML cannot carry. */
const UNPRINTABLE = /[\p{Cc}\p{Cs}\ufffe\uffff]/gu;

type Attributes = Record<string, string | number>;

export function needsSystemFonts(text: string): boolean {
  return BEYOND_INTER.test(text);
}

function escaped(text: string): string {
  return text
    .replace(UNPRINTABLE, ' ')
    .replace(/[&<>"]/g, (letter) => `&#${letter.charCodeAt(0)};`);
}

/** Attribute values are escaped; `children` is markup. */
export function element(
  name: string,
  attributes: Attributes,
  children: readonly string[] = [],
): string {
  const pairs = Object.entries(attributes).map(
    ([key, value]) =>
      ` ${key}="${typeof value === 'number' ? +value.toFixed(1) : escaped(value)}"`,
  );
  return `<${name}${pairs.join('')}>${children.join('')}</${name}>`;
}

/** Text whose letters are centred on the height `y`. */
export function text(
  content: string,
  { y, size, ...attributes }: Attributes & { y: number; size: number },
): string {
  return element(
    'text',
    {
      y: y + size * 0.36,
      'font-size': size,
      'font-family': needsSystemFonts(content) ? SYSTEM_SANS : 'Inter',
      ...attributes,
    },
    [escaped(content)],
  );
}

/** The text, cut with an ellipsis where it would be wider than `width`. */
export function fitted(content: string, size: number, width: number): string {
  if (textWidth(content, size) <= width) return content;
  let kept = '';
  for (const letter of content) {
    if (textWidth(`${kept}${letter}…`, size) > width) break;
    kept += letter;
  }
  return `${kept.trimEnd()}…`;
}

/** A line's label on its colour. */
export function chip(line: Line, label: string, box: Box): string {
  const { x, y, width, height } = box;
  const colors = lineColors(line);
  return (
    element('rect', {
      x,
      y,
      width,
      height,
      rx: height / 3,
      fill: colors.fill,
    }) +
    text(label, {
      x: x + width / 2,
      y: y + height / 2,
      size: height * 0.66,
      fill: colors.text,
      'font-weight': 600,
      'text-anchor': 'middle',
    })
  );
}
