import { routes } from '@bpc/protocol';
import { expect } from '@playwright/test';
import { expectAccessible } from '../support/accessibility';
import { chatOn, roomOf } from '../support/chat';
import { button, heading, signIn } from '../support/entry';
import { test } from '../support/fixtures';

test('an administrator changes plan, country and allow-list, and the log tells it @phone', async ({ person }) => {
  const { page, api } = await person('Ana Silva', { blank: true });
  const row = (name: string) => page.getByRole('button', { name: new RegExp(`^${name}`) });
  const dialog = page.getByRole('dialog');
  await page.goto('/app/settings');
  await row('Admin').click();
  await row('Allowed integrations').click();
  await page.getByRole('switch', { name: /^EspoCRM/ }).click();
  await button(page, 'Back').click();
  await expect(row('Allowed integrations')).toContainText('6 of 7 allowed');

  await row('Plan and country').click();
  await expect(page.getByText(/^No money moves, /)).toBeVisible();
  await page.getByRole('radio', { name: /^Standard/ }).click();
  await expect(dialog).toContainText(/Recording.*Integrations.*Meetings of more than 100 people/s);
  await button(page, 'Change').click();
  await expect(page.getByRole('radio', { name: /^Standard/ })).toBeChecked();

  await page.getByLabel('Organisation name').fill('Harbour & Sons');
  await row('Country').click();
  await dialog.getByPlaceholder('Search').fill('Iceland');
  await button(page, 'Iceland').click();
  await button(page, 'Save').click();
  await expect(page.getByText(/loses:\s+• Fax\s+What is already stored/)).toBeVisible();
  await button(page, 'Change').click();
  await expect.poll(async () => (await api(routes.getMe)).organisation.country).toBe('IS');
  await expect(button(page, 'Save')).toHaveAttribute('aria-busy', 'false');

  await button(page, 'Back').click();
  await expect(row('Plan and country')).toContainText('Standard · Iceland');
  await expect(row('Allowed integrations')).toBeHidden();
  await row('Audit log').click();
  await expect(page.getByText(/^Ana Silva (changed|renamed|stopped)/)).toHaveText([
    /changed the country from .+ to Iceland\.$/,
    /renamed the organisation from .+ to “Harbour & Sons”\.$/,
    'Ana Silva changed the plan from Premium to Standard.',
    'Ana Silva stopped allowing the integration “EspoCRM”.',
  ]);
  await expectAccessible(page);
});

test('the operator’s changes reach open apps, which keep their outbox and recover @wide', async ({
  person,
  colleague,
  page: newcomer,
  server,
}) => {
  const ana = await person('Ana Silva', { blank: true });
  const ben = await colleague('Ben Okafor');
  const room = await roomOf(ana, ben);
  const { page } = ana;
  const { id } = (await ana.api(routes.getMe)).organisation;
  const set = (...changes: string[]) => server.cli('org', 'set', id, ...changes);
  const notice = 'Your organisation has no active plan';

  await page.goto('/app/admin/plan');
  await expect(page.getByRole('radio', { name: /^Premium/ })).toBeChecked();
  await set('--plan', 'basic', '--status', 'past_due');
  await expect(page.getByRole('radio', { name: /^Basic/ })).toBeChecked();
  await button(page, 'Restore purchase').click();
  await expect(page.getByText('The subscription is not active: a payment is overdue.')).toBeVisible();

  await page.goto(room.path);
  await expect(page.getByText('Payment is overdue', { exact: true })).toBeVisible();
  await chatOn(page).send('While overdue');
  await expect.poll(() => room.bodies()).toEqual(['While overdue']);
  await ana.goOffline();
  await chatOn(page).send('Written meanwhile');
  await set('--status', 'cancelled');
  await ana.goOnline();
  await expect(heading(page, notice)).toBeVisible();
  await expect(page.getByRole('button')).toHaveText([/Sign out/]);
  await expectAccessible(page);

  await newcomer.goto('/app/');
  await signIn(newcomer, ben);
  await expect(heading(newcomer, notice)).toBeVisible();
  await button(newcomer, 'Sign out').click();
  await expect(newcomer).toHaveURL(/\/app\/sign-in$/);

  await page.reload();
  await expect(heading(page, notice)).toBeVisible();
  await set('--status', 'active');
  await expect(heading(page, 'Messages')).toBeVisible({ timeout: 30_000 });
  await expect(page.getByText('Payment is overdue')).toBeHidden();
  await expect.poll(() => room.bodies()).toEqual(['While overdue', 'Written meanwhile']);

  await set('--status', 'cancelled');
  await expect(heading(page, notice)).toBeVisible();
});
