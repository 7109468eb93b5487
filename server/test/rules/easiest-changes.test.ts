import { placed } from '../support/feed';
import { journeys } from './network';

test('two vehicles that meet twice are changed where there is most time to spare', async () => {
  expect(
    await journeys([
      'A 08:00 > B 08:10 > C 08:20 > D 08:30',
      'B 08:13 > C 08:27 > D 08:33 > Z 08:40',
    ]),
  ).toEqual(['A 08:00 > C 08:20, C 08:27 > Z 08:40']);
});

test('a rider stays on to the next vehicle’s own station, rather than walk from a linked one', async () => {
  const stops = { B: placed(5000), C: placed(5150) };
  expect(
    await journeys(['A 08:00 > B 08:10 > C 08:12', 'C 08:15 > Z 08:40'], {
      stops,
      transfers: ['B,C,0'],
    }),
  ).toEqual(['A 08:00 > C 08:12, C 08:15 > Z 08:40']);
});

test('a rider walks from a linked station rather than ride far out and back', async () => {
  const stops = { B: placed(5000), C: placed(5150) };
  expect(
    await journeys(
      ['A 08:00 > B 08:10 > D 08:30', 'D 08:35 > C 08:55 > Z 09:10'],
      { stops, transfers: ['B,C,0'] },
    ),
  ).toEqual(['A 08:00 > B 08:10, C 08:55 > Z 09:10']);
});
