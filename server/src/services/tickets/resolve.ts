import { likelyOutcome } from '@chalet/core/tickets/outcome';
import type { ResolveRequest } from '@chalet/core/wire/desk';
import type { Outcome, Step } from '@chalet/core/wire/threads';
import { query, sql } from '../../config/sql';
import { conflict, forbidden } from '../../errors';
import type { Caller } from '../accounts/caller';
import { changeThread } from '../threads/change';
import { notifyAbout } from '../threads/notices';
import { write } from '../threads/send';
import { findThread, THREADS_WITH_SEATS, type ThreadView } from '../threads/views';
import { NOT_SOLVED, resolvedNotice } from './notices';
import { keepOpen, markResolved, refuseIfMovedOn, takeIfUnassigned } from './progress';

async function outcomeSoFar(threadId: string): Promise<Outcome> {
  const steps = await query<Pick<Step, 'type'>>(sql`
    SELECT step ->> 'type' AS type FROM messages WHERE thread_id = ${threadId} AND step IS NOT NULL`);
  return likelyOutcome(steps);
}

export async function resolveTicket(
  agent: Caller,
  id: string,
  request: ResolveRequest,
): Promise<ThreadView> {
  await changeThread(agent, id, async (change) => {
    await refuseIfMovedOn(change, request.lastSeenId);
    if (change.thread.status === 'resolved') {
      throw conflict('already_resolved', {
        en: 'This ticket is already resolved.',
        ar: 'هذه التذكرة مغلقة بالفعل.',
      });
    }
    const outcome = request.outcome ?? (await outcomeSoFar(id));
    takeIfUnassigned(change);
    if (request.text) write(change, { audience: 'requester', text: request.text });
    markResolved(change, outcome);
    for (const seat of ['requester', 'owner'] as const) {
      notifyAbout(change, [change.userAt(seat)], resolvedNotice(outcome, seat));
    }
  });
  return findThread(agent, id);
}

/** The requester's answer to "Was this solved?". */
export async function giveFeedback(
  caller: Caller,
  id: string,
  solved: boolean,
): Promise<ThreadView> {
  await changeThread(caller, id, (change) => {
    const { thread } = change;
    if (thread.kind !== 'ticket' || change.actorSeat?.seat !== 'requester') throw forbidden();
    if (thread.solved === solved) return;
    if (thread.status === 'open') {
      throw conflict('not_resolved', {
        en: 'This ticket is still open.',
        ar: 'ما زالت هذه التذكرة مفتوحة.',
      });
    }
    if (solved) {
      change.addStep({ type: 'solved' });
    } else {
      keepOpen(change, 'requester_wrote');
      notifyAbout(change, [thread.assigneeId], NOT_SOLVED);
    }
    thread.solved = thread.lastFeedback = solved;
  });
  return findThread(caller, id);
}

/** For an account that is being deleted: its own tickets, and its inquiries on either side. */
export async function closeThreadsOf(userId: string): Promise<void> {
  const open = await query<{ id: string }>(sql`
    SELECT t.id FROM ${THREADS_WITH_SEATS}
    WHERE s.user_id = ${userId} AND t.status = 'open' AND (s.seat = 'requester' OR t.kind = 'inquiry')
    ORDER BY t.id`);
  for (const { id } of open) {
    await changeThread(null, id, (change) => {
      if (change.thread.turn) markResolved(change, 'no_response');
      change.thread.status = 'resolved';
    });
  }
}
