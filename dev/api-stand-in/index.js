// An in-memory API for the app's Jest tests. dev/test/contract.test.js compares it with the server.
const path = require('node:path');
const { AppError, notFound } = require('../../server/utils/app-error');
const { loadModules } = require('../../server/utils/load-modules');
const { createState, getAccessToken } = require('./state');

const ROUTE_MODULES = loadModules(path.join(__dirname, 'routes'));
const PUBLIC_ROUTE_PATTERN = /^\w+ \/(auth|health|support)/;

/** `handlers` maps 'METHOD /path/:param' to `({ state, user, headers, params, query, body }) => data`. */
function compileRoutes(handlers) {
  return Object.entries(handlers).map(([route, handler]) => ({
    pattern: new RegExp(`^${route.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`),
    handler,
  }));
}

function parseParams(requestLine, pattern) {
  const encodedParams = Object.entries(requestLine.match(pattern).groups ?? {});
  return Object.fromEntries(
    encodedParams.map(([name, value]) => [name, decodeURIComponent(value)]),
  );
}

function handleRequest({ state, routes }, url, { method = 'GET', headers = {}, body }) {
  const requestLine = `${method} ${url.pathname.replace(/^\/api/, '')}`;
  const user = state.users.find(
    ({ id }) => headers.Authorization === `Bearer ${getAccessToken(state, id)}`,
  );
  if (!user && !PUBLIC_ROUTE_PATTERN.test(requestLine)) {
    throw new AppError(401, 'signed_out', 'Sign in to continue.');
  }

  const route = routes.find(({ pattern }) => pattern.test(requestLine));
  if (!route) throw notFound(requestLine);
  return route.handler({
    state,
    user,
    headers,
    params: parseParams(requestLine, route.pattern),
    query: Object.fromEntries(url.searchParams),
    body: typeof body === 'string' ? JSON.parse(body) : body,
  });
}

/**
 * Returns `fetch`, which serves the API from `state`; `state`, which a test may read and modify; and
 * `addRoutes(handlers)`, which adds or overrides routes.
 */
function createApiStandIn() {
  const state = createState();
  const routes = ROUTE_MODULES.flatMap(([, handlers]) => compileRoutes(handlers));

  function addRoutes(handlers) {
    routes.unshift(...compileRoutes(handlers));
  }

  async function fetch(url, options = {}) {
    try {
      const data = await handleRequest({ state, routes }, new URL(url), options);
      return new Response(JSON.stringify({ success: true, data }));
    } catch (error) {
      if (!(error instanceof AppError)) throw error;
      const { status, code, message, details } = error;
      return new Response(JSON.stringify({ success: false, code, message, ...details }), {
        status,
      });
    }
  }

  return { state, fetch, addRoutes };
}

module.exports = { createApiStandIn };
