const { sendMail } = require('../services/mail');

/** Every attempt of `job` uses one Message-ID, so a mailbox can discard a duplicate delivery. */
async function sendQueuedMail(dependencies, mail, job) {
  const { hostname } = new URL(dependencies.settings.publicUrl);
  const messageId = `<${job.id}.${new Date(job.created_at).getTime()}@${hostname}>`;
  await sendMail(dependencies, mail, messageId);
}

module.exports = { run: sendQueuedMail };
