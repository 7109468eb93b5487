import { LANGUAGE_TAG } from '@offline-transit/timetable/format';
import {
  HOUR,
  MINUTE,
  dayOf,
  isIsoDate,
  type Day,
} from '@offline-transit/timetable/time';
import { parseDecimal } from '../decimal';

const [ZERO, COLON] = [0x30, 0x3a];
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
  const value = GROUPED_DIGITS.test(text) ? NaN : parseNumber(text);
  return Number.isInteger(value) ? value : NaN;
}

/** Undefined unless that part of the text is one or more digits. */
export function digitsIn(
  text: string,
  start: number,
  end: number,
): number | undefined {
  let value = 0;
  for (let at = start; at < end; at++) {
    const digit = text.charCodeAt(at) - ZERO;
    if (digit < 0 || digit > 9) return undefined;
    value = value * 10 + digit;
  }
  return end > start ? value : undefined;
}

/** Seconds into the service day; undefined unless it is H:MM or H:MM:SS. */
export function timeIn(
  text: string,
  start = 0,
  end = text.length,
): number | undefined {
  // With up to three digits of hours, its length tells which.
  const hasSeconds = end - start > 6;
  const hoursEnd = end - (hasSeconds ? 6 : 3);
  if (hoursEnd - start > 3) return undefined;
  const hours = digitsIn(text, start, hoursEnd);
  const minutes = sixtiethsAt(text, hoursEnd);
  const seconds = hasSeconds ? sixtiethsAt(text, end - 3) : 0;
  if (hours === undefined || minutes < 0 || seconds < 0) return undefined;
  return hours * HOUR + minutes * MINUTE + seconds;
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

/** Negative unless `:00` to `:59` stands there. */
function sixtiethsAt(text: string, at: number): number {
  const value = digitsIn(text, at + 1, at + 3) ?? -1;
  return text.charCodeAt(at) === COLON && value < 60 ? value : -1;
}
