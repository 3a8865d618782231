import { UNIT_LIMITS } from '@chalet/core/input/unit';
import { signInOwner } from '../support/accounts';
import { daysAhead } from '../support/bookings';
import { ok } from '../support/client';
import { startTestServer } from '../support/server';
import { addOffer, unitOnSale } from '../support/units';

let server, owner, unit;

beforeAll(async () => {
  server = await startTestServer();
  server.clock.set('2031-02-09T21:30:00Z'); // Already the 10th in Riyadh.
});
beforeEach(async () => {
  ({ owner, unit } = await unitOnSale(server, { basePrice: '100.05' }));
});
afterAll(() => server.stop());

const shown = async () => ok(await server.guest.get(`/units/${unit.id}`));

test('the highest of today’s offers sets the price, and ended ones are left out', async () => {
  await addOffer(owner, unit, 90, '2031-02-01', '2031-02-09');
  const offers = [
    await addOffer(owner, unit, 20, '2031-02-05', '2031-02-20'),
    await addOffer(owner, unit, 50, '2031-02-10'),
    await addOffer(owner, unit, 70, '2031-02-11'),
  ];
  expect(await shown()).toMatchObject({ percentOff: 50, priceFrom: '50.02', offers });
});

test('an offer follows a new base price into search', async () => {
  await addOffer(owner, unit, 25, '2031-02-10');
  ok(await owner.patch(`/units/${unit.id}`, { basePrice: 8000 }));
  const { items } = ok(
    await server.guest.get('/units', { minPrice: 6000, maxPrice: 6000, sort: 'price' }),
  );
  expect(items).toMatchObject([{ id: unit.id, priceFrom: '6000.00' }]);
});

test('only its owner adds, edits and deletes an offer', async () => {
  const offer = await addOffer(owner, unit, 10, '2031-02-10');
  const path = `/offers/${offer.id}`;
  const rival = await signInOwner(server);
  const tries = [
    rival.post('/offers', offer),
    rival.patch(path, { percentOff: 90 }),
    rival.delete(path),
  ];
  expect((await Promise.all(tries)).map(({ status }) => status)).toEqual([404, 404, 404]);

  expect((await owner.patch(path, { startsOn: '2031-02-11' })).status).toBe(400);
  expect(ok(await owner.patch(path, { percentOff: '٣٠' }))).toEqual({ ...offer, percentOff: 30 });
  ok(await owner.delete(path));
  expect(await shown()).toMatchObject({ percentOff: 0, priceFrom: '100.05', offers: [] });
});

test.each([
  ['percentOff', 0, /from 1 to 90/],
  ['percentOff', 91, /from 1 to 90/],
  ['percentOff', 12.5, /whole number/],
  ['endsOn', '2031-02-09', /before the first/],
])('an offer whose %s is %j is refused', async (field, value, cause) => {
  const offer = { unitId: unit.id, percentOff: 20, startsOn: '2031-02-10', endsOn: '2031-02-12' };
  const { body } = await owner.post('/offers', { ...offer, [field]: value });
  expect(body.error.fields).toEqual({ [field]: expect.stringMatching(cause) });
});

test('a unit’s offers are bounded', async () => {
  const day = daysAhead(server, 1);
  for (let count = 0; count < UNIT_LIMITS.offers; count += 1) await addOffer(owner, unit, 5, day);
  await expect(addOffer(owner, unit, 5, day)).rejects.toThrow('too_many_offers');
  expect((await shown()).offers).toHaveLength(UNIT_LIMITS.offers);
});
