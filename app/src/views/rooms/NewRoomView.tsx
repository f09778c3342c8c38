import { nanoid } from 'nanoid/non-secure';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeFailure } from '@/api/describeFailure';
import { Button } from '@/components/common/Button';
import { FormFoot } from '@/components/common/FormFoot';
import { FormScroll } from '@/components/common/FormScroll';
import { Notice } from '@/components/common/Notice';
import { Section } from '@/components/common/Section';
import { AddPeopleRow } from '@/components/rooms/AddPeopleRow';
import { AddPeopleSheet } from '@/components/rooms/AddPeopleSheet';
import { MemberList } from '@/components/rooms/MemberList';
import { RoomFields } from '@/components/rooms/RoomFields';
import { type RoomKind, RoomKindFields } from '@/components/rooms/RoomKindFields';
import { useCreateConversation } from '@/hooks/conversations/useCreateConversation';
import { useReplaceWithConversation } from '@/hooks/conversations/useReplaceWithConversation';
import { useDiscardGuard } from '@/hooks/rooms/useDiscardGuard';
import { useRoomForm } from '@/hooks/rooms/useRoomForm';
import { useColleagues, usePeopleRequest } from '@/hooks/session/usePeople';
import { useMyId } from '@/hooks/session/useWorkspace';
import { Unanswered } from '../shell/Unanswered';

/** The form that creates a room, with me as its owner. */
export function NewRoomView(): ReactElement {
  const { t } = useTranslation('conversations');
  const myId = useMyId();
  const people = useColleagues();
  const request = usePeopleRequest();
  const { control, handleSubmit, formState } = useRoomForm('', '');
  const [memberIds, setMemberIds] = useState<string[]>([]);
  const [kind, setKind] = useState<RoomKind>({ open: false, announcement: false, autoJoin: false });
  const [clientIds] = useState(() => new Map<string, string>());
  const [picking, setPicking] = useState(false);
  const others = useMemo(() => [...people.values()].filter(({ id }) => id !== myId), [people, myId]);
  const members = useMemo(() => [myId, ...memberIds].flatMap((id) => people.get(id) ?? []), [people, myId, memberIds]);
  const create = useCreateConversation();
  useDiscardGuard((formState.isDirty || memberIds.length > 0) && !create.isSuccess);
  useReplaceWithConversation(create.data);

  const submit = (): void =>
    void handleSubmit(({ name, description }) => {
      if (create.isPending) return;
      const room = { ...kind, name, description: description || null, memberIds };
      // The same room asked for again keeps its key, so a lost reply cannot make a second one.
      const wish = JSON.stringify(room);
      const clientId = clientIds.get(wish) ?? nanoid();
      clientIds.set(wish, clientId);
      create.mutate({ ...room, kind: 'room', clientId });
    })();
  return (
    <>
      <FormScroll>
        <RoomFields control={control} autoFocus onSubmit={submit} />
        <RoomKindFields kind={kind} onChange={(change) => setKind({ ...kind, ...change })} />
        <Section title={t('members.title')}>
          <AddPeopleRow onPress={() => setPicking(true)} />
          <MemberList
            members={members}
            ownerId={myId}
            onRemove={(person) => setMemberIds(memberIds.filter((id) => id !== person.id))}
          />
        </Section>
        <AddPeopleSheet
          visible={picking}
          people={others}
          pickedIds={memberIds}
          placeholder={request.data ? undefined : <Unanswered request={request} />}
          onChange={setMemberIds}
          onClose={() => setPicking(false)}
        >
          <Button label={t('picker.done')} onPress={() => setPicking(false)} />
        </AddPeopleSheet>
      </FormScroll>
      <FormFoot width="form">
        <Notice kind="error" message={create.error ? describeFailure(create.error) : undefined} />
        <Button label={t('room.create')} busy={create.isPending} onPress={submit} />
      </FormFoot>
    </>
  );
}
