import { ROLES } from '@chalet/core/wire/accounts';
import * as notifications from '../controllers/notifications';
import { pageQuery } from '../schemas/fields';
import { pushRegistration, readRequest } from '../schemas/notifications';
import { route, type Route } from './route';

export const notificationRoutes: Route[] = [
  route('GET /notifications', 'List your notifications', ROLES, notifications.list, {
    input: pageQuery,
  }),
  route('POST /notifications/read', 'Mark notifications as read', ROLES, notifications.markRead, {
    input: readRequest,
  }),
  route('GET /badges', 'Count what you have not read', ROLES, notifications.badges),
  route('POST /push/register', 'Get pushes on this device', ROLES, notifications.register, {
    input: pushRegistration,
    ownTransactions: true,
  }),
];
