import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { stationsMatching } from '@offline-transit/timetable/queries';
import { between } from '../rules/rider';
import { ENGLISH, french, stopName, translation } from '../support/translated';
import { everyDeparture, operator } from './operator';

const month = (number: number, rows = ENGLISH) =>
  french(
    [
      ...rows,
      translation(
        'stop_times.stop_headsign',
        { field_value: 'Foire' },
        'en',
        'Fair',
      ),
    ],
    {
      trips: [
        {
          calls: 'A 08:00 {timepoint=0} > B 08:10',
          trip_short_name: `${number}01`,
          wheelchair_accessible: 1,
        },
        { calls: 'A 09:00 > B 09:10', wheelchair_accessible: 2 },
        'A 10:00 > B 10:10 {stop_headsign=Foire} > C 10:20',
      ],
      services: {
        S: between(20260001 + number * 100, 20260028 + number * 100),
      },
    },
  );

test.each([
  ['stored', () => {}],
  [
    'lost',
    (out: string) => rmSync(join(out, '.editions'), { recursive: true }),
  ],
])(
  'a %s edition keeps its names, numbers, access and timepoints',
  async (_, meanwhile) => {
    const { build, open, out } = operator();
    const march = async () => everyDeparture(await open(['en']), '2026-03-25');
    await build('2026-03-01', month(3));
    const before = await march();
    expect(before).toEqual([
      expect.stringMatching(
        /Harbour Line,Beach,regular,true,.*,301,true,Station$/,
      ),
      expect.stringMatching(
        /Harbour Line,Beach,regular,false,.*,,false,Station$/,
      ),
      expect.stringMatching(/Zoo/),
      expect.stringMatching(/Fair/),
    ]);
    meanwhile(out);
    await build('2026-03-22', month(4));
    expect(await march()).toEqual(before);
    expect((await everyDeparture(await open(), '2026-04-02'))[0]).toMatch(
      /,401,true,Gare$/,
    );
  },
);

test("a stop shows its latest edition's translation, and is found by each", async () => {
  const { build, open } = operator();
  await build('2026-03-01', month(3));
  await build('2026-03-22', month(4, [stopName('B', 'en', 'Sands')]));
  const search = { mode: 'bus', text: 'beach', limit: 9 } as const;
  expect(await stationsMatching(await open(['en']), search)).toMatchObject([
    { name: 'Sands' },
  ]);
});
