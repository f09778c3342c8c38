import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { request } from 'node:https';
import { join as joinPath } from 'node:path';
import { json } from 'node:stream/consumers';
import { routes, webRedirectPath } from '@bpc/protocol';
import { generate } from 'selfsigned';
import { expect, test } from 'vitest';
import { startTestServer } from '../support';
import { scratchDir } from '../support/storage';
import { join, submitPassword } from './signInSteps';

const host = 'chat.example.test';
const publicUrl = `https://${host}`;

test('serves HTTPS itself, with a cookie that is this host’s alone and opens nothing outside /auth', async () => {
  const pair = await generate([{ name: 'commonName', value: host }], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames: [{ type: 2, value: host }] }],
  });
  const folder = scratchDir();
  const files = { TLS_CERT: joinPath(folder, 'cert.pem'), TLS_KEY: joinPath(folder, 'key.pem') };
  writeFileSync(files.TLS_CERT, pair.cert);
  writeFileSync(files.TLS_KEY, pair.private);
  const server = await startTestServer({ settings: { ...files, PUBLIC_URL: publicUrl } });
  const ana = await server.addPerson(await server.createOrg(), 'Ana');
  const { refreshToken } = await server.running.features.accounts.sessions.open(ana.id, { platform: 'web', name: '' });

  async function send(method: string, path: string, name: string) {
    const headers = { host, cookie: `${name}=${refreshToken}` };
    const options = { method, ca: pair.cert, servername: host, agent: false, headers };
    const [response] = await once(request(server.url + path, options).end(), 'response');
    return { status: response.statusCode, headers: response.headers, body: await json(response) };
  }
  for (const planted of ['bpc_refresh', '__Secure-bpc_refresh'])
    expect((await send('POST', '/auth/token', planted)).status).toBe(401);
  expect((await send('GET', '/me', '__Host-bpc_refresh')).status).toBe(401);
  const response = await send('POST', '/auth/token', '__Host-bpc_refresh');
  expect(response.body).toEqual({ accessToken: expect.any(String) });
  expect(response.headers['set-cookie'][0]).toMatch(
    /^__Host-bpc_refresh=[^;]+; Max-Age=\d+; Path=\/; HttpOnly; Secure; SameSite=Strict$/,
  );
  expect(response.headers['strict-transport-security']).toContain('max-age');
});

const forwarded = { 'x-forwarded-proto': 'https', 'x-forwarded-host': host };
const sameOrigin = { origin: publicUrl, 'sec-fetch-site': 'same-origin' };

test.each([
  ['that is trusted', { PUBLIC_URL: publicUrl, TRUST_PROXY: 'loopback' }, forwarded],
  ['that forwards nothing', { PUBLIC_URL: publicUrl }, {}],
  ['that is trusted, with PUBLIC_URL left out', { TRUST_PROXY: '127.0.0.1, 10.0.0.0/8' }, forwarded],
  ['that the server was told nothing about', {}, sameOrigin],
])('sign-in, cookies and invitations use the outside address behind a proxy %s', async (_, settings, headers) => {
  const server = await startTestServer({ settings });
  const { email } = await join(server);
  const start = { email, redirectUri: publicUrl + webRedirectPath };
  const { body } = await server.anonymous.request('POST', '/auth/start', start, headers);
  expect(new URL(body.url).origin).toBe(publicUrl);

  const page = await submitPassword(server, { email }, undefined, headers);
  const code = new URL(page.headers.get('location')!, publicUrl).searchParams.get('code');
  const tokens = await server.anonymous.request('POST', '/auth/token', { code, device: { platform: 'web' } }, headers);
  for (const answer of [page, tokens])
    expect(answer.headers.get('set-cookie')).toMatch(/^__Host-.*; Path=\/;.*; Secure/);

  const admin = await server.addPerson(await server.createOrg(), 'Ada', { role: 'admin' });
  const invitation = await admin.request('POST', '/users', { email: 'ben@example.com', displayName: 'Ben' }, headers);
  expect(invitation.body).toMatchObject({
    inviteUrl: expect.stringMatching(`^${publicUrl}/app/invite/`),
    localOnly: false,
  });
});

test('forwarded headers count for nothing from a proxy that is not trusted', async () => {
  const server = await startTestServer({ settings: { RATE_LIMITS: 'on', TRUST_PROXY: '10.0.0.0/8' } });
  const start = { email: 'ana@example.com' };
  const { body } = await server.anonymous.request(routes.startSignIn.method, '/auth/start', start, forwarded);
  expect(new URL(body.url).origin).toBe(server.url);
  const guess = (n: number) => submitPassword(server, start, 'wrong', { 'x-forwarded-for': `192.0.2.${n}` });
  await Promise.all(Array.from({ length: 10 }, (_, n) => guess(n)));
  expect((await guess(10)).status).toBe(429);
});
