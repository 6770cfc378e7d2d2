// The records that an editor can choose between, and how each is named there.
import { findCave, listCaves } from '@/db/caves';
import type { Session } from '@/db/database';
import { findMakeRows, listMakes } from '@/db/makes';
import { findLot, listLotsWithMilk, type LotRow } from '@/db/milkLots';
import { type PagedQuery, readRange } from '@/db/paging';
import { findWheel, listWheels } from '@/db/wheels';
import { t } from '@/i18n';
import { formatDay } from '@/lib/days';
import { dotted, litres, lotName } from '@/lib/figures';

type Search = { search: string; makeId?: string };

export interface Lookup {
  options(
    session: Session,
    search: Search & { limit: number }
  ): Promise<{ options: { id: string; name: string }[]; hasMore: boolean }>;
  nameOf(session: Session, chosen: { id: string | null; makeId?: string }): Promise<string | null>;
}

function lookup<Row extends { id: string }>(
  list: PagedQuery<Search, Row>,
  find: (session: Session, id: string, makeId?: string) => Promise<Row | null | undefined>,
  name: (row: Row) => string
): Lookup {
  return {
    async options(session, { limit, ...search }) {
      const { rows, hasMore } = await readRange(session, list, search, { offset: 0, limit });
      return { options: rows.map((row) => ({ id: row.id, name: name(row) })), hasMore };
    },
    async nameOf(session, { id, makeId }) {
      const row = id && (await find(session, id, makeId));
      return row ? name(row) : null;
    },
  };
}

const lotLookupNamed = (name: (lot: LotRow) => string) =>
  lookup(listLotsWithMilk, (session, id, makeId) => findLot(session, { id, makeId }), name);
const datedLotName = (lot: LotRow) => dotted(lotName(lot), formatDay(lot.date));

export const lotLookup = lotLookupNamed((lot) =>
  dotted(datedLotName(lot), t('milk.left', { litres: litres(lot.left) }))
);

/** For a row that is editing its lot's volume, where the stored one would mislead. */
export const ownLotLookup: Lookup = { ...lotLookupNamed(datedLotName), options: lotLookup.options };

export const makeLookup = lookup(
  listMakes,
  async (session, id) => (await findMakeRows(session, [id]))[0],
  (make) => dotted(make.recipeName, formatDay(make.date))
);

export const caveLookup = lookup(listCaves, findCave, (cave) => cave.name);

/** All of one make's wheels, or else every wheel that still needs care. */
export const wheelLookup = lookup(
  (session, { search, makeId }, page) =>
    listWheels(session, { search, makeId, status: makeId ? 'all' : 'active' }, page),
  findWheel,
  (wheel) => dotted(wheel.label, wheel.recipeName)
);
