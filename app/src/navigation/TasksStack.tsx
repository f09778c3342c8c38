import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { Page } from '@/components/common/Page';
import { ListBeside } from '@/components/shell/ListBeside';
import type { TasksParams } from '@/config/screens';
import { onDemand } from './onDemand';
import { useStackOptions } from './useStackOptions';

const Stack = createStackNavigator<TasksParams>();

const TaskListView = onDemand('TaskListView', Page);
const TaskListScreen = onDemand('TaskListScreen');
const TaskDetailScreen = onDemand('TaskDetailScreen');

/** The screens of the Tasks tab, with the lists beside them when wide. */
export function TasksStack(): ReactElement {
  return (
    <Stack.Navigator
      screenOptions={useStackOptions()}
      layout={({ state, children }) => (
        <ListBeside list={<TaskListView selectedId={state.routes.at(-1)?.params?.taskId} />}>{children}</ListBeside>
      )}
    >
      <Stack.Screen name="TaskList" component={TaskListScreen} />
      <Stack.Screen name="TaskDetail" component={TaskDetailScreen} />
    </Stack.Navigator>
  );
}
