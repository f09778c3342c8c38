import type { DeviceLock } from '@/utils/deviceLock';

/** A page cannot keep its stored data from whoever uses the browser, so a lock there would only pretend. */
export const deviceLock: DeviceLock | undefined = undefined;
