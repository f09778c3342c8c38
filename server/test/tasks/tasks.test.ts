import { type NewTask, organisationEvents, routes, type TaskChanges, type TaskList } from '@bpc/protocol';
import { expect, test } from 'vitest';
import { openWorkshop } from '../automation/workshop';
import { openAt, setHours } from '../hours/evenings';
import { createRoom, openOffice, page, post } from '../messaging/office';
import type { TestPerson } from '../support';

type Ref = { id: string };

const add = (person: TestPerson, title: string, more: Partial<NewTask> = {}) =>
  person.call(routes.createTask, { body: { title, ...more } });
const change = (person: TestPerson, params: Ref, body: TaskChanges) => person.call(routes.updateTask, { params, body });
const get = (person: TestPerson, params: Ref) => person.call(routes.getTask, { params });
const titles = async (person: TestPerson, view: TaskList) =>
  (await person.call(routes.listTasks, { query: { view } })).items.map(({ title }) => title);
const cards = async (person: TestPerson, room: string) =>
  (await page(person, room)).items.flatMap(({ card }) => (card?.type === 'task_card' ? [card.task] : []));
const unseen = async (person: TestPerson) => (await person.call(routes.summariseTasks)).unseen;

test('a room task has a live card; its creator edits and deletes it, and its assignee changes its status', async () => {
  const { ana, ben, cleo } = await openOffice();
  const room = await createRoom(ana, [ben, cleo]);
  const socket = await cleo.connect();
  const task = await add(ana, 'Order <!room> *toner*', {
    conversationId: room,
    assigneeId: ben.id,
    dueDate: '2027-03-10',
  });
  expect(await socket.next('task:updated')).toMatchObject({ id: task.id, status: 'open', dueDate: '2027-03-10' });
  expect([await titles(ben, 'assigned'), await titles(ana, 'created'), await titles(cleo, 'room')]).toEqual(
    Array(3).fill([task.title]),
  );
  expect([await titles(ana, 'assigned'), await titles(ben, 'created')]).toEqual([[], []]);

  await expect(change(cleo, task, { status: 'done' })).rejects.toThrow(/creator or assignee/);
  await expect(change(ben, task, { title: 'Rest' })).rejects.toThrow(/change its status/);
  await expect(ben.call(routes.deleteTask, { params: task })).rejects.toThrow(/creator can delete/);
  expect(await change(ben, task, { title: task.title, status: 'done' })).toMatchObject({ editable: false });
  expect(await socket.next('message:updated')).toMatchObject([{ card: { task: { status: 'done' } } }]);

  await change(ana, task, { title: 'Order paper', dueDate: null });
  expect(await cards(ben, room)).toEqual([{ title: 'Order paper', assigneeId: ben.id, dueDate: null, status: 'done' }]);
  await ana.call(routes.deleteTask, { params: task });
  expect([await cards(ben, room), await titles(ben, 'assigned')]).toEqual([[null], []]);
  expect(JSON.stringify(await page(ben, room))).not.toContain('Order');
});

test('what is refused makes neither task nor card, and what is repeated makes one of each', async () => {
  const { server, ana, ben, cleo, room } = await openOffice();
  const foreigner = await server.addPerson(await server.createOrg(), 'Fay');
  const news = await createRoom(ben, [ana], { announcement: true });
  for (const bad of [
    { title: ' ' },
    { title: 'x'.repeat(201) },
    { dueDate: '2027-02-30' },
    { dueDate: '2027-03-10T00:00:00Z' },
    { assigneeId: cleo.id },
    { assigneeId: foreigner.id, conversationId: null },
    { contactId: ben.id },
    { conversationId: news },
  ]) {
    const { status } = await ana.attempt(routes.createTask, { body: { title: 'Bad', conversationId: room, ...bad } });
    expect([400, 403, 404], JSON.stringify(bad)).toContain(status);
  }
  for (const conversationId of [room, null]) {
    const tries = await Promise.all(
      [1, 2, 3].map(() => add(ana, 'Once', { conversationId, clientId: `${conversationId}` })),
    );
    expect(new Set(tries.map(({ id }) => id)).size).toBe(1);
  }
  expect([await titles(ana, 'created'), (await cards(ben, room)).length]).toEqual([['Once', 'Once'], 1]);
  const task = await add(ana, 'Ours', { conversationId: room });
  await expect(change(ana, task, { assigneeId: cleo.id })).rejects.toThrow(/member/);
});

test('lists put the soonest due first and the done last, and page without gaps', async () => {
  const { ana } = await openOffice();
  await add(ana, 'Done', { dueDate: '2020-01-01', status: 'done' });
  for (let n = 0; n < 50; n++) await add(ana, 'Some day');
  await add(ana, 'Later', { dueDate: '2027-11-02' });
  await add(ana, 'Soon', { dueDate: '2027-03-10', status: 'in_progress' });
  const first = await ana.call(routes.listTasks, { query: { view: 'created' } });
  const rest = await ana.call(routes.listTasks, { query: { view: 'created', after: first.items.at(-1)!.position } });
  const all = [...first.items, ...rest.items];
  expect(all.map(({ title }) => title)).toEqual(['Soon', 'Later', ...Array(50).fill('Some day'), 'Done']);
  expect([first.more, rest.more, new Set(all.map(({ id }) => id)).size]).toEqual([true, false, 53]);
});

test('a private task, its source message and its place on a contact are each for those who may see them', async () => {
  const { ana, ben, cleo, room } = await openOffice();
  const message = await post(ana, room, 'They want oak');
  const contact = await ana.call(routes.createContact, {
    body: { name: 'Dana', numbers: [{ number: '+12025550143' }] },
  });
  const task = await add(ana, 'Send samples', { assigneeId: cleo.id, messageId: message.id, contactId: contact.id });
  const about = async (person: TestPerson) =>
    (await person.call(routes.listContactTasks, { params: contact })).items.length;
  expect(task).toMatchObject({ source: { id: message.id, conversationId: room }, contact: { name: 'Dana' } });
  expect(await get(cleo, task)).toMatchObject({ source: null, unseen: true });
  expect([await about(ana), await about(ben), await about(cleo), await cards(ben, room)]).toEqual([1, 0, 1, []]);

  const socket = await cleo.connect();
  await change(ana, task, { title: 'Secret', assigneeId: ben.id });
  await socket.next('tasks:changed');
  expect([socket.received('task:updated'), await unseen(cleo), await unseen(ben)]).toEqual([[], 0, 1]);
  await expect(get(cleo, task)).rejects.toThrow(/not yours to see/);
  await change(ben, task, { status: 'done' });
  expect(await about(ana)).toBe(0);
});

test('leaving a room unassigns and hides its tasks, and those of a creator who is gone stay manageable', async () => {
  const { server, ana, ben, cleo } = await openOffice();
  const room = await createRoom(ana, [ben, cleo]);
  const his = await add(ana, 'For Ben', { conversationId: room, assigneeId: ben.id });
  const fromHim = await add(ben, 'From Ben', { conversationId: room });
  const [given, taken] = [
    await add(ben, 'Given', { assigneeId: cleo.id }),
    await add(cleo, 'Taken', { assigneeId: ben.id }),
  ];
  await add(ben, 'His own');
  expect((await get(ana, fromHim)).editable).toBe(false);

  await ana.call(routes.removeMember, { params: { id: room, userId: ben.id } });
  expect([await titles(ben, 'assigned'), await titles(ben, 'room'), (await titles(ben, 'created')).sort()]).toEqual([
    ['Taken'],
    [],
    ['Given', 'His own'],
  ]);
  await expect(change(ben, fromHim, { status: 'done' })).rejects.toThrow(/not yours to see/);
  await server.running.platform.jobs.settle();
  expect([await get(ana, his), ...(await cards(ana, room))]).toMatchObject(Array(3).fill({ assigneeId: null }));
  const revs = (await page(ana, room)).items.map(({ rev }) => rev);
  expect(new Set(revs).size).toBe(revs.length);
  expect([(await get(ana, fromHim)).editable, (await get(cleo, fromHim)).editable]).toEqual([true, false]);

  await ana.call(routes.deletePerson, { params: ben, body: {} });
  expect((await get(cleo, taken)).assigneeId).toBeNull();
  await cleo.call(routes.deleteTask, { params: given });
  const left = await server.running.platform.database.sql
    .selectFrom('tasks')
    .select('title')
    .orderBy('title')
    .execute();
  expect(left.map(({ title }) => title)).toEqual(['For Ben', 'From Ben', 'Taken']);
});

test('a new task alerts once and counts until seen; off duty it waits in the summary until it is begun', async () => {
  const { ana, ben, chat, pushed, passTo } = await openAt('10:00');
  await setHours(ben);
  await add(ben, 'My own', { assigneeId: ben.id });
  const first = await add(ana, 'Count the stock', { conversationId: chat, assigneeId: ben.id });
  const notes = await pushed();
  expect(notes).toMatchObject([{ body: 'Assigned you a task', path: `/app/tasks/${first.id}`, badge: 2 }]);
  const { newestAt } = await ben.call(routes.summariseTasks);

  await passTo('2027-01-04T20:00Z');
  const late = await add(ana, 'Lock the van', { conversationId: chat, assigneeId: ben.id });
  await ben.call(routes.markTasksSeen, { body: { upTo: newestAt! } });
  expect([await pushed(), await unseen(ben)]).toEqual([[{ type: 'clear', tag: `task/${first.id}` }], 1]);
  await passTo('2027-01-05T09:01Z');
  expect((await ben.call(routes.getAway)).items).toMatchObject([{ section: 'needsYou', task: { id: late.id } }]);
  await ben.call(routes.markTaskSeen, { params: late });
  await change(ana, late, { title: 'Lock both vans' });
  expect(await unseen(ben)).toBe(0);
  await change(ben, late, { status: 'in_progress' });
  expect((await ben.call(routes.getAway)).items).toEqual([]);
});

test('a task’s push is taken off the phone when the task is given to someone else', async () => {
  const { ana, ben, chat, pushed } = await openAt('10:00');
  const task = await add(ana, 'Count the stock', { conversationId: chat, assigneeId: ben.id });
  const [alert] = await pushed();
  await change(ana, task, { assigneeId: ana.id });
  expect(await pushed()).toMatchObject([{ type: 'clear', tag: alert!.tag }]);
});

test('only a room’s own webhook hears of its tasks', async () => {
  const { ana, ben, cleo, room, receiver, addOutgoing, settle } = await openWorkshop();
  await ana.call(routes.createWebhook, { body: { name: 'CRM', url: receiver.url, events: [...organisationEvents] } });
  const { secret } = await addOutgoing();
  await add(ben, 'Private', { assigneeId: cleo.id });
  await add(ben, 'Elsewhere', { conversationId: await createRoom(ben, [cleo], { name: 'Other' }) });
  const task = await add(ben, 'Ours', { conversationId: room, assigneeId: cleo.id });
  await change(cleo, task, { status: 'done' });
  await settle();
  await ben.call(routes.deleteTask, { params: task });
  await settle();
  expect(receiver.verified(secret)).toMatchObject([
    { type: 'task.created', data: { title: 'Ours', status: 'open' } },
    { type: 'task.updated', data: { status: 'done' } },
    { type: 'task.deleted', data: { id: task.id } },
  ]);
});
