import type { Page } from '@chalet/core/wire/common';
import { NIL } from 'uuid';
import { now } from '../../config/clock';
import { sql } from '../../config/sql';
import { conflict, type ApiError } from '../../errors';
import { OwnerGroupModel } from '../../models/owner-group';
import type { Caller } from '../accounts/caller';
import { notify } from '../notifications/notify';
import { keyset, type Paging } from '../paging';
import { queueBroadcast } from './broadcasts';
import { changeUnit } from './change';
import { approvedNotice, sentBackNotice } from './notices';
import { readUnit, selectUnits, type UnitRow } from './read';

/** True of a unit `u` that an agent has yet to decide. */
export const AWAITS_APPROVAL = sql`u.status = 'pending' AND u.sent_back_reason IS NULL`;

const approvals = keyset('approvals', (unit: UnitRow) => [unit.id]);

/** Oldest first. */
export async function listApprovals({ cursor, limit }: Paging): Promise<Page<UnitRow>> {
  const [after] = approvals.after(cursor) ?? [NIL];
  const units = await selectUnits(
    sql`WHERE ${AWAITS_APPROVAL} AND u.id > ${after} ORDER BY u.id LIMIT ${limit + 1}`,
  );
  return approvals.page(units, limit);
}

function notPending(): ApiError {
  return conflict('not_pending', {
    en: 'This unit is no longer waiting for approval.',
    ar: 'هذه الوحدة لم تعد بانتظار الاعتماد.',
  });
}

/** Also verifies the owner. Approving a unit that is already on sale changes nothing. */
export function approveUnit(agent: Caller, id: string): Promise<UnitRow> {
  return changeUnit(agent, id, async (unit, ownerId) => {
    if (unit.status === 'hidden') throw notPending();
    if (unit.status === 'pending') {
      await unit.update({ status: 'active', approvedAt: now(), sentBackReason: null });
      await OwnerGroupModel.update({ verified: true }, { where: { id: unit.ownerGroupId } });
      notify([ownerId], approvedNotice(unit));
      queueBroadcast(id, null);
    }
    return readUnit(agent, id);
  });
}

export function sendUnitBack(agent: Caller, id: string, reason: string): Promise<UnitRow> {
  return changeUnit(agent, id, async (unit, ownerId) => {
    if (unit.status !== 'pending' || unit.sentBackReason !== null) throw notPending();
    await unit.update({ sentBackReason: reason });
    notify([ownerId], sentBackNotice(unit, reason));
    return readUnit(agent, id);
  });
}
