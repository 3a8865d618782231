import type { Period } from '@chalet/core/booking/slots';
import { parseDay, parseInstant } from '@chalet/core/input/date';
import type { Day } from '@chalet/core/riyadh-time';

// A screen's parameters may come from a link that was cut short or edited.

export function linkedDay(text = ''): Day | undefined {
  const day = parseDay(text);
  return day.ok ? day.value : undefined;
}

export function linkedPeriod(startText = '', endText = ''): Period | null {
  const [start, end] = [parseInstant(startText), parseInstant(endText)];
  return start.ok && end.ok ? { start: start.value, end: end.value } : null;
}
