import type { Instant } from '../riyadh-time';

export const TARGET_KINDS = ['booking', 'ticket', 'inquiry', 'unit', 'wallet'] as const;

/** The record that a notification opens. */
export interface NotificationTarget {
  kind: (typeof TARGET_KINDS)[number];
  id: string;
}

/** GET /notifications, worded in the language of `Accept-Language`. */
export interface Notification {
  id: string;
  type: string;
  title: string;
  body: string;
  target: NotificationTarget;
  readAt: Instant | null;
  createdAt: Instant;
}

/** POST /notifications/read. With no ids, all are marked. */
export interface ReadNotificationsRequest {
  ids?: string[];
}

/** GET /badges: unread notifications, and threads with unread messages. */
export interface Badges {
  notifications: number;
  tickets: number;
  inquiries: number;
}

/** POST /push/register */
export interface PushRegistration {
  token: string;
}
