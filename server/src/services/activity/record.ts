import type { Wording } from '@chalet/core/language';
import type { Halalas } from '@chalet/core/money';
import { now } from '../../config/clock';
import { newId } from '../../config/ids';
import { enqueue, sql } from '../../config/sql';

export interface Activity {
  type: string;
  /** It can never be edited and outlives a deleted account, so it names no person. */
  text: Wording;
  /** Null when a deadline caused it. */
  actorId: string | null;
  /** The customer and the owner whose logs show it. Agents read every event. */
  customerId?: string | null;
  ownerId?: string | null;
  bookingId?: string | null;
  threadId?: string | null;
  amount?: Halalas;
  data?: Record<string, unknown>;
}

/** Adds an event to the log, in the open transaction. */
export function recordActivity(event: Activity): void {
  const { type, text, actorId, customerId, ownerId, bookingId, threadId, amount, data } = event;
  // The thread is left out: not every reader of an event may know of the ticket behind it.
  const subjectIds = [bookingId, customerId, ownerId].filter(Boolean);
  enqueue(sql`
    INSERT INTO activity_events (
      id, actor_id, subject_ids, type, amount, data, text,
      customer_id, owner_id, booking_id, thread_id, at
    ) VALUES (
      ${newId()}, ${actorId}, ${subjectIds}, ${type}, ${amount}, ${data ?? {}}, ${text},
      ${customerId}, ${ownerId}, ${bookingId}, ${threadId}, ${now()}
    )`);
}
