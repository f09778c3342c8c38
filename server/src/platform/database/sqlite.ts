import BetterSqlite from 'better-sqlite3';
import {
  CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  type Driver,
  SqliteAdapter,
  SqliteDialect,
  type SqliteDialectConfig,
  SqliteDriver,
  type SqliteStatement,
  type TransactionSettings,
} from 'kysely';
import { LRUCache } from 'lru-cache';

/** Copying the log back in small steps keeps each pause short. A flood of large commits meets the size limit first. */
const commitsPerCheckpoint = 64;

class LockingDriver extends SqliteDriver {
  private writing = false;
  private commits = 0;

  constructor(
    config: SqliteDialectConfig,
    private readonly file: BetterSqlite.Database,
  ) {
    super(config);
  }

  // A write takes its lock at the start, where it can wait for a command that is writing to the same file.
  override async beginTransaction(connection: DatabaseConnection, settings?: TransactionSettings): Promise<void> {
    this.writing = settings?.accessMode !== 'read only';
    await connection.executeQuery(CompiledQuery.raw(this.writing ? 'begin immediate' : 'begin'));
  }

  override async commitTransaction(connection: DatabaseConnection): Promise<void> {
    await super.commitTransaction(connection);
    if (this.writing && ++this.commits % commitsPerCheckpoint === 0) setImmediate(() => this.checkpoint());
  }

  private checkpoint(): void {
    try {
      this.file.pragma('wal_checkpoint(PASSIVE)');
    } catch {
      // Busy, closed or out of room. The log keeps everything until a later try.
    }
  }

  // On a full disk SQLite has already rolled back, and a second rollback's error would hide the cause.
  override async rollbackTransaction(connection: DatabaseConnection): Promise<void> {
    if (this.file.inTransaction) await super.rollbackTransaction(connection);
  }
}

class AtomicMigrationAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

/** Rows come as arrays and are named here, which is about twice as quick as the driver's own objects. */
function prepare(file: BetterSqlite.Database, text: string): SqliteStatement {
  const statement = file.prepare<unknown[], unknown[]>(text);
  const { reader } = statement;
  const names = reader
    ? statement
        .raw()
        .columns()
        .map(({ name }) => name)
    : [];
  const blank = Object.fromEntries(names.map((name) => [name, null]));
  const toRow = (values: unknown[]): object => {
    const row: Record<string, unknown> = { ...blank };
    names.forEach((name, index) => (row[name] = values[index]));
    return row;
  };
  const all = (parameters: readonly unknown[]): object[] => statement.all(parameters).map(toRow);
  return {
    reader,
    all,
    run: (parameters) => statement.run(parameters),
    iterate: (parameters) => all(parameters).values(),
  };
}

export function sqliteDialect(path: string): Dialect {
  const file = new BetterSqlite(path, { timeout: 10_000 });
  file.pragma('journal_mode = WAL');
  file.pragma('synchronous = FULL');
  // A batch that touches many conversations would fill the default log, and copy it back, on every commit.
  file.pragma('wal_autocheckpoint = 4000');
  file.pragma('cache_size = -131072');
  file.pragma('temp_store = MEMORY');
  file.pragma('foreign_keys = ON');
  file.pragma('secure_delete = FAST');
  const statements = new LRUCache<string, SqliteStatement>({
    max: 500,
    memoMethod: (text) => prepare(file, text),
  });
  const config: SqliteDialectConfig = {
    database: { prepare: (text) => statements.memo(text), close: () => file.close() },
  };
  return new (class extends SqliteDialect {
    override createDriver = (): Driver => new LockingDriver(config, file);
    override createAdapter = (): SqliteAdapter => new AtomicMigrationAdapter();
  })(config);
}
