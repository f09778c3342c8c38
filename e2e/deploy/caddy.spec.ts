import { randomBytes } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { limits, routes } from '@bpc/protocol';
import { expect } from '@playwright/test';
import { freePort } from '../../scripts/freePort';
import { startCaddy } from '../../scripts/testing/caddy';
import { chatOn, roomOf } from '../support/chat';
import { button, heading, signIn } from '../support/entry';
import { test } from '../support/fixtures';
import { untilLive } from '../support/network';

test('through Caddy: signing in, live messages, the largest file, and a restart', async ({
  privateServer,
  newTeam,
  browsers,
}, testInfo) => {
  const PUBLIC_URL = `https://chat.northgate.test:${await freePort()}`;
  const server = await privateServer({ settings: { PUBLIC_URL, TRUST_PROXY: 'loopback' } });
  const caddy = await startCaddy(PUBLIC_URL, server.loopbackUrl);
  try {
    const team = newTeam(server);
    const [ana, ben] = [await team.colleague('Ana Silva'), await team.colleague('Ben Okafor')];
    const room = await roomOf(ana, ben);
    const { page, context } = await browsers.open({ baseURL: PUBLIC_URL });
    const chat = chatOn(page);
    await page.goto('/');
    await signIn(page, ana);
    await expect(heading(page, 'Messages')).toBeVisible();
    const cookies = await context.cookies();
    expect(cookies.length).toBeGreaterThan(0);
    for (const cookie of cookies) expect(cookie).toMatchObject({ secure: true, httpOnly: true });

    // This waits for a WebSocket, so polling would not pass.
    await page.goto(room.path);
    await untilLive(page);
    await room.post(ben, 'Through the proxy');
    await expect(chat.line('Through the proxy')).toBeVisible();

    const [path, bytes] = [testInfo.outputPath('Plans.bin'), randomBytes(limits.fileBytes)];
    await writeFile(path, bytes);
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Attach files').click()]);
    await chooser.setFiles(path);
    await chat.send('The plans');
    await expect.poll(() => room.bodies(), { timeout: 120_000 }).toContain('The plans');
    const { items } = await ben.api(routes.listMessages, { params: room.params, query: {} });
    const link = await ben.api(routes.linkAttachment, {
      params: items.flatMap(({ attachments = [] }) => attachments)[0]!,
    });
    const arriving = page.waitForEvent('download');
    await page.evaluate(
      (href) => Object.assign(document.createElement('a'), { href, download: '' }).click(),
      link.path,
    );
    expect(bytes.equals(await readFile(await (await arriving).path()))).toBe(true);

    await server.restart();
    await room.post(ben, 'After the restart');
    await expect(chat.line('After the restart')).toBeVisible({ timeout: 60_000 });
  } finally {
    await caddy.stop();
  }
});
