import { expect } from '@playwright/test';
import { routes } from '@bpc/protocol';
import { addProbe, takeRowRenders } from '../../bench/app/probes';
import { chatOn, roomOf } from '../support/chat';
import { test } from '../support/fixtures';

test('typing renders no message row, and a burst arrives whole @wide', async ({ person, colleague }) => {
  const ana = await person('Ana Silva', { blank: true });
  const ben = await colleague('Ben Okafor');
  const room = await roomOf(ana, ben);
  await room.post(ben, `**Urgent** for <@${ana.id}> in <#${room.id}>`);
  await room.post(ana, 'On my way');
  const { page } = ana;
  const chat = chatOn(page);
  await addProbe(page, 'rowRenders');
  await page.goto(room.path);
  await expect(chat.line('On my way')).toBeVisible();
  // Names come with the list of people, which redraws the rows that show one.
  await expect(chat.history).toContainText('@Ana Silva');
  await expect.poll(() => room.unreadOf(ana)).toBe(0);
  expect(await takeRowRenders(page)).toBeGreaterThan(0);

  await chat.input.pressSequentially('Nearly');
  await expect.poll(async () => JSON.stringify(await ana.api(routes.listDrafts))).toContain('Nearly');
  expect(await takeRowRenders(page)).toBe(0);

  await room.postNotes(ben, 120);
  await expect(chat.line('Note 120')).toBeInViewport();
  await expect(chat.history).toContainText(/Note 118.*Note 119.*Note 120/);
  await expect.poll(() => room.unreadOf(ana)).toBe(0);
});
