import { isIPv4 } from 'node:net';
import { Refusal } from '@bpc/protocol';
import type { RTCRtpReceiver, RtpPacket } from 'werift';
import { type Clock, second } from '../../../platform/clock';
import { withoutCandidates } from '../../../platform/sdp';
import { type VideoKind, videoKinds } from '../tables';
import type { Reach } from './reach';

export interface Peer {
  answerSdp: string;
  /** Set it to get the packets of the offer's first sound track. */
  onAudio?: (packet: RtpPacket) => void;
  /** Set it to get those of its first two video tracks. */
  onVideo?: (kind: VideoKind, packet: RtpPacket) => void;
  askForKeyFrame(kind: VideoKind): void;
  /** Tells a sender of video how many bits a second to send in all. */
  limitBitrate(bitrate: number): void;
  close(): Promise<void>;
}

const maxOfferLength = 64 * 1024;
const maxSections = 4;
/** A bitrate goes as a number of 18 bits, times two to this power. */
const bitrateExponent = 4;
const gatherLimitMs = 5 * second;

const badOffer = (): Refusal => new Refusal('invalid', 'The recorder needs an offer that sends Opus sound.');
const noPort = (): Refusal => new Refusal('unavailable', 'The recorder has no free port just now.', 2000);

function cleanOffer(sdp: string): string {
  if (sdp.length > maxOfferLength) throw badOffer();
  const cleaned = withoutCandidates(sdp);
  const sections = cleaned.split('\r\n').filter((line) => line.startsWith('m='));
  const isMediaOnly = sections.every((line) => /^m=(audio|video) /.test(line));
  if (sections.length > maxSections || !isMediaOnly || !/ opus\/48000/i.test(sdp)) throw badOffer();
  return cleaned;
}

/** Answers as an ICE-lite peer, which asks no STUN server and only ever replies to whoever reaches it. */
export async function openPeer(
  offerSdp: string,
  { announced, bound }: Reach,
  ports: [number, number] | undefined,
  clock: Clock,
): Promise<Peer> {
  const offer = { type: 'offer', sdp: cleanOffer(offerSdp) } as const;
  const { ReceiverEstimatedMaxBitrate, RTCPeerConnection, RtcpPayloadSpecificFeedback, useOPUS, useVP8 } =
    await import('werift');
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
  const videos = (): RTCRtpReceiver[] =>
    connection.getTransceivers().flatMap(({ kind, receiver }) => (kind === 'video' ? receiver : []));
  const peer: Peer = {
    answerSdp: '',
    close: () => connection.close(),
    askForKeyFrame(kind) {
      const receiver = videos()[videoKinds.indexOf(kind)];
      if (receiver?.track.ssrc && connection.connectionState === 'connected')
        void receiver.sendRtcpPLI(receiver.track.ssrc);
    },
    limitBitrate(bitrate) {
      const [first] = videos();
      if (!first || connection.connectionState !== 'connected') return;
      const ssrcFeedbacks = videos().flatMap(({ track }) => track.ssrc ?? []);
      const feedback = new ReceiverEstimatedMaxBitrate({
        ...{ senderSsrc: first.rtcpSsrc, mediaSsrc: 0, ssrcNum: ssrcFeedbacks.length, ssrcFeedbacks },
        ...{ brExp: bitrateExponent, brMantissa: bitrate >> bitrateExponent },
      });
      // It is sent every second, so one that fails does not matter.
      first.dtlsTransport.sendRtcp([new RtcpPayloadSpecificFeedback({ feedback })]).catch(() => {});
    },
  };
  let cancelLimit: (() => void) | undefined;
  try {
    const answer = await connection
      .setRemoteDescription(offer)
      .then(() => connection.createAnswer())
      .catch(() => Promise.reject(badOffer()));
    const track = connection.getTransceivers().find(({ kind }) => kind === 'audio')?.receiver.tracks[0];
    if (!track) throw badOffer();
    track.onReceiveRtp.subscribe((packet) => peer.onAudio?.(packet));
    for (const [index, kind] of videoKinds.entries())
      videos()[index]?.track.onReceiveRtp.subscribe((packet) => peer.onVideo?.(kind, packet));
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
