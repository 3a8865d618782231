import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { subHours } from 'date-fns/subHours';
import { isCalledOff } from '../booking/moves';
import type { BookingState } from '../wire/bookings';
import type { TicketType, Topic, Urgency } from '../wire/threads';

/** All that a ticket's urgency depends on, apart from the time. */
export interface TicketFacts {
  ticketType: TicketType | null;
  topic: Topic | null;
  booking: { state: BookingState; start: Date; end: Date } | null;
}

export const REPLY_ALLOWANCE_MS: Record<Urgency, number> = {
  urgent: 15 * millisecondsInMinute,
  high: 2 * millisecondsInHour,
  normal: 24 * millisecondsInHour,
};

export function isMoreUrgent(one: Urgency, other: Urgency): boolean {
  return REPLY_ALLOWANCE_MS[one] < REPLY_ALLOWANCE_MS[other];
}

function topicUrgency(topic: Topic | null): Urgency {
  if (topic === 'safety') return 'urgent';
  return topic === 'payment' ? 'high' : 'normal';
}

/** The topic of a complaint that a second one joins. Between equals, any says more than `other`. */
export function moreUrgentTopic(first: Topic, second: Topic): Topic {
  return first === 'other' || isMoreUrgent(topicUrgency(second), topicUrgency(first))
    ? second
    : first;
}

/** The urgency that the booking's times give, from each moment on. */
function bookingStages({ ticketType, booking }: TicketFacts): { from: Date; urgency: Urgency }[] {
  if (ticketType !== 'complaint' || !booking || isCalledOff(booking.state)) return [];
  return [
    { from: subHours(booking.start, 24), urgency: 'high' },
    { from: subHours(booking.start, 3), urgency: 'urgent' },
    { from: booking.end, urgency: 'normal' },
  ];
}

export function urgencyAt(facts: TicketFacts, at: Date): Urgency {
  if (facts.ticketType !== 'complaint') return 'normal';
  const byTopic = topicUrgency(facts.topic);
  const stage = bookingStages(facts)
    .filter(({ from }) => from <= at)
    .pop();
  return stage && isMoreUrgent(stage.urgency, byTopic) ? stage.urgency : byTopic;
}

export function nextUrgencyChange(facts: TicketFacts, after: Date): Date | null {
  return bookingStages(facts).find(({ from }) => from > after)?.from ?? null;
}
