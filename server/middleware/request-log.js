const { randomUUID } = require('node:crypto');
const morgan = require('morgan');

function assignId(req, res, next) {
  req.id = randomUUID();
  res.setHeader('X-Request-Id', req.id);
  next();
}

/** Omits the query string, which can contain a sign-in code, a card form token or a search. */
function formatLogLine(tokens, req, res) {
  const [requestPath] = req.originalUrl.split('?');
  const status = tokens.status(req, res) ?? 'aborted';
  const durationMs = tokens['response-time'](req, res, 1);
  const duration = durationMs ? `${durationMs}ms` : '-';
  return [req.id, req.method, requestPath, status, duration, req.user?.id ?? '-'].join(' ');
}

/** Returns middleware that sets `req.id` and logs each request, except for 304 responses. */
const createRequestLogger = (log) => [
  assignId,
  morgan(formatLogLine, {
    skip: (req, res) => res.statusCode === 304,
    stream: { write: (text) => log.info(text.trimEnd()) },
  }),
];

module.exports = { createRequestLogger };
