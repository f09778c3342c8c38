import { bodyLength, isBlank, limits } from '@bpc/protocol';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { Place } from '@/sync/drafts';
import { notify } from '@/utils/notify';
import { useEngine } from '../session/useWorkspace';
import { useDraftText } from './useDraftText';

interface ComposerState {
  text: string;
  /** As the limit counts it. */
  length: number;
  canSend: boolean;
  setText: (text: string) => void;
  send: () => void;
}

const isSendable = (body: string): boolean => !isBlank(body) && bodyLength(body) <= limits.messageLength;

/** What was typed around a part that has been sent. */
function without(text: string, sent: string): string {
  if (text.startsWith(sent)) return text.slice(sent.length);
  return text.endsWith(sent) ? text.slice(0, -sent.length) : text;
}

/** The text of a place's composer. It leaves the draft only once the outbox has stored it. */
export function useComposer(place: Place, onSent: () => void): ComposerState {
  const { t } = useTranslation('composer');
  const { drafts, outbox } = useEngine();
  const text = useDraftText(place);
  // The parts of the draft that the outbox is storing right now. Another Enter must not send them again.
  const leaving = useRef<string[]>([]);
  const typed = (): string => drafts.get(place)?.body ?? '';

  function setText(body: string): void {
    drafts.set({ ...place, body }).catch(() => notify(t('draftNotStored'), 'error'));
  }

  async function send(): Promise<void> {
    const part = leaving.current.reduce(without, typed());
    const body = part.trim();
    if (!isSendable(body)) return;
    leaving.current.push(part);
    try {
      const content = { body, attachmentIds: [], threadId: place.threadId };
      await outbox.add(place.conversationId, { type: 'send', content });
      setText(without(typed(), part));
      onSent();
    } catch {
      notify(t('notQueued'), 'error');
    }
    leaving.current.splice(leaving.current.indexOf(part), 1);
  }

  const body = text.trim();
  return { text, length: bodyLength(body), canSend: isSendable(body), setText, send: () => void send() };
}
