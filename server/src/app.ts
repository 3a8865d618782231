import cors from 'cors';
import express, { type Express } from 'express';
import helmet from 'helmet';
import { settings } from './config/settings';
import { notFound } from './errors';
import { answerError } from './middleware/errors';
import { logRequest } from './middleware/request-log';
import { routerFor } from './routes/router';
import { ROUTES } from './routes/table';
import { webApp } from './routes/web-app';

export function createApp(webAppFolder: string): Express {
  return express()
    .set('trust proxy', settings.TRUST_PROXY)
    .use(logRequest)
    .use(
      helmet({
        contentSecurityPolicy: false, // Set on the web app's pages, where it means something.
        crossOriginResourcePolicy: { policy: 'cross-origin' },
        // Browsers log an error for these two over plain HTTP.
        crossOriginOpenerPolicy: false,
        originAgentCluster: false,
      }),
    )
    .use(cors({ maxAge: 7200, exposedHeaders: 'Date, Retry-After, X-Request-Id' })) // No cookies.
    .use(routerFor(ROUTES))
    .use('/app', webApp(webAppFolder))
    .get('/', (_request, response) => response.redirect('/app/'))
    .use((_request, _response, next) => next(notFound()))
    .use(answerError);
}
