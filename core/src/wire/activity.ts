import type { Money } from '../money';
import type { Instant } from '../riyadh-time';

/** A row of GET /activity (newest first) and GET /bookings/:id/activity (oldest first). */
export interface ActivityEvent {
  id: string;
  /** Null when a deadline, not a person, caused it. */
  actorId: string | null;
  subjectIds: string[];
  type: string;
  amount: Money | null;
  data: Record<string, unknown>;
  at: Instant;
  /** The event as a sentence, in the language of `Accept-Language`. */
  text: string;
  bookingId: string | null;
  bookingReference: string | null;
  unitName: string | null;
  threadId: string | null;
}
