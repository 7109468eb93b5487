import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { links } from '@/core/links';
import { renderApp } from '../support/render-app';

const IDS = [
  'de:08111:6115',
  'http://example.org/stops/1?a=b&c#d',
  'A%20B',
  'A%2520B',
  '100%',
  'a+b',
  'a\\b',
  '(a)',
  '[id]',
  'index',
];

test('a link opens its own stop, also where the id holds URL syntax', async () => {
  const stops = Object.fromEntries(
    IDS.map((id, index) => [id, { stop_name: `Place ${index}0` }]),
  );
  const trips = IDS.map((id) => `${id} 13:00 > Z 13:10`);
  await renderApp('/lines', { metro: { feeds: [{ trips, stops }] } });
  const titles = [];
  for (const id of IDS) {
    await act(async () => router.push(links.schedule(id, { mode: 'bus' })));
    const title = screen.queryByRole('heading', { name: /^Place/ });
    titles.push([id, title?.props.children]);
    await act(async () => router.back());
  }
  expect(titles).toEqual(IDS.map((id) => [id, stops[id]!.stop_name]));
});

test('a plain launch opens Lines, with nothing behind it for Back', async () => {
  const app = await renderApp('/');
  await screen.findByRole('button', { name: /Red Line/ });
  expect(app.getPathname()).toBe('/lines');
  expect(router.canGoBack()).toBe(false);
  expect(
    screen.getAllByText(/Red Line/, { includeHiddenElements: true }),
  ).toHaveLength(1);
});
