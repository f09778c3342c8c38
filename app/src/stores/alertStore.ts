import type { NotifyPermission } from '@/utils/alertDevice';
import { workStore } from './workStore';

interface AlertState {
  /** Undefined until the device has said. */
  permission?: NotifyPermission;
  /** Whether the server can reach this device while the app is closed. */
  push: 'off' | 'on' | 'failed';
  /** A message has come or gone since the app opened, so an offer of notifications makes sense. */
  conversing: boolean;
  /** The count in the tab's title and on the icon. */
  badge: number;
}

export const useAlertState = workStore<AlertState>(() => ({ push: 'off', conversing: false, badge: 0 }));
