import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import type { OutboxEntry } from '@/sync/outbox/entry';
import { useEngine } from '../session/useWorkspace';

export interface UnsentText {
  state: 'failed' | 'pending' | 'draft';
  body: string;
  /** Set for a draft of a reply. */
  threadId?: string;
}

function textOf({ action }: OutboxEntry): string | undefined {
  if (action.type === 'send') return action.content.body;
  return action.type === 'edit' ? action.body : undefined;
}

/** What I wrote in a conversation and the server does not have: a failure first, then the queue, then a draft. */
export function useUnsentText(conversationId: string): UnsentText | undefined {
  const { outbox, drafts } = useEngine();
  const queued = useStore(outbox.records.store, () => {
    const entries = outbox.entries(conversationId).reverse();
    return entries.find(({ failure }) => failure) ?? entries.find(({ action }) => action.type === 'send');
  });
  const draft = useStore(drafts.records.store, () => {
    const held = drafts.records.values().filter((one) => one.conversationId === conversationId && one.body.trim());
    return held.find(({ threadId }) => !threadId) ?? held[0];
  });
  if (queued) return { state: queued.failure ? 'failed' : 'pending', body: textOf(queued) ?? '' };
  return draft && { state: 'draft', body: draft.body, threadId: draft.threadId ?? undefined };
}

/** The conversations that hold such text, whether or not I am still in them. */
export function useIdsWithUnsentText(): [queued: string[], drafted: string[]] {
  const { outbox, drafts } = useEngine();
  const queued = useStore(
    outbox.records.store,
    useShallow(() => outbox.entries().flatMap((entry) => (textOf(entry) ? entry.conversationId : []))),
  );
  const drafted = useStore(
    drafts.records.store,
    useShallow(() =>
      drafts.records.values().flatMap(({ body, conversationId }) => (body.trim() ? conversationId : [])),
    ),
  );
  return [queued, drafted];
}
