const sqliteFault = /^SQLITE_(FULL|BUSY|LOCKED|IOERR|CANTOPEN|READONLY|NOMEM)/;
/** Connection, read-only, deadlock, resource, closed-database, shutdown and I/O classes. */
const postgresFault = /^(08...|25006|40...|53...|55000|57...|58...)$/;
const systemFault = /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|ENOSPC|EDQUOT|EIO)$/;
/** The PostgreSQL driver gives these no code. */
const lostConnection = /Connection terminated|timeout exceeded when trying to connect|not queryable/;

/** True when storage, not the request, is at fault, so that the same request can succeed later. */
export function isStorageFault(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const { code = '' } = error as NodeJS.ErrnoException;
  return (
    [sqliteFault, postgresFault, systemFault].some((kind) => kind.test(code)) || lostConnection.test(error.message)
  );
}

/** Unlike a lost connection, this proves that the transaction was rolled back. */
export const isDeadlock = (error: unknown): boolean => (error as NodeJS.ErrnoException | undefined)?.code === '40P01';

/** A disk or a quota, whether this machine's or PostgreSQL's. */
export const isDiskFull = (error: unknown): boolean =>
  /^(ENOSPC|EDQUOT|SQLITE_FULL|53100)$/.test((error as NodeJS.ErrnoException).code ?? '');
