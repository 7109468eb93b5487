// Runs in both engines, over SQLite in Node and over its recording in Hermes.
import {
  openTimetable,
  type Sql,
  type SqlValue,
} from '@offline-transit/timetable/queries';
import { openStreets } from '@offline-transit/timetable/streets';
import { askAll, type Situation } from './questions';

export interface Survey {
  languages: string[];
  situations: Situation[];
}

/** The rows of each statement, as JSON, by `keyOf` it. */
export type Recording = Record<string, string>;

/** What the answers point to, and would repeat a whole timetable. */
const SOURCES = ['timetable', 'pattern', 'patterns', 'times', 'trips'];

function plain(key: string, value: unknown) {
  if (typeof value === 'number' && !Number.isFinite(value)) return `${value}`;
  if (SOURCES.includes(key) && typeof value === 'object') return undefined;
  if (key === 'lines') return (value as { id: string }[]).map(({ id }) => id);
  if (value instanceof Map || value instanceof Set)
    return Array.from(value as Set<unknown>);
  return value;
}

/** Bounds are rounded, since the engines differ in their last digits. */
export const keyOf = (query: string, params: readonly SqlValue[] = []) =>
  JSON.stringify([query, params], (_, value) =>
    typeof value === 'number' ? +value.toFixed(6) : value,
  );

/** Gives `say` a line for each answer: its situation, its kind, and its JSON. */
export async function answer(
  { languages, situations }: Survey,
  schedule: Sql,
  streetFile: Sql | undefined,
  say: (line: string) => void,
) {
  const timetable = await openTimetable(schedule, languages);
  const streets = streetFile ? await openStreets(streetFile) : null;
  for (const [index, situation] of situations.entries()) {
    const ask = async (kind: string, question: () => unknown) =>
      say(`${index}\t${kind}\t${JSON.stringify(await question(), plain)}`);
    await askAll(ask, timetable, streets, situation);
  }
}
