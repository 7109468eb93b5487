import { openBrowserAsync } from 'expo-web-browser';
import { logCause } from '@/core/domain';
import { copyDetails } from '@/core/failures';
import { showNotice } from '@/core/notice';
import { t } from '@/core/strings';
import { DOUBLE_TAP_MS } from '@/core/use-tap-pause';

let openedAt = 0;

/** Opens an http(s) address in the in-app browser, or says that it could not. */
export function openWebPage(url: string): void {
  // Android would open a second browser over the first.
  if (Math.abs(Date.now() - openedAt) < DOUBLE_TAP_MS) return;
  openedAt = Date.now();
  // Both phones refuse a scheme in capitals, which a feed may have.
  const address = url.replace(/^\w+/, (scheme) => scheme.toLowerCase());
  // In a browser, the site could otherwise steer the app's own tab.
  openBrowserAsync(address, { windowFeatures: { noopener: true } }).catch(
    (cause) => {
      logCause(cause, 'website');
      showNotice(t('settings.websiteFailed'), copyDetails(cause));
    },
  );
}
