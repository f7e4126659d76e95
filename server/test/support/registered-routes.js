const { mock } = require('node:test');
const express = require('express');
const { createApp } = require('../../app');

const joinPaths = (prefix, path) => (path === '/' ? prefix : prefix + path);

/** Express keeps no mount paths, so they are recorded while the app is built. */
function createAppWithMountPaths(dependencies) {
  const useSpy = mock.method(express.Router.prototype, 'use');
  const app = createApp(dependencies);
  const mountPaths = new Map();
  for (const call of useSpy.mock.calls) {
    const [path, ...handlers] = call.arguments;
    if (typeof path !== 'string') continue;
    for (const handler of handlers.flat()) mountPaths.set(handler, path);
  }
  useSpy.mock.restore();
  return { app, mountPaths };
}

/** Returns every route that the Express app registers under /api, such as "GET /lists/:id". */
function listRegisteredRoutes(dependencies) {
  const { app, mountPaths } = createAppWithMountPaths(dependencies);
  const routeNames = [];

  function collectRoutes(router, prefix) {
    for (const { route, handle } of router.stack) {
      if (handle.stack) collectRoutes(handle, joinPaths(prefix, mountPaths.get(handle) ?? '/'));
      for (const method of Object.keys(route?.methods ?? {})) {
        routeNames.push(`${method.toUpperCase()} ${joinPaths(prefix, route.path)}`);
      }
    }
  }

  collectRoutes(app.router, '');
  return routeNames
    .filter((name) => name.includes(' /api/'))
    .map((name) => name.replace('/api', ''));
}

module.exports = { listRegisteredRoutes };
