import fc from 'fast-check';
import type { Period, Timetable } from '../src/booking/slots';
import { hourOfDay, plusDays } from '../src/riyadh-time';

export const SEEDED = { seed: 1448, numRuns: 200 };

export const chalet: Timetable = {
  priceUnit: 'day',
  opensAt: '16:00',
  closesAt: '12:00',
  blackoutDates: [],
};
export const eveningPitch: Timetable = { ...chalet, priceUnit: 'hour', closesAt: '02:00' };
export const allDayPitch: Timetable = { ...eveningPitch, opensAt: '00:00', closesAt: '00:00' };

/** "10 16:00" is 10 February 2027 at 16:00 in Riyadh. */
export const feb = (dayAndTime: string) =>
  new Date(`2027-02-${dayAndTime.replace(' ', 'T')}:00+03:00`);
export const between = (start: string, end: string): Period => ({
  start: feb(start),
  end: feb(end),
});

export const NOW = feb('01 09:30');
export const WEEK = { from: '2027-02-08', to: '2027-02-14' };

export const anyTimetable: fc.Arbitrary<Timetable> = fc
  .record({
    priceUnit: fc.constantFrom('day', 'hour'),
    opens: fc.nat(23),
    closes: fc.nat(23),
    blackouts: fc.array(fc.nat(6), { maxLength: 2 }),
  })
  .filter(({ priceUnit, opens, closes }) => priceUnit === 'hour' || closes <= opens)
  .map(({ priceUnit, opens, closes, blackouts }) => ({
    priceUnit,
    opensAt: hourOfDay(opens),
    closesAt: hourOfDay(closes),
    blackoutDates: blackouts.map((days) => plusDays(WEEK.from, days)),
  }));
