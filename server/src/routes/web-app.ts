import path from 'node:path';
import compression from 'compression';
import express, { Router } from 'express';
import helmet from 'helmet';

/** Helmet's defaults, less the upgrade to HTTPS, which would break a trial on the local network. */
const pagePolicy = helmet.contentSecurityPolicy({
  directives: {
    imgSrc: ["'self'", 'data:', 'blob:'],
    connectSrc: ["'self'", 'data:', 'blob:'],
    fontSrc: ["'self'", 'data:'],
    styleSrc: ["'self'", "'unsafe-inline'"],
    upgradeInsecureRequests: null,
  },
});

/** Serves the app's web build. Any path that is not a file is a screen, and gets the page. */
export function webApp(folder: string): Router {
  const router = Router().use(pagePolicy, compression());
  // Expo puts a hash of the content in these files' names.
  for (const hashed of ['/_expo', '/assets']) {
    const options = { immutable: true, maxAge: '1y', fallthrough: false };
    router.use(hashed, express.static(path.join(folder, hashed), options));
  }
  return router
    .use(express.static(folder))
    .get('/*screen', (_request, response) => response.sendFile('index.html', { root: folder }));
}
