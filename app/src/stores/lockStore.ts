import { create } from 'zustand';
import { deviceLock } from '@/device/deviceLock';
import { storage } from '@/device/storage';

interface LockChoice {
  chosen: boolean;
  /** The organisation's rule as last heard, so that it holds from the first frame and offline. */
  required: boolean;
}

interface LockState extends LockChoice {
  locked: boolean;
  /** The lock is on and the app is not in front, so the app switcher may be showing it. */
  away: boolean;
  /** A call has the lock screen's place. */
  showsCall: boolean;
}

const key = 'appLock';
const off = { chosen: false, required: false };

export const useLock = create<LockState>(() => ({ ...off, locked: false, away: false, showsCall: false }));

export const isLockOn = ({ chosen, required }: LockChoice): boolean => chosen || required;
export const isVeiled = ({ locked, away }: LockState): boolean => locked || away;

export const liftLock = (): void => useLock.setState({ locked: false, away: false });
export const forgetLockChoice = (): void => useLock.setState(off);

export async function saveLockChoice(change: Partial<LockChoice>): Promise<void> {
  useLock.setState(change);
  const { chosen, required } = useLock.getState();
  await storage.set(key, { chosen, required });
}

/** Call before anything is drawn. A choice that cannot be read counts as on. */
export async function restoreLock(): Promise<void> {
  if (!deviceLock) return;
  const choice = (await storage.get<LockChoice>(key).catch(() => ({ ...off, chosen: true }))) ?? off;
  useLock.setState({ ...choice, locked: isLockOn(choice) });
}
