import { useTranslation } from 'react-i18next';
import { notifier } from '@/device/notifications/notifier';
import { useAlertState } from '@/stores/alertStore';

/** How notifications stand on this device, and what to do about it. */
export function usePermissionWords(): { label: string; detail: string } | undefined {
  const { t } = useTranslation('notifications', { keyPrefix: 'state' });
  const permission = useAlertState((state) => state.permission);
  const push = useAlertState((state) => state.push);
  if (!permission) return undefined;
  const label = t(`${permission}.label`);
  if (permission === 'granted') return { label, detail: t(`granted.${push}`) };
  if (permission === 'denied') return { label, detail: t(notifier.openSettings ? 'denied.phone' : 'denied.browser') };
  return { label, detail: t(`${permission}.detail`) };
}
