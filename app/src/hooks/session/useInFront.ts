import { useSyncExternalStore } from 'react';
import { isInFront, onFrontChange } from '@/device/activity';
import { useLock } from '@/stores/lockStore';

/** True while the app is visible and focused. */
export function useInFront(): boolean {
  // Behind the lock nothing is on show, so nothing counts as read.
  const locked = useLock((state) => state.locked);
  return useSyncExternalStore(onFrontChange, isInFront) && !locked;
}
