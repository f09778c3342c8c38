import { type NavigationAction, type Router, StackActions, type StackNavigationState } from '@react-navigation/native';
import type { TasksParams } from '@/config/screens';

type State = StackNavigationState<TasksParams>;

const taskIdOf = (params: object | undefined): unknown => params && 'taskId' in params && params.taskId;

/** Another task closes the open one, which can then ask about unsaved edits. New parameters alone would drop them. */
export function tasksRouter<Action extends NavigationAction>(
  stack: Router<State, Action>,
): Partial<Router<State, Action>> {
  return {
    getStateForAction(state, action, options) {
      const open = taskIdOf(state.routes.at(-1)?.params);
      const params = action.type === 'NAVIGATE' ? (action.payload as { params?: object }).params : undefined;
      const isAnother = open && taskIdOf(params) && taskIdOf(params) !== open;
      const step = isAnother ? (StackActions.replace('TaskDetail', params) as Action) : action;
      return stack.getStateForAction(state, step, options);
    },
  };
}
