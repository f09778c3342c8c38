import { routes } from '@bpc/protocol';
import { expect } from '@playwright/test';
import { expectAccessible } from '../support/accessibility';
import { chatOn, roomOf } from '../support/chat';
import { test } from '../support/fixtures';

test('messages arrive live, and queued ones go out in order, also after a reload', async ({ person }) => {
  const ana = await person('Ana Silva', { blank: true });
  const ben = await person('Ben Okafor');
  const room = await roomOf(ana, ben);
  const [anas, bens] = [chatOn(ana.page), chatOn(ben.page)];
  await ana.page.goto(room.path);

  await anas.send('Hello');
  await expect(ben.page.getByLabel('Messages, 1 unread')).toBeVisible();
  await ben.page.getByText('Dispatch', { exact: true }).click();
  await expect(bens.line('Hello')).toBeVisible();
  await expect(bens.line('New')).toBeVisible();
  await bens.send('Hello, Ana');
  await expect(anas.line('Hello, Ana')).toBeVisible();
  await expect(anas.line('New')).toBeHidden();

  await ana.goOffline();
  await expect(ana.page.getByText('Offline', { exact: true }).last()).toBeVisible();
  await anas.send('First');
  await anas.send('Second');
  await anas.input.fill('Half a thought');
  await expect(anas.clocks).toHaveCount(2);
  await expectAccessible(ana.page);

  // The page itself loads again, while the rest of the server stays out of reach.
  await ana.context.route(/^https?:\/\/[^/]+\/(?!app\/)/, (route) => route.abort());
  await ana.context.setOffline(false);
  await ana.page.reload();
  await expect(anas.clocks).toHaveCount(2);
  await expect(anas.input).toHaveValue('Half a thought');
  await room.post(ben, 'Meanwhile');

  await ana.context.unrouteAll();
  await ana.goOnline();
  await expect(anas.clocks).toHaveCount(0);
  await expect(anas.line('Meanwhile')).toBeVisible();
  await expect(bens.line('Second')).toBeVisible();
  expect(await room.bodies()).toEqual(['Hello', 'Hello, Ana', 'Meanwhile', 'First', 'Second']);
});

test('refused text can be retried, edited or copied, and is never lost @phone', async ({ person, colleague }) => {
  const ben = await colleague('Ben Okafor');
  const ana = await person('Ana Silva', {
    blank: true,
    browser: { permissions: ['clipboard-read', 'clipboard-write'] },
  });
  const { page } = ana;
  const room = await roomOf(ben, ana);
  const chat = chatOn(page);
  const setArchived = (archived: boolean) => ben.api(routes.updateRoom, { params: room.params, body: { archived } });
  await page.goto(room.path);
  await expect(chat.line('This is the start of Dispatch.')).toBeVisible();

  await ana.goOffline();
  await chat.send('Van 2 is late');
  await chat.input.fill('A draft');
  await setArchived(true);
  await ana.goOnline();
  await expect(chat.history.getByRole('alert')).toHaveText(/^Not sent\..*archived/);
  await expect(page.getByText('This room is archived and read-only.')).toBeVisible();
  await expect(chat.input).toBeHidden();
  await expectAccessible(page);

  await setArchived(false);
  await expect(chat.input).toHaveValue('A draft');
  await expect(chat.line('Ben Okafor reopened the room')).toBeVisible();
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect.poll(() => room.bodies()).toEqual(['Van 2 is late']);

  await chat.input.fill('Bad \0 byte');
  await chat.sendButton.click();
  await expect(chat.input).toHaveValue('');
  await chat.input.fill('Typed since');
  await chat.history.getByRole('button', { name: 'Edit' }).click();
  await expect(chat.input).toHaveValue('Typed since\nBad \0 byte');
  await expect(chat.history.getByRole('alert')).toBeHidden();

  await ana.goOffline();
  await chat.send('Too late');
  await chat.input.fill('Last words');
  await ben.api(routes.removeMember, { params: { id: room.id, userId: ana.id } });
  await ana.goOnline();
  await expect(page.getByText('You are not in this conversation.')).toBeVisible();
  await expect(page.getByText('Van 2 is late')).toBeHidden();
  await expect(page.getByText('Last words')).toBeVisible();
  await page.getByRole('button', { name: 'Copy' }).first().click();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe('Too late');
});
