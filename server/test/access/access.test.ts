import { subscribe } from 'node:diagnostics_channel';
import { clientEvents, errorStatus, type Refusal, type Route } from '@bpc/protocol';
import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import { beforeAll, expect, test } from 'vitest';
import { type RecordingSocket, startTestServer, type TestClient, TestClock, type TestServer } from '../support';
import { nameOf, type Row, type Stranger } from './table';
import { createWorld, type World } from './world';

const table = Object.values(import.meta.glob<Row[]>('./rows/*.ts', { eager: true, import: 'rows' })).flat();
const registered = new Set<string>();
let server: TestServer;
let tableNames: string[];

beforeAll(async () => {
  subscribe('fastify.initialization', (message) => {
    (message as { fastify: FastifyInstance }).fastify.addHook('onRoute', ({ method, url }) => {
      // Fastify answers HEAD with the GET route's own hooks and handler.
      for (const verb of [method].flat()) registered.add(`${verb === 'HEAD' ? 'GET' : verb} ${url}`);
    });
  });
  server = await startTestServer({ clock: new TestClock() });
  tableNames = (await server.running.platform.database.sql.introspection.getTables()).map(({ name }) => name);
});

/** Every row of every table. */
async function storedRows() {
  const { database, jobs } = server.running.platform;
  await jobs.settle();
  const read = async (name: string) => {
    const { rows } = await sql`select * from ${sql.table(name)}`.execute(database.sql);
    return rows.map((row) => `${name} ${JSON.stringify(row)}`);
  };
  return new Set((await Promise.all(tableNames.map(read))).flat());
}

async function attempt(row: Row, world: World, client: TestClient) {
  if ('route' in row) return client.attempt(row.route as Route, row.input?.(world));
  const body = await client.connect().then(
    (socket) => socket.send(row.event, row.payload(world)),
    (refusal: Refusal) => ({ error: refusal.toProblem() }),
  );
  return { status: body.error ? errorStatus[body.error.code] : 200, body };
}

async function heardBy(socket: RecordingSocket) {
  await socket.flush();
  return socket.events.filter(({ event }) => event !== 'ready');
}

const leaked = (secrets: string[], data: unknown) => secrets.filter((secret) => JSON.stringify(data).includes(secret));

test('the table has every route and socket event, and nothing else', () => {
  const served = [...registered, ...Object.keys(clientEvents).map((event) => `event ${event}`)];
  expect([...new Set(table.map(nameOf))].sort()).toEqual(served.sort());
});

test.for(table.map((row) => [nameOf(row), row] as const))('%s gives strangers nothing', async ([, row]) => {
  const world = await createWorld(server);
  const insiders = [await world.owner.connect(), await world.member.connect()];
  const strangers = await Promise.all(
    Object.entries(world.strangers).map(async ([name, stranger]) => ({
      ...stranger,
      name,
      verdict: row.verdicts[name as Stranger],
      socket: name === 'signedOut' ? undefined : await stranger.client.connect(),
    })),
  );

  let before = await storedRows();
  for (const { name, client, secrets, verdict } of strangers.filter(({ verdict }) => verdict !== 'entitled')) {
    const { status, body } = await attempt(row, world, client);
    const after = await storedRows();
    const changed = [...before, ...after].filter((stored) => before.has(stored) !== after.has(stored));
    before = after;
    if (verdict === 'refused') {
      // A 400 could be a slip in the row, unless the route is one that refuses everybody's guesses.
      expect(row.ownerIsRefused ? [400, 401, 403, 404] : [401, 403, 404], name).toContain(status);
      expect(changed, name).toEqual([]);
    } else expect(status, name).toBeLessThan(400);
    expect(leaked(secrets, [body, changed]), name).toEqual([]);
    for (const socket of insiders) expect(await heardBy(socket), name).toEqual([]);
  }

  const { status, body } = await attempt(row, world, world.owner);
  expect(status >= 400, JSON.stringify(body)).toBe(row.ownerIsRefused ?? false);
  for (const { name, secrets, socket } of strangers) {
    if (socket) expect(leaked(secrets, await heardBy(socket)), name).toEqual([]);
  }
});
