import { addHours } from 'date-fns/addHours';
import fc from 'fast-check';
import { isWithin } from '../src/booking/selection';
import { checkPeriod, listSlots, type Period, type Timetable } from '../src/booking/slots';
import { riyadhHour } from '../src/riyadh-time';
import {
  allDayPitch,
  anyTimetable,
  between,
  chalet,
  eveningPitch,
  feb,
  NOW,
  SEEDED,
} from './timetables';

const TENTH = { from: '2027-02-10', to: '2027-02-10' };
const closedOnTenth = (unit: Timetable) => ({ ...unit, blackoutDates: ['2027-02-10'] });
const utc = (start: string, end: string) => ({ start: new Date(start), end: new Date(end) });

describe('listing slots', () => {
  test('a stay from Thursday to Saturday takes Thursday and Friday', () => {
    const days = { from: '2027-02-10', to: '2027-02-13' };
    const slots = listSlots(chalet, days, [between('11 16:00', '13 12:00')], NOW);
    expect(slots.map((slot) => slot.status)).toEqual(['free', 'taken', 'taken', 'free']);
    expect(slots[0]).toEqual({
      start: '2027-02-10T13:00:00.000Z',
      end: '2027-02-11T09:00:00.000Z',
      free: true,
      day: '2027-02-10',
      status: 'free',
    });
  });

  test('hours after midnight are listed, and taken, under the evening before', () => {
    const slots = listSlots(eveningPitch, TENTH, [between('10 23:00', '11 01:00')], NOW);
    expect(slots.map((slot) => riyadhHour(slot.start))).toEqual([
      16, 17, 18, 19, 20, 21, 22, 23, 0, 1,
    ]);
    expect(new Set(slots.map((slot) => slot.day))).toEqual(new Set(['2027-02-10']));
    expect(slots.filter((slot) => !slot.free).map((slot) => riyadhHour(slot.start))).toEqual([
      23, 0,
    ]);
  });

  test('a blackout closes the whole evening and leaves the one before open', () => {
    const days = { from: '2027-02-09', to: '2027-02-10' };
    expect(
      listSlots(closedOnTenth(eveningPitch), days, [], NOW).map((slot) => slot.status),
    ).toEqual([...Array(10).fill('free'), ...Array(10).fill('blackout')]);
  });

  test('an hour that has begun is closed', () => {
    const slots = listSlots(allDayPitch, TENTH, [], feb('10 21:01'));
    expect(slots).toHaveLength(24);
    expect(slots.filter((slot) => slot.free).map((slot) => riyadhHour(slot.start))).toEqual([
      22, 23,
    ]);
  });

  test('dates close after 18 months', () => {
    const slots = listSlots(chalet, { from: '2028-08-01', to: '2028-08-02' }, [], NOW);
    expect(slots.map((slot) => slot.status)).toEqual(['free', 'closed']);
  });

  test('a booking made under earlier hours takes every day it reaches into', () => {
    const earlyCheckIn = { ...chalet, opensAt: '10:00', closesAt: '08:00' };
    const days = { from: '2027-02-09', to: '2027-02-12' };
    const slots = listSlots(earlyCheckIn, days, [between('10 16:00', '11 12:00')], NOW);
    expect(slots.map((slot) => slot.free)).toEqual([true, false, false, true]);
  });
});

describe('checking a period', () => {
  test.each<[string, Timetable, Period, number]>([
    ['one day', chalet, between('10 16:00', '11 12:00'), 1],
    ['14 days', chalet, between('10 16:00', '24 12:00'), 14],
    ['a check-out on a blackout date', closedOnTenth(chalet), between('09 16:00', '10 12:00'), 1],
    [
      'a hall left at midnight',
      { ...chalet, closesAt: '00:00' },
      between('10 16:00', '11 00:00'),
      1,
    ],
    ['hours across midnight', eveningPitch, between('10 23:00', '11 01:00'), 2],
    ['the last hours before closing', eveningPitch, between('10 22:00', '11 02:00'), 4],
    ['an all-day pitch across midnight', allDayPitch, between('10 22:00', '11 02:00'), 4],
    ['01:00 on a blackout date', closedOnTenth(eveningPitch), between('10 01:00', '10 02:00'), 1],
  ])('accepts %s', (_name, unit, period, count) => {
    expect(checkPeriod(unit, period, NOW)).toEqual({ ok: true, count });
  });

  test.each<[string, Timetable, Period, string, RegExp]>([
    ['no length', allDayPitch, between('10 18:00', '10 18:00'), 'end', /after the start/],
    ['a past start', allDayPitch, between('01 09:00', '01 11:00'), 'start', /in the past/],
    [
      'half past',
      allDayPitch,
      utc('2027-02-10T21:30:00Z', '2027-02-10T22:30:00Z'),
      'start',
      /on the hour/,
    ],
    ['an end at half past', allDayPitch, between('10 18:00', '10 19:30'), 'end', /on the hour/],
    ['5 hours', allDayPitch, between('10 16:00', '10 21:00'), 'end', /4 hours/],
    ['15 days', chalet, between('10 16:00', '25 12:00'), 'end', /14 days/],
    [
      'an hour before opening',
      eveningPitch,
      between('10 15:00', '10 17:00'),
      'start',
      /16:00 to 02:00/,
    ],
    [
      'an hour after closing',
      eveningPitch,
      between('11 01:00', '11 03:00'),
      'start',
      /closed then/,
    ],
    ['an early check-in', chalet, between('10 14:00', '11 12:00'), 'start', /Check-in is at 16:00/],
    ['a late check-out', chalet, between('10 16:00', '11 16:00'), 'start', /check-out at 12:00/],
    [
      'a stay over a blackout',
      closedOnTenth(chalet),
      between('09 16:00', '12 12:00'),
      'start',
      /owner has closed/,
    ],
    [
      '01:00 after a blackout',
      closedOnTenth(eveningPitch),
      between('11 01:00', '11 02:00'),
      'start',
      /owner has closed/,
    ],
    [
      'hours running into a blackout',
      closedOnTenth(allDayPitch),
      between('09 23:00', '10 01:00'),
      'start',
      /owner has closed/,
    ],
    [
      '19 months ahead',
      chalet,
      utc('2028-09-01T13:00:00Z', '2028-09-02T09:00:00Z'),
      'start',
      /18 months/,
    ],
  ])('refuses %s and names the cause', (_name, unit, period, field, cause) => {
    expect(checkPeriod(unit, period, NOW)).toMatchObject({
      ok: false,
      field,
      problem: { en: expect.stringMatching(cause), ar: expect.stringMatching(/[ء-ي]/) },
    });
  });

  test('accepts exactly the unbroken runs of free slots that the list shows', () => {
    fc.assert(
      fc.property(anyTimetable, fc.nat(5), (unit, day) => {
        const slots = listSlots(unit, { from: '2027-02-07', to: '2027-02-17' }, [], NOW);
        const byHour = unit.priceUnit === 'hour';
        for (let hour = 0; hour < 24; hour += 1) {
          for (let length = 1; length <= (byHour ? 4 : 48); length += 1) {
            const start = addHours(feb('08 00:00'), day * 24 + hour);
            const period = { start, end: addHours(start, length) };
            const run = slots.filter((slot) => isWithin(slot, period));
            const listed =
              run[0]?.start === start.toISOString() &&
              run.at(-1)?.end === period.end.toISOString() &&
              (!byHour || run.length === length) &&
              run.every((slot) => slot.free);
            const check = checkPeriod(unit, period, NOW);
            if ((check.ok ? check.count : 0) !== (listed ? run.length : 0)) return false;
          }
        }
        return true;
      }),
      { ...SEEDED, numRuns: 60 },
    );
  });
});
