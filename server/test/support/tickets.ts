import { signInCustomer } from './accounts';
import { daysAhead, paidBooking } from './bookings';
import { ok } from './client';
import { unitOnSale } from './units';

export async function raiseTicket(actor, request = {}) {
  return ok(await actor.post('/threads', { kind: 'ticket', text: 'I need some help', ...request }));
}

export function complain(actor, booking, request = {}) {
  const complaint = {
    ticketType: 'complaint',
    topic: 'not_as_described',
    text: 'The pool is empty',
  };
  return raiseTicket(actor, { ...complaint, bookingId: booking.id, ...request });
}

/** A new customer's complaint about a card booking of 1,000.00 that starts in ten days. */
export async function openCase(
  server,
  { unit: unitRequest, booking: order, ticket: request, ...people } = {},
) {
  const { unit, owner, agent } = await unitOnSale(server, unitRequest, people);
  const customer = people.customer ?? (await signInCustomer(server));
  const booking = await paidBooking(customer, unit, {
    day: daysAhead(server, 10),
    count: 2,
    ...order,
  });
  return {
    unit,
    owner,
    agent,
    customer,
    booking,
    ticket: await complain(customer, booking, request),
  };
}

/** POST /threads/:id/<action>, which must succeed. */
export async function onThread(actor, thread, action, body = {}) {
  return ok(await actor.post(`/threads/${thread.id}/${action}`, body));
}

export function say(actor, thread, text, request = {}) {
  return onThread(actor, thread, 'messages', { text, ...request });
}

export async function threadAs(actor, thread) {
  return ok(await actor.get(`/threads/${thread.id}`));
}

/** Oldest first. */
export async function messagesOf(actor, thread) {
  return ok(await actor.get(`/threads/${thread.id}/messages`, { limit: 100 })).items.reverse();
}

/** Each message as its text, and each step as its type in brackets. */
export async function storyOf(actor, thread) {
  return (await messagesOf(actor, thread)).map(({ text, step }) =>
    step ? `[${step.type}]` : text,
  );
}
