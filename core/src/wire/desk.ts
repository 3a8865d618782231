import type { Language, Wording } from '../language';
import type { Money } from '../money';
import type { Day } from '../riyadh-time';
import type { ActivityEvent } from './activity';
import type { Booking } from './bookings';
import type { Contact, PageQuery, Person } from './common';
import type { Review } from './reviews';
import type { Outcome, Thread, Topic } from './threads';

export const QUEUE_VIEWS = ['needs_reply', 'mine', 'waiting', 'resolved'] as const;
export type QueueView = (typeof QUEUE_VIEWS)[number];

/** GET /agent/queue. `q` with no view searches every ticket. */
export interface QueueQuery extends PageQuery {
  view?: QueueView;
  q?: string;
}

/** GET /agent/counts */
export interface DeskCounts {
  needsReply: number;
  mine: number;
  waiting: number;
  followUps: number;
  approvals: number;
}

export type EarlierComplaint = Pick<
  Thread,
  'id' | 'reference' | 'topic' | 'status' | 'outcome' | 'unitName' | 'createdAt'
>;

/** GET /threads/:id/case */
export interface CaseFile {
  thread: Thread;
  requester: Contact & { language: Language; role: 'customer' | 'owner' };
  booking: Booking | null;
  /** What can still be given back: as a breach credit, and of the wallet part. */
  creditable: { breach: Money; walletPart: Money; total: Money } | null;
  canCancelBooking: boolean;
  log: ActivityEvent[];
  byCustomer: EarlierComplaint[];
  aboutUnit: EarlierComplaint[];
}

/** A row of GET /agent/agents. */
export interface Agent extends Person {
  onShift: boolean;
}

/** POST /threads/:id/assign: take over, hand over, or release with null. */
export interface AssignRequest {
  assigneeId: string | null;
}

/** POST /threads/:id/credit. `amount` is the breach credit; `walletPart` is given on top. */
export interface CreditRequest {
  amount: Money;
  reason: string;
  walletPart?: Money;
}

/** POST /threads/:id/resolve. POST /threads/:id/cancel-booking takes a reason. */
export interface ResolveRequest {
  outcome?: Outcome;
  text?: string;
  lastSeenId?: string;
}

/** POST /agent/replies, PUT /agent/replies/:id. The text may hold {name}, {unit} and {reference}. */
export interface SavedReplyRequest {
  title: Wording;
  text: Wording;
}

export interface SavedReply extends SavedReplyRequest {
  id: string;
}

/** A row of GET /agent/follow-ups; POST /agent/follow-ups/:id/dismiss drops it. */
export interface FollowUp extends Review {
  unitName: string;
  bookingReference: string;
  language: Language;
}

/** GET /agent/figures?days=7|30 */
export interface DeskFigures {
  open: number;
  overdue: number;
  medianFirstReplyMinutes: number | null;
  medianResolutionMinutes: number | null;
  /** Of the tickets whose requester answered "Was this solved?", from 0 to 1. */
  solvedShare: number | null;
  credited: Money;
  byDay: { day: Day; tickets: number }[];
  topTopics: { topic: Topic; complaints: number }[];
  topUnits: { unitId: string; name: string; complaints: number }[];
}
