import { routes } from '@bpc/protocol';
import { expect } from '@playwright/test';
import { chatOn, roomOf } from '../support/chat';
import { test } from '../support/fixtures';

test('what I read on another device is not new after a cold start', { tag: '@wide' }, async ({ person, colleague }) => {
  const ana = await person('Ana Silva');
  const ben = await colleague('Ben Okafor');
  const room = await roomOf(ana, ben);
  const chat = chatOn(ana.page);
  await room.postNotes(ben, 45);
  await ana.page.goto(room.path);
  await expect(chat.line('New')).toBeInViewport();
  await expect.poll(() => room.unreadOf(ana)).toBeLessThan(45);
  await ana.page.goto('about:blank');
  await ana.api(routes.markAllRead);

  let answer = () => {};
  const answered = new Promise<void>((resolve) => (answer = resolve));
  await ana.page.route(/\/conversations$/, (route) => answered.then(() => route.continue()));
  await ana.page.goto(room.path);
  await expect(chat.line('New')).toBeInViewport();
  answer();
  await expect(chat.line('Note 45')).toBeInViewport();
  await expect(chat.line('New')).toBeHidden();
});
