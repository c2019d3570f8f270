// What the features add to the store. It is loaded before any screen, so it names single files.
import { deliverOutbox, outbox } from './chat/unsentSlice';
import { inclusions } from './driver/offers/inclusionsSlice';
import { draft } from './passenger/request/draftSlice';

export const FEATURES = {
  /** These survive closing the app, and are emptied on signing out. */
  remembered: [draft, outbox, inclusions],
  /** Each runs as `(store, token)` while a user is signed in, and returns its stop functions. */
  whileSignedIn: [deliverOutbox],
};
