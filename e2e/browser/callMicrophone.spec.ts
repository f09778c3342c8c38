import { routes } from '@bpc/protocol';
import { expect } from '@playwright/test';
import { caller, callScreen, dial, press } from '../support/calls';
import { test } from '../support/fixtures';

test.use({
  launchOptions: ({ launchOptions }, use) =>
    use({ ...launchOptions, args: [...launchOptions.args!, '--use-fake-ui-for-media-stream=deny'] }),
});

test('a denied microphone rings nobody, and says what to do @wide', async ({ team }) => {
  const ana = await caller(team, 'Ana Silva', { browser: { permissions: [] } });
  await dial(ana.page, '2025550143');
  await expect(callScreen(ana.page)).toContainText('Allow microphone in Settings');
  await press(ana.page, 'Close');
  await expect(callScreen(ana.page)).toBeHidden();
  expect((await ana.api(routes.listCalls, { query: {} })).items).toEqual([]);
});
