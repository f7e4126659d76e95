/** Adds a job that a runner in another process locked a minute ago. Returns its id. */
async function addLockedJob(db, name, payload = {}) {
  const { id } = await db.one(
    "SELECT id FROM graphile_worker.add_job($1, $2::json, run_at => now() + interval '1 hour')",
    [name, JSON.stringify(payload)],
  );
  await db.run(
    `UPDATE graphile_worker._private_jobs
     SET locked_by = 'runner-' || id, locked_at = now() - interval '1 minute', run_at = now()
     WHERE id = $1`,
    [id],
  );
  return id;
}

const findJob = (db, jobId) =>
  db.one('SELECT locked_by FROM graphile_worker.jobs WHERE id = $1', [jobId]);

module.exports = { addLockedJob, findJob };
