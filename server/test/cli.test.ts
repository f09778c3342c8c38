import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { routes } from '@bpc/protocol';
import { beforeAll, describe, expect, test } from 'vitest';
import { root, run as runProgram } from '../../scripts/commands';
import { systemClock } from '../src/platform/clock';
import { tokenOf } from './accounts/signInSteps';
import { RecordingSocket, startTestServer, TestClient, TestPerson } from './support';
import { cleanUp } from './support/cleanUp';
import { freshStorage, scratchDir } from './support/storage';

type Settings = Record<string, string>;

// The bundle starts several times faster than the source.
beforeAll(() => runProgram('npm', ['run', '--silent', 'build', '--', 'server']));

function launch(env: Settings, args: string[]) {
  const child = spawn(process.execPath, [join(root, 'dist/server/main.mjs'), ...args], { env });
  cleanUp(() => child.kill('SIGKILL'));
  return child;
}

async function run(settings: Settings, line: string) {
  const child = launch(settings, line.split(' '));
  const [stdout, stderr, [code]] = await Promise.all([text(child.stdout), text(child.stderr), once(child, 'exit')]);
  return { stdout, stderr, code };
}

async function results(settings: Settings, line: string) {
  const { stdout, stderr, code } = await run(settings, `${line} --json`);
  expect({ stderr, code }).toEqual({ stderr: '', code: 0 });
  return stdout
    .trim()
    .split('\n')
    .map((json) => JSON.parse(json));
}

async function expectFailures(cases: [Settings, string, RegExp][]) {
  for (const [settings, line, sentence] of cases) {
    const { stdout, stderr, code } = await run(settings, line);
    expect([code, stdout, stderr.trimEnd().split('\n')]).toEqual([1, '', [expect.stringMatching(sentence)]]);
  }
}

describe('the command line', { timeout: 120_000 }, () => {
  test('imports the good rows of a file once, and names the bad ones', async () => {
    const server = await startTestServer();
    const org = await server.createOrg();
    const file = join(scratchDir(), 'people.csv');
    const line = `user import --org ${org.id} ${file}`;
    writeFileSync(file, 'name,email\nAda,ada@example.com\n');
    expect(await results(server.settings, line)).toEqual([
      { id: expect.any(String), email: 'ada@example.com', inviteUrl: expect.stringContaining('/app/invite/') },
    ]);
    writeFileSync(file, 'name,email\nAda,ada@example.com\nBo,\nCy,cy@example.com\n');
    expect(await run(server.settings, line)).toEqual({
      code: 1,
      stdout: expect.stringMatching(/^cy@example.com +http\S+\n$/),
      stderr: expect.stringContaining('Row 3 is skipped. The email is missing.'),
    });
  });

  test('exports an organisation, and says why when it cannot', async () => {
    const server = await startTestServer();
    const { id } = await server.createOrg();
    const file = join(scratchDir(), 'acme.tar');
    expect(await results(server.settings, `export --org ${id} ${file} --quiet`)).toMatchObject([
      { file, organisation: { id, name: 'Acme' }, records: { organisation: 1, messages: 0 } },
    ]);
    await expectFailures([[server.settings, `export --org ${id} ${file}`, /exists already/]]);
  });

  test('runs an organisation while the server runs, and open apps hear of it', async () => {
    const server = await startTestServer();
    const cli = (line: string) => results(server.settings, line);
    const [org] = await cli('org create --name Acme --plan basic --country us');
    const socket = await (await server.addPerson(org, 'Ben', { email: 'ben@example.com' })).connect();
    const [added] = await cli(
      `user add --org ${org.id} --email Ada@Example.com --name Ada --admin --number +12025550100`,
    );
    expect(await socket.next('user:updated')).toMatchObject({
      id: added.id,
      role: 'admin',
      businessNumber: '+12025550100',
    });

    const printed = await cli('token ben@example.com ADA@example.com');
    expect(printed.map(({ email }) => email)).toEqual(['ben@example.com', 'ada@example.com']);
    const ada = new TestPerson(server.url, systemClock, printed[1].email, printed[1]);
    expect((await ada.call(routes.getMe)).user).toMatchObject({ id: added.id, account: 'active', timeZone: 'UTC' });
    expect((await ada.call(routes.listDevices)).items).toMatchObject([{ platform: 'api', current: true }]);
    const { sql } = server.running.platform.database;
    const audited = await sql.selectFrom('auditEntries').select('action').where('subjectId', '=', ada.id).execute();
    expect(audited).toContainEqual({ action: 'token.issued' });

    const describeLink = (link: string) => ada.call(routes.describeLink, { body: { token: tokenOf(link) } });
    expect(await describeLink(added.inviteUrl)).toMatchObject({ purpose: 'invite' });
    const [{ resetUrl }] = await cli('user reset ada@example.com');
    expect(await describeLink(resetUrl)).toMatchObject({ purpose: 'reset' });

    const adasApp = await ada.connect();
    const [{ callId }] = await cli('carrier ring --from +12025550143 --to +12025550100 --hang-up-after 1');
    expect(await adasApp.next('call:incoming', ({ id }) => id === callId)).toMatchObject({
      remoteNumber: '+12025550143',
      simulated: true,
    });
    await adasApp.next('call:state', ({ id, state }) => id === callId && state === 'missed');

    const [changed] = await cli(`org set ${org.id} --plan premium --status past_due`);
    expect(changed).toMatchObject({ name: 'Acme', plan: 'premium', subscriptionStatus: 'past_due', country: 'US' });
    expect(await socket.next('organisation:updated')).toEqual(changed);
  });

  test('refuses bad input in one sentence, and changes nothing', async () => {
    const server = await startTestServer();
    const org = await server.createOrg();
    const ana = await server.addPerson(org, 'Ana', { email: 'ana@example.com' });
    await expectFailures([
      [server.settings, 'org create --name A --plan gold --country US', /^plan: Choose basic/],
      [server.settings, `org set ${ana.id} --plan basic`, /organisation does not exist/],
      [server.settings, `user add --org ${org.id} --email ANA@example.com --name A`, /already has an account/],
      [server.settings, 'carrier ring --from +12025550143 --to +12025550199', /Nobody here answers/],
      [server.settings, 'token ana@example.com zoe@example.com', /Nobody has the email zoe@example.com/],
    ]);
    expect((await ana.call(routes.listDevices)).items).toHaveLength(1);
  });

  test('start prints where things are, and stops cleanly with an app connected', async () => {
    const settings: Settings = { ...(await freshStorage()), PORT: '0' };
    const child = launch(settings, ['start']);
    const lines = [];
    for await (const line of createInterface(child.stdout)) if (lines.push(line) && line.includes('/app/setup/')) break;
    expect(lines[1]).toBe(`Data folder: ${settings.DATA_DIR}`);
    const [url, token] = lines.at(-1)!.split('/app/setup/') as [string, string];
    expect(lines[0]).toContain(url);

    const organisation = { name: 'Acme', plan: 'basic', country: 'US' } as const;
    const body = { token, organisation, displayName: 'Ada', email: 'ada@example.com', password: 'long enough' };
    const { accessToken } = await new TestClient(url).call(routes.setUp, { body });
    const socket = await RecordingSocket.connect(url, accessToken);
    child.kill('SIGTERM');
    expect(await once(child, 'exit')).toEqual([0, null]);
    // The kind of closing after which a stock client comes back unasked.
    expect(await socket.next('disconnect')).toBe('transport close');
  });

  test('start explains a wrong setting, a taken port and a bad certificate', async () => {
    const { settings } = await startTestServer();
    await expectFailures([
      [{ ...settings, TRUST_PROXY: 'yes' }, 'start', /^TRUST_PROXY: Use loopback/],
      [settings, 'start', /^Port \d+ is in use/],
      [
        { ...settings, TLS_CERT: import.meta.filename, TLS_KEY: import.meta.filename },
        'start',
        /^TLS_CERT is .*, which is not a PEM certificate/,
      ],
      [{ ...settings, SECRET_KEY: 'k'.repeat(32) }, 'start', /^SECRET_KEY is not the key/],
    ]);
  });

  test('doctor prints a line for each part, and fails only when one is broken', async () => {
    const settings = { ...(await freshStorage()), WEB_APP_DIR: scratchDir() };
    expect(await run(settings, 'doctor')).toEqual({
      code: 1,
      stdout: expect.stringMatching(/^broken +Web app +WEB_APP_DIR/m),
      stderr: '',
    });
    writeFileSync(join(settings.WEB_APP_DIR, 'index.html'), '');
    expect(await results(settings, 'doctor')).toContainEqual({
      part: 'Web app',
      status: 'ok',
      message: 'It is built.',
    });
  });
});
