import { ROLES } from '@chalet/core/wire/accounts';
import { activity, statement, wallet } from '../controllers/wallet';
import { pageQuery } from '../schemas/fields';
import { route, type Route } from './route';

const paged = { input: pageQuery };

export const walletRoutes: Route[] = [
  route('GET /wallet', 'Read the balance and its entries', ['customer'], wallet, paged),
  route('GET /activity', 'Read the activity log', ROLES, activity, paged),
  route('GET /owners/:id/statement', 'Read what is owed', ['owner', 'agent'], statement, paged),
];
