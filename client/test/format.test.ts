import { leftToRight } from '@chalet/core/language';
import { FORMATS } from '../src/i18n/format';
import { textDirection } from '../src/i18n/text-direction';

const { ar, en } = FORMATS;

beforeAll(() => {
  jest.useFakeTimers({ now: new Date('2027-02-10T21:30:00Z') });
  // Hermes leaves these to the system, which may be set to another calendar or other digits.
  Object.assign(Intl, { DateTimeFormat: undefined, NumberFormat: undefined });
});

test('dates and times are those of Riyadh, in Western digits', () => {
  expect(en.dateTime(new Date())).toBe('Thu 11 Feb, 00:30');
  expect(ar.dateTime(new Date())).toBe('الخميس 11 فبراير، 00:30');
  expect(ar.month('2027-02')).toBe('فبراير 2027');
});

test('the year shows only when it is another one', () => {
  expect(en.dayRange('2027-12-31', '2028-01-01')).toBe('Fri 31 Dec – Sat 1 Jan 2028');
});

test('the Umm al-Qura date', () => {
  expect(en.hijri('2025-03-01')).toBe('1 Ramadan 1446 AH');
  expect(ar.hijri('2025-06-06')).toBe('10 ذو الحجة 1446 هـ');
});

test.each([
  [0.2, 'under a minute', 'أقل من دقيقة'],
  [59.7, '1 h', 'ساعة'],
  [125, '2 h 5 min', 'ساعتين و5 دقائق'],
  [3 * 1440 + 61, '3 days 1 h', '3 أيام وساعة'],
])('a duration of %d minutes', (minutes, english, arabic) => {
  expect([en.duration(minutes), ar.duration(minutes)]).toEqual([english, arabic]);
});

test('yesterday ends at midnight in Riyadh', () => {
  expect(en.ago('2027-02-10T21:25:00Z')).toBe('5 min ago');
  expect(en.ago('2027-02-10T19:00:00Z')).toBe('Yesterday, 22:00');
});

test('phones and time ranges keep their order inside Arabic', () => {
  expect(ar.phone('+966551234567')).toBe(leftToRight('+966 55 123 4567'));
  expect(ar.timeRange('2027-02-10T15:00:00Z', '2027-02-10T17:00:00Z')).toBe(
    leftToRight('18:00–20:00'),
  );
});

test('a text takes the direction of its first letter', () => {
  expect(['2 غرف Wi-Fi', '"Hi" مرحبا', '٠٥٥ 12'].map(textDirection)).toEqual([
    'rtl',
    'ltr',
    undefined,
  ]);
});
