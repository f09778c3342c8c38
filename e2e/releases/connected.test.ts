import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { routes } from '@bpc/protocol';
import { TOTP } from 'otpauth';
import { describe, expect, test } from 'vitest';
import { rotateKey } from '../../server/src/keys/rotation';
import { minute, systemClock } from '../../server/src/platform/clock';
import { readConfig } from '../../server/src/platform/config';
import { Authenticator } from '../../server/test/accounts/authenticator';
import { reachCodePage } from '../../server/test/accounts/signInSteps';
import { numbers } from '../../server/test/calls/phones';
import { post } from '../../server/test/messaging/office';
import { fcmGateway } from '../../server/test/notifications/gateways';
import { startTestServer, TestClock, TestPerson } from '../../server/test/support';
import { send } from '../../server/test/texts/handsets';
import { type Answers, type Connected, copyDataFolder, fixturesDir, readJson } from './support/fixture';

describe.each(readdirSync(fixturesDir))('the connected organisation of %s', (version) => {
  const folder = join(fixturesDir, version);
  const held = readJson<Connected>(folder, 'connected.json');

  async function open() {
    const clock = new TestClock(readJson<Answers>(folder, 'answers.json').recordedAt);
    const gateway = await fcmGateway(clock, held.pushToken);
    const settings = { DATA_DIR: copyDataFolder(folder), PUBLIC_URL: held.site, ...gateway.settings };
    const server = await startTestServer({ clock, settings });
    async function signedInBy({ headers }: { headers: Headers }) {
      const code = new URL(headers.get('location')!, server.url).searchParams.get('code')!;
      const tokens = await server.anonymous.call(routes.issueTokens, { body: { code } });
      return new TestPerson(server.url, clock, held.email, tokens);
    }
    const withCode = async (code: string) =>
      signedInBy(await (await reachCodePage(server, held.email, held.password))(code));
    return { server, clock, gateway, signedInBy, withCode };
  }

  test('its authenticator, recovery code and passkey each sign in', async () => {
    const { server, clock, signedInBy, withCode } = await open();
    clock.advance(minute);
    const code = new TOTP({ secret: held.authenticatorKey }).generate({ timestamp: clock.now().getTime() });
    const { options } = await server.anonymous.call(routes.challengePasskey);
    const passkey = JSON.stringify(new Authenticator(held.site, held.passkey).get(options));
    const page = `/auth/sign-in?email=${held.email}&app=web`;
    for (const person of [
      await withCode(code),
      await withCode(held.recoveryCode),
      await signedInBy(await server.anonymous.request('POST', page, new URLSearchParams({ passkey }))),
    ])
      expect((await person.call(routes.getMe)).user.email).toBe(held.email);
  });

  test('every stored secret still decrypts', async () => {
    const { resealed, unreadable } = await rotateKey(readConfig({ DATA_DIR: copyDataFolder(folder) }), systemClock);
    // The authenticator's, the provider's, the CRM's and a webhook's.
    expect({ resealed, unreadable }).toEqual({ resealed: 4, unreadable: 0 });
  });

  test('its provider, customers, opt-out and push target are all still there', async () => {
    const { server, clock, gateway, withCode } = await open();
    const admin = await withCode(held.recoveryCode);
    expect((await admin.call(routes.getSso)).provider).toMatchObject({ issuer: held.issuer });
    const caller = await admin.call(routes.lookUpNumber, { query: { number: numbers.customer } });
    expect(caller.name).toBe('Maria Lopez');
    await expect(send(admin)).rejects.toThrow('opted out');

    await post(admin, held.room, 'After the upgrade', { urgent: true });
    clock.advance(minute);
    await server.running.platform.jobs.settle();
    expect(gateway.notes).toMatchObject([{ type: 'alert' }]);
  });
});
