import { routes } from '@bpc/protocol';
import { expect } from '@playwright/test';
import { expectAccessible } from '../support/accessibility';
import { storedIn } from '../support/browsers';
import { button } from '../support/entry';
import { test } from '../support/fixtures';
import { createRoom, listRow, post } from '../support/rooms';

test('rows follow activity, and the badge is the sum of their counts', async ({ person, colleague }) => {
  const ana = await person('Ana Silva');
  const ben = await colleague('Ben Okafor');
  const { page } = ana;
  await expect(page.getByText('No conversations yet – start one.')).toBeVisible();

  const dispatch = await createRoom(ben, 'Dispatch', ana);
  const sales = await createRoom(ben, 'Sales', ana);
  const lunch = await createRoom(ben, 'Lunch', ana);
  const secret = await createRoom(ben, 'Takeover');
  const direct = await ben.api(routes.createConversation, { body: { kind: 'direct', memberIds: [ana.id] } });
  await ana.api(routes.updateMembership, { params: { id: sales.id }, body: { notify: 'mentions' } });
  await ana.api(routes.updateMembership, { params: { id: lunch.id }, body: { notify: 'off' } });
  await post(ben, lunch, `See <#${secret.id}> and <#${sales.id}>`);
  await post(ben, sales, 'Figures are in');
  await post(ben, sales, `<@${ana.id}> **call** them`);
  await post(ben, direct, 'Are you in?');
  await post(ben, dispatch, 'Van 1 is out');
  const last = await post(ben, dispatch, 'Van 2 is back');

  await expect(listRow(page, 'Dispatch')).toHaveAccessibleName(/2 unread, Ben: Van 2 is back/);
  await expect(listRow(page, 'Ben Okafor')).toHaveAccessibleName(/1 unread, Are you in\?/);
  await expect(listRow(page, 'Sales')).toContainText('Ben: @Ana Silva call them@ 1');
  await expect(listRow(page, 'Lunch')).toContainText('Ben: See #private room and #Sales1');
  const order = ['Dispatch', 'Ben Okafor', 'Sales', 'Lunch'];
  await expect(listRow(page, `(${order.join('|')})`)).toContainText(order);
  const tab = page.getByRole('tab', { name: /^Messages/ });
  await expect(tab).toHaveAccessibleName('Messages, 4 unread');
  await expectAccessible(page);

  await ben.api(routes.deleteMessage, { params: { id: last.id } });
  await expect(listRow(page, 'Dispatch')).toHaveAccessibleName(/1 unread, Message deleted/);
  await ben.api(routes.updateRoom, { params: { id: dispatch.id }, body: { archived: true } });
  await expect(listRow(page, 'Dispatch')).toBeHidden();
  await expect(tab).toHaveAccessibleName('Messages, 3 unread');
  await button(page, 'Archived (1), 1 unread').click();
  await expect(listRow(page, 'Dispatch')).toBeVisible();

  await ben.api(routes.removeMember, { params: { id: sales.id, userId: ana.id } });
  await expect(listRow(page, 'Sales')).toBeHidden();
  await expect(tab).toHaveAccessibleName('Messages, 2 unread');
  await ana.api(routes.markAllRead);
  await expect(tab).toHaveAccessibleName('Messages');
});

test('search finds rooms, and people that I have no chat with @phone', async ({ person, colleague }) => {
  const ana = await person('Ana Silva');
  await colleague('Zoë Müller');
  await createRoom(ana, 'Job 2041');
  await createRoom(ana, 'Job 2047');
  const { page } = ana;
  const search = page.getByRole('searchbox', { name: 'Search', exact: true });

  await expect(listRow(page, 'Job 2047')).toBeVisible();
  await search.fill('job 2041');
  await expect(listRow(page, 'Job \\d+')).toHaveText([/Job 2041/]);
  await search.fill('payroll');
  await expect(page.getByText('Nothing found.')).toBeVisible();
  await search.fill('muller');
  await listRow(page, 'Zoë Müller').click();
  await expect(page.getByRole('heading', { name: 'Zoë Müller' })).toBeVisible();
});

test('the list keeps my unsent text when its room goes', async ({ person, colleague }, { project }) => {
  const ana = await person('Ana Silva');
  const ben = await colleague('Ben Okafor');
  const room = await createRoom(ben, 'Dispatch', ana);
  await post(ben, room, 'Van 2 is back');
  const { page } = ana;
  await listRow(page, 'Dispatch').click();
  await expect(page.getByRole('article').getByText('Van 2 is back')).toBeVisible();

  await ana.goOffline();
  await page.getByRole('textbox', { name: 'Message' }).fill('On my way');
  await button(page, 'Send').click();
  if (project.name === 'phone') await button(page, 'Back').click();
  await expect(listRow(page, 'Dispatch')).toHaveAccessibleName(/Waiting to send, You: On my way/);

  await ben.api(routes.removeMember, { params: { id: room.id, userId: ana.id } });
  await ana.goOnline();
  await expect(listRow(page, 'Unavailable conversation')).toContainText('Not sent On my way');
  await listRow(page, 'Unavailable conversation').click();
  await expect(page.getByText('You are not in this conversation.')).toBeVisible();
  await expect(page.getByText('On my way', { exact: true })).toBeVisible();
});

test('a start with no server shows the cached list under the Offline bar @wide', async ({ person, colleague }) => {
  const ana = await person('Ana Silva');
  const ben = await colleague('Ben Okafor');
  await post(ben, await createRoom(ben, 'Dispatch', ana), 'Van 2 is back');
  const { page, context } = ana;
  await expect(listRow(page, 'Dispatch')).toContainText('Ben: Van 2 is back');
  await expect.poll(storedIn(context)).toMatch(/^(?=.*Van 2 is back)(?=.*Ben Okafor)/);

  // Only the app's own files still load, as they do on a phone.
  await page.route(
    ({ pathname }) => !pathname.startsWith('/app'),
    (request) => request.abort(),
  );
  await page.reload();
  await expect(page.getByRole('status').filter({ hasText: 'Offline' })).toBeVisible();
  await expect(listRow(page, 'Dispatch')).toHaveAccessibleName(/1 unread, Ben: Van 2 is back/);
});

test('a long list is where I left it when I come back', { tag: '@phone' }, async ({ person }) => {
  const ana = await person('Ana Silva');
  const { page } = ana;
  for (let number = 0; number < 50; number++) await createRoom(ana, `Job ${number}`);
  const oldest = listRow(page, 'Job 0');
  await expect(listRow(page, 'Job 49')).toBeVisible();
  await expect(async () => {
    await listRow(page, 'Job \\d+').last().scrollIntoViewIfNeeded();
    await expect(oldest).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [0] });
  await oldest.click();
  await expect(page.getByText('This is the start of Job 0.')).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(oldest).toBeInViewport();
});
