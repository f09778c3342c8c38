import { type Message, routes } from '@bpc/protocol';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { notifyFailure } from '@/api/describeFailure';
import { isRefusedAs } from '@/api/failure';
import { notify } from '@/utils/notify';
import { useApi, useEngine } from '../session/useWorkspace';
import { useLayout } from '../shell/useLayout';

/** Where a link leads. Each use of a link gives a new object, which its timeline follows once. */
export type Target = Pick<Message, 'id' | 'seq' | 'threadId'>;

interface MessageLink {
  target?: Target;
  finding: boolean;
}

/** Finds the message that the address names, and opens its thread if it is a reply. */
export function useMessageLink(conversationId: string, messageId?: string, openThreadId?: string): MessageLink {
  const { t } = useTranslation('chat');
  const api = useApi();
  const { histories } = useEngine();
  const navigation = useNavigation();
  const { roomy } = useLayout();
  const { mutate, data, isPending, reset } = useMutation({
    async mutationFn(id: string): Promise<Target | undefined> {
      const held = histories.peek(conversationId)?.history.get(id);
      const message = held ?? (await api.call(routes.getMessage, { params: { id } }));
      if (message.conversationId === conversationId) return { id, seq: message.seq, threadId: message.threadId };
      notify(t('linkMissing'), 'error');
    },
    onError(error) {
      if (isRefusedAs(error, 'not_found', 'invalid', 'forbidden')) notify(t('linkMissing'), 'error');
      else notifyFailure(error);
    },
  });

  useEffect(() => {
    if (!messageId) return;
    mutate(messageId);
    // Taken out of the address, so that the same link works again and Back does not follow it a second time.
    navigation.dispatch(CommonActions.setParams({ message: undefined }));
  }, [messageId, mutate, navigation]);

  const showPane = useEffectEvent(({ threadId }: Target) => {
    if (threadId || !roomy) navigation.dispatch(CommonActions.setParams({ thread: threadId ?? undefined }));
  });
  useEffect(() => data && showPane(data), [data]);

  // Opened again by hand, a thread must not go back to the linked reply.
  const leaveThread = useEffectEvent((threadId?: string) => {
    if (threadId && data?.threadId === threadId) reset();
  });
  useEffect(() => () => leaveThread(openThreadId), [openThreadId]);

  return { target: data, finding: Boolean(messageId) || isPending };
}
