import type { Halalas } from '../money';
import type { Role } from '../wire/accounts';
import type { BookingAction, BookingState, PaymentMethod } from '../wire/bookings';
import { hasPassed } from './holds';
import { canMove, isUnconfirmed } from './moves';

/** How far a booking has come. */
export interface Progress {
  state: BookingState;
  method: PaymentMethod;
  start: Date;
  total: Halalas;
  paidBy: PaymentMethod | null;
  holdUntil: Date | null;
  transferStartedAt: Date | null;
  /** Set while a receipt is undecided. */
  verifyBy: Date | null;
}

function customerActions(booking: Progress, now: Date): BookingAction[] {
  const { state, method, transferStartedAt } = booking;
  const actions: BookingAction[] = [];
  if (state === 'pending_payment') {
    if (method === 'card') actions.push('pay');
    if (method === 'transfer' && !transferStartedAt) actions.push('start_transfer');
    if (method === 'transfer' || transferStartedAt) actions.push('send_receipt');
    actions.push('change_method');
  }
  if ((isUnconfirmed(state) || state === 'confirmed') && now < booking.start) {
    actions.push('cancel');
  }
  return actions;
}

function ownerActions({ state, method, total, paidBy, verifyBy }: Progress): BookingAction[] {
  if (state === 'awaiting_verification' || verifyBy) return ['confirm', 'reject'];
  const cashIsOwed = method === 'cash' && total > 0 && !paidBy;
  return cashIsOwed && canMove(state, 'receive_cash') ? ['cash_received'] : [];
}

function agentActions({ verifyBy }: Progress, now: Date): BookingAction[] {
  return hasPassed(verifyBy, now) ? ['confirm', 'reject'] : [];
}

const ACTIONS_BY_ROLE = { customer: customerActions, owner: ownerActions, agent: agentActions };

/** What a party may do now. The buttons shown and the requests accepted both come from here. */
export function actionsOf(booking: Progress, role: Role, now: Date): BookingAction[] {
  return hasPassed(booking.holdUntil, now) ? [] : ACTIONS_BY_ROLE[role](booking, now);
}
