import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { EmptyState } from '@/components/common/EmptyState';
import { FormScroll } from '@/components/common/FormScroll';
import { Notice } from '@/components/common/Notice';
import { useConversation } from '@/hooks/messaging/useConversation';
import { useEngine, useMyId } from '@/hooks/session/useWorkspace';
import { useGoTo } from '@/hooks/shell/useGoTo';
import { EmptyList } from '../conversations/EmptyList';
import { CustomersSection } from '../customers/CustomersSection';
import { RoomWebhooks } from '../automation/RoomWebhooks';
import { FilesLink } from '../files/FilesLink';
import { DetailsSection } from './DetailsSection';
import { ExitSection } from './ExitSection';
import { FavouriteRow } from './FavouriteRow';
import { KindSection } from './KindSection';
import { MembersSection } from './MembersSection';
import { NotifySection } from './NotifySection';

interface RoomSettingsViewProps {
  conversationId: string;
}

/** A room's settings. A direct chat has only its people and my own choices. */
export function RoomSettingsView({ conversationId }: RoomSettingsViewProps): ReactElement {
  const { t } = useTranslation('conversations', { keyPrefix: 'settings' });
  const goTo = useGoTo();
  const myId = useMyId();
  const conversation = useConversation(conversationId);
  const loaded = useStore(useEngine().conversations.store, (state) => state.loaded);
  if (!loaded) return <EmptyList loaded={false} />;
  if (!conversation) {
    const action = { label: t('toList'), onPress: () => goTo('ConversationList') };
    return <EmptyState icon="lock-closed-outline" message={t('gone')} detail={t('goneDetail')} action={action} />;
  }
  const { kind, ownerId, archived } = conversation;
  const editable = ownerId === myId && !archived;
  return (
    <FormScroll>
      <DetailsSection conversation={conversation} editable={editable} />
      <Notice message={archived && kind === 'room' ? t('archived') : undefined} />
      <View>
        <FilesLink conversationId={conversationId} />
        <FavouriteRow conversation={conversation} />
      </View>
      <NotifySection conversation={conversation} />
      <CustomersSection room={conversation} />
      <MembersSection conversation={conversation} editable={editable} />
      {editable && <KindSection room={conversation} />}
      {kind === 'room' && <RoomWebhooks room={conversation} />}
      {kind === 'room' && <ExitSection room={conversation} />}
    </FormScroll>
  );
}
