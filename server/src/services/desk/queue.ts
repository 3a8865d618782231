import type { Page } from '@chalet/core/wire/common';
import type { DeskCounts, QueueQuery, QueueView } from '@chalet/core/wire/desk';
import { query, sql, type Sql } from '../../config/sql';
import type { Caller } from '../accounts/caller';
import type { Paging } from '../paging';
import { ALL_TICKETS, pageOfThreads, type ThreadList } from '../threads/lists';
import type { ThreadView } from '../threads/views';
import { AWAITS_APPROVAL } from '../units/approvals';
import { AWAITS_FOLLOW_UP } from './follow-ups';
import { ticketMatches } from './search';

function viewsOf(agent: Caller): Record<QueueView, Omit<ThreadList, 'name'>> {
  return {
    needs_reply: { where: sql`t.turn = 'support'`, sortBy: [sql`t.urgency`, sql`t.reply_due_at`] },
    mine: {
      where: sql`t.turn IS NOT NULL AND t.assignee_id = ${agent.id}`,
      sortBy: [
        sql`t.turn <> 'support'`,
        sql`t.urgency`,
        sql`coalesce(t.reply_due_at, t.recheck_at)`,
      ],
    },
    waiting: { where: sql`t.turn <> 'support'`, sortBy: [sql`t.urgency`, sql`t.recheck_at`] },
    resolved: {
      where: sql`t.status = 'resolved' AND t.kind = 'ticket'`,
      sortBy: [sql`t.resolved_at`],
      descending: true,
    },
  };
}

export function listQueue(
  agent: Caller,
  { q, view, ...paging }: QueueQuery & Paging,
): Promise<Page<ThreadView>> {
  const name = view ?? 'needs_reply';
  const list = q && !view ? ALL_TICKETS : { name, ...viewsOf(agent)[name] };
  return pageOfThreads(agent, list, paging, q ? ticketMatches(q) : undefined);
}

export async function countDeskWork(agent: Caller): Promise<DeskCounts> {
  const views = viewsOf(agent);
  const count = (view: QueueView): Sql =>
    sql`(SELECT count(*) FROM threads t WHERE ${views[view].where})`;
  const [counts] = await query<DeskCounts>(sql`
    SELECT ${count('needs_reply')} AS needs_reply, ${count('mine')} AS mine,
      ${count('waiting')} AS waiting,
      (SELECT count(*) FROM reviews r WHERE ${AWAITS_FOLLOW_UP}) AS follow_ups,
      (SELECT count(*) FROM units u WHERE ${AWAITS_APPROVAL}) AS approvals`);
  return counts as DeskCounts;
}
