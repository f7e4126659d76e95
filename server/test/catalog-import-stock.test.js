const assert = require('node:assert/strict');
const { describe, test } = require('node:test');
const { queueJob } = require('../services/job-queue');
const { importCsv } = require('./support/catalog');
const { getStockQty, placeOrder } = require('./support/orders');
const { useKeyway } = require('./support/use-keyway');
const { waitUntil } = require('./support/wait-until');

const keyway = useKeyway();

const findBlockedImport = () =>
  keyway.db.one(
    `SELECT pid FROM pg_stat_activity
     WHERE datname = current_database() AND wait_event_type = 'Lock' AND query LIKE 'UPDATE catalog_state%'`,
  );

/** Runs `action` while an import of `csv` has written every row but has not yet committed. */
async function runDuringImport(csv, action) {
  let importResult;
  const actionResult = await keyway.db.transaction(async (tx) => {
    await tx.run('SELECT FROM catalog_state FOR UPDATE');
    importResult = importCsv(keyway, csv);
    await waitUntil(findBlockedImport);
    return action();
  });
  await importResult;
  return actionResult;
}

describe('catalog import and stock', () => {
  test('sets stock to the quantity in the file', async () => {
    const { sku } = await keyway.addProduct({ stockQty: 10 });
    await importCsv(keyway, `sku,stockQty\n${sku},3`);
    assert.equal(await getStockQty(keyway, sku), 3);
  });

  test('does not block an order for a product that it is updating', async () => {
    const { sku } = await keyway.addProduct();
    const user = await keyway.addUser();
    const order = await runDuringImport(`sku,name,listPrice,stockQty\n${sku},Renamed,99,50`, () =>
      placeOrder(user, [{ sku, qty: 1 }]),
    );
    assert.equal(order.status, 'placed');
  });

  test('subtracts units ordered during the import from the imported quantity', async () => {
    const { sku } = await keyway.addProduct({ stockQty: 10 });
    const user = await keyway.addUser();
    await runDuringImport(`sku,stockQty\n${sku},50`, () => placeOrder(user, [{ sku, qty: 4 }]));
    assert.equal(await getStockQty(keyway, sku), 46);
  });

  test('clamps stock at zero when concurrent orders exceed the imported quantity', async () => {
    const { sku } = await keyway.addProduct({ stockQty: 10 });
    const user = await keyway.addUser();
    await runDuringImport(`sku,stockQty\n${sku},2`, () => placeOrder(user, [{ sku, qty: 4 }]));
    assert.equal(await getStockQty(keyway, sku), 0);
  });

  test('applies committed stock changes in a job if the import process has exited', async () => {
    const { sku } = await keyway.addProduct({ stockQty: 10 });
    await keyway.db.run(
      'INSERT INTO pending_stock_changes (product_id, delta) SELECT id, 5 FROM products WHERE sku = $1',
      [sku],
    );
    await queueJob(keyway.db, 'apply-stock-changes');
    await waitUntil(async () => (await getStockQty(keyway, sku)) !== 10);
    assert.equal(await getStockQty(keyway, sku), 15);
  });
});
