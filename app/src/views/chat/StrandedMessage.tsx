import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeptText } from '@/components/chat/KeptText';
import { useUnsentActions } from '@/hooks/chat/useUnsentActions';
import { filesOfEntry, type OutboxEntry } from '@/sync/outbox/entry';

interface StrandedMessageProps {
  entry: OutboxEntry;
}

/** The text of something that I queued for a conversation that I am no longer in. */
export function StrandedMessage({ entry }: StrandedMessageProps): ReactElement | null {
  const { t } = useTranslation('chat');
  const { discard } = useUnsentActions(entry);
  const { action } = entry;
  if (action.type !== 'send' && action.type !== 'edit') return null;
  const { body } = action.type === 'send' ? action.content : action;
  const text = [body, ...filesOfEntry(entry).map(({ name }) => name)].filter(Boolean).join('\n');
  return <KeptText title={t('unsent.title')} text={text} onDiscard={discard} />;
}
