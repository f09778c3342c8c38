import { type Conversation, mayAddMembers } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { notifyFailure } from '@/api/describeFailure';
import { Button } from '@/components/common/Button';
import { Text } from '@/components/common/Text';
import { ComposerBanner } from '@/components/composer/ComposerBanner';
import { useMemberIds } from '@/hooks/composer/useMemberIds';
import { useAddMembers } from '@/hooks/rooms/useRoomChanges';
import { useColleagues } from '@/hooks/session/usePeople';
import { useMyId } from '@/hooks/session/useWorkspace';
import { joinNames } from '@/i18n/direction';

interface OutsidersNoteProps {
  conversation: Conversation;
  mentionedIds: string[];
  onClose: () => void;
}

/** After I mention people who are not here: says so, and offers to add them if I may. */
export function OutsidersNote({ conversation, mentionedIds, onClose }: OutsidersNoteProps): ReactElement | null {
  const { t } = useTranslation('composer');
  const people = useColleagues();
  const myId = useMyId();
  const memberIds = useMemberIds(conversation, true);
  const add = useAddMembers(conversation.id);
  const ids = mentionedIds.filter((id) => people.has(id) && memberIds?.has(id) === false);
  if (ids.length === 0) return null;
  const names = joinNames(ids.map((id) => people.get(id)?.displayName));
  const action = conversation.kind === 'room' && mayAddMembers(conversation, myId) && (
    <Button
      compact
      variant="inverse"
      label={t('outsiders.add')}
      spokenLabel={t('outsiders.addNamed', { names })}
      busy={add.isPending}
      onPress={() => add.mutate(ids, { onError: notifyFailure })}
    />
  );
  return (
    <ComposerBanner action={action} closeLabel={t('outsiders.dismiss')} onClose={onClose}>
      <Text variant="small" numberOfLines={5}>
        {t('outsiders.note', { names, count: ids.length })}
      </Text>
    </ComposerBanner>
  );
}
