import { routes } from '@bpc/protocol';
import { expect } from '@playwright/test';
import { expectAccessible } from '../support/accessibility';
import { chatOn, roomOf } from '../support/chat';
import { button } from '../support/entry';
import { test } from '../support/fixtures';
import { holdFingerOn, holdMouseOn } from '../support/messageActions';

test('messages are scheduled, changed, sent early and deleted', async ({ person, hasTouch }) => {
  const ana = await person('Ana Silva', { blank: true });
  const ben = await person('Ben Okafor', { blank: true });
  const room = await roomOf(ana, ben);
  const { page } = ana;
  const { input, sendButton } = chatOn(page);
  const choose = (time: string) => page.getByRole('dialog').getByText(time, { exact: true }).click();
  const scheduled = async () => (await ana.api(routes.listScheduled)).items;
  await Promise.all([page.goto(room.path), ben.page.goto(room.path)]);

  await input.pressSequentially('Morning @ben');
  await page.getByRole('option').click();
  await ana.goOffline();
  await expect(page.getByText(/^Offline/).last()).toBeVisible();
  await button(page, 'Formatting and more').click();
  await button(page, 'Send later').click();
  await expect(page.getByText('Scheduling needs a connection. Your text is kept.')).toBeVisible();
  await ana.goOnline();
  await expect(page.getByText(/^Offline/)).toHaveCount(0);
  await (hasTouch ? holdFingerOn(sendButton) : holdMouseOn(sendButton));
  await choose('In an hour');
  await expect(input).toHaveValue('');
  await input.pressSequentially('Never mind /la');
  await page.getByRole('option').click();
  await choose('In 20 minutes');
  await expect(page.getByText(/^2 scheduled/)).toBeVisible();
  await page.getByRole('link', { name: /^2 scheduled/ }).click();
  await expect(page).toHaveURL(/\/app\/messages\/scheduled$/);
  await expectAccessible(page);

  await button(page, 'Delete').first().click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(button(page, 'Edit')).toHaveCount(1);
  await button(page, 'Edit').click();
  await page.keyboard.type(', call me');
  await button(page, 'Save').click();
  const [before] = await scheduled();
  await button(page, 'Change time').click();
  await choose('In 20 minutes');
  await expect.poll(async () => (await scheduled())[0]!.sendAt < before!.sendAt).toBe(true);
  expect(await room.bodies()).toEqual([]);
  await button(page, 'Send now').click();
  await expect(page.getByText('Nothing is scheduled.')).toBeVisible();
  await expect(chatOn(ben.page).line('Morning @Ben Okafor, call me')).toBeVisible();
  expect(await room.bodies()).toEqual([`Morning <@${ben.id}>, call me`]);
});

test('a message that could not go out says why, live @phone', async ({ person, colleague }) => {
  const ana = await person('Ana Silva', { blank: true });
  const ben = await colleague('Ben Okafor');
  const room = await roomOf(ben, ana);
  const { params } = room;
  await ana.page.goto('/app/messages/scheduled');
  await expect(ana.page.getByText('Nothing is scheduled.')).toBeVisible();
  const after = (ms: number) => new Date(Date.now() + ms).toISOString();
  const { id } = await ana.api(routes.scheduleMessage, { params, body: { body: 'Too late', sendAt: after(600_000) } });
  await expect(ana.page.getByText('Too late')).toBeVisible();
  await ana.api(routes.cancelScheduled, { params: { id } });
  await expect(ana.page.getByText('Too late')).toBeHidden();

  // The room must close between the booking and its time. Where the machine is too slow for that, try again.
  const setArchived = (archived: boolean) => ben.api(routes.updateRoom, { params, body: { archived } });
  await expect(async () => {
    await setArchived(false);
    await ana.api(routes.scheduleMessage, { params, body: { body: 'Too late', sendAt: after(1000) } });
    await setArchived(true);
    expect((await ana.api(routes.listScheduled)).items).toHaveLength(1);
  }).toPass();
  await expect(ana.page.getByText(/^Not sent\. .*archived/)).toBeVisible();
});
