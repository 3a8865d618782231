import { toMoney, type Halalas } from '@chalet/core/money';
import { atRiyadhHour } from '@chalet/core/riyadh-time';
import type { Page } from '@chalet/core/wire/common';
import type { StatementMonth } from '@chalet/core/wire/wallet';
import { query, queryOne, sql } from '../../config/sql';
import { notFound } from '../../errors';
import type { Caller } from '../accounts/caller';
import { keyset, mapPage, type Paging } from '../paging';

interface MonthRow {
  month: string;
  bookings: number;
  collected: Halalas;
  returned: Halalas;
  lateTransfers: Halalas;
}

const latestFirst = keyset('statement', (row: MonthRow) => [row.month]);

/** What the platform and an owner owe each other, by the month in which the bookings start. */
export async function readStatement(
  ownerGroupId: string,
  viewer: Caller,
  { cursor, limit }: Paging,
): Promise<Page<StatementMonth>> {
  const group = await queryOne<{ userId: string }>(
    sql`SELECT user_id FROM owner_groups WHERE id = ${ownerGroupId}`,
  );
  if (!group || (viewer.role !== 'agent' && viewer.id !== group.userId)) throw notFound();

  const after = latestFirst.after(cursor);
  const rows = await query<MonthRow>(sql`
    SELECT to_char(starts_at AT TIME ZONE 'Asia/Riyadh', 'YYYY-MM') AS month, count(*) AS bookings,
      sum(wallet_used + CASE paid_by WHEN 'card' THEN total ELSE 0 END) AS collected,
      sum(refunded + credited) AS returned, sum(late_transfer) AS late_transfers
    FROM bookings
    WHERE owner_id = ${group.userId}
      AND (confirmed_at IS NOT NULL OR wallet_used + credited + late_transfer > 0)
      ${after ? sql`AND starts_at < ${atRiyadhHour(`${after[0]}-01`, 0)}` : sql``}
    GROUP BY 1 ORDER BY 1 DESC LIMIT ${limit + 1}`);
  return mapPage(latestFirst.page(rows, limit), (row) => ({
    month: row.month,
    bookings: row.bookings,
    collected: toMoney(row.collected),
    returned: toMoney(row.returned),
    lateTransfers: toMoney(row.lateTransfers),
    owed: toMoney(row.collected - row.returned - row.lateTransfers),
  }));
}
