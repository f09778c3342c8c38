import { useSyncExternalStore } from 'react';
import { isInFront, onFrontChange } from '@/device/activity';

/** True while the app is visible and focused. */
export function useInFront(): boolean {
  return useSyncExternalStore(onFrontChange, isInFront);
}
