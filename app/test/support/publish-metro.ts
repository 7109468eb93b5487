// Publishes the `Metro` on standard input into the folder that is its argument.
import { readFileSync } from 'node:fs';
import { publish } from '../../../server/src/publish/publish';
import { publishSample } from '../../../server/src/sample/publish-sample';
import { NOW, type Metro } from './metro';
import type { FeedSpec } from '../../../server/test/support/feed';

async function writeFeeds(specs: FeedSpec[]) {
  // The feed builder tidies up through Jest's `afterAll`.
  Object.assign(globalThis, {
    afterAll: (tidy: () => void) => process.on('exit', tidy),
  });
  const { writeFeed } = await import('../../../server/test/support/feed');
  return specs.map((spec, index) => ({
    id: spec.id ?? `f${index + 1}`,
    source: writeFeed(spec),
  }));
}

async function publishMetro(metro: Metro, out: string, now?: number) {
  if ('builds' in metro) {
    for (const build of metro.builds) {
      await publishMetro(build, out, Date.parse(metro.now) / 1000);
    }
    return;
  }
  if ('sample' in metro) {
    const revised = metro.sample === 'revised';
    return publishSample({ out, today: NOW.slice(0, 10), revised });
  }
  const feeds =
    'paths' in metro
      ? metro.paths.map((source) => ({ source }))
      : await writeFeeds(metro.feeds);
  return publish({ out, feeds, now, streets: metro.streets });
}

void publishMetro(JSON.parse(readFileSync(0, 'utf8')), process.argv[2]!);
