import { rematchLine } from '@offline-transit/timetable/queries';
import { APRIL, MARCH, operator } from '../editions/operator';
import { backend, getJson, publisher } from '../http/loopback';
import { instant } from '../publish/published';
import { encode } from '../support/alerts';
import { describeShared, sharedFeeds } from '../support/shared-data';

/** Serves an alert without text for each entity, and asks at any time. */
async function served(dataDir, entities) {
  const alerts = entities.map((entity) => ({
    headerText: null,
    effect: 4,
    informedEntity: [entity],
  }));
  const source = await publisher((_, response) => response.end(encode(alerts)));
  let clock = 0;
  const url = await backend({
    dataDir,
    alerts: [{ source }],
    now: () => clock,
  });
  return (time) => {
    clock = instant(time);
    return getJson(`${url}/advisories`);
  };
}

test('an id means what today’s edition means by it, else what any does', async () => {
  const under = (four, seven, mill, zoo) => ({
    trips: [four, seven].map((route_id) => ({
      route_id,
      calls: `${mill} 08:00 > ${zoo} 08:10`,
    })),
    routes: {
      [four]: { route_short_name: '4' },
      [seven]: { route_short_name: '7' },
    },
    stops: { [mill]: { stop_name: 'Mill' }, [zoo]: { stop_name: 'Zoo' } },
  });
  const { out, build } = operator();
  await build('2026-03-20', [
    { ...MARCH, ...under('a', 'b', 'X', 'Y') },
    { ...APRIL, ...under('b', 'c', 'Y', 'X') },
  ]);
  const ask = await served(out, [
    { routeId: 'a' },
    { routeId: 'b' },
    { routeId: 'c' },
    { stopId: 'X' },
  ]);
  const named = (listed) => listed.map(({ title }) => title.split(' ').pop());
  const march = await ask('2026-03-31T23:59:59-07:00');
  expect(named(march)).toEqual(['4', '7', '7', 'Mill']);
  expect(named(await ask('2026-04-01T00:00:00-07:00'))).toEqual([
    '4',
    '4',
    '7',
    'Zoo',
  ]);
  // To a client that holds March alone, "b" is line 7.
  expect(march[0].routeIds).toEqual(['a']);
});

describeShared('Saskatoon, where every route id changes', () => {
  test('a rider on the old file finds each line that a new id names', async () => {
    const [first, second] = sharedFeeds('saskatoon').map(({ path }) => path);
    const { out, build, open } = operator();
    await build('2026-12-05', first);
    const old = await open();
    await build('2026-12-05', second);
    const shared = (await open()).lines.flatMap(({ id, routeIds }) => {
      const was = old.lines.find((line) => routeIds.includes(line.id));
      return was && was.id !== id ? { routeId: id, was } : [];
    });
    expect(shared.length).toBeGreaterThan(30);

    const ask = await served(out, shared);
    const listed = await ask('2026-12-30T12:00:00-06:00');
    shared.forEach(({ routeId, was }, at) => {
      expect(listed[at].routeIds).toEqual(
        expect.arrayContaining([routeId, was.id]),
      );
      expect(rematchLine(old, listed[at].subjects[0].line)).toBe(was);
    });
  }, 180_000);
});
