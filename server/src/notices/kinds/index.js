import { chat } from './chat.js';
import { decision, waitingDriver } from './profiles.js';
import { acceptance, decline, quote } from './quotes.js';
import { request } from './requests.js';

/**
 * What people are mailed about. A kind has:
 * - `hook`, the moment that it follows, and `newsOf(trx, …)`, its list of `{subject, readerIds}`;
 * - `unseen(db, {readerIds, subjects, now, most?})`, the `{readerId, subject}` pairs still worth a mail;
 * - `read(db, subjects)` and `words(things, {link})`, which gives `composeMail`'s terms;
 * - `isUrgent` if it is never held back, and `needsLook` if looks.js records who has seen it.
 */
export const KINDS = { request, quote, acceptance, decline, chat, decision, waitingDriver };
