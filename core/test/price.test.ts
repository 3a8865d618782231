import fc from 'fast-check';
import { bestPercentOff, quoteBooking } from '../src/booking/price';
import { feb, SEEDED } from './timetables';

const offer = (percentOff: number, startsOn = '2027-02-05', endsOn = '2027-02-10') => ({
  percentOff,
  startsOn,
  endsOn,
});
const oneDay = {
  basePrice: 500_00,
  count: 1,
  start: feb('10 16:00'),
  offers: [],
  walletBalance: 0,
};

test('the offer on the start date covers the whole stay', () => {
  expect(quoteBooking({ ...oneDay, count: 2, offers: [offer(20)] })).toEqual({
    price: 1000_00,
    percentOff: 20,
    discount: 200_00,
    cost: 800_00,
    walletUsed: 0,
    total: 800_00,
  });
});

test.each([
  ['2027-02-04', 0],
  ['2027-02-05', 20],
  ['2027-02-07', 35],
  ['2027-02-10', 20],
  ['2027-02-11', 0],
])('the best offer on %s is %i%%', (day, percentOff) => {
  expect(bestPercentOff([offer(20), offer(35, '2027-02-07', '2027-02-07'), offer(5)], day)).toBe(
    percentOff,
  );
});

test('an offer ends at midnight in Riyadh, not in UTC', () => {
  const discountAt = (start: string) =>
    quoteBooking({ ...oneDay, start: new Date(start), offers: [offer(20)] }).discount;
  expect(discountAt('2027-02-10T20:00:00Z')).toBe(100_00);
  expect(discountAt('2027-02-10T22:00:00Z')).toBe(0);
});

test('the discount is rounded half-up once, not for each day', () => {
  expect(
    quoteBooking({ ...oneDay, basePrice: 33_35, count: 3, offers: [offer(50)] }),
  ).toMatchObject({
    price: 100_05,
    discount: 50_03,
    total: 50_02,
  });
});

test('the parts add up to the price, and the wallet pays all it can and no more', () => {
  const request = fc.record({
    basePrice: fc.integer({ min: 1, max: 5000_00 }),
    count: fc.integer({ min: 1, max: 14 }),
    offers: fc.array(fc.integer({ min: 1, max: 90 }).map((percent) => offer(percent))),
    walletBalance: fc.nat(20000_00),
  });
  fc.assert(
    fc.property(request, (asked) => {
      const { price, discount, walletUsed, total } = quoteBooking({ ...oneDay, ...asked });
      expect(discount + walletUsed + total).toBe(price);
      expect(
        [discount, walletUsed, total].every((part) => Number.isInteger(part) && part >= 0),
      ).toBe(true);
      expect(Math.min(total, asked.walletBalance - walletUsed)).toBe(0);
    }),
    SEEDED,
  );
});
