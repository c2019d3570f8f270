export { prepareFile } from './prepare.js';
export { fileUrl, removeFiles, removeFilesOf, sendFile, STORED_TYPES, storeFile } from './store.js';
export { acceptUploads, readUpload } from './upload.js';
