import { routes } from '@bpc/protocol';
import { expect } from '@playwright/test';
import { storedIn } from '../support/browsers';
import { chatOn, roomOf } from '../support/chat';
import { test } from '../support/fixtures';
import { actionsOn } from '../support/messageActions';

test('what I read on another device is not new after a cold start @wide', async ({ person, colleague }) => {
  const ana = await person('Ana Silva', { blank: true });
  const ben = await colleague('Ben Okafor');
  const room = await roomOf(ana, ben);
  const chat = chatOn(ana.page);
  await room.postNotes(ben, 45);
  await ana.page.goto(room.path);
  await expect(chat.line('New')).toBeInViewport();
  await expect.poll(() => room.unreadOf(ana)).toBeLessThan(45);
  await expect.poll(storedIn(ana.context)).toMatch(/^(?=.*unreadCount)(?=.*Note 44)/);
  await ana.page.goto('about:blank');
  await ana.api(routes.markAllRead);

  let answer = () => {};
  const answered = new Promise<void>((resolve) => (answer = resolve));
  await ana.page.route(`**${routes.compareConversations.path}`, (route) => answered.then(() => route.continue()));
  await ana.page.goto(room.path);
  await expect(chat.line('New')).toBeInViewport();
  answer();
  await expect(chat.line('Note 45')).toBeInViewport();
  await expect(chat.line('New')).toBeHidden();
});

test('a message that I mark unread stays so until I come back or send', async ({ person, colleague, isMobile }) => {
  const ana = await person('Ana Silva', { blank: true });
  const ben = await colleague('Ben Okafor');
  const room = await roomOf(ana, ben);
  await room.postNotes(ben, 3);
  await ana.api(routes.markAllRead);
  const chat = chatOn(ana.page);
  await ana.page.goto(room.path);
  await actionsOn(ana.page, isMobile).act('Note 2', 'Mark unread');
  await expect.poll(() => room.unreadOf(ana)).toBe(2);
  await room.post(ben, 'Note 4');

  if (isMobile) {
    await expect(ana.page).toHaveURL('/app/messages');
    await ana.page.getByText('Dispatch').click();
  }
  await expect(chat.line('Note 4')).toBeInViewport();
  const top = async (text: string) => (await chat.line(text).boundingBox())!.y;
  expect(await top('New')).toBeGreaterThan(await top('Note 1'));
  expect(await top('New')).toBeLessThan(await top('Note 2'));
  if (!isMobile) {
    await chat.input.fill('On it');
    expect(await room.unreadOf(ana)).toBe(3);
    await chat.sendButton.click();
  }
  await expect.poll(() => room.unreadOf(ana)).toBe(0);
});
