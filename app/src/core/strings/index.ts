import { createInstance } from 'i18next';
import * as en from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: { en: { translation: { ...en } } },
  initAsync: false,
  // React Native draws strings as text, so nothing needs escaping.
  interpolation: { escapeValue: false },
});

/** Every word that the app shows or speaks comes from the catalogue. */
export const t = i18n.getFixedT('en');

type Parts = (string | false | null | undefined)[];

/** Joins the parts of a spoken sentence, leaving out those that are absent. */
export const spoken = (...all: Parts): string => all.filter(Boolean).join(', ');

/** The same for facts on one line. */
export const dotted = (...all: Parts): string =>
  all.filter(Boolean).join(' · ');

/** The same for a title and what follows it. */
export const sentences = (...all: Parts): string =>
  all.filter(Boolean).join('. ');

/** "480 KB" or "3.2 MB", counted in thousands as phones do. */
export function sizeText(bytes: number): string {
  return bytes > 999_000
    ? t('sync.megabytes', { value: (Math.ceil(bytes / 1e5) / 10).toFixed(1) })
    : t('sync.kilobytes', { value: Math.ceil(bytes / 1e3) });
}
