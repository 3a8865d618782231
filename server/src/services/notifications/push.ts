import type { Language } from '@chalet/core/language';
import { addMinutes } from 'date-fns/addMinutes';
import { adapters, type PushDetails, type PushSender } from '../../adapters/adapters';
import { callAdapter } from '../../adapters/call-adapter';
import { now } from '../../config/clock';
import { query, sql } from '../../config/sql';
import { ApiError } from '../../errors';
import type { Notice } from './notify';

const AT_ONCE = 50;
const MOST_TRIES = 5;
/** Longer than an adapter may take, so that no other server repeats a push still under way. */
const RETRY_AFTER_MINUTES = 2;

type Push = Pick<Notice, 'title' | 'body'> &
  PushDetails & { userId: string; language: Language; isDeleted: boolean };

/** A device belongs to whoever registered it last. */
export async function registerDevice(userId: string, token: string): Promise<void> {
  await query(sql`
    UPDATE users SET push_token = CASE id WHEN ${userId} THEN ${token} END
    WHERE (id = ${userId} OR push_token = ${token}) AND deleted_at IS NULL`);
  const { answered } = await callAdapter('pushSender', async () =>
    adapters.pushSender?.register(token, userId),
  );
  if (!answered) {
    throw new ApiError(503, 'push_not_registered', {
      en: 'We could not set up notifications on this device. Try again in a moment.',
      ar: 'تعذّر تفعيل الإشعارات على هذا الجهاز. أعد المحاولة بعد قليل.',
    });
  }
}

/** Newest first, so that a reply from support does not queue behind a broadcast. */
function claimPushes(): Promise<Push[]> {
  return query(sql`
    WITH due AS MATERIALIZED (
      SELECT id FROM notifications WHERE push_due_at <= ${now()}
      ORDER BY push_due_at DESC LIMIT ${AT_ONCE} FOR UPDATE SKIP LOCKED)
    UPDATE notifications SET
      push_tries = push_tries + 1,
      push_due_at = CASE WHEN push_tries + 1 < ${MOST_TRIES}
        THEN ${addMinutes(now(), RETRY_AFTER_MINUTES)}::timestamptz END
    FROM users WHERE notifications.id = ANY(ARRAY(TABLE due)) AND users.id = user_id
    RETURNING notifications.id AS notification_id, user_id, title, body, target, language,
      push_token AS token, deleted_at IS NOT NULL AS is_deleted`);
}

/** Returns the id of the notification if no push is owed any more. */
async function sendPush(sender: PushSender, push: Push): Promise<string | null> {
  const { userId, title, body, language, isDeleted, ...details } = push;
  // The operator's sender may still know the device of an account that is gone.
  if (isDeleted) return details.notificationId;
  const { answered } = await callAdapter('pushSender', () =>
    sender.send(userId, title[language], body[language], details),
  );
  return answered ? details.notificationId : null;
}

export async function deliverPushes(stopping: AbortSignal): Promise<void> {
  const sender = adapters.pushSender;
  while (sender && !stopping.aborted) {
    const pushes = await claimPushes();
    if (pushes.length === 0) return;
    const sentIds = await Promise.all(pushes.map((push) => sendPush(sender, push)));
    await query(sql`UPDATE notifications SET push_due_at = NULL WHERE id = ANY(${sentIds})`);
  }
}
