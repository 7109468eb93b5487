export { downloadFile } from './download-file';
export { DownloadProgress } from './download-progress';
export {
  isPartial,
  readVerified,
  removeStored,
  storedName,
  storedUri,
  type RemoteFile,
} from './stored-files';
