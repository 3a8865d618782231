import { query, queryOne, sql } from '../../src/config/sql';
import { BATCH_SIZE } from '../../src/services/units/broadcasts';
import { signInCustomer } from '../support/accounts';
import { daysAhead, noticesAbout } from '../support/bookings';
import { ok } from '../support/client';
import { eventually } from '../support/eventually';
import { startTestServer } from '../support/server';
import { addOffer, submitUnit, unitOnSale } from '../support/units';

let server;

beforeAll(async () => {
  server = await startTestServer();
  server.clock.set('2031-02-10T06:00:00Z');
});
afterAll(() => server.stop());

async function customerWith(toggles = {}) {
  const customer = await signInCustomer(server);
  ok(await customer.patch('/me', { name: 'Sara', ...toggles }));
  return customer;
}

async function heard(customer, unit) {
  await server.sweep();
  return (await noticesAbout(customer, unit)).map(({ type }) => type);
}

test('news of a unit and of its offer each honour their own toggle', async () => {
  const everything = await customerWith();
  const noUnits = await customerWith({ notifyNewUnits: false });
  const noOffers = await customerWith({ notifyOffers: false });
  const { unit, owner, agent } = await unitOnSale(server);
  await addOffer(owner, unit, 20, daysAhead(server, 3));

  expect(await heard(everything, unit)).toEqual(['new_unit', 'offer']);
  expect(await heard(noUnits, unit)).toEqual(['offer']);
  expect(await heard(noOffers, unit)).toEqual(['new_unit']);
  expect(await heard(agent, unit)).toEqual([]);
});

test('it is worded in the reader’s language, with the name as typed', async () => {
  const customer = await signInCustomer(server, { language: 'ar' });
  const name = "<b>x</b> {{name}} $t(a) '; --";
  const { unit, owner } = await unitOnSale(server, { name, city: 'abha' });
  await addOffer(owner, unit, 15, '2031-02-12', '2031-03-01');
  await server.sweep();
  expect(await noticesAbout(customer, unit)).toMatchObject([
    { title: 'شاليه جديد في أبها', body: expect.stringContaining(name) },
    {
      title: expect.stringContaining(name),
      body: expect.stringContaining('من 12 فبراير إلى 1 مارس'),
    },
  ]);
});

test('showing a hidden unit is no news, nor is an offer on one that is not on sale', async () => {
  const customer = await customerWith();
  const { unit, owner } = await unitOnSale(server);
  const pending = await submitUnit(owner);
  await addOffer(owner, pending, 20, daysAhead(server, 3));
  ok(await owner.post(`/units/${unit.id}/hide`));
  server.clock.advance({ days: 2 });
  ok(await owner.post(`/units/${unit.id}/show`));

  expect(await heard(customer, unit)).toEqual(['new_unit']);
  expect(await heard(customer, pending)).toEqual([]);
});

test('one unit’s offers notify at most once a day', async () => {
  const { unit, owner } = await unitOnSale(server);
  const customer = await customerWith();
  const heardAfter = async (hours) => {
    server.clock.advance({ hours });
    await addOffer(owner, unit, 10, daysAhead(server, 5));
    return (await heard(customer, unit)).length;
  };
  expect([await heardAfter(0), await heardAfter(23), await heardAfter(1)]).toEqual([1, 1, 2]);
});

test('news cut short by a restart still reaches every customer, once', async () => {
  const crowd = BATCH_SIZE * 12 + 1;
  await query(sql`
    INSERT INTO users (id, phone, name, role, created_at)
    SELECT gen_random_uuid(), '+966' || 400000000 + n, 'Crowd', 'customer', ${server.clock.now()}
    FROM generate_series(1, ${crowd}) AS n`);
  const { unit } = await unitOnSale(server);
  await server.restart();

  const reached = await queryOne(sql`
    SELECT count(*) AS notices, count(DISTINCT user_id) AS readers
    FROM notifications n JOIN users ON users.id = n.user_id
    WHERE users.name = 'Crowd' AND n.target->>'id' = ${unit.id}`);
  expect(reached).toEqual({ notices: crowd, readers: crowd });
});

test('news is cleared after 30 days, and other notifications stay', async () => {
  const customer = await customerWith();
  const { unit, owner } = await unitOnSale(server);
  expect(await heard(customer, unit)).toEqual(['new_unit']);
  server.clock.advance({ days: 29 });
  expect(await heard(customer, unit)).toEqual(['new_unit']);
  server.clock.advance({ days: 2 });
  await eventually('the news to go', async () => (await heard(customer, unit)).length === 0);
  expect(await heard(owner, unit)).toEqual(['unit_approved']);
});
