import { GROUP_FIELDS } from '../src/input/owner-group';
import { parseHourOfDay, UNIT_FIELDS } from '../src/input/unit';
import { checkHours } from '../src/units/hours';
import { isReviewWindowOpen } from '../src/units/reviews';
import { orderTiers } from '../src/units/tiers';

const tier = (hoursBefore, refundPercent) => ({ hoursBefore, refundPercent });
const refusal = (words) => ({ ok: false, problem: { en: expect.stringMatching(words) } });

describe('cancellation tiers', () => {
  test('are put in order, earliest deadline first', () => {
    expect(orderTiers([tier(24, 50), tier(0, 50), tier(72, 100)])).toEqual({
      ok: true,
      value: [tier(72, 100), tier(24, 50), tier(0, 50)],
    });
  });

  test.each([
    [[tier(24, 50), tier(72, 100), tier(24, 20)], /same hours \(24\)/],
    [[tier(24, 100), tier(72, 50)], /24-hour tier gives more than the 72-hour/],
  ])('%j are refused with the reason', (tiers, words) => {
    expect(orderTiers(tiers)).toMatchObject(refusal(words));
  });
});

test.each([
  ['chalet', '16:00', '12:00', true],
  ['hall', '16:00', '16:00', true],
  ['chalet', '16:00', '17:00', false],
  ['pitch', '08:00', '23:00', true],
  ['pitch', '16:00', '02:00', true],
])('a %s open from %s to %s: %s', (category, opensAt, closesAt, ok) => {
  expect(checkHours(category, { opensAt, closesAt }).ok).toBe(ok);
});

test.each([
  [parseHourOfDay, '١٦:٠٠', '16:00'],
  [parseHourOfDay, ' 8:00', '08:00'],
  [parseHourOfDay, '24:00', '00:00'],
  [UNIT_FIELDS.areaM2, '١٬٢٠٠', 1200],
  [UNIT_FIELDS.lat, '٢٤٫٧١', 24.71],
  [GROUP_FIELDS.commercialRegNo, '\u200e١٠١٠١٢٣٤٥٦ ', '1010123456'],
  [GROUP_FIELDS.iban, ' ', ''],
])('typed input %#: %p reads %p', (parse, typed, value) => {
  expect(parse(typed)).toEqual({ ok: true, value });
});

test('half past, and a longitude typed as the latitude, are refused', () => {
  expect(parseHourOfDay('16:30')).toMatchObject(refusal(/on the hour/));
  expect(UNIT_FIELDS.lat('46.68')).toMatchObject(refusal(/from 16 to 33/));
});

test('a stay can be reviewed for exactly 30 days', () => {
  const end = new Date('2027-02-01T09:00:00Z');
  expect(isReviewWindowOpen(end, new Date('2027-03-03T09:00:00Z'))).toBe(true);
  expect(isReviewWindowOpen(end, new Date('2027-03-03T09:00:01Z'))).toBe(false);
});
