import { useCallPages } from '../callList/useCallPages';
import { useSavedList } from '../saved/useSaved';
import { useActivity } from './useActivity';

/** Keeps Activity, Saved and the call history current, for starting offline. */
export function useKeptLists(): void {
  useActivity();
  useSavedList();
  useCallPages('all');
}
