import { t } from '.';

/** "480 KB" or "3.2 MB", counted in thousands as phones do. */
export function sizeText(bytes: number): string {
  return bytes > 999_000
    ? t('sync.megabytes', { value: (Math.ceil(bytes / 1e5) / 10).toFixed(1) })
    : t('sync.kilobytes', { value: Math.ceil(bytes / 1e3) });
}
