const path = require('node:path');
const zlib = require('node:zlib');
const compression = require('compression');
const express = require('express');
const { MAX_JSON_BYTES } = require('@keyway/rules/limits');
const { requireUser } = require('./middleware/auth');
const { createErrorHandler, unknownRoute } = require('./middleware/errors');
const { createRequestLogger } = require('./middleware/request-log');
const { listedOrigins, securityHeaders } = require('./middleware/security');
const { productPictures, createWebAppRouter } = require('./middleware/static-files');
const { loadModules } = require('./utils/load-modules');

// For a 500-line cart, the fastest levels halve the CPU time and add 10 to 15% to the size.
const API_COMPRESSION = {
  threshold: '32kb',
  level: zlib.constants.Z_BEST_SPEED,
  brotli: { params: { [zlib.constants.BROTLI_PARAM_QUALITY]: 1 } },
};

function neverCache(req, res, next) {
  res.setHeader('Cache-Control', 'no-store');
  next();
}

/**
 * Builds the Express app. Each routes/<name>.js exports `(dependencies) => router`, which is mounted
 * at /api/<name> and requires authentication unless the module sets `isPublic`.
 */
function createApp(dependencies) {
  const { settings, log } = dependencies;
  const app = express();
  app.set('trust proxy', settings.trustProxy);
  app.set('etag', false);
  app.use(createRequestLogger(log), securityHeaders(settings));

  app.use(
    '/api',
    listedOrigins(settings),
    neverCache,
    compression(API_COMPRESSION),
    express.json({ limit: MAX_JSON_BYTES }),
  );
  const authenticateUser = requireUser(dependencies);
  for (const [name, createRouter] of loadModules(path.join(__dirname, 'routes'))) {
    app.use(
      `/api/${name}`,
      createRouter.isPublic ? [] : authenticateUser,
      createRouter(dependencies),
    );
  }

  app.use('/media/products', productPictures(settings));
  app.use(['/api', '/media'], unknownRoute);
  app.use(createWebAppRouter(), unknownRoute, createErrorHandler(log));
  return app;
}

module.exports = { createApp };
