import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { expectAccessible } from '../support/accessibility';
import { button } from '../support/entry';
import { test } from '../support/fixtures';

test('a file with no header is imported, and its export adds nobody @phone', async ({ person, server }) => {
  const { page } = await person('Ana Silva', { blank: true });
  async function choose(label: string, name: string, content: string | Buffer) {
    const chooser = page.waitForEvent('filechooser');
    await button(page, label).click();
    await (await chooser).setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(content) });
  }

  await page.goto(`${server.url}/app/contacts`);
  await button(page, 'Import or export').click();
  await button(page, /Import contacts/).click();
  await choose('Choose a file', 'letter.txt', 'Dear Sam');
  await expect(page.getByText(/neither a vCard nor a CSV/)).toBeVisible();

  await choose('Choose a file', 'leads.csv', 'Zoë Hart;+1 202 555 0143\nAl Roy;1.20256E+10');
  await expect(button(page, 'Preview')).toBeDisabled();
  for (const [column, role] of Object.entries({ 'Column 1': 'Name', 'Column 2': 'Phone number' })) {
    await button(page, new RegExp(column)).click();
    await page.getByRole('radio', { name: role, exact: true }).click();
    await expect(page.getByRole('dialog')).toBeHidden();
  }
  await button(page, 'Preview').click();
  await expect(page.getByText(/turned the number into 1.20256E/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Import 1 contact').click();
  await expect(page.getByText('Added: 1')).toBeVisible();
  await button(page, 'Done').click();
  await expect(button(page, /Zoë Hart/)).toBeVisible();

  await button(page, 'Import or export').click();
  const download = page.waitForEvent('download');
  await button(page, /Export as vCard/).click();
  const exported = await readFile(await (await download).path());
  await button(page, 'Import or export').click();
  await button(page, /Import contacts/).click();
  await choose('Choose a file', 'contacts.vcf', exported);
  await expect(page.getByText('Already here or repeated: 1')).toBeVisible();
});
