import { execFile } from 'node:child_process';
import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { promisify } from 'node:util';
import { routes } from '@bpc/protocol';
import { PDFDocument } from '@cantoo/pdf-lib';
import { expect } from '@playwright/test';
import { caller, dial, expectSound, flip, press } from '../support/calls';
import { chatOn, roomOf } from '../support/chat';
import { recordBrowsers, sealOff } from '../support/contactsMade';
import { button, tab } from '../support/entry';
import { test } from '../support/fixtures';
import { photo, tone } from '../support/media';
import { joinByLink, knock, roomButton, tileOf, visitor } from '../support/meetings';
import { untilLive } from '../support/network';

/** Another host, as far as the product can tell: a port of this machine that counts who reaches it. */
async function listen() {
  const server = createServer((_, response) => response.end()).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  const listener = { port, url: `http://127.0.0.1:${port}`, visits: 0 };
  server.unref().on('connection', (socket) => (listener.visits++, socket.unref()));
  return listener;
}

test('on default settings, neither the server nor the app contacts any other host @wide', async ({
  privateServer,
  newTeam,
  browsers,
}, info) => {
  test.setTimeout(600_000);
  const [sealed, seen, other] = [sealOff(info), recordBrowsers(browsers), await listen()];
  const server = await privateServer({ settings: sealed.settings });
  const team = newTeam(server);
  const ana = await caller(team, 'Ana Silva', { browser: { serviceWorkers: 'allow' } });
  const ben = await caller(team, 'Ben Okafor');
  const { page, api } = ana;
  const [mine, theirs] = ['+12025550100', '+12025550143'];
  await api(routes.updatePerson, { params: ana, body: { businessNumber: mine } });
  const [room, chat] = [await roomOf(ana, ben), chatOn(page)];
  const pdf = await PDFDocument.create();
  pdf.addPage().drawText('Order');
  const order = Buffer.from(await pdf.save());
  const fileOf = (name: string, bytes: Uint8Array) => (
    writeFileSync(info.outputPath(name), bytes),
    info.outputPath(name)
  );

  await test.step('links, pictures by address, files and emoji', async () => {
    await room.post(
      ben,
      `${other.url}/page [a link](${other.url}) ![a picture](${other.url}/a.png) <img src="${other.url}/b.png">`,
    );
    await page.goto(room.path);
    await expect(chat.history.getByRole('link', { name: 'a link' })).toBeVisible();
    const drawing = `<svg xmlns="http://www.w3.org/2000/svg"><image href="${other.url}/c.png"/></svg>`;
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Attach files').click()]);
    await chooser.setFiles([
      fileOf('site.jpg', await photo(64, 48)),
      fileOf('plan.svg', Buffer.from(drawing)),
      fileOf('order.pdf', order),
    ]);
    await chat.send('The papers');
    await expect(chat.history.locator('img').first()).toHaveJSProperty('naturalWidth', 64);
    await button(page, 'Insert an emoji').click();
    await expect(page.getByText('😀').first()).toBeVisible();
    await page.goto('/app/');
  });

  await test.step('a recorded call', async () => {
    await untilLive(ben.page);
    await dial(page, ben);
    await press(ben.page, 'Accept');
    await flip(page, 'Record', true);
    await page.waitForFunction(
      () => window.media.connections.filter(({ connectionState }) => connectionState === 'connected').length > 1,
    );
    await expectSound(page);
    await press(page, 'End call');
    const recordings = async () => (await api(routes.listCalls, { query: {} })).items[0]!.recordings;
    await expect.poll(recordings, { timeout: 60_000 }).toMatchObject([{ state: 'ready' }]);
  });

  await test.step('voicemail, texts and faxes', async () => {
    const parties = ['--from', theirs, '--to', mine];
    await server.cli('carrier', 'ring', ...parties, '--voicemail', fileOf('message.wav', tone(1)));
    await press(page, 'Decline');
    await page.getByRole('tab', { name: /^Voicemail, 1 new/ }).click();
    await page.getByRole('button', { name: /^Play voicemail/ }).click();

    await server.cli('carrier', 'text', ...parties, '--body', `See ${other.url}/text`);
    await tab(page, 'Texts/Fax').click();
    await page.getByRole('button', { name: /555.0143.*See http/ }).click();
    await page.getByRole('textbox', { name: 'Text message' }).fill('Thank you');
    await button(page, 'Send').click();
    await expect(page.getByText(/Delivered$/).first()).toBeVisible();

    await server.cli('carrier', 'fax', ...parties, info.outputPath('order.pdf'));
    const { items } = await api(routes.listFiles, { params: room, query: {} });
    const { id } = items[0]!.attachments!.at(-1)!;
    const fax = await api(routes.sendFax, { body: { to: theirs, attachmentIds: [id] } });
    const state = async () => (await api(routes.getFax, { params: fax })).status;
    await expect.poll(state, { timeout: 30_000 }).toBe('delivered');
  });

  await test.step('an invitation, and a forgotten password', async () => {
    const cy = { email: 'cy@example.com', displayName: 'Cy Tanaka', role: 'member' } as const;
    const { inviteUrl } = await api(routes.invitePerson, { body: cy });
    const { page } = await browsers.open({});
    await page.goto(inviteUrl);
    await page.getByLabel('Choose a password').fill('Password123!');
    await page.keyboard.press('Enter');
    await expect(page.getByText(/too easy to guess/)).toBeVisible();
    await page.getByLabel('Choose a password').fill('plum ladder window');
    await page.keyboard.press('Enter');
    await expect(tab(page, 'Messages')).toBeVisible();
    await page.goto(`${server.url}/auth/forgot?app=web&email=${cy.email}`);
    await button(page, 'Send me a link').click();
    await expect(page.getByText('This server sends no mail.')).toBeVisible();
    await page.close();
  });

  await test.step('a meeting with a guest', async () => {
    await ben.context.close();
    const startAt = new Date(Date.now() + 600_000).toISOString();
    const body = { title: 'Fit-out', startAt, guestEmails: ['gus@example.com'] };
    const [meeting, guest] = [await api(routes.createMeeting, { body }), await visitor(browsers)];
    await joinByLink(page, meeting);
    await knock(guest.page, meeting, 'Gus Lind');
    await roomButton(page, 'Admit Gus Lind').click();
    await expect(tileOf(guest.page, 'Ana Silva').locator('video')).toHaveJSProperty('readyState', 4);
  });

  await server.stop();
  expect(sealed.attempts()).toEqual([]);
  expect([...seen.origins].sort()).toEqual([server.url, server.url.replace('http', 'ws')]);
  expect([...seen.iceServers]).toEqual(['ICE servers []']);
  expect(other.visits).toBe(0);
});

test('the recorders notice each kind of contact, and the server’s never arrives @wide', async ({
  privateServer,
  newTeam,
  browsers,
}, info) => {
  const [sealed, seen, other] = [sealOff(info), recordBrowsers(browsers), await listen()];
  const server = await privateServer({ settings: { ...sealed.settings, OUTBOUND_ALLOW: '127.0.0.1' } });
  const { api } = await newTeam(server).colleague('Ana Silva');
  const body = { name: 'Probe', url: other.url, events: ['call.ended' as const] };
  await api(routes.testWebhook, { params: await api(routes.createWebhook, { body }) });
  await expect.poll(sealed.attempts).toEqual([`tcp 127.0.0.1:${other.port}`]);
  expect(other.visits).toBe(0);

  const udp = createSocket('udp4').bind(0, '127.0.0.1').unref();
  await once(udp, 'listening');
  const { port } = udp.address();
  for (const program of [
    `dgram.createSocket('udp4').send('x', ${port}, '127.0.0.1')`,
    `const resolver = new dns.Resolver(); resolver.setServers(['127.0.0.1:${port}']); resolver.resolve4('probe.test', () => {})`,
  ]) {
    const running = promisify(execFile)(process.execPath, ['-e', program], { env: sealed.settings });
    await expect(running).rejects.toThrow('Stopped');
  }
  expect(sealed.attempts().slice(1)).toEqual([`udp 127.0.0.1:${port}`, 'dns probe.test']);

  const { page } = await browsers.open({});
  await page.goto(other.url);
  await page.evaluate(async (urls) => {
    const connection = new RTCPeerConnection({ iceServers: [{ urls }] });
    connection.createDataChannel('probe');
    await connection.setLocalDescription();
    new WebSocket(location.origin.replace('http', 'ws'));
  }, `stun:127.0.0.1:${port}`);
  await expect.poll(() => [...seen.origins]).toEqual([other.url, other.url.replace('http', 'ws')]);
  await expect.poll(() => [...seen.iceServers]).toEqual([expect.stringContaining(`stun:127.0.0.1:${port}`)]);
});
