import * as service from '../controllers/service';
import { route, type Route } from './route';

export const serviceRoutes: Route[] = [
  route('GET /health', 'Check that the database answers', 'anyone', service.health),
  route('GET /config', 'Learn what this server offers', 'anyone', service.config),
];
