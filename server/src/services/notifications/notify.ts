import type { Wording } from '@chalet/core/language';
import type { NotificationTarget } from '@chalet/core/wire/notifications';
import { adapters } from '../../adapters/adapters';
import { now } from '../../config/clock';
import { newId } from '../../config/ids';
import { enqueue, sql } from '../../config/sql';
import { runSoon } from '../../jobs/runner';
import { publishChanges } from '../../realtime/bus';
import { deliverPushes } from './push';

/** It outlives a deleted account, so its words hold no person's name, phone or bank details. */
export interface Notice {
  type: string;
  title: Wording;
  body: Wording;
  target: NotificationTarget;
}

/** Stores a notification in the open transaction. The live event and the push follow its commit. */
export function notify(userIds: string[], { type, title, body, target }: Notice): void {
  if (userIds.length === 0) return;
  const at = now();
  const pushDueAt = adapters.pushSender ? at : null;
  enqueue(sql`
    INSERT INTO notifications (id, user_id, type, title, body, target, created_at, push_due_at)
    SELECT id, user_id, ${type}, ${title}, ${body}, ${target}, ${at}, ${pushDueAt}
    FROM unnest(${userIds.map(newId)}::uuid[], ${userIds}::uuid[]) AS reader (id, user_id)`);
  publishChanges(userIds, [{ kind: 'notification' }]);
  if (pushDueAt) runSoon(deliverPushes);
}
