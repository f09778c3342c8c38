// Installs the last commit in both of the ways that docs/deploying.md gives, and uses each installed server.
import { execFile } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { homedir } from 'node:os';
import { delimiter, dirname, join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { routes, type Tokens } from '@bpc/protocol';
import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';
import { version } from '../../package.json';
import { filesAt } from '../../scripts/build/files';
import { root } from '../../scripts/commands';
import { startService } from '../../scripts/services';
import { systemClock } from '../../server/src/platform/clock';
import { password, tokenOf } from '../../server/test/accounts/signInSteps';
import { upload } from '../../server/test/files/upload';
import { createRoom, post } from '../../server/test/messaging/office';
import { TestClient, TestPerson } from '../../server/test/support';
import { scratchDir } from '../../server/test/support/storage';

const addedByRunners = /^(npm_(command|lifecycle|package|config_loglevel)|NODE_ENV|NODE_PATH|VITEST)/;

/** A person's shell. */
const shell = {
  ...Object.fromEntries(Object.entries(process.env).filter(([name]) => !addedByRunners.test(name))),
  PATH: process.env
    .PATH!.split(delimiter)
    .filter((folder) => !folder.includes('node_modules'))
    .join(delimiter),
  // Where SQLite has to be compiled, this saves about a minute each time.
  CFLAGS: '-O0',
  CXXFLAGS: '-O0',
};

const run = (cwd: string, command: string, args: string[], env: NodeJS.ProcessEnv = shell) =>
  promisify(execFile)(command, args, { cwd, env, maxBuffer: 2 ** 26 });

async function installGlobally(...args: string[]) {
  const prefix = scratchDir();
  await run(scratchDir(), 'npm', ['install', '--global', ...args], { ...shell, npm_config_prefix: prefix });
  return prefix;
}

async function expectToWork(prefix: string) {
  const [program, cwd] = [join(prefix, 'bin/business-phone-chat'), scratchDir()];
  const env = { PATH: dirname(process.execPath), PORT: '0' };
  const command = async (...args: string[]) => (await run(cwd, program, args, env)).stdout;
  expect(await command('--version')).toBe(`${version}\n`);

  expect(await command('doctor')).toMatch(/^ok +Web app/m);

  const server = await startService(program, ['start'], { cwd, env, ready: /running at/ });
  onTestFinished(() => server.stop());
  const [, url, token] = await server.printed(/(http\S+)\/app\/setup\/(\S+)\n/);
  const visitor = new TestClient(url);

  // The service worker names every file of the web app.
  const worker: string = (await visitor.request('GET', '/app/worker.js')).body;
  const paths = [...worker.matchAll(/"(\/app\/[^"]+\.\w+)"/g)].map(([, path]) => path);
  expect(paths.join()).toMatch(/index-\w+\.js/);
  for (const path of paths) expect([path, (await visitor.request('GET', path)).status]).toEqual([path, 200]);
  expect((await visitor.request('GET', '/app/')).body).toMatch(/<script src="\/app\/_expo/);
  expect((await visitor.request('GET', '/app/notices.txt')).body).toMatch(/Open Font License[^]*\nreact-dom \d/);

  const signedIn = (tokens: Tokens) => new TestPerson(url, systemClock, '', tokens);
  const organisation = { name: 'Acme', plan: 'premium', country: 'US' } as const;
  const founder = { token, organisation, displayName: 'Ada', email: 'ada@example.com', password };
  const ada = signedIn(await visitor.call(routes.setUp, { body: founder }));
  const details = ['--org', ada.orgId, '--email', 'ben@example.com', '--name', 'Ben', '--number', '+12025550101'];
  const { inviteUrl } = JSON.parse(await command('user', 'add', ...details, '--json'));
  const ben = signedIn(await visitor.call(routes.acceptLink, { body: { token: tokenOf(inviteUrl), password } }));

  const [room, bensApp] = [await createRoom(ada, [ben]), await ben.connect()];
  const canvas = { width: 800, height: 600, channels: 3, background: 'teal' } as const;
  const photo = await sharp({ create: canvas }).jpeg().toBuffer();
  await post(ada, room, 'Installed', { attachmentIds: [(await upload(ada, 'Site.jpg', photo)).id] });
  const arrived = await bensApp.next('message:new', (batch) => batch.at(-1)?.body === 'Installed');
  expect(arrived.at(-1)).toMatchObject({ attachments: [{ picture: { width: 800, height: 600 } }] });

  // A cover page needs the press's own program, and its font.
  const attachmentId = (await upload(ben, 'Order.jpg', photo)).id;
  const fax = await ben.call(routes.sendFax, { body: { to: '+12025550143', attachmentId, cover: 'Zoë' } });
  const sent = () => ben.call(routes.getFax, { params: fax });
  await expect.poll(sent, { timeout: 60_000, interval: 500 }).toMatchObject({ status: 'delivered', pages: 2 });
}

test('it works when installed from the tarball of a fresh clone, which says nothing of this machine', async () => {
  const clone = scratchDir();
  await run(root, 'git', ['clone', '--quiet', root, clone]);
  const { stdout, stderr } = await run(clone, 'npm', ['pack', '--silent']);
  const tarball = `business-phone-chat-${version}.tgz`;
  expect(stdout).toBe(`${tarball}\n`);
  expect(stderr.match(/^(Installing|Updating|Building) .*/gm)).toHaveLength(3);

  const unpacked = scratchDir();
  await run(unpacked, 'tar', ['-xzf', join(clone, tarball)]);
  expect(readdirSync(join(unpacked, 'package'))).toEqual(expect.arrayContaining(['NOTICES.md', 'deploy', 'docs']));
  const registry = new URL((await run(clone, 'npm', ['config', 'get', 'registry'])).stdout).host;
  const traces = [clone, `${homedir()}/.`, registry];
  const telling = filesAt(unpacked).filter((file) => {
    const bytes = readFileSync(file);
    return traces.some((trace) => bytes.includes(trace));
  });
  expect(telling).toEqual([]);
  expect(readFileSync(join(clone, 'package-lock.json'), 'utf8').match(/"resolved": ".*\/.*/g)).toBeNull();

  await expectToWork(await installGlobally(join(clone, tarball)));
});

test('it works when installed from a git URL', async () => {
  await expectToWork(await installGlobally('--install-links', `git+${pathToFileURL(root).href}`));
});
