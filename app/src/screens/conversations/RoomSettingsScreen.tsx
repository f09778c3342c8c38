import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '@/components/common/Page';
import type { ScreenProps } from '@/config/screens';
import { useConversation } from '@/hooks/messaging/useConversation';
import { usePageTitle } from '@/hooks/shell/usePageTitle';
import { ScreenTop } from '@/views/shell/ScreenTop';
import { RoomSettingsView } from '@/views/rooms/RoomSettingsView';

export function RoomSettingsScreen({ route }: ScreenProps<'RoomSettings'>): ReactElement {
  const { t } = useTranslation(['conversations', 'shell']);
  const { conversationId } = route.params;
  const conversation = useConversation(conversationId);
  const title = conversation?.kind === 'direct' ? t('settings.directTitle') : t('shell:titles.RoomSettings');
  usePageTitle(title);
  return (
    <Page>
      <ScreenTop title={title} subtitle={conversation?.name ?? undefined} />
      <RoomSettingsView key={conversationId} conversationId={conversationId} />
    </Page>
  );
}
