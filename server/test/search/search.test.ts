import { matchesQuery, parseQuery, resolveQuery, routes } from '@bpc/protocol';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { day, hour } from '../../src/platform/clock';
import { upload } from '../files/upload';
import { createRoom, openOffice, post } from '../messaging/office';
import { TestClock, type TestPerson } from '../support';

const find = async (who: TestPerson, q: string, more = {}) =>
  (await who.call(routes.search, { query: { q, ...more } })).items.map(({ body }) => body);

test('words are found in any script, case, accent and punctuation', async () => {
  const { ana, room } = await openOffice();
  const cases: [string, string[], string[]][] = [
    ['明天在北京开会', ['北京', '京', '会', '在北京开'], ['京北', '北开']],
    ['大阪タワーで打ち合わせ', ['タワー', 'ﾀﾜｰ', '打ち合わせ'], ['ダワー']],
    ['พรุ่งนี้ประชุมที่กรุงเทพ', ['ประชุม', 'กรุงเทพ'], ['เชียงใหม่']],
    ['We are 100% sure', ['100%', '100', '"are 100%"'], ['10%', '"we sure"']],
    ['C++ is harder than 7"', ['C++', '"', 'c'], ['C#', 'c+++']],
    ['salt AND pepper OR NOT', ['AND', 'not', 'pepper salt'], ['NEAR(salt', 'salt*', "salt':*"]],
    ['the café'.normalize('NFC'), ['the cafe', 'the CAFÉ'.normalize('NFD')], []],
    ['a café'.normalize('NFD'), ['a cafe', 'a caf'], ['"a caf"']],
    ['Straße in Łódź, don’t', ['strasse', 'lodz', "don't"], []],
    ['order PO-4471/b to **Harbour** Bakery', ['4471', 'po-4471', '“harbour bakery”', 'harb'], ['po-4472', 'ha']],
  ];
  for (const [body] of cases) await post(ana, room, body);
  for (const [body, hits, misses] of cases) {
    for (const q of hits) expect(await find(ana, q), q).toEqual([body]);
    for (const q of misses) expect(await find(ana, q), q).not.toContain(body);
  }
  expect(await find(ana, '  ')).toEqual([]);
});

test('filters narrow by sender, place, kind and day', async () => {
  const clock = new TestClock('2027-03-09T23:30:00.000Z');
  const { server, org, ana, ben, room } = await openOffice({ clock });
  const elodie = await server.addPerson(org, 'Élodie Müller');
  const sales = await createRoom(ana, [elodie], { name: 'Sales north' });
  const direct = await ana.call(routes.createConversation, { body: { kind: 'direct', memberIds: [ben.id] } });
  await post(ben, room, 'quote one');
  clock.advance(hour);
  await post(elodie, sales, 'quote two https://example.com/q');
  clock.advance(day);
  await post(ana, direct.id, 'quote three', { attachmentIds: [(await upload(ana, 'Résumé_final.pdf', 'x')).id] });

  const numbers = async (q: string, more = {}) => (await find(ana, q, more)).map((body) => body.split(' ')[1]).join();
  const expected = {
    quote: 'three,two,one',
    'from:elodie': 'two',
    'FROM:"Élodie Müller" quote': 'two',
    [`from:<@${ben.id}> from:me`]: 'three,one',
    'from:nobody quote': '',
    'in:#sales': 'two',
    'in:@ben': 'three',
    'has:link': 'two',
    'has:file quote': 'three',
    'resume final': 'three',
    'before:2027-03-10': 'one',
    'after:2027-03-09 before:today': 'two',
  };
  for (const [q, found] of Object.entries(expected)) expect(await numbers(q), q).toBe(found);
  expect(await numbers('before:2027-03-10', { timeZone: 'America/Los_Angeles' })).toBe('two,one');
  for (const typed of ['01/02/2027', '2027-02-30'])
    await expect(find(ana, `before:${typed}`)).rejects.toThrow('year first');
});

test('results follow edits, deletions and membership at once, and page on', async () => {
  const { ana, ben, room } = await openOffice();
  const messages = [];
  for (const n of [1, 2, 3, 4]) messages.push(await post(ana, room, `van ${n}`));
  await ana.call(routes.editMessage, { params: messages[1], body: { body: 'lorry 2' } });
  expect(await ben.call(routes.search, { query: { q: 'van', limit: 2 } })).toMatchObject({
    items: [{ seq: 4 }, { seq: 3 }],
    more: true,
  });
  await ana.call(routes.deleteMessage, { params: messages[2] });
  expect(await find(ben, 'van', { before: messages[2].id })).toEqual(['van 1']);
  expect([await find(ben, 'van'), await find(ben, 'lorry')]).toEqual([['van 4', 'van 1'], ['lorry 2']]);
  await ana.call(routes.removeMember, { params: { id: room, userId: ben.id } });
  expect(await find(ben, 'van')).toEqual([]);
});

test('the index answers as a plain reading of every message does', async () => {
  const { ana, room } = await openOffice();
  const piece = fc.constantFrom(
    'van',
    'Vans',
    'é',
    'e',
    '北',
    '京',
    'กั',
    'ก',
    '+',
    '"',
    "'",
    '\\',
    ':',
    '*',
    '§in',
    '😀',
    '½',
    '\u0001',
    '한국',
    ' ',
    ' ',
    ' ',
  );
  const texts = (maxLength: number, seed: number) =>
    fc.sample(fc.array(piece, { minLength: 1, maxLength }), { seed, numRuns: 150 }).map((pieces) => pieces.join(''));
  const messages = await Promise.all(texts(14, 1).map((text) => post(ana, room, `. ${text}`)));
  messages.sort((a, b) => b.seq - a.seq);
  const context = {
    myId: ana.id,
    now: new Date(),
    timeZone: 'UTC',
    people: [],
    conversations: [{ id: room, name: '', memberIds: [] }],
  };
  for (const q of texts(3, 2).filter((text) => text.trim())) {
    const query = resolveQuery(parseQuery(q), context);
    const expected = messages.filter((message) => matchesQuery(message, query)).map(({ body }) => body);
    expect(await find(ana, q, { limit: 200 }), q).toEqual(expected);
  }
});

test('a word finds every longer one that it starts, in any alphabet and after edits and deletions', async () => {
  const { ana, room } = await openOffice();
  const ending = fc.string({ unit: fc.constantFrom('a', 'b', '7', 'ж', '𐌰'), maxLength: 3 });
  const words = (seed: number) => fc.sample(ending, { seed, numRuns: 60 }).map((letters) => `work${letters}`);
  const bodies = words(3);
  const messages = [];
  for (const body of bodies) messages.push(await post(ana, room, body));
  const expectAllFound = async () => {
    for (const q of new Set(['work', ...words(4).slice(0, 20)])) {
      expect(await find(ana, q, { limit: 200 }), q).toEqual(bodies.filter((body) => body.startsWith(q)).reverse());
    }
  };
  await expectAllFound();

  for (const [at, body] of words(5).slice(0, 40).entries()) {
    if (at % 2) await ana.call(routes.deleteMessage, { params: messages[at] });
    else await ana.call(routes.editMessage, { params: messages[at], body: { body } });
    bodies[at] = at % 2 ? '' : body;
  }
  await expectAllFound();

  // More next letters than one alphabet has.
  for (const letter of 'cdefghijklmnopqrstuvwxyzабвгдезиклмнопрстуфхцчшщыэюя') {
    bodies.push((await post(ana, room, `work${letter}`)).body);
  }
  await expectAllFound();
});

test('someone in many rooms finds their own matches under thousands that they may not read', async () => {
  const { server, ana, ben, cleo, room } = await openOffice();
  for (let n = 0; n < 10; n++) await createRoom(ben, []);
  const conversationId = await createRoom(cleo, []);
  const { posting } = server.running.features.messaging;
  for (const [body, buriedUnder] of [
    ['van 1', 2200],
    ['van 2', 150],
    ['van 3', 0],
  ] as const) {
    await post(ana, room, body);
    const others = Array.from({ length: buriedUnder }, (_, n) => ({
      conversationId,
      senderId: cleo.id,
      clientId: body + n,
    }));
    await Promise.all(others.map((other) => posting.post({ ...other, body: 'van', attachmentIds: [] })));
  }
  expect(await find(ben, 'van')).toEqual(['van 3', 'van 2', 'van 1']);
  expect(await ben.call(routes.search, { query: { q: 'van', limit: 2 } })).toMatchObject({
    items: { length: 2 },
    more: true,
  });
});

test('days are exact even when the clock has stepped back over midnight', async () => {
  const clock = new TestClock('2027-01-05T00:05:00.000Z');
  const { ana, room } = await openOffice({ clock });
  for (const body of ['note 5th', 'note 4th', 'note 5th again', 'note 4th again']) {
    await post(ana, room, body);
    clock.advance(body.includes('5th') ? -hour : hour);
  }
  expect(await find(ana, 'note after:2027-01-04')).toEqual(['note 5th again', 'note 5th']);
  expect(await find(ana, 'note before:2027-01-05')).toEqual(['note 4th again', 'note 4th']);
});

test('a search with a flood of filters is refused before any name is looked up', async () => {
  const { ana } = await openOffice();
  await expect(find(ana, 'in:a '.repeat(90))).rejects.toThrow('filters');
});
