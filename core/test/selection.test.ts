import fc from 'fast-check';
import { nearestFree, tapSlot, type Selection } from '../src/booking/selection';
import { checkPeriod, listSlots, type Period, type Timetable } from '../src/booking/slots';
import {
  allDayPitch,
  anyTimetable,
  between,
  chalet,
  eveningPitch,
  feb,
  NOW,
  SEEDED,
  WEEK,
} from './timetables';

const MONTH = { from: '2027-02-01', to: '2027-02-28' };

function afterTaps(unit: Timetable, starts: string[], taken: Period[] = []) {
  const slots = listSlots(unit, MONTH, taken, NOW);
  return starts
    .map((start) => slots.find((slot) => slot.start === feb(start).toISOString())!)
    .reduce<Selection>(({ chosen }, slot) => tapSlot(unit.priceUnit, slots, chosen, slot), {
      chosen: null,
    });
}

describe('choosing days', () => {
  test.each<[string, string[], Selection]>([
    ['one tap is one day', ['10'], { chosen: between('10 16:00', '11 12:00') }],
    ['the same day again clears it', ['10', '10'], { chosen: null }],
    ['a second tap is the last day', ['10', '23'], { chosen: between('10 16:00', '24 12:00') }],
    ['an earlier day starts again', ['10', '08'], { chosen: between('08 16:00', '09 12:00') }],
    ['a third tap starts again', ['10', '12', '13'], { chosen: between('13 16:00', '14 12:00') }],
    [
      '15 days are too many',
      ['10', '24'],
      { chosen: between('24 16:00', '25 12:00'), limit: 'too_long' },
    ],
    [
      'a range cannot cross a taken day',
      ['04', '06'],
      { chosen: between('06 16:00', '07 12:00'), limit: 'interrupted' },
    ],
  ])('%s', (_name, days, selection) => {
    const taps = days.map((day) => `${day} 16:00`);
    expect(afterTaps(chalet, taps, [between('05 16:00', '06 12:00')])).toEqual(selection);
  });
});

describe('choosing hours', () => {
  test.each<[string, string[], Selection]>([
    [
      'neighbours join on either side',
      ['19', '20', '18'],
      { chosen: between('10 18:00', '10 21:00') },
    ],
    ['a gap is filled', ['18', '21'], { chosen: between('10 18:00', '10 22:00') }],
    [
      'the first and last can be let go',
      ['18', '21', '18', '21'],
      { chosen: between('10 19:00', '10 21:00') },
    ],
    [
      'an hour inside becomes the last',
      ['18', '21', '19'],
      { chosen: between('10 18:00', '10 20:00') },
    ],
    ['the only hour can be let go', ['18', '18'], { chosen: null }],
    [
      'a fifth hour keeps the four',
      ['18', '21', '22'],
      { chosen: between('10 18:00', '10 22:00'), limit: 'too_long' },
    ],
    [
      'a taken hour is not crossed',
      ['08', '10'],
      { chosen: between('10 10:00', '10 11:00'), limit: 'interrupted' },
    ],
    ['a distant hour starts again', ['06', '20'], { chosen: between('10 20:00', '10 21:00') }],
  ])('%s', (_name, hours, selection) => {
    const taps = hours.map((hour) => `10 ${hour}:00`);
    expect(afterTaps(allDayPitch, taps, [between('10 09:00', '10 10:00')])).toEqual(selection);
  });

  test.each([eveningPitch, allDayPitch])(
    'a run crosses midnight when open from $opensAt',
    (pitch) => {
      expect(afterTaps(pitch, ['10 23:00', '11 00:00'])).toEqual({
        chosen: between('10 23:00', '11 01:00'),
      });
    },
  );
});

test('whatever is tapped, the choice is one the server would take', () => {
  const held = between('10 19:00', '11 03:00');
  fc.assert(
    fc.property(
      anyTimetable,
      fc.nat(200),
      fc.array(fc.nat(6), { minLength: 1 }),
      (unit, first, taps) => {
        const slots = listSlots(unit, WEEK, [held], NOW);
        const free = slots.filter((slot) => slot.free);
        let chosen: Period | null = null;
        for (const tap of taps) {
          chosen = tapSlot(
            unit.priceUnit,
            slots,
            chosen,
            free[(first + tap) % free.length]!,
          ).chosen;
          if (!chosen) continue;
          expect(checkPeriod(unit, chosen, NOW).ok).toBe(true);
          expect(chosen.end <= held.start || chosen.start >= held.end).toBe(true);
        }
      },
    ),
    SEEDED,
  );
});

describe('the nearest free times', () => {
  test('have the same length and stay within opening hours', () => {
    const slots = listSlots(eveningPitch, WEEK, [between('10 18:00', '11 00:00')], NOW);
    expect(nearestFree('hour', slots, between('10 18:00', '10 20:00'))).toEqual([
      between('10 00:00', '10 02:00'),
      between('10 16:00', '10 18:00'),
      between('11 00:00', '11 02:00'),
    ]);
  });

  test('are none when no run is long enough', () => {
    const slots = listSlots(chalet, WEEK, [between('10 16:00', '13 12:00')], NOW);
    expect(nearestFree('day', slots, between('10 16:00', '13 12:00'))).toEqual([]);
  });
});
