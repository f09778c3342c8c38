import { randomUUID } from 'node:crypto';
import { type Attachment, routes } from '@bpc/protocol';
import { expect } from 'vitest';
import type { Transaction } from '../../src/platform/database/database';
import { openOffice } from '../messaging/office';
import { TestClock } from '../support';
import { connectSender } from './sender';

/** An office whose server records for Ana, on a clock that the test moves. */
export async function openStudio(settings: Record<string, string> = {}) {
  const clock = new TestClock();
  const office = await openOffice({ clock, settings });
  const { server, org, ana } = office;
  const recordings = () => server.running.features.recordings;
  const write = (work: (tx: Transaction) => Promise<void>) => server.running.platform.database.write(work);
  const describe = async (id: string) => (await recordings().describe(server.running.platform.database, [id])).get(id);
  const fresh = (transcribe: boolean) => ({ id: randomUUID(), orgId: org.id, ownerId: ana.id, transcribe });
  const changes: string[] = [];
  recordings().changed.listen((_, { state }) => void changes.push(state));

  /** The recording, once all work on it is done. */
  async function settled(id: string) {
    const state = () => server.running.platform.jobs.settle().then(async () => (await describe(id))?.state);
    await expect.poll(state, { timeout: 20_000, interval: 10 }).toMatch(/ready|empty/);
    await server.running.platform.jobs.settle();
    return (await describe(id))!;
  }

  return {
    ...office,
    clock,
    changes,
    recordings,
    write,
    describe,
    settled,
    async begin({ transcribe = false, maxSeconds = 600 } = {}) {
      const given = { ...fresh(transcribe), maxSeconds };
      await write((tx) => recordings().begin(tx, given));
      return given.id;
    },
    async adopt(path: string, transcribe = false) {
      const given = fresh(transcribe);
      await recordings().adopt(given, path);
      return settled(given.id);
    },
    async connect(id: string, linkId: string, videos = 0) {
      const sender = await connectSender(
        server.settings.DATA_DIR,
        (offer) => recordings().answer(id, linkId, offer),
        videos,
      );
      return {
        ...sender,
        /** Lets the sound's time pass, and delivers it. */
        speak(payloads: Uint8Array[]) {
          clock.advance(payloads.length * 20);
          return sender.send(payloads);
        },
      };
    },
    async finish(id: string) {
      await write((tx) => recordings().finish(tx, id));
      return settled(id);
    },
    async download(file: Attachment) {
      const { path } = await ana.call(routes.linkAttachment, { params: file });
      return Buffer.from(await (await fetch(server.url + path, { headers: { connection: 'close' } })).arrayBuffer());
    },
  };
}
