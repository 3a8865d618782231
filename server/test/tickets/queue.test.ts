import { signIn, signInAgent, signInCustomer, TEST_AGENT_PHONES } from '../support/accounts';
import { ok } from '../support/client';
import { startTestServer } from '../support/server';
import { openSocket } from '../support/socket';
import {
  messagesOf,
  onThread,
  openCase,
  raiseTicket,
  say,
  storyOf,
  threadAs,
} from '../support/tickets';

let server, customer, agent;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.stop());
beforeEach(async () => {
  [customer, agent] = [await signInCustomer(server), await signInAgent(server)];
  for (const view of ['needs_reply', 'waiting']) {
    for (const id of await queue({ view })) await onThread(agent, { id }, 'resolve');
  }
});

/** Walks pages of two, so that every test also tries the cursors. */
async function queue(query = {}) {
  const { items, nextCursor } = ok(await agent.get('/agent/queue', { limit: 2, ...query }));
  const rest = nextCursor ? await queue({ ...query, cursor: nextCursor }) : [];
  return [...items.map(({ id }) => id), ...rest];
}

async function raise(...topics) {
  const tickets = [];
  for (const topic of topics) {
    tickets.push(await raiseTicket(customer, { topic }));
    server.clock.advance({ seconds: 1 });
  }
  return tickets;
}

const ids = (...tickets) => tickets.map(({ id }) => id);
const assigneeOf = async (ticket) => (await threadAs(customer, ticket)).assigneeId;
const noticeTypes = async (actor) =>
  ok(await actor.get('/notifications')).items.map(({ type }) => type);

test('each view holds its tickets, the most pressing first', async () => {
  const [old, recent, payment, safety, answered, done] = await raise(
    'access',
    'other',
    'payment',
    'safety',
    'safety',
    'other',
  );
  await say(agent, answered, 'Are you safe?');
  await onThread(agent, recent, 'assign', { assigneeId: agent.user.id });
  await onThread(agent, payment, 'assign', { assigneeId: agent.user.id });
  await onThread(agent, done, 'resolve');

  expect(await queue()).toEqual(ids(safety, payment, old, recent));
  expect(await queue({ view: 'mine' })).toEqual(ids(payment, recent, answered));
  expect(await queue({ view: 'waiting' })).toEqual(ids(answered));
  expect((await queue({ view: 'resolved' }))[0]).toBe(done.id);
  expect(ok(await agent.get('/agent/counts'))).toEqual({
    needsReply: 4,
    mine: 3,
    waiting: 1,
    followUps: 0,
    approvals: 0,
  });
});

test('a ticket is found by reference, phone, name or words, however they are typed', async () => {
  const caller = await signInCustomer(server, { name: 'أسامة الغامدي', phone: '+966551234567' });
  const { ticket, booking } = await openCase(server, {
    customer: caller,
    unit: { name: 'استراحة الأمل' },
    ticket: { text: 'البوابة مُغلقة والمسبح فارغ. Refund 100% please' },
  });
  const others = await raise('other', 'other', 'other');
  const arabicDigits = (text) => text.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit]);
  for (const q of [
    ticket.reference,
    ` ${ticket.reference.toLowerCase().replace('-', ' ')} `,
    `\u2066${arabicDigits(ticket.reference.slice(2))}\u2069`,
    booking.reference,
    ...['0551234567', '551234567', '+966 55 123 4567', '00966551234567', '٠٥٥١٢٣٤٥٦٧'],
    ...['اسامه', 'استراحه الامل', 'مسبح مغلقه', 'REFUND', '100%', '%', 'pl', 're pl', 'اس'],
  ]) {
    expect([q, await queue({ q })]).toEqual([q, [ticket.id]]);
  }
  for (const q of ['_', '\\', "'; --", 'refund tomorrow', 'fu', 'fu pl'])
    expect([q, await queue({ q })]).toEqual([q, []]);

  await onThread(agent, ticket, 'resolve');
  expect(await queue({ q: 'refund' })).toEqual([ticket.id]);
  expect(await queue({ q: 'refund', view: 'needs_reply' })).toEqual([]);
  expect(await queue({ q: 'some help', view: 'needs_reply' })).toEqual(ids(...others));
});

test('Take next gives the most pressing unassigned ticket, then nothing', async () => {
  const [normal, taken, high] = await raise('other', 'safety', 'payment');
  await onThread(agent, taken, 'assign', { assigneeId: agent.user.id });
  for (const { id } of [high, normal]) {
    expect(ok(await agent.post('/agent/queue/next'))).toMatchObject({
      id,
      assigneeId: agent.user.id,
    });
  }
  expect((await agent.post('/agent/queue/next')).status).toBe(204);
});

test('ten agents pressing Take next at once get ten different tickets', async () => {
  const tickets = await raise(...Array(10).fill('other'));
  const agents = await Promise.all(tickets.map(() => signInAgent(server)));
  const taken = (await Promise.all(agents.map((one) => one.post('/agent/queue/next')))).map(ok);
  expect(ids(...taken).sort()).toEqual(ids(...tickets).sort());
  expect(await Promise.all(taken.map(assigneeOf))).toEqual(agents.map(({ user }) => user.id));
});

test('a reply takes a ticket, which can be handed over, taken over and released', async () => {
  const [ticket] = await raise('other');
  const colleague = await signInAgent(server, { name: 'Saad' });
  await say(colleague, ticket, 'A note', { audience: 'internal' });
  expect(await assigneeOf(ticket)).toBeNull();
  await say(agent, ticket, 'Hello');
  await say(colleague, ticket, 'Hello too');
  expect(await assigneeOf(ticket)).toBe(agent.user.id);

  for (const assigneeId of [colleague.user.id, agent.user.id, agent.user.id, null]) {
    expect(await onThread(agent, ticket, 'assign', { assigneeId })).toMatchObject({ assigneeId });
  }
  expect((await messagesOf(customer, ticket)).slice(-2).map(({ step }) => step)).toEqual([
    { type: 'handed_over', to: { id: colleague.user.id, name: 'Saad' } },
    { type: 'taken' },
  ]);
  expect(await noticeTypes(colleague)).toEqual(['ticket_taken_away', 'ticket_handed_over']);
  expect(
    (await agent.post(`/threads/${ticket.id}/assign`, { assigneeId: customer.user.id })).status,
  ).toBe(400);
});

test('every agent is told once of an urgent ticket that nobody has', async () => {
  const [, urgent] = await raise('other', 'safety');
  await say(customer, urgent, 'Please hurry');
  expect(await noticeTypes(agent)).toEqual(['ticket_urgent']);
});

describe('an agent going off shift', () => {
  let owed, waiting;
  beforeEach(async () => {
    [owed, waiting] = await raise('other', 'other');
    await onThread(agent, owed, 'assign', { assigneeId: agent.user.id });
    await say(agent, waiting, 'Which gate?');
  });

  async function assigneesAfter(minutes) {
    server.clock.advance({ minutes });
    await server.sweep();
    return [await assigneeOf(owed), await assigneeOf(waiting)];
  }

  test('by signing out frees the ticket that is owed a reply', async () => {
    ok(await agent.post('/auth/sign-out'));
    expect(await assigneesAfter(0)).toEqual([null, agent.user.id]);
    const back = await signIn(server, { phone: agent.user.phone });
    expect(await storyOf(back, owed)).toEqual(['I need some help', '[taken]', '[released]']);
  });

  test('by ten idle minutes does the same, counted from the last request', async () => {
    expect(await assigneesAfter(9)).toEqual([agent.user.id, agent.user.id]);
    ok(await agent.get('/agent/counts'));
    expect(await assigneesAfter(9)).toEqual([agent.user.id, agent.user.id]);
    expect(await assigneesAfter(1)).toEqual([null, agent.user.id]);
    const colleague = await signInAgent(server);
    const { items } = ok(await colleague.get('/agent/agents'));
    expect(items.filter(({ onShift }) => onShift)).toEqual([
      { id: colleague.user.id, name: 'Reem', onShift: true },
    ]);
  });

  test('does not happen while their socket is open', async () => {
    const socket = await openSocket(server, agent);
    await assigneesAfter(6);
    expect(await assigneesAfter(6)).toEqual([agent.user.id, agent.user.id]);
    await socket.close();
  });

  test('for good frees all their tickets', async () => {
    await server.restart({
      AGENT_PHONES: TEST_AGENT_PHONES.filter((phone) => phone !== agent.user.phone).join(),
    });
    expect(await assigneesAfter(0)).toEqual([null, null]);
  });
});
