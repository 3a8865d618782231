import { signInAgent, signInCustomer } from '../support/accounts';
import { act, book, daysAhead, reread } from '../support/bookings';
import { ok } from '../support/client';
import { uploadPhoto } from '../support/photos';
import { startTestServer } from '../support/server';
import {
  complain,
  messagesOf,
  onThread,
  openCase,
  raiseTicket,
  say,
  storyOf,
  threadAs,
} from '../support/tickets';
import { unitOnSale } from '../support/units';

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.stop());

const ids = (page) => ok(page).items.map(({ id }) => id);

test("acceptance check 11: a complaint reaches the queue, and the agent's reply the customer", async () => {
  const { customer, agent, booking, ticket } = await openCase(server, {
    ticket: { wanted: 'refund' },
  });
  expect(ticket).toMatchObject({
    reference: expect.stringMatching(/^T-\d{6}$/),
    bookingReference: booking.reference,
    unitName: 'Palm Chalet',
    customerName: 'Noura',
    wanted: 'refund',
    status: 'open',
    turn: 'support',
    urgency: 'normal',
    assigneeId: null,
    unread: 0,
  });
  expect(ok(await agent.get('/agent/queue')).items).toContainEqual({ ...ticket, unread: 1 });
  const { id, reference, status, turn, replyDueAt, outcome } = ticket;
  expect((await reread(customer, booking)).complaint).toEqual({
    id,
    reference,
    status,
    turn,
    replyDueAt,
    outcome,
  });

  await say(agent, ticket, 'We are on it');
  expect(await storyOf(customer, ticket)).toEqual(['The pool is empty', '[taken]', 'We are on it']);
  expect(ok(await customer.get('/threads')).items).toMatchObject([
    {
      turn: 'requester',
      replyDueAt: null,
      assigneeName: 'Reem',
      unread: 1,
      lastMessage: { text: 'We are on it' },
    },
  ]);
});

test('reading a thread clears its badge and its notifications', async () => {
  const customer = await signInCustomer(server);
  const ticket = await raiseTicket(customer);
  await say(await signInAgent(server), ticket, 'Hello');
  expect(ok(await customer.get('/badges'))).toEqual({ tickets: 1, inquiries: 0, notifications: 1 });
  expect((await onThread(customer, ticket, 'read')).unread).toBe(0);
  expect(ok(await customer.get('/badges'))).toEqual({ tickets: 0, inquiries: 0, notifications: 0 });
});

test('a second complaint joins the first, reopens it and keeps the more urgent topic', async () => {
  const { customer, agent, booking, ticket } = await openCase(server);
  await onThread(agent, ticket, 'resolve');
  const second = await complain(customer, booking, { topic: 'safety', text: 'A bare wire' });
  expect(second).toMatchObject({
    id: ticket.id,
    status: 'open',
    topic: 'safety',
    urgency: 'urgent',
    outcome: null,
  });
  expect(
    (await complain(customer, booking, { topic: 'payment', text: 'Charged twice' })).topic,
  ).toBe('safety');
  expect((await storyOf(customer, ticket)).slice(-3)).toEqual([
    '[reopened]',
    'A bare wire',
    'Charged twice',
  ]);
});

test('complaints sent at once about a withdrawn booking make one thread', async () => {
  const customer = await signInCustomer(server);
  const booking = await act(
    customer,
    await book(customer, (await unitOnSale(server)).unit),
    'cancel',
  );
  const texts = ['a', 'b', 'c', 'd', 'e'];
  const tickets = await Promise.all(texts.map((text) => complain(customer, booking, { text })));
  expect(new Set(tickets.map(({ id }) => id)).size).toBe(1);
  expect((await storyOf(customer, tickets[0])).sort()).toEqual(texts);
});

test('a ticket sent again with its Idempotency-Key is raised once', async () => {
  const customer = await signInCustomer(server);
  const request = { kind: 'ticket', ticketType: 'suggestion', text: 'Add padel courts' };
  const send = () => customer.post('/threads', request, { 'Idempotency-Key': 'once' });
  const [first, second] = await Promise.all([send(), send()]);
  expect(ok(second)).toEqual(ok(first));
  expect(ids(await customer.get('/threads'))).toEqual([first.body.id]);
});

test('five photos go with a ticket, whose words stay the preview', async () => {
  const customer = await signInCustomer(server);
  const photoUrls = await Promise.all([1, 2, 3, 4, 5].map(() => uploadPhoto(customer)));
  const ticket = await raiseTicket(customer, { photoUrls });
  expect(ticket.lastMessage.text).toBe('I need some help');
  expect((await messagesOf(customer, ticket)).map(({ photoUrl }) => photoUrl)).toEqual(photoUrls);
});

test('a refused ticket names its cause and leaves nothing behind', async () => {
  const { customer: other, booking } = await openCase(server);
  const customer = await signInCustomer(server);
  const own = await uploadPhoto(customer);
  for (const [request, status, field] of [
    [{ text: ' \n\u200f ' }, 400, 'text'],
    [{ text: '😀'.repeat(2001) }, 400, 'text'],
    [{ topic: 'noise' }, 400, 'topic'],
    [{ photoUrls: Array(6).fill(own) }, 400, 'photoUrls'],
    [{ photoUrls: [own, await uploadPhoto(other)] }, 400, 'photoUrls'],
    [{ kind: 'inquiry' }, 400, 'ownerGroupId'],
    [{ kind: 'inquiry', ownerGroupId: 'none' }, 404, undefined],
    [{ bookingId: booking.id }, 404, undefined],
  ]) {
    const answer = await customer.post('/threads', { kind: 'ticket', text: 'Hello', ...request });
    expect([answer.status, Object.keys(answer.body.error.fields ?? {})[0]]).toEqual([
      status,
      field,
    ]);
  }
  expect(ids(await customer.get('/threads'))).toEqual([]);
});

test("an owner's ticket is apart from the customer's, which an agent can open", async () => {
  const { unit, owner, agent } = await unitOnSale(server);
  const customer = await signInCustomer(server);
  const booking = await book(customer, unit, { day: daysAhead(server, 5) });
  const owners = await complain(owner, booking, { text: 'The guest broke a door' });
  expect((await customer.get(`/threads/${owners.id}`)).status).toBe(404);
  expect((await reread(customer, booking)).complaint).toBeNull();
  expect(JSON.stringify(ok(await customer.get('/activity')))).not.toContain(owners.reference);
  const toOwner = await agent.post(`/threads/${owners.id}/messages`, {
    text: 'Hi',
    audience: 'owner',
  });
  expect(toOwner.body.error.code).toBe('no_owner_to_ask');

  const opened = await raiseTicket(agent, { bookingId: booking.id, text: 'What happened?' });
  expect(await threadAs(customer, opened)).toMatchObject({
    customerId: customer.user.id,
    assigneeId: agent.user.id,
    ticketType: 'complaint',
    turn: 'requester',
    unread: 1,
  });
  expect((await complain(customer, booking)).id).toBe(opened.id);
  expect((await agent.post('/threads', { kind: 'ticket', text: 'Hi' })).status).toBe(400);
});

test('an inquiry is one thread between a customer and an owner, closed to agents', async () => {
  const { unit, owner, agent } = await unitOnSale(server);
  const customer = await signInCustomer(server);
  const { ownerGroupId } = unit;
  const ask = async (text) =>
    ok(await customer.post('/threads', { kind: 'inquiry', ownerGroupId, text }));
  const inquiry = await ask('Is the pool heated?');
  expect(inquiry).toMatchObject({
    ownerName: 'Palm Group',
    urgency: null,
    turn: null,
    replyDueAt: null,
  });
  expect(ok(await owner.get('/badges'))).toMatchObject({ inquiries: 1, tickets: 0 });
  await say(owner, inquiry, 'Yes');
  expect(ok(await customer.get('/notifications')).items[0]).toMatchObject({
    body: 'Yes',
    target: { kind: 'inquiry', id: inquiry.id },
  });
  expect((await ask('And in winter?')).id).toBe(inquiry.id);
  expect(await storyOf(owner, inquiry)).toEqual(['Is the pool heated?', 'Yes', 'And in winter?']);

  const ticket = await raiseTicket(customer);
  expect(ids(await customer.get('/threads'))).toEqual([ticket.id, inquiry.id]);
  expect(ids(await customer.get('/threads', { kind: 'inquiry', ownerGroupId }))).toEqual([
    inquiry.id,
  ]);
  expect(ids(await agent.get('/agent/queue', { q: 'heated' }))).toEqual([]);
  for (const path of ['', '/messages', '/case']) {
    expect((await agent.get(`/threads/${inquiry.id}${path}`)).status).toBe(404);
  }
});
