import fc from 'fast-check';
import { CITIES, CITY_KEYS } from '../src/cities';
import { parseCity } from '../src/input/city';
import { parseCode } from '../src/input/code';
import { parseDay, parseInstant } from '../src/input/date';
import { parseIban } from '../src/input/iban';
import { parseAmount, parseDecimal, parseWholeNumber } from '../src/input/number';
import { parsePhone } from '../src/input/phone';
import { searchKey } from '../src/input/search-key';
import { parseText } from '../src/input/text';
import { formatMoney } from '../src/money';

const accepted = (value) => ({ ok: true, value });
const refused = (cause) => ({
  ok: false,
  problem: { en: expect.stringMatching(cause), ar: expect.stringMatching(/[ا-ي]/) },
});

describe('phones', () => {
  test.each([
    '0551234567',
    '551234567',
    '+966 55 123 4567',
    '00966551234567',
    '966551234567',
    '٠٥٥١٢٣٤٥٦٧',
    '۰۵۵۱۲۳۴۵۶۷',
    '+966 (0)55-123-4567',
    '\u202a+966\u00a055\u2011123\u20114567\u202c',
    '966551234567+',
  ])('%s is the one number', (typed) => {
    expect(parsePhone(typed)).toEqual(accepted('+966551234567'));
  });

  test('nine digits that begin like the country code are kept whole', () => {
    expect(parsePhone('966123456')).toEqual(accepted('+966966123456'));
  });

  test('after the country code, any nine digits are a number', () => {
    expect(parsePhone('+966012345678')).toEqual(accepted('+966012345678'));
  });

  test.each([
    ['+971501234567', /Only Saudi/],
    ['00971501234567', /Only Saudi/],
    ['05512', /9 digits/],
    ['055123456', /9 digits/],
    ['05512345678', /9 digits/],
    ['', /9 digits/],
    ['055123456x', /digits only/],
  ])('%s is refused with its cause', (typed, cause) => {
    expect(parsePhone(typed)).toEqual(refused(cause));
  });
});

test('a code is read in any digits', () => {
  expect(parseCode('١٢٣٤٥٦')).toEqual(accepted('123456'));
  expect(parseCode(' 123 456 ')).toEqual(accepted('123456'));
  expect(parseCode('12345')).toEqual(refused(/6 digits/));
});

test('an IBAN is stored plain, and checked', () => {
  expect(parseIban('sa03 8000 0000 6080 1016 7519')).toEqual(accepted('SA0380000000608010167519'));
  expect(parseIban('SA٠٣٨٠٠٠٠٠٠٠٦٠٨٠١٠١٦٧٥١٩')).toEqual(accepted('SA0380000000608010167519'));
  expect(parseIban('sa03 8000 0000 6080 1016 7518')).toEqual(refused(/check digits/));
  expect(parseIban('ES9121000418450200051332')).toEqual(refused(/starts with SA/));
});

describe('amounts', () => {
  test.each(['1,250.50', '١٢٥٠٫٥٠', ' 1250.5 ', '١٬٢٥٠٫٥', '1 250.50', '1250.50 SAR', 1250.5])(
    '%s is 1250.50',
    (typed) => expect(parseAmount(typed)).toEqual(accepted(125050)),
  );

  test.each([
    ['12,5', /comma/],
    ['0,500', /comma/],
    ['1.250,50', /comma/],
    ['10.005', /two decimals/],
    ['-5', /negative/],
    ['1e3', /digits only/],
    ['', /digits only/],
    ['0', /from 0.01/],
    ['1000000.01', /to 1,000,000.00/],
  ])('%s is refused with its cause', (typed, cause) => {
    expect(parseAmount(typed)).toEqual(refused(cause));
  });

  test('whatever the app prints can be pasted back', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 100_000_000 }),
        fc.constantFrom('ar', 'en'),
        (amount, language) => {
          expect(parseAmount(formatMoney(amount, language))).toEqual(accepted(amount));
        },
      ),
      { seed: 1 },
    );
  });
});

test('other numbers are read like amounts', () => {
  expect(parseWholeNumber('١٬٢٠٠', { min: 1, max: 5000 })).toEqual(accepted(1200));
  expect(parseWholeNumber('1.5', { min: 1, max: 5000 })).toEqual(refused(/whole/));
  expect(parseWholeNumber('1.000', { min: 1, max: 5000 })).toEqual(refused(/whole/));
  expect(parseWholeNumber('91', { min: 1, max: 90 })).toEqual(refused(/1 to 90/));
  expect(parseDecimal('٢٤٫٧١٣٦', { min: -90, max: 90 })).toEqual(accepted(24.7136));
});

describe('text', () => {
  test.each(['   ', '\n\t', '\u200f \u200b'])('%j is refused as empty', (typed) => {
    expect(parseText(typed, 10)).toEqual(refused(/only spaces/));
  });

  test('is counted in code points', () => {
    expect(parseText('😀'.repeat(5), 5)).toEqual(accepted('😀'.repeat(5)));
    expect(parseText('😀'.repeat(6), 5)).toEqual(refused(/6 characters/));
  });

  test.each(['a\0b', 'a\ud83d'])('%j cannot be stored', (typed) => {
    expect(parseText(typed, 10)).toEqual(refused(/broken/));
  });
});

test.each([
  ['استراحه الامل', 'استراحة الأمل'],
  ['شاليــه  لَيْلى', 'شاليه ليلي'],
  ['ملعب ٧', 'ملعب 7'],
  ['CAFE', 'Café'],
])('a search for %s meets %s', (typed, stored) => {
  expect(searchKey(typed)).toBe(searchKey(stored));
});

test('a city is known by any of its names', () => {
  for (const typed of ['Jeddah', 'jeddah', 'جدة', 'جده'])
    expect(parseCity(typed)).toEqual(accepted('jeddah'));
  expect(parseCity('Al-Khobar')).toEqual(accepted('khobar'));
  for (const city of CITY_KEYS) expect(parseCity(CITIES[city].ar)).toEqual(accepted(city));
  expect(parseCity('Dubai')).toEqual(refused(/not on our list/));
});

test('dates must exist, and instants must carry an offset', () => {
  expect(parseDay('٢٠٢٧-٠٢-١٠')).toEqual(accepted('2027-02-10'));
  expect(parseDay('2027-02-30')).toEqual(refused(/real date/));
  expect(parseDay('01/02/2027')).toEqual(refused(/year-month-day/));
  expect(parseInstant('2027-02-10T16:00+03:00')).toEqual(accepted(new Date('2027-02-10T13:00Z')));
  expect(parseInstant('2027-02-10T16:00:00')).toEqual(refused(/offset/));
  expect(parseInstant('2027-02-30T16:00:00Z')).toEqual(refused(/real date/));
});
