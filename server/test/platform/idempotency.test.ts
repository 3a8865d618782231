import { randomUUID } from 'node:crypto';
import { query, runScript, sql } from '../../src/config/sql';
import { openTransaction } from '../../src/config/transaction';
import { localPaymentGateway } from '../../trial/card-gateway';
import { newPhone, signInCustomer, signInOwner, type Actor } from '../support/accounts';
import { book, bookingRequest } from '../support/bookings';
import { ok, type Answer } from '../support/client';
import { photoForm, plainImage } from '../support/photos';
import { startTestServer, type TestServer } from '../support/server';
import { IBAN, unitOnSale, unitRequest } from '../support/units';

const charge = jest.fn(async (asked) => {
  expect(openTransaction()).toBeUndefined();
  return localPaymentGateway.charge(asked);
});

let server: TestServer;
let owner: Actor;
let key: Record<string, string>;
beforeAll(async () => {
  const adapters = { paymentGateway: { ...localPaymentGateway, charge } };
  server = await startTestServer({ adapters, env: { LOG_LEVEL: 'silent' } });
});
beforeEach(async () => {
  owner = await signInOwner(server);
  key = { 'Idempotency-Key': randomUUID() };
});
afterAll(() => server.stop());

const addUnit = (overrides = {}) => owner.post('/units', unitRequest(overrides), key);
const unitCount = async () => ok(await owner.get('/owner/units')).items.length;

/** Sends it five times at once and once more afterwards, and returns the one answer. */
async function sameEveryTime(send: () => Promise<Answer>) {
  const answers = [...(await Promise.all([1, 2, 3, 4, 5].map(() => send()))), await send()];
  const [first, ...repeats] = answers.map((answer) => [answer.status, ok(answer)]);
  for (const repeat of repeats) expect(repeat).toEqual(first);
  return first[1];
}

test('repeats make one record and return it, also after a restart', async () => {
  const unit = await sameEveryTime(addUnit);
  await server.restart();
  expect(ok(await addUnit())).toEqual(unit);
  expect(await unitCount()).toBe(1);
});

test('a repeated booking is returned, not refused as taken by itself', async () => {
  const { unit } = await unitOnSale(server);
  const customer = await signInCustomer(server);
  const request = bookingRequest(unit);
  await sameEveryTime(() => customer.post('/bookings', request, key));
  expect(ok(await customer.get('/bookings')).items).toHaveLength(1);
});

test('the order of the fields does not make it another request', async () => {
  const reversed = (record) => Object.fromEntries(Object.entries(record).reverse());
  const request = unitRequest();
  const again = reversed({ ...request, cancelTiers: request.cancelTiers.map(reversed) });
  const unit = ok(await owner.post('/units', request, key));
  expect(ok(await owner.post('/units', again, key))).toEqual(unit);
});

test('a repeat shows the record as it is now, without a party who has left', async () => {
  const { unit, owner } = await unitOnSale(server);
  const customer = await signInCustomer(server);
  const { id } = await book(customer, unit, { method: 'transfer' });
  const inquiry = { kind: 'inquiry', ownerGroupId: unit.ownerGroupId, text: 'Is it heated?' };
  const transfer = async () => ok(await customer.post(`/bookings/${id}/transfer`, {}, key));
  const ask = async () => ok(await customer.post('/threads', inquiry, { 'Idempotency-Key': 'q' }));
  expect([(await transfer()).bank.iban, (await ask()).ownerName]).toEqual([
    IBAN,
    unit.owner.legalName,
  ]);

  ok(await customer.post(`/bookings/${id}/cancel`));
  ok(await owner.delete('/me'));
  expect(await transfer()).toMatchObject({ id, state: 'cancelled', bank: null });
  expect((await ask()).ownerName).toBeNull();
});

test('a repeated payment reaches the gateway once', async () => {
  const customer = await signInCustomer(server);
  const { id } = await book(customer, (await unitOnSale(server)).unit);
  const paid = await sameEveryTime(() => customer.post(`/bookings/${id}/pay`, undefined, key));
  expect(paid.state).toBe('confirmed');
  expect(charge).toHaveBeenCalledTimes(1);
});

test('a sign-in whose reply was lost can be repeated, and its token is not stored in the clear', async () => {
  const phone = newPhone();
  ok(await server.guest.post('/auth/otp', { phone }));
  const verify = (code: string) => server.guest.post('/auth/verify', { phone, code }, key);
  const { token } = await sameEveryTime(() => verify('123456'));
  expect((await verify('654321')).status).toBe(409);
  const stored = await query<{ answer: Buffer }>(
    sql`SELECT sealed_answer AS answer FROM idempotency_keys`,
  );
  expect(stored.filter(({ answer }) => answer.includes(token))).toEqual([]);
});

test('an upload is told from another by its bytes', async () => {
  const upload = async (width: number) =>
    owner.post('/photos', photoForm(await plainImage(width).jpeg().toBuffer()), key);
  await sameEveryTime(() => upload(10));
  expect((await upload(20)).status).toBe(409);
});

test('the same key with another body is a conflict and changes nothing', async () => {
  ok(await addUnit());
  const { status, body } = await addUnit({ name: 'Another' });
  expect([status, body.error.code]).toEqual([409, 'idempotency_key_reused']);
  expect(await unitCount()).toBe(1);
});

test('a refusal does not use up the key, and users do not share keys', async () => {
  expect((await addUnit({ photos: [`/photos/${randomUUID()}`] })).status).toBe(400);
  const first = ok(await addUnit());
  owner = await signInOwner(server);
  expect(ok(await addUnit()).id).not.toBe(first.id);
});

test('work whose key cannot be stored does not happen', async () => {
  await runScript('ALTER TABLE idempotency_keys ADD CONSTRAINT broken CHECK (false) NOT VALID');
  const { status } = await addUnit();
  await runScript('ALTER TABLE idempotency_keys DROP CONSTRAINT broken');
  expect([status, await unitCount()]).toEqual([500, 0]);
});

test('keys and codes are cleared away after a day', async () => {
  ok(await addUnit());
  server.clock.advance({ hours: 25 });
  await server.sweep();
  const left = sql`SELECT FROM idempotency_keys UNION ALL SELECT FROM sign_in_codes`;
  expect(await query(left)).toEqual([]);
});
