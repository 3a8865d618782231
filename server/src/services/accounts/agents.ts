import { settings } from '../../config/settings';
import { query, sql } from '../../config/sql';
import { transaction } from '../../config/transaction';
import { clearNotifications } from '../notifications/inbox';
import { endSessions } from './sessions';

/**
 * Brings roles in line with AGENT_PHONES. Whoever's role changes must sign in again, and the next
 * sweep frees the tickets of a former agent.
 */
export function appointAgents(): Promise<void> {
  return transaction(async () => {
    const changed = await query<{ id: string }>(sql`
      UPDATE users SET
        role = CASE role WHEN 'agent' THEN former_role ELSE 'agent' END,
        former_role = nullif(role, 'agent'),
        push_token = NULL
      WHERE (role = 'agent' AND phone <> ALL(${settings.AGENT_PHONES}))
        OR (role IS DISTINCT FROM 'agent' AND phone = ANY(${settings.AGENT_PHONES}))
      RETURNING id`);
    for (const { id } of changed) {
      await endSessions(id);
      // An agent's notifications quote other people's tickets, and notes on them.
      await clearNotifications(id);
    }
  });
}
