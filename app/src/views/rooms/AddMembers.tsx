import type { Person } from '@bpc/protocol';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeFailure } from '@/api/describeFailure';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { AddPeopleRow } from '@/components/rooms/AddPeopleRow';
import { AddPeopleSheet } from '@/components/rooms/AddPeopleSheet';
import { useAddMembers } from '@/hooks/rooms/useRoomChanges';

interface AddMembersProps {
  roomId: string;
  candidates: Person[];
}

/** Adds people to a room. The picks last until they are added, also if the sheet closes. */
export function AddMembers({ roomId, candidates }: AddMembersProps): ReactElement {
  const { t } = useTranslation('conversations');
  const [picking, setPicking] = useState(false);
  const [pickedIds, setPickedIds] = useState<string[]>([]);
  const add = useAddMembers(roomId);
  const close = (): void => {
    setPicking(false);
    if (add.isError) add.reset();
  };
  const onSuccess = (): void => {
    setPicking(false);
    setPickedIds([]);
  };
  return (
    <>
      <AddPeopleRow onPress={() => setPicking(true)} />
      <AddPeopleSheet
        visible={picking}
        people={candidates}
        pickedIds={pickedIds}
        onChange={setPickedIds}
        onClose={close}
      >
        <Notice kind="error" message={add.error ? describeFailure(add.error) : undefined} />
        <Button
          label={t('members.add')}
          disabled={pickedIds.length === 0}
          busy={add.isPending}
          onPress={() => add.mutate(pickedIds, { onSuccess })}
        />
      </AddPeopleSheet>
    </>
  );
}
