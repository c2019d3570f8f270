import { inLanguage, MINUTE, phrase, spoken } from '#core';
import { composeMail } from '../platform/mail/compose.js';
import { countFromNow, uncount } from './drafts.js';
import { KINDS } from './kinds/index.js';
import { readersAmong } from './readers.js';

const MOST_ITEMS = 10;
const STOP = phrase('Stop these e-mails');

const andMore = (count) =>
  count > 0 &&
  phrase('{count, plural, one {# more waits} other {# more wait}} in the app.', { count });

/** The mail of a posted draft, about whatever is still unseen and open, or null when nothing is. */
export async function writeNotice(context, notice, unsubscribeUrl) {
  const { db, clock, settings } = context;
  const { userId, kind, subjects, sentAt } = notice;
  const now = clock.now();
  const [reader] = await readersAmong(context, db, [userId]);
  const unseen = reader ? await KINDS[kind].unseen(db, { readerIds: [userId], subjects, now }) : [];
  if (!unseen.length) {
    await uncount(context, notice);
    return null;
  }
  if (now - sentAt > MINUTE) await countFromNow(context, notice);

  const things = await KINDS[kind].read(
    db,
    unseen.map(({ subject }) => subject),
  );
  const link = (label, path) => ({ label, url: `${settings.publicUrl}/app/${path}` });
  const url = unsubscribeUrl(userId);
  const mail = inLanguage(reader.locale, () => {
    const { items = [], ...words } = KINDS[kind].words(things, { link });
    return composeMail({
      ...words,
      language: reader.locale,
      items: items.slice(0, MOST_ITEMS).map(spoken),
      closing: andMore(items.length - MOST_ITEMS),
      footer: { label: STOP, url },
    });
  });
  return {
    ...mail,
    recipient: reader.email,
    headers: {
      'List-Unsubscribe': { prepared: true, value: `<${new URL(url)}>` },
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
      'Auto-Submitted': 'auto-generated',
    },
  };
}
