import type { ShownMessage } from '@/sync/outbox/entry';
import type { Anchor } from '@/utils/rowInput';
import type { TimelineScope } from '../chat/useTimelineScope';
import { workStore } from '@/stores/workStore';

/** A message, and the timeline in which it is being acted on. */
export interface Subject {
  message: ShownMessage;
  scope: TimelineScope;
}

export interface MessageDialog extends Subject {
  kind: 'menu' | 'react' | 'reactors' | 'forward' | 'remind' | 'urgent';
  anchor?: Anchor;
}

/** The one dialog that all rows share. */
export const useMessageDialog = workStore<{ open?: MessageDialog }>(() => ({}));

export function openMessageDialog(kind: MessageDialog['kind'], { message, scope }: Subject, anchor?: Anchor): void {
  useMessageDialog.setState({ open: { kind, message, scope, anchor } });
}

export function closeMessageDialog(): void {
  useMessageDialog.setState({ open: undefined });
}

/** Keeps an open dialog up with its message. A deletion closes it, unless a note may have been typed there. */
export function refreshMessageDialog(message: ShownMessage): void {
  const { open } = useMessageDialog.getState();
  if (!open || open.message.clientId !== message.clientId || open.message.senderId !== message.senderId) return;
  useMessageDialog.setState({ open: message.deletedAt && open.kind !== 'forward' ? undefined : { ...open, message } });
}
