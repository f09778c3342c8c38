import { type FactorOffer, routes } from '@bpc/protocol';
import { TOTP } from 'otpauth';
import { describe, expect, test } from 'vitest';
import { minute } from '../../src/platform/clock';
import { TestPerson } from '../support';
import { startMailingServer } from '../support/mailing';
import { Authenticator } from './authenticator';
import { imposeSso, join, password, reachCodePage, submitPassword, tokenOf, turnOnSecondFactor } from './signInSteps';

const newPassword = 'plum ladder window';

/** Ana has only a password. Ada, her administrator, has none, and has required a second factor. */
async function underTheRule() {
  const { server, clock, delivered } = await startMailingServer();
  const { anonymous } = server;
  const { email, tokens } = await join(server);
  const ana = new TestPerson(server.url, clock, email, tokens);
  const ada = await server.addPerson({ id: ana.orgId }, 'Ada', { role: 'admin' });
  const setRequired = (required: boolean) => ada.call(routes.requireTwoStep, { body: { required } });
  await setRequired(true);
  const codeFrom = (key: string) => new TOTP({ secret: key }).generate({ timestamp: clock.now().getTime() });
  const post = (form: Record<string, string>, as = email) =>
    anonymous.request('POST', `/auth/sign-in?email=${as}&app=web`, new URLSearchParams(form));
  async function reachOffer() {
    const { status, headers, body } = await submitPassword(server, { email });
    expect([status, headers.get('location'), headers.getSetCookie()]).toEqual([200, null, []]);
    const [key, codes] = [...body.matchAll(/class="secret">([^<]+)/g)].map((match) => match[1]);
    const ticket = /name="ticket" value="(.*?)"/.exec(body)![1]!;
    const enter = (code = codeFrom(key.replaceAll(' ', '')), as = email) => post({ ticket, code }, as);
    return { key, recoveryCodes: codes.split('\n'), enter };
  }
  async function offerOf(link: string) {
    const described = await anonymous.call(routes.describeLink, { body: { token: tokenOf(link) } });
    return (described as { offer: FactorOffer }).offer;
  }
  const accept = (link: string, offer?: FactorOffer, code = offer && codeFrom(offer.key)) =>
    anonymous.attempt(routes.acceptLink, {
      body: { token: tokenOf(link), password: newPassword, ticket: offer?.ticket, code },
    });
  const lacking = async () => (await ada.call(routes.getTwoStepPolicy)).lackingIds;
  return { server, clock, delivered, ana, ada, setRequired, post, reachOffer, offerOf, accept, lacking };
}

describe('required two-step sign-in', () => {
  test('an administrator needs their own first, sees who has none, and is audited; what is open stays open', async () => {
    const { server, clock, ana, ada, setRequired, lacking } = await underTheRule();
    await ada.call(routes.invitePerson, { body: { email: 'ben@example.com', displayName: 'Ben' } });
    const stranger = await join(server, 'sam@example.org');
    expect(await lacking()).toEqual([ana.id]);
    expect((await submitPassword(server, { email: stranger.email })).status).toBe(303);
    await setRequired(false);
    expect((await submitPassword(server, { email: ana.email })).status).toBe(303);

    const { secret } = await ana.call(routes.createApiToken, { body: { name: 'Report' } });
    await ada.call(routes.updatePerson, { params: ana, body: { role: 'admin' } });
    const require = () => ana.attempt(routes.requireTwoStep, { body: { required: true } });
    expect(await ana.call(routes.getTwoStepPolicy)).toMatchObject({ required: false, mayRequire: false });
    expect((await require()).status).toBe(409);
    await turnOnSecondFactor(ana, clock);
    await require();
    expect((await require()).body).toEqual({ required: true, mayRequire: true, lackingIds: [] });
    const { items } = await ada.call(routes.listAudit);
    expect(items.filter(({ action }) => action.startsWith('twoStep.'))).toMatchObject([
      { action: 'twoStep.required', actorId: ana.id },
      { action: 'twoStep.optional', actorId: ada.id },
      { action: 'twoStep.required', actorId: ada.id },
    ]);
    const authorization = `Bearer ${secret}`;
    expect((await server.anonymous.request('GET', '/me', undefined, { authorization })).status).toBe(200);

    expect((await ana.attempt(routes.removeSecondFactor, { body: { password } })).status).toBe(409);
    expect(await ana.call(routes.getSecurity)).toMatchObject({
      secondFactorRequired: true,
      secondFactor: { recoveryCodesLeft: 10 },
    });
  });

  test('a password leads to setting one up, which only a right code finishes, and only once', async () => {
    const { server, ana, delivered, reachOffer, lacking } = await underTheRule();
    const [mine, rival] = [await reachOffer(), await reachOffer()];
    for (const typed of ['12345', ' ', mine.recoveryCodes[0]]) {
      expect(await mine.enter(typed)).toMatchObject({ status: 403, body: expect.stringContaining(mine.key) });
    }
    expect(await lacking()).toEqual([ana.id]);

    const { headers } = await mine.enter();
    const code = new URL(headers.get('location')!, server.url).searchParams.get('code');
    expect((await server.anonymous.attempt(routes.issueTokens, { body: { code } })).status).toBe(200);
    expect(await lacking()).toEqual([]);
    expect((await delivered()).at(-1)!.subject).toContain('Two-step sign-in was set up');
    for (const again of [mine, rival]) expect((await again.enter()).status).toBe(401);
    const enter = await reachCodePage(server, ana.email);
    expect((await enter(rival.recoveryCodes[0])).status).toBe(403);
    expect((await enter(mine.recoveryCodes[9])).status).toBe(303);
  });

  test('that step is one person’s, and ends with time, that password, or the account', async () => {
    const { server, clock, ana, ada, reachOffer } = await underTheRule();
    const late = await reachOffer();
    expect((await late.enter(undefined, ada.email)).status).toBe(401);
    clock.advance(30 * minute);
    expect(await late.enter()).toMatchObject({ status: 401, body: expect.stringContaining('password again') });
    const outdated = await reachOffer();
    await ana.call(routes.changePassword, { body: { currentPassword: password, newPassword } });
    expect((await outdated.enter()).status).toBe(401);
    await ana.call(routes.changePassword, { body: { currentPassword: newPassword, newPassword: password } });
    const leaver = await reachOffer();
    await ada.call(routes.deactivatePerson, { params: ana });
    expect((await leaver.enter()).status).toBe(401);
    expect(await server.running.platform.database.sql.selectFrom('secondFactors').selectAll().execute()).toEqual([]);
  });

  test('a passkey is enough, a password cannot get round it, and the last one stays', async () => {
    const { server, clock, ana, post, reachOffer, lacking } = await underTheRule();
    const { anonymous } = server;
    const earlier = await reachOffer();
    const key = new Authenticator('https://chat.example.com');
    const { ticket } = await ana.call(routes.issuePasskeyTicket, { body: { name: 'Chrome' } });
    const { options } = await anonymous.call(routes.startPasskey, { body: { ticket } });
    await anonymous.attempt(routes.finishPasskey, { body: key.create(options) });
    expect(await lacking()).toEqual([]);
    for (const answer of [await post({ password }), await earlier.enter()]) {
      expect(answer).toMatchObject({ status: 401, body: expect.stringContaining('Use your passkey') });
    }
    const proof = key.get((await anonymous.call(routes.challengePasskey)).options);
    expect((await post({ passkey: JSON.stringify(proof) })).status).toBe(303);

    const params = (await ana.call(routes.listPasskeys)).items[0]!;
    expect((await ana.attempt(routes.removePasskey, { params })).status).toBe(409);
    await turnOnSecondFactor(ana, clock);
    await ana.call(routes.removePasskey, { params });
  });

  test('an invitation and each kind of reset link set one up, and change nothing without it', async () => {
    const { server, clock, delivered, ana, ada, offerOf, accept } = await underTheRule();
    const { resets } = server.running.features.accounts;
    const ben = { email: 'ben@example.com', displayName: 'Ben' };
    const { inviteUrl } = await ada.call(routes.invitePerson, { body: ben });
    const [stale, foreign] = [
      await offerOf(inviteUrl),
      await offerOf((await resets.linkFromOperator(ana.email)).resetUrl),
    ];
    expect((await accept(inviteUrl, foreign)).status).toBe(409);
    clock.advance(30 * minute);
    expect((await accept(inviteUrl, stale)).status).toBe(409);

    async function expectSetUp(link: string, email: string) {
      const offer = await offerOf(link);
      expect((await accept(link)).status).toBe(409);
      expect((await accept(link, offer, '12345')).status).toBe(403);
      expect((await accept(link, offer)).status).toBe(200);
      expect((await (await reachCodePage(server, email, newPassword))(offer.recoveryCodes[0]!)).status).toBe(303);
    }
    await expectSetUp(inviteUrl, ben.email);
    await delivered();
    await resets.requestByMail(ana.email, '127.0.0.1');
    await expectSetUp((await delivered())[0]!.link, ana.email);
    await expectSetUp((await resets.linkFromOperator(ana.email)).resetUrl, ana.email);
    expect(await delivered()).toContainEqual(
      expect.objectContaining({ text: expect.stringContaining('recovery codes were replaced') }),
    );
    expect(await offerOf((await ada.call(routes.createResetLink, { params: ana })).resetUrl)).toBeNull();
  });

  test('an offer from a link cannot replace a factor that was set up meanwhile', async () => {
    const { clock, ana, ada, offerOf, accept } = await underTheRule();
    const { resetUrl } = await ada.call(routes.createResetLink, { params: ana });
    const offer = await offerOf(resetUrl);
    await turnOnSecondFactor(ana, clock);
    expect((await accept(resetUrl, offer)).status).toBe(403);
  });

  test('where single sign-on is the only way, only the operator’s link sets one up', async () => {
    const { server, ana, ada, offerOf, accept, lacking } = await underTheRule();
    const { resetUrl } = await ada.call(routes.createResetLink, { params: ana });
    await imposeSso(server, ana.orgId);
    expect([await lacking(), await offerOf(resetUrl)]).toEqual([[], null]);
    const rescue = (await server.running.features.accounts.resets.linkFromOperator(ana.email)).resetUrl;
    expect((await accept(rescue)).status).toBe(409);
    expect((await accept(rescue, await offerOf(rescue))).status).toBe(200);
  });
});
