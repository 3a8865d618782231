import type { Change } from '@chalet/core/wire/socket';
import { log } from '../config/log';
import { settings } from '../config/settings';
import { afterCommit } from '../config/transaction';
import type { BusEvents } from './events';
import { openRelay, type Relay } from './relay';

type Topic = keyof BusEvents;
type Listener<Event> = (event: Event) => void | Promise<void>;
type Envelope = [Topic, unknown];

const USERS_PER_EVENT = 100;

const listeners = new Map<Topic, Listener<never>[]>();
let relay: Relay<Envelope> | undefined;

function deliver([topic, event]: Envelope): void {
  listeners.get(topic)?.forEach(async (listener) => {
    try {
      await listener(event as never);
    } catch (err) {
      log.error({ err, topic }, 'live event not delivered');
    }
  });
}

/** Lasts until the server stops. */
export function subscribe<On extends Topic>(topic: On, listener: Listener<BusEvents[On]>): void {
  listeners.set(topic, [...(listeners.get(topic) ?? []), listener]);
}

/** Reaches the subscribers of every server, once the open transaction has committed. */
export function publish<On extends Topic>(topic: On, event: BusEvents[On]): void {
  afterCommit(() => {
    deliver([topic, event]);
    relay?.send([topic, event]);
  });
}

/** Tells the open apps of these users what to fetch again. */
export function publishChanges(to: string[] | 'agents', changes: Change[]): void {
  if (to === 'agents') return publish('changed', { to, changes });
  for (let first = 0; first < to.length; first += USERS_PER_EVENT) {
    publish('changed', { to: to.slice(first, first + USERS_PER_EVENT), changes });
  }
}

/** Returns the way to close it. The embedded database has one server, which needs no relay. */
export async function openBus(): Promise<() => Promise<void>> {
  relay = settings.DATABASE_URL
    ? await openRelay(deliver, () => deliver(['reconnected', null]))
    : undefined;
  return async () => {
    listeners.clear();
    await relay?.close();
    relay = undefined;
  };
}
