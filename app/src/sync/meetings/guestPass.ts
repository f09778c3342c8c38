import type { MediaSwitches } from '@bpc/protocol';
import { tabMemory } from '@/device/tabMemory';

/** What lets a guest back to their place after a reload. */
export interface GuestPass {
  name?: string;
  ticket?: string;
  /** A reload must not turn on what they had turned off. */
  switches?: Partial<MediaSwitches>;
  /** True unless they left, or were sent away. */
  isInside?: boolean;
  sentAway?: 'refused' | 'removed';
}

export const readPass = (code: string): GuestPass => JSON.parse(tabMemory.get(`guest:${code}`) ?? '{}') as GuestPass;

export function amendPass(code: string, changes: GuestPass): void {
  tabMemory.set(`guest:${code}`, JSON.stringify({ ...readPass(code), ...changes }));
}
