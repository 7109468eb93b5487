import { cpSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { publishedBy } from '../../../app/test/released/releases';
import { readEditionIndex } from '../../src/release/edition-store';
import { edition, operator } from '../editions/operator';
import { backend, bytesOf } from '../http/loopback';
import { contentsOf } from '../publish/published';

// It holds March's edition, with a trip at 08:00, April's at 09:00, and streets.
describe('the folder that 0.2.0 published', () => {
  let metro: ReturnType<typeof operator>;
  beforeEach(() => {
    metro = operator();
    cpSync(publishedBy('0.2.0'), metro.out, { recursive: true });
  });

  test('is served byte for byte', async () => {
    const url = await backend({ dataDir: metro.out });
    const paths = Object.keys(contentsOf(metro.out)).filter((path) =>
      /^\w+\/\w+\./.test(path),
    );
    expect(paths).toHaveLength(5);
    for (const path of paths) {
      const served = await bytesOf(await fetch(`${url}/${path}`));
      expect(served.equals(readFileSync(join(metro.out, path)))).toBe(true);
    }
  });

  test('keeps its own editions and its streets through the next build', async () => {
    const [{ editions }] = readEditionIndex(metro.out)!.feeds;
    const may = edition('10:00', 20260501, 20260531);
    const { streets } = await metro.build('2026-03-25', may);
    expect(
      await metro.times(['2026-03-30', '2026-04-15', '2026-05-15']),
    ).toEqual(['08:00', '09:00', '10:00']);
    expect(readEditionIndex(metro.out)!.feeds[0].editions).toEqual([
      ...editions,
      expect.anything(),
    ]);
    expect(streets).toMatchObject({ status: 'kept' });
  });
});
