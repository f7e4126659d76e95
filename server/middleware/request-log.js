const { randomUUID } = require('node:crypto');
const morgan = require('morgan');

function assignId(req, res, next) {
  req.id = randomUUID();
  res.setHeader('X-Request-Id', req.id);
  next();
}

// The query string is left out: it can hold a sign-in code, a card form's link or a search.
const line = (tokens, req, res) =>
  [
    req.id,
    req.method,
    req.originalUrl.split('?')[0],
    tokens.status(req, res),
    `${tokens['response-time'](req, res, 1)}ms`,
    req.user?.id ?? '-',
  ].join(' ');

/** Gives each request an id and logs it, except for polls that found nothing new. */
const requestLog = (log) => [
  assignId,
  morgan(line, {
    skip: (req, res) => res.statusCode === 304,
    stream: { write: (text) => log.info(text.trimEnd()) },
  }),
];

module.exports = { requestLog };
