import { announceNews, sortNews } from './news.js';
import { forgetSentNotices, postDrafts } from './drafts.js';
import { followLooks } from './looks.js';
import { forgetReader } from './readers.js';
import { registerUnsubscribe } from './unsubscribe.js';
import { writeNotice } from './write.js';

export { withoutNotices } from './news.js';

// A change leaves one row of news, however many people it concerns (news.js). A job adds it to the
// draft of each reader who is away, and posts the drafts whose time has come (drafts.js). The outbox
// has the mail written when it sends it, from what is still unseen and open then (write.js).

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
