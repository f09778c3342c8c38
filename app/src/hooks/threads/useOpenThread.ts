import { useCallback } from 'react';
import { Keyboard } from 'react-native';
import { useGoTo } from '../shell/useGoTo';

/** Opens a thread by the id of its root. */
export function useOpenThread(conversationId: string): (rootId: string) => void {
  const goTo = useGoTo();
  return useCallback(
    (thread) => {
      // Or typing would go on in a composer that the thread covers.
      Keyboard.dismiss();
      goTo('Conversation', { conversationId, thread });
    },
    [goTo, conversationId],
  );
}
