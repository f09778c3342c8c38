import { randomUUID } from 'node:crypto';
import { routes } from '@bpc/protocol';
import { expect } from '@playwright/test';
import { expectAccessible } from '../support/accessibility';
import { chatOn, roomOf, threadOn } from '../support/chat';
import { test } from '../support/fixtures';

test('links and pins open old messages among their neighbours @wide', async ({ team, colleague }) => {
  const account = await colleague('Ana Silva');
  const ben = await colleague('Ben Okafor');
  const room = await roomOf(account, ben);
  await room.postNotes(ben, 30);
  const code = await room.post(ben, 'The gate code is 4711');
  for (let number = 1; number <= 90; number++) await room.post(ben, `Later ${number}`);
  await account.api(routes.markAllRead);
  const { page } = await team.anotherDevice(account, { blank: true });
  const chat = chatOn(page);
  await page.goto(`${room.path}?message=${code.id}`);
  await expect(chat.line(code.body)).toBeInViewport();
  await expect(chat.line('Later 1')).toBeInViewport();
  await expect(page).toHaveURL(room.path);

  await ben.api(routes.pinMessage, { params: { id: code.id } });
  await expect(page.getByText('2 members · 1 pinned')).toBeVisible();
  const pins = page.getByRole('dialog');
  for (let round = 0; round < 2; round++) {
    await chat.jump.click();
    await expect(chat.line('Later 90')).toBeInViewport();
    await page.getByRole('button', { name: 'Pinned messages, 1' }).click();
    await pins.getByRole('button', { name: /gate code/ }).click();
    await expect(chat.line(code.body)).toBeInViewport();
  }

  await page.getByRole('button', { name: 'Pinned messages, 1' }).click();
  await expect(pins.getByText(code.body)).toBeVisible();
  await ben.api(routes.editMessage, { params: { id: code.id }, body: { body: 'The gate code is 1234' } });
  await expect(pins.getByText('The gate code is 1234')).toBeVisible();
  await expectAccessible(page);
  await pins.getByRole('button', { name: 'Unpin' }).click();
  await expect(pins.getByText('Nothing is pinned here.')).toBeVisible();
});

test('a link to a reply in an open room offers to join, then opens the thread there @phone', async ({
  person,
  colleague,
}) => {
  const ana = await person('Ana Silva', { blank: true });
  const ben = await colleague('Ben Okafor');
  const room = await roomOf(ben);
  await ben.api(routes.updateRoom, { params: room.params, body: { open: true } });
  const root = await room.post(ben, 'Plans for Monday');
  const replies = [];
  for (let number = 1; number <= 70; number++) replies.push(await room.reply(ben, root, `Step ${number}`));
  const thread = threadOn(ana.page);
  await ana.page.goto(`${room.path}?message=${replies[9]!.id}`);
  await ana.page.getByRole('button', { name: 'Join room' }).click();
  await expect(thread.line('Step 10')).toBeInViewport();
  await thread.pane.getByRole('button', { name: /^Jump to latest/ }).click();
  await expect(thread.line('Step 70')).toBeInViewport();
  await ana.page.goBack();
  await expect(chatOn(ana.page).line('You joined')).toBeVisible();
  await expect(thread.pane).toBeHidden();
  await expect(ana.page).toHaveURL(room.path);
});

test('a link to what is missing, private or elsewhere says so @wide', async ({ person, colleague }) => {
  const ana = await person('Ana Silva', { blank: true });
  const ben = await colleague('Ben Okafor');
  const [room, other, closed] = [await roomOf(ana, ben), await roomOf(ana, ben), await roomOf(ben)];
  await room.post(ben, 'Morning');
  for (const { id } of [{ id: randomUUID() }, await closed.post(ben, 'Private'), await other.post(ben, 'Elsewhere')]) {
    await ana.page.goto(`${room.path}?message=${id}&thread=${id}`);
    await expect(ana.page.getByText('That message could not be found.')).toBeVisible();
    await expect(ana.page.getByText('This thread could not be found.')).toBeVisible();
    await expect(chatOn(ana.page).history.getByRole('article')).toHaveText([/Morning/]);
  }
});
