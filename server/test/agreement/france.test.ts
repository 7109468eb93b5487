import { describeAgreement } from './suite';

const effort = { questions: 2000, positions: 1000 };

describeAgreement('montpellier', { ...effort, journeys: 150 });
describeAgreement('mulhouse', { ...effort, journeys: 30 });
