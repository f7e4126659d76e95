const path = require('node:path');
const { Logger, parseCronItems, run } = require('graphile-worker');
const { loadFolder } = require('../utils/load-folder');

const jobLogger = (log) =>
  new Logger(() => (level, message) => {
    if (level === 'error') log.error(message);
  });

/**
 * Runs the jobs in jobs/. Each file is the job of its name and exports `run(parts, payload)`, with
 * `cron` if it also runs on a schedule. A job that throws is tried again later.
 */
function startJobs(parts) {
  const jobs = loadFolder(path.join(__dirname, '../jobs'));
  return run({
    pgPool: parts.db.pool,
    concurrency: 3,
    noHandleSignals: true,
    logger: jobLogger(parts.log),
    taskList: Object.fromEntries(
      jobs.map(([name, job]) => [
        name,
        async (payload) => {
          await job.run(parts, payload);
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
