import { routes } from '@bpc/protocol';
import { expect } from '@playwright/test';
import { expectAccessible } from '../support/accessibility';
import { callScreen, incomingCall, press } from '../support/calls';
import { chatOn, roomOf } from '../support/chat';
import { button } from '../support/entry';
import { dawnSettings, evening, offDutyNote } from '../support/evening';
import { test } from '../support/fixtures';
import { untilLive } from '../support/network';

test('set the usual hours and my own, then end, start and pause work @phone', async ({ person, colleague }) => {
  const ada = await person('Ada Okafor', { blank: true });
  const sam = await colleague('Sam Reyes');
  const room = await roomOf(ada, sam);
  const { page } = ada;
  const duty = () => ada.api(routes.getDuty);
  const shiftCount = async () => (await duty()).hours.shifts.length;
  await ada.api(routes.updateMe, { body: { timeZone: 'Europe/Lisbon' } });

  await page.goto('/app/admin/hours');
  await button(page, 'Add a shift on Monday').click();
  await button(page, 'Copy Monday to other days').click();
  await button(page, 'Copy to 4 days').click();
  await button(page, 'Add a holiday').click();
  await page.getByLabel('First day').fill('2020-12-25');
  await page.getByLabel('Name (optional)').fill('Christmas');
  await button(page, 'Add').click();
  await button(page, 'Save').click();
  await expect.poll(shiftCount).toBe(5);

  await page.goto('/app/settings/hours');
  await expect(page.getByText(/usual hours apply/)).toBeVisible();
  await expect(page.getByText('Christmas · Holiday for everyone')).toBeVisible();
  await button(page, 'Remove Monday shift 1').click();
  await button(page, 'Add a shift on Friday').click();
  await page.getByLabel('Start of Friday shift 2').fill('21:00');
  await page.getByLabel('End of Friday shift 2').fill('');
  await button(page, 'Save').click();
  await expect(page.getByText(/need correcting/)).toBeVisible();
  await page.getByLabel('End of Friday shift 2').fill('02:00');
  await expect(page.getByText('Ends on Saturday')).toBeVisible();
  await page.getByRole('button', { name: /^Cover colleague/ }).click();
  await page.getByRole('button', { name: /Sam Reyes/ }).click();
  await page.getByRole('switch', { name: /^Let urgent/ }).click();
  await page.getByLabel('Auto-reply to texts').fill('Back at nine.');
  await button(page, 'Add a room').click();
  await button(page, 'Dispatch').click();
  await expectAccessible(page);

  // Neither leaving by mistake nor a change from another device loses the form.
  await button(page, 'Back').click();
  await button(page, 'Cancel').click();
  await ada.api(routes.tapDuty, { body: { action: 'end' } });
  await expect(button(page, 'Start work now')).toBeVisible();
  await button(page, 'Save').click();
  await expect.poll(duty).toMatchObject({
    followsUsual: false,
    allowUrgent: false,
    alwaysThrough: { rooms: [room.id] },
    hours: {
      coverUserId: sam.id,
      autoReply: 'Back at nine.',
      shifts: [{ day: 2 }, { day: 3 }, { day: 4 }, { day: 5 }, { day: 5, from: '21:00', to: '02:00' }],
    },
  });
  await expect(button(page, 'Save')).not.toHaveAttribute('aria-busy', 'true');
  await button(page, 'Use the usual hours').click();
  await button(page, 'Save').click();
  await expect.poll(duty).toMatchObject({ followsUsual: true, hours: { coverUserId: sam.id } });

  await page.goto('/app/messages');
  const zone = page.getByRole('region', { name: 'Time zone' });
  await expect(zone).toContainText('still follow Lisbon time');
  expect((await duty()).hours.timeZone).toBe('Europe/Lisbon');
  await button(page, 'Use UTC time').click();
  await expect(zone).toBeHidden();
  expect((await duty()).hours.timeZone).toBe('UTC');

  // With no shifts, no real shift can start or end under the rest of the test.
  await ada.api(routes.setHours, { body: { timeZone: 'UTC', shifts: [] } });
  await expect(page.getByText('On duty', { exact: true })).toBeVisible();
  await button(page, 'End work').click();
  await expect(page.getByText('Off duty until you start work')).toBeVisible();
  await expect(button(page, 'Settings').getByRole('img', { name: 'Off duty' })).toBeVisible();
  await button(page, 'Start work now').click();
  await page.getByRole('button', { name: /^On duty/ }).click();
  await page.getByRole('button', { name: /^Pause for 1 hour/ }).click();
  await expect(page.getByText(/^Paused until/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Resume').click();
  await expect(button(page, 'End work')).toBeVisible();
});

test('an evening and a morning: quiet, held and urgent messages, a covered call, then the summary @wide', async ({
  privateServer,
  newTeam,
}) => {
  const server = await privateServer({ settings: dawnSettings });
  const played = await evening(newTeam(server));
  const { ada, priya, sam, chat, back, params } = played;
  const { note, urgent } = offDutyNote(ada.page);
  await expect(note).toContainText(/Priya is off until \w+day 9:00\sAM/);
  await expect(ada.page.getByText(/^Off duty · .* local time$/)).toBeVisible();
  await chat.send('Invoice 2291 has gone out.');

  await played.sendHeld('Can you look at the quote?');
  expect((await ada.api(routes.listScheduled)).items).toMatchObject([{ sendAt: back.toISOString() }]);

  await played.markUrgent('The alarm is ringing');
  await expect(note).toContainText('Sam Reyes is covering.');
  await expect(urgent).toContainText('3 left');
  await expectAccessible(ada.page);
  await ada.goOffline();
  await expect(ada.page.getByText('Offline', { exact: true })).toBeVisible();
  await chat.sendButton.click();
  await expect(chat.line('Urgent')).toBeVisible();
  await ada.goOnline();
  const marks = async () =>
    (await priya.api(routes.listMessages, { params, query: {} })).items.map(({ urgentFor }) => urgentFor ?? []);
  await expect.poll(marks).toEqual([[], [priya.id]]);

  await played.coveredCall();
  await expect(callScreen(ada.page)).toContainText('Covering for Priya Nair');
  await press(sam.page, 'End call');
  await expect(callScreen(ada.page)).toBeHidden();
  await priya.page.goto('/app/calls');
  await expect(priya.page.getByText('Answered by Sam Reyes, your cover')).toBeVisible();

  await untilLive(priya.page);
  await ada.page.getByRole('button', { name: 'Call Priya Nair' }).click();
  await expect(ada.page.getByRole('dialog')).toContainText('You have 2 left today.');
  await press(ada.page, 'Call anyway');
  await expect(incomingCall(priya.page)).toContainText('Urgent call');
  await press(ada.page, 'End call');

  await priya.api(routes.updateDuty, { body: { allowUrgent: false } });
  await sam.api(routes.tapDuty, { body: { action: 'end' } });
  await ada.page.goto((await roomOf(ada, priya, sam)).path);
  await chatOn(ada.page).input.fill(`<@${priya.id}> and <@${sam.id}>, the van is back`);
  await expect(note).toContainText('2 people are off duty');
  await expect(note).toContainText('Priya has turned urgent messages and calls off.');
  await urgent.click();
  await expect(note).toContainText('This message can alert Sam now.');
  await urgent.click();
  await chatOn(ada.page).sendButton.click();
  await expect.poll(async () => (await priya.api(routes.listActivity, { query: {} })).items).toHaveLength(1);

  const { page } = priya;
  const link = button(page, /^While you were away/);
  await page.goto('/app/messages');
  await untilLive(page);
  await expect(link).toBeHidden();
  await played.dawn(server);
  await expect(link).toContainText('3 things need you');
  await link.click();
  const direct = button(page, /^Ada Okafor · 3 messages, Urgent, Can you look at the quote\?/);
  const mention = button(page, /^Ada Okafor in Dispatch, .*the van is back/);
  const missed = button(page, /^Ada Okafor · missed call/);
  const covered = button(page, /^Ada Okafor, Answered by Sam Reyes/);
  for (const item of [direct, mention, missed, covered]) await expect(item).toBeVisible();
  await expectAccessible(page);

  await direct.click();
  await expect(chatOn(page).line('Invoice 2291 has gone out.')).toBeVisible();
  await expect(link).toContainText('2 things need you');
  await page.goBack();
  await expect(mention).toBeVisible();
  await expect(direct).toBeHidden();

  // Read on another device.
  await priya.api(routes.markAllRead);
  await expect(mention).toBeHidden();
  await expect(button(page, /^Call back Ada Okafor/)).toBeVisible();
  await button(page, 'Done').click();
  await expect(link).toBeHidden();
  expect((await priya.api(routes.getAway)).items).toEqual([]);
});
