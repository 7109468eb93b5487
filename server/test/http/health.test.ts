import { APRIL, MARCH, edition, operator } from '../editions/operator';
import { instant } from '../publish/published';
import { writeFolder } from '../support/feed';
import { backend, getJson } from './loopback';

const YEAR = edition('08:00', 20260101, 20261231);
const RAN_OUT = 'The schedule ran out after 2026-03-31.';
const none = (date: string) => `The feed "bus" has no timetable for ${date}.`;

/** Three trips of four end with March, and the calendar runs on. */
const THINNING = {
  trips: ['08', '09', '10', '11'].map((hour, at) => ({
    calls: `A ${hour}:00 > B ${hour}:30`,
    service_id: at ? 'S' : 'ON',
  })),
  services: { S: { start_date: 20260301, end_date: 20260331 } },
};
const HOLIDAY = {
  ...MARCH,
  files: {
    'calendar_dates.txt': [
      { service_id: 'S', date: 20260317, exception_type: 2 },
    ],
  },
};

async function served(feeds, moment: string, options = {}) {
  const { out, buildAll } = operator();
  await buildAll('2026-03-01', feeds);
  const now = () => instant(`${moment}:00-07:00`);
  return backend({ dataDir: out, now, ...options });
}

test.each([
  ['its last evening', { bus: MARCH }, '2026-03-31T23:59', []],
  ['a holiday', { bus: HOLIDAY }, '2026-03-17T12:00', []],
  ['its next edition', { bus: [MARCH, APRIL] }, '2026-04-01T12:00', []],
  [
    'the night after its last day',
    { bus: edition('24:30', 20260301, 20260331) },
    '2026-04-01T00:00',
    [RAN_OUT, none('2026-04-01')],
  ],
  ['a day before it', { bus: APRIL }, '2026-03-31T12:00', [none('2026-03-31')]],
  [
    'a gap between editions',
    { bus: [MARCH, edition('09:00', 20260410, 20260430)] },
    '2026-04-05T12:00',
    [none('2026-04-05')],
  ],
  [
    'the end of one feed',
    { rail: YEAR, bus: MARCH },
    '2026-04-05T12:00',
    [RAN_OUT, none('2026-04-05')],
  ],
  [
    'a calendar that runs on thinly',
    { bus: THINNING },
    '2026-04-05T12:00',
    [RAN_OUT, 'The feed "bus" has little or no service for 2026-04-05.'],
  ],
])("a schedule's health on %s", async (_, feeds, moment, messages) => {
  const response = await fetch(`${await served(feeds, moment)}/health`);
  const ok = messages.length === 0;
  expect([response.status, await response.json()]).toEqual([
    ok ? 200 : 503,
    {
      ok,
      problems: messages.map((message) => ({ check: 'schedule', message })),
    },
  ]);
});

test.each(['/health', '/health/', '/health?from=monitor'])(
  "%s is never cached, and never the web app's page",
  async (path) => {
    const webDir = writeFolder({ 'index.html': '<p>App</p>' });
    const url = await served({ bus: MARCH }, '2026-05-01T12:00', { webDir });
    const { status, headers } = await fetch(url + path, { method: 'HEAD' });
    expect([status, headers.get('cache-control')]).toEqual([503, 'no-store']);
    expect(await getJson(url + path)).toMatchObject({ ok: false });
  },
);
