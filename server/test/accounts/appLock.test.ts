import { routes } from '@bpc/protocol';
import { expect, test } from 'vitest';
import { openOffice } from '../messaging/office';

test('requiring the app lock reaches everyone, and each real change is audited once', async () => {
  const { ana, ben } = await openOffice();
  const isRequired = async () => (await ben.call(routes.getMe)).organisation.appLockRequired;
  expect(await isRequired()).toBe(false);
  for (const required of [true, true, false]) {
    await ana.call(routes.requireAppLock, { body: { required } });
    expect(await isRequired()).toBe(required);
  }
  const { items } = await ana.call(routes.listAudit, { query: {} });
  expect(items.filter(({ action }) => action.startsWith('appLock.'))).toMatchObject([
    { action: 'appLock.optional', actorId: ana.id },
    { action: 'appLock.required', actorId: ana.id },
  ]);
});
