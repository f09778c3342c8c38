import { routes } from '@bpc/protocol';
import { describe, expect, test } from 'vitest';
import { recordOf } from '../calls/phones';
import { openDesk } from './desk';
import { listen, maria, reply, secret, startEspoCrm, startTwenty } from './standIns';

const stranger = (index: number) => `+1202555017${index}`;
const hang = () => {};

describe.for([
  { title: 'EspoCRM', start: () => startEspoCrm(), wrongKey: { apiKey: 'wrong' }, page: '/crm/#Contact/view/m1' },
  {
    title: 'a lookup by HTTP',
    start: startTwenty,
    wrongKey: { headerValue: 'Bearer wrong' },
    page: '/object/person/m1',
  },
])('$title', ({ start, wrongKey, page }) => {
  async function connected() {
    const [desk, crm] = [await openDesk(), await start()];
    return { desk, crm, integration: await desk.connect(crm.connection) };
  }

  test('names a whole number only, keeps the name through an outage, and takes it away on disconnecting', async () => {
    const { desk, crm, integration } = await connected();
    expect((await desk.lookUp('(202) 555-0143')).matches).toMatchObject([
      { name: 'Maria Lopez', company: 'Harbour Foods', title: 'Buyer', kind: 'crm', url: crm.url + page },
    ]);
    expect(await desk.nameOf('+442025550143')).toBeNull();
    const trial = await desk.ana.call(routes.tryCrm, { params: integration, body: { number: '202 555 0143' } });
    expect(trial.items).toEqual([{ name: 'Maria Lopez', company: 'Harbour Foods', title: 'Buyer' }]);

    await crm.stop();
    await desk.pass(16 * 60);
    expect(await desk.nameOf()).toBe('Maria Lopez');
    await expect.poll(async () => (await desk.statusOf(integration)).error).toMatch(/refused the connection/);

    await desk.ana.call(routes.disconnectCrm, { params: integration });
    expect([await desk.nameOf(), await desk.list()]).toEqual([null, []]);
  });

  test('says what is wrong, at connecting and later, and forgets nobody', async () => {
    const { desk, crm, integration } = await connected();
    const elsewhere = { requests: 0, ...(await listen((_, response) => response.end(String(elsewhere.requests++)))) };
    expect(await desk.nameOf()).toBe('Maria Lopez');
    expect(await desk.refusalOf({ ...crm.connection, ...wrongKey })).toMatch(/did not accept/);
    for (const [mishap, words] of [
      [reply(401), /did not accept/],
      [reply(403), /refused access/],
      [reply(429, '', { 'retry-after': '120' }), /too many requests/],
      [reply(500, secret), /HTTP 500/],
      [reply(200), /is empty/],
      [reply(200, '{"list": [{"id": "m1"'), /not JSON/],
      [reply(200, '{"message": "Down for maintenance"}'), /does not answer as|has no “data.people”/],
      [reply(302, '', { location: elsewhere.url }), /was not sent your secret/],
      [reply(302, '', { location: '/again' }), /redirects too many times/],
    ] as const) {
      crm.mishap = mishap;
      expect(await desk.refusalOf(crm.connection)).toMatch(words);
      await desk.ana.attempt(routes.tryCrm, { params: integration, body: { number: '+12025550143' } });
      const { error } = await (integration.crm!.syncs ? desk.sync(integration) : desk.statusOf(integration));
      expect(error).toMatch(words);
      expect(error).not.toContain(secret);
      expect(await desk.nameOf()).toBe('Maria Lopez');
    }
    expect(elsewhere.requests).toBe(0);
    expect(await desk.list()).toHaveLength(1);
  });

  test('rings at once while it hangs, and names the call when it answers', async () => {
    const { desk, crm } = await connected();
    crm.customers = [{ ...maria, id: 'n1', first: 'Noor', numbers: [['+1', '2025550170']] }];
    const held: (() => void)[] = [];
    crm.mishap = (_response, _url, proceed) => held.push(proceed);
    const socket = await desk.ana.connect();
    await desk.ring(stranger(0));
    expect((await socket.next('call:incoming')).caller).toEqual({ name: null, label: 'unknown' });
    await expect.poll(() => held.length).toBeGreaterThan(0);
    crm.mishap = undefined;
    for (const proceed of held) proceed();
    await socket.next('call:state', ({ caller }) => caller.name === 'Noor Lopez');
  });

  test('leaves the call unknown when time runs out, and cannot keep the server from stopping', async () => {
    const { desk, crm, integration } = await connected();
    Object.assign(crm, { mishap: hang, requests: [] });
    const call = await desk.ring(stranger(0));
    await expect.poll(() => crm.requests.length).toBeGreaterThan(0);
    desk.clock.advance(4000);
    await expect.poll(async () => (await desk.statusOf(integration)).error).toMatch(/did not answer in time/);
    expect((await recordOf(desk.ana, call)).caller).toEqual({ name: null, label: 'unknown' });

    crm.requests = [];
    const refusal = desk.refusalOf(crm.connection);
    await expect.poll(() => crm.requests.some(({ search }) => /maxSize=1$|5550100/.test(search))).toBe(true);
    await desk.server.stop();
    expect(await refusal).toMatch(/did not answer in time/);
  });

  test('remembers answers, rests after three failures or a 429, and recovers', async () => {
    const { desk, crm, integration } = await connected();
    const wasAsked = async (index: number) => {
      await desk.nameOf(stranger(index));
      return crm.requests.splice(0).some(({ search }) => search.includes(stranger(index).slice(-7)));
    };
    expect([await wasAsked(0), await wasAsked(0)]).toEqual([true, false]);
    crm.mishap = reply(500);
    expect([await wasAsked(1), await wasAsked(2), await wasAsked(3), await wasAsked(4)]).toEqual([
      true,
      true,
      true,
      false,
    ]);
    crm.mishap = undefined;
    await desk.pass(60);
    expect([await wasAsked(5), await wasAsked(1)]).toEqual([true, true]);
    expect((await desk.statusOf(integration)).error).toBeNull();

    crm.mishap = reply(429, '', { 'retry-after': '90' });
    expect(await wasAsked(6)).toBe(true);
    await desk.pass(89);
    expect(await wasAsked(7)).toBe(false);
    await desk.pass(1);
    expect(await wasAsked(7)).toBe(true);
  });

  test('forgets someone whom it no longer has', async () => {
    const { desk, crm } = await connected();
    expect(await desk.nameOf()).toBe('Maria Lopez');
    crm.customers = [];
    await desk.pass(15 * 60);
    await expect.poll(() => desk.nameOf()).toBeNull();
  });
});
