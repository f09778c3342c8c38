import { isGone } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { describeFailure } from '@/api/describeFailure';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { Sheet } from '@/components/common/Sheet';
import { ProfileDetails } from '@/components/people/ProfileDetails';
import { useCanCall } from '@/hooks/calls/useCanCall';
import { usePlaceCall } from '@/hooks/calls/usePlaceCall';
import { useCreateConversation } from '@/hooks/conversations/useCreateConversation';
import { usePeople } from '@/hooks/session/usePeople';
import { useEngine, useMyId } from '@/hooks/session/useWorkspace';
import { useGoTo } from '@/hooks/shell/useGoTo';
import { hideProfile } from '@/stores/profileStore';

interface ProfileCardProps {
  userId: string;
}

/** A colleague's details, and the ways to write to them and call them. A chat that exists opens offline too. */
export function ProfileCard({ userId }: ProfileCardProps): ReactElement {
  const { t } = useTranslation('people', { keyPrefix: 'profile' });
  const goTo = useGoTo();
  const person = usePeople().get(userId);
  const pair = new Set([useMyId(), userId]);
  const chatId = useStore(
    useEngine().conversations.store,
    ({ byId }) =>
      [...byId.values()].find(
        ({ memberIds }) => memberIds.length === pair.size && memberIds.every((id) => pair.has(id)),
      )?.id,
  );
  const create = useCreateConversation();
  const open = (conversationId: string): void => {
    hideProfile();
    goTo('Conversation', { conversationId });
  };
  const message = (): void =>
    chatId ? open(chatId) : create.mutate({ kind: 'direct', memberIds: [userId] }, { onSuccess: open });
  const canCall = useCanCall(userId);
  const placeCall = usePlaceCall();
  const call = (): void => {
    hideProfile();
    placeCall(userId, person?.displayName);
  };
  if (person && isGone(person)) {
    return (
      <Sheet visible title={person.displayName} onClose={hideProfile}>
        <Notice message={t(person.account === 'deleted' ? 'deleted' : 'deactivated')} />
      </Sheet>
    );
  }
  return (
    <Sheet visible title={person?.displayName ?? t('title')} onClose={hideProfile}>
      {person ? <ProfileDetails person={person} /> : <Notice message={t('unknown')} />}
      <Notice kind="error" message={create.error ? describeFailure(create.error) : undefined} />
      <Button icon="chatbubble-outline" label={t('message')} busy={create.isPending} onPress={message} />
      {canCall && <Button variant="secondary" icon="call-outline" label={t('call')} onPress={call} />}
    </Sheet>
  );
}
