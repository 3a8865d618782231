import { signInCustomer } from '../support/accounts';
import { act, daysAhead, paidBooking, reread } from '../support/bookings';
import { ok } from '../support/client';
import { startTestServer } from '../support/server';
import { unitOnSale } from '../support/units';

let server, customer, owner, unit;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  customer = await signInCustomer(server, { name: 'Noura' });
  ({ owner, unit } = await unitOnSale(server));
});
afterAll(() => server.stop());

async function completedStays(...units) {
  const stays = [];
  for (const [index, place] of units.entries()) {
    stays.push(await paidBooking(customer, place, { day: daysAhead(server, index + 1) }));
  }
  server.clock.set(stays.at(-1).end);
  await server.sweep();
  return stays;
}

const review = (stay, stars, text?) =>
  customer.post('/reviews', { bookingId: stay.id, stars, text });
const shown = async () => ok(await server.guest.get(`/units/${unit.id}`));

test('reviews sent at once all count towards the unit’s and the owner’s averages', async () => {
  const { unit: other } = await unitOnSale(server, {}, { owner });
  const stays = await completedStays(unit, unit, unit, other);
  (await Promise.all([5, 4, 4, 1].map((stars, index) => review(stays[index], stars)))).forEach(ok);
  expect(await shown()).toMatchObject({
    ratingAvg: 4.33,
    ratingCount: 3,
    owner: { rating: 3.5, ratingCount: 4 },
  });
});

test('a booking takes one review, even of two sent together', async () => {
  const [stay] = await completedStays(unit);
  const answers = await Promise.all([review(stay, 4), review(stay, 4)]);
  expect(answers.map(({ status }) => status).sort()).toEqual([201, 409]);
  expect(await shown()).toMatchObject({ ratingAvg: 4, ratingCount: 1 });
  expect(await reread(customer, stay)).toMatchObject({ reviewStars: 4, actions: [] });
});

test('only the customer of a completed stay can review it, for 30 days', async () => {
  const cancelled = await act(
    customer,
    await paidBooking(customer, unit, { day: daysAhead(server, 1) }),
    'cancel',
  );
  const coming = await paidBooking(customer, unit, { day: daysAhead(server, 60) });
  const [earlier, later] = await completedStays(unit, unit);
  const stranger = await signInCustomer(server);
  expect((await stranger.post('/reviews', { bookingId: later.id, stars: 1 })).status).toBe(404);
  expect((await review(cancelled, 1)).body.error.code).toBe('not_completed');
  expect((await review(coming, 1)).body.error.code).toBe('not_completed');

  server.clock.advance({ days: 29, hours: 12 });
  expect((await review(earlier, 1)).body.error.code).toBe('review_too_late');
  expect((await review(later, 5)).status).toBe(201);
});

test('a review has 1 to 5 stars and up to 500 characters, an emoji counting as one', async () => {
  const [stay] = await completedStays(unit);
  for (const [stars, text] of [[0], [6], [4.5], [4, '🌴'.repeat(501)]]) {
    expect((await review(stay, stars, text)).status).toBe(400);
  }
  const text = '🌴'.repeat(500);
  expect(ok(await review(stay, '٤', text))).toMatchObject({ stars: 4, text, unitId: unit.id });
});

test('a unit’s reviews are listed newest first, without the name of a deleted account', async () => {
  const [first, second] = await completedStays(unit, unit);
  ok(await review(first, 5, 'Lovely'));
  ok(await review(second, 2));
  const list = async (cursor?) =>
    ok(await server.guest.get(`/units/${unit.id}/reviews`, { limit: 1, cursor }));

  const page = await list();
  expect(page.items).toMatchObject([{ stars: 2, text: '', authorName: 'Noura' }]);
  ok(await customer.delete('/me'));
  expect(await list(page.nextCursor)).toMatchObject({
    items: [{ text: 'Lovely', authorName: null }],
    nextCursor: null,
  });
});
