import { compileFeeds } from '../support/compile';

describe('a key of modes', () => {
  const feed = (id: string) => ({
    id,
    trips: [{ calls: 'A 08:00 > B 08:10', route_id: `${id}1` }],
    routes: { [`${id}1`]: { route_short_name: `Line ${id}` } },
  });
  const notesWith = async (key: string, ids: string[]) =>
    (await compileFeeds(ids.map(feed), { modes: { [key]: 'rail' } })).report
      .notes;

  test.each([
    ['a1', ['a', 'b'], 'try "a:a1"'],
    ['b:a1', ['a', 'b'], 'try "a:a1"'],
    ['a:a1', ['a'], 'try "a1"'],
    ['A1', ['a'], 'try "a1"'],
    ['Line a', ['a'], 'it is a name, and a key is an id: try "a1"'],
    ['type:715', ['a'], 'the types in use are type:3'],
    ['z', ['a'], 'no route with trips has that id'],
  ])('%s, with the feeds %j, is reported', async (key, ids, cause) => {
    expect(await notesWith(key, ids)).toEqual([
      `modes: The key "${key}" matches no route (${cause}).`,
    ]);
  });

  test.each(['b:b1', 'type:3'])('%s is used', async (key) => {
    expect(await notesWith(key, ['a', 'b'])).toEqual([]);
  });
});
