import { journeys, networkOf } from './network';
import { between, WEDNESDAY } from './rider';

const hourly = (...hours: number[]) =>
  hours.map((hour) => `A ${hour}:00 > Z ${hour}:30`);

describe('Arrive by', () => {
  const by = (time: string) => `by ${WEDNESDAY} ${time}`;

  test('lists the five latest that arrive in time, by arrival', async () => {
    const trips = hourly(10, 11, 12, 13, 14, 15, 16);
    expect(await journeys(trips, {}, by('15:30'))).toEqual(trips.slice(1, 6));
  });

  test('counts any second of its minute, and no later one', async () => {
    const trips = ['A 08:00 > Z 08:30:59', 'A 08:10 > Z 08:31'];
    expect(await journeys(trips, {}, by('08:30'))).toEqual([
      'A 08:00 > Z 08:30',
    ]);
  });

  test("leaves time for the feed's minimum, read in the way of travel", async () => {
    const trips = ['A 08:00 > B 08:10', 'C 08:15 > Z 08:30'];
    const transfers = ['B,C,2,300', 'C,B,2,120'];
    expect(
      await journeys(
        [...trips, 'A 08:01 > B 08:11'],
        { transfers },
        by('09:00'),
      ),
    ).toEqual([trips.join(', ')]);
  });

  test('finds the evening before', async () => {
    expect(
      await journeys(['A 23:50 > Z 24:20'], {}, 'by 2027-01-07 05:00'),
    ).toEqual(['A 23:50 > Z 00:20']);
  });
});

describe('Last trip', () => {
  const last = (trips: string[]) =>
    journeys(
      trips,
      { services: { S: between(20270105, 20270107) } },
      `last ${WEDNESDAY}`,
    );

  test('is the latest to leave, also after midnight', async () => {
    expect(
      await last([
        'A 05:00 > Z 05:30',
        'A 24:40 > Z 26:00',
        'A 25:00 > Z 25:30',
      ]),
    ).toEqual(['A 01:00 > Z 01:30']);
  });

  test("never waits for the next service day's trips", async () => {
    const trips = ['A 22:00 > B 22:10', 'B 22:20 > Z 22:30'];
    expect(
      await last([...trips, 'A 23:50 > B 24:00', 'B 05:00 > Z 05:10']),
    ).toEqual([trips.join(', ')]);
  });

  test('can be early in a day that runs for long', async () => {
    expect(await last(['A 05:00 > Z 05:30', 'B 30:00 > C 31:00'])).toEqual([
      'A 05:00 > Z 05:30',
    ]);
  });
});

describe('Later', () => {
  async function pages(trips: string[]) {
    const rider = await networkOf(trips);
    const found: string[][] = [];
    for (let when = `${WEDNESDAY} 07:00`; when;) {
      const { journeys, later } = await rider.plan('A', 'Z', when);
      found.push(journeys.map(rider.told));
      when = later && rider.moment({ at: later });
    }
    return found;
  }

  test('goes on where the list ends', async () => {
    const trips = hourly(10, 11, 12, 13, 14, 15, 16);
    expect(await pages(trips)).toEqual([trips.slice(0, 5), trips.slice(5), []]);
  });

  test('does not jump to a late direct trip that was kept in the list', async () => {
    const changes = [10, 11, 12, 13, 14, 15].map((hour) => [
      `A ${hour}:00 > B ${hour}:10`,
      `B ${hour}:20 > Z ${hour}:30`,
    ]);
    const [direct] = hourly(22);
    const told = changes.map((legs) => legs.join(', '));
    expect(await pages([...changes.flat(), direct])).toEqual([
      [...told.slice(0, 4), direct],
      [...told.slice(4), direct],
      [],
    ]);
  });
});
