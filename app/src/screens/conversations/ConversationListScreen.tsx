import type { ReactElement } from 'react';
import { Page } from '@/components/common/Page';
import { useLayout } from '@/hooks/shell/useLayout';
import { ConversationListView } from '@/views/conversations/ConversationListView';

/** The list on a phone. When wide the navigator shows the list, and this is the pane beside it. */
export function ConversationListScreen(): ReactElement {
  return <Page>{!useLayout().wide && <ConversationListView />}</Page>;
}
