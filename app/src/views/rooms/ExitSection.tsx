import type { Conversation } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { notifyFailure } from '@/api/describeFailure';
import { SettingRow } from '@/components/common/SettingRow';
import { useRemoveMember, useUpdateRoom } from '@/hooks/rooms/useRoomChanges';
import { useMyId } from '@/hooks/session/useWorkspace';
import { useGoTo } from '@/hooks/shell/useGoTo';
import { confirm } from '@/stores/confirmStore';
import { HandOverRow } from './HandOverRow';

interface ExitSectionProps {
  room: Conversation;
}

/** Handing over and archiving, which are the owner's, and leaving. */
export function ExitSection({ room }: ExitSectionProps): ReactElement {
  const { t } = useTranslation('conversations', { keyPrefix: 'exit' });
  const { t: tRooms } = useTranslation('rooms');
  const { id, archived, ownerId, memberCount } = room;
  const name = room.name ?? '';
  const goTo = useGoTo();
  const myId = useMyId();
  const update = useUpdateRoom(id);
  const remove = useRemoveMember(id);
  const isOwner = ownerId === myId;

  const toggleArchived = async (): Promise<void> => {
    const question = { title: t('archiveTitle', { name }), message: t('archiveMessage'), confirmLabel: t('archive') };
    if (archived || (await confirm(question))) await update.mutateAsync({ archived: !archived });
  };
  const leave = async (): Promise<void> => {
    const asOwner = memberCount > 1 ? 'leaveAsOwner' : 'leaveAsLast';
    const asMember = room.open && !archived ? tRooms('leaveOpen') : t('leaveAsMember');
    const message = isOwner ? t(asOwner) : asMember;
    const question = { title: t('leaveTitle', { name }), message, confirmLabel: t('leave'), destructive: true };
    if (!(await confirm(question))) return;
    await remove.mutateAsync(myId);
    goTo('ConversationList');
  };
  return (
    <View>
      {isOwner && !archived && <HandOverRow room={room} />}
      {isOwner && (
        <SettingRow
          icon="archive-outline"
          label={t(archived ? 'unarchiveRow' : 'archiveRow')}
          onPress={() => void toggleArchived().catch(notifyFailure)}
        />
      )}
      <SettingRow danger icon="exit-outline" label={t('leaveRow')} onPress={() => void leave().catch(notifyFailure)} />
    </View>
  );
}
