import { splitCredit } from '@chalet/core/booking/ledger';
import { toHalalas, toMoney } from '@chalet/core/money';
import fc from 'fast-check';
import { signInCustomer } from '../support/accounts';
import { bookingRequest, daysAhead, fundWallet, reread } from '../support/bookings';
import { ok } from '../support/client';
import { scriptedGateway } from '../support/gateway';
import { uploadPhoto } from '../support/photos';
import { complain } from '../support/tickets';
import { everyItem, useScene } from './scene';

const gateway = scriptedGateway();
const scene = useScene({
  adapters: { paymentGateway: gateway.adapter },
  env: { LOG_LEVEL: 'silent' },
});

const step = (kind, weight, fields) => ({
  weight,
  arbitrary: fc.record({
    kind: fc.constant(kind),
    pick: fc.constantFrom(0, 0, 0, 0, 1, 99),
    ...fields,
  }),
});
const anyMethod = fc.constantFrom('card', 'transfer', 'cash');
const anyStep = fc.oneof(
  step('book', 7, {
    days: fc.constantFrom(2, 5),
    hour: fc.integer({ min: 6, max: 23 }),
    count: fc.integer({ min: 1, max: 3 }),
    method: anyMethod,
    useWallet: fc.boolean(),
  }),
  step('pay', 5, { fate: fc.constantFrom('capture', 'refuse', 'lose_reply', 'unreachable') }),
  step('method', 1, { method: anyMethod }),
  step('transfer', 1, {}),
  step('receipt', 4, {}),
  step('confirm', 6, {}),
  step('reject', 2, {}),
  step('cash-received', 4, {}),
  step('cancel', 2, {}),
  step('credit', 3, { sum: fc.integer({ min: 1, max: 15_000 }) }),
  step('cancel-booking', 1, {}),
  step('wait', 1, { minutes: fc.constantFrom(1, 15, 25 * 60, 3 * 24 * 60), sweep: fc.boolean() }),
);
/** The steps of one round are sent at once. */
const anyRounds = fc.array(fc.array(anyStep, { minLength: 1, maxLength: 4 }), {
  minLength: 20,
  maxLength: 25,
});

async function newWorld() {
  const cast = await scene({ category: 'pitch', basePrice: '100.05' });
  const customers = [cast.customer, await signInCustomer(cast.server)];
  for (const customer of customers) {
    await fundWallet(cast.server, customer, '130.01');
    customer.receiptUrl = await uploadPhoto(customer);
  }
  return { ...cast, customers, made: [] };
}

const isUnpaid =
  (by) =>
  ({ state, method }) =>
    state === 'pending_payment' && method === by;
const awaitsOwner = ({ state, verifyBy }) => state === 'awaiting_verification' || verifyBy;
const SUITS = {
  pay: isUnpaid('card'),
  method: ({ state }) => state === 'pending_payment',
  transfer: isUnpaid('transfer'),
  receipt: isUnpaid('transfer'),
  confirm: awaitsOwner,
  reject: awaitsOwner,
  'cash-received': ({ state, method }) => state === 'confirmed' && method === 'cash',
  cancel: ({ endReason }) => !endReason,
  credit: ({ paid, bank }) => paid !== '0.00' || bank,
  'cancel-booking': ({ state }) => state === 'confirmed',
};

async function take(world, { kind, pick, ...given }) {
  const { server, owner, agent, made } = world;
  if (kind === 'wait') {
    server.clock.advance({ minutes: given.minutes });
    return given.sweep ? server.sweep() : undefined;
  }
  if (kind === 'book') {
    const customer = world.customers[pick % 2];
    const request = bookingRequest(world.unit, { ...given, day: daysAhead(server, given.days) });
    const answer = await customer.post('/bookings', request);
    if (answer.status === 201) made.unshift({ customer, booking: answer.body });
    return answer;
  }
  if (made.length === 0) return undefined;

  // Mostly a recent booking that suited the act when last seen; sometimes the newest, whatever it is.
  const suited = made.filter(({ booking }) => SUITS[kind](booking));
  const chosen = suited[pick] ?? made[0];
  const { customer, booking } = chosen;
  const body = { ...given, reason: 'Why', receiptUrl: customer.receiptUrl, paymentRef: 'FT1' };
  if (kind === 'credit') {
    const { breach, walletPart } = splitCredit(given.sum, { breach: toHalalas(booking.total) });
    Object.assign(body, { amount: toMoney(breach), walletPart: toMoney(walletPart) });
  }
  if (kind === 'credit' || kind === 'cancel-booking') {
    return agent.post(`/threads/${(await complain(customer, booking)).id}/${kind}`, body);
  }
  if (kind === 'pay') gateway.will(given.fate);
  const actor = ['confirm', 'reject', 'cash-received'].includes(kind) ? owner : customer;
  const answer = await actor.post(`/bookings/${booking.id}/${kind}`, body);
  if (answer.status === 200) chosen.booking = answer.body;
  return answer;
}

const sum = (amounts) => amounts.reduce((total, amount) => total + toHalalas(amount ?? '0'), 0);

function expectNoOverlap(bookings) {
  const standing = bookings
    .filter(({ state }) => state !== 'cancelled' && state !== 'rejected')
    .sort((a, b) => a.start.localeCompare(b.start));
  expect(standing.filter(({ start }, index) => start < standing[index - 1]?.end)).toEqual([]);
}

async function auditedBalance(customer) {
  const balance = toHalalas(ok(await customer.get('/wallet')).balance);
  const entries = await everyItem(customer, '/wallet');
  const log = await everyItem(customer, '/activity');
  expect(balance).toBeGreaterThanOrEqual(0);
  expect(sum(entries.map(({ amount }) => amount))).toBe(balance);
  expect(sum(log.map(({ data }) => data.walletChange))).toBe(balance);
  return balance;
}

async function audit({ server, unit, owner, customers, made }, wait) {
  // Any charge whose reply was lost is asked about by now.
  server.clock.advance(wait);
  await server.sweep();

  const bookings = await Promise.all(made.map(({ booking }) => reread(owner, booking)));
  expectNoOverlap(bookings);
  for (const booking of bookings) {
    expect(toHalalas(booking.returned)).toBeLessThanOrEqual(toHalalas(booking.cost));
    expect(gateway.takenFor(booking).length).toBeLessThanOrEqual(1);
  }

  // Every halala that the platform took is in a wallet or owed to the owner.
  const inWallets = (await auditedBalance(customers[0])) + (await auditedBalance(customers[1]));
  const statement = await everyItem(owner, `/owners/${unit.ownerGroupId}/statement`);
  const taken = sum(['130.01', '130.01', ...bookings.flatMap(gateway.takenFor).map(toMoney)]);
  expect(inWallets + sum(statement.map(({ owed }) => owed))).toBe(taken);
}

test('no sequence of acts overlaps two bookings, loses a halala or makes one up', async () => {
  const happened = new Set();
  const property = fc.asyncProperty(anyRounds, async (rounds) => {
    gateway.will();
    const world = await newWorld();
    for (const round of rounds) {
      const answers = await Promise.all(round.map((next) => take(world, next)));
      const faults = answers.filter(
        (answer) => answer?.status >= 500 && answer.body.error.code !== 'card_no_answer',
      );
      expect(faults).toEqual([]);
    }
    await audit(world, { minutes: 1 });
    await audit(world, { days: 7 });
    for (const { type } of await everyItem(world.owner, '/activity')) happened.add(type);
  });
  await fc.assert(property, { seed: 2027, numRuns: 20, unbiased: true, endOnFailure: true });

  // The sequences must reach the paths that move money, or the audit proves little.
  expect([...happened]).toEqual(
    expect.arrayContaining([
      'wallet_payment',
      'card_payment',
      'transfer_verified',
      'cash_received',
      'refund',
      'breach_credit',
      'booking_expired',
      'booking_rejected',
      'booking_completed',
    ]),
  );
}, 300_000);
