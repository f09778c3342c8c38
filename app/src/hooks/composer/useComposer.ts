import { bodyLength, isBlank, limits, routes } from '@bpc/protocol';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { notifyFailure } from '@/api/describeFailure';
import { Unreachable } from '@/api/failure';
import { changeMode, modeOf } from '@/stores/composerStore';
import { type Place, placeKey } from '@/sync/drafts';
import type { MessageContent } from '@/sync/outbox/entry';
import { notify } from '@/utils/notify';
import { momentName } from '@/utils/timeChoices';
import { useReferenceLabel } from '../messaging/useReferenceLabel';
import { useTypingSignal } from '../presence/useTypingSignal';
import { useRefetchScheduled } from '../scheduled/useScheduled';
import { useApi, useEngine } from '../session/useWorkspace';
import { settledBody } from './text/shownText';
import { useDraftText } from './useDraftText';
import type { BodySource } from './useEditor';

interface ComposerState extends BodySource {
  send: () => void;
  schedule: (sendAt: string) => void;
}

export const isSendable = (body: string): boolean => !isBlank(body) && bodyLength(body) <= limits.messageLength;

/** What was typed around a part that has been sent. */
function without(text: string, sent: string): string {
  if (text.startsWith(sent)) return text.slice(sent.length);
  return text.endsWith(sent) ? text.slice(0, -sent.length) : text;
}

/** A place's draft. Text leaves it only once the outbox has stored it, or the server has scheduled it. */
export function useComposer(place: Place, onSent: (body: string) => void): ComposerState {
  const { t } = useTranslation('composer');
  const api = useApi();
  const { drafts, outbox } = useEngine();
  const label = useReferenceLabel();
  const signalTyping = useTypingSignal(place);
  const refetchScheduled = useRefetchScheduled();
  const { conversationId, threadId } = place;
  const key = placeKey(place);
  // The parts of the draft that are being handed over right now. Another Enter must not send them again.
  const leaving = useRef<string[]>([]);
  const read = (): string => drafts.get(place)?.body ?? '';

  function store(body: string): void {
    drafts.set({ ...place, body }).catch(() => notify(t('draftNotStored'), 'error'));
  }

  async function handOver(take: (content: MessageContent) => Promise<unknown>): Promise<string | undefined> {
    const part = leaving.current.reduce(without, read());
    const body = settledBody(part, label);
    if (!isSendable(body)) return undefined;
    const { quote, alsoToRoom } = modeOf(key);
    leaving.current.push(part);
    try {
      const taking = take({ body, attachmentIds: [], threadId, alsoToRoom, quoteId: quote?.id });
      changeMode(key, { quote: undefined, alsoToRoom: undefined });
      await taking;
      store(without(read(), part));
      return body;
    } catch (error) {
      changeMode(key, { quote, alsoToRoom });
      throw error;
    } finally {
      leaving.current.splice(leaving.current.indexOf(part), 1);
    }
  }

  return {
    body: useDraftText(place),
    read,
    write(body) {
      store(body);
      if (body) signalTyping();
    },
    send() {
      handOver((content) => outbox.add(conversationId, { type: 'send', content, quote: modeOf(key).quote })).then(
        (body) => body && onSent(body),
        () => notify(t('notQueued'), 'error'),
      );
    },
    schedule(sendAt) {
      const params = { id: conversationId };
      handOver((content) => api.call(routes.scheduleMessage, { params, body: { ...content, sendAt } })).then(
        (body) => {
          if (body) notify(t('later.done', { time: momentName(sendAt) }));
          return refetchScheduled();
        },
        (error) => (error instanceof Unreachable ? notify(t('later.offline'), 'error') : notifyFailure(error)),
      );
    },
  };
}
