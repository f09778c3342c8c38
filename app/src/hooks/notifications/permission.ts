import { notifier } from '@/device/notifications/notifier';
import { useAlertState } from '@/stores/alertStore';

export async function readPermission(): Promise<void> {
  useAlertState.setState({ permission: await notifier.permission() });
}

/** Call it straight from a press, or browsers refuse to ask. */
export function askToNotify(): void {
  void notifier.askPermission().then(readPermission);
}
