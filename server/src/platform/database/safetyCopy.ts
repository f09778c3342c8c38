import { existsSync, mkdirSync, readdirSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import BetterSqlite from 'better-sqlite3';

const copiesKept = 3;

async function copyPages(from: string, to: string): Promise<void> {
  writeFileSync(to, '', { mode: 0o600 });
  const source = new BetterSqlite(from, { readonly: true });
  await source.backup(to, { progress: () => 10_000 }).finally(() => source.close());
}

/**
 * Copies what is committed in a SQLite database, and gives the copy's path. The caller holds the write lock.
 * A copy is named for its last migration, so an upgrade that fails again and again pushes out no older one.
 */
export async function keepSafetyCopy(databasePath: string, lastMigration: string): Promise<string> {
  const folder = join(dirname(databasePath), 'before-upgrade');
  const name = `chat-${lastMigration.slice(0, 4)}.sqlite`;
  const unfinished = join(folder, 'unfinished');
  const clearUnfinished = (): void => {
    if (existsSync(unfinished)) rmSync(unfinished, { recursive: true });
  };
  try {
    clearUnfinished();
    mkdirSync(unfinished, { recursive: true, mode: 0o700 });
    await copyPages(databasePath, join(unfinished, name));
    renameSync(join(unfinished, name), join(folder, name));
  } catch (cause) {
    const reason = (cause as Error).message;
    throw new Error(`it needs an upgrade, but no copy could be made in ${folder} first (${reason}).`, { cause });
  } finally {
    clearUnfinished();
  }
  const others = readdirSync(folder).filter((other) => other !== name && /^chat-\d+\.sqlite$/.test(other));
  for (const old of others.sort().slice(0, 1 - copiesKept)) rmSync(join(folder, old));
  return join(folder, name);
}
