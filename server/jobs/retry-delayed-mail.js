const { retryDelayedMail } = require('../services/mail');

module.exports = { run: retryDelayedMail, cron: '* * * * *' };
