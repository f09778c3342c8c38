import { isBlank } from '@bpc/protocol';
import { useTranslation } from 'react-i18next';
import { changeMode, modeOf } from '@/stores/composerStore';
import { confirm } from '@/stores/confirmStore';
import { type Place, placeKey } from '@/sync/drafts';
import type { Action } from '@/sync/outbox/entry';
import { Timeline } from '@/sync/timeline';
import { notify } from '@/utils/notify';
import { useReferenceLabel } from '../messaging/useReferenceLabel';
import { useEngine } from '../session/useWorkspace';
import { settledBody } from './text/shownText';
import { isSendable } from './useComposer';
import { useComposerIntent } from './useComposerIntent';
import { useComposerMode } from './useComposerMode';
import type { BodySource } from './useEditor';
import { useKeptEdit } from './useKeptEdit';

interface MessageEdit {
  /** The text being reworded. Undefined while no message is being edited. */
  source?: BodySource;
  editLast: () => void;
  save: () => void;
  cancel: () => void;
}

/** Rewording one of my messages in a place's composer. */
export function useMessageEdit(place: Place, onSaved: (body: string) => void): MessageEdit {
  const { t } = useTranslation('composer');
  const engine = useEngine();
  const label = useReferenceLabel();
  const intent = useComposerIntent();
  const { edit } = useComposerMode(place);
  const key = placeKey(place);
  useKeptEdit(key);
  const cancel = (): void => changeMode(key, { edit: undefined });

  async function save(): Promise<void> {
    const current = modeOf(key).edit;
    if (!current) return;
    const { messageId, original } = current;
    const body = settledBody(current.body, label);
    if (body === original) return cancel();
    // Files stand without their text.
    const emptied = isBlank(body) && !current.hasFiles;
    const question = { title: t('edit.deleteTitle'), message: t('edit.deleteMessage'), confirmLabel: t('edit.delete') };
    if (!(emptied ? await confirm({ ...question, destructive: true }) : isBlank(body) || isSendable(body))) return;
    const action: Action = emptied ? { type: 'delete', messageId } : { type: 'edit', messageId, body };
    cancel();
    try {
      await engine.outbox.add(place.conversationId, action);
      onSaved(body);
    } catch {
      changeMode(key, { edit: current });
      notify(t('notQueued'), 'error');
    }
  }

  function editLast(): void {
    const { root, messages } = new Timeline(engine, place).store.getState();
    const last = [root, ...messages].findLast(
      (message) => message?.senderId === engine.userId && message.kind === 'text' && !message.deletedAt,
    );
    if (last && last.unsent?.action.type !== 'send') intent.edit(place, last);
    else notify(t(last ? 'edit.notSentYet' : 'edit.none'));
  }

  return {
    source: edit && {
      body: edit.body,
      read: () => modeOf(key).edit?.body ?? '',
      write: (body) => changeMode(key, { edit: { ...edit, body } }),
    },
    editLast,
    save: () => void save(),
    cancel,
  };
}
