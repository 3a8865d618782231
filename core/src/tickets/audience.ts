import { AUDIENCES, type Audience, type Step, type ThreadKind } from '../wire/threads';

/** A party to a thread. All agents share the desk's seat. */
export type Seat = 'requester' | 'owner' | 'desk';

/**
 * The audiences that a seat reads and may write to; it writes to the first by default.
 * Every channel that shows a message, or a trace of one, follows this.
 */
export function audiencesOf(kind: ThreadKind, seat: Seat): Audience[] {
  if (kind === 'inquiry') return seat === 'desk' ? [] : ['requester'];
  return seat === 'desk' ? [...AUDIENCES] : [seat];
}

export function audienceOfStep(step: Step): Audience {
  return step.type === 'released' ? 'internal' : 'requester';
}

/** Whether a step counts as unread and moves its thread up the list, as a message does. */
export function isNews(step: Step): boolean {
  return ['credited', 'booking_cancelled', 'resolved', 'receipt_overdue'].includes(step.type);
}
