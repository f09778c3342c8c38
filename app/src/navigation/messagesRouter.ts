import { StackActions, StackRouter, type StackRouterOptions } from '@react-navigation/native';

export function conversationIdOf(route: { params?: object } | undefined): string | undefined {
  return route?.params && 'conversationId' in route.params ? String(route.params.conversationId) : undefined;
}

/**
 * A stack in which each conversation that is opened is a step for Back, and closes the forms that led to it.
 */
export function messagesRouter(routerOptions: StackRouterOptions): ReturnType<typeof StackRouter> {
  const stack = StackRouter(routerOptions);
  return {
    ...stack,
    getStateForAction(state, action, options) {
      if (action.type !== 'NAVIGATE' || action.payload.name !== 'Conversation') {
        return stack.getStateForAction(state, action, options);
      }
      const routes = state.routes.filter(({ name }) => name === 'ConversationList' || name === 'Conversation');
      const isOpen = conversationIdOf(routes.at(-1)) === conversationIdOf(action.payload);
      return stack.getStateForAction(
        { ...state, routes, index: routes.length - 1 },
        isOpen ? action : StackActions.push('Conversation', action.payload.params),
        options,
      );
    },
  };
}
