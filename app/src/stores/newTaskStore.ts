import type { NewTask } from '@bpc/protocol';
import { workStore } from './workStore';

/** What a new task starts from. */
export type TaskSeed = Partial<Pick<NewTask, 'title' | 'conversationId' | 'messageId' | 'contactId'>>;

export const useNewTaskSeed = workStore<{ seed?: TaskSeed }>(() => ({}));

export const openNewTask = (seed: TaskSeed = {}): void => useNewTaskSeed.setState({ seed });

export const closeNewTask = (): void => useNewTaskSeed.setState({ seed: undefined });
