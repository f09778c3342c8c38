import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/common/Text';
import { useMyId } from '@/hooks/session/useWorkspace';
import { DevicesSection } from '@/views/security/DevicesSection';
import { SettingsPage } from '@/views/settings/SettingsPage';

/** Where I am signed in. */
export function DevicesScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'shell']);
  return (
    <SettingsPage title={t('shell:titles.Devices')}>
      <Text tone="secondary">{t('devices.intro')}</Text>
      <DevicesSection userId={useMyId()} />
    </SettingsPage>
  );
}
