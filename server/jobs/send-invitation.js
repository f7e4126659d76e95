const { sendInvitation } = require('../services/auth/code-mails');

module.exports = { run: sendInvitation };
