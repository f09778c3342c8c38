import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/common/EmptyState';
import { Page } from '@/components/common/Page';
import { useCanSend } from '@/hooks/lines/useCanSend';
import { useFeature } from '@/hooks/session/useFeature';
import { ScreenTop } from '@/views/shell/ScreenTop';
import { FaxFormView } from '@/views/fax/FaxFormView';
import { NoNumberNote } from '@/views/lines/NoNumberNote';

/** Sends a fax. Its address shows nothing where the plan or the country lacks fax. */
export function SendFaxScreen(): ReactElement {
  const { t } = useTranslation(['lines', 'shell']);
  const offered = useFeature('fax');
  const canSend = useCanSend('fax');
  return (
    <Page>
      <ScreenTop title={t(offered ? 'shell:titles.SendFax' : 'shell:titles.Texts')} />
      <NoNumberNote channel="fax" />
      {canSend && <FaxFormView />}
      {!offered && <EmptyState message={t('neutral')} />}
    </Page>
  );
}
