export type { Failure } from './failure';
export { failureMessage } from './failure-message';
export { onDevice } from './on-device';
