import { randomUUID } from 'node:crypto';
import { limits, routes } from '@bpc/protocol';
import { expect, type Page } from '@playwright/test';
import { expectAccessible } from '../support/accessibility';
import { button } from '../support/entry';
import { test } from '../support/fixtures';
import { createRoom, listRow } from '../support/rooms';

const tick = (page: Page, name: string) => page.getByRole('checkbox', { name });
const answer = (page: Page, verb: string) =>
  page.getByRole('dialog').getByRole('button', { name: verb, exact: true }).click();
const unreachable = /The server could not be reached/;

test('a room is created from New, and a failure loses nothing @phone', async ({ person }) => {
  const ana = await person('Ana Silva');
  const { page } = ana;
  await button(page, 'New').click();
  await expect(page.getByRole('button', { name: 'Invite people' })).toBeVisible();
  const ben = await person('Ben Okafor');
  await expect(tick(page, 'Ben Okafor')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Invite people' })).toBeHidden();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Create a room' }).click();
  await button(page, 'Create room').click();
  await expect(page.getByText('Enter a name.')).toBeVisible();
  await page.getByLabel('Room name').fill('Dispatch');
  await page.getByLabel('Description').fill('Who drives where');
  await page.getByRole('button', { name: 'Add people' }).click();
  await tick(page, 'Ben Okafor').click();
  await button(page, 'Done').click();

  await ana.goOffline();
  await button(page, 'Create room').click();
  await expect(page.getByText(unreachable)).toBeVisible();
  await ana.goOnline();
  await button(page, 'Create room').click();
  await expect(page.getByRole('heading', { name: 'Dispatch' })).toBeVisible();
  await expect(listRow(ben.page, 'Dispatch')).toBeVisible();
  const { items } = await ben.api(routes.listConversations);
  expect(items).toMatchObject([{ name: 'Dispatch', description: 'Who drives where', ownerId: ana.id }]);

  await page.goBack();
  await expect(page).toHaveURL(/\/messages$/);
});

test('a direct chat takes people up to the limit, or only me @phone', async ({ person }) => {
  const ana = await person('Ana Silva');
  for (let number = 1; number <= limits.directMembers; number++) {
    const body = { email: `${number}.${ana.email}`, displayName: `Driver ${number}`, role: 'member' } as const;
    await ana.api(routes.invitePerson, { body });
  }
  const { page } = ana;
  await button(page, 'New').click();
  await expect(button(page, 'Start chat')).toBeDisabled();
  for (let number = 1; number < limits.directMembers; number++) await tick(page, `Driver ${number}`).click();
  await expect(tick(page, 'Driver 8')).toBeDisabled();
  await expect(page.getByText('A chat holds up to 8 people')).toBeVisible();
  await button(page, 'Start chat').click();
  await expect(page.getByRole('heading', { name: /^Driver 1, .*Driver 7$/ })).toBeVisible();

  await page.goBack();
  await button(page, 'New').click();
  await page.getByRole('searchbox', { name: 'Search people' }).fill('silva');
  await expect(page.getByRole('checkbox')).toHaveCount(1);
  await page.keyboard.press('Enter');
  await button(page, 'Start chat').click();
  await button(page, 'Chat settings').click();
  await expect(page.getByText('Members (1)')).toBeVisible();
  await expect(button(page, 'Leave room')).toBeHidden();
});

test('the owner manages a room, and a member sees each change at once @wide', async ({ person, colleague }) => {
  const ana = await person('Ana Silva');
  const ben = await person('Ben Okafor');
  await colleague('Mei Lin');
  const room = await createRoom(ana, 'Dispatch', ben);
  for (const { page } of [ana, ben]) {
    await listRow(page, 'Dispatch').click();
    await button(page, 'Room settings').click();
  }
  await expect(ben.page.getByText('Members (2)')).toBeVisible();
  await expect(ben.page.getByLabel('Room name')).toBeHidden();
  await expect(button(ben.page, 'Archive room')).toBeHidden();

  await ana.page.getByLabel('Room name').fill(' Vans ');
  await ana.page.getByLabel('Description').fill('Who drives where');
  await button(ana.page, 'Save').click();
  await expect(button(ana.page, 'Save')).toBeHidden();
  await expect(ben.page.getByRole('heading', { name: 'Vans', level: 2 })).toBeVisible();
  await expect(ben.page.getByText('Who drives where').last()).toBeVisible();

  await ana.page.getByRole('button', { name: 'Add people' }).click();
  await expect(ana.page.getByRole('checkbox')).toHaveCount(1);
  await tick(ana.page, 'Mei Lin').click();
  await button(ana.page, 'Add').click();
  await expect(ben.page.getByText('Mei Lin', { exact: true })).toBeVisible();

  await ben.page.getByRole('radio', { name: 'Mentions only' }).click();
  const bensSide = () => ben.api(routes.getConversation, { params: { id: room.id } });
  await expect.poll(bensSide).toMatchObject({ notify: 'mentions' });
  await expect(ana.page.getByRole('radio', { name: 'All messages' })).toBeChecked();
  await expectAccessible(ana.page);

  const archivedNotice = ben.page.getByText('This room is archived. Its messages');
  await button(ana.page, 'Archive room').click();
  await answer(ana.page, 'Archive');
  await expect(archivedNotice).toBeVisible();
  await button(ana.page, 'Unarchive room').click();
  await expect(archivedNotice).toBeHidden();

  await button(ana.page, 'Remove Ben Okafor').click();
  await answer(ana.page, 'Remove');
  await expect(ana.page.getByText('Members (2)')).toBeVisible();
  await expect(ben.page.getByText('This conversation is not available.')).toBeVisible();
  await button(ben.page, 'Go to Messages').click();
  await expect(ben.page.getByText('No conversations yet – start one.')).toBeVisible();

  await button(ana.page, 'Leave room').click();
  await answer(ana.page, 'Leave');
  await expect(ana.page).toHaveURL(/\/messages$/);
  await expect(ana.page.getByText('No conversations yet – start one.')).toBeVisible();
});

test('an edit outlasts a failed save, a change from elsewhere and a stray tap', async ({ person }, { project }) => {
  const ana = await person('Ana Silva');
  await createRoom(ana, 'Sales');
  const room = await createRoom(ana, 'Dispatch');
  const { page } = ana;
  await listRow(page, 'Dispatch').click();
  await button(page, 'Room settings').click();
  await page.getByLabel('Description').fill('Who drives where');
  await ana.api(routes.updateRoom, { params: { id: room.id }, body: { name: 'Vans' } });
  await expect(page.getByLabel('Room name')).toHaveValue('Vans');

  await ana.goOffline();
  await button(page, 'Save').click();
  await expect(page.getByText(unreachable)).toBeVisible();
  await page.getByRole('radio', { name: 'Off' }).click();
  await expect(page.getByText(unreachable)).toHaveCount(2);
  await expect(page.getByRole('radio', { name: 'All messages' })).toBeChecked();

  const wayOut = project.name === 'phone' ? button(page, 'Back') : listRow(page, 'Sales');
  await wayOut.click();
  await answer(page, 'Cancel');
  await expect(page.getByLabel('Description')).toHaveValue('Who drives where');
  await wayOut.click();
  await answer(page, 'Discard');
  await expect(page.getByLabel('Description')).toBeHidden();
});

test('the picker draws few of 10,000 people, and finds any of them @wide', async ({ person }) => {
  const ana = await person('Ana Silva', { blank: true });
  const { page } = ana;
  const [me] = (await ana.api(routes.listPeople, { query: {} })).items;
  const crowd = Array.from({ length: 10_000 }, (_, number) => ({
    ...me,
    id: randomUUID(),
    displayName: `Driver ${number}`,
  }));
  await page.route(`**${routes.listPeople.path}*`, (route) =>
    route.fulfill({ json: { items: [me, ...crowd], more: false } }),
  );
  await page.goto('/app/messages/new');
  await expect(tick(page, 'Driver 0')).toBeVisible();
  expect(await page.getByRole('checkbox').count()).toBeLessThan(100);
  await page.getByRole('searchbox', { name: 'Search people' }).fill('drivr 9876');
  await expect(page.getByRole('checkbox')).toHaveText([/Driver 9876/]);
});
