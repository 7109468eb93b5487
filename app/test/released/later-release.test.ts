// The app as a later release: a new format, table, column and header key.
import { readFileSync } from 'node:fs';
import { screen } from '@testing-library/react-native';
import { syncSchedule, useSyncState } from '@/features/sync';
import { backend } from '../support/fakes/backend';
import { REVISED_SAMPLE, metaOf } from '../support/metro';
import {
  downloadPath,
  openSchedule,
  relaunch,
  restore,
} from '../support/phone';
import { renderApp } from '../support/render-app';
import { RELEASES, storedBy } from './releases';

jest.mock('../../../timetable/src/format/schema', () => {
  const now = jest.requireActual('../../../timetable/src/format/schema');
  return {
    ...now,
    FORMAT_VERSION: now.FORMAT_VERSION + 1,
    HEADER_DEFAULTS: { ...now.HEADER_DEFAULTS, addedKey: [] },
    TABLES: {
      ...now.TABLES,
      call: `${now.TABLES.call}, added INTEGER NOT NULL DEFAULT 7`,
      addedTable: 'id INTEGER PRIMARY KEY',
    },
  };
});

test.each(RELEASES)(
  'the schedule of %s opens offline, and stays as it is',
  async (release) => {
    restore(release);
    const offline = { installed: false, online: false };
    await renderApp('/schedule/central?mode=rail', offline);
    expect(await screen.findByTestId('day-ends')).toHaveTextContent(
      /^First\s05:16/,
    );

    const { sql, header } = openSchedule()!.timetable;
    expect(header).toMatchObject({ format: 1, addedKey: [] });
    expect(await sql.all('SELECT DISTINCT added FROM call')).toEqual([
      { added: 7 },
    ]);
    expect(await sql.all('SELECT * FROM addedTable')).toEqual([]);
    const { scheduleName, schedule } = storedBy(release);
    expect(readFileSync(downloadPath(scheduleName)).equals(schedule)).toBe(
      true,
    );
  },
);

test('a backend that still publishes the earlier format can be synced from', async () => {
  restore('0.1.1');
  backend.metro = REVISED_SAMPLE;
  await relaunch();
  await syncSchedule();
  expect(useSyncState.getState()).toEqual({ status: 'synced' });
  expect(openSchedule()!.meta).toEqual(metaOf(REVISED_SAMPLE));
});
