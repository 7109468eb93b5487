import { Readable } from 'node:stream';
import * as fc from 'fast-check';
import { readCsv } from '../../src/gtfs/csv';

const cell = fc.oneof(
  fc.string({ unit: fc.constantFrom('a', 'é', '駅', ',', '"', '\n') }),
  fc.string({ unit: fc.constantFrom('a', 'é', '駅'), maxLength: 2 }),
);

test('rows and their line numbers survive any split into chunks', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.array(cell, { minLength: 2, maxLength: 4 }), {
        minLength: 1,
      }),
      fc.constantFrom('\n', '\r\n', '\r'),
      fc.integer({ min: 1, max: 20 }),
      async (rows, lineEnd, size) => {
        const texts = rows.map((cells) =>
          cells
            .map((text) =>
              /[,"\n]/.test(text) ? `"${text.replaceAll('"', '""')}"` : text,
            )
            .join(),
        );
        const bytes = Buffer.from(texts.join('\n').replaceAll('\n', lineEnd));
        const chunks = [];
        for (let at = 0; at < bytes.length; at += size) {
          chunks.push(bytes.subarray(at, at + size));
        }
        const read = [];
        await readCsv(Readable.from(chunks), {
          separatorIn: () => ',',
          onRow: ({ cells, line }) => read.push({ cells: cells.all(), line }),
          fail(reason) {
            throw new Error(reason);
          },
        });
        expect(read).toEqual(
          rows.map((cells, index) => ({
            cells,
            line: ['', ...texts.slice(0, index)].join('\n').split('\n').length,
          })),
        );
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});

test('a long file of carriage returns may hold a line feed', async () => {
  const bytes = Buffer.from(`a,b\n${'c,d\r'.repeat(60_000)}`);
  let rows = 0;
  await readCsv(Readable.from([bytes]), {
    separatorIn: () => ',',
    onRow: () => rows++,
    fail(reason) {
      throw new Error(reason);
    },
  });
  expect(rows).toBe(60_001);
});
