import type { CallRecord } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCallerCard } from '@/hooks/customers/useCallerCard';
import { takesPostsFrom } from '@/hooks/customers/useLinkedRooms';
import { useConversations } from '@/hooks/messaging/useConversations';
import { SharingSwitch } from './SharingSwitch';

interface CallSharingProps {
  record: CallRecord;
}

/** Beside a past call, the choice to share calls like it with each linked room. */
export function CallSharing({ record }: CallSharingProps): ReactElement {
  const { t } = useTranslation('customers');
  const rooms = useConversations().filter((room) => takesPostsFrom(room, record.userId));
  const switches = useCallerCard(record).card?.links.map((link) => {
    const room = rooms.find(({ id }) => id === link.conversationId);
    return (
      room && (
        <SharingSwitch key={link.id} link={link} label={t('sharing.inRoom', { name: link.name, room: room.name })} />
      )
    );
  });
  return <>{switches}</>;
}
