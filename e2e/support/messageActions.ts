import { expect, type Locator, type Page } from '@playwright/test';
import { chatOn } from './chat';

/** Keeps a finger on something until its sheet opens. */
export async function holdFingerOn(target: Locator) {
  const page = target.page();
  await target.tap({ trial: true });
  const { x, y, width, height } = (await target.boundingBox())!;
  const screen = await page.context().newCDPSession(page);
  const touchPoints = [{ x: x + width / 2, y: y + height / 2 }];
  await screen.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints });
  await page.getByRole('dialog').waitFor();
  await screen.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** The same with the mouse's main button. */
export async function holdMouseOn(target: Locator) {
  const page = target.page();
  await target.click({ trial: true });
  await target.hover();
  await page.mouse.down();
  await page.getByRole('dialog').waitFor();
  await page.mouse.up();
}

/** Fails if a control inside is smaller than a fingertip. */
export async function expectFingerSized(area: Locator) {
  const small = await area
    .locator('button, [role="menuitem"]')
    .evaluateAll((controls) =>
      controls
        .filter((control) => control instanceof HTMLElement && Math.min(control.offsetWidth, control.offsetHeight) < 44)
        .map((control) => control.ariaLabel ?? control.textContent),
    );
  expect(small).toEqual([]);
}

/** The messages of the open conversation, worked by long press on a touch screen and by right click otherwise. */
export function actionsOn(page: Page, touch: boolean) {
  const chat = chatOn(page);
  const dialog = page.getByRole('dialog');
  const row = (text: string) => chat.history.getByRole('article').filter({ hasText: text });
  const openMenu = (text: string) =>
    touch ? holdFingerOn(chat.line(text)) : chat.line(text).click({ button: 'right' });
  return {
    ...chat,
    dialog,
    row,
    openMenu,
    async act(text: string, action: string) {
      await openMenu(text);
      await dialog.getByLabel(action, { exact: true }).click();
    },
    async offered(text: string) {
      await openMenu(text);
      await dialog.getByRole('menu').waitFor();
      const labels = await dialog.getByRole('menuitem').evaluateAll((items) => items.map((item) => item.ariaLabel));
      await page.keyboard.press('Escape');
      return labels.filter((label) => label !== 'Add reaction');
    },
    answer: (name: string) => dialog.getByRole('button', { name, exact: true }).click(),
  };
}
