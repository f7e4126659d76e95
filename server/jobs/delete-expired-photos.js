const { deleteExpiredPhotos } = require('../services/vision/image-queries');

module.exports = { cron: '37 * * * *', run: deleteExpiredPhotos };
