import { readFileSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import * as fc from 'fast-check';
import { FeedError } from '../../src/gtfs/feed-error';
import { writeSampleFeed } from '../../src/sample/write-sample-feed';
import { compileFeeds } from '../support/compile';
import { writeFolder, writeZip } from '../support/feed';
import { scratchFolder } from '../support/scratch';

const RUNS = Number(process.env.MUTATIONS ?? 60);
const KEPT_STOP_TIMES = 1500;
const ODD_CELLS = [
  ...['', ' ', '"', ',', '\n', '\0', '0', '1', '2', '4', '-1', '90', '-180'],
  ...['1e999', '2147483648', 'NaN', '__proto__', '<b>', '駅', '_1', '(A)'],
  ...['00:00:00', '999:59:59', '00000000', '00010101', '99991231'],
];

const files: Record<string, string> = {};

beforeAll(async () => {
  const folder = scratchFolder();
  await writeSampleFeed(folder, { today: '2026-06-01' });
  for (const name of readdirSync(folder).sort()) {
    files[name] = readFileSync(join(folder, name), 'utf8');
  }
  // Fewer rows make each build quick, and each mutation likelier to matter.
  files['stop_times.txt'] = files['stop_times.txt']
    .split('\n', KEPT_STOP_TIMES)
    .join('\n');
});

async function expectDatabaseOrRefusal(path: string) {
  try {
    const { file, meta } = await compileFeeds({ id: 'sample', path });
    const db = new Database(file, { readonly: true });
    expect(db.pragma('integrity_check', { simple: true })).toBe('ok');
    expect(db.prepare('SELECT 1 FROM call').get()).toBeDefined();
    db.close();
    return meta.sha256;
  } catch (error) {
    if (!(error instanceof FeedError)) throw error;
    expect(error.message).toMatch(/^Feed sample.*: ./);
    return 'refused';
  }
}

const index = fc.noBias(fc.nat());
const mutation = fc.record({
  kind: fc.constantFrom('cell', 'column', 'borrow', 'drop', 'repeat', 'cut'),
  file: index,
  row: index,
  column: index,
  value: fc.constantFrom(...ODD_CELLS),
});

function mutate(text: string, { kind, row, column, value }) {
  if (kind === 'cut') return text.slice(0, row % (text.length + 1));
  const rows = text.split('\n').map((line) => line.split(','));
  const at = row % rows.length;
  const cell = column % rows[0].length;
  if (kind === 'cell') rows[at][cell] = value;
  if (kind === 'borrow') rows[at][cell] = rows[column % rows.length][cell];
  if (kind === 'drop') rows.splice(at, 1);
  if (kind === 'repeat') rows.push(rows[at]);
  if (kind === 'column')
    for (const each of rows.slice(1, -1)) each[cell] = value;
  return rows.map((cells) => cells.join()).join('\n');
}

test('mutated tables give a database or a clear error', async () => {
  const outcomes = new Set<string>();
  const names = Object.keys(files);
  const samples = fc.sample(
    fc.array(mutation, { minLength: 1, maxLength: 3 }),
    {
      seed: 7,
      numRuns: RUNS,
    },
  );
  for (const mutations of samples) {
    const mutated = { ...files };
    for (const each of mutations) {
      const name = names[each.file % names.length];
      mutated[name] = mutate(mutated[name], each);
    }
    outcomes.add(await expectDatabaseOrRefusal(writeFolder(mutated)));
  }
  expect(outcomes).toContain('refused');
  expect(outcomes.size).toBeGreaterThan(5);
});

test('a zip with a flipped byte is refused, or gives the same file', async () => {
  const path = writeZip(files);
  const whole = readFileSync(path);
  const expected = await expectDatabaseOrRefusal(path);
  expect(expected).not.toBe('refused');
  const directory = whole.length - whole.indexOf('PK\x01\x02');
  for (const [run, at] of fc
    .sample(index, { seed: 7, numRuns: RUNS })
    .entries()) {
    const bytes = Buffer.from(whole);
    const span = run % 2 ? directory : bytes.length;
    bytes[bytes.length - 1 - (at % span)] ^= 0x10;
    writeFileSync(path, bytes);
    expect([expected, 'refused']).toContain(
      await expectDatabaseOrRefusal(path),
    );
  }
});
