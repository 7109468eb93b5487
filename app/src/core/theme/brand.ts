import Constants from 'expo-constants';

/** What the agency has set. `app.config.ts` checks it at build time. */
export const brand: { name?: string; color?: string } =
  Constants.expoConfig?.extra?.brand ?? {};
