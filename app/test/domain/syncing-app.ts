// The sync workflows over files that are nothing but their header.
import { createHash } from 'node:crypto';
import { headerFrom } from '@offline-transit/timetable/queries';
import { Zone, addDays, dayOf } from '@offline-transit/timetable/time';
import { backend } from '@/core/domain';
import { fileStore, sha256 } from '@/core/download/file-store';
import { refusalOf } from '@/features/sync/domain/offer';
import { scheduleDevice } from '@/features/sync/domain/schedule-file';
import { restoreSchedule } from '@/features/sync/domain/swap';
import { syncWorkflows } from '@/features/sync/domain/sync-workflows';
import { offerOf } from '@/features/sync/domain/update-checks';
import { holder, memoryFiles } from './fakes';

export const FILE = '/db/latest.sqlite';

export let served, asked, disk, device;

export const announced = (text: string) => ({
  sizeBytes: text.length,
  sha256: createHash('sha256').update(text).digest('hex'),
});

const day = (date: string) => dayOf(`2027-${date}`);

/** Dates are of 2027, as `MM-DD`. `thin` holds runs of them. */
export function feed(id, first, last, { thin = [], name = id } = {}) {
  const tail = thin.find((run) => run[1] === last);
  return {
    id,
    name,
    firstDay: day(first),
    lastDay: day(last),
    thinDays: thin.map((run) => run.map(day)),
    from: `2027-${first}`,
    until: tail ? addDays(`2027-${tail[0]}`, -1) : `2027-${last}`,
  };
}

/** The last trip of each day ends at 01:30. */
export function publish(
  version: string,
  feeds = [feed('A', '01-01', '12-31')],
  { sample = false } = {},
) {
  const meta = {
    ...{ format: 1, version, name: 'Metro', sample, publishedAt: '2027-01-01' },
    validFrom: feeds.map(({ from }) => from).sort()[0],
    validUntil: feeds.map(({ until }) => until).sort()[0],
  };
  served[FILE] = JSON.stringify({ ...meta, feeds, latestSecond: 91_800 });
  served['/db/meta'] = JSON.stringify({ ...meta, ...announced(served[FILE]) });
}

/** `moment` is `MM-DD HH:MM`, in a zone eight hours behind UTC. */
export const setClock = (moment: string) =>
  jest
    .spyOn(Date, 'now')
    .mockReturnValue(Date.parse(`2027-${moment.replace(' ', 'T')}-08:00`));

export function launch() {
  const state = holder({ status: 'idle' });
  const schedules = holder({ schedule: null });
  const published = holder({ checkedAt: null, meta: null, refused: null });
  return {
    ...syncWorkflows(state, schedules, published),
    restore: () => restoreSchedule(schedules),
    state: state.getState,
    inUse: () => schedules.getState().schedule?.timetable.header.version,
    /** Why the published schedule is not offered, and whose times it lacks. */
    refusal() {
      const { meta, timetable } = schedules.getState().schedule;
      const offer = offerOf(published.getState(), meta);
      const why = offer && refusalOf(timetable, offer, Date.now() / 1000);
      return why && [why.kind, ...(why.feeds ?? []).map(({ id }) => id)];
    },
  };
}

export const stored = () => [...disk.files.values()].map(String);

export const storedVersions = () =>
  stored().map((text) => JSON.parse(text).version);

export const downloads = () => asked.filter((path) => path === FILE).length;

beforeEach(() => {
  let record = null;
  [served, asked, disk] = [{}, [], memoryFiles()];
  device = {
    readRecord: async () => record,
    writeRecord: async (text) => void (record = text),
    connect: async (_, bytes) => ({
      timetable: {
        header: headerFrom([{ json: Buffer.from(bytes).toString() }]),
        zone: new Zone('Test', [[0, -8 * 3600]]),
      },
      close: async () => {},
    }),
  };
  backend.set({
    async request(path) {
      if (served.offline) throw new Error('Network request failed');
      asked.push(path);
      return new Response(served[path]);
    },
  });
  fileStore.set(disk);
  sha256.set((bytes) => crypto.subtle.digest('SHA-256', bytes));
  scheduleDevice.set(device);
  setClock('03-15 12:00');
});

afterEach(() => jest.mocked(Date.now).mockRestore());
