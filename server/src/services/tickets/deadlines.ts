import { subHours } from 'date-fns/subHours';
import { now } from '../../config/clock';
import { sql } from '../../config/sql';
import { agentsOnShift } from '../accounts/presence';
import { lockBooking } from '../bookings/records';
import { IS_AGENT } from '../desk/agents';
import { sweep } from '../sweep';
import { changeThread } from '../threads/change';
import { notifyAbout } from '../threads/notices';
import { startOrJoin } from '../threads/start';
import { RECEIPT_OVERDUE } from './notices';
import { keepOpen } from './progress';

/** Such a receipt holds its slot until it is decided, so resolving its ticket must not bury it. */
const UNDECIDED_REOPENS_AFTER_HOURS = 24;

/** Raises urgency and notices silence. Any change brings a ticket's clock up to date. */
export function advanceReplyClocks(stopping?: AbortSignal): Promise<void> {
  const touch = (id: string): Promise<void> => changeThread(null, id, () => {});
  return sweep(sql`threads`, sql`recheck_at <= ${now()}`, touch, stopping);
}

function release(id: string): Promise<void> {
  return changeThread(null, id, (change) => {
    change.thread.assigneeId = null;
    change.addStep({ type: 'released' });
  });
}

export function releaseAbandonedTickets(stopping?: AbortSignal): Promise<void> {
  const abandoned = sql`
    turn IS NOT NULL AND assignee_id IS NOT NULL AND (
      turn = 'support' AND assignee_id NOT IN (${agentsOnShift()})
      OR assignee_id NOT IN (SELECT id FROM users WHERE ${IS_AGENT}))`;
  return sweep(sql`threads`, abandoned, release, stopping);
}

async function reportReceipt(bookingId: string): Promise<void> {
  const { customerId: requesterId } = await lockBooking(bookingId);
  await startOrJoin(
    null,
    { bookingId, requesterId, kind: 'ticket', ticketType: 'complaint', topic: 'payment' },
    (change) => {
      keepOpen(change, 'requester_wrote');
      change.addStep({ type: 'receipt_overdue' });
      notifyAbout(change, [requesterId], RECEIPT_OVERDUE);
    },
  );
}

/** Opens a payment complaint for each customer whose receipt the owner has left undecided. */
export function reportOverdueReceipts(stopping?: AbortSignal): Promise<void> {
  const unreported = sql`
    verify_by <= ${now()} AND NOT EXISTS (
      SELECT FROM threads t JOIN messages m ON m.thread_id = t.id
      WHERE t.booking_id = bookings.id AND t.ticket_type = 'complaint'
        AND m.step ->> 'type' = 'receipt_overdue'
        AND (t.status = 'open' OR t.resolved_at > ${subHours(now(), UNDECIDED_REOPENS_AFTER_HOURS)}))`;
  return sweep(sql`bookings`, unreported, reportReceipt, stopping);
}
