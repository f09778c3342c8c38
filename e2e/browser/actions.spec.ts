import { routes } from '@bpc/protocol';
import { expect } from '@playwright/test';
import { expectAccessible, expectAccessibleToast } from '../support/accessibility';
import { roomOf } from '../support/chat';
import { test } from '../support/fixtures';
import { actionsOn, expectFingerSized, holdFingerOn } from '../support/messageActions';
import { holdToasts } from '../support/toasts';

test('two people react, see who did, and find the thread', async ({ person, hasTouch }) => {
  const ana = await person('Ana Silva', { blank: true });
  const ben = await person('Ben Okafor', { blank: true });
  const room = await roomOf(ana, ben);
  const root = await room.post(ben, 'Van 2 is back');
  const [hers, his] = [actionsOn(ana.page, hasTouch), actionsOn(ben.page, hasTouch)];
  await Promise.all([ana.page.goto(room.path), ben.page.goto(room.path)]);

  await (hasTouch ? hers.openMenu('Van 2 is back') : hers.line('Van 2 is back').hover());
  await expectAccessible(ana.page);
  if (hasTouch) await expectFingerSized(hers.dialog);
  await ana.page.getByRole('button', { name: 'React with 👍' }).click();
  await his.history.getByRole('button', { name: '👍 1: Ana Silva' }).click();
  const chip = hers.history.getByRole('button', { name: '👍 2: You, Ben Okafor', pressed: true });
  await (hasTouch ? holdFingerOn(chip) : chip.hover());
  await expect(ana.page.getByText(hasTouch ? 'Ana Silva, Ben Okafor' : 'You, Ben Okafor')).toBeVisible();
  if (hasTouch) await hers.answer('Close');
  await chip.click();
  await expect(his.history.getByRole('button', { name: '👍 1: You' })).toBeVisible();

  await hers.act('Van 2 is back', 'Add reaction');
  await hers.answer('Skin tone');
  await hers.answer('Dark skin tone');
  await hers.answer('Food and drink');
  await expect(hers.dialog.getByRole('button', { name: 'grapes' })).toBeInViewport();
  await hers.dialog.getByRole('searchbox').fill('clap');
  await expectAccessible(ana.page);
  await hers.answer('clapping hands');
  await expect(his.history.getByRole('button', { name: '👏🏿 1: Ana Silva' })).toBeVisible();

  await ana.api(routes.postMessage, { params: room.params, body: { body: 'Since when?', threadId: root.id } });
  const summary = his.history.getByRole('button', { name: '1 reply, 1 new, from Ana Silva' });
  await expect(summary).toBeVisible();
  await expectAccessible(ben.page);
  if (hasTouch) await expectFingerSized(his.history);
  await summary.click();
  await expect(ben.page).toHaveURL(new RegExp(`thread=${root.id}`));
  await hers.act('Van 2 is back', 'Reply in thread');
  await expect(ana.page).toHaveURL(new RegExp(`thread=${root.id}`));
});

test('a deletion takes the text out of quotes, forwards and previews @wide', async ({
  person,
  colleague,
  hasTouch,
}) => {
  const ana = await person('Ana Silva', { blank: true });
  const ben = await colleague('Ben Okafor');
  const cy = await person('Cy Tran');
  const room = await roomOf(ana, ben);
  await room.post(ben, 'The code is 4711');
  const [hers, his] = [actionsOn(ana.page, hasTouch), actionsOn(cy.page, hasTouch)];
  await ana.page.goto(room.path);

  await hers.act('The code is 4711', 'Forward');
  await hers.dialog.getByRole('searchbox').fill('cy');
  await hers.answer('Cy Tran');
  await hers.dialog.getByLabel('Note (optional)').fill('For the gate');
  await hers.answer('Close');
  await hers.answer('Keep writing');
  await expectAccessible(ana.page);
  await hers.answer('Forward');
  await cy.page.getByText('For the gate').click();
  await expect(his.row('For the gate')).toContainText(/Forwarded.*Ben Okafor.*The code is 4711/);
  await expect(cy.page.getByText(/Dispatch/)).toHaveCount(0);

  await hers.act('The code is 4711', 'Quote');
  await hers.send('Thanks');
  await hers.row('Thanks').getByRole('button', { name: /4711/ }).click();
  await room.post(ben, 'Or try 4712');
  for (const text of ['Or try 4712', 'The code is 4711']) {
    const original = hers.line(text).and(ana.page.locator(':not(button *)'));
    await original.click({ button: 'right' });
    await hers.dialog.getByRole('menuitem', { name: 'Delete' }).click();
    await hers.answer('Delete');
  }
  await expect(hers.row('Thanks')).toContainText('Message deleted');
  await expect(his.row('For the gate')).toContainText('Message deleted');
  for (const { page } of [ana, cy]) await expect(page.getByText(/471[12]/)).toHaveCount(0);
});

test('pins, saves, reminds, copies and marks unread, as far as the room allows @phone', async ({
  person,
  hasTouch,
}) => {
  const ana = await person('Ana Silva', { blank: true });
  const ben = await person('Ben Okafor', { blank: true });
  const room = await roomOf(ben, ana);
  const { id } = await room.post(ben, 'Keys are inside');
  const [hers, his] = [actionsOn(ana.page, hasTouch), actionsOn(ben.page, hasTouch)];
  await ana.context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await Promise.all([ana.page.goto(room.path), ben.page.goto(room.path)]);
  const clipboard = () => ana.page.evaluate(() => navigator.clipboard.readText());

  await hers.act('Keys are inside', 'Pin');
  await expect(his.row('Keys are inside')).toContainText('Pinned by Ana Silva');
  await his.act('Keys are inside', 'Unpin');
  await hers.act('Keys are inside', 'Save');
  await expect(hers.line('Saved')).toBeVisible();
  await hers.act('Keys are inside', 'Remind me');
  await hers.dialog.getByText('In an hour').click();
  await expect(hers.row('Keys are inside')).toContainText('Reminder');
  await expect(his.row('Keys are inside')).not.toContainText(/Pinned|Saved|Reminder/);

  await hers.act('Keys are inside', 'Copy link');
  await expect.poll(clipboard).toBe(new URL(`${room.path}?message=${id}`, ana.page.url()).href);
  await room.post(ben, `Over to you, then <@${ana.id}>`);
  await hers.act('Over to you, then @Ana Silva', 'Copy text');
  await expect.poll(clipboard).toBe('Over to you, then @Ana Silva');

  const reading = ['Forward', 'Remove from Saved', 'Remind me', 'Assign task', 'Mark unread', 'Copy text', 'Copy link'];
  await ben.api(routes.updateRoom, { params: room.params, body: { announcement: true } });
  await expect(hers.input).toBeHidden();
  expect(await hers.offered('Keys are inside')).toEqual(['Reply in thread', ...reading]);
  await ben.api(routes.updateRoom, { params: room.params, body: { archived: true } });
  await expect(hers.line('Ben Okafor archived the room')).toBeVisible();
  expect(await hers.offered('Keys are inside')).toEqual(reading);
  await hers.act('Keys are inside', 'Mark unread');
  await expect.poll(() => room.unreadOf(ana)).toBe(2);
});

test('changes made offline wait, and a refused one says why @wide', async ({ person, hasTouch }) => {
  const ana = await person('Ana Silva', { blank: true });
  const ben = await person('Ben Okafor', { blank: true });
  const room = await roomOf(ben, ana);
  await room.post(ana, 'Leaving at 8');
  await room.post(ana, 'Wrong room');
  const doomed = await room.post(ana, 'Bring the ladder');
  const withdrawn = await room.post(ben, 'Lunch?');
  await room.post(ben, 'Coffee?');
  const [hers, his] = [actionsOn(ana.page, hasTouch), actionsOn(ben.page, hasTouch)];
  await Promise.all([ana.page.goto(room.path), ben.page.goto(room.path)]);
  await expect(hers.line('Coffee?')).toBeVisible();

  await ana.goOffline();
  for (const [before, after] of [
    ['Leaving at 8', 'Leaving at 9'],
    ['Bring the ladder', 'Bring both ladders'],
  ] as const) {
    await hers.act(before, 'Edit');
    await expect(hers.input).toHaveValue(before);
    await hers.input.fill(after);
    await ana.page.getByRole('button', { name: 'Save changes' }).click();
  }
  await hers.act('Wrong room', 'Delete');
  await hers.answer('Delete');
  for (const text of ['Coffee?', 'Lunch?']) {
    await hers.line(text).hover();
    await ana.page.getByRole('button', { name: 'React with ✅' }).click();
  }
  await expect(hers.clocks).toHaveCount(3);
  for (const { id } of [doomed, withdrawn]) await ben.api(routes.deleteMessage, { params: { id } });

  await holdToasts(ana.page);
  await ana.goOnline();
  await expect(ana.page.getByText(/^This message (was|has been) deleted/)).toBeVisible();
  await expectAccessibleToast(ana.page);
  await expect(his.row('Leaving at 9')).toContainText('(edited)');
  await expect(his.line('Message deleted')).toHaveCount(3);
  await expect(his.row('Coffee?').getByRole('button', { name: '✅ 1: Ana Silva' })).toBeVisible();
  await expect(hers.row('Bring both ladders')).toContainText(/Edit not saved.*Retry/);
  await hers.history.getByRole('button', { name: 'Discard' }).click();
  await hers.answer('Discard');
  await expect(hers.line('Message deleted')).toHaveCount(3);
});

test('a refused edit goes through on Retry @wide', async ({ person }) => {
  const ana = await person('Ana Silva', { blank: true });
  const room = await roomOf(ana);
  await room.post(ana, 'Leaving at 8');
  const chat = actionsOn(ana.page, false);
  await ana.page.goto(room.path);
  const problem = { code: 'invalid', message: 'body: Not just now.' };
  await ana.page.route('**/messages/*', (route) => route.fulfill({ status: 400, json: { error: problem } }), {
    times: 1,
  });
  await chat.act('Leaving at 8', 'Edit');
  await chat.input.fill('Leaving at 9');
  await chat.input.press('Enter');
  await expect(chat.history.getByRole('alert')).toHaveText(/^Edit not saved\W+Not just now\.$/);
  expect(await room.bodies()).toEqual(['Leaving at 8']);
  await chat.history.getByRole('button', { name: 'Retry' }).click();
  await expect.poll(() => room.bodies()).toEqual(['Leaving at 9']);
  await expect(chat.history.getByRole('alert')).toBeHidden();
});

test('the keyboard reaches every message and acts on it @wide', async ({ person, colleague }) => {
  const ana = await person('Ana Silva', { blank: true });
  const ben = await colleague('Ben Okafor');
  const room = await roomOf(ana, ben);
  await room.postNotes(ben, 40);
  const mine = await room.post(ana, 'Mine, with https://example.com');
  const { history, input, row, line, dialog, answer } = actionsOn(ana.page, false);
  const { keyboard } = ana.page;
  const focused = ana.page.locator(':focus');
  await ana.api(routes.markUnread, { params: { id: mine.id } });
  await ana.page.goto(room.path);
  await line('Note 1').or(line('Note 40')).first().waitFor();
  await history.focus();
  await keyboard.press('Tab');
  await expect(history.locator('[role="article"] :focus')).toHaveCount(0);

  await history.focus();
  await keyboard.press('ArrowUp');
  await expect(async () => {
    await keyboard.press('ArrowDown');
    await expect(row('Mine')).toBeFocused({ timeout: 50 });
  }).toPass({ intervals: [0] });
  await keyboard.press('Tab');
  await expect(focused).toHaveText('https://example.com');
  for (let number = 40; number >= 5; number--) {
    await keyboard.press('ArrowUp');
    await expect(focused.getByText(`Note ${number}`, { exact: true })).toBeInViewport();
  }

  await keyboard.press('r');
  await expect(dialog.getByRole('searchbox')).toBeFocused();
  await keyboard.type('thumbs');
  await expect(dialog.getByRole('status')).toHaveText('thumbs up');
  await keyboard.press('ArrowRight');
  await keyboard.press('Enter');
  await expect(row('Note 5').getByRole('button', { name: '👎 1: You' })).toBeVisible();
  await expect(row('Note 5')).toBeFocused();
  await keyboard.press('p');
  await expect(row('Note 5')).toContainText('Pinned by you');
  await keyboard.press('Enter');
  await expect(dialog.getByRole('menuitem', { name: 'Add reaction' })).toBeFocused();
  await expectAccessible(ana.page);
  await keyboard.press('ArrowDown');
  await keyboard.press('ArrowDown');
  await keyboard.press('Enter');
  await expect(input).toBeFocused();

  // Typing after a click must not set anything off.
  await line('Note 6').click();
  await keyboard.type('f');
  await expect(dialog).toHaveCount(0);
  await keyboard.press('ArrowDown');
  await keyboard.press('Delete');
  await answer('Delete');
  await expect.poll(async () => (await room.bodies()).slice(5, 8)).toEqual(['Note 6', '', 'Note 8']);
});

test('links stay whole, ask when masked, and open messages in the app', async ({ person, colleague, hasTouch }) => {
  const ana = await person('Ana Silva', { blank: true });
  const ben = await colleague('Ben Okafor');
  const room = await roomOf(ana, ben);
  const other = await roomOf(ben, ana);
  const { id } = await other.post(ben, 'The original');
  const { history, line, dialog, answer } = actionsOn(ana.page, hasTouch);
  await ana.page.goto(room.path);
  const here = (path: string) => new URL(path, ana.page.url()).href;
  const link = (name: string) => history.getByRole('link', { name, exact: true });

  const whole = 'https://example.com/pkg/__init__.py#L16';
  await room.post(ben, `${whole}. Ask <@${ben.id}>`);
  await expect(link(whole)).toHaveAttribute('href', whole);
  await link('@Ben Okafor').click();
  await expect(dialog).toContainText(ben.email);
  await answer('Close');

  await room.post(ben, `[https://bank.example](${here('/app/elsewhere')})`);
  await link('https://bank.example').click();
  await expect(dialog).toContainText(here('/app/elsewhere'));
  expect(ana.context.pages()).toHaveLength(1);
  const opening = ana.context.waitForEvent('page');
  await answer('Open');
  await (await opening).close();

  await room.post(ben, `[this one](${here(`${other.path}?message=${id}`)})`);
  await link('this one').click();
  await expect(line('The original')).toBeVisible();
  expect(ana.context.pages()).toHaveLength(1);
});
