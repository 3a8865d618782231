import { addMinutes } from 'date-fns/addMinutes';
import { atTime, now } from '../../src/config/clock';
import { completeStays, expireHolds } from '../../src/services/bookings/deadlines';
import { advanceReplyClocks } from '../../src/services/tickets/deadlines';

/** Yields the time at which it wants to go on. */
export type Story = AsyncGenerator<Date, void>;

export function minutesLater(minutes: number): Date {
  return addMinutes(now(), minutes);
}

/**
 * Plays the stories side by side in the order of time, so deadlines fall due between their steps
 * as they really would. What a story plans for the future is left for the person trying the app.
 */
export async function playUntilNow(stories: Story[]): Promise<void> {
  const end = now();
  const waiting: { at: Date; story: Story }[] = [];
  async function advance(story: Story): Promise<void> {
    const { value: at } = await story.next();
    if (at && at <= end) waiting.push({ at, story });
    waiting.sort((one, other) => one.at.getTime() - other.at.getTime());
  }

  for (const story of stories) await advance(story);
  for (let next = waiting.shift(); next; next = waiting.shift()) {
    const { at, story } = next;
    await atTime(at, async () => {
      for (const sweep of [expireHolds, completeStays, advanceReplyClocks]) await sweep();
      await advance(story);
    });
  }
}
