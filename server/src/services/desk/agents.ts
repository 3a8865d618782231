import type { Agent } from '@chalet/core/wire/desk';
import { query, sql } from '../../config/sql';
import { agentsOnShift } from '../accounts/presence';

/** A condition on `users`. */
export const IS_AGENT = sql`role = 'agent' AND deleted_at IS NULL`;

export function listAgents(): Promise<Agent[]> {
  return query(sql`
    SELECT id, name, id IN (${agentsOnShift()}) AS on_shift FROM users
    WHERE ${IS_AGENT} ORDER BY on_shift DESC, name, id`);
}
