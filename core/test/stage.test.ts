import { stageOf, type CardAttempt, type Stage, type Standing } from '../src/booking/stage';
import { feb, NOW } from './timetables';

const [earlier, later] = [feb('01 09:00').toISOString(), feb('03 09:00').toISOString()];
const bank = {
  accountName: 'Palm Group',
  bankName: 'Al Rajhi Bank',
  iban: 'SA0380000000608010167519',
};
const unpaid: Standing = {
  state: 'pending_payment',
  method: 'card',
  start: later,
  total: '500.00',
  bank: null,
  cardProblem: null,
  verifyBy: null,
  cashReceivedAt: null,
  endReason: null,
};

test.each<[Stage, Partial<Standing>, CardAttempt]>([
  ['refused', { cardProblem: 'refused' }, null],
  ['paying', { cardProblem: 'refused' }, 'paying'],
  ['confirmed', { state: 'confirmed' }, 'no_answer'],
  ['transfer_unstarted', { method: 'transfer', cardProblem: 'refused' }, 'no_answer'],
  ['transfer_started', { method: 'transfer', bank }, null],
  ['unpaid', { bank }, null],
  ['cash_requested', { state: 'awaiting_verification', method: 'cash' }, null],
  ['receipt_sent', { state: 'awaiting_verification', verifyBy: later }, null],
  ['receipt_overdue', { state: 'awaiting_verification', verifyBy: earlier }, null],
  ['cash_due', { state: 'confirmed', method: 'cash' }, null],
  ['confirmed', { state: 'confirmed', method: 'cash', total: '0.00' }, null],
  ['confirmed', { state: 'confirmed', method: 'cash', cashReceivedAt: earlier }, null],
  ['under_way', { state: 'confirmed', start: earlier }, null],
  ['expired', { state: 'cancelled', endReason: 'expired' }, 'paying'],
  ['unanswered', { state: 'cancelled', endReason: 'expired', method: 'cash' }, null],
  ['withdrawn_with_receipt', { state: 'cancelled', endReason: 'withdrawn', verifyBy: later }, null],
  ['owner_fault', { state: 'cancelled', endReason: 'owner_fault' }, null],
])('the stage is %s for %j when the last card attempt is %s', (stage, booking, attempt) => {
  expect(stageOf({ ...unpaid, ...booking }, attempt, NOW)).toBe(stage);
});
