import type { Conversation } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SettingRow } from '@/components/common/SettingRow';
import { Sheet } from '@/components/common/Sheet';
import { useRowActions } from '@/hooks/conversations/useRowActions';
import { useConversationTitle } from '@/hooks/messaging/useConversationTitle';
import { NotifySection } from '../rooms/NotifySection';

interface RowMenuProps {
  conversation: Conversation;
  onClose: () => void;
}

/** What I can do to a conversation without opening it. */
export function RowMenu({ conversation, onClose }: RowMenuProps): ReactElement {
  const { t } = useTranslation('inbox', { keyPrefix: 'menu' });
  const titleOf = useConversationTitle();
  const { toggleFavourite, markRead, markUnread } = useRowActions(conversation);
  const { favourite, unreadCount, lastMessage } = conversation;
  const closing = (action: () => void) => (): void => {
    onClose();
    action();
  };
  return (
    <Sheet visible title={titleOf(conversation)} onClose={onClose}>
      <View>
        {unreadCount > 0 && <SettingRow icon="checkmark-done" label={t('markRead')} onPress={closing(markRead)} />}
        {unreadCount === 0 && lastMessage && (
          <SettingRow icon="mail-unread-outline" label={t('markUnread')} onPress={closing(markUnread)} />
        )}
        <SettingRow
          icon={favourite ? 'star' : 'star-outline'}
          label={t(favourite ? 'unfavourite' : 'favourite')}
          onPress={closing(toggleFavourite)}
        />
      </View>
      <NotifySection conversation={conversation} />
    </Sheet>
  );
}
