import fc from 'fast-check';
import {
  atRiyadhHour,
  daysBetween,
  eachDay,
  plusDays,
  plusMonths,
  riyadhDay,
  riyadhHour,
  wholeHourInstant,
} from '../src/riyadh-time';

test('the day turns at midnight in Riyadh', () => {
  expect(riyadhDay('2027-02-10T20:59:59Z')).toBe('2027-02-10');
  expect(riyadhDay('2027-02-10T21:30:00Z')).toBe('2027-02-11');
  expect(riyadhHour('2027-02-10T21:30:00Z')).toBe(0);
});

test('an hour past 24 falls on the next date', () => {
  expect(atRiyadhHour('2027-02-10', 25)).toEqual(new Date('2027-02-11T01:00:00+03:00'));
});

test('days and months follow the Gregorian calendar', () => {
  expect(eachDay('2028-02-28', '2028-03-01')).toEqual(['2028-02-28', '2028-02-29', '2028-03-01']);
  expect(plusMonths('2027-08-31', 18)).toBe('2029-02-28');
});

test('dates and whole hours are written as toISOString() writes them', () => {
  const property = fc.property(
    fc.nat(1_000_000),
    fc.integer({ min: -600, max: 600 }),
    (hours, days) => {
      const moment = new Date(hours * 3_600_000);
      const day = moment.toISOString().slice(0, 10);
      const later = new Date((hours + days * 24) * 3_600_000).toISOString().slice(0, 10);
      expect(wholeHourInstant(moment)).toBe(moment.toISOString());
      expect(plusDays(day, days)).toBe(later);
      expect(daysBetween(day, later)).toBe(days);
    },
  );
  fc.assert(property, { seed: 1 });
});
