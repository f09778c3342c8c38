import { routes } from '@bpc/protocol';
import { Secret, TOTP } from 'otpauth';
import { describe, expect, test } from 'vitest';
import { stepOf } from '../../src/features/accounts/secondFactor/codes';
import { minute } from '../../src/platform/clock';
import { backupOf, rollBack } from '../backup/archives';
import { TestPerson } from '../support';
import { startMailingServer } from '../support/mailing';
import { join, password, reachCodePage, submitPassword, tokenOf, turnOnSecondFactor } from './signInSteps';

const newPassword = 'plum ladder window';

async function withAna(settings = {}) {
  const { server, clock, delivered } = await startMailingServer(settings);
  const { email, tokens } = await join(server);
  const ana = new TestPerson(server.url, clock, email, tokens);
  const factor = await turnOnSecondFactor(ana, clock);
  const subjects = async () => (await delivered()).map(({ subject }) => subject);
  expect(await subjects()).toContainEqual(expect.stringContaining('Two-step sign-in was set up'));
  const accept = (link: string, code?: string) =>
    server.anonymous.attempt(routes.acceptLink, { body: { token: tokenOf(link), password: newPassword, code } });
  const describeLink = (link: string) => server.anonymous.call(routes.describeLink, { body: { token: tokenOf(link) } });
  return { server, clock, ana, ...factor, delivered, subjects, accept, describeLink };
}

describe('the second factor', () => {
  test('reads the sample of RFC 6238, however it is typed', () => {
    const key = Secret.fromLatin1('12345678901234567890').base32;
    for (const typed of ['287082', ' 287 082\n', '287\u00A0082', '２８７０８２'])
      expect(stepOf(key, typed, new Date(59_000))).toBe(1);
    for (const typed of ['287083', '28708', '2870820', 'é87082', ''])
      expect(stepOf(key, typed, new Date(59_000))).toBeUndefined();
  });

  test('a password alone earns nothing, and a code works once, near its time', async () => {
    const { server, ana, key, uri, codeAt, nextCode } = await withAna();
    expect(new URL(uri).searchParams.get('secret')).toBe(key);
    const { status, headers, body } = await submitPassword(server, { email: ana.email });
    expect([status, headers.get('location'), headers.getSetCookie()]).toEqual([200, null, []]);
    expect(body).toContain('autocomplete="one-time-code"');

    const enter = await reachCodePage(server, ana.email);
    for (const typed of [codeAt(), codeAt(minute), ' ']) expect((await enter(typed)).status).toBe(403);
    const typed = nextCode().replace(/.../, '$& ');
    const race = await Promise.all([enter(typed), enter(typed)]);
    expect(race.map(({ status }) => status).sort()).toEqual([303, 403]);
    const next = new URL(race.find(({ status }) => status === 303)!.headers.get('location')!, server.url);
    const tokens = await server.anonymous.attempt(routes.issueTokens, {
      body: { code: next.searchParams.get('code') },
    });
    expect(tokens.status).toBe(200);
    expect((await enter(codeAt(30_000))).status).toBe(303);
  });

  test('the step after the password is brief, one person’s, and ends with that password', async () => {
    const { server, clock, ana, nextCode } = await withAna();
    const late = await reachCodePage(server, ana.email);
    const ben = await server.addPerson({ id: ana.orgId }, 'Ben');
    expect((await late(nextCode(), ben.email)).status).toBe(401);
    clock.advance(10 * minute);
    expect(await late(nextCode())).toMatchObject({ status: 401, body: expect.stringContaining('password again') });
    const outdated = await reachCodePage(server, ana.email);
    await ana.call(routes.changePassword, { body: { currentPassword: password, newPassword } });
    expect((await outdated(nextCode())).status).toBe(401);
  });

  test('guesses are throttled, while each recovery code still works once and is stored as a hash', async () => {
    const { server, ana, key, recoveryCodes, codeAt, nextCode, subjects } = await withAna({ RATE_LIMITS: 'on' });
    let enter = await reachCodePage(server, ana.email);
    for (let guess = 0; guess < 5; guess++) expect((await enter(codeAt(-minute))).status).toBe(403);
    enter = await reachCodePage(server, ana.email);
    expect(await enter(nextCode())).toMatchObject({ status: 429, body: expect.stringContaining('in 15 minutes') });

    expect((await enter(recoveryCodes[0]!.toUpperCase().replaceAll('-', ' '))).status).toBe(303);
    expect((await enter(recoveryCodes[0]!)).status).toBe(403);
    expect(await subjects()).toEqual([expect.stringContaining('recovery code was used')]);
    expect((await ana.call(routes.getSecurity)).secondFactor).toEqual({ recoveryCodesLeft: 9, keyLost: false });

    const { sql } = server.running.platform.database;
    const stored = async () => [
      ...(await sql.selectFrom('secondFactors').selectAll().execute()),
      ...(await sql.selectFrom('recoveryCodes').selectAll().execute()),
    ];
    for (const secret of [key, recoveryCodes[1]!, recoveryCodes[1]!.replaceAll('-', '')])
      expect(JSON.stringify(await stored())).not.toContain(secret);
    const ada = await server.addPerson({ id: ana.orgId }, 'Ada', { role: 'admin' });
    await ada.call(routes.deletePerson, { params: ana });
    expect(await stored()).toEqual([]);
  });

  test('setting it up again or turning it off takes the password, and only a right code replaces the key', async () => {
    const { server, clock, ana, recoveryCodes, nextCode, subjects } = await withAna();
    for (const route of [routes.startSecondFactor, routes.removeSecondFactor])
      expect((await ana.attempt(route, { body: { password: 'a guess' } })).status).toBe(403);
    const { key, ticket } = await ana.call(routes.startSecondFactor, { body: { password } });
    const newCode = () => new TOTP({ secret: key }).generate({ timestamp: clock.now().getTime() });
    const finish = async (code: string, who = ana) =>
      (await who.attempt(routes.finishSecondFactor, { body: { ticket, code } })).body.error?.code;
    expect(await finish(nextCode())).toBe('forbidden');
    expect(await finish(newCode(), await server.addDevice(ana))).toBe('link_expired');
    clock.advance(30 * minute);
    expect(await finish(newCode())).toBe('link_expired');
    const enter = await reachCodePage(server, ana.email);
    expect((await enter(nextCode())).status).toBe(303);

    const replaced = await turnOnSecondFactor(ana, clock);
    for (const old of [nextCode(), recoveryCodes[0]!]) expect((await enter(old)).status).toBe(403);
    expect((await enter(replaced.nextCode())).status).toBe(303);
    await ana.call(routes.removeSecondFactor, { body: { password } });
    expect(await subjects()).toContainEqual(expect.stringContaining('was turned off'));
    expect((await submitPassword(server, { email: ana.email })).status).toBe(303);
  });

  test('a mailed link and an administrator’s plain one need a code, change nothing without it, and keep it on', async () => {
    const { server, ana, codeAt, nextCode, recoveryCodes, delivered, accept, describeLink } = await withAna();
    await server.running.features.accounts.resets.requestByMail(ana.email, '127.0.0.1');
    const mailed = (await delivered())[0]!.link;
    expect(await describeLink(mailed)).toMatchObject({ needsCode: true });
    for (const code of [undefined, '', codeAt(-minute)]) expect((await accept(mailed, code)).status).toBe(403);
    expect(await delivered()).toEqual([]);
    await ana.call(routes.getMe);
    expect((await submitPassword(server, { email: ana.email }, newPassword)).status).toBe(401);
    expect((await accept(mailed, nextCode())).status).toBe(200);

    const ada = await server.addPerson({ id: ana.orgId }, 'Ada', { role: 'admin' });
    const { resetUrl } = await ada.call(routes.createResetLink, { params: ana });
    expect((await accept(resetUrl)).status).toBe(403);
    expect((await accept(resetUrl, recoveryCodes[0])).status).toBe(200);
    expect((await (await reachCodePage(server, ana.email, newPassword))(nextCode())).status).toBe(303);
  });

  test.each(['administrator', 'operator'])('the %s’s link clears it when used, on the record', async (maker) => {
    const { server, clock, ana, delivered, accept, describeLink } = await withAna();
    const ada = await server.addPerson({ id: ana.orgId }, 'Ada', { role: 'admin' });
    const { resetUrl } = await (maker === 'operator'
      ? server.running.features.accounts.resets.linkFromOperator(ana.email)
      : ada.call(routes.createResetLink, { params: ana, body: { clearFactor: true } }));
    expect((await submitPassword(server, { email: ana.email })).status).toBe(200);
    expect(await describeLink(resetUrl)).toMatchObject({ needsCode: false });

    const anaAgain = new TestPerson(server.url, clock, ana.email, (await accept(resetUrl)).body);
    expect(await anaAgain.call(routes.getSecurity)).toMatchObject({
      secondFactor: null,
      resets: [{ clearedFactor: true }],
    });
    expect((await delivered()).at(-1)!.text).toContain('Two-step sign-in was turned off');
    expect((await ada.call(routes.listAudit)).items[0]).toMatchObject({
      action: 'user.factorCleared',
      actorId: maker === 'operator' ? null : ada.id,
      subjectId: ana.id,
    });
    expect((await submitPassword(server, { email: ana.email }, newPassword)).status).toBe(303);
  });

  test('after a restore under another key it stays on, says so, and takes a recovery code', async () => {
    const { server, ana, recoveryCodes, nextCode } = await withAna({ SECRET_KEY: 'a'.repeat(32) });
    const backup = await backupOf(server);
    Object.assign(server.settings, { SECRET_KEY: 'b'.repeat(32) });
    expect((await rollBack(server, backup)).reconnect).toMatchObject([{ kind: 'secondFactor', name: ana.email }]);
    const enter = await reachCodePage(server, ana.email);
    expect(await enter(nextCode())).toMatchObject({ status: 403, body: expect.stringContaining('was restored') });
    expect((await enter(recoveryCodes[0]!)).status).toBe(303);
    expect((await (await server.addDevice(ana)).call(routes.getSecurity)).secondFactor).toMatchObject({
      keyLost: true,
    });
  });
});
