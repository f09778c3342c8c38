import { type Conversation, routes } from '@bpc/protocol';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { Timeline } from '@/sync/timeline';
import { type App, appOf, createRoom, openOffice, page } from './support';

const kinds = [
  ...['send', 'send', 'send', 'reply', 'reply', 'reply', 'quote', 'edit', 'delete', 'react'],
  ...['read', 'readThread', 'markUnread', 'follow', 'pin', 'notify', 'membership', 'archive', 'link', 'link', 'settle'],
] as const;

const step = fc.record({
  kind: fc.constantFrom(...kinds),
  who: fc.nat(3),
  where: fc.nat(1),
  pick: fc.noBias(fc.nat(1000)),
  flag: fc.boolean(),
});

/** What must match a fresh load. A thread's own mark may lag without changing any count. */
const comparable = ({ unreadThreads, lastMessage, ...conversation }: Conversation) => ({
  ...conversation,
  lastMessage: lastMessage && { ...lastMessage, followerIds: undefined },
  unreadThreads: Object.fromEntries(unreadThreads.map((t) => [t.threadId, [t.unreadCount, t.mentionCount]])),
});

const shown = (timeline: Timeline) =>
  timeline.store
    .getState()
    .messages.filter(({ seq }) => seq > 0)
    .map((message) => ({ ...message, followerIds: undefined }));

test.each([1, 2, 3, 4, 5, 6])('after random work, every client equals a fresh load (seed %i)', async (seed) => {
  const { server, ana, ben, cleo } = await openOffice();
  const rooms = [await createRoom(ana, [ben, cleo]), await createRoom(ana, [ben, cleo])];
  const people = [ana, ben, cleo, ben];
  const apps = await Promise.all(people.map((person) => appOf(server, person)));
  const timelines = await Promise.all(apps.map((app) => Promise.all(rooms.map((id) => app.open(id)))));
  const threads: { who: number; conversationId: string; threadId: string; timeline: Timeline }[] = [];
  const offline = new Set<App>();
  const requests: Promise<unknown>[] = [];
  // Refusals are part of the run: a removed member or an archived room must leave everyone consistent too.
  const attempt = (request: Promise<unknown>) => requests.push(request.catch(() => {}));

  for (const { kind, who, where, pick, flag } of fc.sample(step, { seed, numRuns: 250 })) {
    const [app, id] = [apps[who], rooms[where]];
    const { outbox, readMarks, histories, conversations } = app.engine;
    const held = (histories.peek(id)?.history.all() ?? []).filter((message) => message.kind === 'text');
    const choose = (list: typeof held) => list.slice(-6)[pick % Math.min(6, list.length)];
    const [any, mine] = [choose(held), choose(held.filter(({ senderId }) => senderId === people[who].id))];
    const threadId = any?.threadId ?? any?.id;
    const body = `${pick} ${['', '', `<@${ben.id}>`, `<@${cleo.id}>`, '<!room>'][pick % 5]}`;
    const other = people[1 + (pick % 2)];

    if (kind === 'send') await app.send(id, body);
    if (kind === 'reply' && any) await app.send(id, body, { threadId, alsoToRoom: pick % 4 === 0 });
    if (kind === 'quote' && any) await app.send(rooms[pick % 2], body, { quoteId: any.id });
    if (kind === 'edit' && mine) await outbox.add(id, { type: 'edit', messageId: mine.id, body });
    if (kind === 'delete' && mine) await outbox.add(id, { type: 'delete', messageId: mine.id });
    if (kind === 'react' && any) await outbox.add(id, { type: 'react', messageId: any.id, emoji: '👍', on: flag });
    if (kind === 'read' && any) readMarks.markRead({ conversationId: id }, any.seq);
    if (kind === 'readThread' && any) {
      readMarks.markRead({ conversationId: id, threadId }, conversations.get(id)?.lastSeq ?? 0);
      if (threads.length < 4)
        threads.push({ who, conversationId: id, threadId, timeline: app.show({ conversationId: id, threadId }) });
    }
    if (kind === 'markUnread' && any) attempt(readMarks.markUnread(any.id));
    if (kind === 'follow' && any)
      attempt(people[who].call(routes.followThread, { params: { id: threadId }, body: { following: flag } }));
    if (kind === 'pin' && any)
      attempt(people[who].call(flag ? routes.pinMessage : routes.unpinMessage, { params: any }));
    if (kind === 'notify')
      attempt(
        people[who].call(routes.updateMembership, { params: { id }, body: { notify: flag ? 'all' : 'mentions' } }),
      );
    if (kind === 'archive')
      attempt(ana.call(routes.updateRoom, { params: { id }, body: { archived: pick % 5 === 0 } }));
    if (kind === 'membership') {
      if (pick % 3 === 0) attempt(ana.call(routes.removeMember, { params: { id, userId: other.id } }));
      else attempt(ana.call(routes.addMembers, { params: { id }, body: { userIds: [ben.id, cleo.id] } }));
    }
    if (kind === 'link') await (offline.delete(app) ? app.goOnline() : offline.add(app) && app.goOffline());
    if (kind === 'settle') await Promise.all(apps.filter((each) => !offline.has(each)).map((each) => each.drained()));
    await new Promise(setImmediate);
  }
  await Promise.all([...requests, ...[...offline].map((app) => app.goOnline())]);
  await Promise.all(apps.map((app) => app.drained().then(() => app.engine.readMarks.flush())));

  for (const [who, app] of apps.entries()) {
    const { outbox, conversations } = app.engine;
    for (const { id } of outbox.entries()) await outbox.discard(id);
    const fresh = (await people[who].call(routes.listConversations)).items;
    const byId = (list: Conversation[]) => Object.fromEntries(list.map((each) => [each.id, comparable(each)]));
    await expect.poll(() => byId([...conversations.store.getState().byId.values()])).toEqual(byId(fresh));

    const places = [
      ...rooms.map((conversationId, index) => ({
        conversationId,
        threadId: undefined,
        timeline: timelines[who][index],
      })),
      ...threads.filter((thread) => thread.who === who),
    ];
    for (const { conversationId, threadId, timeline } of places) {
      const isMember = fresh.some(({ id }) => id === conversationId);
      const expected = isMember ? (await page(people[who], conversationId, { threadId, limit: 200 })).items : [];
      await expect.poll(() => timeline.loadOlder().then(() => shown(timeline))).toEqual(expected);
    }
  }

  for (const [who, { engine }] of apps.entries()) {
    for (const id of rooms) engine.readMarks.markConversationRead(id);
    await engine.readMarks.flush();
    const lists = [
      [...engine.conversations.store.getState().byId.values()],
      (await people[who].call(routes.listConversations)).items,
    ];
    expect(lists.flat().filter(({ unreadCount, mentionCount }) => unreadCount + mentionCount > 0)).toEqual([]);
  }
});
