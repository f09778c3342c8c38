import { routes } from '@bpc/protocol';
import { generate } from 'selfsigned';
import { expect, test } from 'vitest';
import { explainFailure } from '../../src/platform/outbound';
import { openDesk } from './desk';
import { listen, reply, secret, startEspoCrm, startTwenty } from './standIns';

test('a private host is not reached unless the operator lists it', async () => {
  const [desk, crm] = [await openDesk({}), await startEspoCrm()];
  const secure = crm.url.replace('http:', 'https:');
  expect(await desk.refusalOf(crm.connection)).toMatch(/not an https address.*OUTBOUND_ALLOW/);
  for (const url of [secure, secure.replace('127.0.0.1', 'localhost')]) {
    expect(await desk.refusalOf({ ...crm.connection, url })).toMatch(/private address.*OUTBOUND_ALLOW/);
  }
  expect(crm.requests).toEqual([]);
});

test('the test names a bad certificate, a wrong address and an oversized answer', async () => {
  const [desk, crm] = [await openDesk(), await startTwenty()];
  const { private: key, cert } = await generate([{ name: 'commonName', value: 'crm.test' }], { keyType: 'ec' });
  const secure = await listen((_, response) => response.end(), { key, cert });
  const cardDav = (url: string) => desk.refusalOf({ provider: 'carddav', url });
  expect(await cardDav(secure.url)).toMatch(/certificate/);
  expect(await cardDav(crm.url.replace('http:', 'https:'))).toMatch(/does not speak https/);
  expect(await cardDav(crm.url)).toMatch(/not an address book/);
  expect(await cardDav(crm.url.replace('//', '//ana:password@'))).toMatch(/no password in it/);
  expect(await desk.refusalOf({ ...crm.connection, url: crm.url })).toMatch(/\{number\}/);
  expect(await desk.refusalOf({ ...crm.connection, link: 'javascript:alert({id})' })).toMatch(/^link/);
  crm.mishap = reply(200, ' '.repeat(2 ** 20 + 1));
  expect(await desk.refusalOf(crm.connection)).toMatch(/too large/);
  expect(explainFailure({ code: 'ENOTFOUND', message: '' }, 'https://crm.test')).toMatch(/crm.test was not found/);
});

test('only its own administrators manage a CRM, it is audited, and its secrets show nowhere', async () => {
  const [desk, crm] = [await openDesk(), await startTwenty()];
  const body = { ...crm.connection, url: `${crm.connection.url}&key=${secret}` };
  const socket = await desk.ben.connect();
  const params = await desk.connect(body);
  await socket.next('integrations:changed');
  expect(params).toMatchObject({ kind: 'crm', provider: 'http', connected: true, orgId: desk.org.id });
  const foreigner = await desk.server.addPerson(await desk.server.createOrg(), 'Zed', { role: 'admin' });
  for (const route of [routes.reconnectCrm, routes.syncCrm, routes.tryCrm, routes.disconnectCrm]) {
    const input = { params, body: { ...body, number: '+12025550143' } };
    expect((await desk.ben.attempt(route, input)).status).toBe(403);
    expect((await foreigner.attempt(route, input)).status).toBe(404);
  }
  expect(await desk.nameOf()).toBe('Maria Lopez');
  expect((await foreigner.call(routes.lookUpNumber, { query: { number: '+12025550143' } })).name).toBeNull();
  expect((await desk.ben.call(routes.listIntegrations)).items.map((item) => item.crm?.settings)).toEqual([{}]);

  const changed = await desk.ana.call(routes.reconnectCrm, { params, body: { ...body, namePath: 'name.firstName' } });
  await expect.poll(() => desk.nameOf()).toBe('Maria');
  const stored = await desk.server.running.platform.database.sql.selectFrom('crms').selectAll().execute();
  await desk.ana.call(routes.disconnectCrm, { params });
  const { items: log } = await desk.ana.call(routes.listAudit, { query: {} });
  expect(log.slice(0, 3).map(({ action }) => action)).toEqual(['crm.disconnected', 'crm.changed', 'crm.connected']);
  expect(JSON.stringify([params, changed, stored, log, socket.events])).not.toContain(secret);
});

test('nothing is sent while the plan or the allow-list excludes it, and it syncs once they permit it', async () => {
  const [desk, crm] = [await openDesk(), await startEspoCrm()];
  const params = await desk.connect(crm.connection);
  expect((await desk.ana.attempt(routes.connectCrm, { body: crm.connection })).status).toBe(409);
  for (const permit of [
    (allowed: boolean) =>
      desk.ana.call(routes.allowIntegration, { params: { provider: 'espocrm' }, body: { allowed } }),
    (allowed: boolean) => desk.ana.call(routes.purchasePlan, { body: { plan: allowed ? 'premium' : 'basic' } }),
  ]) {
    await permit(false);
    crm.requests = [];
    await desk.pass(15 * 60);
    expect(await desk.nameOf()).toBeNull();
    for (const route of [routes.connectCrm, routes.reconnectCrm, routes.syncCrm, routes.tryCrm]) {
      const body = { ...crm.connection, number: '+12025550143' };
      expect((await desk.ana.attempt(route, { params, body })).status).toBe(403);
    }
    expect(await desk.list()).toMatchObject([{ connected: false, crm: { syncing: false, error: null } }]);
    expect(crm.requests).toEqual([]);
    await permit(true);
    await desk.pass(0);
    expect((await desk.statusOf(params)).lastSyncAt).toBe(desk.clock.now().toISOString());
  }
});

test('a lookup takes the number in each form, and trusts no link or digits that could mislead', async () => {
  const [desk, crm] = [await openDesk(), await startTwenty()];
  crm.mishap = reply(200, JSON.stringify({ name: 'Sam\0Lee', page: 'javascript:alert(1)' }));
  const simple = { provider: 'http', namePath: 'name', link: 'page' };
  const params = await desk.connect({ ...simple, url: `${crm.url}/{national}` });
  expect((await desk.lookUp()).matches).toMatchObject([{ name: 'Sam Lee', url: null }]);
  expect(await desk.nameOf('+442025550143')).toBeNull();

  const url = `${crm.url}/{digits}?phone={number}`;
  const body = { ...simple, provider: 'http' as const, url, numberPath: 'phones.number' };
  await desk.ana.call(routes.reconnectCrm, { params, body });
  const holding = (name: string, ...held: string[]) => ({ name, phones: held.map((number) => ({ number })) });
  crm.mishap = reply(200, JSON.stringify([holding('Near', '2079460018'), holding('Right', '911', '442079460018')]));
  expect((await desk.lookUp('+442079460018')).matches).toMatchObject([{ name: 'Right' }]);
  expect(crm.requests.at(-1)?.href).toBe(`${crm.url}/442079460018?phone=%2B442079460018`);
});
