/**
 * Queues jobs/<name>.js. Inside a transaction, the job exists only if that commits. Of the jobs that
 * are due, those with the lowest `priority` run first.
 */
async function queueJob(tx, name, payload = {}, { runAt = null, key = null, priority = 0 } = {}) {
  await tx.run(
    'SELECT graphile_worker.add_job($1, $2::json, run_at => $3, job_key => $4, priority => $5)',
    [name, JSON.stringify(payload), runAt, key, priority],
  );
}

/** Removes the job that was queued with `key`. If it is already running, it is not retried. */
const cancelJob = (tx, key) => tx.run('SELECT FROM graphile_worker.remove_job($1)', [key]);

/** Deletes the jobs whose last attempt failed over 30 days ago. */
function deleteFailedJobs(db) {
  return db.run(
    `SELECT graphile_worker.complete_jobs(ARRAY(
       SELECT id FROM graphile_worker.jobs
       WHERE attempts >= max_attempts AND run_at < now() - interval '30 days'
     ))`,
  );
}

module.exports = { queueJob, cancelJob, deleteFailedJobs };
