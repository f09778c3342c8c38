import { once } from 'node:events';
import { request } from 'node:http';
import { text } from 'node:stream/consumers';
import { clientEvents, countryGaps, fillPath, planSchema, type Route, routes } from '@bpc/protocol';
import { beforeAll, expect, test } from 'vitest';
import { day } from '../../src/platform/clock';
import { startTestServer, TestClock, type TestPerson, type TestServer } from '../support';

// Written out, so that a slip in the protocol's own table shows.
const basic = ['messaging', 'calls', 'meetings', 'tasks'];
const offered = {
  basic,
  standard: [...basic, 'sms', 'fax'],
  premium: [...basic, 'sms', 'fax', 'recording', 'transcripts', 'integrations'],
};
const seats = { basic: 4, standard: 100, premium: 200 };
const lacking: Record<string, string[]> = { US: [], AE: ['sms'], CN: ['sms', 'fax'], IS: ['fax'] };

const signedInRoutes = Object.values<Route>(routes).filter(({ access }) => access !== 'public');
const nameOf = ({ method, path }: Route) => `${method} ${path}`;
const clock = new TestClock();
let server: TestServer;

beforeAll(async () => {
  server = await startTestServer({ clock });
});

/** The plan's word on a request. One that gets past it has a broken body or names nothing, so it changes nothing. */
async function verdictOn(person: TestPerson, route: Route) {
  const url = server.url + fillPath(route, new Proxy({}, { get: () => 'nothing' }));
  const broken = route.method === 'GET' ? '' : '{';
  const headers = {
    authorization: `Bearer ${person.tokens.accessToken}`,
    'content-type': 'application/json',
    'content-length': broken.length,
  };
  // Not `fetch`, which costs several times as much, and there are thousands of these.
  const [answer] = await once(request(url, { method: route.method, headers }).end(broken), 'response');
  const body = await text(answer);
  return [401, 403].includes(answer.statusCode) ? `${answer.statusCode} ${JSON.parse(body).error.code}` : 'admitted';
}

async function expectEverywhere(admin: TestPerson, features: string[] | 'no plan') {
  const expected = (route: Route) => {
    if (features === 'no plan') return route === routes.getMe ? 'admitted' : '403 no_plan';
    return route.feature && !features.includes(route.feature) ? '403 not_in_plan' : 'admitted';
  };
  const me = await admin.call(routes.getMe);
  expect(me.features).toEqual(features === 'no plan' ? [] : features);
  for (const route of signedInRoutes) expect(await verdictOn(admin, route), nameOf(route)).toBe(expected(route));

  // Every event needs a socket.
  if (features === 'no plan') return expect(admin.connect()).rejects.toMatchObject({ code: 'no_plan' });
  const socket = await admin.connect();
  for (const event of Object.keys(clientEvents))
    expect((await socket.send(event, 0)).error?.code, event).toBe('invalid');
  socket.close();
}

test('the walk has every country with a gap, and a gated route', () => {
  expect(Object.keys(lacking)).toEqual(['US', ...Object.keys(countryGaps)]);
  expect(signedInRoutes.filter(({ feature }) => feature)).not.toEqual([]);
});

test.for(planSchema.options.flatMap((plan) => Object.keys(lacking).map((country) => [plan, country] as const)))(
  '%s in %s: every route and event, when active, past due, lapsed and cancelled',
  async ([plan, country]) => {
    const { features: all, platform } = server.running;
    const { organisations } = all.accounts;
    const org = await server.createOrg({ plan, country });
    const admin = await server.addPerson(org, 'Ana', { role: 'admin' });
    const features = offered[plan].filter((feature) => !lacking[country].includes(feature));
    const entitlements = () => platform.database.write((tx) => organisations.entitlements(tx, org.id));
    await expectEverywhere(admin, features);

    await organisations.change(org.id, { subscriptionStatus: 'past_due' });
    clock.advance(14 * day - 1);
    await expectEverywhere(admin, features);
    expect(await entitlements()).toEqual({ features, limits: { meetingParticipants: seats[plan] } });

    clock.advance(1);
    expect(await entitlements()).toEqual({ features: [], limits: { meetingParticipants: 0 } });
    await platform.jobs.settle();
    await expectEverywhere(admin, 'no plan');

    await organisations.change(org.id, { subscriptionStatus: 'active' });
    await organisations.change(org.id, { subscriptionStatus: 'cancelled' });
    await expectEverywhere(admin, 'no plan');
  },
);
