import type {
  CallRow,
  EntranceRow,
  PatternRow,
  ShapeRow,
  StationRow,
  StopRow,
} from '../format/rows';
import type { ContinuationRow, TransferRow } from '../format/transfers';
import type { Timetable } from './timetable';

/** Where a row has an id, that is its position. */
export interface WholeTables {
  station: StationRow[];
  stop: StopRow[];
  entrance: EntranceRow[];
  pattern: PatternRow[];
  call: CallRow[];
  transfer: TransferRow[];
  continuation: ContinuationRow[];
  shape: ShapeRow[];
}

/** For a build that has nothing but the published file to go on from. */
export async function wholeTables({ sql }: Timetable): Promise<WholeTables> {
  const inOrder = <Row>(table: keyof WholeTables): Promise<Row[]> =>
    sql.all(`SELECT * FROM ${table} ORDER BY id`);
  return {
    station: await inOrder('station'),
    stop: await inOrder('stop'),
    entrance: await sql.all('SELECT * FROM entrance'),
    pattern: await inOrder('pattern'),
    call: await inOrder('call'),
    transfer: await sql.all('SELECT * FROM transfer'),
    continuation: await sql.all('SELECT * FROM continuation'),
    shape: await inOrder('shape'),
  };
}
