import { isIPv4 } from 'node:net';
import { Refusal } from '@bpc/protocol';
import type { RtpPacket } from 'werift';
import { type Clock, second } from '../../../platform/clock';
import type { Reach } from './reach';

export interface Peer {
  answerSdp: string;
  /** Set it to get the packets of the offer's first sound track. */
  onAudio?: (packet: RtpPacket) => void;
  close(): Promise<void>;
}

const maxOfferLength = 64 * 1024;
const maxSections = 4;
const gatherLimitMs = 5 * second;

const badOffer = (): Refusal => new Refusal('invalid', 'The recorder needs an offer that sends Opus sound.');
const noPort = (): Refusal => new Refusal('unavailable', 'The recorder has no free port just now.', 2000);

/** Without the addresses that it names, so that werift has none to look up or to try. */
function cleanOffer(sdp: string): string {
  if (sdp.length > maxOfferLength) throw badOffer();
  const lines = sdp.split(/[\r\n]+/).map((line) => line.trim());
  const sections = lines.filter((line) => line.startsWith('m='));
  const isMediaOnly = sections.every((line) => /^m=(audio|video) /.test(line));
  if (sections.length > maxSections || !isMediaOnly || !/ opus\/48000/i.test(sdp)) throw badOffer();
  return `${lines.filter((line) => line && !/^a=(candidate|end-of-candidates)/i.test(line)).join('\r\n')}\r\n`;
}

/** Answers as an ICE-lite peer, which asks no STUN server and only ever replies to whoever reaches it. */
export async function openPeer(
  offerSdp: string,
  { announced, bound }: Reach,
  ports: [number, number] | undefined,
  clock: Clock,
): Promise<Peer> {
  const offer = { type: 'offer', sdp: cleanOffer(offerSdp) } as const;
  const { RTCPeerConnection, useOPUS, useVP8 } = await import('werift');
  const connection = new RTCPeerConnection({
    iceLite: true,
    iceServers: [],
    iceUseIpv4: false,
    iceUseIpv6: false,
    iceAdditionalHostAddresses: announced,
    iceInterfaceAddresses: bound ? { [isIPv4(bound) ? 'udp4' : 'udp6']: bound } : undefined,
    icePortRange: ports,
    // werift would otherwise reply to, and pair with, anyone who finds the port.
    iceFilterStunResponse: (request): boolean =>
      connection.iceTransports.some(
        ({ connection: ice }) => request.getAttributeValue('USERNAME') === `${ice.localUsername}:${ice.remoteUsername}`,
      ),
    bundlePolicy: 'max-bundle',
    codecs: { audio: [useOPUS()], video: [useVP8()] },
  });
  const peer: Peer = { answerSdp: '', close: () => connection.close() };
  let cancelLimit: (() => void) | undefined;
  try {
    const answer = await connection
      .setRemoteDescription(offer)
      .then(() => connection.createAnswer())
      .catch(() => Promise.reject(badOffer()));
    const track = connection.getTransceivers().find(({ kind }) => kind === 'audio')?.receiver.tracks[0];
    if (!track) throw badOffer();
    track.onReceiveRtp.subscribe((packet) => peer.onAudio?.(packet));
    // werift waits for ever when another process takes the port that it chose.
    const limit = new Promise<void>((resolve) => (cancelLimit = clock.after(gatherLimitMs, resolve)));
    await Promise.race([connection.setLocalDescription(answer), limit]);
    peer.answerSdp = connection.localDescription?.sdp ?? '';
    if (!peer.answerSdp.includes('a=candidate:')) throw noPort();
    return peer;
  } catch (error) {
    await connection.close();
    throw error;
  } finally {
    cancelLimit?.();
  }
}
