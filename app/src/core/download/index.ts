export { downloadFile } from './download-file';
export * from './stored-files';
export type { OnProgress } from './transfer';
