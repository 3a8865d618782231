import type { Page } from '@chalet/core/wire/common';
import type { Message, MessagesQuery } from '@chalet/core/wire/threads';
import { query, queryOne, sql, type Sql } from '../../config/sql';
import { invalid } from '../../errors';
import { keyset, type Keyset, type Paging } from '../paging';
import { isReadableBy, type Viewer } from './seats';
import { findThread } from './views';

export interface MessageRecord extends Omit<Message, 'createdAt'> {
  createdAt: Date;
}

const SELECT_MESSAGES = sql`
  SELECT m.id, m.thread_id, m.sender_id, sender.name AS sender_name, m.sender_role, m.audience,
    m.text, m.photo_url, m.client_id, m.created_at,
    CASE m.step ->> 'type' WHEN 'handed_over' THEN jsonb_set_lax(m.step, '{to,name}', (
      SELECT to_jsonb(name) FROM users WHERE id = (m.step #>> '{to,id}')::uuid
    )) ELSE m.step END AS step
  FROM messages m LEFT JOIN users sender ON sender.id = m.sender_id`;

export function findMessages(ids: string[]): Promise<MessageRecord[]> {
  return query(sql`${SELECT_MESSAGES} WHERE m.id = ANY(${ids}) ORDER BY m.created_at`);
}

export function findSent(
  sender: Viewer,
  threadId: string,
  clientId: string,
): Promise<MessageRecord | undefined> {
  return queryOne(sql`${SELECT_MESSAGES}
    WHERE m.thread_id = ${threadId} AND m.sender_id = ${sender.id} AND m.client_id = ${clientId}`);
}

/** A query that finds nothing if the viewer has no such message in the thread. */
export function timeOfMessage(viewer: Viewer, threadId: string, id: string): Sql {
  return sql`
    SELECT m.created_at FROM messages m
    WHERE m.id = ${id} AND m.thread_id = ${threadId} AND ${isReadableBy(viewer)}`;
}

/** The cursor carries its direction, so a later page need not repeat `after`. */
function byTime(oldestFirst: boolean): Keyset<MessageRecord, readonly [Date, boolean]> {
  return keyset('messages', (message: MessageRecord) => [message.createdAt, oldestFirst]);
}

export async function listMessages(
  viewer: Viewer,
  threadId: string,
  { after, cursor, limit }: MessagesQuery & Paging,
): Promise<Page<MessageRecord>> {
  const [reached, oldestFirst = after !== undefined] = byTime(false).after(cursor) ?? [];
  const start = after && timeOfMessage(viewer, threadId, after);
  const range = oldestFirst
    ? sql`m.created_at > (${reached ?? start}) ORDER BY m.created_at`
    : sql`m.created_at < ${reached ?? 'infinity'} ORDER BY m.created_at DESC`;
  const rows = await query<MessageRecord>(sql`${SELECT_MESSAGES}
    WHERE m.thread_id = ${threadId} AND ${isReadableBy(viewer)} AND ${range} LIMIT ${limit + 1}`);
  if (rows.length === 0) {
    await findThread(viewer, threadId);
    if (start && !(await queryOne(start))) {
      throw invalid('after', {
        en: 'That message is not in this conversation.',
        ar: 'تلك الرسالة ليست في هذه المحادثة.',
      });
    }
  }
  return byTime(oldestFirst).page(rows, limit);
}
