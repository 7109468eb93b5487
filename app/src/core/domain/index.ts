// All of core that a feature's domain may use: no React, Expo or zustand.
export { adapterSlot, type AdapterSlot } from './adapter-slot';
export { causeText, logCause, onDevice, unexpected } from './causes';
export { currentInstant } from './clock';
export type { Failure } from './failure';
export type * from './storage';
