import { screen } from '@testing-library/react-native';
import type { FeedSpec } from '../../../server/test/support/feed';
import { renderApp, reopenApp } from '../support/render-app';
import { tap } from '../support/rider';

/** Stars what each link shows, and opens Favorites offline. */
export async function starred(urls: string[], ...feeds: FeedSpec[]) {
  await renderApp('/lines', { metro: { feeds }, online: false });
  for (const url of urls) {
    await reopenApp(url);
    await tap('Add to Favorites');
    await screen.findByText('Saved to Favorites');
  }
  return reopenApp('/favorites');
}

export const journey = () => screen.findByTestId('next-journey');
