// The program that Hermes runs, after a line that sets `input`.
import type { Sql } from '@offline-transit/timetable/queries';
import { answer, keyOf, type Recording, type Survey } from './answers';

export interface Input {
  survey: Survey;
  schedule: Recording;
  streets?: Recording;
}

declare const input: string;
declare function print(line: string): void;

const replayed = (recording: Recording): Sql => ({
  async all(query, params) {
    const key = keyOf(query, params);
    const rows = recording[key];
    if (rows === undefined) throw new Error(`Node never asked ${key}`);
    return JSON.parse(rows);
  },
  exec: async () => {},
});

const { survey, schedule, streets } = JSON.parse(input) as Input;

answer(survey, replayed(schedule), streets && replayed(streets), print).catch(
  (error) => print(error.stack),
);
