import { truncateSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { openStreets, streetTiles } from '@offline-transit/timetable/streets';
import Database from 'better-sqlite3';
import { range } from 'es-toolkit';
import { ExtractError } from '../../src/osm/extract-error';
import { MAX_EXTRACT_BYTES } from '../../src/osm/read-pbf';
import { writePbf } from '../../src/osm/write-pbf';
import { compileStreets } from '../../src/streets/compile-streets';
import { scratchFolder } from '../support/scratch';
import { elementsIn } from './plain-walk';
import { STREET, Town, at, saved } from './town';

const town = new Town()
  .way('0,0 300,0 300,300', { ...STREET, name: 'Église' })
  .node('300,0', { barrier: 'bollard' })
  .multipolygon({ natural: 'water' }, ['0,50 90,50 0,200 0,50']);
const PBF = writePbf(town.elements);

const compile = (path: string, stops = '0,0') =>
  compileStreets(path, stops.split(' ').map(at));

test("writePbf's elements come back from the parser's own stream", async () => {
  const read = (await elementsIn(saved(PBF))).slice(1);
  expect(
    read.map(({ tags, ...rest }) => ({ ...rest, tags: { ...tags } })),
  ).toEqual(
    town.elements.map((element) => ({
      ...element,
      tags: { ...element.tags },
      ...(element.type === 'node' && {
        lat: expect.closeTo(element.lat, 6),
        lon: expect.closeTo(element.lon, 6),
      }),
    })),
  );
});

test('the same elements give the same file, also with nodes last', async () => {
  const { bytes } = await compile(saved(PBF));
  const nodesLast = town.elements.sort(
    (a, b) => Number(a.type === 'node') - Number(b.type === 'node'),
  );
  expect((await compile(saved(writePbf(nodesLast)))).bytes).toEqual(bytes);
});

test.each<[string, string | Buffer]>([
  ['is empty', ''],
  ['is OSM XML', '<?xml version="1.0"?>\n<osm version="0.6"></osm>'],
  ['is a web page', '\n<!DOCTYPE html><title>Not found</title>'],
  ['is an archive', gzipSync(PBF)],
  ['is not an OpenStreetMap PBF file', 'stop_id,stop_name\n'],
  ['is cut off after', PBF.subarray(0, -1)],
  ['is damaged', Buffer.concat([PBF, Buffer.from('<html>')])],
  ['has no street near any stop', writePbf([])],
])('a file that %s is refused', async (cause, bytes) => {
  const path = saved(bytes);
  await expect(compile(path)).rejects.toThrow(`extract ${path} ${cause}`);
});

test('a missing file, a folder and a file over the limit are refused', async () => {
  const [folder, large] = [scratchFolder(), saved(PBF)];
  truncateSync(large, MAX_EXTRACT_BYTES + 1);
  await expect(compile(join(folder, 'x'))).rejects.toThrow('does not exist');
  await expect(compile(folder)).rejects.toThrow('is not a file');
  await expect(compile(large)).rejects.toThrow('over the limit of 1.5 GB');
});

test('a file cut or changed at any byte is refused by name, or builds', async () => {
  const causes = new Set<string>();
  for (const byte of range(PBF.length)) {
    const changed = Buffer.from(PBF);
    changed[byte]! ^= 0x55;
    for (const bytes of [PBF.subarray(0, byte), changed]) {
      await compile(saved(bytes)).catch((error: Error) => {
        expect(error).toBeInstanceOf(ExtractError);
        causes.add(/is (cut off|damaged)/.exec(error.message)?.[1] ?? 'other');
      });
    }
  }
  expect([...causes].sort()).toEqual(['cut off', 'damaged', 'other']);
});

test('an extract of another place says where it lies', async () => {
  await expect(compile(saved(PBF), '0,111200')).rejects.toThrow(
    'lies elsewhere: around 34.00, -118.00, and the stops around 35.00, -118.00.',
  );
  await expect(compile(saved(PBF), '3000,0')).rejects.toThrow(
    'has no street near any stop',
  );
});

test('stops beyond the extract are counted', async () => {
  expect((await compile(saved(PBF), '0,0 9000,0')).report).toEqual({
    ways: 1,
    stopsOffMap: 1,
    warnings: ['1 of 2 stops lie outside the street extract.'],
  });
});

describe('the reader', () => {
  async function connect() {
    const database = new Database((await compile(saved(PBF))).bytes);
    const all = jest.fn(
      async (query: string, params: readonly unknown[] = []) =>
        database.prepare(query).all(params) as never[],
    );
    return { database, sql: { all, exec: async () => {} } };
  }

  test('asks once for a view, and again only after a failure', async () => {
    const { sql } = await connect();
    const streets = await openStreets(sql);
    const view = () => streetTiles(streets, streets.bounds, 1);
    sql.all.mockClear().mockRejectedValueOnce(new Error('busy'));
    await expect(view()).rejects.toThrow('busy');
    const [first, second] = await Promise.all([view(), view()]);
    expect(first.length).toBeGreaterThan(0);
    expect(first.filter((tile, index) => tile !== second[index])).toEqual([]);
    await view();
    expect(sql.all).toHaveBeenCalledTimes(2);
  });

  test('refuses another format', async () => {
    const { database, sql } = await connect();
    database.exec(`UPDATE street_header SET json = '{"format": 2}'`);
    await expect(openStreets(sql)).rejects.toThrow('has format 2, not 1');
  });
});
