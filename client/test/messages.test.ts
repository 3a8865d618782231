import { i18n } from '../src/i18n/i18n';
import { ar } from '../src/i18n/messages/ar';
import { en } from '../src/i18n/messages/en';

const PLURAL = /_(zero|one|two|few|many|other)$/;

function flatten(messages, prefix = ''): [string, string][] {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
}

const TEXTS = { ar: new Map(flatten(ar)), en: new Map(flatten(en)) };
const allKeys = [...TEXTS.ar.keys(), ...TEXTS.en.keys()];

test.each(['ar', 'en'])('%s has every message, in each of its plural forms', (language) => {
  const forms = new Intl.PluralRules(language).resolvedOptions().pluralCategories;
  const needed = allKeys.flatMap((key) => forms.map((form) => key.replace(PLURAL, `_${form}`)));

  expect([...new Set(needed)].filter((key) => !TEXTS[language].get(key))).toEqual([]);
});

test('both languages fill in the same values', () => {
  // Arabic words "one" and "two" without the digit, and "none" with no values at all.
  const names = (text = '') => [...new Set(text.match(/{{(?!count)\w+/g))].sort().join();
  const differing = [...TEXTS.ar]
    .filter(([key]) => !key.endsWith('_zero'))
    .filter(([key, text]) => names(text) !== names(TEXTS.en.get(key.replace(PLURAL, '_other'))));

  expect(differing).toEqual([]);
});

test('Arabic counts take the right form', () => {
  const days = [1, 2, 3, 11, 100].map((count) => i18n.t('common.days', { count, lng: 'ar' }));

  expect(days).toEqual(['يوم واحد', 'يومان', '3 أيام', '11 يومًا', '100 يوم']);
});

test.each(['<b>x</b>', '{{month}}', '{{- year}}', '$t(common.back)', "'; --", '$& $$'])(
  'a value of %s is shown as typed',
  (day) => {
    expect(i18n.t('common.time.hijriDate', { day, month: 'M', year: 'Y', lng: 'en' })).toBe(
      `${day} M Y AH`,
    );
  },
);
