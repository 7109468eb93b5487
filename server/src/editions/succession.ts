/*
 * A feed's editions are a list in which each takes over from those before it.
 * Nothing here reads the clock, so the same list always shares out the same dates.
 */
import type { EditionRecord } from '@offline-transit/timetable/format';
import { inRuns, joinRuns, type Day } from '@offline-transit/timetable/time';
import { partition, range } from 'es-toolkit';
import type { Edition } from './edition';
import { regularService, tripsOn } from './regular-service';

/** An edition with the dates that it answers for. */
export interface Term extends EditionRecord {
  edition: Edition;
  /** Those of them on which it has trips, in order. */
  tripDays: Day[];
}

/** The list once `arrival` has come. Only what starts after it ends outlives it. */
export function withArrival(editions: Edition[], arrival: Edition): Edition[] {
  const [later, replaced] = partition(
    termsOf(editions).filter((term) => term.edition.digest !== arrival.digest),
    ({ startDay }) => startDay > regularService(arrival).ends,
  );
  return [...replaced, { edition: arrival }, ...later].map((t) => t.edition);
}

function spans({ coverage }: Edition, day: Day): boolean {
  return day >= coverage.firstDay && day <= coverage.lastDay;
}

/** Which of two answers for a date, where `older` did until `newer` came. */
function answering(
  older: Edition | undefined,
  newer: Edition,
  day: Day,
): Edition | undefined {
  const isDue = ({ info }: Edition): boolean => day >= (info.startDay ?? day);
  const runs = tripsOn(newer, day) > 0;
  const waits =
    older &&
    (day < regularService(newer).begins ||
      (!runs && day < (newer.coverage.firstWeeklyDay ?? day)) ||
      (isDue(older) && !isDue(newer)));
  if (waits && (tripsOn(older, day) > 0 || !runs)) return older;
  return spans(newer, day) ? newer : undefined;
}

/** The editions that are needed for some date's trips, in the list's order. */
export function termsOf(editions: Edition[]): Term[] {
  const answered = new Map(editions.map((each) => [each, [] as Day[]]));
  const firstDay = Math.min(...editions.map((e) => e.coverage.firstDay));
  const lastDay = Math.max(...editions.map((e) => e.coverage.lastDay));
  for (const day of range(firstDay, lastDay + 1)) {
    const edition = editions.reduce<Edition | undefined>(
      (older, newer) => answering(older, newer, day),
      undefined,
    );
    if (edition) answered.get(edition)!.push(day);
  }
  const terms = [...answered].flatMap(([edition, own]) => termOf(edition, own));
  // What is left has to give the same dates when it is read back alone.
  return terms.length < editions.length
    ? termsOf(terms.map(({ edition }) => edition))
    : terms;
}

function termOf(edition: Edition, own: Day[]): Term[] {
  const tripDays = own.filter((day) => tripsOn(edition, day) > 0);
  if (tripDays.length === 0) return [];
  const days = joinRuns(own.map((day) => [day, day]));
  // It starts with the run of dates in which it stops giving way to older ones.
  const { begins } = regularService(edition);
  const { coverage, info } = edition;
  const settled = Math.max(
    begins,
    coverage.firstWeeklyDay ?? begins,
    info.startDay ?? begins,
  );
  const firstFrom = (from: Day): Day =>
    tripDays.find((day) => day >= from) ?? tripDays.at(-1)!;
  const [first] = days.find((run) => inRuns([run], firstFrom(settled)))!;
  const startDay = firstFrom(Math.max(first, begins));
  return [{ edition, startDay, days, tripDays }];
}
