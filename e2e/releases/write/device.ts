import { routes } from '@bpc/protocol';
import { keyOf } from '@/api/queryKeys';
import { rememberEmoji, setSkinTone } from '@/stores/emojiStore';
import { saveLockChoice } from '@/stores/lockStore';
import { setThemeChoice } from '@/stores/themeStore';
import type { Demo } from '../../../scripts/demo/fill';
import { outsideNumbers } from '../../../scripts/demo/phone';
import type { ServerProcess } from '../../../scripts/serverProcess';
import { type App, Device, rows } from '../../sync/support/device';
import { addressMark, type DeviceFixture, readdressed } from '../support/fixture';
import { mountStorage } from '../support/hardware';

type Seen = DeviceFixture['seen'];

async function attach({ engine }: App, conversationId: string, name: string, text: string) {
  const source = new Blob([text]);
  await engine.trays.attach({ conversationId }, [{ name, sizeBytes: source.size, mime: 'text/plain', source }], () => {
    throw new Error(`${name} was refused.`);
  });
  return engine.trays.at({ conversationId });
}

async function workOffline(app: App, { conversations, messages, calls }: Demo) {
  const { outbox, trays, drafts, edits, textDrafts, callNotes } = app.engine;
  const queued = {
    conversationId: conversations.group,
    bodies: ['Written in a tunnel', 'And the sizes'],
    file: { name: 'Maße.txt', text: '3400 × 720 mm' },
  };
  await app.send(queued.conversationId, queued.bodies[0]!);
  const files = await attach(app, queued.conversationId, queued.file.name, queued.file.text);
  await outbox.add(queued.conversationId, {
    type: 'send',
    content: { body: queued.bodies[1]!, attachmentIds: [] },
    files,
  });
  await trays.remove(files);
  const reaction = { messageId: messages.mention, emoji: '📐' };
  await outbox.add(conversations.larkspur, { type: 'react', on: true, ...reaction });

  const draft = { conversationId: conversations.design, body: 'About those shelves,', fileName: 'Notes.txt' };
  await drafts.set({ conversationId: draft.conversationId, body: draft.body });
  await attach(app, draft.conversationId, draft.fileName, 'Ash or oak?');
  const edit = { key: conversations.larkspur, body: 'They signed! A better plan:' };
  await edits.write(edit.key, { messageId: messages.pinned, original: 'They signed!', body: edit.body });
  const textDraft = { party: outsideNumbers.felix, body: 'Thank you, he will come at' };
  await textDrafts.write(textDraft.party, { body: textDraft.body, clientId: 'unsent-text' });
  const callNote = { callId: calls.missed, text: 'Call back about the stairs' };
  await callNotes.type(callNote.callId, callNote.text, '');
  return { queued, reaction, draft, edit, textDraft, callNote };
}

async function chooseSettings(device: Device): Promise<Seen['settings']> {
  mountStorage(device.storage());
  setThemeChoice({ choice: 'dark' });
  rememberEmoji('🪵');
  setSkinTone(3);
  await saveLockChoice({ chosen: true });
  return { theme: { choice: 'dark' }, emoji: { recent: ['🪵'], skinTone: 3 }, lock: { chosen: true } };
}

/** The owner's device, switched off with work of every kind unsent. */
export async function recordDevice(server: ServerProcess, demo: Demo): Promise<DeviceFixture> {
  const device = await Device.near(server.loopbackUrl);
  try {
    const app = await device.launch();
    const { accessToken, refreshToken } = await server.cli('token', demo.people.maya.email);
    await app.signIn({ accessToken: accessToken!, refreshToken });
    const { api, queries } = app.workspace!;
    await queries.fetchQuery({
      queryKey: keyOf(routes.getMe),
      queryFn: () => api.call(routes.getMe),
      meta: { keep: true },
    });
    const histories: Seen['histories'] = {};
    for (const id of [demo.conversations.workshop, demo.conversations.direct]) histories[id] = rows(await app.open(id));
    const conversationIds = [...app.engine.conversations.store.getState().byId.keys()];
    await app.goOffline();
    const seen = {
      conversationIds,
      histories,
      ...(await workOffline(app, demo)),
      settings: await chooseSettings(device),
    };
    await app.quit();

    const marked = (text: string) => readdressed(text, device.network.url, addressMark);
    const disk = Object.fromEntries([...device.disk].map(([key, text]) => [marked(key), JSON.parse(marked(text))]));
    const blobs = await Promise.all([...device.blobs].map(async ([key, blob]) => [key, await blob.text()]));
    return { refreshToken: device.refreshToken!, disk, blobs: Object.fromEntries(blobs), seen };
  } finally {
    await device.switchOff();
  }
}
