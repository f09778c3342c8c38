import { filesOf } from '@bpc/protocol';
import { useTranslation } from 'react-i18next';
import type { Alert } from '@/sync/alerts/alerts';
import { useMessageGist } from '../messaging/useMessageGist';
import { useSenderName } from '../chat/usePersonName';

const longestQuote = 120;

interface AlertWords {
  /** Who wrote, and where. */
  title: string;
  /** The start of the message. */
  quote: string;
  /** What happened, with none of the message's words. */
  summary: string;
}

function kindOf({ reminder, mention, message }: Alert): 'reminder' | 'mention' | 'reply' | 'message' {
  if (reminder) return 'reminder';
  if (mention) return 'mention';
  return message.threadId ? 'reply' : 'message';
}

export function useAlertWording(): (alert: Alert) => AlertWords {
  const { t } = useTranslation('notifications', { keyPrefix: 'alert' });
  const senderOf = useSenderName();
  const gistOf = useMessageGist();
  return (alert) => {
    const { message, conversation, reminder } = alert;
    const sender = senderOf(message);
    const origin = conversation.name ? t('origin', { sender, room: conversation.name }) : sender;
    const summary = t(`kinds.${kindOf(alert)}`);
    const letters = [...(gistOf(message) || (filesOf(message)[0]?.fileName ?? summary))];
    return {
      title: reminder ? t('reminder', { text: origin }) : origin,
      quote: letters.slice(0, longestQuote).join('') + (letters.length > longestQuote ? '…' : ''),
      summary,
    };
  };
}
