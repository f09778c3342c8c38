import { routes } from '@bpc/protocol';
import { expect, type Page } from '@playwright/test';
import { TOTP } from 'otpauth';
import { expectAccessible } from '../support/accessibility';
import { button, heading, signIn, signOut } from '../support/entry';
import { test } from '../support/fixtures';

async function enterCodeFromKey(page: Page) {
  const secret = (await page.getByText(/^(\w{4} ){7}\w{4}$/).innerText()).replaceAll(' ', '');
  await page.getByLabel('Six-digit code').fill(new TOTP({ secret }).generate());
}

test('I require two-step sign-in, and colleagues set it up as they sign in or join @phone', async ({
  colleague,
  person,
  page: other,
  server,
}) => {
  test.slow();
  const ada = await person('Ada Okafor', { blank: true });
  const ben = await colleague('Ben Reyes');
  const { inviteUrl } = await ada.api(routes.invitePerson, {
    body: { email: ben.email.replace('ben.reyes', 'cleo'), displayName: 'Cleo Marsh' },
  });
  const { page } = ada;
  const rule = page.getByRole('switch', { name: /^Require it of everyone/ });
  await other.goto(inviteUrl);
  await other.getByLabel('Choose a password').fill('plum ladder window');

  await page.goto('/app/admin/sign-in');
  await expect(page.getByText('2 people have only a password')).toBeVisible();
  await expect(rule).toBeDisabled();
  await button(page, 'Set up my authenticator app').click();
  await page.getByLabel('Your password').fill(ada.password);
  await button(page, 'Continue').click();
  await enterCodeFromKey(page);
  await button(page, 'Turn on').click();
  await button(page, 'I have saved them').click();
  await rule.click();
  await button(page, 'Require it').click();
  await expect(rule).toBeChecked();
  await expect(page.getByText('1 person has only a password')).toBeVisible();
  await expect(page.getByRole('button', { name: /Ben Reyes/ })).toBeVisible();
  await expectAccessible(page);

  // Cleo's form was open before the rule, and keeps her password.
  await other.getByLabel('Choose a password').press('Enter');
  await enterCodeFromKey(other);
  await expectAccessible(other);
  await other.getByLabel('Six-digit code').press('Enter');
  await signOut(other);

  await other.goto(server.url);
  await signIn(other, ben);
  await expect(other.getByRole('img', { name: /^QR code/ })).toBeVisible();
  await other.getByLabel('Six-digit code').fill('12345');
  await button(other, 'Turn on and sign in').click();
  await expect(other.getByRole('alert')).toContainText('That code is wrong');
  await expectAccessible(other);
  await enterCodeFromKey(other);
  await button(other, 'Turn on and sign in').click();
  await expect(heading(other, 'Messages')).toBeVisible();
  await other.goto('/app/settings/security');
  await expect(other.getByText('10 recovery codes left')).toBeVisible();
  await expect(other.getByText('Your organisation requires it')).toBeVisible();
  await expect(button(other, 'Turn off')).toHaveCount(0);

  await page.reload();
  await expect(page.getByText('Nobody relies on a password alone')).toBeVisible();
});
