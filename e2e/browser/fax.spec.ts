import { writeFileSync } from 'node:fs';
import { routes } from '@bpc/protocol';
import { expect } from '@playwright/test';
import { expectAccessible } from '../support/accessibility';
import { storedIn } from '../support/browsers';
import { button } from '../support/entry';
import { choosePdf, threePages } from '../support/fax';
import { test } from '../support/fixtures';
import { holdRequests } from '../support/network';

test('fax is absent on Basic, and on Standard three pages go from queued to delivered @phone', async ({ person }) => {
  const { page, api, id } = await person('Ana Silva', { blank: true });
  await api(routes.updatePerson, { params: { id }, body: { businessNumber: '+14155550171' } });
  await api(routes.purchasePlan, { body: { plan: 'basic' } });
  await page.goto('/app/texts');
  await expect(page.getByText('Nothing to show here.')).toBeVisible();
  const tab = page.getByRole('tab', { name: 'Fax', exact: true });
  await expect(tab.or(button(page, 'Send fax'))).toHaveCount(0);

  await api(routes.purchasePlan, { body: { plan: 'standard' } });
  await tab.click();
  await button(page, 'Send fax').click();
  await page.getByLabel('Fax number').fill('202 555 0143');
  await choosePdf(page, Buffer.from('%PDF-1.7 and no more'));
  await button(page, 'Send fax').click();
  await expect(page.getByText(/^This file is damaged/)).toBeVisible();
  await expectAccessible(page);

  // News of the fax is held back until its first state has been seen.
  const release = await holdRequests(page, 'GET', /\/fax\/[\da-f-]{36}$/);
  await choosePdf(page, await threePages());
  await button(page, 'Send fax').click();
  await expect(page.getByText('Queued', { exact: true })).toBeVisible();
  release();
  await expect(page.getByText('Delivered', { exact: true })).toBeVisible({ timeout: 20_000 });
  await button(page, 'Back').click();
  await expect(page.getByRole('button', { name: /555.0143.*Simulated line, Delivered, 3 pages/ })).toBeVisible();
});

test('a received fax is counted, viewed, kept offline and deleted @wide', async ({ person, server }, info) => {
  const ana = await person('Ana Silva', { blank: true });
  const { page, context, api, id } = ana;
  await api(routes.updatePerson, { params: { id }, body: { businessNumber: '+14155550172' } });
  await api(routes.createContact, { body: { name: 'Sam Lee', numbers: [{ number: '+12025550143' }] } });
  await page.goto('/app/texts');
  const path = info.outputPath('fax.pdf');
  writeFileSync(path, await threePages());
  await server.cli('carrier', 'fax', '--from', '+12025550143', '--to', '+14155550172', path);
  await page.getByRole('tab', { name: /^Fax.*1 new/ }).click();
  await page.getByRole('button', { name: /^Sam Lee, New/ }).click();
  await expect(page.getByRole('tab', { name: 'Fax', exact: true })).toBeVisible();
  await expectAccessible(page);

  const viewing = context.waitForEvent('response', (response) => response.url().endsWith('as=view'));
  await button(page, 'View fax').click();
  expect((await viewing).headers()['content-type']).toBe('application/pdf');
  await page.bringToFront();

  await expect.poll(storedIn(context)).toContain('Fax from +12025550143.pdf');
  await button(page, 'Delete fax').click();
  await button(page, 'Delete').click();
  await expect(page.getByText('No faxes received.')).toBeVisible();
});
