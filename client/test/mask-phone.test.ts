import { parsePhone } from '@chalet/core/input/phone';
import { maskPhone } from '../src/lib/mask-phone';

const typeOut = (keys) => [...keys].reduce((shown, key) => maskPhone(shown + key), '');

test.each([
  ['0551234567', '055 123 4567'],
  ['551234567', '55 123 4567'],
  ['+966 55 123 4567', '+966 55 123 4567'],
  ['00966551234567', '00966551234567'],
  ['٠٥٥١٢٣٤٥٦٧', '055 123 4567'],
  ['\u202a+966 55-123-4567\u202c', '+966 55 123 4567'],
])('%s, typed or pasted, is the one number', (keys, shown) => {
  expect([typeOut(keys), maskPhone(keys)]).toEqual([shown, shown]);
  expect(parsePhone(shown)).toEqual({ ok: true, value: '+966551234567' });
});

test.each(['+971501234567', '05512', '05512345678', '055x1234567'])(
  '%s is not trimmed into a valid number',
  (keys) => {
    expect([typeOut(keys), maskPhone(keys)].map((shown) => parsePhone(shown).ok)).toEqual([
      false,
      false,
    ]);
  },
);
