import { KINDS } from './kinds/index.js';
import { markUnseen } from './looks.js';
import { addNews } from './news.js';
import { WAIT_IF_AWAY } from './pace.js';

const announcers = new WeakSet();

/** Records each change that somebody may have to be mailed about, in that change's transaction. */
export function announceNews({ hooks, clock }) {
  for (const [kind, { hook, newsOf, needsLook }] of Object.entries(KINDS)) {
    const announce = async (trx, ...details) => {
      const dueAt = clock.now() + WAIT_IF_AWAY;
      const news = (await newsOf(trx, ...details))
        .filter(({ readerIds }) => readerIds.length)
        .map((item) => ({ ...item, kind, waited: 0, dueAt }));
      if (needsLook) for (const item of news) await markUnseen(trx, item);
      await addNews(trx, news);
    };
    announcers.add(announce);
    hooks[hook].push(announce);
  }
}

/** A copy of the hooks for changes that nobody is to be mailed about. */
export const withoutNotices = (hooks) =>
  Object.fromEntries(
    Object.entries(hooks).map(([name, all]) => [name, all.filter((hook) => !announcers.has(hook))]),
  );
