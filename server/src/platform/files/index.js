export { discardFilesOf, eraseDiscardedFiles } from './erase.js';
export { prepareFile } from './prepare.js';
export {
  bytesOwnedBy,
  fileUrl,
  removeFiles,
  sendFile,
  sizeOf,
  STORED_TYPES,
  storeFile,
} from './store.js';
export { acceptUploads, readUpload } from './upload.js';
