import type { Person } from '@chalet/core/wire/common';
import type { Step } from '@chalet/core/wire/threads';
import { enqueue, queryOne, sql } from '../../config/sql';
import { transaction } from '../../config/transaction';
import { invalid } from '../../errors';
import type { Caller } from '../accounts/caller';
import { IS_AGENT } from '../desk/agents';
import { changeThread } from '../threads/change';
import { notifyAbout } from '../threads/notices';
import { findThread, type ThreadView } from '../threads/views';
import { HANDED_OVER, TAKEN_AWAY } from './notices';

async function stepFor(agent: Caller, assigneeId: string | null): Promise<Step> {
  if (assigneeId === null) return { type: 'released' };
  if (assigneeId === agent.id) return { type: 'taken' };
  // The name is filled in on reading, so that it goes when the account does.
  const to = await queryOne<Person>(sql`
    SELECT id, NULL AS name FROM users WHERE id = ${assigneeId} AND ${IS_AGENT}`);
  if (!to)
    throw invalid('assigneeId', { en: 'Choose one of the agents.', ar: 'اختر أحد موظفي الدعم.' });
  return { type: 'handed_over', to };
}

/** Takes a ticket over, hands it to a colleague, or with null releases it. */
export async function assignTicket(
  agent: Caller,
  id: string,
  assigneeId: string | null,
): Promise<ThreadView> {
  await changeThread(agent, id, async (change) => {
    const { thread } = change;
    if (thread.assigneeId === assigneeId) return;
    change.addStep(await stepFor(agent, assigneeId));
    notifyAbout(change, [thread.assigneeId], TAKEN_AWAY);
    notifyAbout(change, [assigneeId], HANDED_OVER);
    thread.assigneeId = assigneeId;
  });
  return findThread(agent, id);
}

/**
 * It waits for a locked ticket, and moves on if that was taken meanwhile. Skipping locks would pass
 * over the most pressing ticket just when its customer is writing.
 */
export function takeNext(agent: Caller): Promise<ThreadView | undefined> {
  return transaction(async () => {
    // One taker at a time: two who saw the queue in different orders could deadlock.
    enqueue(sql`SELECT pg_advisory_xact_lock(hashtext('take next'))`);
    const next = await queryOne<{ id: string }>(sql`
      SELECT id FROM threads WHERE turn = 'support' AND assignee_id IS NULL
      ORDER BY urgency, reply_due_at, id LIMIT 1 FOR NO KEY UPDATE`);
    return next && assignTicket(agent, next.id, agent.id);
  });
}
