import type { Language } from '@chalet/core/language';
import { LIMITS } from '@chalet/core/limits';
import { toMoney, type Halalas } from '@chalet/core/money';
import type { ActivityEvent } from '@chalet/core/wire/activity';
import type { Page } from '@chalet/core/wire/common';
import { query, sql, type Sql } from '../../config/sql';
import type { Caller } from '../accounts/caller';
import { keyset, mapPage, type Paging } from '../paging';

type EventRow = Omit<ActivityEvent, 'amount' | 'at'> & { amount: Halalas | null; at: Date };

const byTime = keyset('activity', (row: EventRow) => [row.at, row.id]);

function eventsFor(reader: Caller, language: Language): Sql {
  const mayRead = {
    customer: sql`e.customer_id = ${reader.id}`,
    owner: sql`e.owner_id = ${reader.id}`,
    agent: sql`true`,
  }[reader.role];
  const knownThread =
    reader.role === 'agent'
      ? sql`e.thread_id`
      : sql`(SELECT thread_id FROM thread_seats
             WHERE thread_id = e.thread_id AND user_id = ${reader.id} LIMIT 1)`;
  return sql`
    SELECT e.id, e.actor_id, e.subject_ids, e.type, e.amount, e.data, e.at,
      e.text ->> ${language}::text AS text, e.booking_id, b.reference AS booking_reference,
      b.unit_snapshot ->> 'name' AS unit_name, ${knownThread} AS thread_id
    FROM activity_events e LEFT JOIN bookings b ON b.id = e.booking_id
    WHERE ${mayRead}`;
}

function toEvents(rows: EventRow[], limit: number): Page<ActivityEvent> {
  return mapPage(byTime.page(rows, limit), (row) => ({
    ...row,
    amount: row.amount === null ? null : toMoney(row.amount),
    at: row.at.toISOString(),
  }));
}

/** Newest first. */
export async function listActivity(
  reader: Caller,
  language: Language,
  { cursor, limit }: Paging,
): Promise<Page<ActivityEvent>> {
  const after = byTime.after(cursor);
  const rows = await query<EventRow>(sql`
    ${eventsFor(reader, language)}
    ${after ? sql`AND (e.at, e.id) < (${after[0]}, ${after[1]})` : sql``}
    ORDER BY e.at DESC, e.id DESC LIMIT ${limit + 1}`);
  return toEvents(rows, limit);
}

/** Oldest first. */
export async function pageOfBookingLog(
  bookingId: string,
  reader: Caller,
  language: Language,
  { cursor, limit }: Paging,
): Promise<Page<ActivityEvent>> {
  const after = byTime.after(cursor);
  const rows = await query<EventRow>(sql`
    ${eventsFor(reader, language)} AND e.booking_id = ${bookingId}
    ${after ? sql`AND (e.at, e.id) > (${after[0]}, ${after[1]})` : sql``}
    ORDER BY e.at, e.id LIMIT ${limit + 1}`);
  return toEvents(rows, limit);
}

/** As much of a booking's log as fits one page of the largest size. */
export async function bookingLog(
  bookingId: string,
  reader: Caller,
  language: Language,
): Promise<ActivityEvent[]> {
  const paging = { limit: LIMITS.largestPageSize };
  return (await pageOfBookingLog(bookingId, reader, language, paging)).items;
}
