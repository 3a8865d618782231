import type { FullStanding } from '@chalet/core/tickets/standing';
import type { Thread } from '@chalet/core/wire/threads';
import { query, queryOne, sql } from '../../config/sql';
import { notFound } from '../../errors';
import { isSeatOf, type SeatRecord, type Viewer } from './seats';

/** A thread with the preview, unread count and time of one seat. */
export interface ThreadView
  extends
    Omit<Thread, 'replyDueAt' | 'lastAt' | 'createdAt'>,
    FullStanding,
    Pick<SeatRecord, 'seat'> {
  lastAt: Date;
  createdAt: Date;
}

export const VIEW_COLUMNS = sql`
  t.id, t.reference, t.kind, t.customer_id, t.owner_group_id, t.booking_id, t.booking_reference,
  t.unit_name, t.ticket_type, t.topic, t.wanted, t.status, t.urgency, t.turn, t.reply_due_at,
  t.owner_asked_at, t.assignee_id, t.outcome, t.solved, t.created_at, s.seat, s.unread, s.last_at,
  (SELECT name FROM users WHERE id = t.customer_id) AS customer_name,
  (SELECT name FROM users WHERE id = t.assignee_id) AS assignee_name,
  (SELECT nullif(legal_name, '') FROM owner_groups WHERE id = t.owner_group_id) AS owner_name,
  (SELECT json_build_object('id', id, 'text', text, 'photoUrl', photo_url, 'senderId', sender_id)
    FROM messages WHERE id = s.last_message_id) AS last_message`;

export const THREADS_WITH_SEATS = sql`threads t JOIN thread_seats s ON s.thread_id = t.id`;

export async function findThread(viewer: Viewer, id: string): Promise<ThreadView> {
  const view = await queryOne<ThreadView>(sql`
    SELECT ${VIEW_COLUMNS} FROM ${THREADS_WITH_SEATS} WHERE t.id = ${id} AND ${isSeatOf(viewer)}`);
  if (!view) throw notFound();
  return view;
}

export function findViewsOfAllSeats(id: string): Promise<(ThreadView & SeatRecord)[]> {
  return query(sql`
    SELECT ${VIEW_COLUMNS}, s.user_id, s.audiences FROM ${THREADS_WITH_SEATS} WHERE t.id = ${id}`);
}
