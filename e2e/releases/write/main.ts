// `npm run fixtures`: writes the fixture of the version in package.json.
import { cpSync, existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { routes } from '@bpc/protocol';
import BetterSqlite from 'better-sqlite3';
import { root } from '../../../scripts/commands';
import type { Demo } from '../../../scripts/demo/fill';
import { launchDemo } from '../../../scripts/demo/launch';
import { until } from '../../../scripts/demo/stage';
import { cleanUp, finishFile } from '../../../server/test/support/cleanUp';
import { scratchDir } from '../../../server/test/support/storage';
import { fixturesDir, readJson } from '../support/fixture';
import { recordAnswers } from './answers';
import { addConnected } from './connected';
import { recordDevice } from './device';

const testKey = 'test-key-for-release-fixtures-that-protects-nothing';
const password = 'test password for release fixtures';

/** Kinds of record that the demo's story has no use for. */
async function addTheRest({ people: { maya, theo, hana, ruth }, conversations }: Demo, url: string) {
  await maya.call(routes.invitePerson, { body: { displayName: 'Zoë Quist', email: 'zoe@example.com' } });
  await maya.call(routes.deactivatePerson, { params: { id: ruth.id }, body: {} });
  await maya.call(routes.createWebhook, {
    body: { name: 'Failed faxes', url: `${url}/unused`, events: ['fax.failed'] },
  });
  await maya.call(routes.updateMe, { body: { theme: 'dark', preferences: { sound: false } } });
  await theo.call(routes.tapDuty, { body: { action: 'end' } });
  await maya.say(conversations.direct, 'For the morning: the glue is in the van.');
  await theo.call(routes.tapDuty, { body: { action: 'start' } });
  await until('a summary', async () => (await theo.call(routes.getAway)).items.length > 0);
  const { secret } = await maya.call(routes.createApiToken, { body: { name: 'Test token', password } });
  return { apiToken: secret, emails: [maya, theo, hana].map(({ email }) => email) };
}

function keepDataFolder(dataDir: string, folder: string) {
  const database = join(dataDir, 'chat.sqlite');
  // Closing it folds in any log.
  new BetterSqlite(database).exec('pragma wal_checkpoint').close();
  cpSync(join(dataDir, 'files'), join(folder, 'files'), { recursive: true });
  writeFileSync(join(folder, 'chat.sqlite.gz'), gzipSync(readFileSync(database), { level: 9 }));
  writeFileSync(join(folder, 'secret.key'), testKey);
}

async function writeFixture(target: string) {
  const folder = scratchDir();
  const save = (name: string, value: object) =>
    writeFileSync(join(folder, name), `${JSON.stringify(value, null, 1)}\n`);
  const settings = { SECRET_KEY: testKey, OUTBOUND_ALLOW: '127.0.0.1' };
  const { server, ...demo } = await launchDemo({ password, timeZone: 'America/New_York', settings });
  cleanUp(() => server.dispose());
  const rest = await addTheRest(demo, server.loopbackUrl);
  save('device.json', await recordDevice(server, demo));
  await server.stop();
  const DATA_DIR = server.settings.DATA_DIR!;
  save('connected.json', await addConnected({ ...settings, DATA_DIR }));
  keepDataFolder(DATA_DIR, join(folder, 'server'));
  const webhook = { path: new URL(demo.webhook.secret).pathname, conversationId: demo.conversations.workshop };
  const facts = { recordedAt: new Date().toISOString(), password, webhook, ...rest };
  save('answers.json', await recordAnswers(folder, facts, demo));
  rmSync(target, { recursive: true, force: true });
  cpSync(folder, target, { recursive: true });
}

const { version } = readJson<{ version: string }>(root, 'package.json');
const target = join(fixturesDir, version);
if (existsSync(target) && !process.argv.includes('--replace')) {
  console.error(`${version} has its fixture. Raise the version, or add --replace if ${version} was never released.`);
  process.exitCode = 1;
} else {
  await writeFixture(target).finally(finishFile);
  console.log(`Wrote ${target}`);
}
