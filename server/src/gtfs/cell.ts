import type { WheelchairCode } from '@offline-transit/timetable/format';
import type { Day } from '@offline-transit/timetable/time';
import type { Cells } from './cells';
import { BadValue, FeedError, type FeedPlace } from './feed-error';
import { LIMITS, overLimit } from './limits';
import type { Fault, NoteKind, Notes } from './notes';
import {
  digitsIn,
  parseDay,
  parseInteger,
  parseNumber,
  timeIn,
} from './values';

const BAD_SPACING = /[\0- \x7f-\xa0]{2,}|[\0-\x1f\x7f-\xa0]/g;
const LARGEST_INTEGER = 2 ** 31 - 1;
const SHOWN_CHARACTERS = 40;

/** The row that a table is at. */
export interface Cursor {
  cells: Cells;
  line: number;
  /** No line break ends the row. */
  open: boolean;
}

/**
 * One column of the current row. A reading that is not marked optional throws
 * a BadValue that names the place.
 */
export class Cell {
  constructor(
    private readonly cursor: Cursor,
    /** Negative where the table lacks the column. */
    private readonly index: number,
    private readonly column: FeedPlace,
    private readonly notes: Notes,
  ) {}

  text(): string {
    return this.cursor.cells.trimmed(this.index);
  }

  isBlank(): boolean {
    return this.cursor.cells.isBlank(this.index);
  }

  id(): string {
    return this.text() || this.refuse('an id');
  }

  /** Text for riders, on one line and with single spaces. */
  name(): string {
    const text = this.text();
    if (text.length > LIMITS.nameLength) {
      throw this.error(overLimit(LIMITS.nameLength, 'characters in a name'));
    }
    return text && text.replace(BAD_SPACING, ' ').trim().normalize();
  }

  /** A name that the feed can do without, so one too long is only noted. */
  optionalName(): string {
    if (this.text().length <= LIMITS.nameLength) return this.name();
    this.note('badOption');
    return '';
  }

  /** Unknown, as 0, where it is blank or bad. */
  wheelchair(): WheelchairCode {
    return (this.optionalCode(2) ?? 0) as WheelchairCode;
  }

  /** NaN where it is blank or no number. */
  optionalNumber(): number {
    return parseNumber(this.text());
  }

  /** NaN unless it is a whole number from 0 to `most`. */
  optionalInteger(most = LARGEST_INTEGER): number {
    const value =
      this.cursor.cells.read(this.index, digitsIn) ?? parseInteger(this.text());
    return value >= 0 && value <= most ? value : NaN;
  }

  integer(most = LARGEST_INTEGER): number {
    const value = this.optionalInteger(most);
    return Number.isNaN(value)
      ? this.refuse(`a whole number from 0 to ${most}`)
      : value;
  }

  /** An enumeration in which blank means 0. */
  code(most: number): number {
    return this.isBlank() ? 0 : this.integer(most);
  }

  /** An enumeration that no time depends on, so a bad value is only noted. */
  optionalCode(most: number): number | null {
    if (this.isBlank()) return null;
    const value = this.optionalInteger(most);
    if (!Number.isNaN(value)) return value;
    this.note('badOption');
    return null;
  }

  /** Seconds into the service day. */
  time(): number {
    return (
      this.cursor.cells.read(this.index, timeIn) ??
      timeIn(this.text()) ??
      this.refuse('a time such as 08:05:00 or 25:30:00')
    );
  }

  /** Undefined where it is no date. */
  optionalDay(): Day | undefined {
    return parseDay(this.text());
  }

  day(): Day {
    return this.optionalDay() ?? this.refuse('a date such as 20260131');
  }

  /** Null unless it is an http(s) address. */
  optionalUrl(): string | null {
    const text = this.text();
    return /^https?:\/\//i.test(text) && URL.canParse(text) ? text : null;
  }

  shown(): string {
    const text = this.text();
    const cut = text.length > SHOWN_CHARACTERS ? '…' : '';
    return JSON.stringify(text.slice(0, SHOWN_CHARACTERS) + cut);
  }

  /** True where the file ends in this cell, with no line break. */
  endsFile(): boolean {
    return this.cursor.open && this.index === this.cursor.cells.length - 1;
  }

  place(): FeedPlace {
    return { ...this.column, line: this.cursor.line };
  }

  note(kind: NoteKind, example = this.shown()): void {
    this.notes.at(kind, this.place(), example);
  }

  fault(kind: NoteKind, cause: string): Fault {
    return { kind, place: this.place(), cause };
  }

  error(reason: string): FeedError {
    return new FeedError(this.place(), reason);
  }

  mismatch(expected: string): string {
    const found = this.text() ? this.shown() : 'a blank';
    return `expected ${expected}, but found ${found}`;
  }

  refuse(expected: string): never {
    throw new BadValue(this.place(), this.mismatch(expected));
  }
}
