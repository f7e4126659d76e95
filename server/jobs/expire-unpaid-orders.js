const { cancelExpiredUnpaidOrders } = require('../services/orders/status');

module.exports = { run: ({ db }) => cancelExpiredUnpaidOrders(db), cron: '*/15 * * * *' };
