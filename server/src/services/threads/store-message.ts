import { searchKey } from '@chalet/core/input/search-key';
import type { Seat } from '@chalet/core/tickets/audience';
import type { ReplyClock } from '@chalet/core/tickets/reply-clock';
import { enqueue, sql } from '../../config/sql';
import type { MessageRecord } from './messages';

/** The clock that a reply stopped, which stays on record with it. */
export type AnsweredClock = Pick<ReplyClock, 'owedSince' | 'replyDueAt'>;

export function storeMessage(m: MessageRecord, answers?: AnsweredClock): void {
  enqueue(sql`
    INSERT INTO messages (id, thread_id, sender_id, sender_role, audience, text, search_key,
      photo_url, step, client_id, owed_since, reply_due_at, created_at)
    VALUES (${m.id}, ${m.threadId}, ${m.senderId}, ${m.senderRole}, ${m.audience}, ${m.text},
      ${searchKey(m.text)}, ${m.photoUrl}, ${m.step}, ${m.clientId}, ${answers?.owedSince},
      ${answers?.replyDueAt}, ${m.createdAt})`);
}

/** Updates the preview, time and unread count of the seats that read this message, and no others. */
export function showInSeats(m: MessageRecord, senderSeat: Seat | undefined): void {
  enqueue(sql`
    UPDATE thread_seats SET last_at = ${m.createdAt},
      last_message_id = coalesce(${m.step ? null : m.id}, last_message_id),
      unread = CASE seat WHEN ${senderSeat} THEN 0 ELSE unread + 1 END
    WHERE thread_id = ${m.threadId} AND ${m.audience} = ANY(audiences)`);
}
