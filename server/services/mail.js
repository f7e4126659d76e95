const { queueJob } = require('./job-queue');
const { renderMail } = require('./mail-template');

// Payments and sign-in codes, at the default priority of 0, run ahead of a backlog of notifications.
const NOTIFICATION_PRIORITY = 1;
// The nodemailer codes for a working server that refuses one message.
const REJECTION_CODES = ['EENVELOPE', 'EMESSAGE'];
const OUTAGE_ERROR_PREFIX = 'SMTP server unavailable';

/**
 * Queues a mail in the transaction that causes it. Every value is plain text:
 * `{ to, subject, heading, paragraphs, rows?: [[label, value]], code?, action?: { label, path }, footnote?, replyTo? }`.
 */
const queueMail = (tx, mail) =>
  queueJob(tx, 'send-mail', mail, { priority: NOTIFICATION_PRIORITY });

/** Sends `mail`, shaped as for `queueMail`, over SMTP. Call it only from a job, which is retried. */
async function sendMail({ mailer, settings }, mail, messageId) {
  const { to, replyTo, subject } = mail;
  const content = renderMail(mail, settings.publicUrl);
  try {
    await mailer.sendMail({ to, replyTo, subject, messageId, ...content });
  } catch (error) {
    if (REJECTION_CODES.includes(error.code)) throw error;
    throw new Error(`${OUTAGE_ERROR_PREFIX}: ${error.message}`, { cause: error });
  }
}

/**
 * If the SMTP server responds, retries the jobs that failed while it did not. Their own backoff
 * grows to six hours, which makes their attempts last for an outage of about four days.
 */
async function retryDelayedMail({ db, mailer, log }) {
  const { jobIds } = await db.one(
    `SELECT array_agg(id) AS job_ids FROM graphile_worker.jobs
     WHERE run_at > now() AND starts_with(last_error, $1)`,
    [OUTAGE_ERROR_PREFIX],
  );
  if (!jobIds) return;
  try {
    await mailer.verify();
  } catch (error) {
    log.error(`${OUTAGE_ERROR_PREFIX}: ${error.message}. Delayed messages: ${jobIds.length}.`);
    return;
  }
  await db.run('SELECT FROM graphile_worker.reschedule_jobs($1, run_at => now())', [jobIds]);
}

module.exports = { queueMail, sendMail, retryDelayedMail };
