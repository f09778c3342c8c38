import type { Conversation } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { notifyFailure } from '@/api/describeFailure';
import { Column } from '@/components/chat/Column';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { useCustomerActions } from '@/hooks/customers/useCustomerActions';
import { takesPostsFrom } from '@/hooks/customers/useLinkedRooms';
import { useRoomCustomers } from '@/hooks/customers/useRoomCustomers';
import { useMyId } from '@/hooks/session/useWorkspace';

interface SharingOfferProps {
  room: Conversation;
}

/** Asks once, for each linked customer, whether my calls with them may show in the room. Closing it means no. */
export function SharingOffer({ room }: SharingOfferProps): ReactElement | null {
  const { t } = useTranslation('customers', { keyPrefix: 'sharing' });
  const { shareCalls } = useCustomerActions();
  const myId = useMyId();
  const link = useRoomCustomers(room).data?.items.find(({ sharing, gone }) => sharing === null && !gone);
  if (!link || !takesPostsFrom(room, myId)) return null;
  const answer = (on: boolean): void => void shareCalls(link.id, on).catch(notifyFailure);
  return (
    <Column>
      <Banner title={t('offer', { name: link.name })} detail={t('detail')} onDismiss={() => answer(false)}>
        <Button compact label={t('accept')} onPress={() => answer(true)} />
      </Banner>
    </Column>
  );
}
