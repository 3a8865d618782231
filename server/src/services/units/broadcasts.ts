import { setTimeout as sleep } from 'node:timers/promises';
import { subHours } from 'date-fns/subHours';
import { now } from '../../config/clock';
import { newId } from '../../config/ids';
import { enqueue, query, queryOne, sql } from '../../config/sql';
import { transaction } from '../../config/transaction';
import { runSoon } from '../../jobs/runner';
import { notify, type Notice } from '../notifications/notify';
import { forEachFound } from '../sweep';
import { newUnitNotice, offerNotice } from './notices';
import { selectUnits } from './read';

export const BATCH_SIZE = 250;
/** After a batch the job rests this many times as long as it took, so it gives way under load. */
const REST_FACTOR = 3;
const HOURS_BETWEEN_OFFERS = 24;

interface Broadcast {
  id: string;
  kind: 'new_unit' | 'offer';
  unitId: string;
  offerId: string | null;
  sentUpTo: string;
  createdAt: Date;
}

/** Tells customers of a new unit, or of one of its offers. Call it with the unit locked. */
export function queueBroadcast(unitId: string, offerId: string | null): void {
  const kind: Broadcast['kind'] = offerId ? 'offer' : 'new_unit';
  enqueue(sql`
    INSERT INTO broadcasts (id, kind, unit_id, offer_id, created_at)
    SELECT ${newId()}, ${kind}, ${unitId}, ${offerId}, ${now()}
    WHERE NOT EXISTS (
      SELECT FROM broadcasts WHERE unit_id = ${unitId} AND kind = ${kind}
        AND created_at > ${subHours(now(), HOURS_BETWEEN_OFFERS)})`);
  runSoon(sendBroadcasts);
}

/** Nothing once the offer has ended or been deleted. */
async function noticeOf({ kind, unitId, offerId }: Broadcast): Promise<Notice | undefined> {
  const [unit] = await selectUnits(sql`WHERE u.id = ${unitId}`);
  if (kind === 'new_unit') return unit && newUnitNotice(unit);
  const offer = unit?.offers.find(({ id }) => id === offerId);
  return unit && offer && offerNotice(unit, offer);
}

async function nextReaders({ kind, sentUpTo, createdAt }: Broadcast): Promise<string[]> {
  const readers = await query<{ id: string }>(sql`
    SELECT id FROM users
    WHERE id > ${sentUpTo} AND role = 'customer' AND deleted_at IS NULL
      AND created_at <= ${createdAt}
      AND ${kind === 'offer' ? sql`notify_offers` : sql`notify_new_units`}
    ORDER BY id LIMIT ${BATCH_SIZE}`);
  return readers.map(({ id }) => id);
}

/** A hidden unit's news waits until it is shown again. */
const UNSENT = sql`
  broadcasts b JOIN units u ON u.id = b.unit_id WHERE b.finished_at IS NULL AND u.status = 'active'`;

/**
 * A batch commits with the mark of how far it got, so a restart neither skips nor repeats.
 * Returns whether this server has more of the broadcast to send.
 */
async function sendBatch(id: string): Promise<boolean> {
  const broadcast = await queryOne<Broadcast>(sql`
    SELECT b.id, b.kind, b.unit_id, b.offer_id, b.sent_up_to, b.created_at
    FROM ${UNSENT} AND b.id = ${id} FOR UPDATE OF b SKIP LOCKED`);
  if (!broadcast) return false;

  const notice = await noticeOf(broadcast);
  const readers = notice ? await nextReaders(broadcast) : [];
  if (notice) notify(readers, notice);
  const finished = readers.length < BATCH_SIZE;
  enqueue(sql`
    UPDATE broadcasts
    SET sent_up_to = ${readers.at(-1) ?? broadcast.sentUpTo}, finished_at = ${finished ? now() : null}
    WHERE id = ${broadcast.id}`);
  return !finished;
}

export function sendBroadcasts(stopping?: AbortSignal): Promise<void> {
  async function sendWhole(id: string): Promise<void> {
    while (!stopping?.aborted) {
      const began = performance.now();
      if (!(await transaction(() => sendBatch(id)))) return;
      await sleep((performance.now() - began) * REST_FACTOR);
    }
  }
  return forEachFound(sql`SELECT b.id FROM ${UNSENT} ORDER BY b.id`, sendWhole, stopping);
}
