import type { Conversation, Person } from '@bpc/protocol';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { describeFailure } from '@/api/describeFailure';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { SettingRow } from '@/components/common/SettingRow';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import { MemberList } from '@/components/rooms/MemberList';
import { useMembers } from '@/hooks/rooms/useMembers';
import { useUpdateRoom } from '@/hooks/rooms/useRoomChanges';

interface HandOverRowProps {
  room: Conversation;
}

/** Makes another member the owner: pick them, then agree, in one sheet. */
export function HandOverRow({ room }: HandOverRowProps): ReactElement | null {
  const { t } = useTranslation('rooms', { keyPrefix: 'handOver' });
  const [open, setOpen] = useState(false);
  const [heir, setHeir] = useState<Person>();
  const { members } = useMembers(room);
  const candidates = useMemo(() => members?.filter(({ id }) => id !== room.ownerId), [members, room.ownerId]);
  const update = useUpdateRoom(room.id);
  if (!candidates?.length) return null;

  const chooseAgain = (): void => {
    setHeir(undefined);
    update.reset();
  };
  const start = (): void => {
    chooseAgain();
    setOpen(true);
  };
  const title = heir ? t('confirmTitle', { name: heir.displayName }) : t('title');
  return (
    <>
      <SettingRow chevron icon="key-outline" label={t('row')} onPress={start} />
      <Sheet visible={open} title={title} onClose={() => setOpen(false)}>
        {heir ? (
          <>
            <Text tone="secondary">{t('confirmMessage')}</Text>
            <Notice kind="error" message={update.error ? describeFailure(update.error) : undefined} />
            <Button label={t('confirm')} busy={update.isPending} onPress={() => update.mutate({ ownerId: heir.id })} />
            <Button variant="secondary" label={t('chooseAgain')} onPress={chooseAgain} />
          </>
        ) : (
          <View>
            <MemberList members={candidates} onPress={setHeir} />
          </View>
        )}
      </Sheet>
    </>
  );
}
