import { limits, routes } from '@bpc/protocol';
import { expect, type Locator, type Page } from '@playwright/test';
import { expectAccessible } from '../support/accessibility';
import { chatOn, roomOf, threadOn } from '../support/chat';
import { button } from '../support/entry';
import { test } from '../support/fixtures';

const pdf = (name: string) => ({ name, mimeType: 'application/pdf', buffer: Buffer.from(`%PDF-1.4 ${name}`) });
const trayOn = (within: Page | Locator) => within.getByRole('group', { name: 'Attached files' });

async function choose(page: Page, ...names: string[]) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Attach files').click()]);
  await chooser.setFiles(names.map(pdf));
}

/** Fires a drag or paste event that carries a picture, or a file of the given size. */
function bring(target: Locator, type: 'dragover' | 'drop' | 'paste', name: string, size = 0) {
  return target.evaluate(
    async (element, file) => {
      const canvas = new OffscreenCanvas(64, 48);
      Object.assign(canvas.getContext('2d')!, { fillStyle: 'teal' }).fillRect(0, 0, 64, 48);
      const blob = file.size ? new Blob([new Uint8Array(file.size)]) : await canvas.convertToBlob();
      const data = new DataTransfer();
      data.items.add(new File([blob], file.name, { type: blob.type }));
      const init = { bubbles: true, cancelable: true, dataTransfer: data, clipboardData: data };
      element.dispatchEvent(new (file.type === 'paste' ? ClipboardEvent : DragEvent)(file.type, init));
    },
    { type, name, size },
  );
}

async function sentIn({ id }: { id: string }, { api }: Parameters<typeof roomOf>[0]) {
  const { items } = await api(routes.listFiles, { params: { id }, query: {} });
  return items.reverse().map(({ body, attachments = [] }) => [body, ...attachments.map(({ fileName }) => fileName)]);
}

test('files are chosen, dropped and pasted, and go out under their own names', async ({ person, colleague }) => {
  const ana = await person('Ana Silva', { blank: true });
  const ben = await colleague('Ben Okafor');
  const room = await roomOf(ana, ben);
  const root = await room.post(ben, 'Send me the papers');
  const { page } = ana;
  const [chat, tray] = [chatOn(page), trayOn(page)];
  await page.goto(room.path);

  await bring(chat.input, 'paste', 'Screenshot.png');
  await expect(tray.locator('img')).toHaveJSProperty('naturalWidth', 64);
  await choose(page, 'Résumé.pdf', '見積書.pdf', '50% off.pdf', 'Wrong.pdf');
  await button(page, 'Remove Wrong.pdf').click();
  await bring(chat.history, 'dragover', 'Site.png');
  await expect(page.getByText('Drop to attach')).toBeVisible();
  await bring(chat.history, 'drop', 'Site.png');
  await expect(page.getByText('Drop to attach')).toBeHidden();
  await bring(chat.history, 'drop', 'Tour.mov', limits.fileBytes + 1);
  await expect(page.getByText('Tour.mov: a file can be at most 100 MB.')).toBeVisible();
  await expect(tray.getByRole('button')).toHaveCount(5);
  await expect(button(page, 'Remove Site.png')).toBeInViewport();
  await expectAccessible(page);

  await chat.sendButton.click();
  await expect(tray).toBeHidden();
  const first = ['', 'Screenshot.png', 'Résumé.pdf', '見積書.pdf', '50% off.pdf', 'Site.png'];
  await expect.poll(() => sentIn(room, ben)).toEqual([first]);

  await choose(page, 'Later.pdf');
  await expect(tray.getByText('18 B', { exact: true })).toBeVisible();
  await chat.input.fill('/later');
  await page.getByRole('option', { name: /Send later/ }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Tomorrow/ })
    .first()
    .click();
  await expect(tray).toBeHidden();
  expect((await ana.api(routes.listScheduled)).items).toMatchObject([{ attachmentIds: [expect.any(String)] }]);

  await page.goto(`${room.path}?thread=${root.id}`);
  const thread = threadOn(page);
  await bring(thread.input, 'drop', 'Reply.png');
  await expect(trayOn(thread.pane)).toContainText('Reply.png');
  await expect(tray).toHaveCount(1);
});

test('a slow file and its text stay with their chat, and queued files outlast a reload', async ({
  person,
  colleague,
}) => {
  const me = await person('Cleo Marsh', { blank: true });
  const [ana, ben] = [await colleague('Ana Silva'), await colleague('Ben Okafor')];
  const [withAna] = await Promise.all(
    [ana, ben].map(async (other) => {
      const { id } = await me.api(routes.createConversation, { body: { kind: 'direct', memberIds: [other.id] } });
      await other.api(routes.postMessage, { params: { id }, body: { body: 'Hello' } });
      return { id };
    }),
  );
  const { page } = me;
  const [chat, tray] = [chatOn(page), trayOn(page)];
  async function open(name: string) {
    if (await button(page, 'Back').isVisible()) await button(page, 'Back').click();
    await page.getByText(name, { exact: true }).first().click();
  }
  let release!: () => void;
  const released = new Promise<void>((resolve) => (release = resolve));
  await page.route(/name=Slow/, (route) => released.then(() => route.continue()));
  await page.goto(`/app/messages/${withAna.id}`);

  await choose(page, 'Slow.pdf');
  await chat.input.fill('for Ana');
  await open('Ben Okafor');
  await expect(chat.input).toHaveValue('');
  await expect(tray).toBeHidden();
  await open('Ana Silva');
  await expect(chat.input).toHaveValue('for Ana');
  await expect(tray.getByRole('progressbar', { name: 'Upload of Slow.pdf' })).toBeVisible();
  await chat.sendButton.click();
  await expect(chat.history.getByRole('progressbar')).toBeVisible();
  await expectAccessible(page);
  release();
  await expect.poll(() => sentIn(withAna, ana)).toEqual([['for Ana', 'Slow.pdf']]);
  await expect(chat.clocks).toHaveCount(0);

  await me.goOffline();
  await choose(page, 'Mistake.pdf');
  await chat.send('From the train');
  await button(page, 'Cancel sending').click();
  await expect(chat.input).toHaveValue('From the train');
  await expect(page.getByText('Mistake.pdf')).toBeHidden();
  await choose(page, 'Offline.pdf');
  await chat.sendButton.click();
  await expect(chat.history.getByText('Offline.pdf')).toBeVisible();
  await choose(page, 'Draft.pdf');
  await expect(tray).toContainText('Waiting');
  // The page itself loads again, while the rest of the server stays out of reach.
  await me.context.route(/^https?:\/\/[^/]+\/(?!app\/)/, (route) => route.abort());
  await me.context.setOffline(false);
  await page.reload();
  await expect(chat.history.getByText('Offline.pdf')).toBeVisible();
  await expect(chat.clocks).toHaveCount(1);
  await me.context.unrouteAll();
  await expect
    .poll(() => sentIn(withAna, ana))
    .toEqual([
      ['for Ana', 'Slow.pdf'],
      ['From the train', 'Offline.pdf'],
    ]);
  await expect(tray).toContainText('Draft.pdf');
});
