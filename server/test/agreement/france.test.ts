import { describeAgreement } from './suite';

const effort = { questions: 2000, positions: 1000 };

describeAgreement('montpellier', { ...effort, journeys: 20 });
describeAgreement('mulhouse', {
  ...effort,
  journeys: 12,
  // Its clocks go forward in this night.
  dates: ['2026-03-28', '2026-03-29'],
});
