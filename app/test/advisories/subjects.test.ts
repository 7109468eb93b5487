import { ADVISORIES, type Subject } from '@offline-transit/timetable/contract';
import { screen } from '@testing-library/react-native';
import { namedStations } from '@/features/advisories/domain/subjects';
import { backend } from '../support/fakes/backend';
import type { Metro } from '../support/metro';
import { openSchedule } from '../support/phone';
import { renderApp, reopenApp } from '../support/render-app';
import { button, syncTo, tap } from '../support/rider';
import { SCREEN, advisory, serve } from './served';

/** Bus 4 and tram 7 leave Mill St, under these ids. */
const edition = (bus: string, tram: string, mill: string): Metro => ({
  feeds: [
    {
      trips: [
        { calls: `${mill} 08:00 > Zoo 08:10`, route_id: bus },
        { calls: `${mill} 09:00 > Pier 09:10`, route_id: tram },
      ],
      stops: { [mill]: { stop_name: 'Mill St' } },
      routes: {
        [bus]: { route_short_name: '4' },
        [tram]: { route_short_name: '7', route_type: 0 },
      },
    },
  ],
});
const OLD = edition('a', 'b', 'old');
const NEW = edition('b', 'c', 'new');

const bus = (id: string, label = '4'): Subject => ({
  routeId: id,
  line: { id, label, longName: '', agencyName: 'Test Transit', mode: 'bus' },
});
const busStop = (id: string, name: string, lat: number): Subject => ({
  stopId: id,
  station: { id, name, code: null, lat, lon: -118, modes: ['bus'] },
});
const about = (title: string, ...subjects: Subject[]) =>
  advisory(title, { subjects });

async function linesWithBanner(...ids: string[]) {
  const found = [];
  for (const id of ids) {
    await reopenApp(`/line/${id}`);
    await button('Add to Favorites');
    if (screen.queryByTestId('advisory-line')) found.push(id);
  }
  return found;
}

async function fetched(...advisories: object[]) {
  serve(...advisories);
  await renderApp(SCREEN, { metro: OLD });
  await screen.findAllByTestId('advisory');
}

test.each<[string, Subject, string[]]>([
  ['a later edition’s id, which is another line’s here', bus('b'), ['a']],
  ['a line that this file lacks, under an id it has', bus('a', '9'), []],
  ['an id that only this file knows', { routeId: 'a' }, ['a']],
  ['route type', { routeType: 0 }, ['b']],
  ['agency', { agencyId: 'new', agencyName: 'Test Transit' }, ['a', 'b']],
  ['another agency', { agencyId: 'F', agencyName: 'Ferries' }, []],
  ['another feed’s route type', { routeType: 3, feed: 'coaches' }, []],
])('the banner goes by %s', async (_, subject, lines) => {
  await fetched(about('Works', subject));
  expect(await linesWithBanner('a', 'b')).toEqual(lines);
});

test('a cached list still finds its line after every id has changed', async () => {
  await fetched(about('Works', bus('a')));
  await syncTo(NEW);
  backend.online = false;
  expect(await linesWithBanner('b', 'c')).toEqual(['b']);
});

test.each<[Subject, string]>([
  [busStop('new', 'MILL ST', 34), 'Mill St'],
  [{ stopId: 'old' }, 'Mill St'],
  [busStop('Zoo', 'Airport', 35), 'Airport'],
  [bus('z', '9'), 'Line 9'],
])('the card of %j names %s', async (subject, name) => {
  await fetched(about('Closed', subject));
  await screen.findByText(name);
  expect(screen.getByTestId('advisory')).toHaveTextContent(
    `Closed${name}Until further notice`,
  );
});

test('at a station of both modes, a bus’s advisory is for bus riders', async () => {
  await renderApp(SCREEN, { metro: OLD });
  const [closed] = ADVISORIES.parse([
    about('Closed', { routeId: 'a', stopId: 'old' }, { stopId: 'old' }),
  ]);
  expect(await namedStations(openSchedule()!.timetable, closed!)).toMatchObject(
    [
      { station: { id: 'old' }, modes: ['bus'] },
      { station: { id: 'old' }, modes: ['rail', 'bus'] },
    ],
  );
});

test('the list follows the mode switch, and sets the other mode’s apart', async () => {
  const headings = async () =>
    (await screen.findAllByRole('heading'))
      .map(({ props }) => props.children)
      .slice(1);
  await fetched(
    about('Pole', busStop('Zoo', 'Zoo', 34.009)),
    about('Wires', { routeType: 0 }),
    about('Fares'),
  );
  expect(await headings()).toEqual([
    'Wires',
    'Fares',
    'Bus advisories',
    'Pole',
  ]);
  await reopenApp('/lines');
  await tap('Bus', 'radio');
  await reopenApp(SCREEN);
  expect(await headings()).toEqual([
    'Pole',
    'Fares',
    'Rail advisories',
    'Wires',
  ]);
});
