import type { Page } from '@chalet/core/wire/common';
import type { FollowUp } from '@chalet/core/wire/desk';
import { MAX } from 'uuid';
import { now } from '../../config/clock';
import { query, queryOne, sql } from '../../config/sql';
import { notFound } from '../../errors';
import { publishChanges } from '../../realtime/bus';
import type { Caller } from '../accounts/caller';
import { keyset, type Paging } from '../paging';
import type { ReviewRow } from '../reviews/reviews';

export type FollowUpRow = Omit<FollowUp, 'createdAt'> & ReviewRow;

/** A condition on `reviews r`. */
export const AWAITS_FOLLOW_UP = sql`
  r.stars <= 2 AND r.dismissed_at IS NULL AND NOT EXISTS (
    SELECT FROM threads t
    WHERE t.ticket_type = 'complaint' AND t.booking_id = r.booking_id AND t.customer_id = r.customer_id)`;

const newestFirst = keyset('follow-ups', (row: FollowUpRow) => [row.id]);

export async function listFollowUps({ cursor, limit }: Paging): Promise<Page<FollowUpRow>> {
  const [before] = newestFirst.after(cursor) ?? [MAX];
  const rows = await query<FollowUpRow>(sql`
    SELECT r.id, r.booking_id, r.unit_id, r.stars, r.text, r.created_at, author.name AS author_name,
      author.language, b.reference AS booking_reference, b.unit_snapshot ->> 'name' AS unit_name
    FROM reviews r
    JOIN users author ON author.id = r.customer_id
    JOIN bookings b ON b.id = r.booking_id
    WHERE ${AWAITS_FOLLOW_UP} AND r.id < ${before} ORDER BY r.id DESC LIMIT ${limit + 1}`);
  return newestFirst.page(rows, limit);
}

export async function dismissFollowUp(agent: Caller, reviewId: string): Promise<void> {
  const review = await queryOne(sql`
    UPDATE reviews SET dismissed_by = coalesce(dismissed_by, ${agent.id}),
      dismissed_at = coalesce(dismissed_at, ${now()})
    WHERE id = ${reviewId} RETURNING id`);
  if (!review) throw notFound();
  publishChanges('agents', [{ kind: 'desk' }]);
}

/** For an account that is being deleted, which nobody can follow up. */
export async function dropFollowUpsOf(customerId: string): Promise<void> {
  await query(sql`
    UPDATE reviews r SET dismissed_at = ${now()}
    WHERE r.customer_id = ${customerId} AND ${AWAITS_FOLLOW_UP}`);
}
