import type { Audience, Outcome } from '@chalet/core/wire/threads';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { queryOne, sql } from '../../config/sql';
import { conflict } from '../../errors';
import type { ThreadChange } from '../threads/change';
import { timeOfMessage } from '../threads/messages';
import type { AnsweredClock } from '../threads/store-message';
import { logTicket } from './log';

/** Holds back an agent who has not seen what others have written or done since `lastSeenId`. */
export async function refuseIfMovedOn(
  { thread, actor }: ThreadChange,
  lastSeenId: string | undefined,
): Promise<void> {
  if (actor?.role !== 'agent' || !lastSeenId) return;
  const news = await queryOne(sql`
    SELECT id FROM messages
    WHERE thread_id = ${thread.id} AND sender_id <> ${actor.id}
      AND created_at > coalesce((${timeOfMessage(actor, thread.id, lastSeenId)}), '-infinity')
    LIMIT 1`);
  if (news) {
    throw conflict('thread_moved_on', {
      en: 'Something new arrived while you were writing. Read it, then send again.',
      ar: 'وصل جديد أثناء كتابتك. اقرأه ثم أعد الإرسال.',
    });
  }
}

export function takeIfUnassigned(change: ThreadChange): void {
  if (change.thread.assigneeId || change.actor?.role !== 'agent') return;
  change.thread.assigneeId = change.actor.id;
  change.addStep({ type: 'taken' });
}

/** Starts the clock or keeps it going. A resolved ticket reopens, and keeps its agent. */
export function keepOpen(change: ThreadChange, event: 'requester_wrote' | 'agent_opened'): void {
  const { thread } = change;
  if (thread.status === 'resolved') {
    thread.status = 'open';
    thread.outcome = thread.resolvedAt = thread.solved = null;
    change.addStep({ type: 'reopened' });
    logTicket(change, 'reopened');
  }
  change.moveClock(event);
}

export function markResolved(change: ThreadChange, outcome: Outcome): void {
  const { thread } = change;
  thread.status = 'resolved';
  thread.outcome = outcome;
  thread.resolvedAt = change.at;
  thread.solved = null;
  change.moveClock('resolved');
  change.addStep({ type: 'resolved', outcome });
  logTicket(change, 'resolved');
}

function askOwner(change: ThreadChange): void {
  const { ownerId, customerId, status, ownerAskedAt } = change.thread;
  if (!ownerId || ownerId === customerId) {
    throw conflict('no_owner_to_ask', {
      en: "An owner can be asked only on a customer's ticket about a booking.",
      ar: 'لا يُسأل المالك إلا في تذكرة عميل مرتبطة بحجز.',
    });
  }
  if (!change.userAt('owner')) change.addSeat('owner', ownerId);
  if (status === 'open' && !ownerAskedAt) change.addStep({ type: 'owner_asked' });
  change.moveClock('agent_asked_owner');
}

function answerRequester(change: ThreadChange): AnsweredClock {
  const { thread, at } = change;
  const { owedSince, replyDueAt } = thread;
  if (owedSince && thread.requesterUnanswered) {
    thread.firstReplySeconds ??= differenceInSeconds(at, owedSince);
  }
  change.moveClock('agent_replied');
  return { owedSince, replyDueAt };
}

/** Moves the ticket on for a message about to be posted. Returns the clock that a reply stops. */
export function progressFor(change: ThreadChange, audience: Audience): AnsweredClock | undefined {
  if (audience === 'internal') return undefined;
  takeIfUnassigned(change);
  const byAgent = change.actor?.role === 'agent';
  if (byAgent && audience === 'requester') return answerRequester(change);
  if (byAgent) askOwner(change);
  else if (audience === 'owner') change.moveClock('owner_wrote');
  else keepOpen(change, 'requester_wrote');
  return undefined;
}
