import {
  CommonActions,
  type ParamListBase,
  StackActions,
  type StackNavigationState,
  StackRouter,
  type StackRouterOptions,
} from '@react-navigation/native';
import type { MessagesParams } from '@/config/screens';

type State = StackNavigationState<ParamListBase>;
type Routed = { params?: Partial<MessagesParams['Conversation']> } | undefined;

/** The summary of an absence is worked through item by item, so Back returns to it. */
const stepsForBack = ['ConversationList', 'Conversation', 'Away'];

export const conversationIdOf = (route: Routed): string | undefined => route?.params?.conversationId;
const threadOf = (route: Routed): string | undefined => route?.params?.thread;
const withRoutes = (state: State, routes: State['routes']): State => ({ ...state, routes, index: routes.length - 1 });

/**
 * An open thread is a step for Back too. The extra route goes beneath the conversation's own, which keeps its key,
 * so the screen stays mounted and holds its place.
 */
function withThreadStep(before: State, after: State): State {
  const top = after.routes.at(-1);
  const was = before.routes.at(-1);
  if (!top || top.key !== was?.key || Boolean(threadOf(top)) === Boolean(threadOf(was))) return after;
  const step = { key: `${top.key}-room`, name: top.name, params: { conversationId: conversationIdOf(top) } };
  const earlier = after.routes.slice(0, -1).filter(({ key }) => key !== step.key);
  return withRoutes(after, threadOf(top) ? [...earlier, step, top] : [...earlier, top]);
}

/**
 * A stack in which each conversation that is opened is a step for Back, and closes the forms that led to it.
 */
export function messagesRouter(routerOptions: StackRouterOptions): ReturnType<typeof StackRouter> {
  const stack = StackRouter(routerOptions);
  return {
    ...stack,
    getStateForAction(state, action, options) {
      const apply = (from: State, step: typeof action): ReturnType<typeof stack.getStateForAction> => {
        const next = stack.getStateForAction(from, step, options);
        return next?.stale === false ? withThreadStep(from, next) : next;
      };
      if (action.type === 'GO_BACK' && threadOf(state.routes.at(-1))) {
        return apply(state, CommonActions.setParams({ thread: undefined }));
      }
      if (action.type === 'SET_PARAMS') return apply(state, action);
      if (action.type !== 'NAVIGATE' || action.payload.name !== 'Conversation') {
        return stack.getStateForAction(state, action, options);
      }
      const routes = state.routes.filter(({ name }) => stepsForBack.includes(name));
      const { params }: NonNullable<Routed> = action.payload;
      const open = routes.at(-1);
      if (conversationIdOf(open) !== params?.conversationId) {
        return apply(withRoutes(state, routes), StackActions.push('Conversation', params));
      }
      // Whether a linked message needs the open thread is known only once the message has been found.
      const thread = params?.thread ?? (params?.message ? threadOf(open) : undefined);
      return apply(withRoutes(state, routes), CommonActions.setParams({ ...params, thread }));
    },
  };
}
