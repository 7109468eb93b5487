import { screen } from '@testing-library/react-native';
import { SCREEN, advisory, serve } from '../advisories/served';
import { browser, replaceBrowser } from '../support/fakes/web-browser';
import { advance, renderApp, resumeAfter } from '../support/render-app';
import { tap } from '../support/rider';

jest.mock('expo-web-browser/build/ExpoWebBrowser', () =>
  jest.requireActual('../support/fakes/web-browser'),
);

const LIFT = 'https://transit.example/Lift?a=1#b';

// The app remembers when it last opened a page, so no two tests share a minute.
let minutes = 0;
beforeEach(() => {
  replaceBrowser();
  jest.setSystemTime(Date.now() + ++minutes * 60_000);
});

describe.each([
  ['/settings', 'Official website', 'https://example.org/'],
  [SCREEN, 'More information: Lift', LIFT],
])('on %s', (screenUrl, link, page) => {
  beforeEach(async () => {
    serve(advisory('Lift', { url: LIFT }));
    await renderApp(screenUrl);
  });

  test('a link opens over the screen, and again once it is closed', async () => {
    await tap(link);
    expect(browser.pages.splice(0)).toEqual([page]);
    await advance(1000);
    await resumeAfter(1000);
    expect(screen).toHavePathname(screenUrl);
    await tap(link);
    expect(browser.pages).toEqual([page]);
  });

  test('a double tap opens one page', async () => {
    await tap(link);
    await advance(200);
    await tap(link);
    expect(browser.pages).toEqual([page]);
    expect(screen.queryByText(/could not be opened/)).toBeNull();
  });

  test('a failure is said, with its details', async () => {
    browser.installed = false;
    await tap(link);
    await screen.findByText('The website could not be opened.');
    expect(screen.getByText('Copy details')).toBeTruthy();
  });
});

test('a scheme in capitals opens, and one that is not the web’s has no link', async () => {
  serve(
    advisory('Lift', { url: 'HTTPS://transit.example/Lift' }),
    advisory('Call', { url: 'tel:511' }),
  );
  await renderApp(SCREEN);
  await tap(/^More information/);
  expect(screen.getByText('Call')).toBeTruthy();
  expect(browser.pages).toEqual(['https://transit.example/Lift']);
});
