import type { ComplaintSummary } from '@chalet/core/wire/threads';
import type { Tone } from '../ui/tones';

/** Where a ticket stands, from the side of a customer or owner who reads it. */
export type Standing = 'support' | 'owner' | 'yours' | 'resolved';

export const STANDING_TONES: Record<Standing, Tone> = {
  support: 'warning',
  owner: 'info',
  yours: 'primary',
  resolved: 'success',
};

/** `side` is `owner` for the owner whom support has asked about someone else's complaint. */
export function standingOf(
  { status, turn }: ComplaintSummary,
  side: 'requester' | 'owner',
): Standing {
  if (status === 'resolved') return 'resolved';
  if (turn === side) return 'yours';
  return turn === 'owner' ? 'owner' : 'support';
}
