const { once } = require('node:events');
const http = require('node:http');
const { createApp } = require('./app');
const { startJobs } = require('./config/jobs');

/** Listens and runs jobs. `stop()` finishes the requests and jobs under way, then closes the parts. */
async function serve(parts) {
  const server = http.createServer({ keepAliveTimeout: 65_000 }, createApp(parts));
  await once(server.listen(parts.settings.port, parts.settings.host), 'listening');
  const jobs = await startJobs(parts);

  async function stop() {
    const closed = once(server.close(), 'close');
    const sweep = setInterval(() => server.closeIdleConnections(), 50);
    await Promise.all([closed, jobs.stop()]);
    clearInterval(sweep);
    await parts.close();
  }
  return { server, port: server.address().port, stop };
}

module.exports = { serve };
