import { routes } from '@bpc/protocol';
import { expect } from '@playwright/test';
import { expectAccessible } from '../support/accessibility';
import { chatOn, roomOf, threadOn } from '../support/chat';
import { button } from '../support/entry';
import { test } from '../support/fixtures';
import { actionsOn } from '../support/messageActions';

test('a picked name mentions that person alone, also after a rename', async ({ person, colleague, hasTouch }) => {
  const ana = await person('Ana Silva', { blank: true });
  const samLee = await person('Sam Lee', { blank: true });
  const room = await roomOf(ana, await colleague('Sam'), samLee);
  await colleague('Sam Abbott');
  const { page } = ana;
  const { input, sendButton } = chatOn(page);
  const options = page.getByRole('listbox').getByRole('option');
  const latest = async () => (await ana.api(routes.listMessages, { params: room.params, query: {} })).items.at(-1);
  await Promise.all([page.goto(room.path), samLee.page.goto(room.path)]);

  await input.pressSequentially('mail ben@ana');
  await expect(options).toHaveCount(0);
  await input.pressSequentially('.example (@Ana');
  await expect(options).toHaveText([/Ana Silva/]);
  await input.press('Escape');
  await expect(options).toHaveCount(0);

  await input.fill('Not @Sam but ');
  await input.pressSequentially('@sa');
  await expect(options).toHaveText([/Sam/, /Sam Lee/, /Sam Abbott.*Not a member/]);
  await expectAccessible(page);
  if (hasTouch) await options.nth(1).tap();
  else for (const key of ['ArrowDown', 'Enter']) await page.keyboard.press(key);
  await page.keyboard.type('.');
  await expect(input).toHaveValue('Not @Sam but @Sam Lee.');
  await samLee.api(routes.updateMe, { body: { displayName: 'Samuel Lee' } });
  await expect(input).toHaveValue('Not @Sam but @Samuel Lee.');
  await sendButton.click();
  await expect(chatOn(samLee.page).line('Not @Sam but @Samuel Lee.')).toBeVisible();
  expect(await latest()).toMatchObject({ body: `Not @Sam but <@${samLee.id}>.`, mentionIds: [samLee.id] });

  await input.pressSequentially('@roo');
  await input.press('Tab');
  await input.pressSequentially('see #dis');
  await options.click();
  await input.pressSequentially(':smile: :thumbsu');
  await options.first().click();
  await expect(input).toHaveValue(/^@room see #Dispatch 😄 👍/);
  await sendButton.click();
  await expect.poll(latest).toMatchObject({ mentionsRoom: true, body: expect.stringContaining(`<#${room.id}>`) });
});

test('keys format, undo brings a mention back, and code mentions nobody @wide', async ({ person }) => {
  const ana = await person('Ana Silva', { blank: true });
  const ben = await person('Ben Okafor', { blank: true });
  const room = await roomOf(ana, ben);
  const { input } = chatOn(ana.page);
  const { keyboard } = ana.page;
  const press = async (...keys: string[]) => {
    for (const key of keys) await keyboard.press(key);
  };
  await Promise.all([ana.page.goto(room.path), ben.page.goto(room.path)]);
  await expect(input).toBeFocused();

  await keyboard.type('@ben');
  await expect(ana.page.getByRole('option')).toHaveCount(1);
  await press('Enter', 'Backspace', 'Backspace', 'ControlOrMeta+z', 'Enter');
  await expect.poll(room.bodies).toEqual([`<@${ben.id}>`]);

  await press(...'@ben', 'Tab', ...'@room', 'Tab', 'ControlOrMeta+a', 'ControlOrMeta+e', 'Enter');
  await expect(chatOn(ben.page).history.getByText('@Ben Okafor @room')).toBeVisible();
  const { items } = await ben.api(routes.listMessages, { params: room.params, query: {} });
  expect(items.at(-1)?.body).toBe('`@Ben Okafor @room`');
  expect(items.filter((message) => message.mentionIds ?? message.mentionsRoom)).toHaveLength(1);

  await keyboard.type('```\n@ben\n```\n');
  await expect(input).toHaveValue('');
  await press('ControlOrMeta+Shift+Digit8', 'ControlOrMeta+b', 'a', 'ControlOrMeta+b', 'Shift+Enter', 'b', 'Enter');
  await expect.poll(async () => (await room.bodies()).slice(2)).toEqual(['```\n@ben\n```', '- **a**\n- b']);
});

test('the toolbar formats, and the draft follows me with its mention @phone', async ({ person, colleague, team }) => {
  const ana = await person('Ana Silva', { blank: true });
  const mei = await colleague('Mei Lin');
  const room = await roomOf(ana);
  const other = await team.anotherDevice(ana, { blank: true });
  const { page } = ana;
  const { input } = chatOn(page);
  await Promise.all([page.goto(room.path), other.page.goto(room.path)]);

  await input.pressSequentially('@mei');
  await page.getByRole('option').click();
  await button(page, 'Formatting and more').click();
  await button(page, 'Bold').click();
  await page.keyboard.type('urgent');
  await button(page, 'Bold').click();
  await button(page, 'Insert an emoji').click();
  await page
    .getByRole('dialog')
    .getByRole('searchbox')
    .or(page.getByRole('dialog').getByRole('textbox'))
    .fill('rocket');
  await page.getByRole('dialog').getByText('🚀').first().click();
  await expect(input).toHaveValue('@Mei Lin **urgent**🚀');
  await expect(input).toBeFocused();
  await expectAccessible(page);

  await expect(chatOn(other.page).input).toHaveValue('@Mei Lin **urgent**🚀');
  await chatOn(other.page).sendButton.click();
  await expect(input).toHaveValue('');
  await expect.poll(room.bodies).toEqual([`<@${mei.id}> **urgent**🚀`]);

  const note = other.page.getByText('Mei Lin is not in this conversation, and won’t hear of your mention.');
  await expect(note).toBeVisible();
  await expect(room.unreadOf(mei)).rejects.toThrow();
  await other.page.getByRole('button', { name: 'Add Mei Lin' }).click();
  await expect(note).toBeHidden();
  expect((await mei.api(routes.getConversation, { params: room.params })).memberCount).toBe(2);
});

test('editing keeps the draft, waits offline, and deletes when emptied @wide', async ({ person }) => {
  const ana = await person('Ana Silva', { blank: true });
  const ben = await person('Ben Okafor', { blank: true });
  const room = await roomOf(ana, ben);
  const { page } = ana;
  const { input, line } = chatOn(page);
  const save = page.getByRole('button', { name: 'Save changes' });
  await room.post(ana, 'Van 2 is late');
  await room.post(ben, 'Thanks');
  await Promise.all([page.goto(room.path), ben.page.goto(room.path)]);
  await expect(line('Thanks')).toBeVisible();

  await input.press('ArrowUp');
  await expect(input).toHaveValue('Van 2 is late');
  await expectAccessible(page);
  await input.press('Escape');
  await input.pressSequentially('A draft /edit');
  await page.getByRole('option').click();
  await page.keyboard.type(' ag');
  await expect(input).toHaveValue('Van 2 is late ag');
  const emojiFetched = page.waitForEvent('requestfinished', (request) => request.url().includes('emojiData'));
  await page.reload();
  await expect(input).toHaveValue('Van 2 is late ag');
  await emojiFetched;
  await ana.goOffline();
  await input.press('End');
  await page.keyboard.type('ain :tad');
  await page.getByRole('option', { name: /tada/ }).click();
  await save.click();
  await expect(input).toHaveValue('A draft ');
  await ana.goOnline();
  await expect(chatOn(ben.page).history.getByText('Van 2 is late again')).toBeVisible();

  await input.fill('');
  await input.press('ArrowUp');
  await input.fill('');
  await save.click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(chatOn(ben.page).line('Message deleted')).toBeVisible();
});

test('a quote waits while I am elsewhere, and a reply can go to the room too @phone', async ({ person, hasTouch }) => {
  const ana = await person('Ana Silva', { blank: true });
  const ben = await person('Ben Okafor', { blank: true });
  const room = await roomOf(ana, ben);
  const { page } = ana;
  const [hers, thread, his] = [actionsOn(page, hasTouch), threadOn(page), chatOn(ben.page)];
  const removeQuote = page.getByRole('button', { name: 'Remove the quote' });
  const root = await room.post(ben, 'Who has the keys?');
  await room.post(ben, 'Wrong room');
  await Promise.all([page.goto(`${room.path}?thread=${root.id}`), ben.page.goto(room.path)]);

  const also = page.getByRole('checkbox', { name: 'Also send to the room' });
  await also.click();
  await thread.input.fill('I do');
  await thread.input.press('ControlOrMeta+Enter');
  await expect(his.line('I do')).toBeVisible();
  await expect(also).not.toBeChecked();
  await ben.page.getByRole('button', { name: 'Replied in a thread' }).click();
  await expect(threadOn(ben.page).line('Who has the keys?')).toBeVisible();
  await threadOn(ben.page).close.click();
  await thread.close.click();

  await hers.act('Wrong room', 'Quote');
  await expect(hers.input).toBeFocused();
  await hers.input.fill('/sched');
  await page.getByRole('option').click();
  await page.getByRole('button', { name: 'Back' }).last().click();
  await expect(removeQuote).toBeVisible();
  await hers.send('No harm done');
  await expect(his.history.getByRole('article').filter({ hasText: 'No harm done' })).toContainText('Wrong room');
  await expect(removeQuote).toBeHidden();

  const secret = await room.post(ben, 'The code is 4711');
  await hers.act('The code is 4711', 'Quote');
  await expect(removeQuote).toBeVisible();
  await ben.api(routes.deleteMessage, { params: { id: secret.id } });
  await expect(page.getByText('4711')).toHaveCount(0);
});
