import { subHours } from 'date-fns/subHours';
import type { Halalas } from '../money';
import type { CancelTier } from '../wire/units';
import { cappedRefund, type Ledger } from './ledger';

export interface Refundable extends Omit<Ledger, 'cost'> {
  start: Date;
}

/** "Cancel by `until`, and `amount` goes to your wallet." */
export interface RefundStep {
  until: Date;
  percent: number;
  amount: Halalas;
}

/** The tiers that can still be met, soonest deadline first. Of two at one hour, the kinder. */
function openTiers(tiers: readonly CancelTier[], start: Date, now: Date): CancelTier[] {
  return tiers
    .filter((tier) => now < start && now <= subHours(start, tier.hoursBefore))
    .sort((a, b) => b.hoursBefore - a.hoursBefore || b.refundPercent - a.refundPercent)
    .filter((tier, index, sorted) => tier.hoursBefore !== sorted[index - 1]?.hoursBefore);
}

/** The share of what was paid that cancelling a confirmed booking now gives back. */
export function refundPercent(tiers: readonly CancelTier[], start: Date, now: Date): number {
  return openTiers(tiers, start, now)[0]?.refundPercent ?? 0;
}

/**
 * The tiers as one booking's own dates and sums. The first step applies now and the last ends at
 * the start; there are none once the booking has begun.
 */
export function refundSteps(
  tiers: readonly CancelTier[],
  booking: Refundable,
  now: Date,
): RefundStep[] {
  return openTiers([...tiers, { hoursBefore: 0, refundPercent: 0 }], booking.start, now)
    .filter((tier, index, sorted) => tier.refundPercent !== sorted[index + 1]?.refundPercent)
    .map((tier) => ({
      until: subHours(booking.start, tier.hoursBefore),
      percent: tier.refundPercent,
      amount: cappedRefund(booking, tier.refundPercent),
    }));
}
