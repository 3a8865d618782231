import type { ReplyClock } from '@chalet/core/tickets/reply-clock';
import type { TicketFacts } from '@chalet/core/tickets/urgency';
import type { Thread } from '@chalet/core/wire/threads';
import { enqueue, query, queryOne, sql } from '../../config/sql';
import { notFound } from '../../errors';
import type { SeatRecord } from './seats';

type SharedWithWire =
  | 'id'
  | 'reference'
  | 'kind'
  | 'customerId'
  | 'bookingId'
  | 'wanted'
  | 'status'
  | 'assigneeId'
  | 'outcome'
  | 'solved';

export interface ThreadRecord extends Pick<Thread, SharedWithWire>, TicketFacts, ReplyClock {
  /** The user who owns the booked unit. */
  ownerId: string | null;
  firstReplySeconds: number | null;
  resolvedAt: Date | null;
  lastFeedback: boolean | null;
  /** Null until the first message. */
  lastAt: Date | null;
  seats: SeatRecord[];
}

type Row = Omit<ThreadRecord, 'booking' | 'seats'> & NonNullable<TicketFacts['booking']>;

/** The seats are read by a statement of their own, which sees what the last lock holder wrote. */
export async function lockThread(id: string): Promise<ThreadRecord> {
  const [row, seats] = await Promise.all([
    queryOne<Row>(sql`
      SELECT t.id, t.reference, t.kind, t.customer_id, t.booking_id, t.ticket_type, t.topic,
        t.wanted, t.status, t.assignee_id, t.turn, t.urgency, t.requester_unanswered,
        t.requester_asked_at, t.owner_asked_at, t.owed_since, t.reply_due_at, t.recheck_at,
        t.first_reply_seconds, t.outcome, t.resolved_at, t.solved, t.last_feedback, t.last_at,
        b.owner_id, b.state, b.starts_at AS start, b.ends_at AS end
      FROM threads t LEFT JOIN bookings b ON b.id = t.booking_id
      WHERE t.id = ${id} FOR NO KEY UPDATE OF t`),
    query<SeatRecord>(
      sql`SELECT seat, user_id, audiences FROM thread_seats WHERE thread_id = ${id}`,
    ),
  ]);
  if (!row) throw notFound();
  const { state, start, end, ...thread } = row;
  return { ...thread, seats, booking: thread.bookingId ? { state, start, end } : null };
}

export function saveThread(t: ThreadRecord): void {
  enqueue(sql`
    UPDATE threads SET topic = ${t.topic}, wanted = ${t.wanted}, status = ${t.status},
      assignee_id = ${t.assigneeId}, turn = ${t.turn}, urgency = ${t.urgency},
      requester_unanswered = ${t.requesterUnanswered}, requester_asked_at = ${t.requesterAskedAt},
      owner_asked_at = ${t.ownerAskedAt}, owed_since = ${t.owedSince},
      reply_due_at = ${t.replyDueAt}, recheck_at = ${t.recheckAt},
      first_reply_seconds = ${t.firstReplySeconds}, outcome = ${t.outcome},
      resolved_at = ${t.resolvedAt}, solved = ${t.solved}, last_feedback = ${t.lastFeedback},
      last_at = ${t.lastAt}
    WHERE id = ${t.id}`);
}
