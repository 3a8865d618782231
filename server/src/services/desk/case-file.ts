import type { Language } from '@chalet/core/language';
import type { CaseFile, EarlierComplaint } from '@chalet/core/wire/desk';
import { query, queryOne, sql, type Sql } from '../../config/sql';
import { notFound } from '../../errors';
import type { Caller } from '../accounts/caller';
import { bookingLog } from '../activity/log';
import { findBooking, type BookingRecord } from '../bookings/records';
import { isSeatOf } from '../threads/seats';
import { THREADS_WITH_SEATS, VIEW_COLUMNS, type ThreadView } from '../threads/views';

export type ComplaintRow = Omit<EarlierComplaint, 'createdAt'> & { createdAt: Date };

export interface CaseRecord extends Pick<CaseFile, 'requester' | 'log'> {
  thread: ThreadView;
  booking: BookingRecord | null;
  byCustomer: ComplaintRow[];
  aboutUnit: ComplaintRow[];
}

function otherComplaints(threadId: string, related: Sql): Promise<ComplaintRow[]> {
  return query(sql`
    SELECT id, reference, topic, status, outcome, unit_name, created_at FROM threads
    WHERE ${related} AND ticket_type = 'complaint' AND id <> ${threadId}
    ORDER BY created_at DESC LIMIT 10`);
}

export async function readCase(agent: Caller, id: string, language: Language): Promise<CaseRecord> {
  const thread = await queryOne<
    ThreadView & Pick<CaseFile, 'requester'> & { unitId: string | null }
  >(sql`
    SELECT ${VIEW_COLUMNS}, t.unit_id, (
      SELECT json_build_object('id', id, 'name', name, 'phone', phone, 'language', language,
        'role', coalesce(former_role, role))
      FROM users WHERE id = t.customer_id
    ) AS requester
    FROM ${THREADS_WITH_SEATS} WHERE t.id = ${id} AND ${isSeatOf(agent)}`);
  if (!thread) throw notFound();
  const { bookingId, customerId, unitId, requester } = thread;
  const [booking, log, byCustomer, aboutUnit] = await Promise.all([
    bookingId ? findBooking(bookingId, agent) : null,
    bookingId ? bookingLog(bookingId, agent, language) : [],
    otherComplaints(id, sql`customer_id = ${customerId}`),
    otherComplaints(id, sql`unit_id = ${unitId}`),
  ]);
  return { thread, requester, booking, log, byCustomer, aboutUnit };
}
