import type { StopAliasRow } from '../format/rows';
import type { Station } from '../network/station';
import { selectStations } from './stations';
import type { Timetable } from './timetable';

const NAMED = 'feed = ? AND (sourceId = ? OR parentId = ?)';

/** Where a feed's own id leads. */
export interface NamedStop {
  station: Station;
  /** Set where it is an earlier edition's id for one stop. */
  stopRow?: number;
}

/** By a stop's id or a parent station's, in any edition. */
export async function stopNamed(
  timetable: Timetable,
  feed: number,
  sourceId: string,
): Promise<NamedStop | undefined> {
  const named = [feed, sourceId, sourceId];
  const stationOf = (stop: string, params = named): Promise<Station[]> =>
    selectStations(
      timetable,
      `WHERE id = (SELECT station FROM stop WHERE ${stop})`,
      params,
    );
  const [station] = await stationOf(NAMED);
  if (station) return { station };

  const query = `SELECT * FROM stop_alias WHERE ${NAMED} LIMIT 1`;
  const [alias] = await timetable.sql.all<StopAliasRow>(query, named);
  return (
    alias && {
      station: (await stationOf('id = ?', [alias.stop]))[0]!,
      stopRow: alias.sourceId === sourceId ? alias.stop : undefined,
    }
  );
}
