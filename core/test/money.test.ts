import fc from 'fast-check';
import { formatMoney, percentOf, toHalalas, toMoney } from '../src/money';

test('a percent is rounded half-up', () => {
  expect(toMoney(percentOf(10005, 50))).toBe('50.03');
  expect(percentOf(149, 1)).toBe(1);
  expect(percentOf(150, 1)).toBe(2);
});

test('money crosses the wire unchanged', () => {
  fc.assert(
    fc.property(fc.integer({ min: -1e12, max: 1e12 }), (amount) => {
      expect(toHalalas(toMoney(amount))).toBe(amount);
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test('money is printed with Western digits in both languages', () => {
  expect(formatMoney(80000, 'en')).toBe('800.00 SAR');
  expect(formatMoney(-123456789, 'ar')).toBe('-1,234,567.89 ر.س');
});
