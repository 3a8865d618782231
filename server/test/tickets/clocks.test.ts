import { add } from 'date-fns/add';
import { query, sql } from '../../src/config/sql';
import { reportOverdueReceipts } from '../../src/services/tickets/deadlines';
import { signInAgent, signInCustomer } from '../support/accounts';
import { act, daysAhead, reread, transferredBooking } from '../support/bookings';
import { ok } from '../support/client';
import { startTestServer } from '../support/server';
import { complain, onThread, openCase, say, storyOf, threadAs } from '../support/tickets';
import { unitOnSale } from '../support/units';

let server;
beforeAll(async () => {
  server = await startTestServer();
  server.clock.freeze(new Date());
});
afterAll(() => server.stop());

const fromNow = (duration) => add(server.clock.now(), duration).toISOString();

async function wait(duration) {
  server.clock.advance(duration);
  await server.sweep();
}

test('only a reply to the requester stops the clock, and nothing pushes it back', async () => {
  const { customer, agent, ticket } = await openCase(server);
  const replyDueAt = fromNow({ hours: 24 });
  await wait({ hours: 1 });
  await say(customer, ticket, 'Hello?');
  await say(agent, ticket, 'A note', { audience: 'internal' });
  await say(agent, ticket, 'Is it true?', { audience: 'owner' });
  expect(await threadAs(agent, ticket)).toMatchObject({ turn: 'support', replyDueAt });
  await say(agent, ticket, 'We have asked the owner');
  expect(await threadAs(agent, ticket)).toMatchObject({ turn: 'owner', replyDueAt: null });
});

test("the owner's answer brings the ticket back until an agent writes", async () => {
  const { owner, agent, ticket } = await openCase(server);
  await say(agent, ticket, 'We will ask');
  await say(agent, ticket, 'Is it true?', { audience: 'owner' });
  await wait({ hours: 2 });
  await say(owner, ticket, 'Yes, sorry');
  expect(await threadAs(agent, ticket)).toMatchObject({
    turn: 'support',
    replyDueAt: fromNow({ hours: 24 }),
  });
  await say(agent, ticket, 'The owner is sorry');
  expect((await threadAs(agent, ticket)).turn).toBe('requester');
});

test.each([
  ['the requester', 'access', 'requester', 24 * 60, 'ticket_came_back'],
  ['the owner', 'access', 'owner', 24 * 60, 'ticket_came_back'],
  ['the owner, when it is urgent,', 'safety', 'owner', 15, 'ticket_urgent'],
])('silence from %s brings it back', async (_who, topic, audience, minutes, type) => {
  const { agent, ticket } = await openCase(server, { ticket: { topic } });
  await say(agent, ticket, 'Hello');
  await say(agent, ticket, 'A question', { audience });
  await wait({ minutes: minutes - 1 });
  expect((await threadAs(agent, ticket)).turn).toBe(audience);
  await wait({ minutes: 1 });
  expect(await threadAs(agent, ticket)).toMatchObject({
    turn: 'support',
    replyDueAt: fromNow({ minutes }),
  });
  expect(ok(await agent.get('/notifications')).items).toContainEqual(
    expect.objectContaining({
      type,
      createdAt: fromNow({}),
      target: { kind: 'ticket', id: ticket.id },
    }),
  );
});

test('urgency rises by itself as the start nears, also across a restart', async () => {
  const { customer, agent, booking, ticket } = await openCase(server);
  await onThread(agent, ticket, 'resolve');
  server.clock.freeze(add(booking.start, { hours: -30 }));
  await say(customer, ticket, 'Still empty');
  server.clock.advance({ hours: 7 });
  await server.restart();
  const replyDueAt = fromNow({ hours: 1 });
  expect(await threadAs(agent, ticket)).toMatchObject({ urgency: 'high', replyDueAt });
  await wait({ hours: 20 });
  expect(await threadAs(agent, ticket)).toMatchObject({ urgency: 'urgent', replyDueAt });
});

test.each([
  ['its customer', ({ customer, booking }) => act(customer, booking, 'cancel')],
  [
    'an agent',
    ({ agent, ticket }) => onThread(agent, ticket, 'cancel-booking', { reason: 'Closed' }),
  ],
])('a booking cancelled by %s stops adding urgency', async (_who, cancel) => {
  const found = await openCase(server);
  const { agent, booking, ticket } = found;
  server.clock.freeze(add(booking.start, { hours: -2 }));
  await say(agent, ticket, 'Hello');
  expect((await threadAs(agent, ticket)).urgency).toBe('urgent');
  await cancel(found);
  await server.sweep();
  expect((await threadAs(agent, ticket)).urgency).toBe('normal');
});

test('a ticket reopened a week later gets a new due time, and the old one stays on record', async () => {
  const { customer, agent, ticket } = await openCase(server);
  await onThread(agent, ticket, 'resolve', { text: 'Done' });
  await wait({ days: 7 });
  await say(customer, ticket, 'It happened again');
  expect(await threadAs(customer, ticket)).toMatchObject({
    status: 'open',
    assigneeId: agent.user.id,
    replyDueAt: fromNow({ hours: 24 }),
  });
  const replies = await query(sql`
    SELECT owed_since, reply_due_at FROM messages WHERE thread_id = ${ticket.id} AND text = 'Done'`);
  expect(replies).toEqual([
    { owedSince: new Date(ticket.createdAt), replyDueAt: new Date(ticket.replyDueAt) },
  ]);
});

describe('a receipt left for 48 hours', () => {
  let customer, owner, booking;
  beforeEach(async () => {
    const sale = await unitOnSale(server);
    owner = sale.owner;
    customer = await signInCustomer(server);
    booking = await transferredBooking(customer, sale.unit, { day: daysAhead(server, 20) });
  });

  const complaint = async () => (await reread(customer, booking)).complaint;

  test('opens one payment complaint, even if two servers notice', async () => {
    await wait({ hours: 47, minutes: 59 });
    expect(await complaint()).toBeNull();
    server.clock.advance({ minutes: 1 });
    await Promise.all([reportOverdueReceipts(), reportOverdueReceipts()]);
    const ticket = await threadAs(customer, await complaint());
    expect(ticket).toMatchObject({
      topic: 'payment',
      urgency: 'high',
      unread: 1,
      replyDueAt: fromNow({ hours: 2 }),
    });
    await wait({ hours: 48 });
    expect(await storyOf(customer, ticket)).toEqual(['[receipt_overdue]']);
  });

  test('joins the complaint that the customer has made, even on a withdrawn booking', async () => {
    const ticket = await complain(customer, await act(customer, booking, 'cancel'));
    await wait({ hours: 48 });
    expect((await threadAs(customer, ticket)).topic).toBe('payment');
    expect(await storyOf(customer, ticket)).toEqual(['The pool is empty', '[receipt_overdue]']);
  });

  test('comes back a day after its ticket is resolved, until someone decides it', async () => {
    await wait({ hours: 48 });
    const agent = await signInAgent(server);
    const resolveAndWait = async (duration) => {
      await onThread(agent, await complaint(), 'resolve');
      await wait(duration);
      return (await complaint()).status;
    };
    expect(await resolveAndWait({ hours: 23, minutes: 59 })).toBe('resolved');
    await wait({ minutes: 1 });
    expect(await complaint()).toMatchObject({ status: 'open', turn: 'support' });

    await act(agent, booking, 'confirm');
    expect(await resolveAndWait({ hours: 48 })).toBe('resolved');
  });

  test('opens nothing if it was decided meanwhile', async () => {
    await act(owner, booking, 'confirm');
    await wait({ hours: 48 });
    expect(await complaint()).toBeNull();
  });
});
