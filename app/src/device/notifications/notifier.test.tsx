import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import { notifier } from './notifier';
import { pushAddress } from './pushAddress';

const system = jest.mocked(Notifications);
const message = { id: 'm', conversationId: 'room', threadId: null, seq: 4 };
const note = { type: 'alert', tag: 'room', title: 'Ben', body: 'New message', sound: true, badge: 2, message } as const;
const tray = async () =>
  (await Notifications.getPresentedNotificationsAsync()).map(({ request }) => request.identifier);

test('a silent push clears its own alert and corrects the icon', async () => {
  await notifier.show(note);
  await notifier.show({ ...note, tag: 'other' });
  const [name, task] = jest.mocked(defineTask).mock.calls[0]!;
  expect(system.registerTaskAsync).toHaveBeenCalledWith(name);
  await task({ data: { data: { dataString: JSON.stringify({ type: 'clear', tag: 'room', badge: 1 }) } } } as never);
  expect(await tray()).toEqual(['other']);
  expect(system.setBadgeCountAsync).toHaveBeenLastCalledWith(1);
});

test('the tap that started the app opens its message', () => {
  system.getLastNotificationResponse.mockReturnValueOnce({
    actionIdentifier: 'default',
    notification: { request: { content: { data: note } } },
  } as never);
  const open = jest.fn();
  notifier.onTap(open);
  expect(open.mock.calls).toEqual([[{ note, action: 'default' }]]);
  expect(system.clearLastNotificationResponse).toHaveBeenCalled();
});

test('a ring has Accept and Decline, and one that comes after its call ended gives way', async () => {
  const ring = { ...note, message: undefined, tag: 'call-1', callId: '1', ringSeconds: 45 };
  const shown = async () =>
    (await Notifications.getPresentedNotificationsAsync()).find(({ request }) => request.identifier === ring.tag)
      ?.request;
  const push = (pushed: object) =>
    jest.mocked(defineTask).mock.calls[0]![1]({ data: { data: { dataString: JSON.stringify(pushed) } } } as never);
  await notifier.permission();
  expect(system.setNotificationCategoryAsync.mock.calls[0]).toMatchObject([
    'calls',
    [{ identifier: 'accept' }, { identifier: 'decline' }],
  ]);
  await notifier.show(ring);
  expect(await shown()).toMatchObject({
    content: { categoryIdentifier: 'calls' },
    trigger: Platform.OS === 'android' ? { channelId: 'calls' } : null,
  });
  await push({ ...ring, title: 'Missed call', ringSeconds: undefined });
  await push(ring);
  expect((await shown())?.content).toMatchObject({ title: 'Missed call', sound: false });
});

test('a refusal that the system will not ask about again is a denial', async () => {
  expect(await notifier.permission()).toBe('unasked');
  system.getPermissionsAsync.mockResolvedValueOnce({ granted: false, canAskAgain: false } as never);
  expect(await notifier.permission()).toBe('denied');
  expect(system.setNotificationChannelAsync.mock.calls.length > 0).toBe(Platform.OS === 'android');
});

test('a token is asked for only when its gateway is on, and only a new one is a change', async () => {
  const ios = Platform.OS === 'ios';
  expect(await pushAddress.obtain({ webPushKey: 'key', apns: !ios, fcm: ios })).toBeUndefined();
  await pushAddress.release();
  expect(system.getDevicePushTokenAsync).not.toHaveBeenCalled();
  expect(system.unregisterForNotificationsAsync).not.toHaveBeenCalled();

  const token = 'a1'.repeat(32);
  const target = await pushAddress.obtain({ webPushKey: null, apns: ios, fcm: !ios });
  expect(target).toEqual({ service: ios ? 'apns' : 'fcm', token });
  const changed = jest.fn();
  pushAddress.onChange(changed);
  for (const data of [token, 'new']) system.addPushTokenListener.mock.calls[0]![0]({ type: 'ios', data });
  expect(changed).toHaveBeenCalledTimes(1);
  await pushAddress.release();
  expect(system.unregisterForNotificationsAsync).toHaveBeenCalledTimes(1);
});
