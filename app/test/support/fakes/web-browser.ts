// The native half of expo-web-browser.
import { Platform } from 'react-native';

/** How long Safari's view takes to slide in. */
const PRESENTING_MS = 400;

const newBrowser = () => ({
  /** An Android phone may have none. */
  installed: true,
  /** The addresses of the pages that lie over the app. */
  pages: [] as string[],
  presenting: false,
});

export const browser = newBrowser();

export const replaceBrowser = () => Object.assign(browser, newBrowser());

async function openBrowserAsync(url: string) {
  if (browser.presenting) return { type: 'locked' };
  // Both compare the scheme as it is written.
  if (!/^https?:/.test(url) || !browser.installed) {
    throw new Error('Nothing can open this address');
  }
  browser.pages.push(url);
  if (Platform.OS === 'android') return { type: 'opened' };
  browser.presenting = true;
  setTimeout(() => (browser.presenting = false), PRESENTING_MS);
  // iOS answers only when the rider closes the page.
  return new Promise(() => {});
}

export default { openBrowserAsync };
