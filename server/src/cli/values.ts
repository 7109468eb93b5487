import {
  isIsoDate,
  parseClock,
  type IsoDate,
} from '@offline-transit/timetable/time';
import { InvalidArgumentError } from 'commander';
import { parseDegrees } from '../decimal';

function refuse(expected: string): never {
  throw new InvalidArgumentError(`Expected ${expected}.`);
}

export function text(value: string): string {
  return value.trim() ? value : refuse('some text');
}

export function repeated(value: string, earlier: string[] = []): string[] {
  return [...earlier, text(value)];
}

export function date(value: string): IsoDate {
  return isIsoDate(value) ? value : refuse('a date as YYYY-MM-DD');
}

/** Minutes after midnight. */
export function time(value: string): number {
  return parseClock(value) ?? refuse('a time from 00:00 to 23:59');
}

export function degrees(limit: number): (value: string) => number {
  return (value) =>
    parseDegrees(value, limit) ?? refuse(`degrees from -${limit} to ${limit}`);
}

/** A whole number from 0 to `most`. */
export function upTo(most: number, what: string): (value: string) => number {
  return (value) =>
    /^\d+$/.test(value) && Number(value) <= most
      ? Number(value)
      : refuse(`${what} from 0 to ${most}`);
}

export const port = upTo(65_535, 'a port');
