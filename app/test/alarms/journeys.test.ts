import { act, screen } from '@testing-library/react-native';
import {
  restoreAlarm,
  useAlarmStore,
} from '@/features/alarms/presentation/alarm-store';
import { placed, type FeedSpec } from '../../../server/test/support/feed';
import { advance, renderApp, reopenApp } from '../support/render-app';
import { syncTo, tap } from '../support/rider';
import { banner, clock, confirmAlarm, rings, running } from './rider';

const one = (calls: string) => ({ route_id: '1', calls });
const two = (calls: string) => ({ route_id: '2', calls });

const FIRST = one('A 13:00 > B 13:20');
const SECOND = two('B 13:23 > C 13:26');
const NEXT = two('B 13:33 > C 13:36');
const LATE = one('A 13:02 > B 13:22');
const metro = running(FIRST, SECOND, NEXT);
const CHANGE = /^Alarm for this change/;
const ARRIVAL = [
  '13:21',
  'C in 5 min',
  'Line 2 is scheduled to arrive at 13:26.',
];

async function openJourney(feed: Partial<FeedSpec> = {}) {
  const feeds = [{ ...metro.feeds[0]!, ...feed }];
  await renderApp('/route?from=A&to=C', { metro: { feeds } });
  await tap(/^Leaves 13:00/);
}

async function withAlarm(button?: RegExp) {
  await openJourney();
  await confirmAlarm(button);
}

describe('after a sync', () => {
  test('a missed change is said, and Update takes the next vehicle', async () => {
    await withAlarm();
    await syncTo(running(LATE, SECOND, NEXT));
    expect(await banner()).toHaveTextContent(
      /^Your trip has changed.*The change at B no longer works/,
    );
    expect(rings()).toEqual([
      [
        '13:21',
        'Your trip has changed',
        'The change at B no longer works. Was 13:00 – 13:26. Now 13:02 – 13:36 · Alarm for C',
      ],
    ]);
    await tap('Review');
    await tap('Update alarm');
    expect(rings()).toEqual([
      ['13:31', 'C in 5 min', 'Line 2 is scheduled to arrive at 13:36.'],
    ]);
  });

  test('a change that only takes longer now is missed too, with nothing to update to', async () => {
    await withAlarm();
    const slow =
      'from_stop_id,to_stop_id,transfer_type,min_transfer_time\nB,B,2,300';
    await syncTo({
      feeds: [{ trips: [FIRST, SECOND], files: { 'transfers.txt': slow } }],
    });
    await tap('Review');
    expect(screen.getByTestId('alarm')).toHaveTextContent(
      /^Your trip has changed.*The change at B no longer works/,
    );
    expect(screen.queryByText('Update alarm')).toBeNull();
  });

  test('the warning outlives a launch, and goes when the trip is restored', async () => {
    await withAlarm();
    await syncTo(running(SECOND));
    await reopenApp('/lines');
    expect(await banner()).toHaveTextContent(
      /^Your trip is no longer scheduled/,
    );
    expect(rings()).toEqual([
      [
        '13:21',
        'Your trip is no longer scheduled',
        'Was 13:00 – 13:26 · Alarm for C',
      ],
    ]);
    await syncTo(metro);
    expect(await banner()).toHaveTextContent(/^Alarm in/);
    expect(rings()).toEqual([ARRIVAL]);
  });

  test('an alarm for the change minds the leg after it', async () => {
    await withAlarm(CHANGE);
    await syncTo(running(FIRST, NEXT));
    await tap('Review');
    await tap('Update alarm');
    expect(rings()).toMatchObject([
      ['13:15', 'Change at B in 5 min', expect.stringContaining('13:33')],
    ]);
  });

  test('an alarm that is undone is judged by the new schedule', async () => {
    await withAlarm();
    const [alarm] = useAlarmStore.getState().alarms;
    await tap('Cancel alarm');
    await syncTo(running(SECOND));
    await act(() => restoreAlarm(alarm!));
    await screen.findByText('Your trip is no longer scheduled');
    await advance();
    expect(rings()[0]).toContain('Your trip is no longer scheduled');
  });

  test('a warning stays once the hour of the lost leg has gone by', async () => {
    const long = two('B 13:23 > C 14:00');
    await openJourney({ trips: [FIRST, long] });
    await confirmAlarm();
    await syncTo(running(long));
    jest.setSystemTime(clock('13:40'));
    await reopenApp('/lines');
    await screen.findByText('Your trip is no longer scheduled');
    expect(rings()[0]).toContain('Your trip is no longer scheduled');
  });
});

test('a change has its own alarm, which says where to change and to what', async () => {
  await withAlarm(CHANGE);
  expect(await banner()).toHaveTextContent(/Change at B at 13:20/);
  await confirmAlarm();
  expect(rings()).toEqual([
    [
      '13:15',
      'Change at B in 5 min',
      'Take Line 2 to C at 13:23. Line 1 is scheduled to arrive at 13:20.',
    ],
    ARRIVAL,
  ]);
});

test('on a short last leg, the note is of boarding after the change', async () => {
  await openJourney();
  await tap('Set arrival alarm');
  await screen.findByText('This rings before you board Line 2 at B at 13:23.');
});

test('staying aboard has no alarm, and boarding is the first leg’s', async () => {
  const trips = [
    one('A 13:00 > B 13:20 {drop_off_type=1}'),
    two('B 13:23 {pickup_type=1} > C 13:26'),
  ].map((trip) => ({ ...trip, block_id: 'K' }));
  await openJourney({ trips: [...trips, NEXT] });
  expect(screen.queryByRole('button', { name: CHANGE })).toBeNull();
  await tap('Set arrival alarm');
  await screen.findByText('Rings at 13:21');
  expect(screen.queryByText(/before you board/)).toBeNull();
  await tap('Confirm alarm');
  expect(rings()).toEqual([ARRIVAL]);

  await syncTo(metro);
  await screen.findByText('Your trip has changed');
});

test('with walks, each alarm is for getting off', async () => {
  const stops = {
    A: placed(0),
    B: placed(1000),
    W: placed(1150),
    X: placed(3000),
    C: placed(3300),
  };
  await openJourney({
    stops,
    trips: [FIRST, two('W 13:25 > X 13:40'), one('C 05:00 > A 05:30')],
  });
  await confirmAlarm(CHANGE);
  await confirmAlarm();
  expect(rings()).toMatchObject([
    [
      '13:15',
      'Change at B in 5 min',
      expect.stringMatching(/^Walk to W for Line 2 to X at 13:25/),
    ],
    ['13:35', 'X in 5 min', 'Line 2 is scheduled to arrive at 13:40.'],
  ]);
});

test('Trip shows the alarm that Route set, and a new lead there keeps the whole journey', async () => {
  await withAlarm();
  await reopenApp('/schedule/B?mode=bus');
  await tap(/^13:23/);
  await tap('Edit the alarm for C');
  await tap('One minute less');
  await tap('Update alarm');
  expect(rings()).toMatchObject([['13:22', 'C in 4 min', ARRIVAL[2]]]);
  await syncTo(running(LATE, SECOND, NEXT));
  await screen.findByText('Your trip has changed');
});
