import { eachDay } from '@chalet/core/riyadh-time';
import { signInCustomer } from '../support/accounts';
import { act, book, paidBooking } from '../support/bookings';
import { ok } from '../support/client';
import { startTestServer } from '../support/server';
import { unitOnSale } from '../support/units';

const feb = (day) => `2031-02-${day}`;

let server, units;

beforeAll(async () => {
  server = await startTestServer();
  server.clock.set('2031-02-10T09:00:00+03:00');
  const customer = await signInCustomer(server);
  const onSale = async (fields) => (await unitOnSale(server, fields)).unit;
  const chalet = await onSale({ name: 'chalet', blackoutDates: [feb(17)] });
  const hall = await onSale({
    name: 'hall',
    category: 'hall',
    opensAt: '20:00',
    closesAt: '20:00',
  });
  const pitch = await onSale({
    name: 'pitch',
    category: 'pitch',
    opensAt: '22:00',
    closesAt: '02:00',
    blackoutDates: [feb(18)],
  });
  units = [pitch, hall, chalet];

  await paidBooking(customer, chalet, { day: feb(12), count: 2 });
  await act(customer, await paidBooking(customer, chalet, { day: feb(15) }), 'cancel');
  await book(customer, hall, { day: feb(16) });
  for (const [day, hour, count] of [
    [10, 24, 2],
    [12, 22, 3],
    [14, 22, 1],
    [14, 23, 3],
  ]) {
    await paidBooking(customer, pitch, { day: feb(day), hour, count });
  }
});
afterAll(() => server.stop());

async function free(from, to?) {
  return ok(await server.guest.get('/units', { from, to }))
    .items.map(({ name }) => name)
    .join(' ');
}

test.each([
  ['a booked chalet, and a pitch with one hour left', 12, 12, 'pitch hall'],
  ['a chalet’s check-out day, and a full pitch', 14, 14, 'hall chalet'],
  ['a range in which one date is taken', 11, 15, 'hall'],
  ['a cancelled booking', 15, 15, 'pitch hall chalet'],
  ['a hold', 16, 16, 'pitch chalet'],
  ['blackouts', 17, 18, 'hall'],
])('the date filter minds %s', async (_case, from, to, expected) => {
  expect(await free(feb(from), feb(to))).toBe(expected);
});

test('nothing is free in the past or beyond the booking horizon', async () => {
  expect([await free('2031-02-09'), await free('2032-08-11')]).toEqual(['', '']);
  expect(await free('2032-08-10')).toBe('pitch hall chalet');
});

test.each(['10T16:00:00', '10T16:00:01', '10T23:00:00', '10T23:00:01', '13T00:30:00'])(
  'at %s, search agrees with each unit’s schedule on every range',
  async (moment) => {
    server.clock.freeze(`${feb(moment)}+03:00`);
    const days = eachDay(feb(10), feb(18));
    const freeDays = new Map();
    for (const { id, name } of units) {
      const { slots } = ok(
        await server.guest.get(`/units/${id}/availability`, { from: feb(10), to: feb(18) }),
      );
      freeDays.set(name, new Set(slots.filter((slot) => slot.free).map(({ day }) => day)));
    }
    for (const [index, from] of days.entries()) {
      for (const to of days.slice(index)) {
        const names = [...freeDays.keys()].filter((name) =>
          eachDay(from, to).every((day) => freeDays.get(name).has(day)),
        );
        expect([from, to, await free(from, to)]).toEqual([from, to, names.join(' ')]);
      }
    }
  },
);
