// graphile-worker keeps a job locked for four hours if its process is killed, or if the connection
// drops while the job is being fetched or completed. Leases reduce that to LEASE_DURATION.
const { setTimeout: sleep } = require('node:timers/promises');

const LEASE_DURATION = '10 seconds';
const RENEWAL_INTERVAL_MS = 2000;

async function renewLeases(db, jobIds) {
  if (jobIds.length === 0) return;
  await db.run(
    `INSERT INTO job_leases SELECT unnest($1::bigint[]), now() + $2::interval
     ON CONFLICT (job_id) DO UPDATE SET expires_at = excluded.expires_at`,
    [jobIds, LEASE_DURATION],
  );
  await db.run('DELETE FROM job_leases WHERE expires_at < now()');
}

/** The queue unlocks by runner, not by job, so a runner's other active jobs may also run again. */
async function unlockAbandonedJobs(db, log) {
  const abandonedJobs = await db.all(
    `SELECT id, locked_by FROM graphile_worker.jobs
     WHERE locked_at < now() - $1::interval
       AND NOT EXISTS (SELECT FROM job_leases WHERE job_id = jobs.id AND expires_at > now())`,
    [LEASE_DURATION],
  );
  if (abandonedJobs.length === 0) return;
  const runnerIds = abandonedJobs.map((job) => job.lockedBy);
  await db.run('SELECT graphile_worker.force_unlock_workers($1)', [runnerIds]);
  log.info(`Unlocked abandoned jobs: ${abandonedJobs.map((job) => job.id).join(', ')}`);
}

/** Until `stop()`, renews this process's leases and unlocks the abandoned jobs of any process. */
function startJobLeases(db, log) {
  const activeJobIds = new Set();
  const abortController = new AbortController();
  const { signal } = abortController;

  async function runRenewalLoop() {
    while (!signal.aborted) {
      try {
        await renewLeases(db, [...activeJobIds]);
        await unlockAbandonedJobs(db, log);
      } catch (error) {
        log.error(`Failed to update job leases: ${error.message}`);
      }
      // `sleep` rejects only when `signal` aborts.
      await sleep(RENEWAL_INTERVAL_MS, undefined, { signal }).catch(() => {});
    }
  }
  const renewalLoop = runRenewalLoop();

  async function runWithLease(jobId, work) {
    activeJobIds.add(jobId);
    try {
      await work();
    } finally {
      activeJobIds.delete(jobId);
    }
  }

  async function stop() {
    abortController.abort();
    await renewalLoop;
  }

  return { runWithLease, stop };
}

module.exports = { startJobLeases, unlockAbandonedJobs };
