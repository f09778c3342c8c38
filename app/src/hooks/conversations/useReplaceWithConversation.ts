import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Once there is an id, that conversation takes the place of the screens that led to it, so Back shows the list. */
export function useReplaceWithConversation(conversationId: string | undefined): void {
  const navigation = useNavigation();
  useEffect(() => {
    if (!conversationId) return;
    navigation.dispatch((state) => {
      const list = state.routes.filter(({ name }) => name === 'ConversationList');
      const routes = [...list, { name: 'Conversation', params: { conversationId } }];
      return CommonActions.reset({ ...state, routes, index: list.length });
    });
  }, [navigation, conversationId]);
}
