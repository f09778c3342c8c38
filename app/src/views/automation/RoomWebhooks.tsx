import type { Conversation } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { usePermits } from '@/hooks/automation/usePermits';
import { useMyId } from '@/hooks/session/useWorkspace';
import { WebhooksSection } from './WebhooksSection';

interface RoomWebhooksProps {
  room: Conversation;
}

/** A room's webhooks. Every member sees them, and the owner manages them. */
export function RoomWebhooks({ room: { id, ownerId, archived } }: RoomWebhooksProps): ReactElement {
  const manages = ownerId === useMyId();
  const permits = { incoming: usePermits('webhook_in'), outgoing: usePermits('webhook_out') };
  const addable = (['incoming', 'outgoing'] as const).filter((direction) => manages && !archived && permits[direction]);
  return <WebhooksSection roomId={id} manages={manages} addable={addable} />;
}
