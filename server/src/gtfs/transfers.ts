import type { ParentStation, Stops } from './stops';
import { readTable, type Reading } from './table';

/** Higher types forbid a change, or keep the rider on board. */
const LAST_WALKING_TYPE = 2;

/** For each parent station, the others that a transfer joins it to. */
export type Transfers = Map<ParentStation, Set<ParentStation>>;

export async function readTransfers(
  reading: Reading,
  stops: Stops,
): Promise<Transfers> {
  const transfers: Transfers = new Map();
  const join = (from: ParentStation, to: ParentStation): void => {
    transfers.set(
      from,
      (transfers.get(from) ?? new Set<ParentStation>()).add(to),
    );
  };
  await readTable(
    reading,
    {
      file: 'transfers.txt',
      required: [],
      optional: ['from_stop_id', 'to_stop_id', 'transfer_type'],
    },
    (row) => {
      const from = stops.parentOf(row.from_stop_id.text());
      const to = stops.parentOf(row.to_stop_id.text());
      if (!from || !to || from === to) return;
      if (row.transfer_type.optionalNumber() > LAST_WALKING_TYPE) return;
      join(from, to);
      join(to, from);
    },
  );
  return transfers;
}
