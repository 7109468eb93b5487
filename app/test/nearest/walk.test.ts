import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { walkToStop } from '@offline-transit/timetable/streets';
import { screen } from '@testing-library/react-native';
import { writePbf } from '../../../server/src/osm/write-pbf';
import { placed, point } from '../../../server/test/support/feed';
import { runFolder } from '../support/metro';
import { advance, renderApp } from '../support/render-app';
import { resetPhone } from './fake-location';
import { choose, moveTo, press, rows } from './rider';

jest.mock('expo-location', () => jest.requireActual('./fake-location'));
jest.mock('@offline-transit/timetable/streets', () => {
  const real = jest.requireActual('@offline-transit/timetable/streets');
  return { ...real, walkToStop: jest.fn(real.walkToStop) };
});
beforeEach(resetPhone);

// A lies 200 m north, but the only street goes round by a bridge, 400 m east.
const street = [point(0), point(0, 400), point(200, 400), point(200)];
const streets = join(runFolder(), 'bridge.osm.pbf');
writeFileSync(
  streets,
  writePbf([
    ...street.map((at, index) => ({ type: 'node', id: index + 1, ...at })),
    {
      type: 'way',
      id: 1,
      refs: [1, 2, 3, 4],
      tags: { highway: 'residential' },
    },
  ]),
);
const feed = {
  trips: ['A 12:05 > B 12:10 > C 12:30', 'A 12:20 > B 12:25 > C 12:45'],
  stops: { A: placed(200), B: placed(0, 300), C: placed(200, 400) },
};

async function standAt({ lat, lon }, downloaded = true) {
  const metro = { feeds: [feed], streets };
  await renderApp('/stations', { metro, streets: downloaded });
  await press('Nearest');
  await moveTo({ latitude: lat, longitude: lon });
  await advance();
}

const holdNextWalk = () =>
  jest.mocked(walkToStop).mockReturnValueOnce(new Promise(() => {}));
const summary = () => screen.getByTestId('walk-summary');
const FIRST_CAUGHT = /12:05, in 5 minutes, then 12:20/;

test('the path says what is missed, and the row keeps the straight line', async () => {
  await standAt(point(0));
  expect(rows()[0]).toHaveTextContent(/^1A200 m3 min walk/);
  expect(summary()).toHaveTextContent(/^(99\d|100\d) m on foot13 min · north$/);
  screen.getByLabelText(/12:05, in 5 minutes, Leaves before you arrive/);
});

test('without the street map, it is a straight line and says so', async () => {
  await standAt(point(0), false);
  expect(summary()).toHaveTextContent(/^Straight line/);
  screen.getByLabelText(FIRST_CAUGHT);
});

test('so it is for a rider who is off the street map', async () => {
  await standAt(point(-3000));
  expect(summary()).toHaveTextContent(/^Straight line/);
});

test('the walk stays while the next is found from a new fix', async () => {
  await standAt(point(0));
  holdNextWalk();
  await moveTo({ latitude: 34, longitude: point(0, 20).lon });
  expect(rows()[0]).toHaveTextContent(/^1A201 m.* m on foot/);
});

test('a station waits for no walk, and never shows another’s', async () => {
  await standAt(point(0));
  holdNextWalk();
  await choose(1);
  screen.getByRole('button', { name: 'Walk to B' });
  screen.getByLabelText(/12:10, in 10 minutes, then/);
  expect(summary()).toHaveTextContent(/^east$/);
});
