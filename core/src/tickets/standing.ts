import type { Thread } from '../wire/threads';
import type { Seat } from './audience';

/** Where a thread stands, apart from its messages. */
export interface Standing extends Pick<
  Thread,
  'status' | 'topic' | 'wanted' | 'urgency' | 'turn' | 'assigneeId' | 'outcome' | 'solved'
> {
  replyDueAt: Date | null;
}

export interface FullStanding extends Standing, Pick<Thread, 'kind'> {
  ownerAskedAt: Date | null;
}

/** Support's clock would tell the owner when the customer writes, so they get their own turn. */
export function standingFor(seat: Seat, thread: FullStanding): Standing {
  const { status, topic, wanted, urgency, turn, replyDueAt, assigneeId, outcome, solved } = thread;
  const all = { status, topic, wanted, urgency, turn, replyDueAt, assigneeId, outcome, solved };
  if (thread.kind === 'inquiry') return { ...all, urgency: null };
  if (seat !== 'owner') return all;
  const ownTurn = turn && (thread.ownerAskedAt ? 'owner' : 'support');
  return { ...all, wanted: null, turn: ownTurn, replyDueAt: null, solved: null };
}
