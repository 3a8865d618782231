import { now } from '../../config/clock';
import { query, sql } from '../../config/sql';
import { publishChanges } from '../../realtime/bus';

/** For an account that is being deleted: its units go, with its name and bank details. */
export async function closeOwnerGroup(userId: string): Promise<void> {
  await query(sql`
    UPDATE units SET status = 'hidden', deleted_at = ${now()}
    WHERE deleted_at IS NULL
      AND owner_group_id = (SELECT id FROM owner_groups WHERE user_id = ${userId})`);
  await query(sql`
    UPDATE bookings SET bank_snapshot = NULL
    WHERE owner_id = ${userId} AND bank_snapshot IS NOT NULL`);
  await query(sql`
    UPDATE owner_groups
    SET legal_name = '', description = '', commercial_reg_no = '', bank_name = '', iban = ''
    WHERE user_id = ${userId}`);
  publishChanges('agents', [{ kind: 'desk' }]);
}
