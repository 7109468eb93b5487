import { fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { renderApp } from '../support/render-app';

jest.mock('expo-clipboard', () => ({
  setStringAsync: jest.fn(async () => true),
}));

jest.mock('@/app/line/[id]', () => ({
  __esModule: true,
  default() {
    throw new Error('A fault in the screen');
  },
}));

test.each([
  ['Go to Lines', '/lines'],
  ['Settings', '/settings'],
])('a screen that crashes offers "%s"', async (name, path) => {
  // React reports the errors that it catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const app = await renderApp('/line/red');
  await screen.findByText('This screen ran into a problem');

  fireEvent.press(screen.getByRole('button', { name }));
  await screen.findAllByText(/Red Line|Check for update/);
  expect(app.getPathname()).toBe(path);
});

test('a screen that crashes offers its details', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await renderApp('/line/red');
  fireEvent.press(await screen.findByRole('button', { name: 'Copy details' }));
  await screen.findByText(/^Details copied/);
  expect(setStringAsync).toHaveBeenCalledWith(
    expect.stringContaining('A fault in the screen'),
  );
});
