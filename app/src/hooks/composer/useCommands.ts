import { useTranslation } from 'react-i18next';
import { openNewTask } from '@/stores/newTaskStore';
import { useGoTo } from '../shell/useGoTo';

/** An entry of the `/` menu. What was typed to reach it is gone from the text by the time it runs. */
export interface Command {
  /** Typed after the slash. */
  name: string;
  title: string;
  run: () => void;
}

interface CommandContext {
  conversationId: string;
  sendLater: () => void;
  editLast: () => void;
  startCodeBlock: () => void;
}

/** The `/` menu. A feature joins it with a line here. */
export function useCommands({ conversationId, sendLater, editLast, startCodeBlock }: CommandContext): Command[] {
  const { t } = useTranslation('composer');
  const goTo = useGoTo();
  return [
    { name: 'later', title: t('commands.later'), run: sendLater },
    { name: 'scheduled', title: t('commands.scheduled'), run: () => goTo('Scheduled') },
    { name: 'meeting', title: t('commands.meeting'), run: () => goTo('ConversationMeeting', { conversationId }) },
    { name: 'task', title: t('commands.task'), run: () => openNewTask({ conversationId }) },
    { name: 'edit', title: t('commands.edit'), run: editLast },
    { name: 'code', title: t('commands.code'), run: startCodeBlock },
    { name: 'settings', title: t('commands.settings'), run: () => goTo('RoomSettings', { conversationId }) },
  ];
}
