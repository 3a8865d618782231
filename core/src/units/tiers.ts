import { accept, refuse, type Parsed } from '../input/parsed';
import type { CancelTier } from '../wire/units';

/** Puts the earliest deadline first, and refuses tiers that contradict each other. */
export function orderTiers(tiers: readonly CancelTier[]): Parsed<CancelTier[]> {
  const ordered = [...tiers].sort((a, b) => b.hoursBefore - a.hoursBefore);
  for (const [index, earlier] of ordered.entries()) {
    const later = ordered[index + 1];
    if (!later) break;
    if (later.hoursBefore === earlier.hoursBefore) {
      return refuse({
        en: `Two tiers have the same hours (${later.hoursBefore}). Keep one of them.`,
        ar: `شريحتان بعدد الساعات نفسه (${later.hoursBefore}). أبقِ إحداهما.`,
      });
    }
    if (later.refundPercent > earlier.refundPercent) {
      return refuse({
        en: `A refund cannot grow as the start nears: the ${later.hoursBefore}-hour tier gives more than the ${earlier.hoursBefore}-hour tier.`,
        ar: `لا تزيد نسبة الاسترداد مع اقتراب الموعد: شريحة الساعات ${later.hoursBefore} تعيد أكثر من شريحة الساعات ${earlier.hoursBefore}.`,
      });
    }
  }
  return accept(ordered);
}
