import type { Money } from '../money';
import type { Instant } from '../riyadh-time';
import type { Role } from './accounts';
import type { PageQuery, Person } from './common';

export const THREAD_KINDS = ['inquiry', 'ticket'] as const;
export type ThreadKind = (typeof THREAD_KINDS)[number];
export const TICKET_TYPES = ['complaint', 'suggestion', 'question'] as const;
export type TicketType = (typeof TICKET_TYPES)[number];
export const TOPICS = [
  'access',
  'not_as_described',
  'cleanliness',
  'safety',
  'payment',
  'other',
] as const;
export type Topic = (typeof TOPICS)[number];
export const WANTS = ['fix', 'refund', 'heard'] as const;
export type Wanted = (typeof WANTS)[number];
export const OUTCOMES = [
  'fixed',
  'credited',
  'refunded',
  'answered',
  'declined',
  'no_response',
] as const;
export type Outcome = (typeof OUTCOMES)[number];
export const AUDIENCES = ['requester', 'owner', 'internal'] as const;
export type Audience = (typeof AUDIENCES)[number];
export type Urgency = 'urgent' | 'high' | 'normal';
export type Turn = 'support' | 'owner' | 'requester';

/** GET /threads/:id, as far as the viewer may know it. Ticket fields are null on an inquiry. */
export interface Thread {
  id: string;
  reference: string;
  kind: ThreadKind;
  /** Who raised it: a customer, or an owner with a ticket of their own. */
  customerId: string;
  customerName: string | null;
  ownerGroupId: string | null;
  ownerName: string | null;
  bookingId: string | null;
  bookingReference: string | null;
  unitName: string | null;
  ticketType: TicketType | null;
  topic: Topic | null;
  wanted: Wanted | null;
  status: 'open' | 'resolved';
  urgency: Urgency | null;
  turn: Turn | null;
  replyDueAt: Instant | null;
  assigneeId: string | null;
  assigneeName: string | null;
  outcome: Outcome | null;
  /** The requester's answer to "Was this solved?"; null until given. */
  solved: boolean | null;
  lastMessage: Pick<Message, 'id' | 'text' | 'photoUrl' | 'senderId'> | null;
  unread: number;
  lastAt: Instant;
  createdAt: Instant;
}

export type ComplaintSummary = Pick<
  Thread,
  'id' | 'reference' | 'status' | 'turn' | 'replyDueAt' | 'outcome'
>;

/** A step of the case, shown between the messages. */
export type Step =
  | { type: 'taken' | 'released' | 'owner_asked' | 'reopened' | 'solved' | 'receipt_overdue' }
  | { type: 'handed_over'; to: Person }
  | { type: 'credited' | 'booking_cancelled'; amount: Money; reason: string }
  | { type: 'resolved'; outcome: Outcome };

export interface Message {
  id: string;
  threadId: string;
  senderId: string | null;
  senderName: string | null;
  senderRole: Role | null;
  audience: Audience;
  text: string;
  photoUrl: string | null;
  /** Set on a step, whose sender is the person who took it. */
  step: Step | null;
  clientId: string | null;
  /** Rises strictly within a thread, so it gives the order. */
  createdAt: Instant;
}

/** GET /threads, latest first. */
export interface ThreadsQuery extends PageQuery {
  kind?: ThreadKind;
  ownerGroupId?: string;
}

/** POST /threads. An agent may send it to open a booking's complaint. */
export interface ThreadRequest {
  kind: ThreadKind;
  text: string;
  ticketType?: TicketType;
  bookingId?: string;
  ownerGroupId?: string;
  topic?: Topic;
  wanted?: Wanted;
  photoUrls?: string[];
}

/** GET /threads/:id/messages: newest first, or with `after` the later ones, oldest first. */
export interface MessagesQuery extends PageQuery {
  after?: string;
}

/** POST /threads/:id/messages. POST /threads/:id/read clears the caller's unread count. */
export interface MessageRequest {
  text?: string;
  photoUrl?: string;
  audience?: Audience;
  clientId?: string;
  lastSeenId?: string;
}

/** POST /threads/:id/feedback */
export interface FeedbackRequest {
  solved: boolean;
}
