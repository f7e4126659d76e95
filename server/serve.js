const { once } = require('node:events');
const http = require('node:http');
const { createApp } = require('./app');
const { startJobs } = require('./config/jobs');

/** Listens and runs jobs. `stop()` finishes the requests and jobs under way, then closes the dependencies. */
async function serve(dependencies) {
  const server = http.createServer({ keepAliveTimeout: 65_000 }, createApp(dependencies));
  await once(server.listen(dependencies.settings.port, dependencies.settings.host), 'listening');
  const jobs = await startJobs(dependencies);

  async function stop() {
    const closed = once(server.close(), 'close');
    const sweep = setInterval(() => server.closeIdleConnections(), 50);
    await Promise.all([closed, jobs.stop()]);
    clearInterval(sweep);
    await dependencies.close();
  }
  return { server, port: server.address().port, stop };
}

module.exports = { serve };
