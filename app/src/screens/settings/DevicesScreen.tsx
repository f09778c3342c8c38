import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScroll } from '@/components/common/FormScroll';
import { Header } from '@/components/common/Header';
import { Page } from '@/components/common/Page';
import { Text } from '@/components/common/Text';
import { useMyId } from '@/hooks/session/useWorkspace';
import { useGoBack } from '@/hooks/shell/useGoBack';
import { DevicesSection } from '@/views/security/DevicesSection';
import { OfflineBar } from '@/views/shell/OfflineBar';

/** Where I am signed in. */
export function DevicesScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'shell']);
  return (
    <Page>
      <Header title={t('shell:titles.Devices')} onBack={useGoBack()} />
      <OfflineBar />
      <FormScroll>
        <Text tone="secondary">{t('devices.intro')}</Text>
        <DevicesSection userId={useMyId()} />
      </FormScroll>
    </Page>
  );
}
