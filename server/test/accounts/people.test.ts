import { randomUUID } from 'node:crypto';
import { routes } from '@bpc/protocol';
import { expect, test } from 'vitest';
import { startTestServer } from '../support';

async function team() {
  const server = await startTestServer();
  const org = await server.createOrg({ timeZone: 'Europe/Paris' });
  const [ana, ben] = [await server.addPerson(org, 'Ana'), await server.addPerson(org, 'Ben')];
  return { server, org, ana, ben, ...server.running.features.accounts };
}

const zoe = { email: 'zoe@example.com', displayName: 'Zoe', role: 'member' } as const;

test('my devices hear of all my settings, and colleagues only of my profile', async () => {
  const { ana, ben } = await team();
  const [mine, theirs] = [await ana.connect(), await ben.connect()];
  await ana.call(routes.updateMe, { body: { theme: 'dark' } });
  const me = await ana.call(routes.updateMe, { body: { displayName: ' Ana Lima ' } });
  expect(me.user).toMatchObject({ displayName: 'Ana Lima', theme: 'dark' });
  expect(await ana.call(routes.updateMe, { body: {} })).toEqual(me);

  await Promise.all([mine.flush(), theirs.flush()]);
  expect(mine.received('me:updated').at(-1)).toEqual(me);
  expect(theirs.events.slice(1)).toEqual([
    {
      event: 'user:updated',
      payload: { ...me.user, theme: undefined, callerNumber: undefined, preferences: undefined },
    },
  ]);
});

test('bad or privileged changes to a profile change nothing', async () => {
  const { ana } = await team();
  const before = await ana.call(routes.getMe);
  for (const body of [{ displayName: ' ' }, { displayName: 'a\0b' }, { timeZone: 'Mars/Base' }, { theme: 'red' }, []]) {
    expect((await ana.attempt(routes.updateMe, { body })).status).toBe(400);
  }
  await ana.attempt(routes.updateMe, { body: { role: 'admin', email: 'new@example.com' } });
  expect(await ana.call(routes.getMe)).toEqual(before);
});

test("the first sign-in sets the time zone, from the device or else the organisation's", async () => {
  const { org, ana, people, sessions } = await team();
  const { id } = await people.invite(org.id, zoe);
  for (const timeZone of ['Asia/Tokyo', 'America/Lima'])
    await sessions.open(id, { platform: 'ios', name: '', timeZone });
  expect((await people.me(id)).user.timeZone).toBe('Asia/Tokyo');
  expect((await people.me(ana.id)).user.timeZone).toBe('Europe/Paris');
});

test('colleagues include the invited, and nobody from elsewhere', async () => {
  const { server, org, ana, people } = await team();
  const check = (ids: string[]) => people.requireColleagues(server.running.platform.database, org.id, ids);
  const invited = await people.invite(org.id, zoe);
  await expect(check([ana.id, ana.id, invited.id])).resolves.toBeUndefined();
  await expect(check([])).resolves.toBeUndefined();
  for (const id of [(await server.addPerson(await server.createOrg(), 'Eve')).id, randomUUID()]) {
    await expect(check([ana.id, id])).rejects.toMatchObject({ code: 'not_found' });
  }
});

test('a person is not added when a listener fails', async () => {
  const { org, people } = await team();
  people.added.listen(() => Promise.reject(new Error('No room')));
  await expect(people.invite(org.id, zoe)).rejects.toThrow('No room');
  expect((await people.list(org.id)).items).toHaveLength(2);
});

test('the list of people can be fetched as its changes', async () => {
  const server = await startTestServer();
  const org = await server.createOrg();
  const [ana, ben] = [await server.addPerson(org, 'Ana'), await server.addPerson(org, 'Ben')];
  const since = (after?: number) => ana.call(routes.listPeople, { query: { after } });
  const { items, rev } = await since();
  expect(items).toHaveLength(2);
  await ben.call(routes.updateMe, { body: { theme: 'dark' } });
  expect(await since(rev)).toEqual({ items: [], more: false, rev });
  await ben.call(routes.updateMe, { body: { displayName: 'Benedict' } });
  expect(await since(rev)).toMatchObject({ items: [{ displayName: 'Benedict' }], rev: rev + 1 });
});

test('preferences that are changed at the same moment all stand', async () => {
  const server = await startTestServer();
  const ana = await server.addPerson(await server.createOrg(), 'Ana');
  for (const on of [false, true, false]) {
    const wanted = { shareSeen: on, sound: on, alertThreads: on, quietElsewhere: on, showPreviews: on };
    await Promise.all(
      Object.keys(wanted).map((key) => ana.call(routes.updateMe, { body: { preferences: { [key]: on } } })),
    );
    expect((await ana.call(routes.getMe)).user.preferences).toMatchObject(wanted);
  }
});
