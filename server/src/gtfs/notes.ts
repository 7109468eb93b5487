import { sortBy } from 'es-toolkit';
import { BadValue, partsOf, type Place } from './feed-error';

const SENTENCES = {
  cutRow: 'Trips in which a file is cut off were dropped',
  badRow: 'Trips with a malformed row were dropped',
  clashingTrip: 'Trips that clash under one id were dropped',
  badTime: 'Trips with a bad time were dropped',
  untimedTrip: 'Trips without a time at each end were dropped',
  disorderedTrip: 'Trips with times out of order beyond repair were dropped',
  badSequence: 'Trips with a bad stop_sequence were dropped',
  badPickup: 'Trips with an unknown pickup or drop-off code were dropped',
  badFrequency: 'Trips with a bad frequency were dropped',
  misnamedTable: 'Files that are named nearly as a table were not read',
  emptyTable: 'Files without rows, as after a failed export, changed nothing',
  title: 'Titles above a header were ignored',
  unreadTable: 'Optional files whose header names no known column were ignored',
  repeatedRow: 'Repeated rows were read once',
  unknownAgency: 'Routes name an unknown agency',
  badColor: 'Bad colours were ignored',
  namelessRoute: 'Routes without a name go by their id',
  namelessStop: 'Stops without a name go by their parent, code or id',
  borrowedPosition: "Stops without a usable position take their parent's",
  unplacedStop:
    'Stops without a usable position keep their times, and are on no map',
  badParent: 'Bad parent stations were ignored',
  badOption: 'Bad values in optional columns were ignored',
  unreadTranslations: 'Translations that cannot be read were all ignored',
  badTranslation: 'Bad translations were ignored',
  unusedTranslation:
    'Translations of a name or id that the feed lacks were ignored',
  backwardCalendar: 'Calendar rows that end before they start were ignored',
  strayRemoval: 'Dates removed from a service that has none changed nothing',
  unusedService:
    'Services with dates and no trips, as under a mistyped id, were ignored',
  unknownRoute: 'Trips of an unknown route were dropped',
  unknownService: 'Trips of an unknown service were dropped',
  severalServices: 'Trips listed under several services run on each',
  unknownTrip:
    'Rows of trips that trips.txt lacks, as when it is cut short, were ignored',
  unknownStop: 'Calls at an unknown stop were dropped',
  onDemand: 'On-demand calls without a fixed stop or time were dropped',
  shortTrip: 'Trips with fewer than two calls were left out',
  passingPoint: 'Points where no trip picks up or sets down were left out',
  repeatedCall: 'Calls in a row at one stop were joined',
  sharedSequence: 'Calls that share a stop_sequence were ordered by time',
  blankTime: 'Blank times were interpolated and marked approximate',
  pastMidnight: 'Times that restart at midnight were moved to the next day',
  slippedTime: 'Times slightly before the previous one were kept as given',
  strayTime: 'Times out of order were interpolated and marked approximate',
  emptyFrequency: 'Frequencies that end as they start were ignored',
  badTransfer: 'Bad transfers were ignored',
  untimedTransfer:
    'Transfers that need a minimum and give none take the usual time',
  longBlock: 'Blocks with too many trips for one vehicle were ignored',
  nextStopHeadsign: 'Stop headsigns only name the next stop, and were ignored',
  wrongDirection: 'Trips that run against their direction_id were turned round',
  missingShape: 'Missing or unreadable shapes are drawn stop to stop',
  strayShape: "Shapes far from their trips' stops are drawn stop to stop",
} as const;

export type NoteKind = keyof typeof SENTENCES;

/** What is wrong, and where. */
export interface Fault {
  kind: NoteKind;
  place: Place;
  cause: string;
}

/** @throws The error itself, unless it is a BadValue. */
export function faultFrom(error: unknown, kind: NoteKind): Fault {
  if (!(error instanceof BadValue)) throw error;
  return { kind, place: error.place, cause: error.reason };
}

interface Tally {
  count: number;
  place: Place;
  example: string;
}

/** Counts one feed's lesser faults and repairs, for the build report. */
export class Notes {
  /** By kind, and then by file. */
  private readonly tallies = new Map<string, Map<string | undefined, Tally>>();

  constructor(private readonly feed: string) {}

  /** The example that is kept is the first in its file, else the least. */
  at(kind: NoteKind, place: Place, example: string, count = 1): void {
    if (!this.tallies.has(kind)) this.tallies.set(kind, new Map());
    const byFile = this.tallies.get(kind)!;
    const tally = byFile.get(place.file) ?? { count: 0, place, example };
    byFile.set(place.file, tally);
    tally.count += count;
    const later = (place.line ?? 0) - (tally.place.line ?? 0);
    if (later < 0 || (later === 0 && example < tally.example)) {
      Object.assign(tally, { place, example });
    }
  }

  sentences(): string[] {
    return Object.entries(SENTENCES).flatMap(([kind, sentence]) => {
      const tallies = [...(this.tallies.get(kind)?.values() ?? [])];
      return sortBy(tallies, [({ place }) => place.file ?? '']).map(
        ({ count, place, example }) => {
          const where = partsOf(place).join(', ');
          const shown = where ? `${where}: ${example}` : example;
          return `${this.feed}: ${sentence} (${count}, such as ${shown}).`;
        },
      );
    });
  }

  /** A reason to stop the build, above the sentences that may explain it. */
  explain(reason: string): string {
    return [reason, ...this.sentences()].join('\n');
  }
}
