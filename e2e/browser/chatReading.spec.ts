import { routes } from '@bpc/protocol';
import { expect, type Page } from '@playwright/test';
import { chatOn, roomOf, threadOn } from '../support/chat';
import { test } from '../support/fixtures';
import { untilLive } from '../support/network';

/** Headless pages are always visible, so this tells the app what a browser would. */
function setVisibility(page: Page, state: DocumentVisibilityState) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
  }, state);
}

test('older history loads without a jump, and news does not pull me from it', async ({ team, colleague }) => {
  const account = await colleague('Ana Silva');
  const ben = await colleague('Ben Okafor');
  const room = await roomOf(account, ben);
  await room.postNotes(ben, 80);
  await account.api(routes.markAllRead);
  const ana = await team.anotherDevice(account, { blank: true });
  const chat = chatOn(ana.page);
  let releaseOlder = () => {};
  const released = new Promise<void>((resolve) => (releaseOlder = resolve));
  await ana.page.route(/messages\?.*before=/, (route) => released.then(() => route.continue()));
  await ana.page.goto(room.path);
  await expect(chat.line('Note 80')).toBeInViewport();
  await expect(chat.jump).toBeHidden();

  const scrollToTop = () => chat.history.evaluate((list) => list.scrollTo(0, 0));
  const top = async () => (await chat.line('Note 35').boundingBox())?.y;
  await chat.history.hover();
  await ana.page.mouse.wheel(0, -5000);
  await expect(chat.history.getByLabel('Loading')).toBeInViewport({ ratio: 1 });
  await expect(chat.line('Note 35')).toBeInViewport();
  const before = await top();
  releaseOlder();
  await expect(chat.line('Note 30')).toBeAttached();
  expect(await top()).toBeCloseTo(before!, 0);

  await room.post(ben, 'News');
  await expect(chat.jump).toHaveAccessibleName('Jump to latest, 1 unread');
  expect(await top()).toBeCloseTo(before!, 0);
  await scrollToTop();
  await expect(chat.line('This is the start of Dispatch.')).toBeInViewport();
  expect(await room.unreadOf(ana)).toBe(1);

  await chat.send('Mine');
  await expect(chat.line('Mine')).toBeInViewport();
  await expect(chat.jump).toBeHidden();
  await expect.poll(() => room.unreadOf(ana)).toBe(0);
});

test('a room opens at its first unread message, and only what I see is read @phone', async ({ team, colleague }) => {
  const account = await colleague('Ana Silva');
  const ben = await colleague('Ben Okafor');
  const room = await roomOf(account, ben);
  await room.postNotes(ben, 95);
  const ana = await team.anotherDevice(account, { blank: true });
  const chat = chatOn(ana.page);
  await ana.page.goto(room.path);
  await expect(chat.line('New')).toBeInViewport();
  await expect(chat.line('Note 1')).toBeInViewport();
  await expect.poll(() => room.unreadOf(ana)).toBeLessThan(95);
  expect(await room.unreadOf(ana)).toBeGreaterThan(60);
  await expect(chat.line('New')).toBeInViewport();

  await chat.history.hover();
  await expect(async () => {
    await ana.page.mouse.wheel(0, 400);
    await expect(chat.line('Note 60')).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });
  expect(await room.unreadOf(ana)).toBeGreaterThan(0);

  await chat.jump.click();
  await expect(chat.line('Note 95')).toBeInViewport();
  await expect.poll(() => room.unreadOf(ana)).toBe(0);
  await room.post(ben, 'News');
  await expect(chat.line('News')).toBeInViewport();

  await ana.goOffline();
  await room.post(ben, 'While you were away');
  await room.postNotes(ben, 50);
  await ana.goOnline();
  await expect(chat.jump).toHaveAccessibleName(/unread/);
  await expect(chat.line('New')).toBeInViewport();
  await expect(chat.line('While you were away')).toBeInViewport();
});

test('a hidden tab reads nothing, and reading clears the badge on my other device @wide', async ({
  team,
  colleague,
}) => {
  const ana = await team.person('Ana Silva', { blank: true });
  const ben = await colleague('Ben Okafor');
  const room = await roomOf(ana, ben);
  const other = await team.anotherDevice(ana);
  const chat = chatOn(ana.page);
  await ana.page.goto(room.path);
  await expect(chat.line('This is the start of Dispatch.')).toBeVisible();

  await setVisibility(ana.page, 'hidden');
  await room.post(ben, 'ping');
  await expect(chat.line('ping')).toBeInViewport();
  await expect(other.page.getByLabel('Messages, 1 unread')).toBeVisible();
  expect(await room.unreadOf(ana)).toBe(1);

  await setVisibility(ana.page, 'visible');
  await expect(other.page.getByLabel('Messages, 1 unread')).toBeHidden();
  await expect(chat.line('New')).toBeVisible();

  await setVisibility(ana.page, 'hidden');
  await room.postNotes(ben, 60);
  await expect(chat.jump).toHaveAccessibleName('Jump to latest, 60 unread');
  await setVisibility(ana.page, 'visible');
  await expect.poll(() => room.unreadOf(ana)).toBeLessThan(60);
  await expect(chat.line('Note 1')).toBeInViewport();
  expect(await room.unreadOf(ana)).toBeGreaterThan(20);
});

test('a lone message that came while I was away is on screen when I return @wide', async ({ person, colleague }) => {
  const ana = await person('Ana Silva', { blank: true });
  const ben = await colleague('Ben Okafor');
  const room = await roomOf(ana, ben);
  const chat = chatOn(ana.page);
  await room.postNotes(ben, 30);
  await ana.api(routes.markAllRead);
  await ana.page.goto(room.path);
  await untilLive(ana.page);
  await expect(chat.line('Note 30')).toBeInViewport();

  await setVisibility(ana.page, 'hidden');
  await room.post(ben, 'Only this');
  await expect(chat.line('New')).toBeInViewport();
  await setVisibility(ana.page, 'visible');
  await expect.poll(() => room.unreadOf(ana)).toBe(0);
  await expect(chat.line('Only this')).toBeInViewport({ ratio: 1 });
});

for (const place of ['room', 'thread']) {
  test(`long messages that a ${place} got while I was offline are read only as I see them @phone`, async ({
    person,
    colleague,
  }) => {
    const ana = await person('Ana Silva', { blank: true });
    const ben = await colleague('Ben Okafor');
    const room = await roomOf(ana, ben);
    const root = place === 'thread' && (await room.post(ana, 'Root'));
    const post = (body: string) => (root ? room.reply(ben, root, body) : room.post(ben, body));
    const { line } = (root ? threadOn : chatOn)(ana.page);
    for (let number = 1; number <= 25; number++) await post(`Old ${number}`);
    await ana.api(routes.markAllRead);
    await ana.page.goto(root ? `${room.path}?thread=${root.id}` : room.path);
    await untilLive(ana.page);
    await expect(line('Old 25')).toBeInViewport();

    await ana.goOffline();
    for (let number = 1; number <= 9; number++) await post(`Long ${number}\n\n${'line\n'.repeat(8)}`);
    await ana.goOnline();
    await expect.poll(() => room.unreadOf(ana)).toBeLessThan(9);
    const { jump } = chatOn(ana.page);
    await expect(jump).toHaveAccessibleName(/[5-8] unread/);
    await expect(line('Long 1')).toBeInViewport();

    await jump.click();
    await expect(line('Long 9')).toBeInViewport();
    await expect.poll(() => room.unreadOf(ana)).toBe(0);
    await post('News');
    await expect(line('News')).toBeInViewport();
  });
}
