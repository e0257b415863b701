import type { SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

export type SqlValue = string | number | null;

/** Runs one statement and returns its rows as arrays of column values. */
export type SqlDriver = (statement: string, parameters: SqlValue[]) => Promise<SqlValue[][]>;

export type Connection = SqliteRemoteDatabase;

type DatabaseTask<Result> = (connection: Connection) => Promise<Result>;

/** One connection behind one queue. A task must not call `read` or `write`: it would deadlock. */
export type Database = {
  /** Connects and migrates. After a failure it can be called again. */
  open: () => Promise<void>;
  /** Runs `task` with no other task in between, so its reads form a consistent snapshot. */
  read: <Result>(task: DatabaseTask<Result>) => Promise<Result>;
  /** Runs `task` in a transaction, which rolls back if `task` throws. */
  write: <Result>(task: DatabaseTask<Result>) => Promise<Result>;
};
