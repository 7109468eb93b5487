export { recordStore } from './record-store';
export * from './schedule-store';
export { withUserDatabase } from './user-database';
export * from './streets-store';
