import { openBrowserAsync } from 'expo-web-browser';
import { logCause } from '@/core/domain';
import { copyDetails } from '@/core/failures';
import { showNotice } from '@/core/notice';
import { t } from '@/core/strings';

/** Opens an http(s) address in the in-app browser, or says that it could not. */
export function openWebPage(url: string): void {
  // In a browser, the site could otherwise steer the app's own tab.
  openBrowserAsync(url, { windowFeatures: { noopener: true } }).catch(
    (cause) => {
      logCause(cause, 'website');
      showNotice(t('settings.websiteFailed'), copyDetails(cause));
    },
  );
}
