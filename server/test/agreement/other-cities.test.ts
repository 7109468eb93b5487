import { describeAgreement } from './suite';

const effort = { questions: 150, positions: 1000 };

describeAgreement('okayama', { ...effort, journeys: 12 });
describeAgreement('porto-alegre', effort);
describeAgreement('mexico-city', { ...effort, journeys: 2 });

for (const feed of [
  'gtfs-sample',
  'la-metro',
  'monaco',
  'okayama-chutetsu',
  'okayama-okaden',
  'okayama-ryobi',
  'okayama-tram',
  'porto-alegre-eptc',
  'porto-alegre-trensurb',
  'riga',
  'saskatoon-2026',
  'saskatoon-2027',
]) {
  describeAgreement(feed, effort);
}
