import { createHmac, randomBytes, timingSafeEqual } from 'node:crypto';
import { inLanguage, say } from '#core';
import { updateUser, userById } from '../accounts/index.js';
import { sendPage } from '../payments/index.js';
import { transact } from '../platform/database/index.js';
import { ANYONE, route } from '../platform/http.js';
import { languageOf } from '../platform/languageOf.js';

const SECRET = 'unsubscribe';

/** The first process to start makes it, and it stays with the database. */
async function readSecret(db) {
  const stored = db.selectFrom('secrets').select('value').where('name', '=', SECRET);
  if (!(await stored.executeTakeFirst())) {
    await db
      .insertInto('secrets')
      .values({ name: SECRET, value: randomBytes(32).toString('base64url') })
      .onConflict((clash) => clash.doNothing())
      .execute();
  }
  return (await stored.executeTakeFirstOrThrow()).value;
}

export const unsubscribeKey = (secret, userId) =>
  `${userId}.${createHmac('sha256', secret).update(userId).digest('hex').slice(0, 32)}`;

const stillSent = () =>
  say('Sign-in codes, confirmations and warnings about a booking still reach you.');

const PAGES = {
  asking: () => ({
    title: say('Stop these e-mails?'),
    lines: [
      say('You will then hear of requests, quotes and messages only in the app.'),
      stillSent(),
    ],
    choices: { stop: say('Stop these e-mails') },
  }),
  stopped: (url) => ({
    title: say('These e-mails are off'),
    lines: [stillSent()],
    link: { label: say('Turn them on again in Account'), url },
  }),
  unknown: (url) => ({
    title: say('This link does not work'),
    lines: [say('It may have been cut short, or its account was deleted.')],
    link: { label: say('Turn e-mails off in Account'), url },
  }),
};

/** Serves one-click unsubscribe (RFC 8058), and gives a function from a user's id to their link. */
export async function registerUnsubscribe(app, { db, settings }) {
  const secret = await readSecret(db);
  const keyOf = (userId) => unsubscribeKey(secret, userId);

  async function holderOf(key) {
    const [userId] = key.split('.');
    const [given, right] = [key, keyOf(userId)].map((text) => Buffer.from(text));
    const isRight = given.length === right.length && timingSafeEqual(given, right);
    return isRight ? userById(db, userId).executeTakeFirst() : undefined;
  }

  /** Scanners open every link in a mail, so only a POST changes anything. */
  async function answer(request, reply) {
    let user = await holderOf(request.params.key);
    if (user?.mailNotices && request.method === 'POST') {
      user = await transact(db, (trx) => updateUser(trx, user.id, { mailNotices: 0 }));
    }
    const page = user ? PAGES[user.mailNotices ? 'asking' : 'stopped'] : PAGES.unknown;
    return inLanguage(user?.locale ?? languageOf(request), () =>
      sendPage(reply.code(user ? 200 : 404), {
        brand: 'Private Driver',
        ...page(`${settings.publicUrl}/app/account`),
      }),
    );
  }

  await app.register(async (scope) => {
    // Mailboxes post one of two kinds of form, which says nothing that the address does not.
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', { parseAs: 'buffer' }, async () => null);
    const page = () => route({ roles: ANYONE, produces: ['text/html'] });
    scope.get('/unsubscribe/:key', page(), answer);
    scope.post('/unsubscribe/:key', page(), answer);
  });

  return (userId) => `${settings.publicUrl}/unsubscribe/${keyOf(userId)}`;
}
