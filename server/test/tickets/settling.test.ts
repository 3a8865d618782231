import { signInAgent, signInCustomer } from '../support/accounts';
import { balanceOf, daysAhead, fundWallet, isFree, paidBooking, reread } from '../support/bookings';
import { ok } from '../support/client';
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

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.stop());

const reason = 'The pool was empty';
const credit = (agent, ticket, sums, headers?) =>
  agent.post(`/threads/${ticket.id}/credit`, { reason, ...sums }, headers);
const caseOf = async (agent, ticket) => ok(await agent.get(`/threads/${ticket.id}/case`));
const typesIn = async (actor, path) => ok(await actor.get(path)).items.map(({ type }) => type);

test('a credit reaches the wallet, the thread and the log, and both parties are told', async () => {
  const { customer, owner, agent, ticket } = await openCase(server);
  const { items } = ok(await credit(agent, ticket, { amount: 250 }));
  expect(items).toMatchObject([
    { userId: customer.user.id, amount: '250.00', reason: 'breach_credit' },
  ]);
  expect(await balanceOf(customer)).toBe('250.00');
  expect((await messagesOf(customer, ticket)).at(-1).step).toEqual({
    type: 'credited',
    amount: '250.00',
    reason,
  });
  expect((await caseOf(agent, ticket)).log.at(-1)).toMatchObject({
    actorId: agent.user.id,
    amount: '250.00',
    text: expect.stringContaining(reason),
  });
  for (const party of [customer, owner])
    expect((await typesIn(party, '/notifications'))[0]).toBe('breach_credit');
});

test('two agents each credit 600 on a booking of 1,000: one is told that 400 is left', async () => {
  const { customer, agent, ticket } = await openCase(server);
  const agents = [agent, await signInAgent(server)];
  const answers = await Promise.all(agents.map((one) => credit(one, ticket, { amount: '600' })));
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect(answers.find(({ status }) => status === 409).body.error).toEqual({
    code: 'over_cap',
    message: expect.stringContaining('400.00'),
  });
  expect(await balanceOf(customer)).toBe('600.00');
  expect(await storyOf(customer, ticket)).toEqual(['The pool is empty', '[taken]', '[credited]']);
});

test('a credit that is sent again with its key has one effect', async () => {
  const { customer, agent, ticket } = await openCase(server);
  const send = async () =>
    ok(await credit(agent, ticket, { amount: '100' }, { 'Idempotency-Key': 'k' }));
  const [first, second] = await Promise.all([send(), send()]);
  expect([second, await send()]).toEqual([first, first]);
  expect(await balanceOf(customer)).toBe('100.00');
});

test.each(['1,250.50', '١٢٥٠٫٥٠', ' 1250.5 ', 1250.5])(
  'the amount %j is 1250.50',
  async (amount) => {
    const { agent, ticket } = await openCase(server, { booking: { count: 3 } });
    expect(ok(await credit(agent, ticket, { amount })).items[0].amount).toBe('1250.50');
  },
);

test.each([
  [{ amount: '12,5' }, { amount: /comma/ }],
  [{ amount: '10.005' }, { amount: /two decimals/ }],
  [{ amount: '-5' }, { amount: /negative/ }],
  [{ amount: '1e3' }, { amount: /digits/ }],
  [{ amount: '0' }, { amount: /above zero/ }],
  [{ amount: '5', reason: '  ' }, { reason: /only spaces/ }],
])('the credit %j is refused, naming the cause', async (request, causes) => {
  const { customer, agent, ticket } = await openCase(server);
  const [[field, cause]] = Object.entries(causes);
  expect((await credit(agent, ticket, request)).body.error.fields).toEqual({
    [field]: expect.stringMatching(cause),
  });
  expect(await balanceOf(customer)).toBe('0.00');
});

test('the wallet part can be given back too, up to the whole cost', async () => {
  const customer = await signInCustomer(server);
  await fundWallet(server, customer, '300.00');
  const { agent, ticket } = await openCase(server, { customer, booking: { useWallet: true } });
  expect((await caseOf(agent, ticket)).creditable).toEqual({
    breach: '700.00',
    walletPart: '300.00',
    total: '1000.00',
  });
  expect((await credit(agent, ticket, { amount: '700.01' })).body.error.code).toBe('over_cap');
  ok(await credit(agent, ticket, { amount: '0', walletPart: '100' }));
  expect(ok(await credit(agent, ticket, { amount: '700', walletPart: '200' })).items).toHaveLength(
    2,
  );
  expect((await messagesOf(customer, ticket)).at(-1).step.amount).toBe('900.00');
  expect((await caseOf(agent, ticket)).creditable.total).toBe('0.00');
});

test("cancelling for the owner's fault refunds all, whatever the tiers say, and only once", async () => {
  const { customer, agent, booking, ticket } = await openCase(server, {
    unit: { cancelTiers: [] },
  });
  const cancel = () => agent.post(`/threads/${ticket.id}/cancel-booking`, { reason });
  expect((await Promise.all([cancel(), cancel()])).map(({ status }) => status).sort()).toEqual([
    200, 409,
  ]);
  expect(await reread(customer, booking)).toMatchObject({
    state: 'cancelled',
    endReason: 'owner_fault',
  });
  expect([await balanceOf(customer), await isFree(server.guest, booking)]).toEqual([
    '1000.00',
    true,
  ]);
  expect((await messagesOf(customer, ticket)).at(-1).step).toEqual({
    type: 'booking_cancelled',
    amount: '1000.00',
    reason,
  });
  expect((await caseOf(agent, ticket)).canCancelBooking).toBe(false);
  expect((await onThread(agent, ticket, 'resolve')).outcome).toBe('refunded');
});

test('a ticket with no booking has a case file, but nothing to settle', async () => {
  const [customer, agent] = [
    await signInCustomer(server, { language: 'ar' }),
    await signInAgent(server),
  ];
  const ticket = await raiseTicket(customer);
  expect((await credit(agent, ticket, { amount: '5' })).body.error.code).toBe('no_booking');
  expect(await caseOf(agent, ticket)).toMatchObject({
    requester: { language: 'ar', role: 'customer' },
    booking: null,
    creditable: null,
    canCancelBooking: false,
    aboutUnit: [],
  });
});

test('the case file holds what was promised, the money, the phones and other complaints', async () => {
  const { customer, owner, agent, unit, ticket } = await openCase(server);
  const elsewhere = await openCase(server, { customer });
  const neighbour = await signInCustomer(server);
  const sameUnit = await complain(
    neighbour,
    await paidBooking(neighbour, unit, { day: daysAhead(server, 30) }),
  );
  ok(await owner.patch(`/units/${unit.id}`, { name: 'Renamed' }));
  expect(await caseOf(agent, ticket)).toMatchObject({
    thread: { id: ticket.id },
    requester: { phone: customer.user.phone },
    booking: {
      unitSnapshot: { name: 'Palm Chalet' },
      paid: '1000.00',
      owner: { phone: owner.user.phone },
    },
    creditable: { total: '1000.00' },
    canCancelBooking: true,
    byCustomer: [{ id: elsewhere.ticket.id }],
    aboutUnit: [{ id: sameUnit.id }],
  });
});

test('"not solved" reopens a ticket for the same agent, and "solved" ends it', async () => {
  const { customer, owner, agent, booking, ticket } = await openCase(server);
  const refusal = async (actor, action, body) =>
    (await actor.post(`/threads/${ticket.id}/${action}`, body)).body.error.code;
  expect(await refusal(customer, 'feedback', { solved: true })).toBe('not_resolved');
  await say(agent, ticket, 'Is it true?', { audience: 'owner' });
  await onThread(agent, ticket, 'resolve', { outcome: 'declined' });
  expect(await refusal(agent, 'resolve', {})).toBe('already_resolved');
  expect(await refusal(owner, 'feedback', { solved: false })).toBe('forbidden');
  expect((await typesIn(owner, '/notifications'))[0]).toBe('ticket_resolved');
  await say(owner, ticket, 'A late answer');
  expect((await threadAs(customer, ticket)).status).toBe('resolved');

  for (const solved of [false, false]) {
    expect(await onThread(customer, ticket, 'feedback', { solved })).toMatchObject({
      status: 'open',
      turn: 'support',
      assigneeId: agent.user.id,
    });
  }
  ok(await credit(agent, ticket, { amount: '100' }));
  expect(await onThread(agent, ticket, 'resolve')).toMatchObject({
    outcome: 'credited',
    solved: null,
    turn: null,
  });
  expect(await onThread(customer, ticket, 'feedback', { solved: true })).toMatchObject({
    status: 'resolved',
    solved: true,
  });

  expect((await storyOf(customer, ticket)).slice(1).join('')).toBe(
    '[taken][owner_asked][resolved][reopened][credited][resolved][solved]',
  );
  const log = await typesIn(customer, `/bookings/${booking.id}/activity`);
  expect(log.slice(-5)).toEqual([
    'ticket_opened',
    'ticket_resolved',
    'ticket_reopened',
    'breach_credit',
    'ticket_resolved',
  ]);
});

test('deleting an account closes its tickets and inquiries, and takes its name off them', async () => {
  const { unit, owner, agent } = await openCase(server);
  const customer = await signInCustomer(server);
  const ticket = await raiseTicket(customer);
  const inquiry = await raiseTicket(customer, { kind: 'inquiry', ownerGroupId: unit.ownerGroupId });
  ok(await customer.delete('/me', { acceptLoss: true }));
  expect(await threadAs(agent, ticket)).toMatchObject({
    status: 'resolved',
    turn: null,
    customerName: null,
  });
  expect((await messagesOf(owner, inquiry))[0].senderName).toBeNull();
  expect(
    (await owner.post(`/threads/${inquiry.id}/messages`, { text: 'Hi' })).body.error.code,
  ).toBe('account_deleted');
});
