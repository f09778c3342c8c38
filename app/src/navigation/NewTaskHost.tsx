import type { ReactElement } from 'react';
import { useNewTaskSeed } from '@/stores/newTaskStore';
import { onDemand } from './onDemand';
import { WaitingNewTask } from './WaitingNewTask';

const NewTaskSheet = onDemand('NewTaskSheet', WaitingNewTask);

/** Draws "Assign task" once something has asked for it. Mounted once for a signed-in person. */
export function NewTaskHost(): ReactElement | null {
  const { seed } = useNewTaskSeed();
  return seed ? <NewTaskSheet seed={seed} /> : null;
}
