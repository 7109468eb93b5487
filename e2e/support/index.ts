export { expect } from '@playwright/test';
export {
  metaOf,
  NOW,
  REVISED_SAMPLE,
  SAMPLE,
} from '../../app/test/support/metro';
export type { App } from './app';
export { expectAccessible } from './axe';
export { test } from './fixtures';
export { fakeNotifications } from './notifications';
export { realMetro, sharedPath } from './real-feeds';
