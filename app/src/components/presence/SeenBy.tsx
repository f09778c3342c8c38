import type { ReactElement } from 'react';
import { useMyId } from '@/hooks/session/useWorkspace';
import type { ShownMessage } from '@/sync/outbox/entry';
import { SeenLine } from './SeenLine';

interface SeenByProps {
  message: ShownMessage;
}

/** Who has read a message. Nothing shows, or is asked, unless it is mine and has been delivered. */
export function SeenBy({ message }: SeenByProps): ReactElement | null {
  const { id, conversationId, senderId, unsent, deletedAt, kind } = message;
  if (senderId !== useMyId() || unsent || deletedAt || kind === 'system') return null;
  return <SeenLine message={{ id, conversationId }} />;
}
