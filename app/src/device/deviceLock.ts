import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';
import type { DeviceLock } from '@/utils/deviceLock';

const strongestBlur = 1;

export const deviceLock: DeviceLock | undefined = {
  async prove(promptMessage) {
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'noCode';
    return (await authenticateAsync({ promptMessage })).success ? 'proven' : 'refused';
  },
  hideFromSwitcher(hidden) {
    // Android has one flag for the switcher and for screenshots.
    if (Platform.OS === 'android') {
      return hidden ? ScreenCapture.preventScreenCaptureAsync() : ScreenCapture.allowScreenCaptureAsync();
    }
    return hidden
      ? ScreenCapture.enableAppSwitcherProtectionAsync(strongestBlur)
      : ScreenCapture.disableAppSwitcherProtectionAsync();
  },
};
