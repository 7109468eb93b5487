export { restoreSchedule } from './data/swap';
export { FirstDownload } from './presentation/first-download';
export { SyncSection } from './presentation/sync-section';
export { syncSchedule, useSyncState } from './presentation/sync-state';
export { useUpdateAvailable, useUpdateChecks } from './presentation/updates';
