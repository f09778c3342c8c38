import { routes } from '@bpc/protocol';
import { expect } from '@playwright/test';
import { TOTP } from 'otpauth';
import { expectAccessible } from '../support/accessibility';
import { button, heading, signIn } from '../support/entry';
import { test } from '../support/fixtures';

test('I turn two-step sign-in on, and both signing in and a reset link then need a code @phone', async ({
  colleague,
  person,
  page: other,
  server,
}) => {
  const ada = await colleague('Ada Okafor');
  const ben = await person('Ben Reyes', { blank: true });
  const { page } = ben;
  const sheet = page.getByRole('dialog');
  await page.goto('/app/settings/security');
  await page.getByRole('button', { name: /^Set up an authenticator app/ }).click();
  await sheet.getByLabel('Your password').fill(ben.password);
  await button(page, 'Continue').click();
  await expect(sheet.getByRole('img', { name: /^QR code/ })).toBeVisible();
  const app = new TOTP({ secret: (await sheet.getByText(/^(\w{4} ){7}\w{4}$/).innerText()).replaceAll(' ', '') });
  await sheet.getByLabel('Six-digit code').fill('12345');
  await button(page, 'Turn on').click();
  await expect(sheet.getByRole('alert')).toContainText('That code is wrong');
  await expectAccessible(page);
  await sheet.getByLabel('Six-digit code').fill(app.generate());
  await button(page, 'Turn on').click();
  const recoveryCodes = (await sheet.getByText(/^(\w{4}-){6}/).innerText()).split('\n');
  await expectAccessible(page);
  await button(page, 'I have saved them').click();
  await expect(page.getByText('10 recovery codes left')).toBeVisible();

  await other.goto(server.url);
  await signIn(other, ben);
  await other.getByLabel('Code').fill('12345');
  await button(other, 'Sign in').click();
  await expect(other.getByRole('alert')).toContainText('That code is wrong');
  await expectAccessible(other);
  // The next half-minute's, since this one's may have been used above.
  await other.getByLabel('Code').fill(app.generate({ timestamp: Date.now() + 30_000 }).replace(/.../, '$& '));
  await button(other, 'Sign in').click();
  await expect(heading(other, 'Messages')).toBeVisible();

  await other.goto((await ada.api(routes.createResetLink, { params: ben })).resetUrl);
  await other.getByLabel('Choose a password').fill('plum ladder window');
  await button(other, 'Save and sign in').click();
  await expect(other.getByRole('alert')).toHaveText('Enter the code from your authenticator app.');
  await other.getByLabel('Code', { exact: true }).fill(recoveryCodes[0]!);
  await button(other, 'Save and sign in').click();
  await expect(heading(other, 'Messages')).toBeVisible();

  await other.goto('/app/settings/security');
  await expect(other.getByText('9 recovery codes left')).toBeVisible();
  await button(other, 'Turn off').click();
  await other.getByLabel('Your password').fill('plum ladder window');
  await other.getByRole('dialog').getByRole('button', { name: 'Turn off' }).click();
  await expect(other.getByRole('button', { name: /^Set up an authenticator app/ })).toBeVisible();
});
