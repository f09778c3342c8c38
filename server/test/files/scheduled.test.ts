import { routes } from '@bpc/protocol';
import { expect, test } from 'vitest';
import { day, hour, timestamp } from '../../src/platform/clock';
import { openOffice, page } from '../messaging/office';
import { TestClock } from '../support';
import { onDisk, upload } from './upload';

async function scheduleFile(inMs: number) {
  const clock = new TestClock();
  const office = await openOffice({ clock });
  const { server, ana, room } = office;
  const file = await upload(ana, 'rota.txt', 'rota');
  const scheduled = await ana.call(routes.scheduleMessage, {
    params: { id: room },
    body: { attachmentIds: [file.id], sendAt: timestamp(clock, inMs) },
  });
  const keptAfter = async (ms: number) => {
    clock.advance(ms);
    await server.running.platform.jobs.settle();
    return onDisk(server).length;
  };
  return { ...office, file, scheduled, keptAfter };
}

test("a scheduled file is its owner's alone, and goes with a message that was sent early", async () => {
  const { ana, ben, room, file, scheduled, keptAfter } = await scheduleFile(30 * day);
  const statuses = () =>
    Promise.all([ana, ben].map(async (who) => (await who.attempt(routes.downloadAttachment, { params: file })).status));
  expect(await statuses()).toEqual([200, 404]);
  expect((await ben.call(routes.listFiles, { params: { id: room } })).items).toEqual([]);
  await ana.call(routes.updateScheduled, { params: scheduled, body: { body: 'next month' } });
  const message = await ana.call(routes.sendScheduledNow, { params: scheduled });
  expect(await statuses()).toEqual([200, 200]);
  await ana.call(routes.deleteMessage, { params: message });
  expect(await keptAfter(0)).toBe(0);
});

test('cancelling a scheduled message lets its file go', async () => {
  const { ana, scheduled, keptAfter } = await scheduleFile(30 * day);
  expect(await keptAfter(2 * day)).toBe(1);
  await ana.call(routes.cancelScheduled, { params: scheduled });
  expect(await keptAfter(0)).toBe(0);
});

test('a scheduled message that could not be sent keeps its file for another try', async () => {
  const { ana, ben, room, file, scheduled, keptAfter } = await scheduleFile(hour);
  await ana.call(routes.updateRoom, { params: { id: room }, body: { archived: true } });
  await keptAfter(hour);
  expect(await keptAfter(3 * day)).toBe(1);
  await ana.call(routes.updateRoom, { params: { id: room }, body: { archived: false } });
  await ana.call(routes.sendScheduledNow, { params: scheduled });
  expect((await page(ben, room)).items.at(-1)?.attachmentIds).toEqual([file.id]);
});
