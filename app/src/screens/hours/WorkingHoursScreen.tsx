import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '@/components/common/Header';
import { LoadingState } from '@/components/common/LoadingState';
import { Page } from '@/components/common/Page';
import { useMyDuty } from '@/hooks/hours/useMyDuty';
import { useGoBack } from '@/hooks/shell/useGoBack';
import { WorkingHoursForm } from '@/views/hours/WorkingHoursForm';
import { OfflineBar } from '@/views/shell/OfflineBar';

/** When work may reach me, and what happens to it otherwise. */
export function WorkingHoursScreen(): ReactElement {
  const { t } = useTranslation('shell');
  const duty = useMyDuty();
  return (
    <Page>
      <Header title={t('titles.WorkingHours')} onBack={useGoBack()} />
      <OfflineBar />
      {duty ? <WorkingHoursForm duty={duty} /> : <LoadingState />}
    </Page>
  );
}
