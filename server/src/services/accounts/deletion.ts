import type { Halalas } from '@chalet/core/money';
import { now } from '../../config/clock';
import { queryOne, sql } from '../../config/sql';
import { transaction } from '../../config/transaction';
import { conflict, unauthorized } from '../../errors';
import { takesItsSlot } from '../bookings/taken-sql';
import { dropFollowUpsOf } from '../desk/follow-ups';
import { clearNotifications } from '../notifications/inbox';
import { closeOwnerGroup } from '../owners/closing';
import { closeThreadsOf } from '../tickets/resolve';
import { balanceSql } from '../wallet/wallet';
import type { SessionHolder } from './caller';
import { endSessions } from './sessions';
import { ownAccount } from './users';

export interface Ties {
  /** By an active booking or an undecided receipt, or by a card charge that may yet be captured. */
  blocked: boolean;
  balance: Halalas;
  openTickets: number;
}

export async function tiesOf(userId: string): Promise<Ties> {
  const ties = await queryOne<Ties>(sql`
    SELECT
      EXISTS (
        SELECT FROM bookings b WHERE ${userId} IN (b.customer_id, b.owner_id)
          AND (b.verify_by IS NOT NULL OR (b.ends_at > ${now()} AND ${takesItsSlot(now())}))
      ) OR EXISTS (
        SELECT FROM card_charges c JOIN bookings b ON b.id = c.booking_id
        WHERE b.customer_id = ${userId} AND c.check_at IS NOT NULL
      ) AS blocked,
      ${balanceSql(userId)} AS balance,
      (SELECT count(*) FROM threads
       WHERE customer_id = ${userId} AND kind = 'ticket' AND status = 'open') AS open_tickets
    FROM users WHERE id = ${userId} AND deleted_at IS NULL`);
  if (!ties) throw unauthorized();
  return ties;
}

async function refuseIfTied(userId: string, acceptLoss: boolean): Promise<void> {
  const { blocked, balance, openTickets } = await tiesOf(userId);
  if (blocked) {
    throw conflict('active_bookings', {
      en: 'An account cannot be deleted while a booking is active or a payment is undecided.',
      ar: 'لا يمكن حذف الحساب وفيه حجز قائم أو دفعة لم يُبتّ فيها.',
    });
  }
  if (!acceptLoss && (balance > 0 || openTickets > 0)) {
    throw conflict('loss_not_accepted', {
      en: 'Deleting the account gives up its wallet balance and open tickets. Confirm to go on.',
      ar: 'بحذف الحساب تفقد رصيد المحفظة والتذاكر المفتوحة. أكّد للمتابعة.',
    });
  }
}

/** Forgets who the user was. Their money records and the log stay, under an id with no name. */
export function deleteAccount({ id }: SessionHolder, acceptLoss: boolean): Promise<void> {
  return transaction(async () => {
    await refuseIfTied(id, acceptLoss);
    await closeOwnerGroup(id); // Whatever the role: an agent may have been an owner.
    await closeThreadsOf(id);
    await dropFollowUpsOf(id);
    const user = await ownAccount(id, { lock: true });
    // The locks now keep new bookings out, but one may have come in since the first look.
    await refuseIfTied(id, acceptLoss);
    await user.update({ phone: null, name: null, pushToken: null, deletedAt: now() });
    await clearNotifications(id);
    await endSessions(id);
  });
}
