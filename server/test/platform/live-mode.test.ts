import { loadAdapters } from '../../src/adapters/adapters';
import { query, sql } from '../../src/config/sql';
import { newPhone, TEST_AGENT_PHONES } from '../support/accounts';
import { book, bookingRequest, paidBooking, reread } from '../support/bookings';
import { ok } from '../support/client';
import { startProvider, type Provider } from '../support/provider';
import { startTestServer, type TestServer } from '../support/server';
import { unitOnSale } from '../support/units';

let provider: Provider;
let server: TestServer;
beforeAll(async () => {
  provider = await startProvider();
  Object.assign(process.env, provider.env);
  const env = { ...provider.env, RATE_LIMIT_FACTOR: '1', LOG_LEVEL: 'silent' };
  server = await startTestServer({ live: true, env });
});
afterAll(async () => {
  await server.stop();
  provider.stop();
});

const askForCode = (phone: string) => server.guest.post('/auth/otp', { phone });

async function unitAndCustomer() {
  const owner = await provider.signIn(server, 'owner');
  const agent = await provider.signIn(server, undefined, TEST_AGENT_PHONES[0]);
  const { unit } = await unitOnSale(server, {}, { owner, agent });
  return { unit, customer: await provider.signIn(server, 'customer') };
}

test('nothing of the trial is on offer', async () => {
  expect(ok(await server.guest.get('/config'))).toEqual({
    mode: 'live',
    cardPayments: true,
    devicePush: true,
    trialCode: null,
    sampleAccounts: [],
  });
});

test('a number gets 5 random codes in 15 minutes, stored hashed, and a restart resets nothing', async () => {
  const phone = newPhone();
  const codes = new Set<string>();
  for (let n = 0; n < 5; n++) {
    ok(await askForCode(phone));
    codes.add(provider.codeFor(phone));
  }
  expect(codes.size).toBeGreaterThan(1);
  const [{ codeHash }] = await query<{ codeHash: Buffer }>(sql`
    SELECT code_hash FROM sign_in_codes WHERE phone = ${phone}`);
  expect(codeHash.includes(provider.codeFor(phone))).toBe(false);

  await server.restart();
  expect((await askForCode(phone)).status).toBe(429);
  expect(provider.texts.filter(({ to }) => to === phone)).toHaveLength(5);
  expect((await askForCode(newPhone())).status).toBe(200);
  server.clock.advance({ minutes: 15 });
  expect((await askForCode(phone)).status).toBe(200);
});

test('the example module charges a card and pushes to the device', async () => {
  const { unit, customer } = await unitAndCustomer();
  ok(await customer.post('/push/register', { token: 'device-1' }));
  const { id, state } = await paidBooking(customer, unit);
  await server.sweep();

  expect(state).toBe('confirmed');
  expect([...provider.payments.values()]).toContainEqual(
    expect.objectContaining({ customer: customer.user.id, halalas: 50_000 }),
  );
  expect(provider.pushes).toContainEqual(
    expect.objectContaining({ token: 'device-1', data: { kind: 'booking', id } }),
  );
});

test('the example module finds a capture whose answer was lost', async () => {
  const { unit, customer } = await unitAndCustomer();
  const booking = await book(customer, unit);
  provider.faults.push('fail');
  expect((await customer.post(`/bookings/${booking.id}/pay`)).status).toBe(503);
  server.clock.advance({ minutes: 1 });
  await server.sweep();
  expect((await reread(customer, booking)).state).toBe('confirmed');
});

test('with no gateway, card is not offered', async () => {
  const { unit, customer } = await unitAndCustomer();
  await loadAdapters({ paymentGateway: undefined });
  const { cardPayments } = ok(await server.guest.get('/config'));
  const { body } = await customer.post('/bookings', bookingRequest(unit));
  await loadAdapters();
  expect([cardPayments, body.error.code]).toEqual([false, 'method_unavailable']);
});

test.each(['fail', 'hang'] as const)(
  'a code sender that does %s gives a retryable error',
  async (fault) => {
    await server.restart({ ADAPTER_TIMEOUT_MS: '1000' });
    const phone = newPhone();
    provider.faults.push(fault);
    const { status, body } = await askForCode(phone);
    expect([status, body.error.code]).toEqual([503, 'code_not_sent']);
    await server.restart();
    expect((await provider.signIn(server, 'customer', phone)).user.phone).toBe(phone);
  },
);
