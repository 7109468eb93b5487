import { describeAgreement } from './suite';

const effort = { questions: 150, positions: 1000 };

describeAgreement('okayama', { ...effort, journeys: 6 });

// Brute force takes seconds for each pair in these.
describeAgreement('mexico-city', { ...effort, journeys: 1 });
describeAgreement('porto-alegre', { ...effort, journeys: 1 });
describeAgreement('porto-alegre-eptc', { ...effort, journeys: 0 });

for (const feed of [
  'gtfs-sample',
  'la-metro',
  'monaco',
  'okayama-chutetsu',
  'okayama-okaden',
  'okayama-ryobi',
  'okayama-tram',
  'porto-alegre-trensurb',
  'riga',
  'saskatoon-2026',
  'saskatoon-2027',
]) {
  describeAgreement(feed, effort);
}
