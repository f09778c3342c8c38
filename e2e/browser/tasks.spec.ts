import { routes } from '@bpc/protocol';
import { expect, type Page } from '@playwright/test';
import { expectAccessible } from '../support/accessibility';
import { roomOf } from '../support/chat';
import { button } from '../support/entry';
import { test } from '../support/fixtures';
import { actionsOn } from '../support/messageActions';
import { untilLive } from '../support/network';
import { listRow } from '../support/rooms';

const titleField = (page: Page) => page.getByRole('textbox', { name: 'Title' });
const tasksTab = (page: Page) => page.getByRole('navigation').getByRole('tab', { name: /^Tasks/ });

test('a task assigned in a room shows there and in the assignee’s list, and is done for both @wide', async ({
  person,
}) => {
  test.slow();
  const ana = await person('Ana Silva');
  const ben = await person('Ben Okafor', { browser: { timezoneId: 'America/Los_Angeles', locale: 'en-GB' } });
  const room = await roomOf(ana, ben);
  await room.post(ben, 'The **van** needs tyres');
  const chat = actionsOn(ana.page, false);
  const card = (page: Page, name: string) => page.getByRole('group', { name, exact: true });
  for (const { page } of [ana, ben]) await untilLive(page);
  await listRow(ana.page, 'Dispatch').click();

  await test.step('assign it from the / menu', async () => {
    await chat.input.pressSequentially('/task');
    await ana.page.getByText('Assign task').click();
    await button(ana.page, 'Assign').click();
    await expect(chat.dialog.getByText('Say what is to be done.')).toBeVisible();
    await titleField(ana.page).fill('Order toner');
    await button(ana.page, 'Assignee: Nobody').click();
    await expect(ana.page.getByRole('dialog', { name: 'Assignee' }).getByRole('searchbox')).toBeFocused();
    await ana.page.getByRole('dialog', { name: 'Assignee' }).getByText('Ben Okafor').click();
    await expect(button(ana.page, 'Assignee: Ben Okafor')).toBeFocused();
    await button(ana.page, 'Add a due date').click();
    await ana.page.getByLabel('Due date', { exact: true }).fill('2099-03-10');
    await button(ana.page, 'Assign').click();
    await expect(card(ana.page, 'Order toner')).toContainText(/Ben Okafor.*Open/);
  });

  await test.step('it counts until it is seen, and one tap finishes it', async () => {
    await expect(tasksTab(ben.page)).toHaveAccessibleName('Tasks, 1 unread');
    await ben.page.bringToFront();
    await tasksTab(ben.page).click();
    await expect(ben.page.getByRole('button', { name: /^Order toner.*Due 10 Mar 2099.*Dispatch/ })).toBeVisible();
    await expect(tasksTab(ben.page)).toHaveAccessibleName('Tasks');
    const circle = ben.page.getByRole('checkbox', { name: 'Done: Order toner' });
    const busy = { status: 503, body: '' };
    await ben.page.route('**/tasks/*', (route) =>
      route.request().method() === 'PATCH' ? route.fulfill(busy) : route.continue(),
    );
    await circle.click();
    await expect(ben.page.getByText('Not saved as Done. Try again.')).toBeVisible();
    await expect(circle).not.toBeChecked();
    await ben.page.unrouteAll();
    await circle.click();
    await expect(card(ana.page, 'Order toner')).toContainText(/Done.*Reopen/);
    await ben.page.getByRole('button', { name: /^Order toner · Done/ }).click();
    await expect(ben.page.getByRole('radio', { name: 'Done' })).toBeChecked();
    await expect(button(ben.page, 'Delete task')).toBeHidden();
    await expectAccessible(ben.page);
  });

  await test.step('one from a message links back, and its creator edits and deletes it', async () => {
    await chat.row('needs tyres').click({ button: 'right' });
    await chat.dialog.getByLabel('Assign task', { exact: true }).click();
    await expect(titleField(ana.page)).toHaveValue('The van needs tyres');
    await button(ana.page, 'Assign').click();
    await expect(chat.dialog).toBeHidden();
    await button(ana.page, 'Details of The van needs tyres').click();
    await expect(button(ana.page, 'Open the message that it came from')).toBeVisible();
    await titleField(ana.page).fill('Fit winter tyres');
    await ana.page.getByRole('tab', { name: 'Created by me' }).click();
    await ana.page.getByRole('button', { name: /^Order toner/ }).click();
    await chat.answer('Cancel');
    await button(ana.page, 'Save').click();
    await ben.page.getByRole('tab', { name: 'Room tasks' }).click();
    await expect(ben.page.getByRole('checkbox', { name: 'Done: Fit winter tyres' })).toBeDisabled();
    await expect(button(ana.page, 'Save')).toBeHidden();
    await button(ana.page, 'Delete task').click();
    await chat.answer('Delete');
    await expect(ana.page).toHaveURL('/app/tasks');
    await expect(ben.page.getByRole('checkbox')).toHaveCount(1);
    expect((await ana.api(routes.listTasks, { query: { view: 'created' } })).items).toMatchObject([{ status: 'done' }]);
  });
});
