import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScroll } from '@/components/common/FormScroll';
import { Header } from '@/components/common/Header';
import { Page } from '@/components/common/Page';
import { useMe } from '@/hooks/session/useMe';
import { useGoBack } from '@/hooks/shell/useGoBack';
import { DeviceSection } from '@/views/notifications/DeviceSection';
import { PreferenceSections } from '@/views/notifications/PreferenceSections';
import { OfflineBar } from '@/views/shell/OfflineBar';

/** This device's notifications, and my preferences. */
export function NotificationsScreen(): ReactElement {
  const { t } = useTranslation('notifications');
  const user = useMe()?.user;
  return (
    <Page>
      <Header title={t('title')} onBack={useGoBack()} />
      <OfflineBar />
      <FormScroll>
        <DeviceSection />
        {user && <PreferenceSections preferences={user.preferences} />}
      </FormScroll>
    </Page>
  );
}
