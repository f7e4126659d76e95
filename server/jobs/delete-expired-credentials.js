const { deleteExpiredCodes } = require('../services/auth/codes');
const { deleteExpiredSessions } = require('../services/auth/sessions');
const { deleteExpiredRateLimits } = require('../services/rate-limits');

async function deleteExpiredCredentials({ db }) {
  await deleteExpiredSessions(db);
  await deleteExpiredCodes(db);
  await deleteExpiredRateLimits(db);
}

module.exports = { run: deleteExpiredCredentials, cron: '17 * * * *' };
