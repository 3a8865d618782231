import type { Change } from '@chalet/core/wire/socket';
import { queryOne, sql } from '../../config/sql';
import { transaction } from '../../config/transaction';
import { notFound } from '../../errors';
import { UnitModel } from '../../models/unit';
import { publishChanges } from '../../realtime/bus';
import type { Caller } from '../accounts/caller';

export function announceUnit(unitId: string, ownerId: string): void {
  const change: Change = { kind: 'unit', id: unitId };
  publishChanges([ownerId], [change]);
  publishChanges('agents', [change, { kind: 'desk' }]);
}

/**
 * Runs `work` for the unit's owner or an agent, holding the lock that a new booking also takes,
 * so that none slips in between a check and the change.
 */
export function changeUnit<Result>(
  caller: Caller,
  id: string,
  work: (unit: UnitModel, ownerId: string) => Promise<Result>,
): Promise<Result> {
  return transaction(async () => {
    const locked = await queryOne<{ userId: string }>(sql`
      SELECT g.user_id FROM units u JOIN owner_groups g ON g.id = u.owner_group_id
      WHERE u.id = ${id} AND u.deleted_at IS NULL
        AND (g.user_id = ${caller.id} OR ${caller.role === 'agent'})
      FOR NO KEY UPDATE OF u`);
    if (!locked) throw notFound();
    announceUnit(id, locked.userId);
    return work(await UnitModel.findByPk(id, { rejectOnEmpty: true }), locked.userId);
  });
}
