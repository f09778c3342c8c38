import { useTranslation } from 'react-i18next';
import { notifyFailure } from '@/api/describeFailure';
import { useEmojiChoices } from '@/stores/emojiStore';
import type { ShownMessage } from '@/sync/outbox/entry';
import { useEngine, useMyId } from '../session/useWorkspace';

const usualReactions = ['👍', '✅', '👀', '❤️', '😂', '🎉'];

/** The emoji offered at one tap: those that I last picked, then the usual ones. */
export function useQuickReactions(count: number): string[] {
  const recent = useEmojiChoices((state) => state.recent);
  return [...new Set([...recent.slice(0, count - 1), ...usualReactions])].slice(0, count);
}

interface Reactions {
  isMine: (emoji: string) => boolean;
  /** Adds my reaction, or takes it back if it is there. */
  toggle: (emoji: string) => void;
  /** Names a button that toggles. */
  labelOf: (emoji: string) => string;
}

export function useReactions({ id, conversationId, reactions }: ShownMessage): Reactions {
  const { t } = useTranslation('actions');
  const { outbox } = useEngine();
  const myId = useMyId();
  const isMine = (emoji: string): boolean =>
    reactions?.some((reaction) => reaction.emoji === emoji && reaction.userIds.includes(myId)) ?? false;
  return {
    isMine,
    toggle: (emoji) =>
      void outbox.add(conversationId, { type: 'react', messageId: id, emoji, on: !isMine(emoji) }).catch(notifyFailure),
    labelOf: (emoji) => t(isMine(emoji) ? 'reactions.remove' : 'reactions.add', { emoji }),
  };
}
