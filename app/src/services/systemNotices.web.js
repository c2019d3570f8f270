import { createSignal } from '../utils/signal';

// Only a secure page has these. Android's Chrome notifies through the service worker alone.
const canNotify = 'Notification' in window && 'serviceWorker' in navigator;
const worker = () => navigator.serviceWorker.ready;

/** Whether the user has yet to be asked. A browser asks once, so that waits for a tap. */
export const noticesUndecided = createSignal(canNotify && Notification.permission === 'default');

export async function askForSystemNotices() {
  await Notification.requestPermission();
  noticesUndecided.set(false);
}

export async function allowSystemNotices() {}

/** While the tab is in view, the app's own banner is the whole notice. */
export async function showSystemNotice(notice) {
  if (!canNotify || !document.hidden || Notification.permission !== 'granted') return;
  await (
    await worker()
  ).showNotification(notice.title, {
    body: notice.body,
    icon: '/app/icons/192.png',
    // Several tabs raise the same notice, and the later ones replace the first.
    tag: `${notice.title} ${notice.body}`,
    data: notice,
  });
}

export function watchSystemTaps(report) {
  const tapped = ({ data }) => data.tappedNotice && report(data.tappedNotice);
  navigator.serviceWorker?.addEventListener('message', tapped);
  return () => navigator.serviceWorker?.removeEventListener('message', tapped);
}

export async function clearSystemNotices() {
  if (!canNotify) return;
  for (const shown of await (await worker()).getNotifications()) shown.close();
}
