import type { Wording } from '../language';
import type { PriceUnit, Unit } from '../wire/units';

export const MOST_SLOTS: Record<PriceUnit, number> = { day: 14, hour: 4 };
export const HORIZON_MONTHS = 18;

export type PeriodProblemCode =
  | 'end_before_start'
  | 'start_in_past'
  | 'start_off_the_hour'
  | 'end_off_the_hour'
  | 'too_long'
  | 'outside_hours'
  | 'too_far_ahead'
  | 'blackout';

/** Why a period cannot be booked, and the field of the request that is at fault. */
export interface PeriodProblem {
  code: PeriodProblemCode;
  field: 'start' | 'end';
  problem: Wording;
}

type Hours = Pick<Unit, 'priceUnit' | 'opensAt' | 'closesAt'>;

const END_PROBLEMS: PeriodProblemCode[] = ['end_before_start', 'end_off_the_hour', 'too_long'];

function word(code: PeriodProblemCode, { priceUnit, opensAt, closesAt }: Hours): Wording {
  switch (code) {
    case 'end_before_start':
      return {
        en: 'The end must come after the start.',
        ar: 'يجب أن تأتي نهاية الحجز بعد بدايته.',
      };
    case 'start_in_past':
      return {
        en: 'This start time is in the past. Choose a later one.',
        ar: 'مضى وقت البداية هذا. اختر موعدًا لاحقًا.',
      };
    case 'start_off_the_hour':
      return {
        en: 'A booking starts on the hour, Riyadh time.',
        ar: 'يبدأ الحجز عند رأس الساعة بتوقيت الرياض.',
      };
    case 'end_off_the_hour':
      return {
        en: 'A booking ends on the hour, Riyadh time.',
        ar: 'ينتهي الحجز عند رأس الساعة بتوقيت الرياض.',
      };
    case 'too_long':
      return priceUnit === 'day'
        ? {
            en: `A booking lasts ${MOST_SLOTS.day} days at most.`,
            ar: `أطول مدة للحجز ${MOST_SLOTS.day} يومًا.`,
          }
        : {
            en: `A booking lasts ${MOST_SLOTS.hour} hours at most.`,
            ar: `أطول مدة للحجز ${MOST_SLOTS.hour} ساعات.`,
          };
    case 'outside_hours':
      return priceUnit === 'day'
        ? {
            en: `Check-in is at ${opensAt} and check-out at ${closesAt} on a later day, Riyadh time.`,
            ar: `الدخول الساعة ${opensAt} والخروج الساعة ${closesAt} في يوم لاحق، بتوقيت الرياض.`,
          }
        : {
            en: `The pitch is closed then. It is open from ${opensAt} to ${closesAt}, Riyadh time.`,
            ar: `الملعب مغلق في هذا الوقت. يفتح من ${opensAt} إلى ${closesAt} بتوقيت الرياض.`,
          };
    case 'too_far_ahead':
      return {
        en: `Bookings open up to ${HORIZON_MONTHS} months ahead.`,
        ar: `يُفتح الحجز قبل الموعد بمدة أقصاها ${HORIZON_MONTHS} شهرًا.`,
      };
    case 'blackout':
      return {
        en: 'The owner has closed this date to bookings.',
        ar: 'أغلق المالك الحجز في هذا التاريخ.',
      };
  }
}

export function periodProblem(code: PeriodProblemCode, unit: Hours): PeriodProblem {
  return { code, field: END_PROBLEMS.includes(code) ? 'end' : 'start', problem: word(code, unit) };
}
