/** What headsigns put before their place: a town, or else the line's name. */
export type HeadsignLead = [text: string, town: string | null];

const LEAD = /^(.+?)(?: [-–—|>] |: | to )(.+)$/;

/** A headsign's first part and the rest, where it has several. */
export function splitHeadsign(
  headsign: string,
): [lead: string, rest: string] | undefined {
  const parts = LEAD.exec(headsign);
  return parts ? [parts[1]!, parts[2]!] : undefined;
}
