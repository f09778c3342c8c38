import { NavigationContainerRefContext } from '@react-navigation/native';
import { use } from 'react';

/** Reads which conversation is in front at the moment of asking, without following the navigation. */
export function useOpenConversationId(): () => string | undefined {
  const root = use(NavigationContainerRefContext);
  return () => {
    const params = root?.getCurrentRoute()?.params;
    return params && 'conversationId' in params ? String(params.conversationId) : undefined;
  };
}
