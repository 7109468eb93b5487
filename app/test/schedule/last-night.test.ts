import { screen } from '@testing-library/react-native';
import { resetPhone } from '../nearest/fake-location';
import { moveTo, press } from '../nearest/rider';
import { renderApp, resumeAfter } from '../support/render-app';

jest.mock('expo-location', () =>
  jest.requireActual('../nearest/fake-location'),
);
beforeEach(resetPhone);

const ending = {
  trips: ['A 08:00 > B 08:10', 'A 25:30 > B 25:40'],
  services: { S: { start_date: 20261001, end_date: 20261018 } },
};
const open = (url: string, feeds = [ending]) =>
  renderApp(url, {
    metro: { feeds },
    now: '2026-10-19T00:20:00-07:00',
    online: false,
  });
const UNCOVERED = /No schedule for|does not cover|are missing/;

test.each(['/schedule/A', '/station/A', '/route?from=A&to=B', '/stations'])(
  '%s gives the last night’s trips, and says that nothing is known after them',
  async (url) => {
    await open(url);
    if (url === '/stations') {
      await press('Nearest');
      await moveTo({ latitude: 34, longitude: -118 });
    }
    await screen.findAllByText(/01:30/, { includeHiddenElements: true });
    screen.getByText('No times are known after Sunday’s service.');
    expect(screen.queryAllByText(UNCOVERED)).toEqual([]);
  },
);

test('once they have left, the date has no schedule', async () => {
  await open('/schedule/A');
  await resumeAfter(71 * 60_000);
  screen.getByText('No schedule for Monday 19 Oct 2026');
  expect(screen.queryByText(/No times are known/)).toBeNull();
});

test('where another agency runs on, the one that ends is named', async () => {
  await open('/schedule/station:Old:A', [
    { id: 'Old', ...ending },
    { id: 'New', trips: ['A 09:00 > B 09:10'] },
  ]);
  await screen.findByText(
    'No times for Old Transit are known after Sunday’s service.',
  );
  expect(screen.getAllByTestId('departure')).toHaveLength(2);
  expect(screen.queryByText(UNCOVERED)).toBeNull();
});
