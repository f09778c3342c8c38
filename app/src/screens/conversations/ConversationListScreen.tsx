import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/common/EmptyState';
import { Page } from '@/components/common/Page';
import { tabIcons } from '@/config/screens';
import { useLayout } from '@/hooks/shell/useLayout';
import { ConversationListView } from '@/views/conversations/ConversationListView';

/** The list on a phone. When wide the navigator shows the list, and this is the pane beside it. */
export function ConversationListScreen(): ReactElement {
  const { t } = useTranslation('conversations');
  return (
    <Page>
      {useLayout().wide ? <EmptyState icon={tabIcons.Messages} message={t('list.pick')} /> : <ConversationListView />}
    </Page>
  );
}
