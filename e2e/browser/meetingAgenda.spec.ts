import { readFile } from 'node:fs/promises';
import { routes } from '@bpc/protocol';
import { expect } from '@playwright/test';
import { expectAccessible } from '../support/accessibility';
import { chatOn, roomOf } from '../support/chat';
import { button } from '../support/entry';
import { test } from '../support/fixtures';

const inZone = (timezoneId: string) => ({ blank: true, browser: { timezoneId, locale: 'en-GB' } });

test('schedule from a conversation, edit and cancel, seen in two time zones @wide', async ({ person }) => {
  const ada = await person('Ada Okafor', inZone('Europe/London'));
  const mei = await person('Mei Lin', inZone('Asia/Tokyo'));
  const shifts = [1, 2, 3, 4, 5].map((day) => ({ day, from: '09:00', to: '17:00' }));
  const room = await roomOf(ada, mei);
  await Promise.all([ada, mei].map(({ page }) => page.goto(room.path)));
  const { page } = ada;
  const cardOf = (reader: typeof ada, name: string) =>
    chatOn(reader.page).history.getByRole('group', { name, exact: true });

  await chatOn(page).input.fill('/meet');
  await page.getByRole('option', { name: /Schedule meeting/ }).click();
  await page.getByLabel('Start', { exact: true }).fill('2020-01-06T10:00');
  await page.getByLabel('Duration (minutes)').fill('5');
  await page.getByLabel('Guest emails').fill('gus@guest.example, hal');
  await button(page, 'Schedule').click();
  await expect(page.getByRole('alert')).toContainText([
    'Enter a title.',
    'Choose a time in the future.',
    'from 15 to 480 minutes',
    '“hal” is not an email address.',
  ]);
  await expect(page.getByText(/Up to 8 people.*Janus/)).toBeVisible();

  await mei.api(routes.setHours, { body: { timeZone: 'Asia/Tokyo', shifts } });
  await page.getByLabel('Title').fill('Budget');
  await page.getByLabel('Start', { exact: true }).fill('2040-01-10T10:00');
  await page.getByLabel('Duration (minutes)').fill('45');
  await page.getByLabel('Guest emails').fill('gus@guest.example');
  await button(page, 'Invite colleagues').click();
  await page.getByRole('checkbox', { name: /Mei Lin/ }).click();
  await button(page, 'Done').click();
  await expect(page.getByText('Off duty then: Mei Lin.')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Schedule').click();
  await expect(cardOf(ada, 'Budget')).toContainText('10:00 – 10:45');
  await expect(cardOf(mei, 'Budget')).toContainText('19:00 – 19:45');
  await expect(cardOf(mei, 'Budget').getByRole('button', { name: 'Join' })).toBeVisible();

  await cardOf(ada, 'Budget').getByRole('button', { name: 'Details' }).click();
  await button(page, 'Edit meeting').click();
  await page.getByLabel('Title').fill('Budget review');
  await page.getByLabel('Start', { exact: true }).fill('2040-01-10T07:00');
  await button(page, 'Save').click();
  const card = cardOf(mei, 'Budget review');
  await expect(card).toContainText('16:00 – 16:45');

  const download = page.waitForEvent('download');
  await button(page, 'Add to calendar').click();
  expect(await readFile(await (await download).path(), 'utf8')).toContain('DTSTART:20400110T070000Z');
  await expectAccessible(page);

  await button(page, 'Cancel meeting').click();
  await button(page, 'Yes, cancel it').click();
  await expect(card).toContainText('Cancelled');
  await expect(card.getByRole('button', { name: 'Join' })).toHaveCount(0);
  await expect(page.getByText('No upcoming meetings.')).toBeVisible();
  await page.getByRole('tab', { name: 'Past' }).click();
  await expect(page.getByRole('button', { name: /Budget review.*Cancelled/ })).toBeVisible();
});
