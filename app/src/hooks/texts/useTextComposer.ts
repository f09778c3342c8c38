import { limits, routes, segmentsOf } from '@bpc/protocol';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';
import { describeFailure } from '@/api/describeFailure';
import { keyOf } from '@/api/queryKeys';
import type { TextDraft } from '@/sync/engine';
import { notify } from '@/utils/notify';
import { useApi, useEngine } from '../session/useWorkspace';
import { sendingKey, useTextDraft } from './useTextDraft';

interface TextComposing {
  body: string;
  segments: number;
  tooLong: boolean;
  ready: boolean;
  /** That the text was not sent, and why if this screen saw it fail. */
  failure?: string;
  type: (body: string) => void;
  send: () => void;
}

/** Writes a text. It stays in the composer, and on the device, until the server has it. */
export function useTextComposer(party: string, onSent: () => void): TextComposing {
  const { t } = useTranslation(['texts', 'composer']);
  const api = useApi();
  const client = useQueryClient();
  const { textDrafts } = useEngine();
  const { body, sending, unsent } = useTextDraft(party);

  function keep(draft: TextDraft | undefined): void {
    textDrafts.writeBehind(party, draft).catch(() => notify(t('composer:draftNotStored'), 'error'));
  }
  const write = (typed: string, tried?: boolean): void =>
    keep(typed ? { body: typed, clientId: randomUUID(), tried } : undefined);

  const { mutate, error, variables } = useMutation({
    mutationKey: sendingKey(party),
    mutationFn: (draft: TextDraft) =>
      api.call(routes.sendText, { body: { to: party, body: draft.body, clientId: draft.clientId } }),
    onSuccess(_, sent) {
      // Whatever was typed meanwhile is the start of the next text.
      const now = textDrafts.get(party)?.body ?? '';
      write(now.startsWith(sent.body) ? now.slice(sent.body.length) : now);
      void client.invalidateQueries({ queryKey: keyOf(routes.listTexts) });
      onSent();
    },
  });
  const segments = segmentsOf(body);
  const tooLong = segments > limits.textSegments;
  const ready = body.trim() !== '' && !tooLong && !sending;
  const reason = error && variables?.body === body ? describeFailure(error) : t('composer.again');
  function send(): void {
    const draft = textDrafts.get(party);
    if (!ready || !draft) return;
    mutate(draft);
    keep({ ...draft, tried: true });
  }
  const failure = unsent ? t('composer.failed', { reason }) : undefined;
  return { body, segments, tooLong, ready, failure, type: (typed) => write(typed, unsent), send };
}
