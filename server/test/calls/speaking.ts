import type { Recording } from '@bpc/protocol';
import { expect } from 'vitest';
import { connectSender } from '../recordings/sender';
import type { TestPerson, TestServer } from '../support';

export async function speak(server: TestServer, person: TestPerson, id: string, linkId: string) {
  const socket = await person.connect();
  const { send } = await connectSender(server.settings.DATA_DIR, async (sdp) => {
    expect(await socket.send('call:signal', { id, linkId, description: { type: 'offer', sdp } })).toEqual({});
    return (await socket.next('call:signal')).description!.sdp;
  });
  await send(Array.from({ length: 50 }, () => Buffer.alloc(40, 0xf8)));
}

export async function whenReady(server: TestServer, read: () => Promise<Recording | null | undefined>) {
  await expect.poll(() => server.running.platform.jobs.settle().then(async () => (await read())?.state)).toBe('ready');
  return (await read())!;
}
