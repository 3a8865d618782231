import { setTimeout as delay } from 'node:timers/promises';
import pg from 'pg';
import { serverConnection } from '../config/database';
import { newId } from '../config/ids';
import { log } from '../config/log';
import { query, sql } from '../config/sql';

const CHANNEL = 'live_events';
const BATCH_MS = 10;
const RECONNECT_MS = 500;

export interface Relay<Event> {
  send: (event: Event) => void;
  close: () => Promise<void>;
}

/**
 * Carries events to the other servers over LISTEN/NOTIFY. They go out after their transaction, in
 * batches, because PostgreSQL commits transactions that hold a NOTIFY strictly one at a time.
 */
export async function openRelay<Event>(
  onEvent: (event: Event) => void,
  onReconnect: () => void,
): Promise<Relay<Event>> {
  const self = newId();
  const outbox: string[] = [];
  let sending = Promise.resolve();
  let listener: pg.Client;
  let closed = false;

  async function listen(): Promise<void> {
    listener = new pg.Client(serverConnection());
    listener.on('error', (err) => log.warn({ err }, 'live events interrupted'));
    listener.on('end', () => setTimeout(reconnect, RECONNECT_MS).unref());
    listener.on('notification', ({ payload = '' }) => {
      if (!payload.startsWith(self)) onEvent(JSON.parse(payload.slice(self.length)) as Event);
    });
    await listener.connect();
    await listener.query(`LISTEN ${CHANNEL}`);
  }

  function reconnect(): void {
    if (!closed) listen().then(onReconnect, () => listener.end());
  }

  async function flush(): Promise<void> {
    await delay(BATCH_MS);
    await query(
      sql`SELECT pg_notify(${CHANNEL}, payload) FROM unnest(${outbox.splice(0)}::text[]) payload`,
    ).catch((err: unknown) => log.warn({ err }, 'live events not relayed'));
  }

  await listen();
  return {
    send(event) {
      if (outbox.push(self + JSON.stringify(event)) === 1) sending = sending.then(flush);
    },
    async close() {
      closed = true;
      await Promise.all([sending, listener.end()]);
    },
  };
}
