import type { ComponentType } from 'react';
import * as screens from './screens';

/** A phone has every screen in its one bundle. */
export async function loadLaterScreens(): Promise<void> {}

export const laterScreen = (name: keyof typeof screens): ComponentType =>
  // eslint-disable-next-line import/namespace -- The type checks the name.
  screens[name];
