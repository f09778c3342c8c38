// Stand-ins for the native code that Jest cannot run. Where a library ships its own, that one is used.
import 'react-native-gesture-handler/jestSetup';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => jest.requireActual('react-native-reanimated/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-secure-store', () => {
  const values = new Map<string, string>();
  return {
    getItemAsync: async (key: string) => values.get(key) ?? null,
    setItemAsync: async (key: string, value: string) => void values.set(key, value),
    deleteItemAsync: async (key: string) => void values.delete(key),
  };
});

// Expo's own stand-in returns nothing, which would break PKCE and message ids.
jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID: () => crypto.randomUUID(),
    getRandomValues: (array: Uint8Array) => crypto.randomFillSync(array),
    digestStringAsync: async (algorithm: string, text: string, options?: { encoding: string }) =>
      crypto
        .createHash(algorithm)
        .update(text)
        .digest(options?.encoding ?? 'hex'),
  };
});

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}));
// Their native classes are extended as they load.
jest.mock('expo-image', () => {
  const { View } = jest.requireActual('react-native');
  const Image = (props: object) => jest.requireActual('react').createElement(View, props);
  return { Image: Object.assign(Image, { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() }) };
});
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn(async () => {}) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.requireActual('react-native').View,
  DateTimePickerAndroid: { open: jest.fn() },
}));

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1 },
  getEnrolledLevelAsync: jest.fn(async () => 1),
  authenticateAsync: jest.fn(async () => ({ success: true })),
}));
jest.mock('expo-screen-capture', () => ({
  preventScreenCaptureAsync: jest.fn(async () => {}),
  allowScreenCaptureAsync: jest.fn(async () => {}),
  enableAppSwitcherProtectionAsync: jest.fn(async () => {}),
  disableAppSwitcherProtectionAsync: jest.fn(async () => {}),
}));

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

// A notification tray that replaces by identifier, as both systems do.
jest.mock('expo-notifications', () => {
  const tray = new Map<string, object>();
  const subscribe = () => jest.fn(() => ({ remove: () => {} }));
  const resolving = (value?: unknown) => jest.fn(async () => value);
  return {
    AndroidImportance: { HIGH: 6, MAX: 7 },
    AndroidNotificationVisibility: { PRIVATE: 2 },
    dismissAllNotificationsAsync: async () => tray.clear(),
    AndroidAudioUsage: { NOTIFICATION_RINGTONE: 6 },
    setNotificationCategoryAsync: resolving(),
    scheduleNotificationAsync: async (request: { identifier: string }) => tray.set(request.identifier, { request }),
    getPresentedNotificationsAsync: async () => [...tray.values()],
    dismissNotificationAsync: async (identifier: string) => tray.delete(identifier),
    getPermissionsAsync: resolving({ granted: false, canAskAgain: true }),
    requestPermissionsAsync: resolving(),
    getDevicePushTokenAsync: resolving({ data: 'a1'.repeat(32) }),
    unregisterForNotificationsAsync: resolving(),
    setNotificationChannelAsync: resolving(),
    setBadgeCountAsync: resolving(true),
    registerTaskAsync: resolving(),
    setNotificationHandler: jest.fn(),
    getLastNotificationResponse: jest.fn(() => null),
    clearLastNotificationResponse: jest.fn(),
    addNotificationResponseReceivedListener: subscribe(),
    addPushTokenListener: subscribe(),
  };
});

jest.mock('react-native-webrtc', () => ({
  RTCPeerConnection: jest.fn(),
  MediaStream: jest.fn(() => ({ toURL: () => '', release() {} })),
  RTCView: jest.requireActual('react-native').View,
  mediaDevices: { getUserMedia: jest.fn(), getDisplayMedia: jest.fn() },
}));
jest.mock('react-native-incall-manager', () => {
  const methods = [
    'start',
    'stop',
    'setForceSpeakerphoneOn',
    'startRingtone',
    'stopRingtone',
    'startRingback',
    'stopRingback',
  ];
  return { __esModule: true, default: Object.fromEntries(methods.map((name) => [name, jest.fn()])) };
});
