// The app's process without its screens.
import { cpSync, existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { launch, useLaunch } from '@/bootstrap/launch';
import { useScheduleStore, useStreetsStore } from '@/core/database';
import { downloadMap } from '@/features/maps/presentation/map-state';
import { syncSchedule, useSyncState } from '@/features/sync';
import { storedBy } from '../released/releases';
import { backend } from './fakes/backend';
import { device } from './fakes/device';
import { closeConnections } from './fakes/expo-sqlite';
import { resetStores } from './fakes/zustand';
import type { Metro } from './metro';

/** Ends the app's process: only what it saved remains. */
export function quit() {
  closeConnections();
  resetStores();
  device.killed = false;
  device.onCall = () => {};
}

export async function relaunch() {
  quit();
  await launch();
  return useLaunch.getState();
}

/** Publishes `metro`, then launches the app and downloads it. */
export async function install(metro: Metro) {
  backend.metro = metro;
  await relaunch();
  await syncSchedule();
  expect(useSyncState.getState()).toEqual({ status: 'idle' });
  backend.requests = [];
}

export async function installStreets() {
  await downloadMap('streets');
  expect(openStreetMap()).not.toBeNull();
  backend.requests = [];
}

/** Gives the phone what a release left on one. */
export function restore(release: string) {
  const { documents, storage } = storedBy(release);
  cpSync(documents, device.documents, { recursive: true });
  device.storage = new Map(Object.entries(storage));
}

export const openSchedule = () => useScheduleStore.getState().schedule;

export const openStreetMap = () => useStreetsStore.getState().open;

export const downloadPath = (name = '') =>
  join(device.documents, 'downloads', name);

export const downloadedFiles = () =>
  existsSync(downloadPath()) ? readdirSync(downloadPath()).sort() : [];
