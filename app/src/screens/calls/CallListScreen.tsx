import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '@/components/common/Header';
import { Page } from '@/components/common/Page';
import { useLayout } from '@/hooks/shell/useLayout';
import { CallListView } from '@/views/callList/CallListView';
import { DialpadView } from '@/views/callList/DialpadView';

/** The list on a phone. When wide the navigator shows the list, and the dialpad stands beside it. */
export function CallListScreen(): ReactElement {
  const { t } = useTranslation('calls');
  const { wide } = useLayout();
  return (
    <Page>
      {wide && <Header title={t('dialpad.title')} />}
      {wide ? <DialpadView /> : <CallListView />}
    </Page>
  );
}
