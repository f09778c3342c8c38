import { type AlertNote, callChannel, channelOf, isRing, messageChannel, type PushNote, testTag } from '@bpc/protocol';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { t } from 'i18next';
import { Linking, Platform } from 'react-native';
import { type Notifier, ringActions } from '@/utils/alertDevice';
import { LateRings } from '@/utils/lateRings';

const clearingTask = 'clear-read-alerts';
const chimeId = 'chime';
let lateRings = new LateRings();

function alertIn({ request }: Notifications.Notification): AlertNote | undefined {
  const note = request.content.data as PushNote | undefined;
  return note?.type === 'alert' ? note : undefined;
}

/** Android offers to allow notifications only once the app has a channel. */
async function openChannels(): Promise<void> {
  // Both buttons open the app, which holds the session.
  await Notifications.setNotificationCategoryAsync(
    callChannel,
    ringActions.map((identifier) => ({
      identifier,
      buttonTitle: t(`notifications:ringButtons.${identifier}`),
      options: { opensAppToForeground: true, isDestructive: identifier === 'decline' },
    })),
  );
  if (Platform.OS !== 'android') return;
  const lockscreenVisibility = Notifications.AndroidNotificationVisibility.PRIVATE;
  await Notifications.setNotificationChannelAsync(messageChannel, {
    name: t('notifications:channel'),
    lockscreenVisibility,
    importance: Notifications.AndroidImportance.HIGH,
  });
  await Notifications.setNotificationChannelAsync(callChannel, {
    name: t('notifications:callChannel'),
    lockscreenVisibility,
    importance: Notifications.AndroidImportance.MAX,
    audioAttributes: { usage: Notifications.AndroidAudioUsage.NOTIFICATION_RINGTONE },
  });
}

async function present(
  identifier: string,
  content: Notifications.NotificationContentInput,
  channelId = messageChannel,
): Promise<void> {
  const trigger = Platform.OS === 'android' ? { channelId } : null;
  await Notifications.scheduleNotificationAsync({ identifier, content, trigger });
}

export const notifier: Notifier = {
  // A phone has no other tabs, and stops an app's timers in the background.
  graceMs: 0,
  mergesWithPush: false,
  openSettings: () => void Linking.openSettings(),
  async permission() {
    await openChannels();
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'unasked' : 'denied';
  },
  askPermission: () => Notifications.requestPermissionsAsync(),
  show(note) {
    const { tag, title, body, sound } = note;
    const buttons = isRing(note) && { categoryIdentifier: callChannel };
    return present(tag, { title, body, sound, data: note, ...buttons }, channelOf(note));
  },
  async dismiss(isOver) {
    for (const shown of await Notifications.getPresentedNotificationsAsync()) {
      const note = alertIn(shown);
      if (note && isOver(note)) await Notifications.dismissNotificationAsync(shown.request.identifier);
    }
  },
  async clear() {
    lateRings = new LateRings();
    Notifications.clearLastNotificationResponse();
    await Promise.all([Notifications.dismissAllNotificationsAsync(), Notifications.setBadgeCountAsync(0)]);
  },
  onTap(listener) {
    const follow = (response: Notifications.NotificationResponse | null): void => {
      const note = response && alertIn(response.notification);
      Notifications.clearLastNotificationResponse();
      if (note) listener({ note, action: response.actionIdentifier });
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
    const isTest = alertIn(notification)?.tag === testTag;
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
  const arrived = JSON.parse(payload.data.dataString) as PushNote;
  const note = lateRings.correct(arrived);
  if (note.type === 'clear') await notifier.dismiss(({ tag }) => tag === note.tag);
  else if (note !== arrived) await notifier.show({ ...note, sound: false });
  if (note.badge !== undefined) await Notifications.setBadgeCountAsync(note.badge);
});
// Without background tasks, alerts are still cleared when the app next opens.
Notifications.registerTaskAsync(clearingTask).catch(() => {});
