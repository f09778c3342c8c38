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
  type TransactionSettings,
} from 'kysely';
import { LRUCache } from 'lru-cache';

class LockingDriver extends SqliteDriver {
  constructor(
    config: SqliteDialectConfig,
    private readonly file: BetterSqlite.Database,
  ) {
    super(config);
  }

  // A write takes its lock at the start, where it can wait for a command that is writing to the same file.
  override async beginTransaction(connection: DatabaseConnection, settings?: TransactionSettings): Promise<void> {
    await connection.executeQuery(
      CompiledQuery.raw(settings?.accessMode === 'read only' ? 'begin' : 'begin immediate'),
    );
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

export function sqliteDialect(path: string): Dialect {
  const file = new BetterSqlite(path, { timeout: 10_000 });
  file.pragma('journal_mode = WAL');
  file.pragma('synchronous = FULL');
  // A batch that touches many conversations would fill the default log, and copy it back, on every commit.
  file.pragma('wal_autocheckpoint = 4000');
  file.pragma('cache_size = -65536');
  file.pragma('temp_store = MEMORY');
  file.pragma('foreign_keys = ON');
  file.pragma('secure_delete = FAST');
  const statements = new LRUCache<string, BetterSqlite.Statement>({
    max: 500,
    memoMethod: (text) => file.prepare(text),
  });
  const config: SqliteDialectConfig = {
    database: { prepare: (text) => statements.memo(text), close: () => file.close() },
  };
  return new (class extends SqliteDialect {
    override createDriver = (): Driver => new LockingDriver(config, file);
    override createAdapter = (): SqliteAdapter => new AtomicMigrationAdapter();
  })(config);
}
