const fs = require('node:fs');
const path = require('node:path');
const express = require('express');
const expressStaticGzip = require('express-static-gzip');
const { ROOT } = require('../config/settings');

const WEB_BUILD = path.join(ROOT, 'app/dist');

// These files carry a hash of their content in their name.
const FOREVER = { immutable: true, maxAge: '1y', index: false };

// The build writes a .br and a .gz copy beside each large file.
const PRECOMPRESSED_OPTIONS = {
  enableBrotli: true,
  orderPreference: ['br'],
  index: false,
  serveStatic: FOREVER,
};

const productPictures = (settings) =>
  express.static(path.join(settings.mediaDir, 'products'), {
    ...FOREVER,
    setHeaders: (res) => res.setHeader('Cross-Origin-Resource-Policy', 'cross-origin'),
  });

/** index.html names the current bundles, so browsers must revalidate it on every load. */
function sendIndexPage(req, res) {
  res.sendFile('index.html', { root: WEB_BUILD, headers: { 'Cache-Control': 'no-cache' } });
}

/** Serves the web build if it exists. Any path that is not a file returns index.html. */
function createWebAppRouter() {
  const router = express.Router();
  if (!fs.existsSync(path.join(WEB_BUILD, 'index.html'))) return router;

  for (const directory of ['/_expo', '/assets']) {
    const serveFiles = expressStaticGzip(path.join(WEB_BUILD, directory), PRECOMPRESSED_OPTIONS);
    router.use(directory, serveFiles, (req, res) => res.sendStatus(404));
  }
  router.use(express.static(WEB_BUILD, { index: false }));
  router.get('/{*screen}', sendIndexPage);
  return router;
}

module.exports = { productPictures, createWebAppRouter };
