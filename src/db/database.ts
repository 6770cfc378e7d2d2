// One connection and one queue. Every read and write waits its turn, so nothing can land in the
// middle of a transaction and every read is consistent.
import { dayOf } from '@/lib/days';
import { isDamage } from '@/lib/problems';

import { type RowChange, startChangeLog, takeChanges } from './changeLog';
import { noteUnexported } from './exportState';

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

/** Each rises whenever that part of what is stored changes. */
export interface Revisions {
  records: number;
  copy: number;
}

/** What a query or an action works with during its turn. */
export interface Session {
  all<Row>(sql: string, ...params: SqlValue[]): Promise<Row[]>;
  first<Row>(sql: string, ...params: SqlValue[]): Promise<Row | null>;
  /** For a query whose one column is a count. */
  count(sql: string, ...params: SqlValue[]): Promise<number>;
  run(sql: string, ...params: SqlValue[]): Promise<void>;
  now: string;
  today: string;
  newId(): string;
  revisions: Revisions;
}

export interface Change {
  changes: RowChange[];
  /** That of the records just afterwards. */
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
  /** Told of every turn that finds the file damaged. */
  private readonly damageListeners = new Set<() => void>();
  private queue: Promise<unknown> = Promise.resolve();
  private readonly revisions: Revisions = { records: 0, copy: 0 };

  constructor(
    private readonly connection: Connection,
    private readonly environment: Environment
  ) {}

  onDamage(listener: () => void): () => void {
    this.damageListeners.add(listener);
    return () => void this.damageListeners.delete(listener);
  }

  read<Result>(job: Job<Result>): Promise<Result> {
    const run = () => Promise.reject(new Error('A read cannot write.'));
    return this.inTurn((session) => job({ ...session, run }));
  }

  /** One transaction, which gives back every row that it changed. */
  changeRecords<Result>(job: Job<Result>): Promise<Result & Change> {
    return this.inTurn(async (session) => {
      const done = await inTransaction(this.connection, async () => {
        await startChangeLog(this.connection);
        const result = await job(session);
        const changes = await takeChanges(this.connection);
        if (changes.length > 0) await noteUnexported(session);
        return { ...result, changes };
      });
      if (done.changes.length > 0) this.revisions.records += 1;
      return { ...done, revision: this.revisions.records };
    });
  }

  /** One transaction with no log of its rows: for a restore, and for what is not a record. */
  write<Result>(revised: (keyof Revisions)[], job: Job<Result>): Promise<Result> {
    return this.inTurn(async (session) => {
      const result = await inTransaction(this.connection, () => job(session));
      for (const part of revised) this.revisions[part] += 1;
      return result;
    });
  }

  private inTurn<Result>(job: Job<Result>): Promise<Result> {
    const turn = this.queue.then(() => job(this.session()));
    this.queue = turn.catch((error: unknown) => {
      if (isDamage(error)) this.damageListeners.forEach((listener) => listener());
    });
    return turn;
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
      revisions: { ...this.revisions },
    };
  }
}
