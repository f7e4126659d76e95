const { queueJob } = require('./job-queue');
const { renderMail } = require('./mail-template');

/**
 * Queues a mail in the transaction that causes it. Every value is plain text:
 * `{ to, subject, heading, paragraphs, rows?: [[label, value]], code?, action?: { label, path }, footnote?, replyTo? }`.
 */
const queueMail = (tx, mail) => queueJob(tx, 'send-mail', mail);

/** Sends `mail`, shaped as for `queueMail`, over SMTP. Call it only from a job, which is retried. */
async function sendMail({ mailer, settings }, mail, messageId) {
  const { to, replyTo, subject } = mail;
  await mailer.sendMail({
    to,
    replyTo,
    subject,
    messageId,
    ...renderMail(mail, settings.publicUrl),
  });
}

module.exports = { queueMail, sendMail };
