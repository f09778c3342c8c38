import { routes } from '@bpc/protocol';
import { expect } from '@playwright/test';
import { expectAccessible } from '../support/accessibility';
import { chatOn, roomOf } from '../support/chat';
import { test } from '../support/fixtures';

test('Enter sends, Shift+Enter breaks the line, and an IME keeps its Enter @wide', async ({ person }) => {
  const ana = await person('Ana Silva', { blank: true });
  const room = await roomOf(ana);
  const { input, sendButton } = chatOn(ana.page);
  const { keyboard } = ana.page;
  await ana.page.goto(room.path);
  await expect(input).toBeFocused();
  const height = async () => (await input.boundingBox())!.height;
  const oneLine = await height();

  await keyboard.type('  \n');
  await expect(sendButton).toBeDisabled();
  await input.fill('日本');
  await input.dispatchEvent('keydown', { key: 'Enter', isComposing: true });
  await input.dispatchEvent('keydown', { key: 'Enter', keyCode: 229 });
  await keyboard.press('Shift+Enter');
  await keyboard.type('below');
  await expect(input).toHaveValue('日本\nbelow');
  await expect.poll(height).toBeGreaterThan(oneLine);

  await keyboard.type('\n\none\ntwo\n\nthree');
  await expect.poll(() => room.bodies()).toEqual(['日本\nbelow', 'one', 'two']);
  await expect(input).toHaveValue('three');
  await expect.poll(height).toBe(oneLine);
});

test('a touch screen breaks lines with Enter, and too much text is kept @phone', async ({ person }) => {
  const ana = await person('Ana Silva', { blank: true });
  const room = await roomOf(ana);
  const { input, sendButton } = chatOn(ana.page);
  await ana.page.goto(room.path);
  await input.pressSequentially('one\ntwo');
  await expect(input).toHaveValue('one\ntwo');

  await input.fill('😀'.repeat(4002));
  await expect(ana.page.getByText('Too long by 2 characters (max 4,000)')).toBeVisible();
  await expect(sendButton).toBeDisabled();
  await input.fill('😀'.repeat(4000));
  await expect(ana.page.getByText('4,000 / 4,000')).toBeVisible();
  await sendButton.tap();
  await expect.poll(() => room.bodies()).toEqual(['😀'.repeat(4000)]);
  await expect(input).toBeFocused();
});

test('formatting shows, and hostile text stays text @wide', async ({ person, colleague }) => {
  const ana = await person('Ana Silva', { blank: true });
  const ben = await colleague('Ben Okafor');
  const room = await roomOf(ana, ben);
  const { history, line } = chatOn(ana.page);
  const requests: string[] = [];
  ana.page.on('request', (request) => requests.push(request.url()));
  await ana.page.goto(room.path);

  for (const text of ['<img src=x onerror=alert(1)>', '[x](javascript:alert(1))']) {
    await room.post(ben, text);
    await expect(line(text)).toBeVisible();
  }
  await room.post(ben, '![](https://example.com/p.png)');
  await room.post(ben, `**Look**, <@${ana.id}>: see https://example.com/a_-_b_(c).`);
  await expect(line('@Ana Silva')).toBeVisible();
  const links = await history.locator('a').evaluateAll((all) => all.map((link) => link.getAttribute('href')));
  expect(links.sort()).toEqual(['https://example.com/a_-_b_(c)', 'https://example.com/p.png']);
  await expect(history.locator('img')).toHaveCount(0);
  expect(requests.filter((url) => url.includes('p.png'))).toEqual([]);

  await room.post(ben, '3. Outer\n   - Inner\n4. Next');
  await expect(line('4.')).toBeVisible();
  expect((await line('Inner').boundingBox())!.x).toBeGreaterThan((await line('Outer').boundingBox())!.x);
  await expectAccessible(ana.page);

  const long = await room.post(ben, Array.from({ length: 30 }, (_, index) => `- Item ${index + 1}`).join('\n'));
  await expect(line('Item 1')).toBeVisible();
  await expect(line('Item 30')).toBeHidden();
  await history.getByRole('button', { name: 'Show more' }).click();
  await expect(line('Item 30')).toBeVisible();
  await ben.api(routes.deleteMessage, { params: { id: long.id } });
  await expect(line('Message deleted')).toBeVisible();
});
