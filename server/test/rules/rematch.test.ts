import {
  lineRef,
  rematchLine,
  rematchStation,
  stationRef,
} from '@offline-transit/timetable/queries';
import { placed, type Row } from '../support/feed';
import { riderOf } from './rider';

describe('a saved station, after a sync', () => {
  const harbour = { stop_name: 'Harbour', stop_code: '67', ...placed(0) };
  const other = { stop_name: 'Fish Market', stop_code: '12' };
  const network = (stops: Record<string, Row>, route_type = 3) =>
    riderOf({
      trips: Object.keys(stops).map((id) => `${id} 08:00 > Z 08:10`),
      stops: { ...stops, Z: placed(-5000) },
      routes: { R: { route_type } },
    });
  async function reopen(...next: Parameters<typeof network>) {
    const before = await network({ 100: harbour });
    const saved = JSON.stringify(stationRef(await before.station('100')));
    const { timetable } = await network(...next);
    return (await rematchStation(timetable, JSON.parse(saved), 'bus'))?.id;
  }

  test.each([
    ['is the same', { 100: harbour }, '100'],
    ['has a new id', { 900: { ...harbour, stop_code: '' } }, '900'],
    ['has a new name', { 100: { ...harbour, ...other } }, '100'],
    [
      'keeps only its code',
      { 900: { ...harbour, stop_name: 'Quay', stop_code: '0067' } },
      '900',
    ],
    ['moved round the corner', { 900: { ...harbour, ...placed(120) } }, '900'],
    [
      'gave its id to a stop across town',
      { 100: { ...other, ...placed(8000) }, 900: harbour },
      '900',
    ],
    [
      'gave its id to a neighbour',
      { 100: { ...other, ...placed(90) }, 900: harbour },
      '900',
    ],
    [
      'took a new name and gave its id to a neighbour',
      {
        100: { ...other, ...placed(200) },
        900: { ...harbour, stop_name: 'Quay' },
      },
      '900',
    ],
  ])('opens where it %s', async (_, stops, id) => {
    expect(await reopen(stops)).toBe(id);
  });

  test.each([
    ['its id is reused across town', { 100: { ...other, ...placed(8000) } }],
    [
      'only a namesake far off is left',
      { 900: { ...harbour, ...placed(8000) } },
    ],
    [
      'only an unrelated neighbour is left',
      { 900: { ...other, ...placed(50) } },
    ],
  ])('is no longer served where %s', async (_, stops) => {
    expect(await reopen(stops)).toBeUndefined();
  });

  test('is no longer served where only the other mode calls', async () => {
    expect(await reopen({ 100: harbour }, 0)).toBeUndefined();
  });

  test('opens where a second feed has changed every id', async () => {
    const before = await network({ 100: harbour });
    const feed = { trips: ['100 08:00 > Z 08:10'], stops: { 100: harbour } };
    const after = await riderOf([
      { id: 'x', ...feed },
      { id: 'y', trips: ['100 08:00 > Z 08:10'], stops: { 100: placed(9000) } },
    ]);
    const ref = stationRef(await before.station('100'));
    expect((await rematchStation(after.timetable, ref, 'bus'))?.id).toBe(
      'x:100',
    );
  });
});

describe('a saved line, after a sync', () => {
  const seven = { route_short_name: '7', route_long_name: 'Coast' };
  const other = { route_short_name: '8', route_long_name: 'Hill' };
  const network = async (routes: Record<string, Row>) => {
    const trips = Object.keys(routes).map((route_id) => ({
      calls: 'A 08:00 > B 08:10',
      route_id,
    }));
    return (await riderOf({ trips, routes })).timetable;
  };

  test.each([
    ['opens under a new id', { b: seven }, 'b'],
    [
      'opens under a new number',
      { a: { ...seven, route_short_name: 'C7' } },
      'a',
    ],
    [
      'opens with a new long name',
      { a: { ...seven, route_long_name: 'Bay' } },
      'a',
    ],
    ['opens where ids were swapped', { a: other, b: seven }, 'b'],
    ['is gone where its id names another line', { a: other }, undefined],
  ])('%s', async (_, routes, id) => {
    const ref = lineRef((await network({ a: seven })).lines[0]);
    expect(rematchLine(await network(routes), ref)?.id).toBe(id);
  });
});

test('a station that is now part of a longer one opens that, saved or linked', async () => {
  const hall = (north: number) => ({
    stop_name: 'Hall',
    location_type: 1,
    ...placed(north),
  });
  const spec = {
    trips: ['a 08:00 > Z 08:10', 'b 08:00 > Z 08:10'],
    stops: {
      P: hall(0),
      Q: hall(900),
      a: { parent_station: 'P', ...placed(0) },
      b: { parent_station: 'Q', ...placed(900) },
    },
  };
  const saved = stationRef(await (await riderOf(spec)).station('Q'));
  const files = { 'transfers.txt': [{ from_stop_id: 'P', to_stop_id: 'Q' }] };
  const { timetable, station } = await riderOf({ ...spec, files });
  expect((await rematchStation(timetable, saved, 'bus')).id).toBe('P');
  expect((await station(saved.id)).id).toBe('P');
});

test('a saved station where trips only arrive is found under a new id', async () => {
  const ending = (id: string) =>
    riderOf({
      trips: [`A 08:00 > ${id} 08:10`],
      stops: { [id]: { stop_name: 'End' } },
    });
  const saved = stationRef(await (await ending('100')).station('100'));
  const { timetable } = await ending('900');
  expect((await rematchStation(timetable, saved, 'bus')).id).toBe('900');
});
