/** The tables that are read, and the most lines that each may have. */
export const LINE_LIMITS = {
  'agency.txt': 10_000,
  'calendar.txt': 500_000,
  'calendar_dates.txt': 10_000_000,
  'feed_info.txt': 10_000,
  'frequencies.txt': 1_000_000,
  'routes.txt': 100_000,
  'shapes.txt': 30_000_000,
  'stop_times.txt': 40_000_000,
  'stops.txt': 500_000,
  'transfers.txt': 5_000_000,
  'translations.txt': 2_000_000,
  'trips.txt': 2_000_000,
} as const;

export type TableName = keyof typeof LINE_LIMITS;

export const TABLE_NAMES = Object.keys(LINE_LIMITS) as TableName[];

/** What one feed may hold. Each is far above the largest metros. */
export const LIMITS = {
  zipEntries: 10_000,
  innerZipBytes: 1_000_000_000,
  unpackedBytes: 4_000_000_000,
  rowLength: 100_000,
  nameLength: 1_000,
  callsOfTrip: 5_000,
  /** Once frequencies are expanded. */
  trips: 2_000_000,
  /** The calls of all trips that differ in more than their times. */
  distinctCalls: 3_000_000,
  /** Those that can change an answer, and so are stored. */
  transfers: 500_000,
  /** The longest `min_transfer_time`. */
  transferSeconds: 86_400,
  /** Under one `block_id`, once frequencies are expanded. */
  tripsOfBlock: 10_000,
  /** Of the whole build, however many feeds it has. */
  memoryBytes: 4_000_000_000,
} as const;

/** The cause to give for anything past its limit. */
export function overLimit(limit: number, what: string): string {
  return `over the limit of ${limit.toLocaleString('en-US')} ${what}`;
}
