// A file's `stockQty` is the quantity on hand when the import starts. For an existing product it is
// stored as a delta from that moment, so units ordered while the import runs stay subtracted.
const { queueJob } = require('../../job-queue');

const BATCH_ROWS = 1000;
const RECOVERY_DELAY_MS = 10_000;

async function createStockSnapshot(tx) {
  await tx.run(
    `CREATE TEMP TABLE stock_snapshot ON COMMIT DROP AS
     SELECT product_id, greatest(0, qty + coalesce(pending.delta, 0))::integer AS qty
     FROM stock LEFT JOIN (
       SELECT product_id, sum(delta) AS delta FROM pending_stock_changes GROUP BY product_id
     ) pending USING (product_id)`,
  );
  await tx.run('ANALYZE stock_snapshot (product_id)');
}

async function insertNewProductStock(tx) {
  await tx.run(
    `INSERT INTO stock (product_id, qty)
     SELECT p.id, coalesce(s.stock_qty, (SELECT stock_qty FROM staged_defaults), 0)
     FROM staged_products s JOIN products p USING (sku)
     WHERE s.error IS NULL AND NOT EXISTS (SELECT FROM stock WHERE product_id = p.id)
     ORDER BY p.id`,
  );
}

/** Records the deltas, and queues a job that applies them if this process exits after the commit. */
async function recordStockChanges(tx) {
  const changeCount = await tx.run(
    `INSERT INTO pending_stock_changes (product_id, delta)
     SELECT p.id, s.stock_qty - snapshot.qty
     FROM staged_products s
     JOIN products p USING (sku)
     JOIN stock_snapshot snapshot ON snapshot.product_id = p.id
     WHERE s.error IS NULL AND s.stock_qty <> snapshot.qty
     ORDER BY p.id`,
  );
  if (changeCount > 0) {
    const runAt = new Date(Date.now() + RECOVERY_DELAY_MS);
    await queueJob(tx, 'apply-stock-changes', {}, { runAt });
  }
}

/** Applies the next pending changes after `previousId`. Returns their last id, or null if none. */
async function applyStockBatch(tx, previousId) {
  // Stock locks are released without waiting for the disk. A batch lost in a crash stays pending.
  await tx.run('SET LOCAL synchronous_commit = off');
  const changes = await tx.all(
    `DELETE FROM pending_stock_changes WHERE id = ANY(ARRAY(
       SELECT id FROM pending_stock_changes WHERE id > $1 ORDER BY id LIMIT ${BATCH_ROWS} FOR UPDATE
     )) RETURNING id, product_id, delta`,
    [previousId],
  );
  if (changes.length === 0) return null;

  const productIds = changes.map((change) => change.productId);
  // Checkout also locks stock rows in product id order, which rules out a deadlock.
  await tx.run('SELECT FROM stock WHERE product_id = ANY($1) ORDER BY product_id FOR UPDATE', [
    productIds,
  ]);
  await tx.run(
    `UPDATE stock SET qty = greatest(0, qty + totals.delta)
     FROM (
       SELECT product_id, sum(delta) AS delta
       FROM unnest($1::integer[], $2::integer[]) AS changes (product_id, delta) GROUP BY product_id
     ) totals
     WHERE stock.product_id = totals.product_id`,
    [productIds, changes.map((change) => change.delta)],
  );
  return Math.max(...changes.map((change) => change.id));
}

/** Moves `pending_stock_changes` into `stock`, with one short transaction for each batch. */
async function applyStockChanges(db) {
  let previousId = 0;
  while (previousId !== null) {
    previousId = await db.transaction((tx) => applyStockBatch(tx, previousId));
  }
}

module.exports = {
  createStockSnapshot,
  insertNewProductStock,
  recordStockChanges,
  applyStockChanges,
};
