import { signInCustomer } from '../support/accounts';
import { book, bookingRequest } from '../support/bookings';
import { ok } from '../support/client';
import { DAY, riyadh, useScene } from './scene';

const scene = useScene();
const ask = (server, unit, from, to = from) =>
  server.guest.get(`/units/${unit.id}/availability`, { from, to });

test('a chalet lists each date as closed, free, taken or blacked out', async () => {
  const { server, unit, customer } = await scene({ blackoutDates: ['2027-02-05'] });
  await book(customer, unit, { day: '2027-02-02', count: 2 });

  const { slots } = ok(await ask(server, unit, '2027-01-31', '2027-02-05'));
  expect(slots.map(({ status }) => status).join()).toBe('closed,free,taken,taken,free,blackout');
  expect(slots[1]).toMatchObject({
    start: riyadh('2027-02-01T16:00'),
    end: riyadh('2027-02-02T12:00'),
    free: true,
  });
});

test('23:00 to 01:00 is one booking of two hours, listed under the evening', async () => {
  const pitch = { category: 'pitch', basePrice: '100', opensAt: '16:00', closesAt: '02:00' };
  const { server, unit, customer } = await scene(pitch);
  expect((await book(customer, unit, { day: DAY, hour: 23, count: 2 })).total).toBe('200.00');

  const { slots } = ok(await ask(server, unit, DAY));
  expect(slots).toHaveLength(10);
  expect(slots.filter(({ free }) => !free).map(({ start }) => start)).toEqual([
    riyadh('2027-02-11T23:00'),
    riyadh('2027-02-12T00:00'),
  ]);
});

test('an overlap is refused, and a booking that only touches is not', async () => {
  const { server, unit, customer } = await scene({ category: 'pitch' });
  await book(customer, unit, { day: DAY, hour: 18 });
  const rival = await signInCustomer(server);
  const attempt = (time) => rival.post('/bookings', bookingRequest(unit, { day: DAY, ...time }));

  expect(await attempt({ hour: 18, count: 2 })).toMatchObject({
    status: 409,
    body: { error: { code: 'slot_taken', message: 'This time was just taken' } },
  });
  expect((await attempt({ hour: 17 })).status).toBe(201);
  expect((await attempt({ hour: 19 })).status).toBe(201);
});

test.each([
  ['2027-02-11', '2027-02-10', /cannot come before/],
  ['2027-02-11', '2027-02-30', /real date/],
  ['2027-02-11', '2999-12-31', /93 days at most/],
])('the range %s to %s is refused', async (from, to, cause) => {
  const { server, unit } = await scene({ category: 'pitch' });
  const { status, body } = await ask(server, unit, from, to);
  expect(status).toBe(400);
  expect(body.error.fields.to).toMatch(cause);
});
