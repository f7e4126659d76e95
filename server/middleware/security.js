const cors = require('cors');
const helmet = require('helmet');

/** The origins whose pages may call the API. */
const ownOrigins = (settings) => [new URL(settings.publicUrl).origin, ...settings.allowedOrigins];

function securityHeaders(settings) {
  const secure = settings.publicUrl.startsWith('https:');
  return helmet({
    strictTransportSecurity: secure,
    contentSecurityPolicy: {
      directives: {
        // The barcode decoder is WebAssembly, and photos pass through blob: and data: addresses.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        imgSrc: ["'self'", 'blob:', 'data:'],
        connectSrc: ["'self'", 'blob:', 'data:'],
        // React Native for Web writes its styles at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        fontSrc: ["'self'"],
        upgradeInsecureRequests: secure ? [] : null,
      },
    },
  });
}

const listedOrigins = (settings) =>
  cors({ origin: ownOrigins(settings), credentials: true, exposedHeaders: ['ETag'], maxAge: 7200 });

module.exports = { ownOrigins, securityHeaders, listedOrigins };
