import { LANGUAGE_TAG } from '@offline-transit/timetable/format';
import {
  HOUR,
  MINUTE,
  dayOf,
  isIsoDate,
  type Day,
} from '@offline-transit/timetable/time';
import { parseDecimal } from '../decimal';

const TIME = /^\d{1,3}:[0-5]\d(:[0-5]\d)?$/;
const DATE = /^(\d{4})-?(\d\d)-?(\d\d)(?:[.,]0)?$/;

/** `1,000` may be one or a thousand. */
const GROUPED_DIGITS = /,\d{3}$/;

/** NaN where it is blank or no number. It may have a decimal comma. */
export function parseNumber(text: string): number {
  const value = parseDecimal(text);
  return text && Number.isNaN(value)
    ? parseDecimal(text.replace(',', '.'))
    : value;
}

/** NaN unless it is a whole number, which may be written as `3.0`. */
export function parseInteger(text: string): number {
  // Millions of cells hold only digits, and need no pattern.
  let value = text ? 0 : NaN;
  for (let at = 0; at < text.length; at++) {
    const next = digit(text, at);
    value = next >= 0 && next <= 9 ? value * 10 + next : NaN;
  }
  if (Number.isNaN(value) && !GROUPED_DIGITS.test(text))
    value = parseNumber(text);
  return Number.isInteger(value) ? value : NaN;
}

/** Seconds into the service day; undefined where it is no time. */
export function parseTime(text: string): number | undefined {
  if (!TIME.test(text)) return undefined;
  let at = 0;
  let hours = 0;
  while (text[at] !== ':') hours = hours * 10 + digit(text, at++);
  const seconds = text.length > at + 3 ? pairAt(text, at + 4) : 0;
  return hours * HOUR + pairAt(text, at + 1) * MINUTE + seconds;
}

export function parseDay(text: string): Day | undefined {
  const date = DATE.exec(text)?.slice(1).join('-');
  return date && isIsoDate(date) ? dayOf(date) : undefined;
}

/** In lower case, since tags match in any. Undefined where it is none. */
export function parseLanguage(text: string): string | undefined {
  const tag = text.replaceAll('_', '-').toLowerCase();
  return LANGUAGE_TAG.test(tag) ? tag : undefined;
}

function digit(text: string, at: number): number {
  return text.charCodeAt(at) - 48;
}

function pairAt(text: string, at: number): number {
  return digit(text, at) * 10 + digit(text, at + 1);
}
