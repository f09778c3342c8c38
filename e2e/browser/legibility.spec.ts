import { routes } from '@bpc/protocol';
import { expect, type Locator, type Page } from '@playwright/test';
import { expectAccessible } from '../support/accessibility';
import { chatOn, roomOf } from '../support/chat';
import { button } from '../support/entry';
import { test } from '../support/fixtures';
import { actionsOn } from '../support/messageActions';
import { holdRequests, untilLive } from '../support/network';
import { listRow } from '../support/rooms';

/** Words of an element, in the order in which they are drawn from the left. */
function fromTheLeft(element: Locator, words: string[]) {
  return element.evaluate((root, wanted) => {
    const leftOf = (word: string) => {
      const texts = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
      while (texts.nextNode() && !texts.currentNode.textContent!.includes(word));
      const at = texts.currentNode.textContent!.indexOf(word);
      const range = new Range();
      range.setStart(texts.currentNode, at);
      range.setEnd(texts.currentNode, at + word.length);
      return range.getBoundingClientRect().left;
    };
    return [...wanted].sort((a, b) => leftOf(a) - leftOf(b));
  }, words);
}

/** Texts that run out of the window, other than in a strip that scrolls sideways. */
const spilling = (page: Page) => () =>
  page.locator('[dir="auto"]:visible').evaluateAll((texts) => {
    const scrolls = (box: Element | null): boolean =>
      box !== null && (getComputedStyle(box).overflowX === 'auto' || scrolls(box.parentElement));
    const isOutside = ({ left, right }: DOMRect) => left < -1 || right > innerWidth + 1;
    const spilt = texts.filter((text) => isOutside(text.getBoundingClientRect()) && !scrolls(text.parentElement));
    return spilt.map((text) => text.textContent);
  });

test('each paragraph runs its own way, and names reorder nothing @wide', async ({ person, colleague }) => {
  const ana = await person('Ana Silva', { blank: true });
  const dana = await colleague('Dana');
  await dana.api(routes.updateMe, { body: { displayName: 'דנה' } });
  const room = await roomOf(ana, dana);
  await room.post(dana, `Ask <@${dana.id}> 12 times\nשלום עולם!`);
  await room.post(dana, `<@${ana.id}> مرحبا بالجميع`);
  const { page } = ana;
  const chat = chatOn(page);
  await page.goto(room.path);

  const mixed = chat.history.getByText(/^Ask/);
  expect(await fromTheLeft(mixed, ['12', 'דנה', 'Ask'])).toEqual(['Ask', 'דנה', '12']);
  expect(await fromTheLeft(mixed, ['שלום', 'עולם', '!'])).toEqual(['!', 'עולם', 'שלום']);
  const arabic = ['بالجميع', 'مرحبا', '@', 'Ana'];
  expect(await fromTheLeft(chat.history.getByText(/مرحبا/), arabic.toReversed())).toEqual(arabic);
  const row = listRow(page, 'Dispatch');
  await expect(row).toContainText('مرحبا');
  expect(await fromTheLeft(row, ['Ana', 'مرحبا', 'דנה'])).toEqual(['דנה', 'مرحبا', 'Ana']);
});

test('a small phone with large text and long names keeps everything in view @phone', async ({ person, colleague }) => {
  const ana = await person('Ana Silva', { blank: true, browser: { viewport: { width: 320, height: 640 } } });
  const max = await colleague('Maximiliana Wolfeschlegelsteinhausen');
  const { id } = await ana.api(routes.createConversation, { body: { kind: 'direct', memberIds: [max.id] } });
  const file = await max.upload(`Quote_${'final'.repeat(12)}.pdf`, Buffer.from('A quote'));
  const body = { body: 'Here it is', attachmentIds: [file.id] };
  const message = await max.api(routes.postMessage, { params: { id }, body });
  await max.api(routes.pinMessage, { params: message });
  const remindAt = new Date(Date.now() + 9 * 86_400_000).toISOString();
  await ana.api(routes.saveMessage, { params: message, body: { remindAt } });
  const { page, context } = ana;
  await (await context.newCDPSession(page)).send('Page.setFontSizes', { fontSizes: { standard: 32 } });
  await page.goto('/app/');

  await page.getByRole('tab', { name: 'Saved' }).click();
  await expect(page.getByRole('button', { name: /Reminder/ })).toBeVisible();
  await expect.poll(spilling(page)).toEqual([]);
  await page.getByRole('searchbox').fill('quote');
  await expect(page.getByTestId('match')).toBeVisible();
  await expect.poll(spilling(page)).toEqual([]);

  await page.getByTestId('match').click();
  await expect(chatOn(page).line('Here it is')).toHaveCSS('font-size', '32px');
  await expect.poll(spilling(page)).toEqual([]);
  const title = await page.getByRole('heading', { name: max.name }).boundingBox();
  expect(title?.width).toBeGreaterThan(100);
  await button(page, 'More').click();
  await expectAccessible(page);
  await button(page, 'Pinned messages, 1').click();
  await expect(page.getByRole('dialog', { name: 'Pinned messages' })).toContainText('Here it is');
});

test('on a slow link no name is missing, and what I send stays in view @wide', async ({ person, colleague }) => {
  const ana = await person('Ana Silva', { blank: true });
  const room = await roomOf(ana, await colleague('Ben Okafor'));
  await room.post(ana, 'Earlier');
  const { page } = ana;
  const chat = chatOn(page);
  const releaseNames = await holdRequests(page, 'GET', /\/users(\?|$)/);
  const releaseHistory = await holdRequests(page, 'GET', /\/conversations\/[^/]+\/messages/);
  await page.goto(room.path);
  await untilLive(page);
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await expect(page.getByRole('navigation')).toBeHidden();

  releaseNames();
  await chat.send('Hello');
  await expect(chat.clocks).toHaveCount(0);
  await expect(chat.line('Hello')).toBeVisible();
  await expect(chat.line('Earlier')).toBeHidden();
  releaseHistory();
  await expect(chat.history).toContainText(/Earlier.*Hello/);
  await expect(chat.line('Hello')).toHaveCount(1);
});

test('a message that is already sent can be marked urgent @wide', async ({ person, colleague }) => {
  const ana = await person('Ana Silva', { blank: true });
  const ben = await colleague('Ben Okafor');
  const day = new Date(Date.now() + 3 * 86_400_000).getUTCDay() || 7;
  await ben.api(routes.setHours, { body: { timeZone: 'UTC', shifts: [{ day, from: '09:00', to: '17:00' }] } });
  const room = await roomOf(ana, ben);
  await room.post(ana, 'For nobody');
  const { id } = await room.post(ana, `The van is stuck, <@${ben.id}>`);
  const chat = actionsOn(ana.page, false);
  await ana.page.goto(room.path);

  await chat.row('The van is stuck').click({ button: 'right', position: { x: 20, y: 20 } });
  await chat.dialog.getByLabel('Mark urgent').click();
  await expect(chat.dialog).toContainText('This message can alert Ben now.');
  await chat.answer('Mark urgent · 3 left');
  await expect(chat.row('The van is stuck')).toContainText('Urgent');
  expect(await ana.api(routes.getMessage, { params: { id } })).toMatchObject({ urgentFor: [ben.id] });
  expect(await chat.offered('For nobody')).not.toContain('Mark urgent');
});

test('with large text, a date and a time each get a field @phone', async ({ person }) => {
  const { page, context } = await person('Ana Silva', {
    blank: true,
    browser: { viewport: { width: 360, height: 740 } },
  });
  await (await context.newCDPSession(page)).send('Page.setFontSizes', { fontSizes: { standard: 32 } });
  await page.goto('/app/meetings/new');
  await page.getByLabel('Title').fill('Stocktake');
  await page.getByLabel(/: date$/).fill('2090-03-10');
  await page.getByLabel(/: time$/).fill('14:30');
  await page.getByLabel('Title').press('Enter');
  await expect(page.getByText(/Mar.* 10.*2:30/).filter({ visible: true })).toBeVisible();
});
