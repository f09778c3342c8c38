import { addPushTokenListener, getDevicePushTokenAsync, unregisterForNotificationsAsync } from 'expo-notifications';
import { Platform } from 'react-native';
import type { PushAddress } from '@/utils/alertDevice';

const service = Platform.OS === 'ios' ? 'apns' : 'fcm';
let token: string | undefined;

export const pushAddress: PushAddress = {
  async obtain(services) {
    if (!services[service]) return undefined;
    token = (await getDevicePushTokenAsync()).data as string;
    return { service, token };
  },
  onChange(listener) {
    // Asking for the token also reports it here, changed or not.
    const subscription = addPushTokenListener(({ data }) => {
      if (token !== undefined && data !== token) listener();
    });
    return () => subscription.remove();
  },
  async release() {
    if (token === undefined) return;
    token = undefined;
    await unregisterForNotificationsAsync();
  },
};
