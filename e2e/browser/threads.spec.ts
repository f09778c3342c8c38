import { routes } from '@bpc/protocol';
import { expect } from '@playwright/test';
import { expectAccessible } from '../support/accessibility';
import { chatOn, roomOf, threadOn } from '../support/chat';
import { test } from '../support/fixtures';

test('two people talk in a thread, and follow or unfollow it @phone', async ({ person }) => {
  const ana = await person('Ana Silva', { blank: true });
  const ben = await person('Ben Okafor', { blank: true });
  const room = await roomOf(ana, ben);
  await ana.api(routes.updateRoom, { params: room.params, body: { announcement: true } });
  const root = await room.post(ana, 'The office is closed on Friday');
  const [anas, bens] = [threadOn(ana.page), threadOn(ben.page)];
  await ben.page.goto(`${room.path}?thread=${root.id}`);
  await expect(bens.line('The office is closed on Friday')).toBeVisible();
  await expect(bens.line('No replies yet')).toBeVisible();
  await expect(bens.follow).toBeVisible();
  await bens.send('All day?');
  await expect(bens.unfollow).toBeVisible();

  await ana.page.goto(room.path);
  await ana.page.getByRole('button', { name: '1 new reply in a thread' }).click();
  await expect(ana.page).toHaveURL(`${room.path}?thread=${root.id}`);
  await expect(anas.line('New')).toBeVisible();
  await expect.poll(() => room.unreadOf(ana)).toBe(0);
  await anas.send('Until noon');
  await expect(bens.line('Until noon')).toBeVisible();
  await expect(bens.line('2 replies')).toBeVisible();
  await expectAccessible(ana.page);

  await bens.unfollow.click();
  await expect.poll(async () => (await ben.api(routes.getThread, { params: { id: root.id } })).following).toBe(false);
  await room.reply(ana, root, `Does that suit you, <@${ben.id}>?`);
  await expect(bens.unfollow).toBeVisible();

  await anas.input.fill('Half a thought');
  await anas.close.click();
  await expect(chatOn(ana.page).input).toHaveValue('');
  await ana.goOffline();
  await chatOn(ana.page)
    .history.getByRole('button', { name: /3 replies/ })
    .click();
  await expect(anas.line('Until noon')).toBeVisible();
  await expect(anas.input).toHaveValue('Half a thought');
});

test('Back and Esc close a thread, and the room keeps its place', async ({ team, colleague, isMobile }) => {
  const account = await colleague('Ana Silva');
  const ben = await colleague('Ben Okafor');
  const room = await roomOf(account, ben);
  const root = await room.post(account, 'Who has the van?');
  await room.postNotes(ben, 45);
  await account.api(routes.markAllRead);
  await room.reply(ben, root, 'I do');
  const { page } = await team.anotherDevice(account, { blank: true });
  const [chat, thread] = [chatOn(page), threadOn(page)];
  await page.goto(room.path);
  await expect(chat.line('Note 45')).toBeInViewport();
  await chat.history.hover();
  await page.mouse.wheel(0, -300);
  await expect(chat.jump).toBeVisible();
  const top = async () => (await chat.line('Note 25').boundingBox())?.y;

  await page.getByRole('button', { name: '1 new reply in a thread' }).click();
  await expect(thread.line('I do')).toBeVisible();
  await expect.poll(() => room.unreadOf(account)).toBe(0);
  await page.goBack();
  await expect(thread.pane).toBeHidden();
  await expect(chat.jump).toBeVisible();
  const before = await top();
  await page.goForward();
  await expect(thread.line('I do')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(thread.pane).toBeHidden();
  await expect(page).toHaveURL(room.path);
  await expect.poll(top).toBe(before);
  if (!isMobile) await expect(chat.input).toBeFocused();
});

test('a room under a thread is not being read @phone', async ({ person, colleague }) => {
  const ana = await person('Ana Silva', { blank: true });
  const ben = await colleague('Ben Okafor');
  const room = await roomOf(ana, ben);
  const root = await room.post(ana, 'Who has the van?');
  const thread = threadOn(ana.page);
  await ana.page.goto(`${room.path}?thread=${root.id}`);
  await expect(thread.unfollow).toBeVisible();
  await room.post(ben, 'Lunch is here');
  await room.reply(ben, root, 'I do');
  await expect(thread.line('I do')).toBeVisible();
  await expect.poll(() => room.unreadOf(ana)).toBe(1);
  await thread.close.click();
  await expect(chatOn(ana.page).line('New')).toBeVisible();
  await expect.poll(() => room.unreadOf(ana)).toBe(0);
});

test('unread replies to old messages can be found and cleared @phone', async ({ team, colleague }) => {
  const account = await colleague('Ana Silva');
  const ben = await colleague('Ben Okafor');
  const room = await roomOf(account, ben);
  const roots = [];
  for (const topic of ['Van', 'Keys', 'Invoices']) roots.push(await room.post(account, topic));
  await room.postNotes(ben, 55);
  await account.api(routes.markAllRead);
  for (const root of roots) await room.reply(ben, root, `About ${root.body}`);
  const ana = await team.anotherDevice(account, { blank: true });
  const thread = threadOn(ana.page);
  await ana.page.goto(room.path);
  await ana.page.getByRole('button', { name: '3 new replies in 3 threads' }).click();
  const keys = ana.page.getByRole('dialog').getByRole('button', { name: /1 new reply, Keys/ });
  await expect(keys).toBeVisible();
  await expectAccessible(ana.page);
  await keys.click();
  await expect(thread.line('About Keys')).toBeVisible();
  await expect.poll(() => room.unreadOf(ana)).toBe(2);
  await thread.close.click();
  await ana.page.getByRole('button', { name: '2 new replies in 2 threads' }).click();
  await ana.page.getByRole('button', { name: 'Mark these read' }).click();
  await expect.poll(() => room.unreadOf(ana)).toBe(0);
  await expect(ana.page.getByRole('button', { name: /new repl/ })).toBeHidden();
});
