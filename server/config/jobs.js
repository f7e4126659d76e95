const path = require('node:path');
const { Logger, parseCronItems, run } = require('graphile-worker');
const { loadModules } = require('../utils/load-modules');

const jobLogger = (log) =>
  new Logger(() => (level, message) => {
    if (level === 'error') log.error(message);
  });

/**
 * Runs the jobs in jobs/. Each file is the job of its name and exports
 * `run(dependencies, payload, jobRow)`, and `cron` if it is scheduled. A job that throws is retried.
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
        async (payload, helpers) => {
          await job.run(dependencies, payload, helpers.job);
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
