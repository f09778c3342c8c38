import { routes } from '@bpc/protocol';
import { expect, type Page } from '@playwright/test';
import { startIdentityProvider } from '../../server/test/support/identityProvider';
import { expectAccessible } from '../support/accessibility';
import { apiCaller } from '../support/api';
import { button, heading, signOut } from '../support/entry';
import { test } from '../support/fixtures';

async function addAuthenticator(page: Page) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('WebAuthn.enable');
  await devTools.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
}

async function enterEmail(page: Page, email: string) {
  await page.getByLabel('Work email').fill(email);
  await button(page, 'Continue').click();
}

async function answerProvider(page: Page, email: string) {
  await page.getByLabel('Account', { exact: true }).fill(email);
  await button(page, 'Allow').click();
}

test('a passkey is added, signs in, and is refused once removed @wide', async ({ person }) => {
  const { page, email } = await person('Ana Silva');
  await addAuthenticator(page);
  await page.goto('/app/settings/security');
  const add = page.getByRole('button', { name: 'Add a passkey' });
  await add.click();
  await expect(page.getByText(/Not used yet/)).toBeVisible();
  await add.click();
  await expect(page.getByText('This device already has a passkey for your account.')).toBeVisible();
  await expectAccessible(page);

  await page.goto('/app/');
  await signOut(page);
  await enterEmail(page, email);
  await expect(button(page, 'Use a passkey')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Use a passkey').click();
  await expect(heading(page, 'Messages')).toBeVisible();

  await page.goto('/app/settings/security');
  await expect(page.getByText(/Last used/)).toBeVisible();
  await page.getByRole('button', { name: /^Remove: Passkey/ }).click();
  await button(page, 'Remove').click();
  await expect(page.getByText(/Last used/)).toBeHidden();
  await page.goto(`/auth/sign-in?app=web&email=${email}`);
  await button(page, 'Use a passkey').click();
  await expect(page.getByText(/That passkey does not work here/)).toBeVisible();
});

test('the phone app adds a passkey on the server’s own page @phone', async ({ colleague, page, context }) => {
  const ana = await colleague('Ana Silva');
  // `ana.api` reaches the server by its IP address, which cannot have passkeys.
  await context.addCookies(ana.cookies);
  const { accessToken } = await apiCaller(page.request)(routes.issueTokens, { body: {} });
  const { url } = await apiCaller(page.request, accessToken)(routes.issuePasskeyTicket, { body: { name: 'iPhone' } });
  await context.clearCookies();
  await addAuthenticator(page);
  await page.goto(url);
  await button(page, 'Add a passkey').click();
  await expect(heading(page, 'Passkey added')).toBeVisible();
  expect((await ana.api(routes.listPasskeys)).items).toMatchObject([{ name: 'iPhone' }]);
});

test('single sign-on is set up, tried, made the only way, and lets a newcomer in @wide', async ({
  privateServer,
  newTeam,
  browsers,
}) => {
  test.slow();
  const server = await privateServer({ settings: { OUTBOUND_ALLOW: '127.0.0.1' } });
  const { page, email, api } = await newTeam(server).person('Ada Okafor');
  const { inviteUrl } = await api(routes.invitePerson, { body: { email: 'ben@example.com', displayName: 'Ben' } });
  await page.goto('/app/admin');
  await page.getByRole('button', { name: /Single sign-on/ }).click();
  const provider = await startIdentityProvider(await page.getByText(/\/auth\/sso\/callback$/).innerText());
  try {
    const { issuer, clientId, clientSecret } = provider.connection;
    await page.getByLabel('Issuer address').fill(`${issuer}/mistyped`);
    await page.getByLabel('Client ID').fill(clientId);
    await page.getByLabel('Client secret').fill(clientSecret);
    await button(page, 'Check and save').click();
    await expect(page.getByText(/There are no OpenID Connect settings at/)).toBeVisible();
    await expectAccessible(page);
    await page.getByLabel('Issuer address').fill(issuer);
    await button(page, 'Check and save').click();

    const onlyWay = page.getByRole('switch', { name: /Make it the only way/ });
    await expect(onlyWay).toBeDisabled();
    await page.getByRole('button', { name: /^Try it/ }).click();
    await answerProvider(page, email);
    await expect(page.getByText('It worked for you.')).toBeVisible();

    await page.goto('/app/');
    await signOut(page);
    await enterEmail(page, email);
    await page.getByRole('link', { name: 'Continue with single sign-on' }).click();
    await expect(heading(page, 'Messages')).toBeVisible();

    await page.goto('/app/admin/sign-in');
    await onlyWay.click();
    await button(page, 'Make it the only way').click();
    await expect(onlyWay).toBeChecked();

    const ben = (await browsers.open({})).page;
    await ben.goto(inviteUrl);
    await button(ben, 'Continue with single sign-on').click();
    await answerProvider(ben, 'ben@home.example');
    await expect(ben.getByRole('alert')).toContainText('signed you in as ben@home.example');
    await expectAccessible(ben);
    await ben.getByRole('link', { name: 'Try again' }).click();
    await answerProvider(ben, 'ben@example.com');
    await expect(heading(ben, 'Messages')).toBeVisible();
  } finally {
    provider.stop();
  }
});
