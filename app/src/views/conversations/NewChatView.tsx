import { limits } from '@bpc/protocol';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeFailure } from '@/api/describeFailure';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { ListHeading } from '@/components/conversations/ListHeading';
import { PeoplePicker } from '@/components/conversations/PeoplePicker';
import { ShortcutRow } from '@/components/conversations/ShortcutRow';
import { useCreateConversation } from '@/hooks/conversations/useCreateConversation';
import { useReplaceWithConversation } from '@/hooks/conversations/useReplaceWithConversation';
import { useMe } from '@/hooks/session/useMe';
import { useColleagues, usePeopleRequest } from '@/hooks/session/usePeople';
import { useMyId } from '@/hooks/session/useWorkspace';
import { useGoTo } from '@/hooks/shell/useGoTo';
import { useLayout } from '@/hooks/shell/useLayout';
import { Unanswered } from '../shell/Unanswered';

/** Picks the people for a direct chat, and leads on to creating or finding a room. */
export function NewChatView(): ReactElement {
  const { t } = useTranslation(['conversations', 'rooms']);
  const goTo = useGoTo();
  const { wide } = useLayout();
  const myId = useMyId();
  const isAdmin = useMe()?.user.role === 'admin';
  const people = useColleagues();
  const request = usePeopleRequest();
  const everyone = useMemo(() => [...people.values()], [people]);
  const [pickedIds, setPickedIds] = useState<string[]>([]);
  const create = useCreateConversation();
  useReplaceWithConversation(create.data);

  const limit = limits.directMembers;
  const full = new Set([myId, ...pickedIds]).size >= limit;
  const shortcuts = (
    <>
      {isAdmin && people.size === 1 && (
        <ShortcutRow
          icon="person-add-outline"
          label={t('direct.invite')}
          detail={t('direct.inviteDetail')}
          onPress={() => goTo('InvitePeople')}
        />
      )}
      <ShortcutRow
        icon="people-outline"
        label={t('direct.room')}
        detail={t('direct.roomDetail')}
        onPress={() => goTo('NewRoom')}
      />
      <ShortcutRow
        icon="globe-outline"
        label={t('rooms:directory.row')}
        detail={t('rooms:directory.rowDetail')}
        onPress={() => goTo('Directory')}
      />
      <ListHeading title={t('list.people')} />
    </>
  );
  return (
    <PeoplePicker
      people={everyone}
      pickedIds={pickedIds}
      onChange={setPickedIds}
      fullMessage={full ? t('direct.full', { limit }) : undefined}
      header={shortcuts}
      placeholder={people.size === 0 ? <Unanswered request={request} /> : undefined}
      autoFocus={wide}
    >
      <Notice kind="error" message={create.error ? describeFailure(create.error) : undefined} />
      <Button
        label={t('direct.start')}
        disabled={pickedIds.length === 0}
        busy={create.isPending}
        onPress={() => create.mutate({ kind: 'direct', memberIds: pickedIds })}
      />
    </PeoplePicker>
  );
}
