import { type ConversationInfo, routes } from '@bpc/protocol';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { notifyFailure } from '@/api/describeFailure';
import { EmptyState } from '@/components/common/EmptyState';
import { useApi, useEngine } from '@/hooks/session/useWorkspace';

interface JoinRoomProps {
  room: ConversationInfo;
}

/** Offers an open room that a link led to. Once I am in, the link carries on to its message. */
export function JoinRoom({ room: { id, name, description } }: JoinRoomProps): ReactElement {
  const { t } = useTranslation('chat');
  const api = useApi();
  const { conversations } = useEngine();
  const { mutate, isPending } = useMutation({
    mutationFn: () => api.call(routes.joinRoom, { params: { id } }).then(() => conversations.refresh(id)),
    onError: (error) => notifyFailure(error),
  });
  return (
    <EmptyState
      icon="people-outline"
      message={t('missing.open', { name: name ?? '' })}
      detail={description ?? undefined}
      action={{ label: t('missing.join'), onPress: () => !isPending && mutate() }}
    />
  );
}
