import { type Conversation, mayAddMembers, type Person } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { notifyFailure } from '@/api/describeFailure';
import { Section } from '@/components/common/Section';
import { MemberList } from '@/components/rooms/MemberList';
import { useMemberCount } from '@/hooks/messaging/useMemberCount';
import { useMembers } from '@/hooks/rooms/useMembers';
import { useRemoveMember } from '@/hooks/rooms/useRoomChanges';
import { useMyId } from '@/hooks/session/useWorkspace';
import { confirm } from '@/stores/confirmStore';
import { Unanswered } from '../shell/Unanswered';
import { AddMembers } from './AddMembers';

interface MembersSectionProps {
  conversation: Conversation;
  editable: boolean;
}

/** Who is in a conversation. A room's owner adds and removes people here, and in an open room anyone adds. */
export function MembersSection({ conversation, editable }: MembersSectionProps): ReactElement {
  const { t } = useTranslation('conversations', { keyPrefix: 'members' });
  const { id, ownerId } = conversation;
  const memberCount = useMemberCount(conversation);
  const mayAdd = mayAddMembers(conversation, useMyId()) && !conversation.archived;
  const { members, others, request } = useMembers(conversation);
  const { mutateAsync: removeMember } = useRemoveMember(id);

  const remove = (person: Person): void => {
    const title = t('removeTitle', { name: person.displayName });
    confirm({ title, message: t('removeMessage'), confirmLabel: t('remove'), destructive: true })
      .then((agreed) => (agreed ? removeMember(person.id) : undefined))
      .catch(notifyFailure);
  };
  const waiting = <Unanswered request={request} />;
  return (
    <Section title={t('counted', { total: memberCount })}>
      {members && mayAdd && <AddMembers roomId={id} candidates={others} />}
      {members ? <MemberList members={members} ownerId={ownerId} onRemove={editable ? remove : undefined} /> : waiting}
    </Section>
  );
}
