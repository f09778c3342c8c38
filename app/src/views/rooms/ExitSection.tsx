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

interface ExitSectionProps {
  room: Conversation;
}

/** Archiving, which is the owner's and can be undone, and leaving. */
export function ExitSection({ room }: ExitSectionProps): ReactElement {
  const { t } = useTranslation('conversations', { keyPrefix: 'exit' });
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
    const message = t(isOwner ? asOwner : 'leaveAsMember');
    const question = { title: t('leaveTitle', { name }), message, confirmLabel: t('leave'), destructive: true };
    if (!(await confirm(question))) return;
    await remove.mutateAsync(myId);
    goTo('ConversationList');
  };
  return (
    <View>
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
