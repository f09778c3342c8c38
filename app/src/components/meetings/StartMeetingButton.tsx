import { type Conversation, mayPostInRoom } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStartMeeting } from '@/hooks/meetings/useStartMeeting';
import { useMyId } from '@/hooks/session/useWorkspace';
import { confirm } from '@/stores/confirmStore';
import { IconButton } from '../common/IconButton';

interface StartMeetingButtonProps {
  conversation: Conversation;
}

/** The video button of a conversation. It asks first, since a slip would call everyone in it. */
export function StartMeetingButton({ conversation }: StartMeetingButtonProps): ReactElement | null {
  const { t } = useTranslation('meetings', { keyPrefix: 'start' });
  const myId = useMyId();
  const { start, busy } = useStartMeeting(conversation);
  const isAlone = conversation.memberIds.length === 1;
  if (conversation.archived || isAlone || !mayPostInRoom(conversation, myId)) return null;
  const ask = (): void =>
    void confirm({ title: t('title'), message: t('message'), confirmLabel: t('confirm') }).then(
      (agreed) => agreed && start(),
    );
  return <IconButton icon="videocam-outline" label={t('label')} disabled={busy} onPress={ask} />;
}
