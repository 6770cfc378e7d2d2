// Long lists are read a stretch of rows at a time.
import type { Session } from './database';

export interface RowRange {
  offset: number;
  limit: number;
}

export type PagedQuery<Args, Row> = (
  session: Session,
  args: Args,
  range: RowRange
) => Promise<Row[]>;

export const FIRST_ROW: RowRange = { offset: 0, limit: 1 };

export const limitedTo = ({ limit, offset }: RowRange): string => `LIMIT ${limit} OFFSET ${offset}`;

/** Asks for one row more than the range holds, which tells whether another follows. */
export async function readRange<Args, Row>(
  session: Session,
  query: PagedQuery<Args, Row>,
  args: Args,
  { offset, limit }: RowRange
) {
  const rows = await query(session, args, { offset, limit: limit + 1 });
  return { rows: rows.slice(0, limit), hasMore: rows.length > limit };
}
