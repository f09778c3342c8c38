import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { expect } from 'vitest';
import { RTCPeerConnection, RtpHeader, RtpPacket, useOPUS } from 'werift';
import { cleanUp } from '../support/cleanUp';

/** A peer that knows loopback alone, with its offer. */
export async function makeOffer() {
  const connection = new RTCPeerConnection({
    iceServers: [],
    iceUseIpv4: false,
    iceUseIpv6: false,
    iceAdditionalHostAddresses: ['127.0.0.1'],
    iceInterfaceAddresses: { udp4: '127.0.0.1' },
    codecs: { audio: [useOPUS()] },
  });
  cleanUp(() => connection.close());
  const { sender } = connection.addTransceiver('audio', { direction: 'sendonly' });
  // Even with no ICE servers, werift would ask a public one.
  connection.iceTransports[0].connection.stunServer = undefined;
  await connection.setLocalDescription(await connection.createOffer());
  return { connection, sender, sdp: connection.localDescription!.sdp };
}

export function capturedSizes(dataDir: string) {
  const folder = join(dataDir, 'recordings');
  return readdirSync(folder).map((name) => statSync(join(folder, name), { throwIfNoEntry: false })?.size ?? 0);
}

/** Connects to the recorder. Its clock stands still between calls of `send`, like that of a sender on hold. */
export async function connectSender(dataDir: string, answer: (offerSdp: string) => Promise<string>) {
  const { connection, sender, sdp } = await makeOffer();
  const answerSdp = await answer(sdp);
  await connection.setRemoteDescription({ type: 'answer', sdp: answerSdp });
  await expect.poll(() => connection.connectionState, { timeout: 15_000, interval: 10 }).toBe('connected');
  const onDisk = () => capturedSizes(dataDir).reduce((sum, size) => sum + size, 0);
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
  return { answerSdp, send };
}
