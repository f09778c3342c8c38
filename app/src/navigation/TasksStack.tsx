import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { Page } from '@/components/common/Page';
import { ListBeside } from '@/components/shell/ListBeside';
import type { TasksParams } from '@/config/screens';
import { framed } from './framed';
import { onDemand } from './onDemand';
import { tasksRouter } from './tasksRouter';
import { useStackOptions } from './useStackOptions';

const Stack = createStackNavigator<TasksParams>();

const TaskListView = onDemand('TaskListView', Page);
const TaskListScreen = onDemand('TaskListScreen');
const TaskDetailScreen = onDemand('TaskDetailScreen');

/** The screens of the Tasks tab, with the lists beside them when wide. */
export function TasksStack(): ReactElement {
  return (
    <Stack.Navigator
      UNSTABLE_router={tasksRouter}
      screenOptions={useStackOptions()}
      screenLayout={framed}
      layout={({ state, children }) => (
        <ListBeside list={<TaskListView selectedId={state.routes.at(-1)?.params?.taskId} />}>{children}</ListBeside>
      )}
    >
      <Stack.Screen name="TaskList" component={TaskListScreen} />
      <Stack.Screen name="TaskDetail" component={TaskDetailScreen} />
    </Stack.Navigator>
  );
}
