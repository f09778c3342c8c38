import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { routes } from '@bpc/protocol';
import { expect, onTestFinished, test, vi } from 'vitest';
import { root } from '../../../scripts/commands';
import { targetOf } from '../../src/backup/targets';
import { rotateKey } from '../../src/keys/rotation';
import { readConfig } from '../../src/platform/config';
import { openReadOnly } from '../../src/platform/database/readOnly';
import { sealed } from '../../src/platform/sealed';
import { decrypt, encrypt } from '../../src/platform/secrets';
import { tokenOf } from '../accounts/signInSteps';
import { openWorkshop } from '../automation/workshop';
import { startEspoCrm } from '../integrations/standIns';
import { post } from '../messaging/office';
import { startTestServer, TestClock, type TestServer } from '../support';
import { startIdentityProvider } from '../support/identityProvider';
import { startMailingServer } from '../support/mailing';

const [oldKey, newKey] = ['a'.repeat(32), 'b'.repeat(32)];
const rotate = ({ settings, running }: TestServer, given?: string, clock = running.platform.clock) =>
  rotateKey(readConfig(settings), clock, given);

test('whatever stores an encrypted value takes its key from the list that a rotation follows', () => {
  const folder = join(root, 'server/src');
  const sources = readdirSync(folder, { recursive: true, encoding: 'utf8' }).filter((name) => name.endsWith('.ts'));
  const unlisted = sources.filter((name) => {
    const text = readFileSync(join(folder, name), 'utf8');
    return /\bencrypt\b[^;]*\/secrets';/.test(text) && !text.includes("/sealed';");
  });
  expect(unlisted).toEqual([]);
});

test('under a new key, integrations, tokens and links go on working, and sessions end', async () => {
  const { server, ana, ben, room, receiver, addOutgoing, pass } = await openWorkshop({ SECRET_KEY: oldKey });
  const [espo, provider] = [await startEspoCrm(), await startIdentityProvider(`${server.url}/auth/sso/callback`)];
  onTestFinished(provider.stop);
  await ana.call(routes.connectSso, { body: provider.connection });
  const crm = await ana.call(routes.connectCrm, { body: espo.connection });
  await addOutgoing();
  const token = await ana.call(routes.createApiToken, { body: { name: 'Report' } });
  const { inviteUrl } = await ana.call(routes.invitePerson, { body: { email: 'new@example.com', displayName: 'New' } });
  const removed = await server.addDevice(ana);
  await ana.call(routes.removeDevice, { params: { id: removed.deviceId } });
  const factorKey = () => server.running.platform.identity.keyFor(sealed.secondFactor.purpose);
  const factors = [
    { userId: ben.id, encryptedKey: await encrypt(factorKey(), 'authenticator'), lastStep: 0 },
    { userId: ana.id, encryptedKey: await encrypt(new Uint8Array(32), 'from a lost key'), lastStep: 0 },
  ];
  await server.running.platform.database.sql.insertInto('secondFactors').values(factors).execute();
  await pass(0);

  await expect(rotate(server, newKey)).rejects.toThrow('stop every server');
  await server.stop();
  await expect(rotate(server)).rejects.toThrow('NEW_SECRET_KEY');
  await expect(rotate(server, oldKey)).rejects.toThrow('choose another');
  expect(await rotate(server, newKey)).toEqual({ wasDone: false, resealed: 4, unreadable: 1 });
  expect(await rotate(server, newKey)).toMatchObject({ wasDone: true });
  await expect(rotate(server, 'c'.repeat(32))).rejects.toThrow("is not this database's present key");
  await expect(server.restart()).rejects.toThrow('SECRET_KEY is not the key');
  Object.assign(server.settings, { SECRET_KEY: newKey });
  await server.restart();

  const refresh = async ({ tokens: { refreshToken } }: typeof ana) =>
    (await server.anonymous.attempt(routes.issueTokens, { body: { refreshToken } })).body.error.code;
  expect([await refresh(ana), await refresh(removed)]).toEqual(['unauthenticated', 'revoked']);
  const answers = [
    await ana.attempt(routes.getMe),
    await server.anonymous.request('GET', '/me', undefined, { authorization: `Bearer ${token.secret}` }),
    await server.anonymous.attempt(routes.describeLink, { body: { token: tokenOf(inviteUrl) } }),
  ];
  expect(answers.map(({ status }) => status)).toEqual([401, 200, 200]);
  const [anaAgain, benAgain] = [await server.addDevice(ana), await server.addDevice(ben)];
  expect((await anaAgain.call(routes.listAudit, { query: {} })).items[0].action).toBe('key.rotated');
  await post(benAgain, room, 'hello');
  await pass(0);
  expect(receiver.requests).toHaveLength(1);
  const sso = await server.anonymous.request('GET', `/auth/sso/start?email=${ana.email}&app=web`);
  expect(sso.headers.get('location')).toContain('state=');
  await pass(16 * 60);
  const { items } = await (await server.addDevice(ana)).call(routes.listIntegrations);
  expect(items.find(({ id }) => id === crm.id)!.crm!.error).toBeNull();
  const stored = await server.running.platform.database.sql.selectFrom('secondFactors').selectAll().execute();
  expect(stored).toContainEqual(factors[1]);
  expect(await decrypt(factorKey(), stored.find(({ userId }) => userId === ben.id)!.encryptedKey)).toBe(
    'authenticator',
  );
});

test('a rotation that is cut short before or after its commit loses nothing, and can be run again', async () => {
  const { server, delivered } = await startMailingServer();
  const ana = await server.addPerson(await server.createOrg(), 'Ana', { role: 'admin' });
  await server.running.platform.jobs.stop();
  await ana.call(routes.invitePerson, { body: { email: 'new@example.com', displayName: 'New' } });
  const file = join(server.settings.DATA_DIR, 'secret.key');
  const first = readFileSync(file, 'utf8');
  await server.stop();

  // The time is first asked for the audit entry, when every secret has been sealed anew.
  const broken = new TestClock();
  vi.spyOn(broken, 'now').mockImplementation(() => {
    throw new Error('The power failed.');
  });
  await expect(rotate(server, undefined, broken)).rejects.toThrow('The rotation did not finish: The power failed.');
  expect([readFileSync(file, 'utf8'), existsSync(`${file}.next`)]).toEqual([first, true]);

  const clock = new TestClock('2030-01-01T00:00:00.000Z');
  const previous = `${file}.until-20300101000000000`;
  mkdirSync(previous);
  await expect(rotate(server, undefined, clock)).rejects.toThrow('run "key rotate" again');
  await expect(server.restart()).rejects.toThrow('run "key rotate" again');
  rmSync(previous, { recursive: true });
  expect(await rotate(server, undefined, clock)).toMatchObject({ wasDone: true, files: { current: file, previous } });
  expect([readFileSync(previous, 'utf8'), existsSync(`${file}.next`)]).toEqual([first, false]);
  expect(readFileSync(file, 'utf8')).not.toBe(first);
  await server.restart();
  expect(JSON.stringify(await delivered())).toContain('new@example.com');
});

test('nobody else can read the database’s key while a rotation has it', async () => {
  const server = await startTestServer();
  const { config, log } = server.running.platform;
  await server.stop();
  await targetOf(config, log).alone(async () => {
    const reading = async () => {
      const other = await openReadOnly(config, { waitMs: config.databaseUrl ? 10_000 : 0 });
      if (config.databaseUrl) await other!.ask('set lock_timeout = 1');
      await other!.ask('select value from "serverFacts"').finally(() => other!.close());
    };
    await expect(reading()).rejects.toThrow(/lock/);
  }, new Error('in use'));
});
