export { restoreSchedule } from './domain/swap';
export { FirstDownload } from './presentation/first-download';
export { SyncLine } from './presentation/sync-line';
export { SyncSection } from './presentation/sync-section';
export {
  syncSchedule,
  useOffer,
  useSyncState,
  useUpdateAvailable,
} from './presentation/sync-state';
export { SyncUpkeep } from './presentation/sync-upkeep';
