const { queueJob } = require('./job-queue');

/**
 * Queues a mail in the transaction that causes it. Every value is plain text:
 * `{ to, subject, heading, paragraphs, rows?: [[label, value]], code?, action?: { label, path }, replyTo? }`.
 */
const queueMail = (tx, mail) => queueJob(tx, 'send-mail', mail);

module.exports = { queueMail };
