export { adapterSlot } from './adapter-slot';
export * from './alighting';
export { backend, fetchAnswer, fetchJson, type Backend } from './backend';
export { causeText, logCause, onDevice } from './causes';
export { currentInstant } from './clock';
export type { Attempt, DeviceFault, Failure } from './failure';
export * from './same-station';
export type * from './storage';
export { syncRequest } from './sync-request';
