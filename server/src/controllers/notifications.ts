import type { Page } from '@chalet/core/wire/common';
import type {
  Badges,
  Notification,
  PushRegistration,
  ReadNotificationsRequest,
} from '@chalet/core/wire/notifications';
import {
  countUnreadNotifications,
  listNotifications,
  markNotificationsRead,
} from '../services/notifications/inbox';
import { registerDevice } from '../services/notifications/push';
import { mapPage, type Paging } from '../services/paging';
import { unreadThreadCounts } from '../services/threads/unread';
import type { Call } from './call';

export async function list({ caller, input, language }: Call<Paging>): Promise<Page<Notification>> {
  return mapPage(await listNotifications(caller.id, input), (notification) => ({
    id: notification.id,
    type: notification.type,
    title: notification.title[language],
    body: notification.body[language],
    target: notification.target,
    readAt: notification.readAt?.toISOString() ?? null,
    createdAt: notification.createdAt.toISOString(),
  }));
}

export function markRead({ caller, input }: Call<ReadNotificationsRequest>): Promise<void> {
  return markNotificationsRead(caller.id, input.ids);
}

export async function badges({ caller }: Call): Promise<Badges> {
  const [notifications, { tickets, inquiries }] = await Promise.all([
    countUnreadNotifications(caller.id),
    unreadThreadCounts(caller),
  ]);
  return { notifications, tickets, inquiries };
}

export function register({ caller, input }: Call<PushRegistration>): Promise<void> {
  return registerDevice(caller.id, input.token);
}
