import { writeSampleFeed } from '../../src/sample/write-sample-feed';
import { scratchFolder } from '../support/scratch';
import { agreementTests } from './suite';

async function sampleMetro() {
  const path = scratchFolder();
  await writeSampleFeed(path, { today: '2026-11-01' });
  return [{ id: 'sample', path }];
}

describe('the sample metro against a plain reading', () =>
  agreementTests(sampleMetro, {
    questions: 200,
    positions: 200,
    journeys: 30,
  }));
