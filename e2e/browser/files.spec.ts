import { readFile } from 'node:fs/promises';
import { type Attachment, routes } from '@bpc/protocol';
import { expect, type Locator } from '@playwright/test';
import sharp from 'sharp';
import { expectAccessible } from '../support/accessibility';
import type { ApiCaller } from '../support/api';
import { chatOn, roomOf } from '../support/chat';
import { button } from '../support/entry';
import { test } from '../support/fixtures';
import { clip, photo, tone } from '../support/media';
import { actionsOn, holdFingerOn } from '../support/messageActions';

interface Sender {
  api: ApiCaller;
  upload: (name: string, bytes: Buffer) => Promise<Attachment>;
}

async function share(sender: Sender, { id }: { id: string }, files: Record<string, Buffer>, body = '') {
  const uploads = await Promise.all(Object.entries(files).map(([name, bytes]) => sender.upload(name, bytes)));
  return sender.api(routes.postMessage, {
    params: { id },
    body: { body, attachmentIds: uploads.map((file) => file.id) },
  });
}

async function expectUpright(picture: Locator) {
  await expect(picture).toHaveJSProperty('complete', true);
  const shown = await sharp(await picture.screenshot())
    .resize(4, 4, { fit: 'fill' })
    .removeAlpha()
    .raw()
    .toBuffer();
  const isRed = (x: number, y: number) => shown[(y * 4 + x) * 3]! > 128;
  expect([isRed(0, 0), isRed(3, 0), isRed(0, 3), isRed(3, 3)]).toEqual([true, true, false, false]);
}

test('pictures hold their space, stand upright, and open in the viewer', async ({ person, colleague, hasTouch }) => {
  const ana = await person('Ana Silva', { blank: true });
  const ben = await colleague('Ben Okafor');
  const room = await roomOf(ana, ben);
  const { page } = ana;
  const chat = actionsOn(page, hasTouch);
  const several = await share(ben, room, {
    'wide.jpg': await photo(6000, 20),
    'tall.jpg': await photo(20, 6000),
    'dot.jpg': await photo(2, 2),
  });
  const turned = await share(ana, room, { 'door.jpg': await photo(1600, 1200, 6) });
  await ben.api(routes.postMessage, { params: room.params, body: { body: 'Nice door', quoteId: turned.id } });

  let release = () => {};
  const held = new Promise<void>((resolve) => (release = resolve));
  await page.route('**/files?*', (route) => held.then(() => route.continue()));
  await page.goto(room.path);
  const door = button(chat.history, 'View door.jpg');
  await door.click({ trial: true });
  const before = await door.boundingBox();
  expect(before).toMatchObject({ width: 228, height: 304 });
  release();
  await expect(door.locator('img')).toHaveJSProperty('naturalHeight', 960);
  expect(await door.boundingBox()).toEqual(before);
  await expectUpright(door.locator('img'));
  await expect(button(chat.history, /Ana Silva\s*Photo/)).toBeVisible();
  await expectAccessible(page);

  await (hasTouch ? holdFingerOn(door) : door.click({ button: 'right' }));
  await expect(chat.dialog.getByLabel('Copy link')).toBeVisible();
  await expect(chat.dialog.getByLabel('Copy text')).toBeHidden();
  await chat.dialog.getByLabel('Add text').click();
  await page.getByRole('textbox').last().fill('Front door');
  await button(page, /^Save/).last().click();
  await chat.act('Front door', 'Edit');
  await page.getByRole('textbox').last().fill('');
  await button(page, /^Save/).last().click();
  await expect.poll(() => room.bodies()).toEqual(['', '', 'Nice door']);

  const viewer = page.getByRole('dialog', { name: 'Picture viewer' });
  await door.click();
  const full = viewer.getByRole('img', { name: 'door.jpg' });
  await expect(full).toHaveJSProperty('naturalHeight', 1600);
  await expect(full).toBeInViewport({ ratio: 0.99 });
  await expectUpright(full);
  await expectAccessible(page);
  const { width } = (await full.boundingBox())!;
  const scale = async () => Math.round((await full.boundingBox())!.width / width);
  await button(viewer, 'Zoom in').click();
  await expect.poll(scale).toBe(2);
  await page.keyboard.press('0');
  await expect.poll(scale).toBe(1);
  await full.dblclick();
  await expect.poll(scale).toBe(3);
  await page.goBack();
  await expect(viewer).toBeHidden();
  await expect(door).toBeVisible();

  await button(chat.history, 'View wide.jpg').click();
  await button(viewer, 'Next picture').click();
  await expect(viewer.getByRole('heading')).toHaveText('tall.jpg');
  await page.keyboard.press('ArrowRight');
  await expect(viewer.getByText(/^3 of 3/)).toBeVisible();
  await page.mouse.move(100, 400);
  await page.mouse.down();
  await page.mouse.move(300, 400, { steps: 3 });
  await page.mouse.up();
  await expect(viewer.getByText(/^2 of 3/)).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(viewer).toBeHidden();
  await expect(page).toHaveURL(room.path);

  await ana.goOffline();
  await button(chat.history, 'View dot.jpg').click();
  await button(viewer, 'Next picture').click();
  await button(viewer, 'Download wide.jpg').click();
  await expect(viewer.getByText('Not available offline.').first()).toBeVisible();
  await ana.goOnline();
  await expect(viewer.getByText('Not available offline.')).toHaveCount(0);
  await expect(viewer.getByRole('img', { name: 'wide.jpg' })).toHaveJSProperty('naturalWidth', 6000);
  await ben.api(routes.deleteMessage, { params: { id: several.id } });
  await expect(viewer).toBeHidden();
  await expect(button(chat.history, 'View wide.jpg')).toBeHidden();
});

test('a video and a sound play by ranges, and outlast their links', async ({ person }) => {
  const ana = await person('Ana Silva');
  const room = await roomOf(ana);
  const { page } = ana;
  await share(ana, room, { 'site.webm': await clip(page), 'note.wav': tone(600) });
  const fetched: string[] = [];
  const ranges: string[] = [];
  page.on('request', (request) => /\/files\?|\/link$|Player/.test(request.url()) && fetched.push(request.url()));
  page.on('response', (response) => response.status() === 206 && ranges.push(response.headers()['content-type']!));
  await page.goto(room.path);
  const playerOf = (name: string) => page.getByRole('group', { name }).locator('video');
  const timeOf = (name: string) => playerOf(name).evaluate((player: HTMLVideoElement) => player.currentTime);
  await button(page, 'Play note.wav').waitFor();
  await expectAccessible(page);
  expect(fetched).toEqual([]);

  await button(page, 'Play note.wav').click();
  await expect.poll(() => timeOf('note.wav')).toBeGreaterThan(0);
  // The server answers an expired link in the same way.
  const expired = (await playerOf('note.wav').getAttribute('src'))!;
  await page.route(
    (url) => url.href === expired,
    (route) => route.fulfill({ status: 404 }),
  );
  await playerOf('note.wav').evaluate((player: HTMLVideoElement) => (player.currentTime = 550));
  await expect(playerOf('note.wav')).not.toHaveAttribute('src', expired);
  await expect.poll(() => timeOf('note.wav')).toBeGreaterThan(550.1);

  await button(page, 'Play site.webm').click();
  await expect.poll(() => timeOf('site.webm')).toBeGreaterThan(0);
  await expect(playerOf('site.webm')).toHaveJSProperty('videoWidth', 320);
  await expect(playerOf('note.wav')).toHaveJSProperty('paused', true);
  expect(new Set(ranges.map((type) => type.split('/')[0]))).toEqual(new Set(['audio', 'video']));
});

test('files download under their own names, and gather in a live list', async ({ person, colleague }) => {
  const ana = await person('Ana Silva', { blank: true });
  const ben = await colleague('Ben Okafor');
  const room = await roomOf(ana, ben);
  const { page } = ana;
  const { history } = chatOn(page);
  const script = '<script>localStorage.ran = 1</script>';
  const pdf = Buffer.from('%PDF-1.4\n%%EOF\n');
  const files = {
    'Résumé.pdf': pdf,
    '見積書.pdf': pdf,
    '50% off.pdf': pdf,
    'logo.svg': Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg">${script}</svg>`),
    'page.html': Buffer.from(`<!doctype html>${script}`),
  };
  const first = await share(ben, room, files, 'The paperwork');
  await page.goto(room.path);
  for (const [name, bytes] of Object.entries(files)) {
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      button(history, new RegExp(`^Download ${name}`)).click(),
    ]);
    expect(download.suggestedFilename()).toBe(name);
    expect(await readFile(await download.path())).toEqual(bytes);
  }
  for (const id of first.attachmentIds.slice(3)) {
    const { path } = await ana.api(routes.linkAttachment, { params: { id } });
    await Promise.all([page.waitForEvent('download'), page.evaluate((to) => location.assign(to), path)]);
  }
  expect(await page.evaluate(() => localStorage.getItem('ran'))).toBeNull();

  for (let number = 1; number <= 50; number++) await share(ben, room, { [`Order ${number}.pdf`]: pdf });
  await page.goto(`${room.path}/settings`);
  await button(page, /^Files/).click();
  await expect(page).toHaveURL(`${room.path}/files`);
  const row = (name: string) => button(page, new RegExp(`^Show the message with ${name}`));
  await row('Order 50.pdf').waitFor();
  const latest = await share(ben, room, { 'van.jpg': await photo(400, 300) });
  await expect(row('van.jpg')).toBeVisible();
  await expectAccessible(page);
  await ben.api(routes.deleteMessage, { params: { id: latest.id } });
  await expect(row('van.jpg')).toBeHidden();
  await expect(async () => {
    await row('').last().scrollIntoViewIfNeeded();
    expect(await row('Résumé.pdf').count()).toBe(1);
  }).toPass();
  await row('Résumé.pdf').click();
  await expect(history.getByText('The paperwork')).toBeInViewport();
  await ben.api(routes.deleteMessage, { params: { id: first.id } });
  await expect(button(history, /^Download Résumé\.pdf/)).toBeHidden();
});
