import { limits, routes, segmentsOf } from '@bpc/protocol';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';
import { describeFailure } from '@/api/describeFailure';
import { keyOf } from '@/api/queryKeys';
import { notify } from '@/utils/notify';
import { useApi, useEngine } from '../session/useWorkspace';
import { useTextDraft } from './useTextDraft';

interface TextComposing {
  body: string;
  segments: number;
  tooLong: boolean;
  ready: boolean;
  /** Why the last try did not reach the server, or was refused. */
  failure?: string;
  type: (body: string) => void;
  send: () => void;
}

/** Writes a text. It stays in the composer, and on the device, until the server has it. */
export function useTextComposer(party: string, onSent: () => void): TextComposing {
  const { t } = useTranslation('composer');
  const api = useApi();
  const client = useQueryClient();
  const { textDrafts } = useEngine();
  const body = useTextDraft(party);

  function type(typed: string): void {
    const draft = typed ? { body: typed, clientId: randomUUID() } : undefined;
    textDrafts.writeBehind(party, draft).catch(() => notify(t('draftNotStored'), 'error'));
  }

  const { mutate, isPending, error, variables } = useMutation({
    mutationFn: (draft: { body: string; clientId: string }) =>
      api.call(routes.sendText, { body: { to: party, ...draft } }),
    onSuccess(_, sent) {
      // Whatever was typed meanwhile is the start of the next text.
      const now = textDrafts.get(party)?.body ?? '';
      if (now.startsWith(sent.body)) type(now.slice(sent.body.length));
      void client.invalidateQueries({ queryKey: keyOf(routes.listTexts) });
      onSent();
    },
  });
  const segments = segmentsOf(body);
  const tooLong = segments > limits.textSegments;
  const ready = body.trim() !== '' && !tooLong && !isPending;
  const failure = error && variables?.body === body ? describeFailure(error) : undefined;
  function send(): void {
    const draft = textDrafts.get(party);
    if (ready && draft) mutate(draft);
  }
  return { body, segments, tooLong, ready, failure, type, send };
}
