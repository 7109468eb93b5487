import { onlyOn, type FeedSpec, type TripSpec } from '../support/feed';
import { openFeeds } from '../support/open';
import { storedRules } from '../support/transfers';

const SERVICES = {
  mondays: onlyOn('monday'),
  tuesdays: onlyOn('tuesday'),
};

/** Trips are in one block unless they say otherwise. */
async function compiled(
  trips: FeedSpec['trips'],
  rest: Partial<FeedSpec> = {},
) {
  const { timetable, report } = await openFeeds({
    trips: trips.map((trip) => ({
      block_id: 'K',
      ...(typeof trip === 'string' ? { calls: trip } : trip),
    })),
    services: SERVICES,
    ...rest,
  });
  return { ...(await storedRules(timetable)), notes: report.notes.join('\n') };
}

const on = (service_id: string, calls: string): TripSpec => ({
  calls,
  service_id,
});
const every = (
  calls: string,
  minutes: number,
  exact_times: number,
): TripSpec => ({
  calls,
  frequencies: [
    {
      start_time: '08:00:00',
      end_time: '08:50:00',
      headway_secs: minutes * 60,
      exact_times,
    },
  ],
});

const IN = 'A 08:00 > B 08:10';
const OUT = 'B 08:14 > C 08:20';
const LOOP = 'A 00:00 > B 00:05 > C 00:10 > A 00:18';
const CLOSED = '{pickup_type=1, drop_off_type=1}';

describe("a block's next trip", () => {
  test.each<[string, FeedSpec['trips'], string[]]>([
    ['at once', [IN, 'B 08:10 > C 08:20'], ['R@08:00 > R@08:10']],
    [
      'after 5 minutes, as another line',
      [IN, { calls: 'B 08:15 > C 08:20', route_id: 'S' }],
      ['R@08:00 > S@08:15'],
    ],
    [
      'from the arrival on',
      ['A 08:00 > B 08:10/08:20', OUT],
      ['R@08:00 > R@08:14'],
    ],
    [
      'of each day',
      [IN, on('mondays', OUT), on('tuesdays', 'B 08:12 > D 08:20')],
      ['R@08:00 > R@08:12', 'R@08:00 > R@08:14'],
    ],
    [
      'past a trip of another day',
      [on('mondays', IN), on('tuesdays', 'X 08:05 > Y 08:30'), OUT],
      ['R@08:00 > R@08:14'],
    ],
    ['that two ids repeat', [IN, IN, OUT, OUT], ['R@08:00 > R@08:14']],
    [
      'of an exact frequency',
      [every(LOOP, 20, 1)],
      ['R@08:00 > R@08:20', 'R@08:20 > R@08:40'],
    ],
    [
      'beside a fault elsewhere in the block',
      [IN, OUT, 'C 09:00 > D 09:70'],
      ['R@08:00 > R@08:14'],
    ],
    [
      'of a trip that starts in a yard',
      [`yard 07:50 ${CLOSED} > ${IN}`, OUT],
      ['R@08:00 > R@08:14'],
    ],
  ])('continues it %s', async (_, trips, continuations) => {
    expect(await compiled(trips)).toMatchObject({ continuations });
  });

  test.each<[string, FeedSpec['trips']]>([
    ['after more than 5 minutes', [IN, 'B 08:15:01 > C 08:20']],
    ['before it arrives', [IN, 'B 08:09 > C 08:20']],
    ['from another stop', [IN, 'D 08:14 > C 08:20']],
    ['in another block', [IN, { calls: OUT, block_id: 'L' }]],
    ['without a block', [IN, OUT].map((calls) => ({ calls, block_id: '' }))],
    ['back to the station just left', [IN, 'B 08:14 > A 08:20']],
    ['on no date that both run', [on('mondays', IN), on('tuesdays', OUT)]],
    [
      'where another comes between on some dates',
      [IN, on('mondays', 'X 08:11 > Y 08:13'), OUT],
    ],
    ['where another starts during it', [IN, 'X 08:05 > Y 08:08', OUT]],
    ['where another is under way', [IN, 'X 07:50 > Y 08:30', OUT]],
    ['where two leave at once', [IN, OUT, 'B 08:14 > D 08:20']],
    [
      'where a dropped trip comes between',
      [IN, 'B 08:70 > X 08:12 > B 08:13', OUT],
    ],
    ['of a frequency that takes several vehicles', [every(LOOP, 10, 1)]],
    ['of an inexact frequency', [every(LOOP, 20, 0)]],
    ['where it goes on to a zone', [`${IN} > Z {location_id=zone}`, OUT]],
    ['where the next comes from a zone', [IN, `Z {location_id=zone} > ${OUT}`]],
    [
      'by way of a yard',
      [`${IN} > yard 08:11 ${CLOSED}`, `yard 08:12 ${CLOSED} > ${OUT}`],
    ],
  ])('does not continue it %s', async (_, trips) => {
    expect(await compiled(trips)).toMatchObject({ continuations: [] });
  });

  test.each([
    [`${IN} > lost 08:11`, OUT],
    [IN, `lost 08:14 > ${OUT}`],
  ])(
    'does not continue it at an end that a repair cut: %s, %s',
    async (...trips) => {
      const files = {
        'stops.txt': 'stop_id,stop_lat,stop_lon\nA,1,1\nB,1,1.01\nC,1,1.02\n',
      };
      expect(await compiled(trips, { files })).toMatchObject({
        continuations: [],
      });
    },
  );

  test('turns back also by other stops of the same stations', async () => {
    const stops = {
      P: { location_type: 1 },
      Q: { location_type: 1 },
      ...Object.fromEntries(
        ['P1', 'P2', 'Q1', 'Q2'].map((id) => [id, { parent_station: id[0] }]),
      ),
    };
    const trips = ['P1 08:00 > Q1 08:09 > Q2 08:10', 'Q2 08:14 > P2 08:20'];
    expect(await compiled(trips, { stops })).toMatchObject({
      continuations: [],
    });
  });

  test('never passes from one vehicle to another through equal trips', async () => {
    const other = (calls: string) => ({ calls, block_id: 'L' });
    const trips = [IN, OUT, other(OUT), other('C 08:22 > D 08:30')];
    expect(await compiled(trips)).toMatchObject({
      continuations: ['R@08:00 > R@08:14'],
    });
  });

  test('is ignored in a block that no vehicle could run', async () => {
    const frequencies = [
      { start_time: '09:00:00', end_time: '12:00:00', headway_secs: 1 },
    ];
    expect(
      await compiled([IN, OUT, { calls: LOOP, frequencies }]),
    ).toMatchObject({
      continuations: [],
      notes: expect.stringContaining('block K, over the limit of 10,000 trips'),
    });
  });
});

describe('transfers.txt', () => {
  const alone = (trip: string | TripSpec) => ({
    ...(typeof trip === 'string' ? { calls: trip } : trip),
    block_id: '',
  });

  test.each<[string, FeedSpec['trips'], string[], string[]]>([
    [
      'links trips at any stop, wait or turn',
      [IN, 'D 09:00 > A 09:10'].map(alone),
      ['#T1 > #T2 4'],
      ['R@08:00 > R@09:00'],
    ],
    [
      'links into the next service day',
      ['A 23:50 > B 24:05', 'B 00:10 > C 00:20'],
      ['#T1 > #T2 4'],
      ['R@23:50 > R@00:10 next day'],
    ],
    [
      'splits a train',
      [IN, OUT, 'B 08:14 > D 08:20'],
      ['#T1 > #T2 4', '#T1 > #T3 4'],
      ['R@08:00 > R@08:14', 'R@08:00 > R@08:14'],
    ],
    [
      'says once what the block says too',
      [IN, OUT],
      ['#T1 > #T2 4'],
      ['R@08:00 > R@08:14'],
    ],
    [
      'overrules the block',
      [IN, OUT, alone('B 08:30 > D 08:40')],
      ['#T1 > #T3 4'],
      ['R@08:00 > R@08:30'],
    ],
    [
      'overrules the block from the next service day',
      [
        on('mondays', 'A 23:50 > B 24:05'),
        on('mondays', 'B 24:07 > C 24:20'),
        alone(on('tuesdays', 'B 00:10 > D 00:20')),
      ],
      ['#T1 > #T3 4'],
      ['R@23:50 > R@00:10 next day'],
    ],
    [
      'leaves the block its other dates',
      [IN, on('mondays', OUT), on('tuesdays', 'B 08:30 > D 08:40')],
      ['#T1 > #T3 4'],
      ['R@08:00 > R@08:14', 'R@08:00 > R@08:30'],
    ],
    [
      'links each exact run to the next',
      [alone(every(LOOP, 10, 1))],
      ['#T1 > #T1 4'],
      ['R@08:00 > R@08:20', 'R@08:10 > R@08:30', 'R@08:20 > R@08:40'],
    ],
    ['forbids what the block says', [IN, OUT], ['#T1 > #T2 5'], []],
    [
      'forbids what another row says',
      [IN, OUT],
      ['#T1 > #T2 4', '#T1 > #T2 5'],
      [],
    ],
    ['links no dropped trip', [IN, 'B 08:14 > C'], ['#T1 > #T2 4'], []],
  ])('%s', async (_, trips, transfers, continuations) => {
    expect(await compiled(trips, { transfers })).toMatchObject({
      continuations,
      transfers: [],
    });
  });

  test('is reported where the second trip has already left', async () => {
    const transfers = ['#T1 > #T2 4'];
    expect(
      await compiled([IN, 'B 08:09 > C 08:20'], { transfers }),
    ).toMatchObject({
      continuations: [],
      notes: expect.stringContaining(
        'line 2, column to_trip_id: trip T2 leaves before trip T1 arrives',
      ),
    });
  });
});
