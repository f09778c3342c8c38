import type { NewDevice } from '@bpc/protocol';
import { Platform } from 'react-native';
import { localTimeZone } from '@/utils/places';

/** How this device appears in the person's list of devices. */
export function describeDevice(): NewDevice {
  const timeZone = localTimeZone();
  if (Platform.OS === 'android') return { platform: 'android', name: Platform.constants.Model, timeZone };
  return { platform: 'ios', name: Platform.OS === 'ios' && Platform.isPad ? 'iPad' : 'iPhone', timeZone };
}

/** Opens the current page in the phone app. Only a phone's browser can. */
export const openInApp: (() => void) | undefined = undefined;
