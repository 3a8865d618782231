import { dayStatus, openingPlace, schedulePage } from '../src/booking/schedule-page';
import { listSlots } from '../src/booking/slots';
import { between, chalet, eveningPitch, feb, NOW, WEEK } from './timetables';

test.each([
  ['11 00:30', '2027-02-10'],
  ['11 02:00', '2027-02-11'],
  ['11 17:00', '2027-02-11'],
])('on the %s a pitch that closes at 02:00 opens on %s', (now, day) => {
  expect(openingPlace(eveningPitch, undefined, feb(now))).toEqual({ view: 'week', day });
});

test('a month needs enough days on each side for the longest stay', () => {
  expect(schedulePage(chalet, openingPlace(chalet, '2027-04-15', NOW), NOW)).toMatchObject({
    shown: { from: '2027-04-01', to: '2027-04-30' },
    needed: { from: '2027-03-19', to: '2027-05-13' },
  });
});

test('weeks count from today, so that none starts in the past', () => {
  expect(
    schedulePage(eveningPitch, { view: 'week', day: '2027-02-11' }, feb('03 12:00')),
  ).toMatchObject({
    shown: { from: '2027-02-10', to: '2027-02-16' },
    needed: { from: '2027-02-09', to: '2027-02-17' },
  });
});

test.each([
  ['2026-05-05', '2027-02-01'],
  ['2031-01-01', '2028-08-01'],
])('%s cannot be booked, so the page is that of %s', (wanted, day) => {
  expect(schedulePage(chalet, { view: 'month', day: wanted }, NOW).day).toBe(day);
});

test('a pitch’s day is free while one hour is, and unknown until it is loaded', () => {
  const pitch = { ...eveningPitch, blackoutDates: ['2027-02-11'] };
  const taken = [between('09 21:00', '10 02:00'), between('10 16:00', '11 01:00')];
  const slots = listSlots(pitch, WEEK, taken, feb('09 20:30'));
  const statuses = ['08', '09', '10', '11', '20'].map((day) => dayStatus(slots, `2027-02-${day}`));
  expect(statuses).toEqual(['closed', 'taken', 'free', 'blackout', undefined]);
});
