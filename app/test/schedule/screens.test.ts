import { fireEvent, screen, within } from '@testing-library/react-native';
import { renderApp, setAppState } from '../support/render-app';

const metro = {
  feeds: [
    {
      trips: [
        'A 08:00 > B 08:10 > C 08:20',
        'A 12:04 > B 12:14 > C 12:24',
        'A 13:00 > B 13:10',
        'A 25:00 > B > C 25:20',
      ],
    },
  ],
};
const find = (name: string | RegExp) => screen.findByRole('button', { name });

test('Lines leads to a line’s first and last trip and its stops', async () => {
  await renderApp('/lines', { metro, online: false });
  fireEvent.press(await find(/^Line R/));
  await screen.findByText('First trip · 08:00');
  expect(screen.getByText('Last trip · 01:00 (Thu)')).toBeTruthy();
  expect(screen.getAllByTestId('line-stop')).toHaveLength(3);
});

test('a departure is spoken as a sentence, and opens its trip', async () => {
  await renderApp('/schedule/A', { metro, online: false });
  await find('Line R to C, Thursday 01:00, Last of the day');
  await find(/^Line R to B, 13:00, in 1 hour, First to B, Last to B/);
  fireEvent.press(await find('Line R to C, 12:04, in 4 minutes'));
  await find('A, 12:04, Your stop');
  expect(
    screen.getAllByText('+ 10 min', { includeHiddenElements: true }),
  ).toHaveLength(2);
});

test('a blank time is approximate, in the whole day too', async () => {
  await renderApp('/schedule/B', { metro, online: false });
  expect(await screen.findByTestId('day-ends')).toHaveTextContent(
    /Last about 01:10 \(Thu\)$/,
  );
  fireEvent.press(await find('Whole day'));
  expect(await screen.findByText('~10')).toBeTruthy();
});

test('Now catches up on resume', async () => {
  await renderApp('/schedule/A', { metro, online: false });
  await find(/12:04, in 4 minutes/);
  await setAppState('background');
  jest.setSystemTime(Date.now() + 30 * 60_000);
  await setAppState('active');
  await find(/13:00, in 30 minutes/);
  expect(screen.queryByText('12:04')).toBeNull();
});

test('Station Info leads to the schedule', async () => {
  const app = await renderApp('/station/central', { online: false });
  fireEvent.press(await find('Schedule'));
  await screen.findByTestId('day-ends');
  expect(app.getPathname()).toBe('/schedule/central');
});

test('a crowded station opens on its next departures, in time order', async () => {
  const trips = [...'BCDEFGHIJKLMN'].map(
    (stop, index) => `A 12:${40 - index} > ${stop} 13:00`,
  );
  await renderApp('/schedule/A', { metro: { feeds: [{ trips }] } });
  await screen.findByText('Next departures');
  const [first, second] = screen.getAllByTestId('departure');
  expect(first).toHaveAccessibleName(/^Line R to N, 12:28/);
  expect(second).toHaveAccessibleName(/^Line R to M, 12:29/);
});

test('every minute of a long day opens its trip, also far from the hour', async () => {
  await renderApp('/schedule/central?mode=rail', { online: false });
  fireEvent.press(await find('Whole day'));
  const hours = await screen.findAllByTestId('poster-hour');
  const [dawn, night] = [within(hours[0]), within(hours.at(-1))];
  expect(dawn.getByRole('button', { name: /First of the day/ })).toBeTruthy();
  fireEvent.press(night.getByRole('button', { name: /Last of the day/ }));
  await screen.findAllByTestId('trip-stop');
});
