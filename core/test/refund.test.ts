import { subMinutes } from 'date-fns/subMinutes';
import fc from 'fast-check';
import { refundPercent, refundSteps } from '../src/booking/refund';
import { feb, NOW, SEEDED } from './timetables';

const tier = (hoursBefore: number, percent: number) => ({ hoursBefore, refundPercent: percent });
const tiers = [tier(72, 100), tier(24, 50)];
const start = feb('11 16:00');
const booking = { start, paid: 100_05, returned: 0 };

test.each([
  [72, 0, 100],
  [71, 59, 50],
  [24, 0, 50],
  [23, 59, 0],
])(
  '%ih%i before the start refunds %i%%, whatever the order of the tiers',
  (hours, minutes, percent) => {
    const now = subMinutes(start, hours * 60 + minutes);
    expect(refundPercent(tiers, start, now)).toBe(percent);
    expect(refundPercent([...tiers].reverse(), start, now)).toBe(percent);
  },
);

test('a tier of 0 hours lasts until the start and not into it', () => {
  expect(refundPercent([tier(0, 30)], start, subMinutes(start, 1))).toBe(30);
  expect(refundPercent([tier(0, 30)], start, start)).toBe(0);
  expect(refundSteps([tier(0, 30)], booking, start)).toEqual([]);
});

test('tiers become dates and sums', () => {
  expect(refundSteps(tiers, booking, NOW)).toEqual([
    { until: feb('08 16:00'), percent: 100, amount: 100_05 },
    { until: feb('10 16:00'), percent: 50, amount: 50_03 },
    { until: start, percent: 0, amount: 0 },
  ]);
});

test('no step promises money that has already come back', () => {
  const steps = refundSteps(tiers, { ...booking, returned: 30_00 }, NOW);
  expect(steps.map((step) => step.amount)).toEqual([70_05, 50_03, 0]);
});

test('a deadline that has passed is not promised', () => {
  expect(refundSteps(tiers, booking, feb('09 08:00')).map((step) => step.percent)).toEqual([50, 0]);
});

test('tiers with the same refund make one step, with the later deadline', () => {
  expect(refundSteps([tier(72, 100), tier(0, 100)], booking, NOW)).toEqual([
    { until: start, percent: 100, amount: 100_05 },
  ]);
});

test('at any later moment, cancelling gives what the steps promised', () => {
  const anyTiers = fc.array(
    fc.record({ hoursBefore: fc.nat(12), refundPercent: fc.constantFrom(0, 25, 50, 100) }),
  );
  fc.assert(
    fc.property(anyTiers, fc.integer({ min: 1, max: 26 }), (someTiers, halfHoursLeft) => {
      const later = subMinutes(start, halfHoursLeft * 30);
      const promised = refundSteps(someTiers, booking, NOW).find((step) => later <= step.until);
      expect(refundPercent(someTiers, start, later)).toBe(promised?.percent);
    }),
    SEEDED,
  );
});
