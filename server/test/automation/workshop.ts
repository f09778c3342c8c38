import { type Provider, roomEvents, routes } from '@bpc/protocol';
import { onTestFinished } from 'vitest';
import { openPhones } from '../calls/phones';
import { createRoom } from '../messaging/office';
import { TestClock } from '../support';
import { startReceiver } from './receiver';

/** A room that Ben, who is no administrator, owns with Cleo in it, and a receiver. Signatures need today's date. */
export async function openWorkshop(settings: Record<string, string> = {}) {
  const clock = new TestClock(new Date().toISOString());
  const phones = await openPhones({ OUTBOUND_ALLOW: '127.0.0.1', ...settings }, clock);
  const { server, ana, ben, cleo } = phones;
  const receiver = await startReceiver();
  onTestFinished(receiver.close);
  const room = await createRoom(ben, [cleo]);
  const params = { id: room };
  return {
    ...phones,
    receiver,
    room,
    settle: () => server.running.platform.jobs.settle(),
    addOutgoing: (id = room) =>
      ben.call(routes.createRoomWebhook, {
        params: { id },
        body: { direction: 'outgoing', name: 'Archive', url: receiver.url, events: [...roomEvents] },
      }),
    addIncoming: () => ben.call(routes.createRoomWebhook, { params, body: { direction: 'incoming', name: 'Builds' } }),
    allow: (provider: Provider, allowed: boolean) =>
      ana.call(routes.allowIntegration, { params: { provider }, body: { allowed } }),
    audited: async () => (await ana.call(routes.listAudit, { query: {} })).items.map(({ action }) => action),
  };
}
