import { routes } from '@bpc/protocol';
import { expect, test } from 'vitest';
import { backupOf, rollBack } from '../../server/test/backup/archives';
import { appOf, bodies, openOffice, post, rows, until } from './support';

test('a queued message and a draft survive a restore, and the message is sent once', async () => {
  const { server, ana, ben, room } = await openOffice();
  const app = await appOf(server, ana);
  await post(ben, room, 'before the backup');
  const backup = await backupOf(server);
  await post(ben, room, 'after the backup');
  const timeline = await app.open(room);
  await app.engine.drafts.set({ conversationId: room, body: 'half a thought' });
  await expect
    .poll(() => app.engine.drafts.flush().then(() => ana.call(routes.listDrafts)))
    .toMatchObject({ items: [{}] });
  expect(rows(timeline)).toEqual(['before the backup', 'after the backup']);
  await app.goOffline();
  await app.send(room, 'queued');

  await rollBack(server, backup);
  app.device.network.mend();
  app.engine.link.reconnect();
  await until(app.session.store, ({ workspace }) => !workspace);
  expect(app.session.store.getState().endedBecause).toBe('expired');

  await app.signIn((await server.addDevice(ana)).tokens);
  await app.drained();
  const again = await app.open(room);
  await expect.poll(() => rows(again)).toEqual(['before the backup', 'queued']);
  const laptop = await server.addDevice(ana);
  expect(await bodies(laptop, room)).toEqual(['before the backup', 'queued']);
  await expect.poll(() => laptop.call(routes.listDrafts)).toMatchObject({ items: [{ body: 'half a thought' }] });
});
