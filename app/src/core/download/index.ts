export { downloadFile } from './download-file';
export type { Bytes } from './file-store';
export * from './stored-files';
export type { OnProgress, Progress } from './transfer';
