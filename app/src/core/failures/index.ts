export type { Failure } from './failure';
export { onDevice } from './on-device';
