import { foldWords } from '../format/fold';
import { splitHeadsign } from '../format/headsigns';
import type { Call } from './pattern';

/** Where a vehicle says that it goes. */
export interface Destination {
  /** Whole. */
  headsign: string;
  /** Whole, and before translation. */
  signedHeadsign: string;
  /** Without the line's name or the town that it starts with. */
  place: string;
  /** Null also where the place names it. */
  town: string | null;
}

const spaced = (text: string): string => ` ${foldWords(text).join(' ')} `;

export function destinationOf({
  pattern,
  headsign: signedHeadsign,
}: Call): Destination {
  const { line, shownHeadsigns } = pattern;
  const headsign = shownHeadsigns?.get(signedHeadsign) ?? signedHeadsign;
  const whole = { headsign, signedHeadsign, place: headsign, town: null };
  if (!line.leads) return whole;
  const [signedLead] = splitHeadsign(signedHeadsign) ?? [];
  const known = line.leads.find(([text]) => text === signedLead);
  const parts = splitHeadsign(headsign);
  if (!known || !parts) return whole;
  const [lead, place] = parts;
  const town = known[1] && (lead === signedLead ? known[1] : lead);
  const repeats = town !== null && spaced(place).includes(spaced(town));
  return { ...whole, place, town: repeats ? null : town };
}
