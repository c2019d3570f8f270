import { t } from '@lingui/core/macro';
import * as Notifications from 'expo-notifications';
import { createSignal } from '../utils/signal';

const CHANNEL = 'trips';

// While the app is in front its own banner shows, so the system only lists the notice.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: false,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

/** Asks for leave to notify. Android 13 asks only once there is a channel. */
export async function allowSystemNotices() {
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: t`Requests, quotes and messages`,
    importance: Notifications.AndroidImportance.HIGH,
  });
  await Notifications.requestPermissionsAsync();
}

/** A phone has asked at sign-in, so no screen offers to. */
export const noticesUndecided = createSignal(false);
export const askForSystemNotices = allowSystemNotices;

export const showSystemNotice = (notice) =>
  Notifications.scheduleNotificationAsync({
    content: { title: notice.title, body: notice.body, data: notice },
    trigger: { channelId: CHANNEL },
  });

/** Reports each notice that is tapped, the one that started the app included. */
export function watchSystemTaps(report) {
  function tapped(response) {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    report(response.notification.request.content.data);
  }
  tapped(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(tapped);
  return () => subscription.remove();
}

export const clearSystemNotices = () => Notifications.dismissAllNotificationsAsync();
