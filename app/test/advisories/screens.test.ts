import { screen } from '@testing-library/react-native';
import { backend, json, silence } from '../support/fakes/backend';
import { advance, renderApp, reopenApp } from '../support/render-app';
import { tap } from '../support/rider';

const SCREEN = '/settings/advisories';

const advisory = (title: string, routeIds: string[], changes = {}) => ({
  id: title,
  title,
  body: '<b>Allow more time.</b>',
  routeIds,
  activeFrom: '2026-10-14T14:00:00Z',
  activeTo: '2026-10-14T20:00:00Z',
  fetchedAt: '2026-10-14T18:55:00Z',
  ...changes,
});

beforeEach(() => {
  backend.routes['/advisories'] = () =>
    json([
      advisory('Detour', ['2']),
      advisory('Lift', ['red', 'green'], { activeTo: null }),
    ]);
});

test('a line’s banner opens the list on that line’s advisories', async () => {
  await renderApp('/line/green');
  await screen.findByText('1 advisory on this line');
  await tap('View advisories');
  const [first, second] = await screen.findAllByTestId('advisory');
  expect(first).toHaveTextContent(
    'LiftRGFrom 14 Oct 2026, 07:00, until further notice<b>Allow more time.</b>',
  );
  expect(second).toHaveTextContent(/^Detour/);
});

test('after ten silent seconds the cached list stands, with what has ended marked', async () => {
  await renderApp(SCREEN);
  await screen.findByText('Detour');
  backend.routes['/advisories'] = silence;
  jest.setSystemTime(Date.now() + 2 * 3600_000);
  await reopenApp(SCREEN);
  await advance(10_000);
  expect(screen.getByText('Advisories could not be updated')).toBeTruthy();
  expect(screen.getByText('Last updated 14 Oct 2026, 11:55')).toBeTruthy();
  expect(screen.getAllByText('Ended')).toHaveLength(1);
});

test('a list never fetched is not an empty list', async () => {
  backend.routes['/advisories'] = () => json([]);
  await renderApp(SCREEN, { online: false });
  await screen.findByText('Advisories could not be loaded');
  expect(screen.queryByText('No advisories')).toBeNull();

  backend.online = true;
  await tap('Retry');
  await screen.findByText('No advisories');
  expect(screen.getByText('Last updated 14 Oct 2026, 12:00')).toBeTruthy();
});
