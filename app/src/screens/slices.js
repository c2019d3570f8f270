// What the features add to the store. It is loaded before any screen, so it names single files.
import { deliverUnsent, unsent } from './chat/unsentSlice';
import { inclusions } from './driver/offers/inclusionsSlice';
import { draft } from './passenger/request/draftSlice';

export const FEATURES = {
  /** These belong to the user, survive closing the app, and are emptied on signing out. */
  remembered: [draft, unsent, inclusions],
  /** Of those, the ones that each browser tab has for itself, with a test for work in them. */
  perTab: { [draft.name]: ({ edited }) => edited },
  /** Each runs as `(store, token)` while a user is signed in, and returns its stop functions. */
  whileSignedIn: [deliverUnsent],
};
