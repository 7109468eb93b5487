import {
  FILE,
  asked,
  downloads,
  feed,
  launch,
  publish,
  served,
  setClock,
  storedVersions,
} from './syncing-app';

const march = (id = 'A', more?) => feed(id, '03-01', '03-31', more);
const april = (id = 'A') => feed(id, '04-01', '04-30');
const spring = (id = 'A', more?) => feed(id, '03-01', '04-30', more);
const february = (id = 'A') => feed(id, '02-01', '02-28');
const thin = (...runs: string[]) => ({
  thin: runs.map((run) => run.split(' ')),
});

/** A phone that holds `old`, as `next` comes out. */
async function holding(old, next, options?) {
  const app = launch();
  publish('old', old);
  await app.syncSchedule();
  publish('next', next, options);
  asked.length = 0;
  return app;
}

describe('a sync on Monday 15 March', () => {
  test.each([
    ['has not begun', [march()], [april()], ['A'], 0],
    ['has expired', [march()], [february()], ['A'], 1],
    ['runs on thinly', [march()], [spring('A', thin('03-10 04-30'))], ['A'], 1],
    [
      'runs on thinly, around a weekday that never has service',
      [march()],
      [spring('A', thin('03-09 03-14', '03-16 03-21', '03-23 04-30'))],
      ['A'],
      1,
    ],
    [
      'starts one agency later',
      [march(), march('B')],
      [spring(), april('B')],
      ['B'],
      1,
    ],
    [
      'starts one agency later, under a new id and name',
      [march(), march('B')],
      [spring(), april('C')],
      ['B'],
      1,
    ],
    [
      'starts one agency later, and hands its id to the other',
      [march(), march('B')],
      [spring('B', { name: 'A' }), { ...april(), name: 'B' }],
      ['B'],
      1,
    ],
  ])('refuses a file that %s', async (_, old, next, losers, fetched) => {
    const app = await holding(old, next);
    await app.syncSchedule();
    await app.syncSchedule();
    expect([app.state(), app.inUse(), storedVersions()]).toEqual([
      { status: 'checked' },
      'old',
      ['old'],
    ]);
    expect(app.refusal()).toEqual(['today', ...losers]);
    expect(downloads()).toBe(fetched);
  });

  test.each([
    ['makes today a holiday', [march()], [spring('A', thin('03-15 03-15'))]],
    ['ends today', [march()], [spring('A', thin('03-16 04-30'))]],
    ['adds an expired agency', [march()], [spring(), february('B')]],
    ['withdraws an agency', [march(), march('B')], [spring()]],
    ['renames an agency', [march()], [spring('C')]],
    ['has not begun, over an expired one', [february()], [april()]],
    [
      'ends the thin calendar of one agency',
      [march(), march('B', thin('03-08 03-31'))],
      [spring(), april('B')],
    ],
  ])('takes a file that %s', async (_, old, next) => {
    const app = await holding(old, next);
    await app.syncSchedule();
    expect([app.state().status, app.inUse()]).toEqual(['synced', 'next']);
  });

  test('never takes the sample over a real metro, even an expired one', async () => {
    const app = await holding([february()], [spring()], { sample: true });
    await app.syncSchedule();
    await app.keepCovered();
    expect([app.refusal(), downloads()]).toEqual([['sample'], 0]);
  });
});

test('a refused file is taken once it is safe, by the agency’s clock', async () => {
  const app = await holding([spring(), spring('B')], [spring(), april('B')]);
  const refusals = [];
  for (const moment of ['03-31 23:59', '04-01 01:30', '04-01 01:31']) {
    setClock(moment);
    await app.syncSchedule();
    refusals.push(app.refusal());
  }
  expect(refusals).toEqual([['today', 'B'], ['tonight', 'B'], undefined]);
  expect([app.inUse(), downloads()]).toEqual(['next', 2]);
});

describe('of its own accord', () => {
  const [lapsed, twice] = [february('B'), [march(), march('B')]];
  test.each([
    ['03-31 23:00', [march()], [spring()], 'old', 0],
    ['04-01 12:00', [march()], [april()], 'next', 1],
    ['03-15 14:00', [april()], [spring()], 'next', 1],
    ['03-20 12:00', [march('A', thin('03-18 03-31'))], [spring()], 'next', 1],
    ['03-20 12:00', [march('A', thin('03-20 03-20'))], [spring()], 'old', 0],
    // The published one is no better.
    ['03-20 12:00', [february()], [april()], 'old', 0],
    ['04-01 12:00', [february()], [march()], 'old', 0],
    // The last covered night keeps its trips.
    ['04-01 00:20', [march()], [spring()], 'next', 1],
    ['04-01 00:20', [march()], [april()], 'old', 0],
    ['04-01 00:20', twice, [spring(), april('B')], 'old', 1],
    // One agency of two.
    ['03-20 12:00', [march(), lapsed], [march(), march('B')], 'next', 1],
    ['03-20 12:00', [march(), lapsed], [spring(), lapsed], 'old', 0],
    ['04-01 12:00', [march(), lapsed], [spring(), lapsed], 'next', 1],
  ])('at %s (case %#)', async (moment, old, next, inUse, fetched) => {
    const app = await holding(old, next);
    setClock(moment);
    await app.keepCovered();
    await app.keepCovered();
    expect([app.inUse(), downloads()]).toEqual([inUse, fetched]);
    expect(app.state().status).toBe(inUse === 'next' ? 'synced' : 'idle');
  });

  test('it takes a known update without asking again, once there is a network', async () => {
    const app = await holding([march()], [spring()]);
    setClock('03-31 23:50');
    await app.keepCovered();
    setClock('04-01 00:05');
    served.offline = true;
    await app.keepCovered();
    expect(app.state()).toEqual({ status: 'idle' });
    served.offline = false;
    await app.keepCovered();
    expect([app.inUse(), asked]).toEqual(['next', ['/db/meta', FILE]]);
  });

  test('it waits an hour after a download that failed', async () => {
    const app = await holding([march()], [spring()]);
    served[FILE] = served[FILE].replace('next', 'nest');
    const fetched = [];
    for (const time of ['12:00', '12:59', '13:00']) {
      setClock(`04-01 ${time}`);
      await app.keepCovered();
      fetched.push(downloads());
    }
    expect(fetched).toEqual([1, 1, 2]);
    expect(app.state().failure).toEqual({ kind: 'damagedDownload' });
  });
});

test('on the last covered night the rider may still fetch the coming day', async () => {
  const app = await holding([march()], [april()]);
  setClock('04-01 00:20');
  await app.syncSchedule();
  expect(app.inUse()).toBe('next');
});
