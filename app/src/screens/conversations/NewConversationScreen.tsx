import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchPage } from '@/views/shell/SearchPage';
import { NewChatView } from '@/views/conversations/NewChatView';

export function NewConversationScreen(): ReactElement {
  const { t } = useTranslation('shell');
  return (
    <SearchPage title={t('titles.NewConversation')}>
      <NewChatView />
    </SearchPage>
  );
}
