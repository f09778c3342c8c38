import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScroll } from '@/components/common/FormScroll';
import { Header } from '@/components/common/Header';
import { Page } from '@/components/common/Page';
import { useMe } from '@/hooks/session/useMe';
import { useGoBack } from '@/hooks/shell/useGoBack';
import { DeviceSection } from '@/views/notifications/DeviceSection';
import { PreferenceSections } from '@/views/notifications/PreferenceSections';
import { WebPushSection } from '@/views/notifications/WebPushSection';
import { OfflineBar } from '@/views/shell/OfflineBar';

/** This device's notifications, my preferences, and for administrators Web Push. */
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
        {user?.role === 'admin' && <WebPushSection />}
      </FormScroll>
    </Page>
  );
}
