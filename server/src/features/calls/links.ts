import type { MediaLink } from '@bpc/protocol';
import { isTalking } from './rules';
import type { Call, Leg } from './tables';

/** A link, with the leg at its other end. The recorder has none. */
export type PlannedLink = MediaLink & { peer?: Leg };

/** Each seat talks straight to every other, and to the recorder. A link's id changes with a seat, so a move opens new ones. */
export function linksOf(call: Call, leg: Leg): PlannedLink[] {
  if (!leg.seat || !isTalking(leg)) return [];
  const isOn = leg.state === 'active';
  const links: PlannedLink[] = call.legs
    .filter((peer) => peer.id !== leg.id && peer.seat && isTalking(peer))
    .map((peer) => ({
      id: [leg.seat, peer.seat].sort().join('.'),
      offers: leg.id < peer.id,
      sends: isOn && peer.state === 'active',
      userId: peer.userId,
      peer,
    }));
  if (!call.recordingId) return links;
  // Someone who has been put on hold believes that nobody hears them.
  const isHeard = call.legs.some((peer) => peer.id !== leg.id && peer.state === 'active');
  return [...links, recorderLink(`${leg.seat}.${call.recordingId}`, isOn && isHeard)];
}

export const recorderLink = (id: string, sends = true): MediaLink => ({ id, offers: true, sends, userId: null });
