import { existsSync, readdirSync } from 'node:fs';
import { routes } from '@bpc/protocol';
import { expect, test } from 'vitest';
import { root } from '../../scripts/commands';
import { startService } from '../../scripts/services';
import { signInWithPassword } from '../releases/support/signIn';
import { cleanUp } from '../../server/test/support/cleanUp';
import { scratchDir } from '../../server/test/support/storage';

test(
  'the demo keeps apart from real settings, shows every feature, and leaves nothing',
  { timeout: 240_000 },
  async () => {
    const [TMPDIR, DATA_DIR] = [scratchDir(), scratchDir()];
    // Any one of these would stop a server that read it.
    const unusable = [
      'DATABASE_URL',
      'REDIS_URL',
      'S3_ENDPOINT',
      'SMTP_URL',
      'FCM_URL',
      'PUBLIC_URL',
      'PORT',
      'SECRET_KEY',
    ];
    const env = { ...process.env, ...Object.fromEntries(unusable.map((name) => [name, 'unusable'])), TMPDIR, DATA_DIR };
    const options = { cwd: root, env, ready: /Ctrl\+C/ };
    const demo = await startService(process.execPath, ['--import=tsx', 'scripts/demo/main.ts'], options);
    cleanUp(() => demo.stop());
    const told = (pattern: RegExp) => pattern.exec(demo.output())![1]!;
    const url = told(/running at (http:\/\/localhost:\d+)/).replace('localhost', '127.0.0.1');
    const folder = told(/Data folder: (.+)/);
    const emails = demo.output().match(/\S+@example\.com/g)!;
    expect(emails).toHaveLength(3);

    const leads = await Promise.all(emails.map((email) => signInWithPassword(url, email, told(/Password: (\S+)/))));
    for (const lead of leads) expect(await lead.call(routes.getDuty)).toMatchObject({ onDuty: true });
    const maya = leads[0]!;
    const lists = [
      ...[routes.listDrafts, routes.listScheduled, routes.listSaved, routes.listActivity, routes.listContacts],
      ...[routes.listSpam, routes.listTasks, routes.listMeetings, routes.listOpenRooms],
    ];
    for (const route of lists) expect((await maya.call(route)).items, route.path).not.toEqual([]);
    expect((await maya.call(routes.listMeetings, { query: { view: 'past' } })).items).toHaveLength(1);
    for (const route of [routes.listTexts, routes.listFaxes])
      expect((await maya.call(route)).items).toMatchObject([{ status: 'received' }, { status: 'delivered' }]);
    expect((await maya.call(routes.listCalls)).items).toMatchObject([
      { state: 'missed', voicemail: null },
      { voicemail: { state: 'ready' } },
      { state: 'ended', reason: null },
      { state: 'ended', reason: null },
      { label: 'spam' },
    ]);
    const { items: conversations } = await maya.call(routes.listConversations);
    const ages = conversations.map(({ lastActivityAt }) => (Date.now() - Date.parse(lastActivityAt)) / 3_600_000);
    expect(Math.min(...ages)).toBeGreaterThan(0);
    expect(Math.max(...ages)).toBeGreaterThan(24);

    expect(existsSync(folder)).toBe(true);
    await demo.stop('SIGINT');
    expect(readdirSync(TMPDIR).filter((name) => name.startsWith('bpc-'))).toEqual([]);
    expect(existsSync(folder)).toBe(false);
    expect(readdirSync(DATA_DIR)).toEqual([]);
  },
);
