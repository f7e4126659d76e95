const nodemailer = require('nodemailer');

module.exports = ({ settings }) =>
  nodemailer.createTransport(settings.smtpUrl, { from: settings.mailFrom });
