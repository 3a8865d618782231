import { now } from '../../config/clock';
import { enqueue, sql, type Sql } from '../../config/sql';

/**
 * A subquery for the ComplaintSummary of a booking, or null if the party has no seat in it.
 * With no `partyId` it is for an agent. An owner gets their own turn, as `standingFor` gives it.
 */
export function complaintSummarySql(booking: Sql, partyId: string | null): Sql {
  return sql`(
    SELECT json_build_object(
      'id', t.id, 'reference', t.reference, 'status', t.status, 'outcome', t.outcome,
      'turn', CASE WHEN s.seat <> 'owner' OR t.turn IS NULL THEN t.turn
        WHEN t.owner_asked_at IS NULL THEN 'support' ELSE 'owner' END,
      'replyDueAt', CASE WHEN s.seat <> 'owner'
        THEN to_char(t.reply_due_at, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') END)
    FROM threads t JOIN thread_seats s ON s.thread_id = t.id
    WHERE t.ticket_type = 'complaint' AND t.booking_id = ${booking}.id
      AND t.customer_id = ${booking}.customer_id AND s.user_id IS NOT DISTINCT FROM ${partyId})`;
}

/** For a booking that is called off: the next sweep takes its times out of the urgency. */
export function recheckTicketsOf(bookingId: string): void {
  enqueue(sql`
    UPDATE threads SET recheck_at = least(recheck_at, ${now()})
    WHERE ticket_type = 'complaint' AND booking_id = ${bookingId} AND status = 'open'`);
}
