import { createRequire } from 'node:module';
import { routes } from '@bpc/protocol';
import { expect, type Page } from '@playwright/test';
import { type Demo, fillDemo } from '../../scripts/demo/fill';
import { startRadicale } from '../../scripts/testing/radicale';
import { expectAccessible } from '../support/accessibility';
import { callScreen, incomingCall, press } from '../support/calls';
import { button, signIn } from '../support/entry';
import { test } from '../support/fixtures';
import { joinByLink, roomButton } from '../support/meetings';
import { untilLive } from '../support/network';

// The app is no ES module, so Playwright loads its files only this way.
const load = createRequire(import.meta.url);
const { tabOf } = load('../../app/src/config/screens.ts');
const tabs: Record<string, { screens: Record<string, string> }> = load('../../app/src/navigation/addresses.ts')
  .addresses.screens.Home.screens;
const stranger = '+12025550149';

/** The app's own addresses, with their parameters filled from the demo. */
function addressesIn(demo: Demo, integrationId: string): Record<string, string> {
  const params: Record<string, string | undefined> = {
    conversationId: demo.conversations.larkspur,
    callId: demo.calls.voicemail,
    contactId: Object.values(demo.contacts)[0],
    meetingId: demo.meetings.upcoming,
    faxId: demo.faxes.received,
    taskId: demo.tasks.open,
    userId: demo.people.theo.id,
    number: encodeURIComponent(stranger),
    provider: 'espocrm',
    integrationId,
  };
  const fill = (pattern: string) =>
    pattern.replace(/:(\w+)/g, (_, name) => {
      expect(params).toHaveProperty(name);
      return params[name]!;
    });
  const patterns = Object.values(tabs).flatMap(({ screens }) => Object.entries(screens));
  const filled = Object.fromEntries(patterns.map(([name, pattern]) => [name, fill(pattern)]));
  return { ...filled, TextThread: `${filled.TextThread}?with=${params.number}` };
}

/** Axe finds nothing in either theme. With `SCREENSHOTS=FOLDER`, each look is also saved there. */
function examine(page: Page, name: string) {
  return test.step(name, async () => {
    await expect(page.getByRole('heading').first()).toBeVisible();
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.evaluate(() => new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn))));
      await expectAccessible(page);
      const path = `${process.env.SCREENSHOTS}/${test.info().project.name}-${colorScheme}-${name}.png`;
      if (process.env.SCREENSHOTS) await page.screenshot({ path });
    }
  });
}

test('every screen is accessible, light and dark', async ({ privateServer, browsers }) => {
  test.setTimeout(15 * 60_000);
  const server = await privateServer({ settings: { OUTBOUND_ALLOW: '127.0.0.1' } });
  const { page } = await browsers.open({ baseURL: server.url, permissions: ['microphone', 'camera'] });
  await page.goto(await server.setUpLink());
  await examine(page, 'SetUp');

  const demo = await fillDemo(server, { timeZone: 'UTC' });
  const { maya } = demo.people;
  const radicale = await startRadicale();
  const connecting = maya.call(routes.connectCrm, { body: { provider: 'carddav', ...radicale.connection } });
  const addresses = addressesIn(demo, (await connecting.finally(() => radicale.stop())).id);
  expect(Object.keys(addresses).sort()).toEqual(Object.keys(tabOf).sort());
  await server.cli('carrier', 'text', '--from', stranger, '--to', maya.number, '--body', 'Are you open on Saturday?');
  const meeting = await maya.call(routes.getMeeting, { params: { id: demo.meetings.upcoming } });
  const invitation = await maya.call(routes.invitePerson, {
    body: { email: 'new@example.com', displayName: 'Noor Haddad' },
  });
  await maya.call(routes.updateMe, { body: { preferences: { alertFor: 'nothing' } } });

  for (const [name, url] of Object.entries({
    Invitation: invitation.inviteUrl,
    Join: meeting.joinUrl,
    NotFound: '/app/nowhere',
    SignIn: '/',
  })) {
    await page.goto(url);
    await examine(page, name);
  }
  await page.getByLabel('Work email').fill(maya.email);
  await button(page, 'Continue').click();
  await expect(page.getByLabel('Password', { exact: true })).toBeVisible();
  await examine(page, 'Password');
  await page.goto('/');
  await signIn(page, maya);
  await untilLive(page);

  await server.cli('carrier', 'ring', '--from', stranger, '--to', maya.number);
  await press(page, 'Accept');
  await expect(callScreen(page).getByRole('timer')).toBeVisible();
  await examine(page, 'ActiveCall');
  await press(page, 'End call');
  await server.cli('carrier', 'ring', '--from', stranger, '--to', maya.number);
  await expect(incomingCall(page)).toBeVisible();
  await examine(page, 'IncomingCall');
  await press(page, 'Decline');

  for (const [name, address] of Object.entries(addresses)) {
    await page.goto(`/app/${address}`);
    await untilLive(page);
    await examine(page, name);
    await expect(page.getByRole('heading', { name: 'Page not found' })).toBeHidden();
  }

  await joinByLink(page, meeting);
  await examine(page, 'MeetingRoom');
  await roomButton(page, 'Leave').click();
  await roomButton(page, 'End for all').click();
  await page.goto('/app/');
  await server.cli('org', 'set', demo.orgId, '--status', 'cancelled');
  await expect(page.getByText('Your organisation has no active plan')).toBeVisible();
  await examine(page, 'NoPlan');
});
