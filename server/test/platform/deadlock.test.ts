import { sql } from 'kysely';
import { expect, test } from 'vitest';
import type { Transaction } from '../../src/platform/database/database';
import { startTestServer } from '../support';

async function openFacts() {
  const { database } = (await startTestServer()).running.platform;
  const facts = ['left', 'right'].map((name) => ({ name, value: '' }));
  await database.sql.insertInto('serverFacts').values(facts).execute();
  const mark = (tx: Transaction, name: string, letter: string) =>
    sql`update "serverFacts" set value = value || ${letter} where name = ${name}`.execute(tx.sql);
  const marks = async () => {
    const rows = database.sql.selectFrom('serverFacts').select('value').where('name', 'in', ['left', 'right']);
    return (await rows.execute()).map(({ value }) => [...value].sort().join(''));
  };
  return { database, mark, marks };
}

test('two writes that lock rows in opposite orders both succeed, and each has its effects once', async () => {
  const { database, mark, marks } = await openFacts();
  // SQLite's writes take turns, so they can never meet halfway.
  const canMeet = database.engine === 'postgres';
  const effects: string[] = [];
  let [tries, meet] = [0, () => {}];
  const met = new Promise<void>((resolve) => (meet = resolve));
  const cross = (letter: string, first: string, second: string) =>
    database.write(async (tx) => {
      tx.afterCommit(() => effects.push(letter));
      await mark(tx, first, letter);
      if (++tries === 2) meet();
      if (canMeet) await met;
      await mark(tx, second, letter);
    });
  await Promise.all([cross('a', 'left', 'right'), cross('b', 'right', 'left')]);
  expect([await marks(), effects.sort()]).toEqual([
    ['ab', 'ab'],
    ['a', 'b'],
  ]);
  expect(tries > 2).toBe(canMeet);
});

test('a write that deadlocks again and again gives up, and no other fault is tried twice', async () => {
  const { database, mark, marks } = await openFacts();
  const triesWith = async (code: string) => {
    let tries = 0;
    const writing = database.write(async (tx) => {
      tries += 1;
      await mark(tx, 'left', 'x');
      throw Object.assign(new Error('failed'), { code });
    });
    await expect(writing).rejects.toMatchObject({ code });
    return tries;
  };
  expect([await triesWith('40P01'), await triesWith('ECONNRESET'), await marks()]).toEqual([4, 1, ['', '']]);
});
