import { changesOf, type Journey } from '@offline-transit/timetable/queries';
import { describeShared, sharedFeeds } from '../support/shared-data';
import { riderOf, type Rider } from './rider';

/** Each station at which a leg ends or starts, but for the journey's own ends. */
const changedAt = ({ legs }: Journey) =>
  legs
    .flatMap(({ from, to }) => [from, to])
    .slice(1, -1)
    .map(({ stop }) => stop.station.name);

describeShared("New York's subway", () => {
  const MORNING = '2026-10-06 08:00';
  let rider: Rider;
  const route = (from: string, to: string, when = MORNING) =>
    rider.route(from, to, when, 'rail');

  beforeAll(async () => {
    rider = await riderOf(sharedFeeds('nyc/nyc-2026-subway'));
  }, 120_000);

  test('the J to the 2 at Fulton St takes 5 minutes', async () => {
    const { list } = await route('M23', '128', '2026-09-16 08:00');
    const changes = list
      .filter((journey) => changedAt(journey)[0] === 'Fulton St')
      .map(({ legs: [first, second] }) => ({
        needed: second.changeSeconds,
        enough: second.departure - first.arrival >= 300,
      }));
    expect(changes).not.toEqual([]);
    expect(changes).toEqual(changes.map(() => ({ needed: 300, enough: true })));
  });

  test('Bedford Av to Greenpoint Av goes by Lorimer St and Metropolitan Av', async () => {
    const { list } = await route('L08', 'G26');
    expect(changedAt(list[0])).toEqual(['Lorimer St', 'Metropolitan Av']);
  });

  test('103 St-Corona Plaza to Steinway St arrives at 08:16', async () => {
    const { list } = await route('706', 'G19');
    expect(rider.moment({ at: list[0].arrival })).toBe('2026-10-06 08:16');
  });

  test('Greenpoint Av to Yankee Stadium arrives before 09:00, under Other ways', async () => {
    const { others } = await route('G26', '414');
    expect(others[0].legs.at(-1)!.to.stop.station.name).toBe(
      '161 St-Yankee Stadium',
    );
    expect(changesOf(others[0])).toBeGreaterThan(1);
    expect(others[0].arrival).toBeLessThan(rider.instant('2026-10-06 09:00'));
  });
});

describeShared('Montpellier', () => {
  test('Juvignac to Jacou has a trip by tram', async () => {
    const rider = await riderOf(sharedFeeds('montpellier'));
    const { list } = await rider.route(
      '1249',
      '1219',
      '2026-01-21 08:00',
      'rail',
    );
    const [first, second] = list[0].legs;
    expect(
      [first.from, second.to].map(({ stop }) => stop.station.name),
    ).toEqual(['Juvignac', 'Jacou']);
    expect(list).toHaveLength(5);
    expect([first.departure, second.arrival].map(rider.clock)).toEqual([
      '08:10',
      '09:12',
    ]);
  });
});
