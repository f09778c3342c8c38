import { type Route, routes } from '@bpc/protocol';
import { expect, test } from 'vitest';
import { post } from '../messaging/office';
import { TestClient, type TestPerson, type TestServer } from '../support';
import { openWorkshop } from './workshop';

async function scriptOf(server: TestServer, person: TestPerson) {
  const token = await person.call(routes.createApiToken, { body: { name: 'Report' } });
  return Object.assign(new TestClient(server.url), token, { accessToken: async () => token.secret });
}

test('a token works for requests and the socket, outlasts sessions, and is revoked as a device', async () => {
  const { server, ben, room, pass, audited } = await openWorkshop();
  const script = await scriptOf(server, ben);
  expect((await ben.call(routes.listApiTokens)).items).toMatchObject([{ name: 'Report', lastUsedAt: null }]);
  const stored = await server.running.platform.database.sql.selectFrom('devices').selectAll().execute();
  expect(JSON.stringify(stored)).not.toContain(script.secret.slice(4));

  const socket = await script.connect();
  await pass(86_400);
  await post(ben, room, 'Hello');
  expect(await socket.next('message:new')).toMatchObject([{ body: 'Hello' }]);
  expect((await ben.call(routes.listApiTokens)).items[0].lastUsedAt).not.toBeNull();

  const spare = await scriptOf(server, await server.addDevice(ben));
  await ben.call(routes.removeDevice, { params: script });
  await socket.next('disconnect');
  await expect(script.call(routes.getMe)).rejects.toMatchObject({ code: 'revoked' });
  expect(await audited()).toEqual(expect.arrayContaining(['apiToken.created', 'apiToken.revoked']));

  await pass(400 * 86_400);
  await server.running.features.accounts.sessions.sweep();
  expect((await spare.call(routes.listDevices)).items).toMatchObject([{ id: spare.id, name: 'Report' }]);
});

test("an administrator's token makes no credential and changes no sign-in setting", async () => {
  const { server, ana } = await openWorkshop();
  const script = await scriptOf(server, ana);
  const barred: Route[] = [
    ...[routes.createApiToken, routes.createRoomWebhook, routes.changePassword, routes.removeDevice],
    ...[routes.issuePasskeyTicket, routes.removePasskey, routes.setPushTarget],
    ...[routes.startSecondFactor, routes.finishSecondFactor, routes.removeSecondFactor],
    ...Object.values<Route>(routes).filter(({ access }) => access === 'admin'),
  ];
  for (const route of barred) {
    const { body } = await script.attempt(route, { params: new Proxy({}, { get: () => ana.id }) });
    expect(body.error.message, route.path).toMatch(/An API token cannot/);
  }
  expect((await server.anonymous.attempt(routes.issueTokens, { body: { refreshToken: script.secret } })).status).toBe(
    401,
  );
});

test('a token stops with the allow-list, the plan and its person', async () => {
  const { server, ana, ben, allow } = await openWorkshop();
  const script = await scriptOf(server, ben);
  const stops = [
    [() => allow('api_token', false), 'forbidden', () => allow('api_token', true)],
    [
      () => ana.call(routes.purchasePlan, { body: { plan: 'basic' } }),
      'not_in_plan',
      () => ana.call(routes.purchasePlan, { body: { plan: 'premium' } }),
    ],
    [
      () => ana.call(routes.deactivatePerson, { params: ben, body: {} }),
      'revoked',
      () => ana.call(routes.reactivatePerson, { params: ben }),
    ],
  ] as const;
  for (const [stop, code, undo] of stops) {
    const socket = await script.connect();
    await stop();
    await socket.next('disconnect');
    await expect(script.call(routes.getMe)).rejects.toMatchObject({ code });
    await expect(script.connect()).rejects.toMatchObject({ code });
    await undo();
  }
  await expect(script.call(routes.getMe)).rejects.toMatchObject({ code: 'revoked' });
});
