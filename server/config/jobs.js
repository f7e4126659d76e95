const path = require('node:path');
const { Logger, parseCronItems, run } = require('graphile-worker');
const { loadModules } = require('../utils/load-modules');

const jobLogger = (log) =>
  new Logger(() => (level, message) => {
    if (level === 'error') log.error(message);
  });

/**
 * Runs the jobs in jobs/. Each file is the job of its name and exports `run(dependencies, payload)`, with
 * `cron` if it also runs on a schedule. A job that throws is tried again later.
 */
function startJobs(dependencies) {
  const jobs = loadModules(path.join(__dirname, '../jobs'));
  return run({
    pgPool: dependencies.db.pool,
    concurrency: 3,
    noHandleSignals: true,
    logger: jobLogger(dependencies.log),
    taskList: Object.fromEntries(
      jobs.map(([name, job]) => [
        name,
        async (payload) => {
          await job.run(dependencies, payload);
        },
      ]),
    ),
    parsedCronItems: parseCronItems(
      jobs
        .filter(([, job]) => job.cron)
        .map(([task, job]) => ({ task, match: job.cron, options: { maxAttempts: 1 } })),
    ),
  });
}

module.exports = { jobLogger, startJobs };
