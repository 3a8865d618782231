import { rowsOf } from '../src/components/threads/rows';
import { keepOrder } from '../src/i18n/keep-order';
import { backoff } from '../src/lib/socket/reconnecting-socket';
import { mergeMessages } from '../src/store/threads/conversation';

const reader = { id: 'noura', name: 'Noura', role: 'customer' };
const message = (id, time, more = {}) => ({
  id,
  senderId: 'noura',
  audience: 'requester',
  clientId: null,
  createdAt: `2027-02-10T${time}:00Z`,
  ...more,
});

test('messages that arrive twice and out of turn are held once, newest first', () => {
  const [a, b, c, d] = ['10:00', '10:01', '10:02', '10:03'].map((time) => message(time, time));
  expect(mergeMessages(mergeMessages([a], [d]), [b, c, d])).toEqual([d, c, b, a]);
});

test("a new day begins at Riyadh's midnight, and a new run with each change of voice", () => {
  const rows = rowsOf(
    [
      message('d', '21:02', { senderId: 'reem' }),
      message('c', '21:01'),
      message('b', '21:00'),
      message('a', '20:59'),
    ],
    [],
    reader,
  );
  expect(rows.map(({ day, startsRun }) => [day, startsRun])).toEqual([
    [undefined, true],
    [undefined, false],
    ['2027-02-11', true],
    ['2027-02-10', true],
  ]);
});

test('a message that is both stored and still in the outbox is drawn once', () => {
  const unconfirmed = ['x', 'y'].map((clientId) => ({
    clientId,
    writtenAt: '2027-02-10T10:00:00Z',
  }));
  const rows = rowsOf([message('stored', '10:00', { clientId: 'x' })], unconfirmed, reader);
  expect(rows.map((row) => row.message.id)).toEqual(['y', 'stored']);
});

test.each([
  'رقمي [+966 55 123 4567].',
  'رقمي [٠٥٥ ١٢٣ ٤٥٦٧]',
  'من [18:00 - 20:00] يوم [2027-02-10]',
  'حولت إلى [SA03 8000 0000 6080 1016 7519]',
  'دفعت 1,250.50. 3 أيام في Palm Chalet',
  'Call +966 55 123 4567',
])('only what Arabic would reorder is marked: %s', (marked) => {
  const shown = keepOrder(marked.replace(/[[\]]/g, ''));
  const visible = { '\u2066': '[', '\u2069': ']', '\u00a0': ' ', '\u2060': '' };
  expect(Array.from(shown, (sign) => visible[sign] ?? sign).join('')).toBe(marked);
});

test('a phone number is not split over two lines', () => {
  expect(keepOrder('رقمي +966 55 123 4567').split(' ')).toHaveLength(2);
});

test('the wait before reconnecting doubles, up to 15 seconds', () => {
  const random = jest.spyOn(Math, 'random').mockReturnValue(1);
  const waits = [0, 1, 2, 5, 2000].map(backoff);
  random.mockRestore();
  expect(waits).toEqual([500, 1000, 2000, 15_000, 15_000]);
});
