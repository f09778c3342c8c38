import { routes } from '@bpc/protocol';
import { type BrowserContext, expect, type Page } from '@playwright/test';
import { expectAccessible, expectAccessibleToast } from '../support/accessibility';
import { chatOn, roomOf } from '../support/chat';
import { test } from '../support/fixtures';
import { untilLive } from '../support/network';
import { notificationsOn, setHidden, withNotifications } from '../support/notifications';
import { holdToasts } from '../support/toasts';

test.use(withNotifications);

/** Gives a way to hand the page's worker a push. */
async function pusherTo(page: Page) {
  const devTools = await page.context().newCDPSession(page);
  const registered = new Promise<string>((resolve) =>
    devTools.on(
      'ServiceWorker.workerRegistrationUpdated',
      ({ registrations: [first] }) => first && resolve(first.registrationId),
    ),
  );
  await devTools.send('ServiceWorker.enable');
  const to = { origin: new URL(page.url()).origin, registrationId: await registered };
  return (note: object) => devTools.send('ServiceWorker.deliverPushMessage', { ...to, data: JSON.stringify(note) });
}

/** Nothing can click the system's tray, so the worker gets the event that a click would give it. */
const tap = (context: BrowserContext, data: object, action = '') =>
  context.serviceWorkers()[0]!.evaluate(`void dispatchEvent(Object.assign(new Event('notificationclick'), {
    notification: { data: ${JSON.stringify(data)}, close() {} },
    action: '${action}',
    waitUntil: (work) => work.catch(() => {}),
  }))`);

test('a toast opens its message, and notifications are offered only once they make sense', async ({
  person,
  colleague,
}) => {
  const ana = await person('Ana Silva', { blank: true, alerts: true });
  const ben = await colleague('Ben Okafor');
  const room = await roomOf(ana, ben);
  const { page } = ana;
  await page.addInitScript(() => {
    Object.defineProperty(Notification, 'permission', { get: () => sessionStorage.getItem('answer') ?? 'default' });
    Notification.requestPermission = async () => (sessionStorage.setItem('answer', 'denied'), 'denied');
  });
  await page.goto('/app/');
  const banner = page.getByRole('region', { name: 'Notifications' });
  await expect(page.getByText('Dispatch')).toBeVisible();
  await expect.poll(() => page.evaluate(async () => (await navigator.serviceWorker.ready).scope)).toMatch(/\/app$/);
  await expect(banner).toBeHidden();

  await untilLive(page);
  await holdToasts(page);
  await room.post(ben, 'The van is at the gate');
  const toast = page.getByRole('alert').getByRole('button');
  await expect(toast).toHaveText(/Ben Okafor in Dispatch.*The van is at the gate/);
  await expect(page).toHaveTitle(/^\(1\) Messages/);
  await expectAccessibleToast(page);
  await toast.click();
  await expect(chatOn(page).line('The van is at the gate')).toBeVisible();
  await expect(page).toHaveTitle(/^Dispatch/);

  await page.goBack();
  await banner.getByRole('button', { name: 'Turn on' }).click();
  await expect(banner).toContainText('Notifications are blocked');
  await expectAccessible(page);
  await banner.getByRole('button', { name: 'Dismiss' }).click();
  await expect(banner).toBeHidden();

  await page.goto('/app/settings');
  await page.getByRole('button', { name: /^Notifications/ }).click();
  await page.getByRole('radio', { name: /^Direct messages and mentions/ }).click();
  await page.getByRole('switch', { name: /^Play a sound/ }).click();
  await expect
    .poll(async () => (await ana.api(routes.getMe)).user.preferences)
    .toMatchObject({ alertFor: 'direct', sound: false });
  await expectAccessible(page);

  await page.goto('/app/admin');
  // Notifications are blocked here, so this browser subscribes to nothing.
  await page.getByRole('switch', { name: /^Web Push/ }).click();
  await expect.poll(async () => (await ana.api(routes.getPushServices)).webPushKey).not.toBeNull();
  await expectAccessible(page);
});

test(
  'a hidden tab and a push share one notification, which goes when it is read',
  { tag: '@wide' },
  async ({ person, colleague, team }) => {
    const ana = await person('Ana Silva', { blank: true, alerts: true, browser: { permissions: ['notifications'] } });
    const ben = await colleague('Ben Okafor');
    const room = await roomOf(ana, ben);
    const { page, context } = ana;
    const shown = () => notificationsOn(page);
    await page.goto(room.path);
    await untilLive(page);
    await room.post(ben, 'Morning');
    await expect.poll(() => room.unreadOf(ana)).toBe(0);
    await setHidden(page, true);
    const { id, conversationId, threadId, seq } = await room.post(ben, 'The gate code is 4711');
    await expect.poll(shown).toEqual(['Ben Okafor in Dispatch: New message']);

    const push = await pusherTo(page);
    const message = { id, conversationId, threadId, seq };
    await push({ type: 'alert', tag: room.id, title: 'Ben', body: 'Pushed', sound: true, badge: 1, message });
    await expect.poll(shown).toEqual(['Ben: Pushed']);
    const phone = await team.anotherDevice(ana, { blank: true });
    await phone.page.goto(room.path);
    await expect.poll(shown).toEqual([]);

    await page.goto('/app/settings/notifications');
    await page.getByRole('button', { name: 'Send a test notification' }).click();
    await expect(page.getByRole('alert')).toContainText('Test sent');
    await expect.poll(shown).toEqual(['Business Phone Chat: Notifications work on this device.']);

    await tap(context, { message });
    await expect(chatOn(page).line('The gate code is 4711')).toBeVisible();

    await page.goto('/app/settings');
    await page.getByRole('button', { name: 'Sign out' }).click();
    await expect.poll(shown).toEqual([]);
  },
);

test('a call rings in a hidden tab, is answered from its notification, or is missed @wide', async ({
  person,
  colleague,
}) => {
  const browser = { permissions: ['notifications', 'microphone'] };
  const ana = await person('Ana Silva', { blank: true, alerts: true, browser });
  const ben = await colleague('Ben Okafor');
  const { page, context } = ana;
  const shown = () => notificationsOn(page);
  await page.goto('/app/');
  await untilLive(page);
  await holdToasts(page);
  await setHidden(page, true);
  const ring = async () => {
    const { id } = await ben.api(routes.placeCall, { body: { to: ana.id } });
    await expect.poll(shown).toContain('Incoming work call: Ben Okafor');
    const data = await page.evaluate(
      async (tag) => (await (await navigator.serviceWorker.ready).getNotifications({ tag }))[0]!.data,
      `call-${id}`,
    );
    return { id, data };
  };
  const stateOf = async ({ id }: { id: string }) => (await ana.api(routes.getCall, { params: { id } })).state;

  const missed = await ring();
  await ben.api(routes.endCall, { params: { id: missed.id } });
  await expect.poll(shown).toEqual(['Missed call: Ben Okafor']);
  await tap(context, { ...missed.data, ringSeconds: undefined, path: `/app/calls/${missed.id}` });
  await expect(page).toHaveURL(`/app/calls/${missed.id}`);
  await tap(context, missed.data, 'accept');
  await expect(page.getByRole('alert')).toContainText('This call has ended.');

  const declined = await ring();
  await tap(context, declined.data, 'decline');
  await expect.poll(() => stateOf(declined)).toBe('missed');
  await expect.poll(shown).not.toContain('Incoming work call: Ben Okafor');

  const answered = await ring();
  // With no tab on the app, the worker keeps the answer for the one that opens.
  await page.goto('about:blank');
  const openTabs =
    "clients.matchAll({ includeUncontrolled: true }).then((all) => all.filter(({ url }) => url.includes('/app/')).length)";
  await expect.poll(() => context.serviceWorkers()[0]!.evaluate(openTabs)).toBe(0);
  await tap(context, answered.data, 'accept');
  await page.goto('/app/');
  await expect.poll(() => stateOf(answered)).toBe('active');
  await expect.poll(shown).not.toContain('Incoming work call: Ben Okafor');

  const push = await pusherTo(page);
  const gone = { ...answered.data, tag: 'call-gone', callId: 'gone' };
  await push({ ...gone, ringSeconds: undefined, noticeId: 'gone/end', title: 'Missed', body: 'Cleo' });
  await expect.poll(shown).toContain('Missed: Cleo');
  await push(gone);
  await push({ ...gone, tag: 'call-next', callId: 'next', title: 'Ringing', body: 'Dev' });
  await expect.poll(shown).toEqual(expect.arrayContaining(['Missed: Cleo', 'Ringing: Dev']));
  await push({ type: 'clear', tag: 'call-next', callId: 'next', badge: 0, parting: 'Work call answered' });
  await expect.poll(shown).not.toContain('Ringing: Dev');
  expect(await shown()).not.toContain('Incoming work call: Ben Okafor');
});
