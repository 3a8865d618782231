import type { BookingState, EndReason } from '../wire/bookings';

export interface MoveRule {
  from: readonly BookingState[];
  /** Absent where the move records something and leaves the state as it is. */
  to?: BookingState;
  endReason?: EndReason;
}

const UNCONFIRMED: readonly BookingState[] = ['pending_payment', 'awaiting_verification'];

const RULES = {
  change_method: { from: ['pending_payment'] },
  request_cash: { from: ['pending_payment'], to: 'awaiting_verification' },
  start_transfer: { from: ['pending_payment'] },
  send_receipt: { from: ['pending_payment'], to: 'awaiting_verification' },
  // A slow capture can land after the customer has turned to cash, and then pays in its place.
  capture_card: { from: [...UNCONFIRMED, 'confirmed'], to: 'confirmed' },
  verify_transfer: { from: ['awaiting_verification'], to: 'confirmed' },
  accept_cash: { from: ['awaiting_verification'], to: 'confirmed' },
  receive_cash: { from: ['confirmed', 'completed'] },
  complete: { from: ['confirmed'], to: 'completed' },
  reject: { from: ['awaiting_verification'], to: 'rejected', endReason: 'rejected' },
  expire: { from: UNCONFIRMED, to: 'cancelled', endReason: 'expired' },
  withdraw: { from: UNCONFIRMED, to: 'cancelled', endReason: 'withdrawn' },
  cancel: { from: ['confirmed'], to: 'cancelled', endReason: 'cancelled' },
  owner_fault: { from: [...UNCONFIRMED, 'confirmed'], to: 'cancelled', endReason: 'owner_fault' },
  verify_late_transfer: { from: ['cancelled'] },
  reject_late_transfer: { from: ['cancelled'] },
} satisfies Record<string, MoveRule>;

export type Move = keyof typeof RULES;

/** Everything that can happen to a booking once it exists. */
export const MOVES: Record<Move, MoveRule> = RULES;

export function canMove(state: BookingState, move: Move): boolean {
  return MOVES[move].from.includes(state);
}

export function isUnconfirmed(state: BookingState): boolean {
  return UNCONFIRMED.includes(state);
}

/** Cancelled or rejected: the stay will not happen and its slot is free. */
export function isCalledOff(state: BookingState): boolean {
  return state === 'cancelled' || state === 'rejected';
}
