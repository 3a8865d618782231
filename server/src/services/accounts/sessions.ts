import { addHours } from 'date-fns/addHours';
import jwt from 'jsonwebtoken';
import { now } from '../../config/clock';
import { newId } from '../../config/ids';
import { secret } from '../../config/secret';
import { settings } from '../../config/settings';
import { sharedLookup } from '../../config/shared-lookup';
import { query, sql } from '../../config/sql';
import { unauthorized } from '../../errors';
import { publish } from '../../realtime/bus';
import type { SessionHolder } from './caller';
import { markSeen, recentlySeenFrom } from './presence';

const LIFE_HOURS = 90 * 24;

/** Returns its token, which only names the session. The row decides whether it still counts. */
export async function openSession(userId: string): Promise<string> {
  const id = newId();
  await query(sql`
    INSERT INTO sessions (id, user_id, expires_at, last_seen_at)
    VALUES (${id}, ${userId}, ${addHours(now(), LIFE_HOURS)}, ${now()})`);
  return jwt.sign({ jti: id }, secret, { noTimestamp: true });
}

function sessionIdOf(token: string): string {
  try {
    return (jwt.verify(token, secret, { algorithms: ['HS256'] }) as { jti: string }).jti;
  } catch {
    throw unauthorized();
  }
}

type SessionRow = Omit<SessionHolder, 'sessionId'> & { phone: string; lastSeenAt: Date | null };

const findSession = sharedLookup<string, SessionRow>(
  sql`uuid`,
  (sessionId) => sql`
    SELECT users.id, role, name, phone,
      CASE role WHEN 'agent' THEN last_seen_at END AS last_seen_at
    FROM sessions JOIN users ON users.id = user_id
    WHERE sessions.id = ${sessionId} AND expires_at > ${now()} AND deleted_at IS NULL`,
);

export async function checkSession(sessionId: string): Promise<SessionHolder> {
  const found = await findSession(sessionId);
  if (!found) throw unauthorized();
  const { id, role, name, phone, lastSeenAt } = found;
  if (role === 'agent' && !settings.AGENT_PHONES.includes(phone)) throw unauthorized();
  if (lastSeenAt && lastSeenAt < recentlySeenFrom()) await markSeen([sessionId]);
  return { id, role, name, sessionId };
}

export async function readSession(token: string): Promise<SessionHolder> {
  return checkSession(sessionIdOf(token));
}

export async function openAmong(sessionIds: string[]): Promise<Set<string>> {
  const open = await query<{ id: string }>(
    sql`SELECT id FROM sessions WHERE id = ANY(${sessionIds})`,
  );
  return new Set(open.map(({ id }) => id));
}

/** Ends one of the user's sessions, or all of them, and closes their sockets on every server. */
export async function endSessions(userId: string, sessionId?: string): Promise<void> {
  await query(sql`
    DELETE FROM sessions WHERE user_id = ${userId} AND id = coalesce(${sessionId}, id)`);
  publish('sessionsEnded', { userId, sessionId });
}

export async function clearExpiredSessions(): Promise<void> {
  const ended = await query<{ userId: string; sessionId: string }>(sql`
    DELETE FROM sessions WHERE expires_at <= ${now()} RETURNING user_id, id AS session_id`);
  for (const session of ended) publish('sessionsEnded', session);
}
