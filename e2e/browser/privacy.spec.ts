import { routes } from '@bpc/protocol';
import { expect } from '@playwright/test';
import { expectAccessible } from '../support/accessibility';
import { storedIn } from '../support/browsers';
import { press } from '../support/calls';
import { chatOn, roomOf } from '../support/chat';
import { button } from '../support/entry';
import { test } from '../support/fixtures';
import { untilLive } from '../support/network';
import { notificationsOn, setHidden, withNotifications } from '../support/notifications';

test.use(withNotifications);

test('after a remote sign-out, no store of the browser holds work data in any tab @wide', async ({
  person,
  colleague,
  server,
}) => {
  test.slow();
  const browser = { permissions: ['notifications', 'microphone'] };
  const ana = await person('Ana Silva', { blank: true, alerts: true, browser });
  const ben = await colleague('Ben Okafor');
  const { page, context } = ana;
  const chat = chatOn(page);
  const room = await roomOf(ben, ana);
  await room.post(ben, 'Confidential message');
  await ben.api(routes.createContact, {
    body: { name: 'Confidential Customer', numbers: [{ number: '+12025550147' }] },
  });
  const cacheable: string[] = [];
  context.on('response', (response) => {
    const isCode = new URL(response.url()).pathname.startsWith('/app') || response.url().startsWith('blob:');
    if (!isCode && response.headers()['cache-control'] !== 'no-store') cacheable.push(response.url());
  });

  const otherTab = await context.newPage();
  await otherTab.goto('/app/contacts');
  await expect(otherTab.getByText('Confidential Customer')).toBeVisible();
  await setHidden(otherTab, true);
  await page.goto(room.path);
  await expect(chat.line('Confidential message')).toBeVisible();
  await untilLive(page);
  await ben.api(routes.placeCall, { body: { to: ana.id } });
  await press(page, 'Accept');
  await press(page, 'End call');
  await setHidden(page, true);
  await room.post(ben, 'Confidential news');
  await expect.poll(() => notificationsOn(page)).toContainEqual(expect.stringContaining('Dispatch'));

  await ana.goOffline();
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Attach files').click()]);
  await chooser.setFiles({ name: 'Confidential.pdf', mimeType: 'application/pdf', buffer: Buffer.from('%PDF-1.4') });
  await chat.send('Confidential and queued');
  await chat.input.fill('Confidential draft');
  for (const text of ['Confidential message', 'Confidential.pdf', 'Confidential and queued', 'Confidential draft']) {
    await expect.poll(storedIn(context)).toContain(text);
  }
  // What a later feature might keep, knowing nothing of wiping.
  await otherTab.evaluate(async () => {
    for (const store of [localStorage, sessionStorage]) store.setItem('later', 'Confidential');
    await (await caches.open('later')).put('/files/1', new Response('Confidential'));
    await new Promise(
      (opened) =>
        (indexedDB.open('later').onsuccess = ({ target }) => opened((target as IDBOpenDBRequest).result.close())),
    );
  });

  const { items: devices } = await ana.api(routes.listDevices);
  await ana.api(routes.removeDevice, { params: devices.find(({ platform }) => platform === 'web')! });
  await ana.goOnline();

  for (const tab of [page, otherTab]) {
    await expect(tab.getByLabel('Work email')).toBeVisible();
    const leftovers = () =>
      tab.evaluate(async () => {
        const cached = await Promise.all((await caches.keys()).map(async (name) => (await caches.open(name)).keys()));
        return {
          web: localStorage.length + sessionStorage.length,
          databases: (await indexedDB.databases()).map(({ name }) => name),
          cached: cached.flat().filter(({ url }) => !url.startsWith(`${location.origin}/app/`)).length,
        };
      });
    await expect.poll(leftovers).toEqual({ web: 0, databases: ['business-phone-chat'], cached: 0 });
  }
  const records = async () => {
    const { origins } = JSON.parse(await storedIn(context)());
    const all: { key: string }[] = origins[0].indexedDB[0].stores[0].records;
    return all.filter(({ key }) => key !== 'theme');
  };
  await expect.poll(records).toEqual([{ key: 'session', value: { serverUrl: server.url } }]);
  await expect.poll(() => notificationsOn(page)).toEqual([]);
  await expect.poll(() => context.cookies()).toEqual([]);
  expect(cacheable).toEqual([]);
  expect(await room.bodies()).not.toContain('Confidential and queued');
});

test('Settings says what work can see, and an administrator requires the app lock @phone', async ({ person }) => {
  const { page, api } = await person('Ana Silva', { blank: true });
  await page.goto('/app/settings');
  await expect(page.getByText('For the phone app.')).toBeVisible();
  await page.getByRole('button', { name: /^What work can see/ }).click();
  await expect(page.getByText('Sign in as you')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Back').click();
  await page.getByRole('button', { name: /^Admin/ }).click();
  await page.getByRole('switch', { name: /^Require the app lock/ }).click();
  await expect.poll(async () => (await api(routes.getMe)).organisation.appLockRequired).toBe(true);
  await page.getByRole('button', { name: /^Audit log/ }).click();
  await expect(page.getByText('required the app lock on phones.')).toBeVisible();
});
