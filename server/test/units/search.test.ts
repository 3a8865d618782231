import { signInAgent, signInCustomer, signInOwner } from '../support/accounts';
import { paidBooking } from '../support/bookings';
import { ok } from '../support/client';
import { startTestServer } from '../support/server';
import { addOffer, submitUnit, unitOnSale } from '../support/units';

const UNITS = {
  amal: { name: 'استراحة الأمل', city: 'jeddah', basePrice: 500, amenities: ['pool', 'wifi'] },
  palm: { name: 'Palm 100% Fun', basePrice: 1000, areaM2: 900, amenities: ['Pool'] },
  pitch: { name: 'Pitch_100', category: 'pitch', basePrice: 200, capacity: 22 },
  hall: { name: 'Pearl Hall', category: 'hall', city: 'jeddah', basePrice: 500, capacity: 300 },
};

let server;
const units = {};

beforeAll(async () => {
  server = await startTestServer();
  server.clock.set('2031-02-01T06:00:00Z');
  const [owner, agent] = [await signInOwner(server), await signInAgent(server)];
  for (const [key, fields] of Object.entries(UNITS)) {
    units[key] = (
      await unitOnSale(server, fields, key === 'hall' ? { agent } : { owner, agent })
    ).unit;
  }
  await submitUnit(owner);
  const { unit: hidden } = await unitOnSale(server, {}, { owner, agent });
  await addOffer(owner, hidden, 10, '2031-02-10');
  ok(await owner.post(`/units/${hidden.id}/hide`));
  for (const percent of [10, 60, 60]) await addOffer(owner, units.palm, percent, '2031-02-10');
  await addOffer(owner, units.amal, 80, '2031-02-20');

  const customer = await signInCustomer(server);
  const stay = (unit) => paidBooking(customer, unit, { day: '2031-02-02' });
  const ratings = [
    [await stay(units.amal), 5],
    [await stay(units.pitch), 3],
  ];
  server.clock.set('2031-02-10T06:00:00Z');
  await server.sweep();
  for (const [{ id }, stars] of ratings)
    ok(await customer.post('/reviews', { bookingId: id, stars }));
});
afterAll(() => server.stop());

/** Reads one unit a page, so that every search also tries its paging. */
async function found(query) {
  const keys = [];
  let cursor = '';
  do {
    const page = ok(await server.guest.get(`/units?limit=1&${encodeURI(query)}${cursor}`));
    keys.push(
      ...page.items.map(({ id }) => Object.keys(units).find((key) => units[key].id === id)),
    );
    cursor = page.nextCursor && `&cursor=${page.nextCursor}`;
  } while (cursor);
  return keys.map(String).join(' ');
}

test.each([
  ['', 'hall pitch palm amal'],
  ['category=&city=&q=&minPrice=&from=&amenities=&sort=', 'hall pitch palm amal'],
  ['sort=rating', 'amal pitch hall palm'],
  ['sort=price', 'pitch palm amal hall'],
  ['sort=price&from=2031-02-20&to=2031-02-21', 'amal pitch hall palm'],
  ['category=chalet', 'palm amal'],
  ...['Jeddah', 'jeddah', 'جدة', 'جده'].map((city) => [`city=${city}`, 'hall amal']),
  ['minPrice=400&maxPrice=400', 'palm'],
  ['minPrice=٤٠٠٫٠١', 'hall amal'],
  ['minPrice=400.01&sort=price', 'amal hall'],
  ['maxPrice=499.99&sort=price', 'pitch palm'],
  ['hasOffer=true', 'palm'],
  ['hasOffer=true&sort=price', 'palm'],
  ['hasOffer=true&from=2031-02-20', 'amal'],
  ['minArea=900', 'palm'],
  ['minRating=3', 'pitch amal'],
  ['minRating=4.5', 'amal'],
  ['capacity=٢٢', 'hall pitch'],
  ['amenities=pool', 'palm amal'],
  ['amenities=wifi, pool', 'amal'],
  ['amenities=Wi-Fi,POOL', 'amal'],
  ['amenities=pool&amenities=wifi', 'amal'],
  ['q=استراحه الامل', 'amal'],
  ['q= HALL  pearl', 'hall'],
  ['q=100%', 'palm'],
  ['q=_', 'pitch'],
  ['q=\\', ''],
  ['city=jeddah&category=pitch', ''],
])('"%s" finds: %s', async (query, expected) => {
  expect(await found(query)).toBe(expected);
});

test('one owner’s units are found by their group', async () => {
  expect(await found(`ownerGroupId=${units.hall.ownerGroupId}`)).toBe('hall');
});

test('an offer that is deepened brings its unit under a lower price, to the halala', async () => {
  const { unit, owner } = await unitOnSale(server, { basePrice: '100.05' });
  const offer = await addOffer(owner, unit, 10, '2031-02-10');
  const idsUpTo = async (maxPrice) =>
    ok(await server.guest.get('/units', { maxPrice })).items.map(({ id }) => id);
  expect(await idsUpTo('50.02')).toEqual([]);

  ok(await owner.patch(`/offers/${offer.id}`, { percentOff: 50 }));
  expect([await idsUpTo('50.01'), await idsUpTo('50.02')]).toEqual([[], [unit.id]]);
  ok(await owner.delete(`/units/${unit.id}`));
});

test('the card shows the price of the first date searched', async () => {
  const { items } = ok(await server.guest.get('/units', { q: 'الأمل', from: '2031-02-20' }));
  expect(items).toMatchObject([{ basePrice: '500.00', percentOff: 80, priceFrom: '100.00' }]);
});

test.each([
  [{ from: '2031-02-12', to: '2031-02-11' }, 'to', /before the first/],
  [{ from: '2031-03-01', to: '2031-04-01' }, 'to', /31 days/],
  [{ minPrice: 500, maxPrice: 100 }, 'maxPrice', /below the lowest/],
  [{ maxPrice: '1e3' }, 'maxPrice', /digits only/],
  [{ minRating: 6 }, 'minRating', /from 0 to 5/],
  [{ cursor: 'abc' }, 'cursor', /first page/],
])('%j is refused', async (query, field, cause) => {
  const { status, body } = await server.guest.get('/units', query);
  expect([status, body.error.fields]).toEqual([400, { [field]: expect.stringMatching(cause) }]);
});
