import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScroll } from '@/components/common/FormScroll';
import { Header } from '@/components/common/Header';
import { Page } from '@/components/common/Page';
import { useGoBack } from '@/hooks/shell/useGoBack';
import { PasskeysSection } from '@/views/security/PasskeysSection';
import { PasswordSection } from '@/views/security/PasswordSection';
import { ResetsSection } from '@/views/security/ResetsSection';
import { OfflineBar } from '@/views/shell/OfflineBar';

/** The ways in which I sign in. */
export function SecurityScreen(): ReactElement {
  const { t } = useTranslation('shell');
  return (
    <Page>
      <Header title={t('titles.Security')} onBack={useGoBack()} />
      <OfflineBar />
      <FormScroll>
        <PasswordSection />
        <PasskeysSection />
        <ResetsSection />
      </FormScroll>
    </Page>
  );
}
