import { useStore } from 'zustand';
import { joinNames } from '@/i18n/direction';
import type { SyncEngine } from '@/sync/engine';
import type { KeptFile } from '@/sync/files/keptFile';
import { filesOfEntry, type OutboxEntry } from '@/sync/outbox/entry';
import { useTray } from '../attaching/useTray';
import { useEngine } from '../session/useWorkspace';

export interface UnsentText {
  state: 'failed' | 'pending' | 'draft';
  body: string;
  /** Set for a draft of a reply. */
  threadId?: string;
}

const namesOf = (files: KeptFile[]): string => joinNames(files.map(({ name }) => name));

function textOf(entry: OutboxEntry): string | undefined {
  const { action } = entry;
  if (action.type === 'send') return action.content.body || namesOf(filesOfEntry(entry));
  return action.type === 'edit' ? action.body : undefined;
}

/** What I wrote in a conversation and the server does not have: a failure first, then the queue, then a draft. */
export function useUnsentText(conversationId: string): UnsentText | undefined {
  const { outbox, drafts } = useEngine();
  const attached = useTray({ conversationId });
  const queued = useStore(outbox.records.store, () => {
    const entries = outbox.entries(conversationId).reverse();
    return entries.find(({ failure }) => failure) ?? entries.find(({ action }) => action.type === 'send');
  });
  const draft = useStore(drafts.records.store, () => {
    const held = drafts.records.values().filter((one) => one.conversationId === conversationId && one.body.trim());
    return held.find(({ threadId }) => !threadId) ?? held[0];
  });
  if (queued) return { state: queued.failure ? 'failed' : 'pending', body: textOf(queued) ?? '' };
  if (!draft && attached.length > 0) return { state: 'draft', body: namesOf(attached) };
  return draft && { state: 'draft', body: draft.body, threadId: draft.threadId ?? undefined };
}

/** The conversations that hold such text, whether or not I am still in them. */
export function idsWithUnsentText({ outbox, drafts }: SyncEngine): Set<string> {
  const unsent = [...outbox.entries().filter(textOf), ...drafts.records.values().filter(({ body }) => body.trim())];
  return new Set(unsent.map(({ conversationId }) => conversationId));
}
