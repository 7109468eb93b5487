import {
  linesOf,
  stationsMatching,
  type Mode,
} from '@offline-transit/timetable/queries';
import { log, printJson, printTable } from './output';
import { openData, type QueryOptions } from './query';

interface SearchOptions extends QueryOptions {
  text: string;
  mode: Mode;
}

export async function search(options: SearchOptions): Promise<void> {
  const { text, mode } = options;
  const timetable = await openData(options.data);
  const stations = await stationsMatching(timetable, { mode, text });
  if (stations.length === 0) log(`No ${mode} station matches "${text}".`);

  const found = stations.map((station) => ({
    id: station.id,
    name: station.name,
    code: station.code,
    lines: linesOf(station, mode).map(({ label }) => label),
  }));
  if (options.json) return printJson(found);
  printTable(
    found.map(({ id, name, code, lines }) => ({
      Station: name,
      Code: code ?? '',
      Lines: lines.join(', '),
      Id: id,
    })),
  );
}
