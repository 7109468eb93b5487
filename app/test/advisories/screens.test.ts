import { screen } from '@testing-library/react-native';
import { backend, json, silence } from '../support/fakes/backend';
import { advance, renderApp, reopenApp } from '../support/render-app';
import { tap } from '../support/rider';
import { SCREEN, advisory, serve } from './served';

beforeEach(() => {
  const both = {
    body: '<b>Allow more time.</b>',
    activeFrom: '2026-10-14T14:00:00Z',
  };
  serve(
    advisory('Detour', {
      ...both,
      routeIds: ['2'],
      activeTo: '2026-10-14T20:00:00Z',
    }),
    advisory('Lift', { ...both, routeIds: ['red', 'green'] }),
  );
});

test('a line’s banner opens the list on that line’s advisories', async () => {
  await renderApp('/line/green');
  await screen.findByTestId('advisory-line');
  await tap('Advisory, Lift');
  const [first, second] = await screen.findAllByTestId('advisory');
  expect(first).toHaveTextContent(
    'LiftRGFrom 14 Oct 2026, 07:00, until further notice<b>Allow more time.</b>',
  );
  expect(second).toHaveTextContent(/^Detour/);
});

test('a line’s banner follows the date shown', async () => {
  serve(
    advisory('Works', {
      routeIds: ['green'],
      activeFrom: '2026-10-17T07:00:00Z',
    }),
  );
  await renderApp('/line/green?date=2026-10-17');
  await screen.findByTestId('advisory-line');
  await tap(/^Back to/);
  expect(screen.queryByTestId('advisory-line')).toBeNull();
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

test('an empty list is as old as its last good reading, also after a 304', async () => {
  let readAt = '2026-10-14T18:55:00Z';
  backend.routes['/advisories'] = ({ ifNoneMatch }) =>
    new Response(ifNoneMatch ? null : '[]', {
      status: ifNoneMatch ? 304 : 200,
      headers: { etag: 'W/"1"', 'advisories-updated-at': readAt },
    });
  await renderApp(SCREEN);
  await screen.findByText('Last updated 14 Oct 2026, 11:55');

  readAt = '2026-10-14T18:58:00Z';
  await tap('Refresh');
  await screen.findByText('Last updated 14 Oct 2026, 11:58');
  expect(backend.requests.pop()?.ifNoneMatch).toBe('W/"1"');
  expect(screen.getByText('No advisories')).toBeTruthy();
});

test('a source that was never read is not "No advisories"', async () => {
  backend.routes['/advisories'] = () =>
    new Response('[]', { headers: { 'advisories-unread-sources': '1' } });
  await renderApp(SCREEN);
  await screen.findByText('Some advisories may be missing');
  expect(screen.queryByText('No advisories')).toBeNull();
});
