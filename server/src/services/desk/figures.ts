import { toMoney, type Halalas } from '@chalet/core/money';
import { atRiyadhHour, eachDay, plusDays, riyadhDay, type Day } from '@chalet/core/riyadh-time';
import type { DeskFigures } from '@chalet/core/wire/desk';
import { now } from '../../config/clock';
import { query, sql, type Sql } from '../../config/sql';

const TOP_UNITS = 5;

type Totals = Omit<DeskFigures, 'credited' | 'byDay' | 'topTopics' | 'topUnits'> & {
  credited: Halalas;
};

function raisedSince(from: Date): Sql {
  return sql`threads WHERE kind = 'ticket' AND created_at >= ${from}`;
}

function medianMinutes(seconds: Sql): Sql {
  return sql`round(percentile_cont(0.5) WITHIN GROUP (ORDER BY ${seconds})::numeric / 60)`;
}

async function totalsSince(from: Date): Promise<Totals> {
  const [totals] = await query<Totals>(sql`
    SELECT
      (SELECT count(*) FROM threads WHERE turn IS NOT NULL) AS open,
      (SELECT count(*) FROM threads WHERE turn = 'support' AND reply_due_at < ${now()}) AS overdue,
      (SELECT ${medianMinutes(sql`extract(epoch FROM resolved_at - created_at)`)} FROM threads
        WHERE status = 'resolved' AND resolved_at >= ${from}) AS median_resolution_minutes,
      (SELECT coalesce(sum((step ->> 'amount')::numeric), 0) * 100 FROM messages
        WHERE step ->> 'type' = 'credited' AND created_at >= ${from}) AS credited,
      ${medianMinutes(sql`first_reply_seconds`)} AS median_first_reply_minutes,
      avg(last_feedback::int) AS solved_share
    FROM ${raisedSince(from)}`);
  return totals as Totals;
}

function ticketsByDay(days: Day[]): Promise<DeskFigures['byDay']> {
  const starts = days.map((day) => atRiyadhHour(day, 0));
  return query(sql`
    SELECT day, (
      SELECT count(*) FROM threads
      WHERE kind = 'ticket' AND created_at >= start AND created_at < start + interval '24 hours'
    ) AS tickets
    FROM unnest(${days}::text[], ${starts}::timestamptz[]) AS days (day, start) ORDER BY day`);
}

/** For the last `dayCount` Riyadh days, today included. */
export async function deskFigures(dayCount: number): Promise<DeskFigures> {
  const today = riyadhDay(now());
  const firstDay = plusDays(today, 1 - dayCount);
  const from = atRiyadhHour(firstDay, 0);
  const complaints = sql`${raisedSince(from)} AND ticket_type = 'complaint'`;
  const [totals, byDay, topTopics, topUnits] = await Promise.all([
    totalsSince(from),
    ticketsByDay(eachDay(firstDay, today)),
    query<DeskFigures['topTopics'][number]>(sql`
      SELECT topic, count(*) AS complaints FROM ${complaints}
      GROUP BY topic ORDER BY complaints DESC, topic`),
    query<DeskFigures['topUnits'][number]>(sql`
      SELECT unit_id, (SELECT name FROM units WHERE id = unit_id), count(*) AS complaints
      FROM ${complaints} AND unit_id IS NOT NULL
      GROUP BY unit_id ORDER BY complaints DESC, unit_id LIMIT ${TOP_UNITS}`),
  ]);
  return { ...totals, credited: toMoney(totals.credited), byDay, topTopics, topUnits };
}
