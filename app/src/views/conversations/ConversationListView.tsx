import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TabTitleBar } from '@/views/shell/TabTitleBar';

interface ConversationListViewProps {
  /** The conversation that is open beside the list, when wide. */
  selectedId?: string;
}

export function ConversationListView({ selectedId }: ConversationListViewProps): ReactElement {
  return <TabTitleBar key={selectedId} title={useTranslation('shell').t('titles.Messages')} />;
}
