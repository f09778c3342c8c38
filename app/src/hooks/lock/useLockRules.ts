import { useEffect } from 'react';
import { isInFront, onFrontChange } from '@/device/activity';
import { deviceLock } from '@/device/deviceLock';
import { isLockOn, liftLock, saveLockChoice, useLock } from '@/stores/lockStore';
import { useMe } from '../session/useMe';

const graceMs = 60_000;

/** Returns whether the absence has been long. The phone's clock can be set back, and the steady one stops in sleep. */
function timeAbsence(): () => boolean {
  const [wall, steady] = [Date.now(), performance.now()];
  return () => Date.now() < wall || Math.max(Date.now() - wall, performance.now() - steady) >= graceMs;
}

function watchAbsences(): () => void {
  let isLong: (() => boolean) | undefined;
  const look = (): void => {
    if (!isInFront()) {
      // Time spent at the system's own code screen is not time away.
      if (!useLock.getState().locked) isLong ??= timeAbsence();
      return useLock.setState({ away: true });
    }
    const wasLong = isLong?.();
    isLong = undefined;
    useLock.setState(wasLong ? { away: false, locked: true } : { away: false });
  };
  look();
  const stopLooking = onFrontChange(look);
  // Unlocking can finish before the app is back in front, and the person may then leave without it coming back.
  const stopListening = useLock.subscribe(({ locked }, before) => {
    if (before.locked && !locked) look();
  });
  return () => {
    stopLooking();
    stopListening();
  };
}

/** Locks the app after a minute away, and at once when the organisation starts to require it. */
export function useLockRules(): void {
  const required = useMe()?.organisation.appLockRequired;
  const isOn = useLock(isLockOn);
  useEffect(() => {
    if (!deviceLock || required === undefined || required === useLock.getState().required) return;
    if (required) useLock.setState({ locked: true });
    // Should storage fail, the rule comes back with the organisation.
    saveLockChoice({ required }).catch(() => {});
  }, [required]);
  useEffect(() => {
    if (!isOn) return;
    const hide = (hidden: boolean): void => void deviceLock?.hideFromSwitcher(hidden).catch(() => {});
    hide(true);
    const stop = watchAbsences();
    return () => {
      stop();
      hide(false);
      if (!isLockOn(useLock.getState())) liftLock();
    };
  }, [isOn]);
}
