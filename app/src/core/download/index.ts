export { downloadFile } from './download-file';

export {
  isPartial,
  readVerified,
  removeStored,
  storedName,
  storedUri,
  type RemoteFile,
} from './stored-files';
