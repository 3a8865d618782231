import type { Instant } from '../riyadh-time';

/** The record that a notification opens. */
export interface NotificationTarget {
  kind: 'booking' | 'ticket' | 'inquiry' | 'unit' | 'wallet' | 'group';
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
