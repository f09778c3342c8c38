import {
  useLocale,
  useNavigationBuilder,
  type ParamListBase,
  type StackActionHelpers,
  type StackNavigationState,
  type StackRouterOptions,
} from '@react-navigation/native';
import { StackView, type StackNavigationEventMap, type StackNavigationOptions } from '@react-navigation/stack';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { ListBeside } from '@/components/shell/ListBeside';
import { ConversationListView } from '@/views/conversations/ConversationListView';
import { conversationIdOf, messagesRouter } from './messagesRouter';

interface MessagesNavigatorProps {
  screenOptions: StackNavigationOptions;
  children: ReactNode;
}

/** A stack with the list beside it when wide. Earlier conversations stay in its history, but only the last is mounted. */
export function MessagesNavigator(props: MessagesNavigatorProps): ReactElement {
  const { direction } = useLocale();
  const { state, describe, descriptors, navigation, render } = useNavigationBuilder<
    StackNavigationState<ParamListBase>,
    StackRouterOptions,
    StackActionHelpers<ParamListBase>,
    StackNavigationOptions,
    StackNavigationEventMap
  >(messagesRouter, props);
  const mounted = useMemo(() => {
    const last = state.routes.findLast(({ name }) => name === 'Conversation');
    const routes = state.routes.filter((route) => route.name !== 'Conversation' || route === last);
    return { ...state, routes, index: routes.length - 1 };
  }, [state]);
  return render(
    <ListBeside list={<ConversationListView selectedId={conversationIdOf(state.routes.at(-1))} />}>
      <StackView {...{ direction, describe, descriptors, navigation }} state={mounted} />
    </ListBeside>,
  );
}
