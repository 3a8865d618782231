import { moreUrgentTopic } from '@chalet/core/tickets/urgency';
import type { ThreadRequest } from '@chalet/core/wire/threads';
import { now } from '../../config/clock';
import { newId } from '../../config/ids';
import { queryOne, sql } from '../../config/sql';
import { transaction } from '../../config/transaction';
import { notFound } from '../../errors';
import type { Caller } from '../accounts/caller';
import { logTicket } from '../tickets/log';
import { changeThread, type ThreadChange } from './change';

/** What a thread is about, and between whom. */
export interface Matter extends Omit<ThreadRequest, 'text' | 'photoUrls'> {
  requesterId: string;
  /** The other party to an inquiry. */
  ownerId?: string;
}

async function insertOrFind(matter: Matter): Promise<string> {
  const { kind, requesterId, ownerGroupId, bookingId, ticketType } = matter;
  const sameMatter =
    kind === 'inquiry'
      ? sql`kind = 'inquiry' AND owner_group_id = ${ownerGroupId}`
      : sql`ticket_type = 'complaint' AND booking_id = ${bookingId}`;
  const thread =
    (await queryOne<{ id: string }>(sql`
      INSERT INTO threads (id, kind, customer_id, ticket_type, created_at, owner_group_id,
        booking_id, booking_reference, unit_id, unit_name)
      SELECT ${newId()}, ${kind}, ${requesterId}, ${ticketType}, ${now()},
        coalesce(b.owner_group_id, ${ownerGroupId}), b.id, b.reference, b.unit_id,
        b.unit_snapshot ->> 'name'
      FROM (SELECT) AS one LEFT JOIN bookings b ON b.id = ${bookingId}
      ON CONFLICT DO NOTHING RETURNING id`)) ??
    (await queryOne<{ id: string }>(sql`
      SELECT id FROM threads WHERE customer_id = ${requesterId} AND ${sameMatter}`));
  if (!thread) throw notFound();
  return thread.id;
}

function seatParties(change: ThreadChange, { requesterId, ownerId }: Matter): void {
  change.addSeat('requester', requesterId);
  if (ownerId) return change.addSeat('owner', ownerId);
  change.addSeat('desk', null);
  logTicket(change, 'opened');
}

/** Acts on the one thread for this matter, which is started if there is none. Returns its id. */
export function startOrJoin(
  actor: Caller | null,
  matter: Matter,
  act: (change: ThreadChange) => void,
): Promise<string> {
  return transaction(async () =>
    changeThread(actor, await insertOrFind(matter), (change) => {
      const { thread } = change;
      if (thread.seats.length === 0) seatParties(change, matter);
      if (matter.topic) thread.topic = moreUrgentTopic(thread.topic ?? 'other', matter.topic);
      thread.wanted = matter.wanted ?? thread.wanted;
      act(change);
      return thread.id;
    }),
  );
}
