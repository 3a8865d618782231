import type { Seat } from '@chalet/core/tickets/audience';
import type { Audience } from '@chalet/core/wire/threads';
import { sql, type Sql } from '../../config/sql';
import type { Caller } from '../accounts/caller';

export type Viewer = Pick<Caller, 'id' | 'role'>;

export interface SeatRecord {
  seat: Seat;
  /** Null for the desk. */
  userId: string | null;
  audiences: Audience[];
}

export function seatOf<Row extends SeatRecord>(viewer: Viewer, seats: Row[]): Row | undefined {
  return seats.find(({ userId }) => userId === (viewer.role === 'agent' ? null : viewer.id));
}

/** The same choice, as a condition on `thread_seats s`. */
export function isSeatOf(viewer: Viewer): Sql {
  return viewer.role === 'agent' ? sql`s.seat = 'desk'` : sql`s.user_id = ${viewer.id}`;
}

/** A condition on `messages m`. */
export function isReadableBy(viewer: Viewer): Sql {
  return sql`EXISTS (
    SELECT FROM thread_seats s
    WHERE s.thread_id = m.thread_id AND ${isSeatOf(viewer)} AND m.audience = ANY(s.audiences))`;
}
