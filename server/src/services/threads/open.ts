import type { ThreadRequest } from '@chalet/core/wire/threads';
import { queryOne, sql } from '../../config/sql';
import { transaction } from '../../config/transaction';
import { forbidden, invalid, notFound } from '../../errors';
import type { Caller } from '../accounts/caller';
import { refuseIfDeleted } from '../accounts/users';
import { attachPhotos } from '../photos/attach';
import { keepOpen } from '../tickets/progress';
import { write } from './send';
import { startOrJoin, type Matter } from './start';
import { findThread, type ThreadView } from './views';

async function inquiryMatter(caller: Caller, { ownerGroupId }: ThreadRequest): Promise<Matter> {
  if (caller.role !== 'customer') throw forbidden();
  const owner = await queryOne<{ id: string }>(sql`
    SELECT users.id FROM owner_groups g JOIN users ON users.id = g.user_id
    WHERE g.id = ${ownerGroupId} AND users.deleted_at IS NULL`);
  if (!owner) throw notFound();
  return { kind: 'inquiry', requesterId: caller.id, ownerGroupId, ownerId: owner.id };
}

/** An agent opens a ticket in the name of the booking's customer. */
async function requesterFor(caller: Caller, bookingId: string | undefined): Promise<string> {
  if (!bookingId) return caller.id;
  const booking = await queryOne<{ customerId: string; ownerId: string }>(sql`
    SELECT customer_id, owner_id FROM bookings WHERE id = ${bookingId}`);
  if (booking && caller.role === 'agent') return booking.customerId;
  if (booking?.customerId !== caller.id && booking?.ownerId !== caller.id) throw notFound();
  return caller.id;
}

async function ticketMatter(caller: Caller, request: ThreadRequest): Promise<Matter> {
  const { bookingId, wanted } = request;
  const ticketType = request.ticketType ?? (bookingId || request.topic ? 'complaint' : 'question');
  if (caller.role === 'agent' && !(bookingId && ticketType === 'complaint')) {
    throw invalid(bookingId ? 'ticketType' : 'bookingId', {
      en: 'An agent can only open a complaint about a booking.',
      ar: 'لا يفتح موظف الدعم إلا شكوى مرتبطة بحجز.',
    });
  }
  const topic = request.topic ?? (ticketType === 'complaint' ? 'other' : undefined);
  const requesterId = await requesterFor(caller, bookingId);
  if (requesterId !== caller.id) await refuseIfDeleted(requesterId);
  return { kind: 'ticket', requesterId, bookingId, ticketType, topic, wanted };
}

export function openThread(caller: Caller, request: ThreadRequest): Promise<ThreadView> {
  const { kind, text, photoUrls = [] } = request;
  const [firstPhoto, ...morePhotos] = new Set(photoUrls);
  return transaction(async () => {
    const matter = await (kind === 'inquiry' ? inquiryMatter : ticketMatter)(caller, request);
    const id = await startOrJoin(caller, matter, (change) => {
      if (caller.role === 'agent' && !change.thread.turn) keepOpen(change, 'agent_opened');
      write(change, { audience: 'requester', text, photoUrl: firstPhoto });
      for (const photoUrl of morePhotos)
        change.post({ audience: 'requester', photoUrl, follows: true });
    });
    // After the thread's lock, as a message does it.
    await attachPhotos(photoUrls, caller.id, 'photoUrls');
    return findThread(caller, id);
  });
}
