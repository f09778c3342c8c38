import { routes } from '@bpc/protocol';
import { expect, type Page } from '@playwright/test';
import { expectAccessible } from '../support/accessibility';
import type { ApiCaller } from '../support/api';
import { storedIn } from '../support/browsers';
import { chatOn } from '../support/chat';
import { button } from '../support/entry';
import { test as base } from '../support/fixtures';
import { holdFingerOn } from '../support/messageActions';
import { untilLive } from '../support/network';
import { createRoom, listRow, post } from '../support/rooms';
import type { Team } from '../support/team';

const test = base.extend<{ ana: Awaited<ReturnType<Team['person']>>; ben: Awaited<ReturnType<Team['colleague']>> }>({
  ana: async ({ person }, use) => use(await person('Ana Silva')),
  ben: async ({ colleague }, use) => use(await colleague('Ben Okafor')),
});

const tab = (page: Page, name: string) => page.getByRole('tab', { name: new RegExp(`^${name}`) });
const reply = (sender: { api: ApiCaller }, root: { id: string; conversationId: string }, body: string) =>
  sender.api(routes.postMessage, { params: { id: root.conversationId }, body: { body, threadId: root.id } });

async function openMenu(page: Page, title: string) {
  const row = listRow(page, title);
  await (test.info().project.name === 'phone' ? holdFingerOn(row) : row.click({ button: 'right' }));
  await expect(page.getByRole('dialog', { name: title })).toBeVisible();
}

test('after threads, edits, removal and archiving, the badge is the sum of its rows and clears offline @wide', async ({
  ana,
  ben,
}) => {
  const { page } = ana;
  const dispatch = await createRoom(ben, 'Dispatch', ana);
  const sales = await createRoom(ben, 'Sales', ana);
  const closed = await createRoom(ben, 'Job 2041', ana);
  const lost = await createRoom(ben, 'Payroll', ana);
  await ana.api(routes.updateMembership, { params: { id: sales.id }, body: { notify: 'mentions' } });
  const root = await post(ana, dispatch, 'Who has the ladder?');
  await reply(ben, root, 'Van 2');
  const slip = await reply(ben, root, 'Or van 3');
  await reply(ben, await post(ben, dispatch, 'Lunch?'), 'Nobody follows this');
  const figures = await post(ben, sales, 'Figures are in');
  await reply(ben, await post(ana, closed, 'Finished?'), 'Yes');
  await reply(ben, await post(ben, lost, 'Rates'), `<@${ana.id}> yours`);
  await ben.api(routes.editMessage, { params: { id: figures.id }, body: { body: `<@${ana.id}> figures are in` } });
  await ben.api(routes.deleteMessage, { params: { id: slip.id } });
  await ben.api(routes.updateRoom, { params: { id: closed.id }, body: { archived: true } });
  await ben.api(routes.removeMember, { params: { id: lost.id, userId: ana.id } });

  await tab(page, 'Unread').click();
  await expect(tab(page, 'Messages')).toHaveAccessibleName('Messages, 4 unread');
  await expect(listRow(page, 'Dispatch')).toHaveAccessibleName(/2 unread/);
  await expect(listRow(page, 'Sales')).toHaveAccessibleName(/1 unread, 1 mention/);
  await expect(listRow(page, 'Job 2041')).toHaveAccessibleName(/1 unread, New reply in a thread/);
  await expect(listRow(page, 'Payroll')).toBeHidden();
  await expectAccessible(page);

  await ana.goOffline();
  await button(page, 'Mark all read').click();
  await expect(tab(page, 'Messages')).toHaveAccessibleName('Messages');
  await expect(page.getByText('You have read everything.')).toBeVisible();
  await ana.goOnline();
  const counts = async () => (await ana.api(routes.listConversations)).items.map(({ unreadCount }) => unreadCount);
  await expect.poll(counts).toEqual([0, 0, 0]);
  await expect(tab(page, 'Activity')).toHaveAccessibleName('Activity');
});

test('rows have a menu, favourites stay on top, and drafts and scheduled messages show', async ({ ana, ben, team }) => {
  const { page } = ana;
  const direct = await ben.api(routes.createConversation, { body: { kind: 'direct', memberIds: [ana.id] } });
  const sales = await createRoom(ben, 'Sales', ana);
  const dispatch = await createRoom(ben, 'Dispatch', ana);
  const figures = await post(ben, sales, 'Figures are in');
  await post(ana, sales, 'Thanks');
  await post(ben, dispatch, 'Van 2 is back');
  const rows = listRow(page, '(Sales|Dispatch|Ben Okafor)');
  await expect(rows).toContainText(['Dispatch', 'Sales']);
  await expect(rows).toHaveCount(2);

  await openMenu(page, 'Sales');
  await expectAccessible(page);
  await button(page, 'Add to favourites').click();
  await post(ben, direct, 'Are you in?');
  await expect(rows).toContainText(['Sales', 'Ben Okafor', 'Dispatch']);

  await ana.api(routes.markAllRead);
  await expect(tab(page, 'Messages')).toHaveAccessibleName('Messages');
  await openMenu(page, 'Sales');
  await button(page, 'Mark as unread').click();
  await expect(listRow(page, 'Sales')).toHaveAccessibleName(/1 unread/);
  await openMenu(page, 'Sales');
  await page.getByRole('radio', { name: /^Off/ }).click();
  await expect(tab(page, 'Messages')).toHaveAccessibleName('Messages');
  await button(page, 'Mark as read').click();

  const laptop = await team.anotherDevice(ana, { blank: true });
  const draft = (body: string) =>
    laptop.api(routes.saveDraft, { params: { id: sales.id }, body: { threadId: figures.id, body } });
  await draft('Which month');
  await expect(listRow(page, 'Sales')).toContainText('Draft reply Which month');
  const sendAt = new Date(Date.now() + 3_600_000).toISOString();
  await ana.api(routes.scheduleMessage, { params: { id: dispatch.id }, body: { body: 'Lock up', sendAt } });
  await expect(page.getByText('Scheduled (1)')).toBeVisible();
  await draft('');
  await expect(listRow(page, 'Sales')).toContainText('You: Thanks');
  await page.getByText('Scheduled (1)').click();
  await expect(page.getByText('Lock up')).toBeVisible();
});

test('Activity gathers what concerns me, page by page, and opens it in context @phone', async ({ ana, ben }) => {
  const { page } = ana;
  await tab(page, 'Activity').click();
  await expect(page.getByText('Nothing for you yet.')).toBeVisible();
  const room = await createRoom(ben, 'Dispatch', ana);
  const root = await post(ana, room, 'Who has the ladder?');
  await ben.api(routes.addReaction, { params: { id: root.id, emoji: '👍' } });
  await expect(button(page, /^Ben Okafor, Reacted 👍 in Dispatch, Who has the ladder/)).toBeVisible();
  await expect(tab(page, 'Activity')).toHaveAccessibleName('Activity');

  await post(ben, room, `<@${ana.id}> call the bakery`);
  await expect(tab(page, 'Activity')).toHaveAccessibleName('Activity, something new');
  await button(page, /new, Mentioned you in Dispatch, @Ana Silva call the bakery/).click();
  await expect(chatOn(page).history.getByText('call the bakery')).toBeVisible();
  await expect.poll(async () => (await ana.api(routes.listConversations)).items[0]?.unreadCount).toBe(0);
  await button(page, 'Back').click();
  await expect(tab(page, 'Activity')).toHaveAccessibleName('Activity');

  await reply(ben, root, 'It is in van 2');
  const replied = button(page, /new, Replied in Dispatch to “Who has the ladder\?”, It is in van 2/);
  await expect(replied).toBeVisible();
  await expectAccessible(page);

  for (let number = 1; number <= 50; number++) await post(ben, room, `<@${ana.id}> job ${number}`);
  await page.reload();
  await tab(page, 'Activity').click();
  await expect(button(page, /Mentioned you.*job 50,/)).toBeVisible();
  await expect(async () => {
    await button(page, /^Ben Okafor, .*in Dispatch/)
      .last()
      .scrollIntoViewIfNeeded();
    await expect(replied).toBeVisible({ timeout: 500 });
  }).toPass();
  await replied.click();
  await expect(page.getByRole('article').getByText('It is in van 2')).toBeVisible();
});

test('a reminder is announced, snoozed and done @phone', async ({ ana, ben }) => {
  const { page } = ana;
  const { id } = await post(ben, await createRoom(ben, 'Dispatch', ana), 'Renew the van insurance');
  const soon = () => new Date(Date.now() + 300).toISOString();
  // A time that has passed on the way is refused.
  const remindSoon = () =>
    expect(() => ana.api(routes.saveMessage, { params: { id }, body: { remindAt: soon() } })).toPass();
  await untilLive(page);
  await expect(listRow(page, 'Dispatch')).toBeVisible();
  await tab(page, 'Activity').click();
  await remindSoon();
  await expect(page.getByRole('alert')).toHaveText('Reminder: Renew the van insurance');
  await expect(tab(page, 'Activity')).toHaveAccessibleName('Activity, something new');

  await button(page, 'Snooze').click();
  await expectAccessible(page);
  await button(page, 'Pick a date and time').click();
  await page.getByLabel('Date and time').fill('2020-01-01T09:00');
  await button(page, 'Set time').click();
  await expect(page.getByText('Choose a date and time in the future.')).toBeVisible();
  await page.getByLabel('Date and time').fill('2090-03-10T14:30');
  await button(page, 'Set time').click();
  await expect(page.getByText('Nothing for you yet.')).toBeVisible();
  await tab(page, 'Saved').click();
  await expect(button(page, /^Reminder Fri, Mar 10, 2090 at 2:30/)).toBeVisible();

  await remindSoon();
  await expect(tab(page, 'Activity')).toHaveAccessibleName('Activity, something new');
  await tab(page, 'Activity').click();
  await button(page, 'Done').click();
  await expect(tab(page, 'Activity')).toHaveAccessibleName('Activity');
  await tab(page, 'Saved').click();
  await expect(page.getByText('Nothing saved yet.')).toBeVisible();
});

test('Saved and Activity follow edits, keep no deleted text, and open offline @wide', async ({ ana, ben }) => {
  const { page, context } = ana;
  const room = await createRoom(ben, 'Dispatch', ana);
  const lost = await createRoom(ben, 'Payroll', ana);
  const gate = await post(ben, room, `<@${ana.id}> gate code 4471`);
  const parking = await post(ben, room, `<@${ana.id}> park in bay 3`);
  const spare = await post(ben, room, 'Spare keys are upstairs');
  const rates = await post(ben, lost, 'Overtime rates');
  for (const { id } of [gate, parking, spare, rates]) await ana.api(routes.saveMessage, { params: { id }, body: {} });
  await tab(page, 'Saved').click();
  const stored = storedIn(context);
  await expect.poll(stored).toContain('gate code');
  await expect(button(page, /In Payroll, Overtime rates/)).toBeVisible();
  await expectAccessible(page);

  await ben.api(routes.editMessage, { params: { id: parking.id }, body: { body: `<@${ana.id}> park in bay 5` } });
  await ben.api(routes.deleteMessage, { params: { id: gate.id } });
  await ben.api(routes.removeMember, { params: { id: lost.id, userId: ana.id } });
  await expect(button(page, 'Remove from Saved')).toHaveCount(2);
  await button(page, 'Remove from Saved').first().click();
  await expect(button(page, /Spare keys/)).toBeHidden();
  await expect.poll(stored).not.toMatch(/gate code|bay 3|Overtime/);
  await expect.poll(stored).toContain('bay 5');

  await page.route(
    ({ pathname }) => !pathname.startsWith('/app'),
    (request) => request.abort(),
  );
  await page.reload();
  await tab(page, 'Saved').click();
  await expect(button(page, /In Dispatch, @Ana Silva park in bay 5/)).toBeVisible();
  await tab(page, 'Activity').click();
  await expect(button(page, /Mentioned you in Dispatch, @Ana Silva park in bay 5/)).toBeVisible();
});
