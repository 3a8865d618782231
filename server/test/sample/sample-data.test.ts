import { BOOKING_STATES } from '@chalet/core/wire/bookings';
import { addSampleData } from '../../trial/sample/sample-data';
import { signIn } from '../support/accounts';
import { ok } from '../support/client';
import { startTestServer } from '../support/server';

let server;
beforeAll(async () => {
  server = await startTestServer({ addSampleData, env: { AGENT_PHONES: undefined } });
});
afterAll(() => server.stop());

async function itemsFor(role, path, query = {}) {
  const { sampleAccounts } = ok(await server.guest.get('/config'));
  const actor = await signIn(
    server,
    sampleAccounts.find((account) => account.role === role),
  );
  return ok(await actor.get(path, { limit: 100, ...query })).items;
}

const valuesOf = (items, field) => new Set(items.map((item) => item[field]));

test('units of each category are on sale, with pictures, and one refuses the card', async () => {
  const units = await itemsFor('customer', '/units');
  expect(units).toHaveLength(23);
  expect(valuesOf(units, 'category')).toEqual(new Set(['chalet', 'pitch', 'hall']));
  expect(valuesOf(units, 'basePrice')).toContain('13.13');
  expect((await server.guest.get(units[0].photos[0])).status).toBe(200);
});

test('the sample customer has a booking in each state', async () => {
  expect(valuesOf(await itemsFor('customer', '/bookings'), 'state')).toEqual(
    new Set(BOOKING_STATES),
  );
});

test('the sample owner has a transfer and a cash request to decide', async () => {
  const waiting = await itemsFor('owner', '/bookings', { view: 'waiting' });
  expect(valuesOf(waiting, 'method')).toEqual(new Set(['transfer', 'cash']));
});

test('the sample agent has tickets of each urgency, follow-ups and an approval', async () => {
  const queue = await itemsFor('agent', '/agent/queue');
  expect(valuesOf(queue, 'urgency')).toEqual(new Set(['urgent', 'high', 'normal']));
  expect(await itemsFor('agent', '/agent/follow-ups')).toHaveLength(2);
  expect(await itemsFor('agent', '/agent/approvals')).toHaveLength(1);
});

test('a restart adds nothing', async () => {
  await server.restart();
  expect(await itemsFor('customer', '/units')).toHaveLength(23);
});
