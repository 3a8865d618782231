import { riyadhDay } from '@chalet/core/riyadh-time';
import { subDays } from 'date-fns/subDays';
import { atTime, now } from '../../src/config/clock';
import { markNotificationsRead } from '../../src/services/notifications/inbox';
import { bookingStories } from './booking-stories';
import { supportStories } from './support-stories';
import { minutesLater, playUntilNow, type Story } from './timeline';
import { buildWorld, listUnit, type World } from './world';

const OPENED_DAYS_AGO = 35;

async function* oldNewsRead({ people, agent }: World): Story {
  yield subDays(now(), 2);
  for (const { id } of [...Object.values(people), agent]) await markNotificationsRead(id);
}

async function* unitSubmitted({ people }: World): Story {
  yield minutesLater(-95);
  await listUnit('awaitingApproval', people);
}

/** Five weeks of trade up to this minute, made through the same services as real ones. */
export async function addSampleData(): Promise<void> {
  const today = riyadhDay(now());
  const world = await atTime(subDays(now(), OPENED_DAYS_AGO), () => buildWorld(today));
  await playUntilNow([
    ...bookingStories(world),
    ...supportStories(world),
    oldNewsRead(world),
    unitSubmitted(world),
  ]);
}
