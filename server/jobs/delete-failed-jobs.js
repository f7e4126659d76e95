const { deleteFailedJobs } = require('../services/job-queue');

module.exports = { run: ({ db }) => deleteFailedJobs(db), cron: '43 8 * * *' };
