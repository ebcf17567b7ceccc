import { API_HEADER } from '@haulworthy/domain';
import compression from 'compression';
import express from 'express';
import { strictTransportSecurity, xContentTypeOptions } from 'helmet';
import { requireUser } from './middleware/authentication.js';
import { createErrorHandler, rejectUnknownRoute } from './middleware/errors.js';
import { parseJsonBody } from './middleware/input.js';
import { createAuthRouter } from './routes/auth.js';
import { createHealthRouter } from './routes/health.js';
import { USER_ROUTER_FACTORIES } from './routes/index.js';

function setApiHeaders(_request, response, next) {
  response.set({ [API_HEADER]: '1', 'Cache-Control': 'no-store' });
  next();
}

/** `dependencies` is the result of `createDependencies`, with an optional `purchaseVerifier`. */
export function createApp(dependencies) {
  const app = express();
  app.set('trust proxy', dependencies.config.trustedProxyCount);
  app.set('etag', false);
  // The server sends no HTML, so helmet's other headers have nothing to protect.
  app.use(strictTransportSecurity(), xContentTypeOptions(), setApiHeaders);
  app.use(compression({ threshold: '8kb' }), parseJsonBody);
  app.use(createHealthRouter(dependencies), createAuthRouter(dependencies));
  app.use(requireUser(dependencies));
  app.use(USER_ROUTER_FACTORIES.map((createRouter) => createRouter(dependencies)));
  app.use(rejectUnknownRoute, createErrorHandler(dependencies.logger));
  return app;
}
