const path = require('node:path');
const zlib = require('node:zlib');
const compression = require('compression');
const express = require('express');
const { MAX_JSON_BYTES } = require('@keyway/rules/limits');
const { requireUser } = require('./middleware/auth');
const { answerErrors, unknownRoute } = require('./middleware/errors');
const { requestLog } = require('./middleware/request-log');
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
 * Builds the Express app from the dependencies that it is handed. Each routes/<name>.js exports
 * `(dependencies) => router` and answers under /api/<name>, to signed-in users only unless it sets `isPublic`.
 */
function createApp(dependencies) {
  const { settings, log } = dependencies;
  const app = express();
  app.set('trust proxy', settings.trustProxy);
  app.set('etag', false);
  app.use(requestLog(log), securityHeaders(settings));

  app.use(
    '/api',
    listedOrigins(settings),
    neverCache,
    compression(API_COMPRESSION),
    express.json({ limit: MAX_JSON_BYTES }),
  );
  const signedIn = requireUser(dependencies);
  for (const [name, routes] of loadModules(path.join(__dirname, 'routes'))) {
    app.use(`/api/${name}`, routes.isPublic ? [] : signedIn, routes(dependencies));
  }

  app.use('/media/products', productPictures(settings));
  app.use(['/api', '/media'], unknownRoute);
  app.use(createWebAppRouter(), unknownRoute, answerErrors(log));
  return app;
}

module.exports = { createApp };
