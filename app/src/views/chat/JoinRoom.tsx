import type { ConversationInfo } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/common/EmptyState';
import { useJoinRoom } from '@/hooks/rooms/useDirectory';

interface JoinRoomProps {
  room: ConversationInfo;
}

/** Offers an open room that a link led to. Once I am in, the link carries on to its message. */
export function JoinRoom({ room: { id, name, description } }: JoinRoomProps): ReactElement {
  const { t } = useTranslation('chat');
  const { mutate, isPending } = useJoinRoom();
  return (
    <EmptyState
      icon="people-outline"
      message={t('missing.open', { name: name ?? '' })}
      detail={description ?? undefined}
      action={{ label: t('missing.join'), onPress: () => !isPending && mutate(id) }}
    />
  );
}
