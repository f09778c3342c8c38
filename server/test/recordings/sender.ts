import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { expect } from 'vitest';
import { RTCPeerConnection, RtpHeader, RtpPacket, useOPUS, useVP8 } from 'werift';
import { cleanUp } from '../support/cleanUp';

/** A peer that knows loopback alone, with its offer. */
export async function makeOffer(videos = 0) {
  const connection = new RTCPeerConnection({
    iceServers: [],
    iceUseIpv4: false,
    iceUseIpv6: false,
    iceAdditionalHostAddresses: ['127.0.0.1'],
    iceInterfaceAddresses: { udp4: '127.0.0.1' },
    codecs: { audio: [useOPUS()], video: [useVP8()] },
    bundlePolicy: 'max-bundle',
  });
  cleanUp(() => connection.close());
  const { sender } = connection.addTransceiver('audio', { direction: 'sendonly' });
  const videoSenders = Array.from(
    { length: videos },
    () => connection.addTransceiver('video', { direction: 'sendonly' }).sender,
  );
  // Even with no ICE servers, werift would ask a public one.
  connection.iceTransports[0].connection.stunServer = undefined;
  await connection.setLocalDescription(await connection.createOffer());
  return { connection, sender, videoSenders, sdp: connection.localDescription!.sdp };
}

export function capturedSizes(dataDir: string, names = /./) {
  const folder = join(dataDir, 'recordings');
  return readdirSync(folder)
    .filter((name) => names.test(name))
    .map((name) => statSync(join(folder, name), { throwIfNoEntry: false })?.size ?? 0);
}

/** Connects to the recorder. Its clock stands still between calls of `send`, like that of a sender on hold. */
export async function connectSender(dataDir: string, answer: (offerSdp: string) => Promise<string>, videos = 0) {
  const { connection, sender, videoSenders, sdp } = await makeOffer(videos);
  const answerSdp = await answer(sdp);
  await connection.setRemoteDescription({ type: 'answer', sdp: answerSdp });
  await expect.poll(() => connection.connectionState, { timeout: 15_000, interval: 10 }).toBe('connected');
  const onDisk = () => capturedSizes(dataDir, /^(?!camera|screen)/).reduce((sum, size) => sum + size, 0);
  let sequenceNumber = 0;
  const sendOne = (payload: Uint8Array) => {
    const header = new RtpHeader({ sequenceNumber: ++sequenceNumber, timestamp: 960 * sequenceNumber });
    return sender.sendRtp(new RtpPacket(header, Buffer.from(payload)));
  };
  // The recorder may finish its handshake after the sender. Empty packets show when it has, and hold no sound.
  const before = onDisk();
  await expect
    .poll(() => sendOne(Buffer.alloc(0)).then(onDisk), { timeout: 15_000, interval: 10 })
    .toBeGreaterThan(before);

  /** Sends packets of 20 ms, and waits until they are on the recorder's disk. */
  async function send(payloads: Uint8Array[]) {
    for (let start = 0; start < payloads.length; start += 50) {
      const batch = payloads.slice(start, start + 50);
      const expected = batch.reduce((sum, { length }) => sum + 14 + length, onDisk());
      for (const payload of batch) await sendOne(payload);
      await expect.poll(onDisk, { timeout: 15_000, interval: 5 }).toBeGreaterThanOrEqual(expected);
    }
  }

  const [camera, screen] = videoSenders.map((video) => {
    let sequenceNumber = 65_530;
    const feed = {
      keyFramesAsked: 0,
      /** Sends a VP8 frame in packets, without the first of them if it is to be damaged. */
      async send(frame: Uint8Array, atMs: number, { damaged = false } = {}) {
        for (let start = 0; start < frame.length; start += 100) {
          sequenceNumber = (sequenceNumber + 1) & 0xffff;
          const header = new RtpHeader({
            sequenceNumber,
            timestamp: (atMs * 90) >>> 0,
            marker: start + 100 >= frame.length,
          });
          const payload = Buffer.concat([Buffer.of(start === 0 ? 0x10 : 0), frame.subarray(start, start + 100)]);
          if (!damaged || start > 0) await video.sendRtp(new RtpPacket(header, payload));
        }
      },
    };
    video.onPictureLossIndication.subscribe(() => void feed.keyFramesAsked++);
    return feed;
  });
  return { answerSdp, send, sendOne, camera, screen };
}
