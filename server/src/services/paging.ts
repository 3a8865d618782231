import { LIMITS } from '@chalet/core/limits';
import type { Page } from '@chalet/core/wire/common';
import { keyedHash } from '../config/secret';
import { Sql } from '../config/sql';
import { invalid } from '../errors';

/** `?cursor=&limit=` once validated. */
export interface Paging {
  cursor?: string;
  limit: number;
}

type KeyPart = string | number | boolean | Date | null;
/** A key as it comes back from a cursor: instants are ISO strings. */
type Carried<Key> = { [Index in keyof Key]: Key[Index] extends Date ? string : Key[Index] };

export interface Keyset<Row, Key> {
  /** The sort key of the last row already seen; undefined on the first page. */
  after: (cursor: string | undefined) => Carried<Key> | undefined;
  /** Give it the rows of a query with `LIMIT limit + 1`: the extra one shows that more follow. */
  page: <Given extends Row>(rows: Given[], limit: number) => Page<Given>;
}

/** Keyset paging for one sort order. Cursors are signed, so their keys are safe to hand to SQL. */
export function keyset<Row, const Key extends readonly KeyPart[]>(
  order: string,
  keyOf: (row: Row) => Key,
): Keyset<Row, Key> {
  const signed = (key: string): string =>
    `${key}.${keyedHash('cursor', order, key).toString('base64url', 0, 9)}`;
  return {
    after(cursor) {
      if (cursor === undefined) return undefined;
      const [key = ''] = cursor.split('.');
      if (cursor !== signed(key)) {
        throw invalid('cursor', {
          en: 'This cursor is not from this list. Start again from the first page.',
          ar: 'مؤشر الصفحة ليس من هذه القائمة. ابدأ من الصفحة الأولى.',
        });
      }
      return JSON.parse(Buffer.from(key, 'base64url').toString()) as Carried<Key>;
    },
    page(rows, limit) {
      const last = rows.length > limit ? rows[limit - 1] : undefined;
      const key = last && Buffer.from(JSON.stringify(keyOf(last))).toString('base64url');
      return { items: rows.slice(0, limit), nextCursor: key ? signed(key) : null };
    },
  };
}

/**
 * Enough rows for a page and one more. A literal, for statements that PostgreSQL would plan again
 * on every call if it could not see the limit.
 */
export function limitSql(limit: number): Sql {
  const rows = limit <= LIMITS.pageSize ? LIMITS.pageSize : LIMITS.largestPageSize;
  return new Sql([`LIMIT ${rows + 1}`], []);
}

export function mapPage<Row, Item>(page: Page<Row>, present: (row: Row) => Item): Page<Item> {
  return { items: page.items.map((row) => present(row)), nextCursor: page.nextCursor };
}
