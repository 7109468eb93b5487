export { useTimeFormatter, type TimeFormatter } from './use-time-formatter';
export { useMoment, type Moment } from './use-moment';
export { useNow, useToday } from './use-now';
export * from './words';
