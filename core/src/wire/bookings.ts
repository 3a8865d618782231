import type { Money } from '../money';
import type { Day, Instant } from '../riyadh-time';
import type { Contact, PageQuery } from './common';
import type { ComplaintSummary } from './threads';
import type { CancelTier, Unit } from './units';

export const PAYMENT_METHODS = ['card', 'transfer', 'cash'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

export const BOOKING_STATES = [
  'pending_payment',
  'awaiting_verification',
  'confirmed',
  'cancelled',
  'completed',
  'rejected',
] as const;
export type BookingState = (typeof BOOKING_STATES)[number];

/** The customer has `withdrawn` before confirmation, or `cancelled` after it. */
export type EndReason = 'expired' | 'withdrawn' | 'cancelled' | 'rejected' | 'owner_fault';

export interface Slot {
  start: Instant;
  end: Instant;
  free: boolean;
  /** The date it is listed under: for an hour after midnight, the evening before. */
  day: Day;
  /** `closed` is in the past or beyond the booking horizon. */
  status: 'free' | 'taken' | 'blackout' | 'closed';
}

/** GET /units/:id/availability?from&to */
export interface Availability {
  slots: Slot[];
}

/** The unit as it was described when the booking was made. */
export type UnitSnapshot = Pick<
  Unit,
  'name' | 'category' | 'city' | 'address' | 'lat' | 'lng' | 'description' | 'amenities' | 'photos'
>;

export interface BankDetails {
  accountName: string;
  bankName: string;
  iban: string;
}

export type BookingAction =
  | 'pay'
  | 'change_method'
  | 'start_transfer'
  | 'send_receipt'
  | 'cancel'
  | 'review'
  | 'confirm'
  | 'reject'
  | 'cash_received';

/** A row of GET /bookings. */
export interface BookingSummary {
  id: string;
  reference: string;
  unitId: string;
  customerId: string;
  unit: Pick<UnitSnapshot, 'name' | 'category' | 'city'> & { photo: string | null };
  customerName: string | null;
  start: Instant;
  end: Instant;
  price: Money;
  discount: Money;
  walletUsed: Money;
  total: Money;
  method: PaymentMethod;
  paymentRef: string | null;
  receiptUrl: string | null;
  state: BookingState;
  endReason: EndReason | null;
  /** When the slot is let go unless someone acts. */
  holdUntil: Instant | null;
  /** When the owner's time to decide a receipt ends; null once it is decided. */
  verifyBy: Instant | null;
  cashReceivedAt: Instant | null;
  cancelledAt: Instant | null;
  createdAt: Instant;
}

/** GET /bookings/:id, and the answer to every act on a booking. */
export interface Booking extends BookingSummary {
  ownerGroupId: string;
  cost: Money;
  paid: Money;
  returned: Money;
  policySnapshot: string;
  cancelTiersSnapshot: CancelTier[];
  unitSnapshot: UnitSnapshot;
  /** Present once the transfer has been started. */
  bank: BankDetails | null;
  /** How the last card attempt ended, while the booking is unpaid. */
  cardProblem: 'refused' | 'no_answer' | null;
  /** The owner's or agent's words on rejecting or cancelling it. */
  endNote: string | null;
  customer: Contact;
  owner: Contact;
  reviewStars: number | null;
  complaint: ComplaintSummary | null;
  /** What the viewer can do now. */
  actions: BookingAction[];
}

/** POST /bookings */
export interface BookingRequest {
  unitId: string;
  start: Instant;
  end: Instant;
  method: PaymentMethod;
  acceptPolicy: true;
  useWallet?: boolean;
  expectedTotal?: Money;
  termsVersion?: number;
}

export const BOOKING_VIEWS = ['upcoming', 'past', 'today', 'waiting'] as const;
export type BookingView = (typeof BOOKING_VIEWS)[number];

/** GET /bookings. With no view, all of them, newest first. `waiting` is what an owner must decide. */
export interface BookingsQuery extends PageQuery {
  view?: BookingView;
}

/** POST /bookings/:id/receipt */
export interface ReceiptRequest {
  receiptUrl: string;
  paymentRef: string;
}

/** GET /bookings/:id/refund */
export interface RefundQuote {
  percent: number;
  amount: Money;
}

/** POST /bookings/:id/cancel. 409 `refund_changed` if the refund is now less. */
export interface CancelRequest {
  expectedRefund?: Money;
}
