-- A process renews a row here for each job that it is running. A job that is locked in the queue
-- without a current lease was abandoned, and is unlocked so that it runs again.
CREATE UNLOGGED TABLE job_leases (
  job_id bigint PRIMARY KEY,
  expires_at timestamptz NOT NULL
);
