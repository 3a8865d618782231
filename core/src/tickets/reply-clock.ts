import { addMilliseconds } from 'date-fns/addMilliseconds';
import { addMinutes } from 'date-fns/addMinutes';
import { minutesInDay } from 'date-fns/constants';
import { min } from 'date-fns/min';
import type { Turn, Urgency } from '../wire/threads';
import {
  isMoreUrgent,
  nextUrgencyChange,
  REPLY_ALLOWANCE_MS,
  urgencyAt,
  type TicketFacts,
} from './urgency';

/** Who is waiting for whom on a ticket, and until when. */
export interface ReplyClock {
  /** Null while the ticket is resolved. */
  turn: Turn | null;
  urgency: Urgency;
  requesterUnanswered: boolean;
  /** Since when an answer has been awaited from each party. */
  requesterAskedAt: Date | null;
  ownerAskedAt: Date | null;
  /** Both are set exactly while it is support's turn. */
  owedSince: Date | null;
  replyDueAt: Date | null;
  /** The next moment at which time alone can change any of this. */
  recheckAt: Date | null;
}

/** An internal note is not among them: it changes nothing. */
export type ClockEvent =
  | 'requester_wrote'
  | 'owner_wrote'
  | 'agent_replied'
  | 'agent_asked_owner'
  | 'agent_opened'
  | 'resolved';

export const STOPPED_CLOCK: ReplyClock = {
  turn: null,
  urgency: 'normal',
  requesterUnanswered: false,
  requesterAskedAt: null,
  ownerAskedAt: null,
  owedSince: null,
  replyDueAt: null,
  recheckAt: null,
};

const NOTHING_OWED = { owedSince: null, replyDueAt: null };
const URGENT_OWNER_SILENCE_MINUTES = 15;

function silenceEndsAt(clock: ReplyClock, urgency: Urgency): Date | null {
  const askedAt = clock.ownerAskedAt ?? clock.requesterAskedAt;
  const hurried = clock.ownerAskedAt !== null && urgency === 'urgent';
  return askedAt && addMinutes(askedAt, hurried ? URGENT_OWNER_SILENCE_MINUTES : minutesInDay);
}

function owing(clock: ReplyClock, facts: TicketFacts, at: Date): ReplyClock {
  const current = urgencyAt(facts, at);
  const urgency =
    clock.replyDueAt && isMoreUrgent(clock.urgency, current) ? clock.urgency : current;
  const dueFromNow = addMilliseconds(at, REPLY_ALLOWANCE_MS[urgency]);
  return {
    ...clock,
    turn: 'support',
    urgency,
    owedSince: clock.owedSince ?? at,
    replyDueAt: min([clock.replyDueAt ?? dueFromNow, dueFromNow]),
    recheckAt: nextUrgencyChange(facts, at),
  };
}

/** Works out the turn, urgency and due time of an open ticket at one moment. */
function reckon(clock: ReplyClock, facts: TicketFacts, at: Date): ReplyClock {
  const urgency = urgencyAt(facts, at);
  const silenceEnd = silenceEndsAt(clock, urgency);
  if (clock.owedSince || !silenceEnd || silenceEnd <= at) return owing(clock, facts, at);
  return {
    ...clock,
    turn: clock.ownerAskedAt ? 'owner' : 'requester',
    urgency,
    recheckAt: min([silenceEnd, nextUrgencyChange(facts, at) ?? silenceEnd]),
  };
}

/** Replays each moment that has passed, so the result does not depend on when anyone looks. */
export function clockAt(clock: ReplyClock, facts: TicketFacts, at: Date): ReplyClock {
  return clock.recheckAt && clock.recheckAt <= at
    ? clockAt(reckon(clock, facts, clock.recheckAt), facts, at)
    : clock;
}

function changeBy(event: ClockEvent, clock: ReplyClock, at: Date): Partial<ReplyClock> {
  const owedSince = clock.owedSince ?? at;
  if (event === 'requester_wrote') return { owedSince, requesterUnanswered: true };
  if (event === 'owner_wrote') return { owedSince, ownerAskedAt: null };
  // Only an owner whose silence has run out gets a new wait, or the ticket would come straight back.
  const ownerSilenceEnd = clock.ownerAskedAt && silenceEndsAt(clock, clock.urgency);
  const ownerAskedAt = ownerSilenceEnd && ownerSilenceEnd <= at ? at : clock.ownerAskedAt;
  return event === 'agent_asked_owner'
    ? { ownerAskedAt: ownerAskedAt ?? at, ...(clock.requesterUnanswered ? {} : NOTHING_OWED) }
    : { ...NOTHING_OWED, requesterUnanswered: false, requesterAskedAt: at, ownerAskedAt };
}

export function clockAfter(
  event: ClockEvent,
  before: ReplyClock,
  facts: TicketFacts,
  at: Date,
): ReplyClock {
  const clock = clockAt(before, facts, at);
  if (event === 'resolved') return { ...STOPPED_CLOCK, urgency: clock.urgency };
  const opens = event === 'requester_wrote' || event === 'agent_opened';
  if (clock.turn === null && !opens) return clock;
  return reckon({ ...clock, ...changeBy(event, clock, at) }, facts, at);
}
