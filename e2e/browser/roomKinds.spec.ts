import { routes } from '@bpc/protocol';
import { expect, type Page } from '@playwright/test';
import { expectAccessible } from '../support/accessibility';
import { chatOn, roomOf } from '../support/chat';
import { button } from '../support/entry';
import { test } from '../support/fixtures';
import { createRoom, listRow } from '../support/rooms';

const toggle = (page: Page, name: string) => page.getByRole('switch', { name });

test('a room that is opened can be found and joined, and any member adds people @phone', async ({
  person,
  colleague,
}) => {
  const ana = await person('Ana Silva');
  const ben = await person('Ben Okafor', { blank: true });
  const mei = await colleague('Mei Lin');
  await createRoom(ana, 'Payroll');
  const room = await roomOf(ana);
  await room.post(ana, 'Van 2 is back');
  const { page } = ben;
  await page.goto('/app/messages/directory');
  await expect(page.getByText('There are no open rooms yet.')).toBeVisible();

  await ana.page.goto(`${room.path}/settings`);
  await ana.page.getByRole('radio', { name: /Open Anyone/ }).click();
  await button(ana.page, 'Make it open').click();
  await expect.poll(async () => (await ben.api(routes.listOpenRooms)).items).toHaveLength(1);
  const social = { kind: 'room', name: 'Social', description: 'Lunch and football', open: true } as const;
  await ana.api(routes.createConversation, { body: social });

  await button(page, 'Back').click();
  await button(page, 'New').click();
  await page.getByRole('button', { name: 'Browse rooms' }).click();
  const joinButtons = page.getByRole('button', { name: /^Join / });
  await expect(joinButtons).toHaveCount(2);
  await expectAccessible(page);
  await page.getByRole('searchbox', { name: 'Search rooms' }).fill('dispach');
  await expect(joinButtons).toHaveCount(1);
  await button(page, 'Join Dispatch').click();
  await expect(chatOn(page).line('Van 2 is back')).toBeVisible();
  await expect(ana.page.getByText('Members (2)')).toBeVisible();

  await button(page, 'Room settings').click();
  await toggle(page, 'Favourite').click();
  await page.getByRole('button', { name: 'Add people' }).click();
  await page.getByRole('checkbox', { name: mei.name }).click();
  await button(page, 'Add').click();
  await expect(ana.page.getByText('Members (3)')).toBeVisible();
  await expect(button(page, 'Remove Mei Lin')).toBeHidden();
  expect(await ben.api(routes.getConversation, { params: room.params })).toMatchObject({ favourite: true });
});

test('new people land in an announcement room, whose voice passes with its ownership @wide', async ({ person }) => {
  const ana = await person('Ana Silva', { blank: true });
  const { page } = ana;
  await page.goto('/app/messages/new-room');
  await page.getByLabel('Room name').fill('News');
  await toggle(page, 'Announcement room').click();
  await toggle(page, 'New people join automatically').click();
  await expectAccessible(page);
  await button(page, 'Create room').click();
  await chatOn(page).send('Closed on Friday');

  const ben = await person('Ben Okafor');
  const bens = chatOn(ben.page);
  await listRow(ben.page, 'News').click();
  await expect(bens.line('Closed on Friday')).toBeVisible();
  await expect(bens.input).toBeHidden();

  await button(page, 'Room settings').click();
  await button(page, 'Hand over ownership').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Ben Okafor' }).click();
  await button(page, 'Hand over').click();
  await expect(page.getByText('Private room · Only the owner posts')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  await bens.send('Open on Monday');

  await button(ben.page, 'Room settings').click();
  await toggle(ben.page, 'New people join automatically').click();
  await expect(toggle(ben.page, 'New people join automatically')).toBeHidden();
  await toggle(ben.page, 'Announcement room').click();
  await expect(page.getByText('Private room', { exact: true })).toBeVisible();
});

test('creating a room again after a lost reply makes one room @wide', async ({ person }) => {
  const { page, api } = await person('Ana Silva', { blank: true });
  await page.goto('/app/messages/new-room');
  await page.getByLabel('Room name').fill('Dispatch');
  await page.route(`**${routes.createConversation.path}`, async (route) => {
    if (route.request().method() !== 'POST') return route.fallback();
    await route.fetch();
    await route.abort();
  });
  await button(page, 'Create room').click();
  await expect(page.getByText('The server could not be reached')).toBeVisible();
  await page.unroute(`**${routes.createConversation.path}`);
  await button(page, 'Create room').click();
  await expect(chatOn(page).input).toBeVisible();
  expect((await api(routes.listConversations)).items).toHaveLength(1);
});
