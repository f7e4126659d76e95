const nodemailer = require('nodemailer');

function createMailer({ settings }) {
  return nodemailer.createTransport(
    {
      url: settings.smtpUrl,
      pool: true,
      maxConnections: 8,
      // The job queue does the retrying.
      maxRequeues: 0,
      idleTimeout: 20_000,
      // With nodemailer's defaults, a stalled SMTP server holds a job worker for up to 10 minutes.
      dnsTimeout: 10_000,
      connectionTimeout: 10_000,
      greetingTimeout: 10_000,
      socketTimeout: 30_000,
      disableFileAccess: true,
      disableUrlAccess: true,
    },
    { from: settings.mailFrom },
  );
}

module.exports = createMailer;
