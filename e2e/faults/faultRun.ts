import { type Message, type MessageAck, routes } from '@bpc/protocol';
import fc from 'fast-check';
import { expect } from 'vitest';
import type { ServerProcess } from '../../scripts/serverProcess';
import { cleanUp } from '../../server/test/support/cleanUp';
import { type App, Device, until } from '../sync/support/device';

/** `FAULT_RUN=full` makes it the long drill. */
const size = process.env.FAULT_RUN === 'full' ? { clients: 20, rounds: 100 } : { clients: 5, rounds: 16 };
const [sendsPerRound, roomCount] = [5, 8];
export const faultRunTimeout = 20 * 60_000;

const portOf = ({ url }: ServerProcess) => Number(new URL(url).port);

class Client {
  readonly sent: string[] = [];
  readonly acks: MessageAck[] = [];
  app!: App;
  timelines: ReturnType<App['show']>[] = [];

  constructor(
    readonly device: Device,
    private readonly rooms: string[],
  ) {}

  /** Takes up an app that has just started, with every room open. */
  use(app: App) {
    this.app = app;
    app.engine.link.on('message:ack', (ack) => this.acks.push(ack));
    this.timelines = this.rooms.map((conversationId) => app.show({ conversationId }));
  }

  /** Ends whatever is wrong with its link, without waiting out a back-off. */
  heal() {
    const { network } = this.device;
    if (network.deaf) network.cut();
    network.mend();
    if (!this.app.engine.link.online) this.app.engine.link.reconnect();
  }
}

async function gather(servers: ServerProcess[]) {
  const [first] = servers;
  const { id: orgId } = await first.cli('org', 'create', '--name', 'Acme', '--plan', 'premium', '--country', 'US');
  const rooms: string[] = [];
  const clients = await Promise.all(
    Array.from({ length: size.clients }, async (_, n) => {
      await first.cli('user', 'add', '--org', orgId, '--email', `p${n}@example.com`, '--name', `P${n}`);
      const client = new Client(await Device.near(servers[n % servers.length].url), rooms);
      cleanUp(() => client.device.switchOff());
      client.app = await client.device.launch();
      await client.app.signIn(await first.cli('token', `p${n}@example.com`));
      return client;
    }),
  );
  const memberIds = clients.map(({ app }) => app.engine.userId);
  for (let n = 0; n < roomCount; n++) {
    rooms.push(
      (
        await clients[0].app.workspace!.api.call(routes.createConversation, {
          body: { kind: 'room', name: `R${n}`, memberIds },
        })
      ).id,
    );
  }
  for (const client of clients) {
    await until(client.app.engine.conversations.store, ({ byId }) => byId.size === roomCount);
    client.use(client.app);
  }
  return { clients, rooms };
}

async function storedIn({ app }: Client, id: string) {
  const stored: Message[] = [];
  for (let more = true; more;) {
    const query = { beyond: stored.at(-1)?.seq ?? 0, limit: 200 };
    const page = await app.workspace!.api.call(routes.listMessages, { params: { id }, query });
    stored.push(...page.items);
    more = page.more;
  }
  return stored;
}

async function verify(clients: Client[], rooms: string[]) {
  const stored = await Promise.all(rooms.map((id) => storedIn(clients[0], id)));
  const byId = new Map(stored.flat().map((message) => [message.id, message]));
  expect(byId.size).toBe(size.clients * size.rounds * sendsPerRound);
  for (const { app, sent, acks, timelines } of clients) {
    expect(app.engine.outbox.entries()).toEqual([]);
    for (const ack of acks) expect(byId.get(ack.id)).toMatchObject(ack);
    for (const [room, messages] of stored.entries()) {
      const own = messages.filter(({ senderId }) => senderId === app.engine.userId).map(({ body }) => body);
      expect(own).toEqual(sent.filter((body) => body.startsWith(`${room} `)));
      const shown = () =>
        timelines[room].loadOlder().then(() => timelines[room].store.getState().messages.map(({ id }) => id));
      await expect.poll(shown, { timeout: 60_000 }).toEqual(messages.map(({ id }) => id));
    }
    const { items } = await app.workspace!.api.call(routes.listConversations);
    await expect.poll(() => items.map(({ id }) => app.engine.conversations.get(id))).toEqual(items);
  }
}

/**
 * The app's own sync code sends while links drop and stall, apps restart and servers are killed.
 * Each fault strikes while the round's messages are on their way. `alsoBreak` adds one of the caller's own.
 */
export async function faultRun(servers: ServerProcess[], alsoBreak?: () => Promise<void>) {
  const { clients, rooms } = await gather(servers);
  const dice = fc.sample(fc.noBias(fc.nat(9999)), { seed: 5, numRuns: 50_000 });
  const roll = (sides: number) => dice.pop()! % sides;
  const acked = () => clients.reduce((sum, { acks }) => sum + acks.length, 0);

  for (let round = 0; round < size.rounds; round++) {
    const [stalled, cut, restarted] = [1, 2, 3].map(() => clients[roll(clients.length)]);
    stalled.device.network.deaf = true;
    const strikeAt = acked() + 1 + roll(2 * clients.length);
    for (let n = 0; n < sendsPerRound; n++) {
      for (const { app, sent } of clients) {
        const room = roll(roomCount);
        sent.push(`${room} ${sent.length}`);
        await app.send(rooms[room], sent.at(-1)!);
      }
    }
    await expect.poll(acked, { interval: 1, timeout: 60_000 }).toBeGreaterThanOrEqual(strikeAt);

    if (round % 4 === 1) {
      const victim = servers[roll(servers.length)];
      await victim.stop('SIGKILL');
      const ports = servers.filter((server) => server !== victim).map(portOf);
      for (const { device } of clients) device.network.serverPort = ports[0] ?? portOf(victim);
      await victim.start();
      for (const [n, { device }] of clients.entries()) device.network.serverPort = portOf(servers[n % servers.length]);
    }
    if (round % 8 === 3) await alsoBreak?.();
    await cut.app.goOffline();
    await restarted.app.quit();
    restarted.use(await restarted.device.launch());
    for (const client of clients) client.heal();
    // Every other round starts with a backlog.
    if (round % 2 === 1) await Promise.all(clients.map(({ app }) => app.drained()));
  }
  await Promise.all(clients.map(({ app }) => app.engine.check()));
  await verify(clients, rooms);
}
