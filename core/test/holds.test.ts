import { actionsOf } from '../src/booking/actions';
import { deadlineOf, reminderTime } from '../src/booking/holds';

const at = (time) => new Date(`2027-02-${time}+03:00`);
const now = at('01T10:00');

test.each([
  ['unpaid', '11T16:00', '01T10:15'],
  ['transfer', '11T16:00', '02T10:00'],
  ['cash', '11T16:00', '03T10:00'],
  ['receipt', '11T16:00', '03T10:00'],
  ['transfer', '01T11:00', '01T11:30'],
  ['receipt', '02T16:00', '02T16:30'],
])('the %s wait, for a start on %s, ends on %s', (wait, start, deadline) => {
  expect(deadlineOf(wait, now, at(start))).toEqual(at(deadline));
});

test('a reminder comes two hours before the hold ends, or half-way through a short one', () => {
  expect(reminderTime(now, at('02T10:00'))).toEqual(at('02T08:00'));
  expect(reminderTime(now, at('01T11:30'))).toEqual(at('01T10:45'));
});

const hold = { state: 'pending_payment', holdUntil: at('01T10:15') };
const receipt = { method: 'transfer', state: 'awaiting_verification', verifyBy: at('03T10:00') };

test.each([
  [hold, 'pay change_method cancel', '', ''],
  [{ ...hold, holdUntil: now }, '', '', ''],
  [{ ...hold, method: 'transfer' }, 'start_transfer send_receipt change_method cancel', '', ''],
  [receipt, 'cancel', 'confirm reject', ''],
  [{ ...receipt, state: 'cancelled', verifyBy: now }, '', 'confirm reject', 'confirm reject'],
  [{ state: 'confirmed', method: 'cash' }, 'cancel', 'cash_received', ''],
  [{ state: 'confirmed', method: 'cash', total: 0, start: now }, '', '', ''],
])('with %j the customer may "%s", the owner "%s" and an agent "%s"', (progress, ...allowed) => {
  const untouched = { paidBy: null, holdUntil: null, transferStartedAt: null, verifyBy: null };
  const booking = {
    ...untouched,
    method: 'card',
    total: 500_00,
    start: at('11T16:00'),
    ...progress,
  };
  const roles = ['customer', 'owner', 'agent'];
  expect(roles.map((role) => actionsOf(booking, role, now).join(' '))).toEqual(allowed);
});
