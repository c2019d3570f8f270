import { announceNews } from './announce.js';
import { forgetSentNotices, postDrafts } from './drafts.js';
import { followLooks } from './looks.js';
import { sortNews } from './news.js';
import { forgetReader } from './readers.js';
import { registerUnsubscribe } from './unsubscribe.js';
import { writeNotice } from './write.js';

export { withoutNotices } from './announce.js';

// A change leaves one row of news, however many people it concerns (announce.js). A job adds it to
// the draft of each reader who is away (news.js), and posts the drafts whose time has come
// (drafts.js). The outbox has each mail written as it sends it, from what still holds (write.js).

export async function registerNotices(app, context) {
  const { hooks, jobs, outbox } = context;
  announceNews(context);
  followLooks(context);
  hooks.deleted.push((trx, user) => forgetReader(trx, user.id));

  const unsubscribeUrl = await registerUnsubscribe(app, context);
  outbox.writeNoticesWith((recipe) => writeNotice(context, recipe, unsubscribeUrl));

  jobs.hourly('forget sent notices', () => forgetSentNotices(context));
  context.postNotices = jobs.add('post notices', '*/2 * * * * *', async ({ stopping }) => {
    while (!stopping() && (await sortNews(context)));
    while (!stopping() && (await postDrafts(context)));
  });
}
