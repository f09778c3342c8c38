import { routes } from '@bpc/protocol';
import { expect } from '@playwright/test';
import { expectAccessible } from '../support/accessibility';
import { chatOn } from '../support/chat';
import { button } from '../support/entry';
import { test } from '../support/fixtures';
import { createRoom, listRow, post } from '../support/rooms';

test('I get around without a mouse @wide', async ({ person, colleague }) => {
  const ana = await person('Ana Silva');
  const ben = await colleague('Ben Okafor');
  await colleague('Zoë Müller');
  const { page } = ana;
  const { keyboard } = page;
  const { input } = chatOn(page);
  const expectOpen = async (name: string) => {
    await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
    await expect(input).toBeFocused();
  };
  const lunch = await createRoom(ben, 'Lunch', ana);
  const sales = await createRoom(ben, 'Sales', ana);
  await post(ben, lunch, 'Soup today');
  await post(ana, sales, 'Figures are in');
  await post(ana, await createRoom(ben, 'Dispatch', ana), 'Van 2 is back');
  await expect(listRow(page, 'Dispatch')).toContainText('Van 2 is back');

  await listRow(page, 'Lunch').focus();
  await keyboard.press('Control+k');
  await expect(page.getByRole('option')).toContainText(['Lunch', 'Dispatch', 'Sales', 'Ana', 'Ben', 'Zoë']);
  await expectAccessible(page);
  await keyboard.press('ArrowDown');
  await keyboard.press('Enter');
  await expectOpen('Dispatch');

  await keyboard.type('Half a thought?');
  await keyboard.press('Alt+ArrowDown');
  await expectOpen('Sales');
  await expect(listRow(page, 'Dispatch')).toContainText('Draft Half a thought?');
  await keyboard.press('Alt+ArrowUp');
  await expectOpen('Dispatch');
  await page.getByRole('tab', { name: 'Unread', exact: true }).click();
  await keyboard.press('Alt+Shift+ArrowDown');
  await expectOpen('Lunch');
  await expect(listRow(page, 'Lunch')).toHaveAccessibleName(/^Lunch, Ben: Soup today/);

  await keyboard.press('Control+k');
  await keyboard.type('muller');
  await keyboard.press('Enter');
  await expectOpen('Zoë Müller');
  await expect(listRow(page, 'Lunch')).toBeHidden();

  const help = page.getByRole('dialog', { name: 'Keyboard shortcuts' });
  await keyboard.press('Control+/');
  await expect(help).toContainText(/Edit my last message↑.*BoldCtrlB.*Copy linkL/);
  await expectAccessible(page);
  await keyboard.press('Escape');
  await expect(help).toBeHidden();
  await expectOpen('Zoë Müller');

  await page.getByRole('tab', { name: 'All', exact: true }).click();
  await listRow(page, 'Sales').press('.');
  await button(page, 'Add to favourites').press('Enter');
  await expect(listRow(page, 'Sales')).toHaveAccessibleName(/Favourite/);
  await expect(listRow(page, 'Sales')).toBeFocused();
  await keyboard.press('?');
  await expect(help).toBeVisible();
  await keyboard.press('Escape');

  await page.goto('/app/settings');
  await button(page, 'Keyboard shortcuts').click();
  await expect(help).toBeVisible();
  await keyboard.press('Control+k');
  await keyboard.type('sal');
  await keyboard.press('Enter');
  await expectOpen('Sales');
});

test('the focus follows me into a screen and back, and Esc is Back', async ({ person }) => {
  const { page } = await person('Ana Silva');
  const { keyboard } = page;
  const heading = (name: string) => page.getByRole('heading', { name, exact: true, level: 1 });

  await button(page, 'Settings').press('Enter');
  await expect(heading('Settings')).toBeFocused();
  await expect(heading('Settings')).toHaveCSS('outline-style', 'auto');
  await button(page, /^Devices/).press('Enter');
  await expect(heading('Devices')).toBeFocused();
  await keyboard.press('Escape');
  await expect(button(page, /^Devices/)).toBeFocused();

  await button(page, /Ana Silva/).click();
  await expect(heading('Profile')).toBeFocused();
  await expect(heading('Profile')).toHaveCSS('outline-style', 'none');
  const name = page.getByLabel('Your name');
  await name.fill('Ana Sousa');
  await keyboard.press('Escape');
  await expect(button(page.getByRole('dialog'), 'Discard')).toBeVisible();
  await keyboard.press('Escape');
  await expect(name).toBeFocused();
  await expect(name).toHaveValue('Ana Sousa');
  await keyboard.press('Escape');
  await button(page, 'Discard').press('Enter');
  await expect(button(page, /Ana Silva/)).toBeFocused();

  await keyboard.press('Escape');
  await expect(heading('Messages')).toBeVisible();
  await expect(button(page, 'Settings')).toBeFocused();
  await keyboard.press('Enter');
  await expect(heading('Settings')).toBeFocused();
});

test('beside a list, the focus returns to the row or the button that I left @wide', async ({ person }) => {
  const ana = await person('Ana Silva');
  const { page } = ana;
  const { keyboard } = page;
  await createRoom(ana, 'Lunch');
  for (const title of ['Order toner', 'Book the van']) {
    await ana.api(routes.createTask, { body: { title, assigneeId: ana.id } });
  }

  await listRow(page, 'Lunch').press('Enter');
  await expect(chatOn(page).input).toBeFocused();
  await keyboard.press('Escape');
  await button(page, /^Room settings/).press('Enter');
  await expect(page.getByRole('heading', { name: 'Room settings' })).toBeFocused();
  await keyboard.press('Escape');
  await expect(button(page, /^Room settings/)).toBeFocused();

  await page.getByRole('tab', { name: /^Tasks/ }).press('Enter');
  await expect(button(page, /^Order toner/)).toBeVisible();
  await expect(page.getByRole('tab', { name: /^Tasks/ })).toBeFocused();
  for (const title of ['Order toner', 'Book the van']) {
    await button(page, new RegExp(`^${title}`)).press('Enter');
    await expect(page.getByRole('heading', { name: title })).toBeVisible();
    await expect(page.getByRole('heading', { name: 'Task', exact: true })).toBeFocused();
  }
  await keyboard.press('Escape');
  await expect(button(page, /^Book the van/)).toBeFocused();
});
