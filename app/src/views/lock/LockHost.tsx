import type { ReactElement } from 'react';
import { useLockRules } from '@/hooks/lock/useLockRules';
import { useLock } from '@/stores/lockStore';
import { LockView } from './LockView';

/** Runs the app lock. Mounted once, for as long as someone is signed in. */
export function LockHost(): ReactElement | null {
  useLockRules();
  return useLock((state) => state.locked) ? <LockView /> : null;
}
