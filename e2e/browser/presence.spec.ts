import { routes } from '@bpc/protocol';
import { expect } from '@playwright/test';
import { expectAccessible } from '../support/accessibility';
import { chatOn, roomOf } from '../support/chat';
import { button } from '../support/entry';
import { test } from '../support/fixtures';
import { untilLive } from '../support/network';
import { listRow } from '../support/rooms';

test('a profile card follows presence across two devices, and leads to a chat @wide', async ({ person, team }) => {
  const ana = await person('Ana Silva', { blank: true });
  const ben = await person('Ben Okafor');
  await ben.api(routes.updateMe, { body: { timeZone: 'Asia/Kolkata' } });
  const room = await roomOf(ana, ben);
  await ana.page.clock.setFixedTime('2027-01-04T20:00:00Z');
  await ana.page.goto(`${room.path}/settings`);
  await ana.page.getByRole('button', { name: ben.email }).click();
  const card = ana.page.getByRole('dialog', { name: 'Ben Okafor' });
  await expect(card.getByRole('img', { name: 'Available' })).toBeVisible();
  await expect(card.getByText(/^Tuesday,? 0?1:30/)).toBeVisible();

  const { page, context } = await team.anotherDevice(ben);
  await button(page, 'Settings').click();
  await expect(page.getByRole('radio', { name: 'Available' })).toBeChecked();
  await ben.context.close();
  await page.getByRole('radio', { name: 'Busy' }).click();
  await expect(card.getByRole('img', { name: 'Busy' })).toBeVisible();

  await page.getByRole('button', { name: 'Set a status' }).click();
  await page.getByRole('textbox', { name: 'Status' }).fill('On site');
  await page.getByRole('radio', { name: 'In 4 hours' }).click();
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(card.getByText('On site')).toBeVisible();
  await expect(card.getByText(/^Until /)).toBeVisible();
  await expectAccessible(ana.page);

  await page.getByRole('button', { name: 'On site' }).click();
  await expect(page.getByRole('radio', { name: 'As before' })).toBeChecked();
  await button(page, 'Clear status').click();
  await expect(card.getByText('On site')).toBeHidden();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expectAccessible(page);
  await context.close();
  await expect(card.getByRole('img', { name: 'Offline' })).toBeVisible();

  await card.getByRole('button', { name: 'Message', exact: true }).click();
  await expect(card).toBeHidden();
  await chatOn(ana.page).send('Call me');
  await expect(listRow(ana.page, 'Ben Okafor')).toHaveAccessibleName(/, Offline$/);
  const header = ana.page.getByRole('button', { name: 'View the profile of Ben Okafor' });
  await expect(header.locator('..')).toContainText('Offline');
  await header.click();
  await expect(card).toBeVisible();
  const { items } = await ben.api(routes.listConversations);
  expect(items).toContainEqual(expect.objectContaining({ kind: 'direct', memberCount: 2 }));
});

test('typing shows to the others until the message comes, or the typing stops @wide', async ({ person }) => {
  const ana = await person('Ana Silva');
  const ben = await person('Ben Okafor');
  const room = await roomOf(ana, ben);
  await room.post(ana, 'Who drives?');
  await ana.page.clock.install();
  for (const { page } of [ana, ben]) {
    await page.goto(room.path);
    await chatOn(page).line('Who drives?').waitFor();
    // A signal is lost on anyone who is still connecting.
    await untilLive(page);
  }
  const bens = chatOn(ben.page);
  const typing = ana.page.getByText('Ben is typing…');
  await bens.input.pressSequentially('I');
  await expect(typing).toBeVisible();
  await expect(ben.page.getByText('is typing')).toBeHidden();
  await bens.send('I do');
  await chatOn(ana.page).line('I do').waitFor();
  expect(await typing.count()).toBe(0);

  await expect(bens.clocks).toHaveCount(0);
  await bens.input.pressSequentially('But');
  await expect(typing).toBeVisible();
  await ana.page.clock.fastForward(7000);
  await expect(typing).toBeHidden();
});

test('"Seen by" names the readers, and switches off both ways @phone', async ({ person, colleague }) => {
  const ana = await person('Ana Silva', { blank: true });
  const ben = await person('Ben Okafor', { blank: true });
  const others = [await colleague('Mei Lin'), await colleague('Sam Reyes')];
  const room = await roomOf(ana, ben, ...others);
  await room.post(ben, 'Van 2 is back');
  await ben.page.goto(room.path);
  await ana.page.goto(room.path);
  await expect(button(ben.page, 'Seen by Ana')).toBeVisible();
  for (const { api } of others) await api(routes.markAllRead);
  await ben.page.getByRole('button', { name: /^Seen by \w+ and 2 others$/ }).click();
  await expect(ben.page.getByRole('dialog').getByRole('button', { name: '@' })).toHaveCount(3);
  await expectAccessible(ben.page);

  await ben.page.goto('/app/settings');
  await ben.page.getByRole('switch', { name: 'Seen by' }).click();
  await expect.poll(async () => (await ben.api(routes.getMe)).user.preferences.shareSeen).toBe(false);
  await ben.page.goto(room.path);
  await chatOn(ben.page).line('Van 2 is back').waitFor();
  await expect(ben.page.getByText('Seen by')).toBeHidden();

  await chatOn(ana.page).send('Thanks');
  await chatOn(ben.page).line('Thanks').waitFor();
  await expect.poll(() => room.unreadOf(ben)).toBe(0);
  await others[0]!.api(routes.markAllRead);
  await expect(button(ana.page, 'Seen by Mei')).toBeVisible();
});
