export { restoreSchedule } from './domain/swap';
export { FirstDownload } from './presentation/first-download';
export { SyncSection } from './presentation/sync-section';
export * from './presentation/sync-state';
