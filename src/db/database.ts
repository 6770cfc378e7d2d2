// One connection and one queue. Every read and write waits its turn, so nothing can land in the
// middle of a transaction and every read is consistent.
import { dayOf } from '@/lib/days';

export type SqlValue = string | number | null;

/** All that the app needs from SQLite. */
export interface Connection {
  /** Statements without parameters or results. */
  exec(sql: string): Promise<void>;
  all<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
}

export interface Environment {
  now(): string;
  newId(): string;
}

/** What a repository function works with during its turn. */
export interface Session {
  all<Row>(sql: string, ...params: SqlValue[]): Promise<Row[]>;
  first<Row>(sql: string, ...params: SqlValue[]): Promise<Row | null>;
  /** For a query whose one column is a count. */
  count(sql: string, ...params: SqlValue[]): Promise<number>;
  run(sql: string, ...params: SqlValue[]): Promise<void>;
  now: string;
  today: string;
  newId(): string;
  /** Rises with every committed write. */
  revision: number;
}

export type Job<Result> = (session: Session) => Promise<Result>;

export async function inTransaction<Result>(
  connection: Connection,
  work: () => Promise<Result>
): Promise<Result> {
  await connection.exec('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await connection.exec('COMMIT');
    return result;
  } catch (error) {
    // A full disk rolls back by itself, and ROLLBACK then fails. The first error is the cause.
    await connection.exec('ROLLBACK').catch(() => {});
    throw error;
  }
}

export class Database {
  private queue: Promise<unknown> = Promise.resolve();
  private revision = 0;

  constructor(
    private readonly connection: Connection,
    private readonly environment: Environment
  ) {}

  read<Result>(job: Job<Result>): Promise<Result> {
    const turn = this.queue.then(() => job(this.session()));
    this.queue = turn.catch(() => {});
    return turn;
  }

  /** All of the job is saved, or none of it. */
  write<Result>(job: Job<Result>): Promise<Result> {
    return this.read(async (session) => {
      const result = await inTransaction(this.connection, () => job(session));
      this.revision += 1;
      return result;
    });
  }

  private session(): Session {
    const all = <Row>(sql: string, ...params: SqlValue[]) => this.connection.all<Row>(sql, params);
    const first = async <Row>(sql: string, ...params: SqlValue[]) =>
      (await all<Row>(sql, ...params))[0] ?? null;
    const now = this.environment.now();
    return {
      all,
      first,
      count: async (sql, ...params) =>
        Object.values((await first<Record<string, number>>(sql, ...params)) ?? {})[0] ?? 0,
      run: async (sql, ...params) => void (await all(sql, ...params)),
      now,
      today: dayOf(now),
      newId: this.environment.newId,
      revision: this.revision,
    };
  }
}
