import { useSavedList } from '../saved/useSaved';
import { useActivity } from './useActivity';

/** Keeps Activity and Saved current, for starting offline. */
export function useKeptLists(): void {
  useActivity();
  useSavedList();
}
