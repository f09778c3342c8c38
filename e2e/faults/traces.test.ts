import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { routes } from '@bpc/protocol';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { ServerProcess } from '../../scripts/serverProcess';
import { systemClock } from '../../server/src/platform/clock';
import { password, tokenOf } from '../../server/test/accounts/signInSteps';
import { upload } from '../../server/test/files/upload';
import { TestClient, TestPerson } from '../../server/test/support';
import { cleanUp } from '../../server/test/support/cleanUp';

const email = 'ana@example.com';

async function withAna() {
  const server = await ServerProcess.launch();
  cleanUp(() => server.dispose());
  const { id } = await server.cli('org', 'create', '--name', 'Acme', '--plan', 'basic', '--country', 'US');
  const { inviteUrl } = await server.cli('user', 'add', '--org', id!, '--email', email, '--name', 'Ana');
  const stranger = new TestClient(server.loopbackUrl);
  const tokens = await stranger.call(routes.acceptLink, { body: { token: tokenOf(inviteUrl!), password } });
  return { server, stranger, ana: new TestPerson(server.loopbackUrl, systemClock, email, tokens) };
}

test('the default log tells who got in and who tried, once for a flood, with no email or secret', async () => {
  const { server, stranger, ana } = await withAna();
  const guess = (password: string) =>
    stranger.request('POST', `/auth/sign-in?app=web&email=${email}`, new URLSearchParams({ password }));
  const refresh = ({ refreshToken }: { refreshToken?: string }) =>
    stranger.call(routes.issueTokens, { body: { refreshToken } });
  await guess(password);
  for (let tries = 0; tries < 30; tries++) await guess('a wrong guess');
  await ana.attempt(routes.listAudit);
  await refresh(await refresh(ana.tokens));
  await expect(refresh(ana.tokens)).rejects.toThrow();
  await server.stop();

  const lines = server.output.split('\n').filter((line) => line.includes('"kind":"security"'));
  const who = { userId: ana.id, address: '127.0.0.1' };
  const wrong = { msg: 'wrongPassword', ...who };
  expect(lines.map((line) => JSON.parse(line))).toMatchObject([
    { msg: 'signedIn', way: 'invite', ...who },
    { msg: 'signedIn', way: 'password', ...who },
    wrong,
    { msg: 'refused', asked: 'POST /auth/sign-in', code: 'unauthenticated' },
    ...Array(9).fill(wrong),
    { msg: 'refused', asked: 'POST /auth/sign-in', code: 'rate_limited' },
    { msg: 'refused', code: 'forbidden', ...who },
    { msg: 'refreshTokenReplayed', userId: ana.id, deviceId: ana.deviceId },
    { msg: 'refused', asked: 'POST /auth/token', code: 'unauthenticated' },
  ]);
  for (const secret of [email, password, 'a wrong guess', ...Object.values(ana.tokens)])
    expect(server.output).not.toContain(secret);
});

test('nothing in the data folder is open to other accounts', async () => {
  const { server, ana } = await withAna();
  const picture = sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } });
  await upload(ana, 'site.png', await picture.png().toBuffer());
  const folder = server.settings.DATA_DIR!;
  const names = readdirSync(folder, { recursive: true, encoding: 'utf8' });
  expect(names).toEqual(expect.arrayContaining(['chat.sqlite', 'chat.sqlite-wal', 'secret.key']));
  expect(names.filter((name) => statSync(join(folder, name)).mode & 0o077)).toEqual([]);
});
