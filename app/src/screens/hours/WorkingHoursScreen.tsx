import { routes } from '@bpc/protocol';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { keyOf } from '@/api/queryKeys';
import { Header } from '@/components/common/Header';
import { Page } from '@/components/common/Page';
import { useMyDuty } from '@/hooks/hours/useMyDuty';
import { useEngine } from '@/hooks/session/useWorkspace';
import { useGoBack } from '@/hooks/shell/useGoBack';
import { WorkingHoursForm } from '@/views/hours/WorkingHoursForm';
import { OfflineBar } from '@/views/shell/OfflineBar';
import { Unanswered } from '@/views/shell/Unanswered';

/** When work may reach me, and what happens to it otherwise. */
export function WorkingHoursScreen(): ReactElement {
  const { t } = useTranslation('shell');
  const duty = useMyDuty();
  const engine = useEngine();
  // The engine asks on connecting. This is for when that has failed.
  const request = useQuery({
    queryKey: keyOf(routes.getDuty),
    queryFn: () => engine.duty.refresh().then(() => null),
    enabled: !duty,
  });
  return (
    <Page>
      <Header title={t('titles.WorkingHours')} onBack={useGoBack()} />
      <OfflineBar />
      {duty ? <WorkingHoursForm duty={duty} /> : <Unanswered request={request} />}
    </Page>
  );
}
