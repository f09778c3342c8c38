import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { notifier } from '@/device/notifications/notifier';
import { askToNotify } from '@/hooks/notifications/permission';
import { useAlertState } from '@/stores/alertStore';

/** The next step towards allowing notifications, where the app can take one. */
export function PermissionButton(): ReactElement | null {
  const { t } = useTranslation('notifications');
  const permission = useAlertState((state) => state.permission);
  if (permission === 'unasked') return <Button compact variant="inverse" label={t('turnOn')} onPress={askToNotify} />;
  if (permission !== 'denied' || !notifier.openSettings) return null;
  return <Button compact variant="inverse" label={t('openSettings')} onPress={notifier.openSettings} />;
}
