import type { Page } from '@chalet/core/wire/common';
import type { ThreadsQuery } from '@chalet/core/wire/threads';
import { joinSql, query, sql, type Sql } from '../../config/sql';
import { keyset, limitSql, type Paging } from '../paging';
import { isSeatOf, type Viewer } from './seats';
import { THREADS_WITH_SEATS, VIEW_COLUMNS, type ThreadView } from './views';

export interface ThreadList {
  name: string;
  where: Sql;
  /** The id breaks ties. */
  sortBy: Sql[];
  descending?: true;
}

interface SortedView extends ThreadView {
  /** A JSON array, which is parsed only for the last row of a page. */
  sortKey: string;
}

export const ALL_TICKETS: ThreadList = {
  name: 'tickets',
  where: sql`t.kind = 'ticket'`,
  sortBy: [sql`t.created_at`],
  descending: true,
};

/** With `matches`, only threads that meet one of them. Each is run alone, to use its own index. */
export async function pageOfThreads(
  viewer: Viewer,
  { name, where, sortBy, descending }: ThreadList,
  { cursor, limit }: Paging,
  matches?: Sql[],
): Promise<Page<ThreadView>> {
  const pages = keyset(name, (row: SortedView) => JSON.parse(row.sortKey) as string[]);
  const columns = [...sortBy, sql`t.id`];
  const key = joinSql(columns, ', ');
  const seen = pages.after(cursor)?.map((part) => sql`${part}`);
  const unseen = seen
    ? sql`${where} AND (${key}) ${descending ? sql`<` : sql`>`} (${joinSql(seen, ', ')})`
    : where;
  const order = descending
    ? joinSql(
        columns.map((column) => sql`${column} DESC`),
        ', ',
      )
    : key;
  const onePage = sql`ORDER BY ${order} ${limitSql(limit)}`;
  const found = matches?.map(
    (match) =>
      sql`t.id = ANY(ARRAY(SELECT t.id FROM threads t WHERE ${unseen} AND ${match} ${onePage}))`,
  );
  const rows = await query<SortedView>(
    sql`
      SELECT ${VIEW_COLUMNS}, json_build_array(${key})::text AS sort_key FROM ${THREADS_WITH_SEATS}
      WHERE ${isSeatOf(viewer)} AND (${found ? joinSql(found, ' OR ') : unseen}) ${onePage}`,
    { replan: found !== undefined },
  );
  return pages.page(rows, limit);
}

export function listThreads(
  viewer: Viewer,
  { kind, ownerGroupId, ...paging }: ThreadsQuery & Paging,
): Promise<Page<ThreadView>> {
  const list: ThreadList =
    viewer.role === 'agent'
      ? ALL_TICKETS
      : { name: 'threads', where: sql`true`, sortBy: [sql`s.last_at`], descending: true };
  const filters = [list.where];
  if (kind) filters.push(sql`t.kind = ${kind}`);
  if (ownerGroupId) filters.push(sql`t.owner_group_id = ${ownerGroupId}`);
  return pageOfThreads(viewer, { ...list, where: joinSql(filters, ' AND ') }, paging);
}
