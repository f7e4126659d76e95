const fs = require('node:fs');
const path = require('node:path');
const compression = require('compression');
const express = require('express');
const { ROOT } = require('../config/settings');

const WEB_BUILD = path.join(ROOT, 'app/dist');

// These files carry a hash of their content in their name.
const FOREVER = { immutable: true, maxAge: '1y', index: false };

const productPictures = (settings) =>
  express.static(path.join(settings.mediaDir, 'products'), {
    ...FOREVER,
    setHeaders: (res) => res.setHeader('Cross-Origin-Resource-Policy', 'cross-origin'),
  });

/** The built web app, if there is one. Every screen's address answers with its one page. */
function webApp() {
  const router = express.Router();
  if (!fs.existsSync(path.join(WEB_BUILD, 'index.html'))) return router;

  router.use(compression());
  for (const folder of ['/_expo', '/assets']) {
    router.use(folder, express.static(path.join(WEB_BUILD, folder), FOREVER), (req, res) =>
      res.sendStatus(404),
    );
  }
  router.use(express.static(WEB_BUILD, { index: false }));
  router.get('/{*screen}', (req, res) => res.sendFile('index.html', { root: WEB_BUILD }));
  return router;
}

module.exports = { productPictures, webApp };
