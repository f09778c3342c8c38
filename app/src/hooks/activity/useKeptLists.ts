import { useAwayUpkeep } from '../away/useAwayUpkeep';
import { useCallPages } from '../callList/useCallPages';
import { useSavedList } from '../saved/useSaved';
import { useTaskPages } from '../tasks/useTaskPages';
import { useActivity } from './useActivity';

/** Keeps Activity, Saved, my tasks, the summary of an absence and the call history current, for starting offline. */
export function useKeptLists(): void {
  useActivity();
  useAwayUpkeep();
  useSavedList();
  useTaskPages('assigned');
  useCallPages('all');
}
