// Queries for the operator, across all accounts.
const fs = require('node:fs/promises');
const { conflict } = require('../../utils/app-error');
const { writeOrderLinesCsv } = require('./export');

/** Returns the newest `limit` orders with `status`. */
const listOrdersByStatus = (db, status, limit) =>
  db.all(
    `SELECT o.number, o.total_cents, o.pay_method, o.po_number, o.est_delivery, o.exported_at,
            coalesce(o.placed_at, o.created_at) AS ordered_at,
            (SELECT company_name FROM accounts WHERE id = o.account_id),
            (SELECT count(*) FROM order_lines WHERE order_id = o.id) AS line_count
     FROM orders o WHERE o.status = $1 ORDER BY o.number DESC LIMIT $2`,
    [status, limit],
  );

async function createOutputStream(filePath) {
  try {
    const file = await fs.open(filePath, 'wx');
    return file.createWriteStream({ flush: true });
  } catch (error) {
    throw conflict('output_file', `Cannot create the output file: ${error.message}`);
  }
}

/**
 * Writes the placed orders that were not exported before, or all placed orders if `includeExported`,
 * to the new file `filePath`. Returns the order count. If writing fails, no order is marked exported.
 */
const exportPlacedOrders = ({ db, settings }, filePath, { includeExported = false }) =>
  db.transaction(async (tx) => {
    const orders = await tx.all(
      `WITH exported AS (
         UPDATE orders SET exported_at = coalesce(exported_at, now())
         WHERE status = 'placed' AND ($1 OR exported_at IS NULL) RETURNING id, number
       )
       SELECT id FROM exported ORDER BY number`,
      [includeExported],
    );
    const orderIds = orders.map((order) => order.id);
    await writeOrderLinesCsv({ db: tx, settings }, orderIds, await createOutputStream(filePath));
    return orderIds.length;
  });

module.exports = { listOrdersByStatus, exportPlacedOrders };
