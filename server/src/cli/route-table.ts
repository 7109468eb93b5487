import type {
  Journey,
  JourneyLeg,
  Stop,
  Timetable,
} from '@offline-transit/timetable/queries';
import { MINUTE, type Instant } from '@offline-transit/timetable/time';
import { wallText } from './query';

/** A ride or a walk. */
interface Step {
  line: string;
  from: Stop;
  to: Stop;
  departure: Instant;
  arrival: Instant;
  note: string;
}

function noteOn(leg: JourneyLeg, previous: JourneyLeg | undefined): string {
  if (!previous) return '';
  if (leg.stayAboard) return 'stay on board';
  const given = Math.floor((leg.departure - previous.arrival) / MINUTE);
  return `${given} min to change`;
}

function stepsOf({ legs, walks, departure }: Journey): Step[] {
  const steps: Step[] = legs.map((leg, i) => ({
    line: leg.trip.line.label,
    from: leg.from.stop,
    to: leg.to.stop,
    departure: leg.departure,
    arrival: leg.arrival,
    note: noteOn(leg, legs[i - 1]),
  }));
  for (const { before, from, to, distanceM, walkMin } of walks.toReversed()) {
    const start = legs[before - 1]?.arrival ?? departure;
    steps.splice(before, 0, {
      line: '',
      from,
      to,
      departure: start,
      arrival: start + walkMin * MINUTE,
      note: `walk ${distanceM} m`,
    });
  }
  return steps;
}

/** A row for each ride and each walk, in turn. */
export function journeyRows(
  timetable: Timetable,
  journey: Journey,
): Record<string, string>[] {
  return stepsOf(journey).map((step) => ({
    Line: step.line,
    Leaves: wallText(timetable, step.departure),
    From: step.from.station.name,
    Arrives: wallText(timetable, step.arrival),
    To: step.to.station.name,
    Notes: step.note,
  }));
}
