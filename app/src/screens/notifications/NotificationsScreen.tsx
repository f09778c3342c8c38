import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/hooks/session/useMe';
import { DeviceSection } from '@/views/notifications/DeviceSection';
import { PreferenceSections } from '@/views/notifications/PreferenceSections';
import { SettingsPage } from '@/views/settings/SettingsPage';

/** This device's notifications, and my preferences. */
export function NotificationsScreen(): ReactElement {
  const { t } = useTranslation('notifications');
  const user = useMe()?.user;
  return (
    <SettingsPage title={t('title')}>
      <DeviceSection />
      {user && <PreferenceSections preferences={user.preferences} />}
    </SettingsPage>
  );
}
