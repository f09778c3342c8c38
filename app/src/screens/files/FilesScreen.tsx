import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '@/components/common/Page';
import type { ScreenProps } from '@/config/screens';
import { useConversation } from '@/hooks/messaging/useConversation';
import { useConversationTitle } from '@/hooks/messaging/useConversationTitle';
import { usePageTitle } from '@/hooks/shell/usePageTitle';
import { ScreenTop } from '@/views/shell/ScreenTop';
import { FilesView } from '@/views/files/FilesView';

export function FilesScreen({ route }: ScreenProps<'Files'>): ReactElement {
  const { t } = useTranslation('shell');
  const { conversationId } = route.params;
  const conversation = useConversation(conversationId);
  const titleOf = useConversationTitle();
  usePageTitle(t('titles.Files'));
  return (
    <Page>
      <ScreenTop title={t('titles.Files')} subtitle={conversation && titleOf(conversation)} />
      <FilesView key={conversationId} conversationId={conversationId} />
    </Page>
  );
}
