import { accountRoutes } from './accounts';
import { bookingRoutes } from './bookings';
import { deskRoutes } from './desk';
import { notificationRoutes } from './notifications';
import { describeApi } from './openapi';
import { photoRoutes } from './photos';
import { reviewRoutes } from './reviews';
import { route, type Route } from './route';
import { serviceRoutes } from './service';
import { threadRoutes } from './threads';
import { unitRoutes } from './units';
import { walletRoutes } from './wallet';

/** Every call of the API. The router, the OpenAPI file and the access tests are made from it. */
export const ROUTES: Route[] = [
  ...unitRoutes,
  ...bookingRoutes,
  ...threadRoutes,
  ...deskRoutes,
  ...walletRoutes,
  ...reviewRoutes,
  ...photoRoutes,
  ...notificationRoutes,
  ...accountRoutes,
  ...serviceRoutes,
  route('GET /openapi.json', 'Describe this API', 'anyone', (): object => describeApi(ROUTES)),
];
