import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/common/Section';
import { SettingRow } from '@/components/common/SettingRow';
import { usePermissionWords } from '@/hooks/notifications/usePermissionWords';
import { useTestNotification } from '@/hooks/notifications/useTestNotification';
import { useAlertState } from '@/stores/alertStore';
import { PermissionButton } from './PermissionButton';

/** Whether this device can show notifications, and a way to try one. */
export function DeviceSection(): ReactElement | null {
  const { t } = useTranslation('notifications');
  const granted = useAlertState(({ permission }) => permission === 'granted');
  const words = usePermissionWords();
  const { send, busy } = useTestNotification();
  if (!words) return null;
  return (
    <Section title={t('thisDevice')}>
      <SettingRow
        icon={granted ? 'notifications-outline' : 'notifications-off-outline'}
        trailing={<PermissionButton />}
        {...words}
      />
      {granted && <SettingRow icon="paper-plane-outline" label={t('test.send')} disabled={busy} onPress={send} />}
    </Section>
  );
}
