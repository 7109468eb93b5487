import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { advance, renderApp } from '../support/render-app';
import { phone } from './fake-location';

/** A short walk north of the sample's Central. */
export const HERE = { latitude: 40.792, longitude: -124.1, accuracy: 10 };

export const position = (coords = {}, minutesAgo = 0) => ({
  coords: { ...HERE, ...coords },
  timestamp: Date.now() - minutesAgo * 60_000,
});

export async function press(name: string | RegExp) {
  fireEvent.press(screen.getAllByRole('button', { name })[0]!);
  await advance();
}

export async function moveTo(coords = {}) {
  await act(async () =>
    phone.positionWatches.forEach((hear) => hear(position(coords))),
  );
  await advance();
}

export async function tapNearest(now?: string) {
  const app = await renderApp('/stations', { online: false, now });
  await press('Nearest');
  return app;
}

export const rows = () => screen.queryAllByTestId('nearest-row');

/** Taps the row at `index`. */
export async function choose(index: number) {
  fireEvent.press(within(rows()[index]!).getAllByRole('button')[0]!);
  await advance();
}

/** The name of the station that is unfolded. */
export const unfolded = () =>
  screen
    .getByRole('button', { expanded: true })
    .props.accessibilityLabel.split(',')[0];
