import { cpSync, mkdtempSync, readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, dirname, join } from 'node:path';
import { expect, type Page } from '@playwright/test';
import { filesAt } from '../../scripts/build/files';
import { root } from '../../scripts/commands';
import { fullChromium, pathOf } from '../../scripts/testing/programs';
import { storedIn } from '../support/browsers';
import { chatOn, roomOf } from '../support/chat';
import { button } from '../support/entry';
import { test } from '../support/fixtures';

test.use({
  serviceWorkers: 'allow',
  // The headless shell installs nothing.
  launchOptions: ({ launchOptions }, provide) => provide({ ...launchOptions, executablePath: pathOf(fullChromium) }),
});

const workerInCharge = (page: Page) =>
  expect.poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state)).toBe('activated');
const cacheCount = (page: Page) => page.evaluate(async () => (await caches.keys()).length);

test('the app is installable, and starts at any address while the server is down @wide', async ({
  privateServer,
  newTeam,
}) => {
  const server = await privateServer();
  const ana = await newTeam(server).person('Ana Silva', { blank: true });
  const { page } = ana;
  const chat = chatOn(page);
  const room = await roomOf(ana);
  await page.goto(room.path);
  await chat.send('Before the outage');
  await expect(chat.clocks).toHaveCount(0);
  await workerInCharge(page);
  await expect(page.getByText('A new version is ready')).toBeHidden();

  const devtools = await ana.context.newCDPSession(page);
  const { installabilityErrors } = await devtools.send('Page.getInstallabilityErrors');
  // Every test's browser is a private window.
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
  expect(await devtools.send('Page.getAppManifest')).toMatchObject({
    errors: [],
    manifest: { display: 'kStandalone' },
  });

  const kept = await page.evaluate(async () => {
    const cache = await caches.open((await caches.keys())[0]!);
    return (await cache.keys()).map(({ url }) => new URL(url).pathname);
  });
  expect(kept.filter((path) => !path.startsWith('/app/'))).toEqual([]);

  // Leaving the front saves what the device holds.
  await page.evaluate(() => {
    document.hasFocus = () => false;
    dispatchEvent(new Event('blur'));
  });
  await expect.poll(storedIn(ana.context)).toContain('Before the outage');
  await server.stop();
  await devtools.send('Network.clearBrowserCache');
  await page.reload();
  await expect(chat.line('Before the outage')).toBeVisible();
  expect(await page.evaluate(() => [...document.fonts].filter(({ status }) => status === 'error').length)).toBe(0);
  await chat.send('During the outage');
  await button(page, 'Insert an emoji').click();
  await expect(page.getByRole('dialog').getByText('😀').first()).toBeVisible();

  await page.goto('/app/settings');
  await expect(button(page, 'Sign out')).toBeVisible();
  await server.start();
  await page.goto('/app');
  await expect.poll(() => room.bodies()).toEqual(['Before the outage', 'During the outage']);
});

test.describe('before the service worker is ready', () => {
  test.use({ serviceWorkers: 'block' });

  test('messages work without the code that loads later, and other screens offer another try', async ({ team }) => {
    const ana = await team.person('Ana Silva', { blank: true });
    const { page } = ana;
    const room = await roomOf(ana);
    await page.route('**/onDemandParts-*', (route) => route.abort());
    await page.goto(room.path);
    await chatOn(page).send('Still here');
    await expect.poll(() => room.bodies()).toEqual(['Still here']);

    await page.goto('/app/messages');
    await button(page, 'Settings').click();
    await expect(page.getByText('has not been downloaded yet')).toBeVisible();
    await button(page, 'Back').click();
    await button(page, 'Settings').click();
    await expect(button(page, 'Try again')).toBeVisible();
    await page.unroute('**/onDemandParts-*');
    await button(page, 'Try again').click();
    await expect(button(page, 'Sign out')).toBeVisible();
  });
});

/** Turns a copy of the built app into a later version, which has none of the earlier one's scripts. */
function release(folder: string) {
  for (const file of filesAt(folder)) if (/\.(br|gz)$/.test(file)) rmSync(file);
  for (const file of filesAt(folder).filter((name) => /\.(js|html)$/.test(name))) {
    const rename = (text: string) => text.replace(/-([0-9a-f]{32}\.js)/g, '-next$1');
    writeFileSync(file, rename(readFileSync(file, 'utf8')).replace(/"app-[0-9a-f]{16}"/, '"app-next"'));
    renameSync(file, join(dirname(file), rename(basename(file))));
  }
}

test('an update is offered, leaves an open tab working, and clears up after itself @wide', async ({
  privateServer,
  newTeam,
}) => {
  const folder = mkdtempSync(join(tmpdir(), 'bpc-web-'));
  cpSync(join(root, 'dist/web'), folder, { recursive: true });
  const scripts = '_expo/static/js/web';
  const oldChunk = readdirSync(join(folder, scripts)).find((name) => /^Player-.*\.js$/.test(name));
  const server = await privateServer({ settings: { WEB_APP_DIR: folder } });
  const { page, context } = await newTeam(server).person('Ana Silva');
  const entryOf = (tab: Page) => tab.locator('script[src*="/index-"]').getAttribute('src');
  await workerInCharge(page);

  release(folder);
  await page.evaluate(() => dispatchEvent(new Event('focus')));
  const offer = page.getByRole('button', { name: /A new version is ready/ });
  await expect(offer).toBeVisible();

  const secondTab = await context.newPage();
  await secondTab.goto('/app/');
  await expect(button(secondTab, 'Settings')).toBeVisible();
  expect(await entryOf(secondTab)).toContain('-next');
  await secondTab.close();

  await (await context.newCDPSession(page)).send('Network.clearBrowserCache');
  expect((await context.request.get(`/app/${scripts}/${oldChunk}`)).status()).toBe(404);
  expect(await page.evaluate(async (path) => (await fetch(path)).status, `/app/${scripts}/${oldChunk}`)).toBe(200);
  expect(await cacheCount(page)).toBe(2);

  await page.evaluate(() => dispatchEvent(new Event('focus')));
  await Promise.all([page.waitForEvent('load'), offer.click()]);
  expect(await entryOf(page)).toContain('-next');
  await expect.poll(() => cacheCount(page)).toBe(1);
  rmSync(folder, { recursive: true });
});
