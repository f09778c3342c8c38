import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { clientEvents, errorStatus, type Refusal, type Route } from '@bpc/protocol';
import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { expectDescribedAnswer, expectDescribedEvents } from '../api/conformance';
import { type RecordingSocket, startTestServer, type TestClient, TestClock, type TestServer } from '../support';
import { nameOf, type Row, type Stranger } from './table';
import { createWorld, type World } from './world';

const table = Object.values(import.meta.glob<Row[]>('./rows/*.ts', { eager: true, import: 'rows' })).flat();

/** Every row of every table. */
async function storedRows(server: TestServer, tableNames: string[]) {
  const { database, jobs } = server.running.platform;
  await jobs.settle();
  const read = async (name: string) => {
    const { rows } = await sql`select * from ${sql.table(name)}`.execute(database.sql);
    return rows.map((row) => `${name} ${JSON.stringify(row)}`);
  };
  return new Set((await Promise.all(tableNames.map(read))).flat());
}

async function attempt(row: Row, world: World, client: TestClient) {
  if ('route' in row) {
    const answer = await client.attempt(row.route as Route, row.input?.(world));
    expectDescribedAnswer(row.route, answer.status, answer.body);
    return answer;
  }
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

test('the table has every route and socket event, and nothing else', async () => {
  const registered = new Set<string>();
  const record = (message: unknown) => {
    (message as { fastify: FastifyInstance }).fastify.addHook('onRoute', ({ method, url }) => {
      // Fastify answers HEAD with the GET route's own hooks and handler.
      for (const verb of [method].flat()) registered.add(`${verb === 'HEAD' ? 'GET' : verb} ${url}`);
    });
  };
  subscribe('fastify.initialization', record);
  onTestFinished(() => void unsubscribe('fastify.initialization', record));
  await startTestServer();
  const served = [...registered, ...Object.keys(clientEvents).map((event) => `event ${event}`)];
  expect([...new Set(table.map(nameOf))].sort()).toEqual(served.sort());
});

async function tryAsStrangers(row: Row, server: TestServer, tableNames: string[]) {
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

  let before = await storedRows(server, tableNames);
  for (const { name, client, secrets, verdict } of strangers.filter(({ verdict }) => verdict !== 'entitled')) {
    const { status, body } = await attempt(row, world, client);
    const after = await storedRows(server, tableNames);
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
  for (const socket of insiders) expectDescribedEvents(socket.events);
  for (const { name, secrets, socket } of strangers) {
    if (socket) expect(leaked(secrets, await heardBy(socket)), name).toEqual([]);
  }
}

// Each attempt reads the whole database, so only a few rows leave their worlds in any one.
const rowsPerServer = 12;
const batches = Array.from({ length: Math.ceil(table.length / rowsPerServer) }, (_, index) =>
  table.slice(index * rowsPerServer, (index + 1) * rowsPerServer).map((row) => [nameOf(row), row] as const),
);

describe.for(batches.map((rows) => ({ rows })))('batch %#', ({ rows }) => {
  let server: TestServer;
  let tableNames: string[];

  beforeAll(async () => {
    server = await startTestServer({ clock: new TestClock() });
    tableNames = (await server.running.platform.database.sql.introspection.getTables()).map(({ name }) => name);
    return server.stop;
  });

  test.for(rows)('%s gives strangers nothing', ([, row]) => tryAsStrangers(row, server, tableNames));
});
