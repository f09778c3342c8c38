import { useTranslation } from 'react-i18next';
import { notifyFailure } from '@/api/describeFailure';
import { confirm } from '@/stores/confirmStore';
import type { KeptFile } from '@/sync/files/keptFile';
import { filesOfEntry, type OutboxEntry } from '@/sync/outbox/entry';
import { useEngine } from '../session/useWorkspace';

interface UnsentActions {
  retry: () => void;
  /** Moves the text and files back into the composer, after whatever is there. */
  takeBack: () => void;
  /** Drops the files, and moves the text back. */
  cancel: () => void;
  discard: () => void;
}

/** What I can do with a message that the server does not have. */
export function useUnsentActions(entry: OutboxEntry): UnsentActions {
  const { id, conversationId, action } = entry;
  const { t } = useTranslation(['chat', 'actions']);
  const { outbox, drafts, trays } = useEngine();

  async function takeBack(files: KeptFile[]): Promise<void> {
    if (action.type !== 'send') return;
    const place = { conversationId, threadId: action.content.threadId };
    const draft = drafts.get(place);
    await drafts.set({ ...draft, ...place, body: [draft?.body, action.content.body].filter(Boolean).join('\n') });
    await trays.put(place, files);
    await outbox.discard(id);
  }

  async function discard(): Promise<void> {
    const title = t(action.type === 'edit' ? 'actions:failedEdit.discard' : 'discarding.title');
    const question = { title, message: t('discarding.message') };
    if (await confirm({ ...question, confirmLabel: t('message.discard'), destructive: true })) await outbox.discard(id);
  }

  return {
    retry: () => void outbox.retry(id).catch(notifyFailure),
    takeBack: () => void takeBack(filesOfEntry(entry)).catch(notifyFailure),
    cancel: () => void takeBack([]).catch(notifyFailure),
    discard: () => void discard().catch(notifyFailure),
  };
}
