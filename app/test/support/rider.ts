// What a rider does on any screen.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { syncSchedule } from '@/features/sync';
import { backend } from './fakes/backend';
import type { Metro } from './metro';
import { advance } from './render-app';

export const button = (name: string | RegExp) =>
  screen.findByRole('button', { name });

export async function tap(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advance();
}

/** Publishes `metro`, and syncs to it under the open screen. */
export async function syncTo(metro: Metro) {
  backend.metro = metro;
  await act(syncSchedule);
  await advance();
}
