import type { Period } from '@chalet/core/booking/slots';
import { atRiyadhHour, riyadhDay, type Day } from '@chalet/core/riyadh-time';
import type { BookingSummary, BookingView } from '@chalet/core/wire/bookings';
import type { Page } from '@chalet/core/wire/common';
import { now } from '../../config/clock';
import { query, sql, type Sql } from '../../config/sql';
import { SUMMARY_COLUMNS } from '../../models/booking';
import type { Caller } from '../accounts/caller';
import { keyset, mapPage, type Paging } from '../paging';
import { visibleTo } from './records';
import { endsAfter, overlaps, takesItsSlot } from './taken-sql';
import { toSummary, type SummaryRow } from './view';

export interface BookingFilter extends Paging {
  view?: BookingView;
}

type ListRow = SummaryRow & BookingSummary['unit'] & { sortKey: string };

interface Listing {
  where: Sql;
  sortKey: Sql;
  latestFirst?: true;
}

function wholeDay(day: Day): Period {
  return { start: atRiyadhHour(day, 0), end: atRiyadhHour(day, 24) };
}

function listingOf(view: BookingView | undefined, at: Date): Listing {
  const isAhead = sql`(${endsAfter(at)} AND ${takesItsSlot(at)})`;
  switch (view) {
    case undefined:
      return { where: sql`true`, sortKey: sql`b.created_at`, latestFirst: true };
    case 'upcoming':
      return { where: isAhead, sortKey: sql`b.starts_at` };
    case 'past':
      return { where: sql`NOT ${isAhead}`, sortKey: sql`b.starts_at`, latestFirst: true };
    case 'today':
      return {
        where: sql`b.state IN ('confirmed', 'completed') AND ${overlaps(wholeDay(riyadhDay(at)))}`,
        sortKey: sql`b.starts_at`,
      };
    case 'waiting':
      return {
        where: sql`(b.verify_by IS NOT NULL
          OR (b.state = 'awaiting_verification' AND b.hold_until > ${at}))`,
        sortKey: sql`coalesce(b.verify_by, b.hold_until)`,
      };
  }
}

/** A customer's own bookings, or those on an owner's units. */
export async function listBookings(
  viewer: Caller,
  { view, cursor, limit }: BookingFilter,
): Promise<Page<BookingSummary>> {
  const order = keyset(`bookings:${view ?? 'all'}`, (row: ListRow) => [row.sortKey, row.id]);
  const after = order.after(cursor);
  const { where, sortKey, latestFirst } = listingOf(view, now());
  const [beyond, direction] = latestFirst ? [sql`<`, sql`DESC`] : [sql`>`, sql`ASC`];
  // The page is cut first, so that only its own rows have their snapshots opened.
  const rows = await query<ListRow>(sql`
    SELECT ${SUMMARY_COLUMNS}, ${sortKey}::text AS sort_key,
      (SELECT name FROM users WHERE id = b.customer_id) AS customer_name,
      b.unit_snapshot ->> 'name' AS name, b.unit_snapshot ->> 'category' AS category,
      b.unit_snapshot ->> 'city' AS city, b.unit_snapshot #>> '{photos,0}' AS photo
    FROM (
      SELECT * FROM bookings b WHERE ${visibleTo(viewer)} AND ${where}
      ${after ? sql`AND (${sortKey}, b.id) ${beyond} (${after[0]}, ${after[1]})` : sql``}
      ORDER BY ${sortKey} ${direction}, b.id ${direction} LIMIT ${limit + 1}
    ) b
    ORDER BY ${sortKey} ${direction}, b.id ${direction}`);
  return mapPage(order.page(rows, limit), (row) => {
    const { name, category, city, photo } = row;
    return toSummary(row, { name, category, city, photo });
  });
}
