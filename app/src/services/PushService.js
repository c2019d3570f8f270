import { NOTICE_EVENTS, noticeFor } from './noticeContent';
import { onServerEvent } from './realtime';
import {
  allowSystemNotices,
  clearSystemNotices,
  showSystemNotice,
  watchSystemTaps,
} from './systemNotices';

const handlers = new Set();
let stops = [];

const tell = (notice, how) => handlers.forEach((handler) => handler(notice, how));

/**
 * All that the app knows of push. This version raises notices from the socket's events, so it is
 * silent once the system has put the app to sleep; real delivery would go behind the same calls.
 */
export const PushService = {
  /** Starts notices for `user`, apart from those that `isMuted(notice)` holds back. */
  async register({ user, isMuted }) {
    const raise = (event) => (payload) => {
      const notice = noticeFor(event, payload, user);
      if (!notice || isMuted(notice)) return;
      tell(notice, { opened: false });
      // A phone that does not allow notifications may refuse this; the banner has shown it.
      showSystemNotice(notice).catch(() => {});
    };
    stops = [
      ...NOTICE_EVENTS.map((event) => onServerEvent(event, raise(event))),
      watchSystemTaps((notice) => tell(notice, { opened: true })),
    ];
    await allowSystemNotices();
  },

  /**
   * Calls `handler(notice, {opened})` when a notice arrives, and again with `opened` when its
   * system notification is tapped. Returns a function that stops it.
   */
  onNotification(handler) {
    handlers.add(handler);
    return () => handlers.delete(handler);
  },

  /** Stops notices, and takes those already shown off the phone. */
  async unregister() {
    stops.splice(0).forEach((stop) => stop());
    await clearSystemNotices();
  },
};
