import { bodyLength, isBlank, limits, routes } from '@bpc/protocol';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { notifyFailure } from '@/api/describeFailure';
import { Unreachable } from '@/api/failure';
import { changeMode, modeOf } from '@/stores/composerStore';
import { type Place, placeKey } from '@/sync/drafts';
import type { KeptFile } from '@/sync/files/keptFile';
import type { OutgoingContent } from '@/sync/outbox/entry';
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

export const isSendable = (body: string, fileCount = 0): boolean =>
  (fileCount > 0 || !isBlank(body)) && bodyLength(body) <= limits.messageLength;

/** What was typed around a part that has been sent. */
function without(text: string, sent: string): string {
  if (text.startsWith(sent)) return text.slice(sent.length);
  return text.endsWith(sent) ? text.slice(0, -sent.length) : text;
}

/** A place's draft. Text and files leave it only once the outbox has stored them, or the server has scheduled them. */
export function useComposer(place: Place, onSent: (body: string) => void): ComposerState {
  const { t } = useTranslation('composer');
  const api = useApi();
  const { drafts, outbox, trays, uploads } = useEngine();
  const label = useReferenceLabel();
  const signalTyping = useTypingSignal(place);
  const refetchScheduled = useRefetchScheduled();
  const { conversationId, threadId } = place;
  const key = placeKey(place);
  // The parts of the draft that are being handed over right now. Another Enter must not send them again.
  const leaving = useRef<string[]>([]);
  const leavingFiles = useRef(new Set<string>());
  const read = (): string => drafts.get(place)?.body ?? '';

  function store(body: string): void {
    drafts.set({ ...place, body }).catch(() => notify(t('draftNotStored'), 'error'));
  }

  async function handOver(
    take: (content: OutgoingContent, files: KeptFile[]) => Promise<unknown>,
  ): Promise<string | undefined> {
    const part = leaving.current.reduce(without, read());
    const body = settledBody(part, label);
    const files = trays
      .at(place)
      .filter(({ id }) => !leavingFiles.current.has(id))
      // A message that is taken back can overfill the tray. The rest waits for the next one.
      .slice(0, limits.attachmentsPerMessage);
    if (!isSendable(body, files.length)) return undefined;
    const { quote, alsoToRoom, urgent } = modeOf(key);
    leaving.current.push(part);
    for (const { id } of files) leavingFiles.current.add(id);
    const release = (): void => files.forEach(({ id }) => leavingFiles.current.delete(id));
    try {
      const taking = take({ body, attachmentIds: [], threadId, alsoToRoom, urgent, quoteId: quote?.id }, files);
      changeMode(key, { quote: undefined, alsoToRoom: undefined, urgent: undefined, refusedFiles: undefined });
      await taking;
      store(without(read(), part));
      // Their removal is stored first. Until then, they are still leaving.
      void trays.remove(files).then(release);
      return body;
    } catch (error) {
      changeMode(key, { quote, alsoToRoom, urgent });
      release();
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
      handOver((content, files) =>
        outbox.add(conversationId, { type: 'send', content, files, quote: modeOf(key).quote }),
      ).then(
        (body) => body !== undefined && onSent(body),
        () => notify(t('notQueued'), 'error'),
      );
    },
    schedule(sendAt) {
      const params = { id: conversationId };
      handOver((content, files) =>
        uploads.whenUploaded(files, (attachmentIds) =>
          api.call(routes.scheduleMessage, { params, body: { ...content, attachmentIds, sendAt } }),
        ),
      ).then(
        (body) => {
          if (body !== undefined) notify(t('later.done', { time: momentName(sendAt) }));
          return refetchScheduled();
        },
        (error) => (error instanceof Unreachable ? notify(t('later.offline'), 'error') : notifyFailure(error)),
      );
    },
  };
}
