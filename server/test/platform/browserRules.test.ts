import { routes } from '@bpc/protocol';
import { io } from 'socket.io-client';
import { expect, test } from 'vitest';
import { addressOf } from '../../src/platform/http/provenance';
import { hashSecret } from '../../src/platform/secrets';
import { join, password, submitPassword } from '../accounts/signInSteps';
import { upload } from '../files/upload';
import { startTestServer } from '../support';
import { cleanUp } from '../support/cleanUp';

const directivesOf = (headers: Headers) =>
  Object.fromEntries(
    headers
      .get('content-security-policy')!
      .split('; ')
      .map((directive) => [directive.split(' ')[0], directive.split(' ').slice(1).join(' ')]),
  );

test('every kind of answer has a closed policy and the other headers, and only the app’s code is cached', async () => {
  const server = await startTestServer({
    settings: { PUBLIC_URL: 'https://chat.example.com', METRICS_TOKEN: 'm'.repeat(16) },
  });
  const ana = await server.addPerson(await server.createOrg(), 'Ana');
  const [page, pdf] = [await upload(ana, 'page.html', '<p>Hi'), await upload(ana, 'order.pdf', '%PDF-1.7')];
  const { viewPath } = await ana.call(routes.linkAttachment, { params: pdf });
  const pages = ['/auth/sign-in?app=web&email=a@example.com', '/auth/forgot', '/auth/passkeys/new', '/auth/sso/start'];
  const app = ['/app/', '/app/join/code', '/app/invite/token'];
  const data = ['/me', '/health', '/metrics', '/', '/join/code', '/nothing', '/users/%zz/devices'];
  const files = [`/attachments/${page.id}`, viewPath!, '/socket.io/?EIO=4&transport=polling'];

  for (const path of [...pages, ...app, ...data, ...files]) {
    const { headers, body } = await ana.request('GET', path);
    const policy = directivesOf(headers);
    expect(policy, path).toMatchObject({ 'default-src': "'none'", 'base-uri': "'none'", 'frame-ancestors': "'none'" });
    expect(policy['script-src'], path).toBe([...pages, ...app].includes(path) ? "'self'" : undefined);
    expect(Object.values(policy).join(' '), path).not.toMatch(/\*|https?:|wss?:|unsafe-eval/);
    expect(Object.fromEntries(headers), path).toMatchObject({
      'cache-control': app.includes(path) ? 'public, max-age=0' : 'no-store',
      'cross-origin-opener-policy': 'same-origin',
      'cross-origin-resource-policy': 'same-origin',
      'permissions-policy': expect.stringMatching(/microphone=\(self\).*geolocation=\(\)/),
      'referrer-policy': pages.includes(path) ? 'same-origin' : 'no-referrer',
      'strict-transport-security': 'max-age=31536000',
      'x-content-type-options': 'nosniff',
      'x-frame-options': 'DENY',
    });
    expect(headers.has('access-control-allow-origin'), path).toBe(false);
    if (!pages.includes(path)) continue;
    const styles = /<style>(.*)<\/style>/s.exec(body)![1]!;
    expect(policy['style-src']).toBe(`'sha256-${Buffer.from(hashSecret(styles), 'base64url').toString('base64')}'`);
  }
});

const elsewhere = [
  { 'sec-fetch-site': 'cross-site' },
  { 'sec-fetch-site': 'same-site', origin: 'https://wiki.example.com' },
  { origin: 'http://wiki.example.com' },
  { origin: 'null' },
] as Record<string, string>[];

test('another site’s page can neither use the cookie nor post a form, not even from a sister subdomain', async () => {
  const server = await startTestServer();
  const { id, email } = await join(server);
  const { refreshToken } = await server.running.features.accounts.sessions.open(id, { platform: 'web', name: '' });
  const post = (path: string, headers: object) =>
    server.anonymous.request('POST', path, undefined, { cookie: `bpc_refresh=${refreshToken}`, ...headers });
  for (const headers of elsewhere) {
    for (const path of ['/auth/sign-out', '/auth/token', `/auth/forgot?app=web&email=${email}`]) {
      expect((await post(path, headers)).body.error.message).toContain('another site');
    }
    expect((await submitPassword(server, { email }, password, headers)).status).toBe(403);
  }
  for (const headers of [{}, { origin: server.url }, { 'sec-fetch-site': 'same-origin' }]) {
    expect((await post('/auth/token', headers)).status).toBe(200);
  }
});

test.each(['websocket', 'polling'])('another site’s page cannot open a socket by %s', async (transport) => {
  const server = await startTestServer();
  const ana = await server.addPerson(await server.createOrg(), 'Ana');
  function opens(extraHeaders: Record<string, string>) {
    const auth = { token: ana.tokens.accessToken };
    const socket = io(server.url, { auth, extraHeaders, transports: [transport], forceNew: true, reconnection: false });
    cleanUp(() => void socket.close());
    return new Promise((settle) => socket.on('ready', () => settle(true)).on('connect_error', () => settle(false)));
  }
  for (const headers of elsewhere) expect(await opens(headers)).toBe(false);
  // A phone names the address that it dials.
  expect(await opens({ origin: server.url })).toBe(true);
  expect(await opens({ origin: 'https://chat.example.com', 'x-forwarded-host': 'chat.example.com' })).toBe(true);
});

test.each([
  ['192.0.2.7', '192.0.2.7'],
  ['::ffff:192.0.2.7', '192.0.2.7'],
  ['2001:db8:0:1:a:b:c:d', '2001:db8:0:1::/64'],
  ['2001:DB8::1', '2001:db8::/64'],
  ['fe80::1%eth0', 'fe80::/64'],
])('limits count %s as %s', (ip, counted) => {
  expect(addressOf({ ip })).toBe(counted);
});
