import { useCallback } from 'react';
import { notifyFailure } from '@/api/describeFailure';
import { useCreateConversation } from './useCreateConversation';

/** Finds or starts my direct chat with a person, and hands its id to `open`. */
export function useChatWith(open: (conversationId: string) => void): (personId: string) => void {
  const { mutate } = useCreateConversation();
  return useCallback(
    (personId) =>
      mutate({ kind: 'direct', memberIds: [personId] }, { onSuccess: (id) => open(id), onError: notifyFailure }),
    [mutate, open],
  );
}
