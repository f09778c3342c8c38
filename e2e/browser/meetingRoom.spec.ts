import { routes } from '@bpc/protocol';
import { expect, type Page } from '@playwright/test';
import { expectAccessible } from '../support/accessibility';
import { expectReleased } from '../support/calls';
import { test } from '../support/fixtures';
import {
  attendee,
  holdMeeting,
  joinByLink,
  knock,
  meetingRoom,
  roomButton,
  roomSwitch,
  tileOf,
  visitor,
} from '../support/meetings';

const liveCameras = (page: Page) =>
  page.evaluate(
    () => window.media.tracks.filter(({ kind, readyState }) => kind === 'video' && readyState === 'live').length,
  );

test('two colleagues and a guest see, hear, share, mark up, drop and record, peer to peer @wide', async ({
  team,
  browsers,
}) => {
  test.slow();
  await holdMeeting(team, browsers);
});

test('on Basic nobody can record, and a guest chats, reloads, is removed and is refused @phone', async ({
  team,
  browsers,
}) => {
  test.slow();
  const [{ page: host, api }, { page: guest }] = await Promise.all([attendee(team, 'Ana Silva'), visitor(browsers)]);
  await api(routes.purchasePlan, { body: { plan: 'basic' } });
  const meeting = await api(routes.createMeeting, { body: { title: 'Quote review' } });
  await Promise.all([joinByLink(host, meeting), knock(guest, meeting, 'Gus <b>Lind</b>')]);
  await expect(roomSwitch(host, 'Share screen')).toBeVisible();
  await expect(roomSwitch(host, 'Record')).toHaveCount(0);

  await test.step('the bar says who waits while the host reads messages', async () => {
    await roomButton(host, 'Minimise meeting').click();
    await expect(host.getByRole('tab', { name: /^Messages/ })).toBeVisible();
    await host.getByRole('button', { name: 'Back to meeting: 1 waiting · Quote review' }).click();
    await roomButton(host, 'Admit Gus <b>Lind</b>').click();
  });

  const tile = tileOf(host, 'Gus <b>Lind</b>');
  await test.step('a reload keeps the place, and turns nothing back on', async () => {
    await expect(tile.locator('video')).toHaveJSProperty('readyState', 4);
    await roomSwitch(guest, 'Mute').click();
    await roomSwitch(guest, 'Camera').click();
    await expect(tile.getByRole('img', { name: 'Muted' })).toBeVisible();
    await expect(tile.locator('video')).toHaveCount(0);
    expect(await liveCameras(guest)).toBe(0);
    await expectAccessible(host);
    await guest.reload();
    await expect(tileOf(guest, 'Ana Silva').locator('video')).toHaveJSProperty('readyState', 4);
    await expect(roomSwitch(guest, 'Mute')).toBeChecked();
    expect(await liveCameras(guest)).toBe(0);
    await roomSwitch(guest, 'Camera').click();
    await expect(tile.locator('video')).toHaveJSProperty('readyState', 4);
  });

  await test.step('chat', async () => {
    const field = guest.getByRole('textbox', { name: 'Message everyone' });
    await roomButton(guest, 'Chat').click();
    await field.fill('Is <i>Thursday</i> fine?');
    await roomButton(guest, 'Send').click();
    await expect(field).toHaveValue('');
    await roomButton(host, 'Chat, 1 new').click();
    await expect(meetingRoom(host).getByRole('log')).toContainText('Is <i>Thursday</i> fine?');
  });

  await test.step('removed, refused, cancelled and a wrong link', async () => {
    await roomButton(host, 'Participants (2)').click();
    await roomButton(host, 'Remove Gus <b>Lind</b>').click();
    await roomButton(host, 'Remove').click();
    await expect(guest.getByText('The host has removed you from this meeting.')).toBeVisible();
    await expectReleased(guest);
    await guest.evaluate(() => sessionStorage.clear());
    await knock(guest, meeting, 'Gus again');
    await roomButton(host, 'Refuse Gus again').click();
    await expect(guest.getByText('The host did not let you in.')).toBeVisible();
    await roomButton(host, 'Leave').click();
    await host.keyboard.press('Escape');
    await expect(roomButton(host, 'Leave meeting')).toBeHidden();
    await expect(roomButton(host, 'Leave')).toBeFocused();
    await host.keyboard.press('Enter');
    await roomButton(host, 'Leave meeting').click();
    await expectReleased(host);

    const calledOff = await api(routes.createMeeting, { body: { title: 'Called off' } });
    await api(routes.cancelMeeting, { params: calledOff });
    await guest.goto(calledOff.joinUrl);
    await expect(guest.getByText('This meeting was cancelled.')).toBeVisible();
    await guest.goto(`${meeting.joinUrl}x`);
    await expect(guest.getByText('This link leads to no meeting')).toBeVisible();
  });
});
