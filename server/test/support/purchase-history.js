const { rebuildPurchaseStats } = require('../../services/purchase-stats');
const { placeOrder } = require('./orders');

/** Places one order of `sku` for each of `ages`, PostgreSQL intervals before now such as '30 days'. */
async function addPastOrders(keyway, user, sku, ages) {
  for (const age of ages) {
    const order = await placeOrder(user, [{ sku }]);
    await keyway.db.run('UPDATE orders SET placed_at = now() - $2::interval WHERE id = $1', [
      order.id,
      age,
    ]);
  }
  await rebuildPurchaseStats(keyway.db, user.accountId);
}

module.exports = { addPastOrders };
