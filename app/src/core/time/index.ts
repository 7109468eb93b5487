export { useClockFace, type ClockFace } from './use-clock-face';
export { useMoment, type Moment } from './use-moment';
export { currentInstant, useNow } from './use-now';
export * from './words';
