import { say } from '../language.js';

/** What stands in the name of a deleted account. Nobody else may take it, so it serves as a code. */
export const DELETED_NAME = 'Deleted user';

/** A stored name for a reader: as it is, but for a deleted account's, which is in their language. */
export const personName = (name) => (name === DELETED_NAME ? say('Deleted user') : name);
