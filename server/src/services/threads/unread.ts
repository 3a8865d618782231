import type { Badges } from '@chalet/core/wire/notifications';
import { query, queryOne, sql } from '../../config/sql';
import { publish } from '../../realtime/bus';
import { markNotificationsRead } from '../notifications/inbox';
import { isSeatOf, type SeatRecord, type Viewer } from './seats';
import { findThread, THREADS_WITH_SEATS, type ThreadView } from './views';

type UnreadThreads = Pick<Badges, 'tickets' | 'inquiries'>;

/** For an agent, only their own open tickets count. */
export async function unreadThreadCounts(viewer: Viewer): Promise<UnreadThreads> {
  const own =
    viewer.role === 'agent' ? sql`t.assignee_id = ${viewer.id} AND t.turn IS NOT NULL` : sql`true`;
  const unread = await query<Pick<ThreadView, 'kind'>>(sql`
    SELECT t.kind FROM ${THREADS_WITH_SEATS} WHERE ${isSeatOf(viewer)} AND ${own} AND s.unread > 0`);
  const tickets = unread.filter(({ kind }) => kind === 'ticket').length;
  return { tickets, inquiries: unread.length - tickets };
}

/** Reading a thread also reads the notifications that lead to it. */
export async function markThreadRead(viewer: Viewer, threadId: string): Promise<ThreadView> {
  // The desk's count is the assignee's, which a colleague who looks in must not clear.
  const isOwn =
    viewer.role === 'agent'
      ? sql`NOT EXISTS (SELECT FROM threads WHERE id = ${threadId} AND assignee_id <> ${viewer.id})`
      : sql`true`;
  const cleared = await queryOne<Pick<SeatRecord, 'userId'>>(sql`
    UPDATE thread_seats s SET unread = 0
    WHERE s.thread_id = ${threadId} AND ${isSeatOf(viewer)} AND ${isOwn} AND s.unread > 0
    RETURNING s.user_id`);
  if (cleared) publish('thread', { threadId, parties: [cleared.userId], messageIds: [] });

  const notifications = await query<{ id: string }>(sql`
    SELECT id FROM notifications
    WHERE user_id = ${viewer.id} AND read_at IS NULL AND target ->> 'id' = ${threadId}`);
  const ids = notifications.map(({ id }) => id);
  if (ids.length > 0) await markNotificationsRead(viewer.id, ids);
  return findThread(viewer, threadId);
}
