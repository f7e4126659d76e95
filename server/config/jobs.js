const path = require('node:path');
const { Logger, parseCronItems, run } = require('graphile-worker');
const { loadModules } = require('../utils/load-modules');
const { openDatabase } = require('./database');
const { startJobLeases } = require('./job-leases');

// Jobs mostly wait for I/O. With fewer workers, mail falls behind orders on a busy process.
const CONCURRENCY = 10;
// The queue has its own pool because it holds one connection permanently for LISTEN, and because
// leases must be renewed even when requests have exhausted the main pool.
const QUEUE_POOL_SIZE = 4;

const createJobLogger = (log) =>
  new Logger(() => (level, message) => {
    if (level === 'error') log.error(message);
  });

function createTaskList(jobs, dependencies, leases) {
  const taskList = {};
  for (const [name, job] of jobs) {
    taskList[name] = (payload, { job: jobRow }) =>
      leases.runWithLease(jobRow.id, () => job.run(dependencies, payload, jobRow));
  }
  return taskList;
}

function createCronItems(jobs) {
  const scheduledJobs = jobs.filter(([, job]) => job.cron);
  return parseCronItems(
    scheduledJobs.map(([task, job]) => ({ task, match: job.cron, options: { maxAttempts: 1 } })),
  );
}

/** graphile-worker caches a failure of its first poll, and would then never run a job. */
function waitForFirstPoll({ events }) {
  return new Promise((resolve, reject) => {
    events.once('job:start', resolve);
    events.once('worker:getJob:empty', resolve);
    events.once('worker:getJob:error', ({ error }) => reject(error));
  });
}

/**
 * Runs the jobs in jobs/. Each file is the job of its name and exports
 * `run(dependencies, payload, jobRow)`, and `cron` if it is scheduled. A job that throws or is
 * interrupted runs again, so it must be safe to repeat. `stop()` waits for the active jobs.
 */
async function startJobs(dependencies) {
  const { settings, log } = dependencies;
  const jobs = loadModules(path.join(__dirname, '../jobs'));
  const queueDb = openDatabase({ ...settings, databasePoolSize: QUEUE_POOL_SIZE }, log);
  const leases = startJobLeases(queueDb, log);
  const runner = await run({
    pgPool: queueDb.pool,
    concurrency: CONCURRENCY,
    noHandleSignals: true,
    logger: createJobLogger(log),
    taskList: createTaskList(jobs, dependencies, leases),
    parsedCronItems: createCronItems(jobs),
  });
  await waitForFirstPoll(runner);

  async function stop() {
    await runner.stop();
    await leases.stop();
    // The runner does not await the query that completes a job, and a closing pool drops waiting
    // queries. The pool is first in, first out, so none is waiting once this one has run.
    await queueDb.run('SELECT 1').finally(queueDb.close);
  }
  return { stop };
}

module.exports = { createJobLogger, startJobs };
