import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { routes } from '@bpc/protocol';
import { describe, expect, test } from 'vitest';
import { root } from '../../scripts/commands';
import { bodies } from '../../server/test/messaging/office';
import { type Answers, fixturesDir, openFixture, readJson, sha256 } from './support/fixture';

test('this version has a fixture', () => {
  expect(readdirSync(fixturesDir)).toContain(readJson<{ version: string }>(root, 'package.json').version);
});

describe.each(readdirSync(fixturesDir))('the data folder of %s', (version) => {
  const folder = join(fixturesDir, version);
  const answers = readJson<Answers>(folder, 'answers.json');

  test('people sign in, and every record and file reads back whole', async () => {
    const { read, download } = await openFixture(folder, answers);
    // An answer may gain fields, and never lose or change one.
    for (const { email, path, body } of answers.reads) expect(await read(email, path), path).toMatchObject(body);
    for (const file of answers.files) expect(sha256(await download(file.path)), file.path).toBe(file.sha256);
  });

  test('its API token, webhooks and encrypted secret still work, and its scheduled message goes out', async () => {
    const { server, clock, owner } = await openFixture(folder, { ...answers, emails: answers.emails.slice(0, 1) });
    const headers = { authorization: `Bearer ${answers.apiToken}` };
    expect((await server.anonymous.request('GET', '/me', undefined, headers)).body.user.id).toBe(owner.id);
    await server.anonymous.request('POST', answers.webhook.path, { text: 'After the upgrade' });
    expect(await bodies(owner, answers.webhook.conversationId)).toContain('After the upgrade');

    // Moving an outgoing webhook decrypts its signing secret.
    const [outgoing] = (await owner.call(routes.listWebhooks)).items;
    const moved = await owner.call(routes.updateWebhook, { params: outgoing!, body: { url: 'https://moved.example' } });
    expect(moved.host).toBe('moved.example');

    const { sendAt, conversationId, body } = (await owner.call(routes.listScheduled)).items[0]!;
    clock.advance(Date.parse(sendAt) - clock.now().getTime());
    await expect.poll(() => bodies(owner, conversationId)).toContain(body);
  });
});
