import {
  filterLines,
  findStops,
  nearestStations,
  type Mode,
} from '@offline-transit/timetable/queries';
import { describeShared, sharedFeeds } from '../support/shared-data';
import { riderOf, type Rider } from './rider';

async function nearestNames(
  { timetable }: Rider,
  lat: number,
  lon: number,
  mode: Mode,
) {
  const found = await nearestStations(timetable, { lat, lon }, mode);
  return found.map(({ station }) => station.name);
}

describeShared('Montpellier', () => {
  const COMEDIE = 'S5426';
  let rider: Rider;
  const trams = (stop: string, from: string) =>
    rider.schedule(stop, from, 'rail');

  beforeAll(async () => {
    rider = await riderOf(sharedFeeds('montpellier'));
  });

  test('a Saturday at Comédie has 556 trams in 6 groups', async () => {
    const { departures, groups, serviceDay } = await trams(
      COMEDIE,
      '2026-01-24 04:00',
    );
    expect([departures.length, groups.length]).toEqual([556, 6]);
    expect([serviceDay[0], serviceDay.at(-1)].map(rider.moment)).toEqual([
      '2026-01-24 05:03',
      '2026-01-25 02:26',
    ]);
  });

  test("at 00:30 on Sunday, tonight's last is 02:26", async () => {
    const { ends } = await trams(COMEDIE, '2026-01-25 00:30');
    expect(rider.moment(ends.last)).toBe('2026-01-25 02:26');
  });

  test("line 2's 21:32 to Sablassou is not the line's last", async () => {
    const { departures } = await trams(COMEDIE, '2026-01-24 21:32');
    expect(
      departures.filter(({ group }) => group.headsign.includes('Sablassou')),
    ).toMatchObject([
      { at: rider.instant('2026-01-24 21:32'), last: true, lastOfLine: false },
    ]);
  });

  test('line 1 is signed for Mosson, not for the next stop', async () => {
    const { groups } = await trams(COMEDIE, '2026-01-24');
    const signs = groups.map(({ group }) => group.headsign);
    expect(signs).toContain('MONTPELLIER - Mosson');
    expect(signs).not.toContain('Corum');
  });

  test('line 4 circles both ways under one headsign, in two groups', async () => {
    const { station } = (
      await nearestStations(
        rider.timetable,
        { lat: 43.614, lon: 3.882 },
        'rail',
      )
    )[0];
    const { groups } = await trams(station.id, '2026-01-21');
    const vias = groups
      .map(({ group }) => group)
      .filter(
        (g) => g.line.label === '4' && g.headsign.includes('Garcia Lorca'),
      )
      .map((group) => group.via);
    expect(vias).toEqual([expect.any(String), expect.any(String)]);
    expect(vias[0]).not.toBe(vias[1]);
  });

  test('there are 5 tram and 37 bus lines', () => {
    const count = (mode: 'rail' | 'bus') =>
      filterLines(rider.timetable, mode, '').length;
    expect([count('rail'), count('bus')]).toEqual([5, 37]);
  });

  test('search finds stations without accents and in any order', async () => {
    expect(await rider.names('comedie', 'rail')).toEqual(['Comédie']);
    expect(await rider.names('roch gare', 'rail')).toContain('Gare Saint-Roch');
  });

  test('the five trams nearest the Place de la Comédie', async () => {
    const from = { lat: 43.6085, lon: 3.8795 };
    const found = await nearestStations(rider.timetable, from, 'rail');
    expect(found.map(({ station }) => station.name)).toEqual([
      'Comédie',
      'Gare Saint-Roch',
      'Observatoire',
      'Du Guesclin',
      'Gare Saint-Roch - République',
    ]);
    expect([found[0].distanceM, found[4].distanceM]).toEqual([24, 362]);
  });

  test('a bus terminus is measured to the pole with departures', async () => {
    const from = { lat: 43.6345, lon: 3.922 };
    const [first] = await nearestStations(rider.timetable, from, 'bus');
    expect(first.distanceM).toBe(133);
  });

  test('Camp du Soleil, a parent on each side of the road, shows once', async () => {
    const names = await nearestNames(rider, 43.7494, 3.9603, 'bus');
    expect(names.filter((name) => name === 'Camp du Soleil')).toHaveLength(1);
  });
});

describeShared('New York', () => {
  test('by rail, no yard is a station, and Grand Central-42 St is one', async () => {
    const rider = await riderOf([
      ...sharedFeeds('nyc/nyc-2026-mnr'),
      ...sharedFeeds('nyc/nyc-2026-subway'),
    ]);
    expect(await nearestNames(rider, 40.8365, -73.9295, 'rail')).not.toContain(
      'Highbridge Yard',
    );
    expect(await rider.names('highbridge', 'rail')).toEqual([]);
    expect(await rider.names('grand central 42', 'rail')).toEqual([
      'Grand Central-42 St',
    ]);
    expect(await rider.names('wall st', 'rail')).toEqual([
      'Wall St',
      'Wall St',
    ]);
  }, 120_000);

  test('by bus, the ferry terminal shows once, and no expressway at all', async () => {
    const rider = await riderOf(sharedFeeds('nyc/nyc-2026-bus-si'));
    const [ferry, ...others] = await nearestNames(
      rider,
      40.6437,
      -74.0736,
      'bus',
    );
    expect(ferry).toBe('SAINT GEORGE FERRY');
    expect(others.join()).not.toMatch(/RAMP/);
    const { id } = await rider.station('202538');
    expect((await findStops(rider.timetable, id)).stops).toHaveLength(18);
    expect(await rider.names('gowanus exp')).toEqual([]);
  }, 120_000);
});

describeShared('other real feeds', () => {
  test.each([
    ['mulhouse', 30],
    ['okayama-ryobi', 24],
  ])('%s has %d lines', async (feed, count) => {
    const { timetable } = await riderOf(sharedFeeds(feed));
    expect(timetable.lines).toHaveLength(count);
  });

  test("Mexico City's Metro Politécnico is one station, east and west", async () => {
    const { station } = await riderOf(sharedFeeds('mexico'));
    expect(await station('18182')).toEqual(await station('18186'));
  });

  test("Okayama's tram has no weekday trips after 22 August, and says so", async () => {
    const rider = await riderOf(sharedFeeds('okayama-tram'));
    const thin = async (date: string) =>
      (await rider.schedule('岡山駅前#0', date)).coverage.thin.length;
    expect([await thin('2025-08-22'), await thin('2025-08-25')]).toEqual([
      0, 1,
    ]);
  });
});
