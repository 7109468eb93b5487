// What a rider does and sees on Route.
import { screen } from '@testing-library/react-native';
import type { FeedSpec } from '../../../server/test/support/feed';
import { renderApp } from '../support/render-app';

export const on = (route_id: string, ...trips: string[]) =>
  trips.map((calls) => ({ route_id, calls }));

/** Makes these routes trams. Any other is a bus. */
export const trams = (...ids: string[]) =>
  Object.fromEntries(ids.map((id) => [id, { route_type: 0 }]));

/** @param now A day of October 2026 and a time, such as `15T00:20`. */
export const openRoute = (feed: FeedSpec, query: string, now = '14T12:00') =>
  renderApp(`/route?${query}`, {
    metro: { feeds: [feed] },
    online: false,
    now: `2026-10-${now}:00-07:00`,
  });

/** Each journey's spoken sentence, from the top. */
export const rows = (): string[] =>
  screen
    .queryAllByTestId('journey-row')
    .map(({ props }) => props.accessibilityLabel);

export const departures = () =>
  rows().map((row) => /Leaves (.+?), arrives/.exec(row)![1]);
