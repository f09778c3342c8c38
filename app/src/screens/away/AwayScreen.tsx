import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '@/components/common/Page';
import { useAway } from '@/hooks/away/useAway';
import { useToday } from '@/hooks/conversations/useToday';
import { absenceSpan } from '@/utils/absenceSpan';
import { AwayView } from '@/views/away/AwayView';
import { ScreenTop } from '@/views/shell/ScreenTop';

export function AwayScreen(): ReactElement {
  const { t } = useTranslation('shell');
  const today = useToday();
  const absence = useAway().request.data?.absence;
  return (
    <Page>
      <ScreenTop title={t('titles.Away')} subtitle={absence ? absenceSpan(absence, today) : undefined} />
      <AwayView />
    </Page>
  );
}
