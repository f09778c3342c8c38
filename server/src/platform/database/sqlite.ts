import BetterSqlite from 'better-sqlite3';
import {
  CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  type Driver,
  type LimitNode,
  type QueryCompiler,
  SqliteAdapter,
  SqliteDialect,
  type SqliteDialectConfig,
  SqliteDriver,
  SqliteQueryCompiler,
  type SqliteStatement,
  type TransactionSettings,
} from 'kysely';
import { LRUCache } from 'lru-cache';

/** Within the data folder. */
export const sqliteFileName = 'chat.sqlite';

/** Small commits would fill the log with scattered pages, and copying all those back at once would hold up chat. */
const writesPerCheckpoint = 40;

class LockingDriver extends SqliteDriver {
  private writes = 0;
  private readonly queue: (() => void)[] = [];
  private isTaken = false;

  constructor(
    config: SqliteDialectConfig,
    private readonly file: BetterSqlite.Database,
  ) {
    super(config);
  }

  // Kysely's own lock wakes every waiter at each release, which for a crowd costs the square of its size.
  override async acquireConnection(): Promise<DatabaseConnection> {
    if (this.isTaken) await new Promise<void>((resolve) => this.queue.push(resolve));
    this.isTaken = true;
    return super.acquireConnection();
  }

  override async releaseConnection(): Promise<void> {
    await super.releaseConnection();
    const next = this.queue.shift();
    if (next) next();
    else this.isTaken = false;
  }

  // A write takes its lock at the start, where it can wait for a command that is writing to the same file.
  override async beginTransaction(connection: DatabaseConnection, settings?: TransactionSettings): Promise<void> {
    const isWrite = settings?.accessMode !== 'read only';
    if (isWrite && ++this.writes % writesPerCheckpoint === 0) this.file.pragma('wal_checkpoint(PASSIVE)');
    await connection.executeQuery(CompiledQuery.raw(isWrite ? 'begin immediate' : 'begin'));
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

/** SQLite plans a statement anew each time that a bare parameter is bound as its limit. */
class PlanKeepingCompiler extends SqliteQueryCompiler {
  protected override visitLimit({ limit }: LimitNode): void {
    this.append('limit 0 + ');
    this.visitNode(limit);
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
  return {
    reader,
    all: (parameters) => statement.all(parameters).map(toRow),
    run: (parameters) => statement.run(parameters),
    *iterate(parameters) {
      for (const values of statement.iterate(parameters)) yield toRow(values);
    },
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
    override createQueryCompiler = (): QueryCompiler => new PlanKeepingCompiler();
    override createAdapter = (): SqliteAdapter => new AtomicMigrationAdapter();
  })(config);
}
