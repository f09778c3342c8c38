import type { ConversationInfo } from '@bpc/protocol';
import { useTranslation } from 'react-i18next';
import { usePeople } from '../session/usePeople';
import { useChatPartner } from './useChatPartner';

/** Why nobody can write in a direct chat. Undefined for a room, and for a chat that is open. */
export function useClosedChatReason(conversation: ConversationInfo | undefined): string | undefined {
  const { t } = useTranslation('people', { keyPrefix: 'closedChat' });
  const partner = usePeople().get(useChatPartner(conversation) ?? '');
  if (conversation?.kind !== 'direct' || !conversation.archived) return undefined;
  if (!partner) return t('group');
  return partner.account === 'deleted' ? t('deleted') : t('deactivated', { name: partner.displayName });
}
