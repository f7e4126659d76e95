const { sendRequestedCode } = require('../services/auth/code-mails');

module.exports = { run: sendRequestedCode };
