import { routes } from '@bpc/protocol';
import { expect, type Page } from '@playwright/test';
import { expectAccessible } from '../support/accessibility';
import { chatOn, roomOf } from '../support/chat';
import { button } from '../support/entry';
import { test } from '../support/fixtures';
import { createRoom, listRow, post } from '../support/rooms';

const searchOn = (page: Page) => ({
  field: page.getByRole('searchbox', { name: 'Search', exact: true }),
  marks: page.getByTestId('match'),
  result: (words: string) => page.getByRole('button', { name: new RegExp(`^[^,]+, In [^,]+, .*${words}`) }),
});

test('any script, punctuation and accents are found and marked, and results follow changes', async ({
  person,
  colleague,
}) => {
  const ana = await person('Ana Silva');
  const elodie = await colleague('Élodie Müller');
  const room = await roomOf(elodie, ana);
  await elodie.api(routes.createConversation, { body: { kind: 'room', name: 'Café crew', open: true, memberIds: [] } });
  for (const body of ['明天在北京开会', '100% sure', '100 boxes', 'C++ AND Rust', 'Plan C', 'A 5" nail']) {
    await room.post(elodie, body);
  }
  const composed = await room.post(
    elodie,
    'We spoke on Monday, and they would rather meet at the caf\u00e9 by the bridge',
  );
  const decomposed = await room.post(elodie, 'The cafe\u0301 is shut');
  const { page } = ana;
  const { field, marks, result } = searchOn(page);

  await field.click();
  await expect(page.getByText('Find people, rooms, messages and files.')).toBeVisible();
  for (const words of ['北京', '京', '100%', 'C++', '"', 'AND Rust']) {
    await field.fill(words);
    await expect(marks).toHaveText(words.split(' '));
  }
  await field.fill('elodie');
  await expect(marks).toHaveText(['Élodie']);
  await field.fill('cafe');
  await expect(marks).toHaveText(['Café', 'cafe\u0301', 'caf\u00e9']);
  await expect(listRow(page, 'Café crew')).toContainText('Open to join');
  await expect(result('bridge')).toContainText('…');
  await field.press('ArrowDown');
  await field.press('ArrowDown');
  await expect(result('is shut')).toHaveAttribute('aria-current', 'true');
  await expectAccessible(page);

  await elodie.api(routes.editMessage, { params: { id: composed.id }, body: { body: 'Meet at the office' } });
  await expect(marks).toHaveCount(2);
  await expect(result('office')).toBeHidden();
  await elodie.api(routes.deleteMessage, { params: { id: decomposed.id } });
  await expect(marks).toHaveText(['Café']);

  const files = await Promise.all(['Rota.txt', 'Résumé.pdf'].map((name) => elodie.upload(name, Buffer.from(name))));
  await elodie.api(routes.postMessage, { params: room.params, body: { attachmentIds: files.map(({ id }) => id) } });
  await field.fill('resume');
  await expect(marks).toHaveText(['Résumé']);
  await expect(result('Résumé.pdf')).not.toContainText('Rota');

  await field.fill('boxes before:2027-0');
  await expect(page.getByText('Write a day as 2027-03-10, today or yesterday.')).toBeVisible();
  await field.fill('boxes from:elodie after:yesterday');
  await expect(result('100 boxes')).toBeVisible();
  await field.press('ArrowDown');
  await field.press('Enter');
  await expect(chatOn(page).line('100 boxes')).toBeInViewport();
});

test('chips narrow a search, which pages, opens in context, and works offline', async ({ person, colleague }, {
  project,
}) => {
  const ana = await person('Ana Silva');
  const ben = await colleague('Ben Okafor');
  const room = await roomOf(ben, ana);
  await room.post(ana, 'Note the map at https://example.com/map');
  await room.postNotes(ben, 40);
  await post(ben, await createRoom(ben, 'Sales', ana), 'Note the figures');
  const { page } = ana;
  const { field, marks, result } = searchOn(page);

  await field.fill('note');
  await expect(result('figures')).toBeVisible();
  await expect(async () => {
    await result('').last().scrollIntoViewIfNeeded();
    await expect(result('the map')).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [0] });
  await result('the map').click();
  await expect(chatOn(page).line('Note 1')).toBeInViewport();
  if (project.name === 'phone') await button(page, 'Back').click();
  await expect(field).toHaveValue('note');
  await expect(result('the map')).toBeInViewport();

  await button(page, 'From').click();
  await page.getByRole('dialog').getByText('Ana Silva').click();
  await expect(marks).toHaveCount(1);
  await button(page, 'Remove From: Ana Silva').click();
  await expect(result('figures')).toBeVisible();
  await button(page, 'Before').click();
  await page.getByLabel('Day', { exact: true }).fill('2020-03-10');
  await button(page, 'Apply').click();
  await expect(page.getByText('Nothing found.')).toBeVisible();
  await page.getByRole('button', { name: /^Remove Before: .*10.*2020/ }).click();
  await button(page, 'Has link').click();
  await expect(marks).toHaveCount(1);
  await result('the map').click();

  await expect(chatOn(page).line('Note 1')).toBeVisible();
  if (project.name === 'phone') await button(page, 'Search this conversation').click();
  else await page.keyboard.press('Control+f');
  await expect(field).toBeFocused();
  await expect(button(page, 'Remove In: Dispatch')).toBeVisible();
  await ana.goOffline();
  await field.fill('note the');
  await expect(
    page.getByText('The server is out of reach, so this covers only the messages on this device.'),
  ).toBeVisible();
  await expect(result('')).toHaveText([/the map/]);
  await expectAccessible(page);
  await field.press('Escape');
  await expect(listRow(page, 'Sales')).toBeVisible();
});
