import { expect } from '@playwright/test';
import { roomOf } from '../support/chat';
import { test } from '../support/fixtures';
import { holdRequests, untilLive } from '../support/network';

test('a next page that a reconnection cuts short is asked for again @phone', async ({ person, colleague }) => {
  const ana = await person('Ana Silva');
  const ben = await colleague('Ben Okafor');
  await (await roomOf(ben, ana)).postNotes(ben, 31);
  const { page } = ana;
  const results = page.getByRole('button', { name: /In Dispatch/ });
  const nextPage = /\/search\?.*before=/;
  await untilLive(page);
  const letThrough = await holdRequests(page, 'GET', nextPage);
  let asks = 0;
  page.on('request', (request) => void (nextPage.test(request.url()) && asks++));

  await page.getByRole('searchbox', { name: 'Search' }).fill('note');
  await expect(async () => {
    await results.last().scrollIntoViewIfNeeded();
    expect(asks).toBe(1);
  }).toPass();
  await page.evaluate(() => window.openedSockets?.forEach((_, socket) => socket.close()));
  await expect.poll(() => asks).toBeGreaterThan(1);
  letThrough();
  await expect(page.getByRole('button', { name: /In Dispatch, Note 1,/ })).toBeAttached();
});
