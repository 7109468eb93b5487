import { foldWords } from '../format/fold';
import { splitHeadsign } from '../format/header';
import type { Call } from './pattern';

/** Where a vehicle says that it goes. */
export interface Destination {
  /** Whole. */
  headsign: string;
  /** Without the line's name or the town that it starts with. */
  place: string;
  /** Null also where the place names it. */
  town: string | null;
}

const spaced = (text: string): string => ` ${foldWords(text).join(' ')} `;

export function destinationOf({ pattern, headsign }: Call): Destination {
  const { leads } = pattern.line;
  const parts = leads && splitHeadsign(headsign);
  const lead = parts && leads.find(([text]) => text === parts[0]);
  if (!lead) return { headsign, place: headsign, town: null };
  const [place, town] = [parts[1], lead[1]];
  const repeats = town !== null && spaced(place).includes(spaced(town));
  return { headsign, place, town: repeats ? null : town };
}
