const SENTENCES = {
  unreadTable: 'Optional files whose header names no known column were ignored',
  repeatedRow: 'Repeated rows were read once',
  unknownAgency: 'Routes name an unknown agency',
  badColor: 'Bad colours were ignored',
  namelessRoute: 'Routes without a name go by their id',
  namelessStop: 'Stops without a name go by their parent, code or id',
  unplacedStop: "Stops without a readable position take their parent's",
  badParent: 'Bad parent stations were ignored',
  badOption: 'Bad values in optional columns were ignored',
  backwardCalendar: 'Calendar rows that end before they start were ignored',
  strayRemoval: 'Dates removed from a service that has none changed nothing',
  unknownRoute: 'Trips of an unknown route were dropped',
  unknownService: 'Trips of an unknown service were dropped',
  severalServices: 'Trips listed under several services run on each',
  unknownTrip: 'Rows of an unknown trip were ignored',
  unknownStop: 'Calls at an unknown stop were dropped',
  onDemand: 'On-demand calls without a fixed stop or time were dropped',
  shortTrip: 'Trips with fewer than two calls were left out',
  sharedSequence: 'Calls that share a stop_sequence were ordered by time',
  blankTime: 'Blank times were interpolated and marked approximate',
  pastMidnight: 'Times that restart at midnight were moved to the next day',
  slippedTime: 'Times slightly before the previous one were kept as given',
  strayTime: 'Times out of order were interpolated and marked approximate',
  emptyFrequency: 'Frequencies that end as they start were ignored',
  nextStopHeadsign: 'Stop headsigns only name the next stop, and were ignored',
  wrongDirection: 'Trips that run against their direction_id were turned round',
  missingShape: 'Missing or unreadable shapes are drawn stop to stop',
  strayShape: "Shapes far from their trips' stops are drawn stop to stop",
} as const;

export type NoteKind = keyof typeof SENTENCES;

/** Counts one feed's lesser faults and repairs, for the build report. */
export class Notes {
  private readonly tallies = new Map<
    string,
    { count: number; example: string }
  >();

  constructor(private readonly feed: string) {}

  /** The least example is kept, so that row order changes nothing. */
  add(kind: NoteKind, example: string, count = 1): void {
    const tally = this.tallies.get(kind) ?? { count: 0, example };
    tally.count += count;
    if (example < tally.example) tally.example = example;
    this.tallies.set(kind, tally);
  }

  sentences(): string[] {
    return Object.entries(SENTENCES).flatMap(([kind, sentence]) => {
      const tally = this.tallies.get(kind);
      return tally
        ? `${this.feed}: ${sentence} (${tally.count}, such as ${tally.example}).`
        : [];
    });
  }
}
