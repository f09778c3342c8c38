import { routes } from '@bpc/protocol';
import { expect, test } from 'vitest';
import { type App, appOf, openOffice } from './support';

async function twoDevices() {
  const { server, ana, room } = await openOffice();
  const place = { conversationId: room };
  const [phone, laptop] = [await appOf(server, ana), await appOf(server, ana)];
  for (const { engine } of [phone, laptop]) await engine.drafts.reconcile(server.running.platform.identity.epoch);
  const type = async ({ engine }: App, body: string) => {
    await engine.drafts.set({ ...place, body });
    await engine.drafts.flush();
  };
  return { ana, phone, laptop, type, texts: () => [phone, laptop].map(({ engine }) => engine.drafts.get(place)?.body) };
}

test('a draft follows me, and sending clears it everywhere', async () => {
  const { phone, laptop, type, texts } = await twoDevices();
  await type(phone, 'About the invoice');
  await expect.poll(texts).toEqual(['About the invoice', 'About the invoice']);
  await type(laptop, '');
  await expect.poll(texts).toEqual([undefined, undefined]);
});

test('text typed on two devices while one was offline is all kept', async () => {
  const { phone, laptop, type, texts } = await twoDevices();
  await phone.goOffline();
  await type(phone, 'on the train');
  await type(laptop, 'at the desk');
  await phone.goOnline();
  await expect.poll(texts).toEqual(['at the desk\non the train', 'at the desk\non the train']);
});

test('a draft that was sent does not come back after a lost reply', async () => {
  const { ana, phone, type, texts } = await twoDevices();
  phone.device.network.mishap = (request) => (request.startsWith('PUT') ? 'lost reply' : undefined);
  await type(phone, 'hello');
  await phone.goOffline();
  await type(phone, '');
  phone.device.network.mishap = () => undefined;
  await phone.goOnline();
  await expect.poll(async () => (await ana.call(routes.listDrafts)).items).toEqual([]);
  await expect.poll(texts).toEqual([undefined, undefined]);
});
