import type { Conversation } from '@bpc/protocol';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CallButton } from '@/components/calls/CallButton';
import { Header } from '@/components/common/Header';
import { Sheet } from '@/components/common/Sheet';
import { StartMeetingButton } from '@/components/meetings/StartMeetingButton';
import { PersonAvatar } from '@/components/people/PersonAvatar';
import { useCanCall } from '@/hooks/calls/useCanCall';
import { useRoomCustomers } from '@/hooks/customers/useRoomCustomers';
import { useChatPartner } from '@/hooks/messaging/useChatPartner';
import { useConversationTitle } from '@/hooks/messaging/useConversationTitle';
import { useMemberCount } from '@/hooks/messaging/useMemberCount';
import { usePartnerLine } from '@/hooks/presence/usePartnerLine';
import { useStartSearch } from '@/hooks/search/useStartSearch';
import { useMyId } from '@/hooks/session/useWorkspace';
import { useGoTo } from '@/hooks/shell/useGoTo';
import { useLayout } from '@/hooks/shell/useLayout';
import { usePageTitle } from '@/hooks/shell/usePageTitle';
import { joinFacts, joinNames } from '@/i18n/direction';
import { showProfile } from '@/stores/profileStore';
import { useTheme } from '@/theme';
import { CustomerCallButton } from '../customers/CustomerCallButton';
import { type HeaderButton, HeaderButtons } from './HeaderButtons';
import { PinnedMessages } from './PinnedMessages';

interface ConversationHeaderProps {
  conversation: Conversation;
  onBack?: () => void;
}

/** Names a conversation, and leads to its pinned messages, its search, its settings and the person it is with. */
export function ConversationHeader({ conversation, onBack }: ConversationHeaderProps): ReactElement {
  const { t } = useTranslation(['chat', 'search']);
  const goTo = useGoTo();
  const startSearch = useStartSearch();
  const myId = useMyId();
  const { size } = useTheme();
  const { screenWidth } = useLayout();
  const title = useConversationTitle()(conversation);
  usePageTitle(title);
  const [pinsOpen, setPinsOpen] = useState(false);
  const { id, kind, archived, pinnedCount } = conversation;
  const memberCount = useMemberCount(conversation);
  const personId = useChatPartner(conversation);
  const presence = usePartnerLine(personId);
  const canCall = useCanCall(personId);
  const customers = useRoomCustomers(conversation).data?.items ?? [];
  const pins =
    pinnedCount > 0 ? { label: t('pins.open', { count: pinnedCount }), onPress: () => setPinsOpen(true) } : undefined;
  const facts = [
    archived && t('archived'),
    joinNames(customers.map(({ name }) => name).filter((name) => name !== title)),
    t('members', { count: memberCount }),
    pins && t('pins.count', { count: pinnedCount }),
  ];
  const buttons: HeaderButton[] = [
    ...(personId && pins ? [{ icon: 'pin-outline', ...pins } as const] : []),
    { icon: 'search-outline', label: t('search:inConversation'), onPress: () => startSearch(id) },
    {
      icon: 'information-circle-outline',
      label: t(kind === 'room' ? 'roomSettings' : 'chatSettings'),
      onPress: () => goTo('RoomSettings', { conversationId: id }),
    },
  ];
  // The meeting button is counted as always there.
  const targets = 1 + buttons.length + [onBack, personId, canCall, customers.length].filter(Boolean).length;
  const folded = screenWidth - targets * size.touch < size.headerTitle;
  const about = personId
    ? {
        subtitle: personId === myId ? t('justYou') : presence,
        leading: !folded && <PersonAvatar userId={personId} name={title} size="md" />,
        titleAction: { label: t('viewProfile', { name: title }), onPress: () => showProfile(personId) },
      }
    : { subtitle: joinFacts(facts), titleAction: pins };
  return (
    <>
      <Header
        title={title}
        onBack={onBack}
        {...about}
        actions={
          <>
            {personId && canCall ? <CallButton to={personId} name={title} /> : null}
            <CustomerCallButton customers={customers} />
            <StartMeetingButton conversation={conversation} />
            <HeaderButtons title={title} buttons={buttons} folded={folded} />
          </>
        }
      />
      <Sheet tall visible={pinsOpen} title={t('pins.title')} onClose={() => setPinsOpen(false)}>
        <PinnedMessages conversation={conversation} onLeave={() => setPinsOpen(false)} />
      </Sheet>
    </>
  );
}
