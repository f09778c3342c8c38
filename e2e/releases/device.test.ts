import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { fillPath, routes } from '@bpc/protocol';
import { describe, expect, test, vi } from 'vitest';
import { keyOf } from '@/api/queryKeys';
import { restoreEmojiChoices, useEmojiChoices } from '@/stores/emojiStore';
import { restoreLock, useLock } from '@/stores/lockStore';
import { restoreThemeChoice, useThemeChoice } from '@/stores/themeStore';
import { cacheVersion } from '@/sync/cache';
import { cleanUp } from '../../server/test/support/cleanUp';
import { bodies, page, rows } from '../sync/support';
import { Device } from '../sync/support/device';
import {
  addressMark,
  type Answers,
  type DeviceFixture,
  fixturesDir,
  openFixture,
  readdressed,
  readJson,
} from './support/fixture';
import { mountStorage } from './support/hardware';

vi.mock('@/device/storage', () => import('./support/hardware'));
vi.mock('@/device/deviceLock', () => import('./support/hardware'));

describe.each(readdirSync(fixturesDir))('the device of %s', (version) => {
  const folder = join(fixturesDir, version);
  const { seen, ...stored } = readJson<DeviceFixture>(folder, 'device.json');

  /** The device as it was left, with no connection, near today's server on the same release's data. */
  async function switchOn() {
    const answers = readJson<Answers>(folder, 'answers.json');
    const fixture = await openFixture(folder, { ...answers, emails: answers.emails.slice(0, 1) });
    const device = await Device.near(fixture.server.url);
    cleanUp(() => device.switchOff());
    device.network.cut();
    const here = (text: string) => readdressed(text, addressMark, device.network.url);
    for (const [key, value] of Object.entries(stored.disk)) device.disk.set(here(key), here(JSON.stringify(value)));
    for (const [key, text] of Object.entries(stored.blobs)) device.blobs.set(key, new Blob([text]));
    device.refreshToken = stored.refreshToken;
    return { ...fixture, device, app: await device.launch() };
  }

  test('it opens offline, with its settings and all its unsent work', async () => {
    const { device, app, owner } = await switchOn();
    const { engine } = app;
    expect(engine.userId).toBe(owner.id);
    const pending = seen.queued.bodies.map((body) => `${body} [pending]`);
    expect(rows(app.show(seen.queued)).slice(-pending.length)).toEqual(pending);
    expect(engine.drafts.get(seen.draft)?.body).toBe(seen.draft.body);
    expect(engine.trays.at(seen.draft)).toMatchObject([{ name: seen.draft.fileName }]);
    expect(engine.edits.get(seen.edit.key)?.body).toBe(seen.edit.body);
    expect(engine.textDrafts.get(seen.textDraft.party)?.body).toBe(seen.textDraft.body);
    expect(engine.callNotes.records.get(seen.callNote.callId)?.text).toBe(seen.callNote.text);

    mountStorage(device.storage());
    restoreEmojiChoices();
    await Promise.all([restoreThemeChoice(), restoreLock()]);
    const settings = { theme: useThemeChoice.getState(), emoji: useEmojiChoices.getState(), lock: useLock.getState() };
    expect(settings).toMatchObject(seen.settings);
  });

  test('it shows its conversations, with no connection unless its caches are of another version', async () => {
    const { app, owner } = await switchOn();
    if (Object.keys(stored.disk).some((key) => key.includes(`/cache/${cacheVersion}/`)))
      expect(app.workspace!.queries.getQueryData(keyOf(routes.getMe))).toMatchObject({ user: { id: owner.id } });
    else await app.goOnline();
    await expect
      .poll(() => new Set(app.engine.conversations.store.getState().byId.keys()))
      .toEqual(new Set(seen.conversationIds));
    for (const [id, history] of Object.entries(seen.histories)) expect(rows(await app.open(id))).toEqual(history);
  });

  test('it is still signed in, and sends its outbox once', async () => {
    const { device, app, owner, download } = await switchOn();
    const { conversationId, bodies: queued, file } = seen.queued;
    const before = await bodies(owner, conversationId);
    await app.goOnline();
    await app.drained();
    await expect
      .poll(async () => (await owner.call(routes.listDrafts)).items)
      .toContainEqual(expect.objectContaining({ conversationId: seen.draft.conversationId, body: seen.draft.body }));
    const card = () => owner.call(routes.getCallerCard, { params: { id: seen.callNote.callId } });
    await expect.poll(card).toMatchObject({ note: seen.callNote.text });
    await app.quit();

    const again = await device.launch();
    await again.goOnline();
    expect(again.engine.outbox.records.values()).toEqual([]);
    expect(await bodies(owner, conversationId)).toEqual([...before, ...queued]);
    const [sent] = (await page(owner, conversationId)).items.at(-1)!.attachments!;
    expect(sent!.fileName).toBe(file.name);
    expect(String(await download(fillPath(routes.downloadAttachment, sent)))).toBe(file.text);
    const { reactions } = await owner.call(routes.getMessage, { params: { id: seen.reaction.messageId } });
    expect(reactions).toContainEqual({ emoji: seen.reaction.emoji, userIds: [owner.id] });
  });
});
