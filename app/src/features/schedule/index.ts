export type { LineChoice } from './domain/line-filter';
export type { LinkedStop } from './domain/linked-stop';
export { DayEnds } from './presentation/day-ends';
export { LineFilter } from './presentation/line-filter';
export { PosterList } from './presentation/poster-list';
export { ScheduleList } from './presentation/schedule-list';
export { ScheduleNotes } from './presentation/schedule-notes';
export { useLineFilter } from './presentation/use-line-filter';
export { useStopCalls } from './presentation/use-stop-calls';
