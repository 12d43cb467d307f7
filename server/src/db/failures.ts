const DISK = /^(SQLITE_(FULL|IOERR|BUSY|LOCKED|CANTOPEN|READONLY|NOMEM)|E(NOSPC|DQUOT|FBIG|IO|ROFS|MFILE|NFILE)$)/;
const NETWORK = /^(E(CONNREFUSED|CONNRESET|PIPE|TIMEDOUT|HOSTUNREACH|NETUNREACH|NOTFOUND|AI_AGAIN))$/;
/** PostgreSQL's classes for connection, rollback, resources, shutdown and I/O; then read-only and no such database. */
const POSTGRES = /^((08|40|53|57|58)\w{3}|25006|3D000)$/;
/** The pg client gives these no code. */
const LOST_CONNECTION =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;

export function codeOf(error: unknown): string {
  return error instanceof Error && 'code' in error ? String(error.code) : '';
}

/** The disk is full or the database is away, so the same call may work later. */
export function isStorageAway(error: Error): boolean {
  return [DISK, NETWORK, POSTGRES].some((codes) => codes.test(codeOf(error))) || LOST_CONNECTION.test(error.message);
}

export function isUniqueViolation(error: unknown): boolean {
  return ['SQLITE_CONSTRAINT_UNIQUE', 'SQLITE_CONSTRAINT_PRIMARYKEY', '23505'].includes(codeOf(error));
}
