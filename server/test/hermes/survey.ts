import {
  MODES,
  stationsWithin,
  type Sql,
  type Timetable,
} from '@offline-transit/timetable/queries';
import { DAY } from '@offline-transit/timetable/time';
import Database from 'better-sqlite3';
import { openScheduleFile, sqlOver } from '../../src/release/open-schedule';
import { readSchedule, readStreetFile } from '../../src/release/release';
import { seededRandom, type Random } from '../support/random';
import { answer, keyOf, type Recording } from './answers';
import type { Situation } from './questions';

export interface Plan {
  /** Riders are out from 18:00 on this day until 18:00 on the next. */
  evening: string;
  count: number;
  languages?: string[];
}

/** A name as it is, begun, in plain capitals, and with a slip. */
function typings(name: string, random: Random) {
  const slip = random.below(name.length);
  return [
    name,
    name.slice(0, 2),
    name
      .normalize('NFD')
      .replace(/[\u0300-\u036f]/g, '')
      .toUpperCase(),
    name.slice(0, slip) + name.slice(slip + 1),
  ];
}

async function situationsIn(timetable: Timetable, { evening, count }: Plan) {
  const random = seededRandom(count);
  const start = timetable.zone.instantOf({ date: evening, minutes: 18 * 60 });
  const stations = (
    await Promise.all(MODES.map((mode) => stationsWithin(timetable, mode)))
  ).flat();
  const near = (degrees: number) => degrees + (random.fraction() - 0.5) / 200;
  return Array.from({ length: count }, (_, index): Situation => {
    const from = random.pick(stations)!;
    return {
      from: from.id,
      to: random.pick(stations)!.id,
      at: start + Math.floor(((index + random.fraction()) * DAY) / count),
      typed: typings(from.name, random),
      position: { lat: near(from.lat), lon: near(from.lon) },
    };
  });
}

function recorded(bytes: Buffer) {
  const sql = sqlOver(new Database(bytes, { readonly: true }));
  const recording: Recording = {};
  const all: Sql['all'] = async (query, params) => {
    const rows = JSON.stringify(await sql.all(query, params));
    recording[keyOf(query, params)] = rows;
    return JSON.parse(rows);
  };
  return { sql: { ...sql, all }, recording };
}

/** Node's answers in a published folder, and what Hermes needs to give its own. */
export async function surveyInNode(folder: string, plan: Plan) {
  const { languages = [] } = plan;
  const { bytes } = readSchedule(folder);
  const { timetable, close } = await openScheduleFile(bytes, languages);
  const survey = { languages, situations: await situationsIn(timetable, plan) };
  close();

  const streetFile = readStreetFile(folder);
  const schedule = recorded(bytes);
  const streets = streetFile ? recorded(streetFile.bytes) : undefined;
  const answers: string[] = [];
  await answer(survey, schedule.sql, streets?.sql, (line) =>
    answers.push(line),
  );
  return {
    answers,
    input: {
      survey,
      schedule: schedule.recording,
      streets: streets?.recording,
    },
  };
}
