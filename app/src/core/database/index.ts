export {
  useInstalledMeta,
  useScheduleStore,
  useTimetable,
  type OpenSchedule,
} from './schedule-store';
export { withUserDatabase, type UserSql } from './user-database';
