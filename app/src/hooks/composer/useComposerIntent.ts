import type { Message } from '@bpc/protocol';
import { t } from 'i18next';
import { changeMode, type ComposerMode, modeOf } from '@/stores/composerStore';
import { confirm } from '@/stores/confirmStore';
import { type Place, placeKey } from '@/sync/drafts';

type Subject = Pick<Message, 'id' | 'conversationId' | 'senderId' | 'appName' | 'body' | 'createdAt' | 'attachments'>;

interface ComposerIntent {
  edit: (place: Place, message: Subject) => void;
  quote: (place: Place, message: Subject) => void;
}

/** Ends an edit that is under way, after asking if that would lose typing, and hands the composer its next job. */
async function summon(place: Place, change: ComposerMode): Promise<void> {
  const key = placeKey(place);
  const { edit } = modeOf(key);
  if (edit && edit.messageId === change.edit?.messageId) return changeMode(key, { summoned: true });
  const question = { title: t('composer:edit.dropTitle'), confirmLabel: t('composer:edit.drop'), destructive: true };
  if (edit && edit.body !== edit.original && !(await confirm(question))) return;
  changeMode(key, { edit: undefined, ...change, summoned: true });
}

const intent: ComposerIntent = {
  edit: (place, { id, body, attachments }) =>
    void summon(place, { edit: { messageId: id, original: body, body, hasFiles: attachments !== undefined } }),
  quote: (place, { id, conversationId, senderId, appName, body, createdAt, attachments }) =>
    void summon(place, {
      quote: { id, conversationId, senderId, appName, body, createdAt, attachments, deleted: false },
    }),
};

/** Asks a place's composer to edit or quote a message. */
export const useComposerIntent = (): ComposerIntent => intent;
