import { subMinutes } from 'date-fns/subMinutes';
import { subSeconds } from 'date-fns/subSeconds';
import { now } from '../../config/clock';
import { query, sql, type Sql } from '../../config/sql';

const OFF_SHIFT_AFTER_MINUTES = 10;
const SEEN_PRECISION_SECONDS = 15;

/** A subquery: the ids of agents who are signed in, and were connected or active just now. */
export function agentsOnShift(): Sql {
  return sql`
    SELECT agent.id FROM users agent
    WHERE agent.role = 'agent' AND EXISTS (
      SELECT FROM sessions
      WHERE user_id = agent.id AND last_seen_at > ${subMinutes(now(), OFF_SHIFT_AFTER_MINUTES)})`;
}

/** A sighting newer than this is not written again, which spares a write on most requests. */
export function recentlySeenFrom(): Date {
  return subSeconds(now(), SEEN_PRECISION_SECONDS);
}

export async function markSeen(sessionIds: string[]): Promise<void> {
  await query(sql`
    UPDATE sessions SET last_seen_at = ${now()}
    WHERE id = ANY(${sessionIds}) AND last_seen_at < ${recentlySeenFrom()}`);
}
