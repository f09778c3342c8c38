import { randomInt } from 'node:crypto';
import { routes } from '@bpc/protocol';
import { expect, type Page } from '@playwright/test';
import { expectAccessible } from '../support/accessibility';
import { storedIn } from '../support/browsers';
import { caller, callScreen, incomingCall, press } from '../support/calls';
import { button, heading } from '../support/entry';
import { test } from '../support/fixtures';
import { untilLive } from '../support/network';

const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

test('a caller is saved, edited by two at once, called from the search and marked as spam @phone', async ({
  team,
  colleague,
  server,
}) => {
  const ana = await caller(team, 'Ana Silva');
  const ben = await colleague('Ben Okafor');
  const { page } = ana;
  const to = `+1312${randomInt(200, 1000)}0100`;
  await ana.api(routes.updatePerson, { params: ana, body: { businessNumber: to } });
  await untilLive(page);

  await server.cli('carrier', 'ring', '--from', '+12025550143', '--to', to);
  await expect(incomingCall(page)).toContainText('Unknown');
  await press(page, 'Accept');
  await press(page, 'Save contact');
  await button(page, 'Create a new contact').click();
  await expect(field(page, 'Number 1')).toHaveValue('+1 202 555 0143');
  await button(page, 'Add a number').click();
  await field(page, 'Number 2').fill('555 01 call me');
  await button(page, 'Save').click();
  await expect(page.getByText('Enter a name or a company.')).toBeVisible();
  await expect(field(page, 'Number 2')).toHaveAccessibleDescription(/not a phone number/);
  await expectAccessible(page);
  await field(page, 'Name').fill('Sam Lee');
  await field(page, 'Number 2').fill('+1 (202) 555-0144 x12');
  await button(page, 'Save').click();
  await expect(button(page, 'Call Sam Lee on +1 202 555 0144 ext. 12')).toBeVisible();
  const [call] = (await ana.api(routes.summariseCalls)).live;
  await ana.api(routes.endCall, { params: call! });

  await button(page, 'Edit').click();
  await field(page, 'Job title').fill('Owner');
  const [sam] = (await ben.api(routes.listContacts)).items;
  await ben.api(routes.updateContact, { params: sam!, body: { ...sam!, title: 'Baker', company: 'Harbour Bakery' } });
  await button(page, 'Save').click();
  await expect(field(page, 'Job title')).toHaveAccessibleDescription(/They changed this to “Baker”/);
  await expect(field(page, 'Company')).toHaveValue('Harbour Bakery');
  await button(page, 'Save').click();
  await expect(heading(page, 'Edit contact')).toBeHidden();
  await expect(page.getByText('Owner · Harbour Bakery')).toBeVisible();

  await page.goto('/app/calls');
  await untilLive(page);
  await page.getByRole('searchbox', { name: 'Name or number' }).fill('harb');
  await button(page, /^Call Sam Lee, \+1 202 555 0144/).click();
  await expect(callScreen(page)).toContainText('Simulated line');
  await expect(callScreen(page)).toContainText('ext. 12');
  await press(page, 'End call');
  await button(page, /^Sam Lee, \+1 202 555 0143.*Incoming/).click();
  await button(page, 'Mark as spam').click();
  await expect(button(page, 'Not spam')).toBeVisible();
  await button(page, 'Back').click();
  await ben.api(routes.deleteContact, { params: sam! });
  await expect(button(page, /^\+1 202 555 0143, Possible spam/)).toBeVisible();

  await page.goto('/app/admin/spam');
  await button(page, 'Remove +1 202 555 0143').click();
  await page.getByRole('button', { name: 'Remove', exact: true }).click();
  await expect(page.getByText('No numbers on the spam list.')).toBeVisible();
  await page.goto('/app/admin/audit');
  await expect(page.getByText(/the spam list\.$/)).toHaveText([/took \+1 202 555 0143 off/, /put \+1 202 555 0143 on/]);
});

test('a slow search never says that nobody matches, and contacts stay for a start without the server @phone', async ({
  person,
}) => {
  const ana = await person('Ana Silva', { blank: true });
  const { page, context } = ana;
  await ana.api(routes.createContact, { body: { name: 'Jörg Müller', numbers: [{ number: '+12025550143' }] } });
  let release = () => {};
  const held = new Promise<void>((resolve) => (release = resolve));
  const isContacts = ({ pathname }: URL) => pathname.startsWith('/contacts');
  await page.route(isContacts, (request) => held.then(() => request.continue()));
  await page.goto('/app/calls');
  await page.getByRole('searchbox', { name: 'Name or number' }).fill('jorg');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await expect(page.getByText('No colleague or contact matches.')).toBeHidden();
  release();
  await expect(button(page, /^Call Jörg Müller/)).toBeVisible();

  await expect.poll(storedIn(context)).toContain('Jörg Müller');
  await page.route(isContacts, (request) => request.abort());
  await page.goto('/app/contacts');
  await expect(page.getByText('These are the contacts saved on this device.')).toBeVisible();
  await page.getByRole('searchbox', { name: 'Search contacts' }).fill('0143');
  await button(page, /^Jörg Müller/).click();
  await expect(button(page, 'Call Jörg Müller on +1 202 555 0143')).toBeVisible();
});
