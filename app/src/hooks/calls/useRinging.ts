import type { CallRecord } from '@bpc/protocol';
import { useEffect } from 'react';
import { type Ring, startRing } from '@/device/callTones';
import type { OwnCall } from '@/stores/callStore';

function ringFor(offer: CallRecord | undefined, call: OwnCall | undefined): Ring | undefined {
  // My other device is beside me, and its microphone is open.
  if (offer && !offer.moving) return call ? 'waiting' : 'incoming';
  return call?.seated && call.record?.state === 'ringing' ? 'ringback' : undefined;
}

/** Sounds the ringtone, or what a caller hears while the other end rings. */
export function useRinging(offer: CallRecord | undefined, call: OwnCall | undefined): void {
  const ring = ringFor(offer, call);
  useEffect(() => (ring ? startRing(ring) : undefined), [ring]);
}
