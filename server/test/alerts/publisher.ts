import { backend, getJson, publisher } from '../http/loopback';
import { TRAM_AND_BUS, instant, publishFeeds } from '../publish/published';
import { encode } from '../support/alerts';
import { scratchFolder } from '../support/scratch';

export const NOW = instant('2026-01-28T12:00:00Z');
export const hours = (n: number) => NOW + n * 3600;

export async function advisoriesOf(
  alerts,
  specs = [TRAM_AND_BUS],
  feed?: string,
) {
  const dataDir = scratchFolder();
  await publishFeeds(dataDir, specs);
  const source = await publisher((_, response) => response.end(encode(alerts)));
  const url = await backend({
    dataDir,
    alerts: [{ source, feed }],
    now: () => NOW,
  });
  return getJson(`${url}/advisories`);
}
