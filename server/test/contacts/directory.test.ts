import { randomUUID } from 'node:crypto';
import { type ContactPage, limits, routes, tokenise } from '@bpc/protocol';
import { beforeAll, expect, test } from 'vitest';
import { wordsOf } from '../../src/features/contacts/rows';
import { startTestServer, type TestPerson, type TestServer } from '../support';
import { crm, lookUp, numbered, put, save } from './book';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
  return server.stop;
});

async function office() {
  const org = await server.createOrg({ country: 'GB' });
  return { org, ana: await server.addPerson(org, 'Ana') };
}

const found = async (person: TestPerson, q: string) =>
  (await person.call(routes.listContacts, { query: { q } })).items.map(({ name }) => name);

test('a search fits the starts of words, and digits only as typed', async () => {
  const { ana } = await office();
  await save(ana, 'Jörg Müller', '020 7946 0018', { company: 'Harbour Bakery', email: 'jm@harbour.example' });
  await save(ana, 'Aoife O’Brien', '+1 202 555 0143', { title: 'Baker' });
  await save(ana, '山田太郎', '+525512345678');
  await save(ana, '', '020 7946 0019', { company: '3M' });
  await save((await office()).ana, 'Jörg Elsewhere', '020 7946 0018');
  const expected = {
    'Jörg Müller': [
      'jorg',
      'MUL j',
      'harb',
      'jm@harbour.example',
      '0018',
      '7946 0018',
      '+44 (0)20 7946 0018',
      '００１８',
    ],
    'Aoife O’Brien': ["o'b", 'obrien', 'brien', '+1 202', '001202555', '1 (202) 555', '+1 202 555 0143 x12'],
    山田太郎: ['太郎', '山', '+5215512345678'],
    '3M': ['3', '3m', '02079460019'],
  };
  for (const [name, queries] of Object.entries(expected)) {
    for (const q of queries) expect(await found(ana, q), q).toEqual(q === '3' ? [name, 'Aoife O’Brien'] : [name]);
  }
  expect(await found(ana, 'bake')).toEqual(['Aoife O’Brien', 'Jörg Müller']);
  expect(await found(ana, '020 79')).toEqual(['3M', 'Jörg Müller']);
  for (const q of ['0081', '020 7946 0017', 'arbour', 'jorg baker brien', '%', '"', "' | *", 'j OR a', '\\']) {
    expect(await found(ana, q), q).toEqual([]);
  }
});

test('pages hold everyone once, and a search that fits too many says so and still finds a short name', async () => {
  const { org, ana } = await office();
  const names = Array.from({ length: limits.contactHits + 10 }, (_, index) => `Anna ${index % 7 ? 'Lee' : 'Åberg'}`);
  const entries = [...names, 'Ann'].map((name) => ({ name, numbers: [] }));
  await put(server, org.id, null, entries);
  async function walk(q: string) {
    const pages: ContactPage[] = [];
    for (let after: string | null = ''; after !== null; after = pages.at(-1)!.next) {
      pages.push(await ana.call(routes.listContacts, { query: { q, after, limit: 100 } }));
    }
    const items = pages.flatMap((page) => page.items);
    return { first: items[0].name, count: items.length, ids: new Set(items.map(({ id }) => id)).size, ...pages[0] };
  }
  expect(await walk('')).toMatchObject({ first: 'Ann', count: entries.length, ids: entries.length, partial: false });
  expect(await walk('aberg')).toMatchObject({ count: 145, ids: 145, partial: false });
  expect(await walk('ann')).toMatchObject({ first: 'Ann', partial: true });
});

test('of two edits from one version, one is refused, and the index follows the other', async () => {
  const { ana } = await office();
  const contact = await save(ana, 'Sam Lee', '020 7946 0018');
  const edit = (title: string) =>
    ana.attempt(routes.updateContact, {
      params: contact,
      body: { ...contact, name: 'Mei Lin', title, numbers: numbered('020 7946 0019') },
    });
  const answers = await Promise.all([edit('Owner'), edit('Baker')]);
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect(await ana.call(routes.getContact, { params: contact })).toEqual(answers.find((a) => a.status === 200)?.body);
  expect([await found(ana, 'sam'), await found(ana, '0018'), await found(ana, 'mei')]).toEqual([[], [], ['Mei Lin']]);
  await ana.call(routes.deleteContact, { params: contact });
  await save(ana, 'Ola Berg', '020 7946 0020');
  expect(await found(ana, 'mei')).toEqual([]);
});

test.for([
  [{ name: ' ' }, /^name: /],
  [{ name: 'Sam', email: 'sam' }, /^email: /],
  [{ name: 'Sam', numbers: numbered('020 7946 0018', '1.20256E+10') }, /^numbers\.1\.number: /],
] as const)('%j is refused by its field', async ([body, message]) => {
  const { ana } = await office();
  expect((await ana.attempt(routes.createContact, { body })).body.error.message).toMatch(message);
  expect(await found(ana, '')).toEqual([]);
});

test('a source keeps its ids, stores only safe text, and loses what it no longer has', async () => {
  const { org, ana } = await office();
  const { database } = server.running.platform;
  const { directory } = server.running.features.contacts;
  const removed: string[] = [];
  directory.removed.listen((_, { contactIds }) => void removed.push(...contactIds));
  const sam = {
    externalId: 'a',
    name: 'Sam\0\nLee\uD800',
    url: 'javascript:alert(1)',
    numbers: numbered('+12025550143'),
  };
  const mei = { externalId: 'b', name: 'Mei', url: 'https://crm.example/b', numbers: [] };
  const first = await put(server, org.id, crm, [sam, mei, mei]);
  const [samId, meiId] = first.ids;
  expect(first).toEqual({ ids: [samId, meiId, meiId], added: 2, updated: 0 });
  const again = await put(server, org.id, crm, [{ ...mei, name: 'Mei Lin' }, sam]);
  expect(again).toEqual({ ids: [meiId, samId], added: 0, updated: 1 });
  expect((await lookUp(ana, '+12025550143')).matches).toMatchObject([{ name: 'Sam Lee', url: null, rev: 1 }]);
  expect((await ana.attempt(routes.deleteContact, { params: { id: samId } })).status).toBe(403);

  await save(ana, 'Work contact', '020 7946 0018');
  expect((await ana.call(routes.listContacts, { query: { source: 'work' } })).items).toHaveLength(1);
  await database.write((tx) => directory.removeExternal(tx, org.id, crm.id, ['a']));
  expect(await found(ana, '')).toEqual(['Mei Lin', 'Work contact']);
  await database.write((tx) => directory.removeExternal(tx, org.id, crm.id, ['a', 'b']));
  expect([await found(ana, ''), removed]).toEqual([['Work contact'], [samId, meiId]]);
});

test('a contact that is sent twice with one id is made once, and replaces nobody else', async () => {
  const { ana } = await office();
  const id = randomUUID();
  const send = (name: string, person = ana) => save(person, name, '020 7946 0018', { id });
  const [first, second] = await Promise.all([send('Maria Lopes'), send('Maria Lopes')]);
  expect([first.id, second]).toEqual([id, first]);
  await expect(send('Stranger', (await office()).ana)).rejects.toMatchObject({ code: 'conflict' });
  expect(await send('Maria Lopez')).toMatchObject({ id, rev: 2 });
  await expect(send('Maria Lopes')).rejects.toMatchObject({ code: 'conflict' });
  expect(await found(ana, '')).toEqual(['Maria Lopez']);
});

test("a contact's words are the tokeniser's", () => {
  for (const text of [
    "Zoë O'Brien-Smith, 3M",
    'a.b@c_d.example',
    '山田 太郎 😀x',
    'Jo\u0308rg\u00A0“Ł”',
    'A'.repeat(70),
  ])
    expect(wordsOf(text)).toEqual(tokenise(text).flatMap(({ term, kind }) => (kind === 'symbol' ? [] : term)));
});
