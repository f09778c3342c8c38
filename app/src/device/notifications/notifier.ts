import { type AlertNote, messageChannel, type PushNote } from '@bpc/protocol';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { t } from 'i18next';
import { Linking, Platform } from 'react-native';
import type { Notifier } from '@/utils/alertDevice';

const clearingTask = 'clear-read-alerts';
const chimeId = 'chime';

function alertIn({ request }: Notifications.Notification): AlertNote | undefined {
  const note = request.content.data as PushNote | undefined;
  return note?.type === 'alert' ? note : undefined;
}

/** Android offers to allow notifications only once the app has a channel. */
async function openChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(messageChannel, {
    name: t('notifications:channel'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function present(identifier: string, content: Notifications.NotificationContentInput): Promise<void> {
  const trigger = Platform.OS === 'android' ? { channelId: messageChannel } : null;
  await Notifications.scheduleNotificationAsync({ identifier, content, trigger });
}

export const notifier: Notifier = {
  // A phone has no other tabs, and stops an app's timers in the background.
  graceMs: 0,
  mergesWithPush: false,
  openSettings: () => void Linking.openSettings(),
  async permission() {
    await openChannel();
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'unasked' : 'denied';
  },
  askPermission: () => Notifications.requestPermissionsAsync(),
  show: (note) => present(note.tag, { title: note.title, body: note.body, sound: note.sound, data: note }),
  async dismiss(isOver) {
    for (const shown of await Notifications.getPresentedNotificationsAsync()) {
      const note = alertIn(shown);
      if (note && isOver(note)) await Notifications.dismissNotificationAsync(shown.request.identifier);
    }
  },
  onTap(listener) {
    const follow = (response: Notifications.NotificationResponse | null): void => {
      const message = response && alertIn(response.notification)?.message;
      Notifications.clearLastNotificationResponse();
      if (message) listener(message);
    };
    follow(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(follow);
    return () => subscription.remove();
  },
  setBadge: (count) => void Notifications.setBadgeCountAsync(count).catch(() => {}),
  // The system's own sound, which obeys the silent switch and Do Not Disturb.
  chime: () => void present(chimeId, { sound: true }).catch(() => {}),
};

// In front the app shows its own toasts, so the system shows only a test.
Notifications.setNotificationHandler({
  handleNotification(notification) {
    const note = alertIn(notification);
    const isTest = note !== undefined && !note.message;
    return Promise.resolve({
      shouldShowBanner: isTest,
      shouldShowList: isTest,
      shouldPlaySound: isTest || notification.request.identifier === chimeId,
      shouldSetBadge: false,
    });
  },
});

// Defined as the bundle loads, since a push can start the app with no screen.
defineTask<Notifications.NotificationTaskPayload>(clearingTask, async ({ data: payload }) => {
  if ('actionIdentifier' in payload || !payload.data.dataString) return;
  const { type, tag, badge } = JSON.parse(payload.data.dataString) as PushNote;
  if (type === 'clear') await notifier.dismiss((note) => note.tag === tag);
  await Notifications.setBadgeCountAsync(badge);
});
// Without background tasks, alerts are still cleared when the app next opens.
Notifications.registerTaskAsync(clearingTask).catch(() => {});
