import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '@/components/common/Page';
import { ScreenTop } from '@/views/conversations/ScreenTop';

export function ScheduledScreen(): ReactElement {
  const { t } = useTranslation('shell');
  return (
    <Page>
      <ScreenTop title={t('titles.Scheduled')} />
    </Page>
  );
}
