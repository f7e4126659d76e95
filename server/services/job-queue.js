/** Queues jobs/<name>.js. Inside a transaction, the job exists only if that commits. */
async function queueJob(tx, name, payload = {}, { runAt = null, key = null } = {}) {
  await tx.run('SELECT graphile_worker.add_job($1, $2::json, run_at => $3, job_key => $4)', [
    name,
    JSON.stringify(payload),
    runAt,
    key,
  ]);
}

module.exports = { queueJob };
